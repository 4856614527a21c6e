"""Runs the migrations on `DATABASE_URL`, or on the `database_url` that a caller passes."""

import asyncio

from alembic import context
from sqlalchemy import Connection

from app.config import DatabaseSettings, load_settings
from app.database import create_database_engine
from app.models import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def main() -> None:
    if database_url := context.config.attributes.get("database_url"):
        settings = DatabaseSettings(database_url=database_url)
    else:
        settings = load_settings(DatabaseSettings)
    engine = create_database_engine(settings)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(main())
