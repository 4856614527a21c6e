"""The argument by which an operator names an account."""

from contextlib import suppress
from uuid import UUID

from sqlalchemy import ColumnElement

from app.errors import InvalidFieldError
from app.models import User
from app.services.auth.phone_numbers import normalize_phone

ACCOUNT_HELP = "a phone number such as +34612345678, or a user id"


def build_account_filter(account: str) -> ColumnElement[bool]:
    with suppress(ValueError):
        return User.id == UUID(account.strip())
    with suppress(InvalidFieldError):
        return User.phone == normalize_phone(account)
    raise SystemExit(f"{account!r} is neither a phone number with a country code nor a user id")
