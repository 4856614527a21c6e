"""The operations of the OpenAPI document, for tests that must cover every route."""

from dataclasses import dataclass

from app.commands.export_openapi import build_openapi_document

DOCUMENT = build_openapi_document()


@dataclass(frozen=True)
class Operation:
    method: str
    path: str

    @property
    def definition(self):
        return DOCUMENT["paths"][self.path][self.method.lower()]

    def __str__(self):
        return f"{self.method} {self.path}"


OPERATIONS = [
    Operation(method.upper(), path)
    for path, definitions in DOCUMENT["paths"].items()
    for method in definitions
]
