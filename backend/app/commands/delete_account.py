"""Delete the account of a member who cannot sign in, such as a banned one. A ban stays in force."""

import argparse
import asyncio
from uuid import UUID

from sqlalchemy import select

from app.adapters.production import create_production_adapters
from app.commands.account_argument import ACCOUNT_HELP, build_account_filter
from app.config import ProductionSettings, load_settings
from app.models import User
from app.models.enums import UserStatus
from app.runtime import create_runtime
from app.services.accounts import account_deletion
from app.unit_of_work import begin_unit_of_work


async def delete_account(settings: ProductionSettings, account: str) -> UUID | None:
    """Return the id of the deleted user, or None if `account` matches no remaining user."""
    query = select(User).where(build_account_filter(account), User.status != UserStatus.DELETED)
    runtime = create_runtime(settings, create_production_adapters(settings))
    try:
        async with begin_unit_of_work(runtime) as uow:
            user = await uow.session.scalar(query)
            if user is None:
                return None
            await account_deletion.delete_account(uow, user)
            return user.id
    finally:
        await runtime.close()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("account", help=ACCOUNT_HELP)
    account = parser.parse_args().account

    user_id = asyncio.run(delete_account(load_settings(ProductionSettings), account))
    if user_id is None:
        raise SystemExit(f"No account matches {account!r}, or it is already deleted")
    print(f"User {user_id} is deleted; the worker erases the data within 24 hours")


if __name__ == "__main__":
    main()
