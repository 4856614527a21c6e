import json
import re

import pytest

from app.catalog import DEFAULT_LANGUAGE, LANGUAGES
from app.localization import LOCALES_DIRECTORY


def read_placeholders_by_key(language):
    catalog = json.loads((LOCALES_DIRECTORY / f"{language}.json").read_bytes())
    return {
        f"{section}.{name}": sorted(re.findall(r"\{\{.*?\}\}", text))
        for section, texts in catalog.items()
        for name, text in texts.items()
    }


@pytest.mark.parametrize("language", LANGUAGES)
def test_catalog_has_the_english_keys_and_placeholders(language):
    assert read_placeholders_by_key(language) == read_placeholders_by_key(DEFAULT_LANGUAGE)


def test_35_languages_are_supported():
    assert len(set(LANGUAGES)) == 35
