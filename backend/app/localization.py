"""The texts that the server sends outside the app: SMS and push notifications."""

import json
import re
from functools import cache
from pathlib import Path

from app.catalog import DEFAULT_LANGUAGE

LOCALES_DIRECTORY = Path(__file__).with_name("locales")
_PLACEHOLDER_PATTERN = re.compile(r"\{\{(\w+)\}\}")


@cache
def _load_catalogs() -> dict[str, dict[str, dict[str, str]]]:
    return {path.stem: json.loads(path.read_bytes()) for path in LOCALES_DIRECTORY.glob("*.json")}


def get_text(language: str, key: str, /, **values: object) -> str:
    """Return the text at `key` ("section.name") with each `{{placeholder}}` set from `values`."""
    catalogs = _load_catalogs()
    section, name = key.split(".")
    template = catalogs.get(language, catalogs[DEFAULT_LANGUAGE])[section][name]
    return _PLACEHOLDER_PATTERN.sub(lambda match: str(values[match[1]]), template)
