"""Field types that several request bodies share. Lengths count Unicode code points."""

import re
import unicodedata
from collections.abc import Collection
from typing import Annotated, TypeVar
from zoneinfo import available_timezones

from pydantic import AfterValidator, BeforeValidator, StringConstraints, WithJsonSchema
from pydantic_core import PydanticCustomError
from typing_extensions import TypeAliasType

from app.catalog import COUNTRIES, INTERESTS, LANGUAGES

ValueT = TypeVar("ValueT")

# An unclosed embedding, override or isolate would reorder the text after it, such as an age.
_DIRECTION_CONTROL_PATTERN = re.compile(r"[\u202a-\u202e\u2066-\u2069]")


def _build_membership_validator(values: Collection[str], kind: str) -> AfterValidator:
    def validate_membership(value: str) -> str:
        if value not in values:
            raise PydanticCustomError("unsupported", "Not a supported {kind}", {"kind": kind})
        return value

    return AfterValidator(validate_membership)


def _reject_nul(text: str) -> str:
    if "\0" in text:
        raise PydanticCustomError("invalid_character", "Text contains a NUL character")
    return text


def _reject_blank(text: str) -> str:
    is_invisible = (
        character.isspace() or unicodedata.category(character) in {"Cc", "Cf"} for character in text
    )
    if all(is_invisible):
        raise PydanticCustomError("blank", "Text has no visible character")
    return text


def _normalize_single_line(text: str) -> str:
    line = " ".join(_DIRECTION_CONTROL_PATTERN.sub("", text).split())
    if any(unicodedata.category(character) == "Cc" for character in line):
        raise PydanticCustomError("invalid_character", "Text contains a control character")
    return line


def _convert_empty_to_none(value: object) -> object:
    return None if value == "" else value


def _remove_duplicates(values: list[ValueT]) -> list[ValueT]:
    return list(dict.fromkeys(values))


Country = TypeAliasType(
    "Country",
    Annotated[
        str,
        _build_membership_validator(frozenset(COUNTRIES), "country"),
        WithJsonSchema({"type": "string", "enum": list(COUNTRIES)}),
    ],
)
Language = TypeAliasType(
    "Language",
    Annotated[
        str,
        _build_membership_validator(frozenset(LANGUAGES), "language"),
        WithJsonSchema({"type": "string", "enum": list(LANGUAGES)}),
    ],
)
Interest = TypeAliasType(
    "Interest",
    Annotated[
        str,
        _build_membership_validator(frozenset(INTERESTS), "interest"),
        WithJsonSchema({"type": "string", "enum": list(INTERESTS)}),
    ],
)

# These two entries of the system's zone directory are not IANA zones, so the app cannot read them.
_TIME_ZONES = available_timezones() - {"localtime", "Factory"}
TimeZone = Annotated[str, _build_membership_validator(_TIME_ZONES, "IANA time zone")]

Trimmed = StringConstraints(strip_whitespace=True)
WithoutNul = AfterValidator(_reject_nul)
SingleLine = AfterValidator(_normalize_single_line)
NotBlank = AfterValidator(_reject_blank)
EmptyAsNone = BeforeValidator(_convert_empty_to_none)
Unique = AfterValidator(_remove_duplicates)
