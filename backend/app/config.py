"""Settings, read from environment variables of the same name and from `backend/.env`."""

from pathlib import Path
from typing import Annotated, Literal, TypeVar

import limits
from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    HttpUrl,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    ValidationError,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

BACKEND_DIRECTORY = Path(__file__).resolve().parent.parent
KIBIBYTE = 1024
MEBIBYTE = 1024 * KIBIBYTE
MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def _reject_weak_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
        raise ValueError(
            f"must be at least {MIN_SECRET_LENGTH} random characters (openssl rand -hex 32)"
        )
    return secret


def _validate_rate_limit(rate_limit: str) -> str:
    limits.parse_many(rate_limit)
    return rate_limit


def _split_on_commas(value: str | list[str]) -> list[str]:
    return value.replace(",", " ").split() if isinstance(value, str) else value


def _remove_driver_name(database_url: str) -> str:
    return database_url.replace("postgresql+asyncpg://", "postgresql://", 1)


StrongSecret = Annotated[SecretStr, AfterValidator(_reject_weak_secret)]
RateLimit = Annotated[str, AfterValidator(_validate_rate_limit)]
CommaSeparated = Annotated[list[str], NoDecode, BeforeValidator(_split_on_commas)]
DatabaseUrl = Annotated[
    str, Field(pattern=r"^postgres(ql(\+asyncpg)?)?://"), AfterValidator(_remove_driver_name)
]
Port = Annotated[int, Field(ge=1, le=65535)]
RedisUrl = Annotated[str, Field(pattern=r"^rediss?://")]


class DatabaseSettings(BaseSettings):
    """All that migrations and `app.commands.set_role` need."""

    model_config = SettingsConfigDict(
        env_file=BACKEND_DIRECTORY / ".env",
        env_ignore_empty=True,
        extra="ignore",
        hide_input_in_errors=True,
    )

    database_url: DatabaseUrl
    database_pool_size: PositiveInt = 10


class Settings(DatabaseSettings):
    """The settings of the API and the worker. `env.template` describes each one."""

    redis_url: RedisUrl
    secret_key: StrongSecret
    identity_hash_key: StrongSecret
    media_directory: Path
    support_email: str

    host: str = "127.0.0.1"
    port: Port = 8000
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    cors_origins: CommaSeparated = []
    trusted_proxies: CommaSeparated = []
    adapter_timeout_seconds: PositiveFloat = 10
    max_pending_socket_events: PositiveInt = 100

    max_request_bytes: PositiveInt = 64 * KIBIBYTE
    max_socket_payload_bytes: PositiveInt = 64 * KIBIBYTE
    max_photo_bytes: PositiveInt = 15 * MEBIBYTE
    max_photo_pixels: PositiveInt = 60_000_000

    code_per_phone_rate_limit: RateLimit = "5/hour;15/day"
    code_per_address_rate_limit: RateLimit = "30/hour"
    sign_in_per_address_rate_limit: RateLimit = "60/minute"
    message_rate_limit: RateLimit = "120/minute"
    upload_rate_limit: RateLimit = "60/hour"
    report_rate_limit: RateLimit = "20/hour"
    verification_rate_limit: RateLimit = "10/hour"
    translation_retry_rate_limit: RateLimit = "30/minute"
    export_rate_limit: RateLimit = "5/hour"


class ProductionSettings(Settings):
    """Adds the addresses and credentials of the production adapters."""

    smtp_host: str
    smtp_port: Port = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: str
    sms_gateway_domain: str

    apple_client_id: str
    apple_keys_url: HttpUrl = HttpUrl("https://appleid.apple.com/auth/keys")

    translator_url: HttpUrl
    translator_api_key: SecretStr | None = None


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid settings (see env.template):", *lines])) from None
