"""The server's clock. Expiry is compared with this value, never with the database's `now()`."""

from datetime import UTC, datetime


def get_now() -> datetime:
    return datetime.now(UTC)
