import re

import pytest
from pydantic import ValidationError

from app.config import BACKEND_DIRECTORY, ProductionSettings, load_settings

TEMPLATE = (BACKEND_DIRECTORY / "env.template").read_text()


@pytest.fixture
def empty_environment(monkeypatch):
    monkeypatch.setitem(ProductionSettings.model_config, "env_file", None)
    for name in ProductionSettings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)


@pytest.mark.usefixtures("empty_environment")
def test_startup_names_each_missing_setting():
    with pytest.raises(SystemExit) as exit_info:
        load_settings(ProductionSettings)

    named_settings = re.findall(r"(\w+): Field required", str(exit_info.value))
    assert sorted(named_settings) == sorted(re.findall(r"^(\w+)=$", TEMPLATE, re.MULTILINE))


@pytest.mark.usefixtures("empty_environment")
@pytest.mark.parametrize("secret", ["hunter2", "a" * 64, "changeme" * 8])
def test_startup_refuses_a_weak_secret_without_printing_it(monkeypatch, secret):
    monkeypatch.setenv("SECRET_KEY", secret)

    with pytest.raises(SystemExit, match=r"SECRET_KEY: .* random characters") as exit_info:
        load_settings(ProductionSettings)

    assert secret not in str(exit_info.value)


def test_malformed_rate_limit_is_refused(create_production_settings):
    with pytest.raises(ValidationError, match="message_rate_limit"):
        create_production_settings(message_rate_limit="often")


def test_list_setting_is_comma_separated(create_production_settings, monkeypatch):
    monkeypatch.setenv("TRUSTED_PROXIES", "192.0.2.1, 198.51.100.0/24")

    assert create_production_settings().trusted_proxies == ["192.0.2.1", "198.51.100.0/24"]


def test_template_lists_every_setting():
    listed_settings = re.findall(r"^(?:# )?([A-Z_]+)=", TEMPLATE, re.MULTILINE)

    assert sorted(listed_settings) == sorted(map(str.upper, ProductionSettings.model_fields))
