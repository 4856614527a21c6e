"""Checks PostgreSQL and Redis, then creates, migrates and seeds the development database."""

import argparse
import asyncio
import shutil

import asyncpg
from redis.exceptions import RedisError
from sqlalchemy.ext.asyncio import AsyncSession

from app.config import Settings, load_settings
from app.runtime import Runtime, create_runtime
from app.unit_of_work import UnitOfWork
from dev.databases import create_database, drop_database, migrate_database
from dev.fakes import create_fake_adapters
from dev.seed import seed_empty_database
from dev.settings import DevSettings


async def require_database(settings: Settings) -> None:
    try:
        await create_database(settings.database_url)
    except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
        cause = str(error).partition("\n")[0]
        raise SystemExit(f"Cannot use PostgreSQL: start it or set DATABASE_URL ({cause})") from None


async def require_redis(runtime: Runtime) -> None:
    try:
        await runtime.redis.ping()
    except RedisError as error:
        raise SystemExit(f"Cannot use Redis: start it or set REDIS_URL ({error})") from None


async def erase_data(runtime: Runtime) -> None:
    await drop_database(runtime.settings.database_url)
    await create_database(runtime.settings.database_url)
    await runtime.redis.flushdb()
    shutil.rmtree(runtime.settings.media_directory, ignore_errors=True)


async def seed_atomically(runtime: Runtime) -> None:
    """Nest the services' commits in one transaction, so that an interrupted seed leaves no rows."""
    async with runtime.engine.begin() as connection, UnitOfWork(runtime) as uow:
        uow.session = AsyncSession(connection, expire_on_commit=False)
        await seed_empty_database(uow)


async def prepare_database(settings: Settings, *, reset: bool) -> None:
    runtime = create_runtime(settings, create_fake_adapters(settings))
    try:
        await require_database(settings)
        await require_redis(runtime)
        if reset:
            await erase_data(runtime)
        await migrate_database(settings.database_url)
        await seed_atomically(runtime)
    finally:
        await runtime.close()


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="erase all development data first")
    asyncio.run(prepare_database(load_settings(DevSettings), reset=parser.parse_args().reset))
