"""Grant or revoke the moderator role. The person must have signed in once."""

import argparse
import asyncio
from uuid import UUID

from sqlalchemy import ColumnElement, update

from app.config import DatabaseSettings, load_settings
from app.database import create_database_engine
from app.errors import InvalidFieldError
from app.models import User
from app.models.enums import Role
from app.services.phone_sign_in import normalize_phone


def _build_account_filter(account: str) -> ColumnElement[bool]:
    try:
        if "+" in account:
            return User.phone == normalize_phone(account)
        return User.id == UUID(account)
    except (InvalidFieldError, ValueError):
        message = f"{account!r} is neither a phone number with a country code nor a user id"
        raise SystemExit(message) from None


async def set_role(settings: DatabaseSettings, account: str, role: Role) -> UUID | None:
    """Return the id of the updated user, or None if `account` matches none."""
    statement = update(User).where(_build_account_filter(account)).values(role=role)
    engine = create_database_engine(settings)
    try:
        async with engine.begin() as connection:
            return await connection.scalar(statement.returning(User.id))
    finally:
        await engine.dispose()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("account", help="a phone number such as +34612345678, or a user id")
    parser.add_argument("role", choices=[role.value for role in Role])
    arguments = parser.parse_args()

    settings = load_settings(DatabaseSettings)
    user_id = asyncio.run(set_role(settings, arguments.account, Role(arguments.role)))
    if user_id is None:
        raise SystemExit(f"No account matches {arguments.account!r}; it must sign in once first")
    print(f"User {user_id} now has the role {arguments.role}")


if __name__ == "__main__":
    main()
