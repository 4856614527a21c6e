"""The supported countries, languages and interests. The app's lists are generated from these."""

import json
from pathlib import Path

_CATALOG = json.loads(Path(__file__).with_name("catalog.json").read_bytes())

COUNTRIES: tuple[str, ...] = tuple(_CATALOG["countries"])
LANGUAGES: tuple[str, ...] = tuple(_CATALOG["languages"])
INTERESTS: tuple[str, ...] = tuple(_CATALOG["interests"])

DEFAULT_LANGUAGE = "en"
