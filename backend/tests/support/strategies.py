"""Hypothesis strategies that derive valid, nearly valid and arbitrary input from a JSON schema."""

import io
import json
from functools import cache
from urllib.parse import quote

from hypothesis import strategies as st
from PIL import Image

from tests.support.openapi import DOCUMENT

# The test gives one row of each table this id, so that generated requests pass the 404 checks.
KNOWN_ID = "6f1d2c3b-4a59-4e87-9c10-0123456789ab"

BOUNDARY_TIMESTAMPS = [
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "2030-01-01T00:00:00",
    "2030-01-01T00:00:00Z",
]
BOUNDARY_VALUES = [
    *(None, True, 0, -1, 2**31, 2**63, 10**99, float("inf"), float("nan"), [], {}),
    *("", " ", "a\0b", "\ud800", "%", "🌷" * 2001, KNOWN_ID),
    *("0001-01-01", "9999-12-31", "2000-02-29", *BOUNDARY_TIMESTAMPS),
]

boundary_values = st.sampled_from(BOUNDARY_VALUES)
json_values = st.recursive(
    boundary_values | st.integers() | st.text(),
    lambda children: st.lists(children) | st.dictionaries(st.text(), children),
    max_leaves=5,
)
_STRINGS_BY_FORMAT = {
    "uuid": st.just(KNOWN_ID) | st.uuids().map(str),
    "date": st.dates().map(str),
    "date-time": st.datetimes(timezones=st.timezones()).map(lambda value: value.isoformat()),
}
# The schema does not express the format of these properties.
_VALID_STRINGS_BY_PROPERTY = {
    "code": st.just("123456"),
    "phone": st.just("+34612345678"),
    "timeZone": st.timezone_keys(),
}


def resolve_schema(schema):
    if "$ref" not in schema:
        return schema
    return DOCUMENT["components"]["schemas"][schema["$ref"].rsplit("/", 1)[1]]


def build_valid_values(schema, name=None):
    match resolve_schema(schema):
        case {"anyOf": alternatives}:
            return st.one_of([build_valid_values(item, name) for item in alternatives])
        case {"enum": values}:
            return st.sampled_from(values)
        case {"type": "object", "properties": properties}:
            return st.fixed_dictionaries(
                {key: build_valid_values(item, key) for key, item in properties.items()}
            )
        case {"type": "array", "items": item}:
            minimum = schema.get("minItems", 0)
            return st.lists(build_valid_values(item), min_size=minimum, max_size=6, unique=True)
        case {"type": "integer"}:
            return st.integers(int(schema.get("minimum", 0)), int(schema.get("maximum", 1000)))
        case {"type": "string", "format": string_format}:
            return _STRINGS_BY_FORMAT[string_format]
        case {"type": "string"}:
            return _VALID_STRINGS_BY_PROPERTY.get(name, st.text(min_size=1))
        case {"type": type_name}:
            return {"boolean": st.booleans(), "null": st.none()}[type_name]


def build_payloads(schema):
    valid_payloads = build_valid_values(schema)
    payloads_with_one_invalid_field = st.builds(
        lambda payload, name, value: payload | {name: value},
        valid_payloads,
        st.sampled_from(list(resolve_schema(schema)["properties"])),
        boundary_values | json_values,
    )
    return valid_payloads | payloads_with_one_invalid_field | json_values


@cache
def _encode_image(image_format):
    buffer = io.BytesIO()
    Image.radial_gradient("L").resize((32, 32)).convert("RGB").save(buffer, image_format)
    return buffer.getvalue()


@st.composite
def draw_damaged_image(draw):
    image = _encode_image(draw(st.sampled_from(["JPEG", "PNG", "WEBP", "HEIF", "GIF"])))
    offset = draw(st.integers(0, len(image)))
    patch = draw(st.binary(max_size=4))
    return image[:offset] + patch + draw(st.sampled_from([image[offset + len(patch) :], b""]))


def _build_bodies(operation):
    match operation.definition.get("requestBody", {}).get("content"):
        case {"application/json": {"schema": schema}}:
            headers = {"Content-Type": "application/json"}
            contents = build_payloads(schema).map(json.dumps) | st.binary()
            return st.fixed_dictionaries({"content": contents, "headers": st.just(headers)})
        case {"multipart/form-data": {"schema": schema}}:
            field_names = st.sampled_from(list(resolve_schema(schema)["properties"]))
            files = st.tuples(field_names, st.tuples(st.text(min_size=1), draw_damaged_image()))
            return st.fixed_dictionaries({"files": st.lists(files, max_size=4)})
        case None:
            return st.just({})


def _encode_parameter(value):
    return quote(str(value), safe="", errors="surrogatepass")


@cache
def build_requests(operation):
    """Generate the keyword arguments of `httpx.AsyncClient.request` for `operation`."""
    parameters = {"path": {}, "query": {}}
    for parameter in operation.definition.get("parameters", []):
        values = build_valid_values(parameter["schema"], parameter["name"]) | boundary_values
        parameters[parameter["in"]][parameter["name"]] = values.map(_encode_parameter)

    def build_request(path_values, query_values, body):
        query = "&".join(f"{name}={value}" for name, value in query_values.items())
        url = f"{operation.path.format_map(path_values)}?{query}"
        return {"method": operation.method, "url": url} | body

    return st.builds(
        build_request,
        st.fixed_dictionaries(parameters["path"]),
        st.fixed_dictionaries({}, optional=parameters["query"]),
        _build_bodies(operation),
    )
