"""Grant or revoke the moderator role. The person must have signed in once."""

import argparse
import asyncio
from uuid import UUID

from sqlalchemy import update

from app.commands.account_argument import ACCOUNT_HELP, build_account_filter
from app.config import DatabaseSettings, load_settings
from app.database import create_database_engine
from app.models import User
from app.models.enums import Role


async def set_role(settings: DatabaseSettings, account: str, role: Role) -> UUID | None:
    """Return the id of the updated user, or None if `account` matches none."""
    statement = update(User).where(build_account_filter(account)).values(role=role)
    engine = create_database_engine(settings)
    try:
        async with engine.begin() as connection:
            return await connection.scalar(statement.returning(User.id))
    finally:
        await engine.dispose()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("account", help=ACCOUNT_HELP)
    parser.add_argument("role", choices=[role.value for role in Role])
    arguments = parser.parse_args()

    settings = load_settings(DatabaseSettings)
    user_id = asyncio.run(set_role(settings, arguments.account, Role(arguments.role)))
    if user_id is None:
        raise SystemExit(f"No account matches {arguments.account!r}; it must sign in once first")
    print(f"User {user_id} now has the role {arguments.role}")


if __name__ == "__main__":
    main()
