"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import uuid4

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from app.config import BACKEND_DIRECTORY


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


async def _execute_on_server(database_url: str, statement_template: str) -> None:
    """Run a statement about the database of `database_url`, whose name replaces `{name}`."""
    connection = await asyncpg.connect(database_url, database="postgres")
    try:
        name = await connection.fetchval("SELECT quote_ident($1)", make_url(database_url).database)
        await connection.execute(statement_template.format(name=name))
    finally:
        await connection.close()


async def create_database(database_url: str) -> None:
    """Create the database of `database_url` unless it exists."""
    try:
        connection = await asyncpg.connect(database_url)
    except asyncpg.InvalidCatalogNameError:
        statement = "CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"
        await _execute_on_server(database_url, statement)
    else:
        await connection.close()


async def drop_database(database_url: str) -> None:
    await _execute_on_server(database_url, "DROP DATABASE IF EXISTS {name} WITH (FORCE)")


async def migrate_database(database_url: str) -> None:
    config = Config(
        toml_file=BACKEND_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )
    # Alembic starts an event loop of its own.
    await asyncio.to_thread(command.upgrade, config, "head")


@asynccontextmanager
async def create_temporary_database(server_url: str, name_prefix: str) -> AsyncIterator[str]:
    """Yield the URL of a new, migrated database on the server of `server_url`, then drop it."""
    database_url = replace_database_name(server_url, f"{name_prefix}_{uuid4().hex[:12]}")
    await create_database(database_url)
    try:
        await migrate_database(database_url)
        yield database_url
    finally:
        await drop_database(database_url)
