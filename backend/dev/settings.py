"""Settings that work on a developer's machine without a `.env` file."""

from pathlib import Path

from pydantic import Field, SecretStr

from app.config import (
    BACKEND_DIRECTORY,
    CommaSeparated,
    DatabaseUrl,
    RateLimit,
    RedisUrl,
    Settings,
    StrongSecret,
)


class DevSettings(Settings):
    # Without a host, asyncpg tries the Unix sockets of Debian and Homebrew, then localhost.
    database_url: DatabaseUrl = "postgresql:///same_moon_dev"
    redis_url: RedisUrl = "redis://127.0.0.1:6379/0"
    secret_key: StrongSecret = SecretStr("development-only-secret-key-0123456789")
    identity_hash_key: StrongSecret = SecretStr("development-only-identity-key-0123456789")
    media_directory: Path = BACKEND_DIRECTORY / "var" / "media"
    support_email: str = "support@samemoon.example"

    # The browser preview is served from another port.
    cors_origins: CommaSeparated = Field(default=["*"])
    # All test logins and browser tests share one client address.
    code_per_address_rate_limit: RateLimit = "10000/hour"
    sign_in_per_address_rate_limit: RateLimit = "10000/minute"
