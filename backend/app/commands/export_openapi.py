"""Write the OpenAPI document, extended with the payloads of the socket events."""

import argparse
import json
from pathlib import Path
from typing import Any

from pydantic.json_schema import models_json_schema

from app.factory import create_api
from app.routes.chat_socket import SOCKET_ROUTES
from app.schemas.base import Schema
from app.schemas.events import ServerEvent

REFERENCE_TEMPLATE = "#/components/schemas/{model}"


def _build_reference(schema: type[Schema]) -> dict[str, str]:
    return {"$ref": REFERENCE_TEMPLATE.format(model=schema.__name__)}


def build_openapi_document() -> dict[str, Any]:
    server_events = ServerEvent.__subclasses__()
    payload_schemas: list[type[Schema]] = [*server_events]
    for route in SOCKET_ROUTES:
        payload_schemas += [route.request_schema, route.ack_schema]
    _, payload_definitions = models_json_schema(
        [(schema, "validation") for schema in payload_schemas], ref_template=REFERENCE_TEMPLATE
    )

    document = create_api().openapi()
    schemas = payload_definitions["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    document["x-socket-events"] = {
        "client": {
            route.event_name: {
                "payload": _build_reference(route.request_schema),
                "ack": _build_reference(route.ack_schema),
            }
            for route in SOCKET_ROUTES
        },
        "server": {
            event.event_name: {"payload": _build_reference(event)} for event in server_events
        },
    }
    return document


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_path", type=Path)
    output_path = parser.parse_args().output_path
    output_path.write_text(json.dumps(build_openapi_document(), indent=2) + "\n")


if __name__ == "__main__":
    main()
