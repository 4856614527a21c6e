"""The PostgreSQL connection pool."""

from sqlalchemy import event
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.pool import ConnectionPoolEntry

from app.config import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10
PREPARED_STATEMENT_CACHE_SIZE = 500


def _discard_closed_connection(_connection: object, entry: ConnectionPoolEntry, _: object) -> None:
    """Make the pool replace a connection that the server closed, without a round trip."""
    if entry.driver_connection is not None and entry.driver_connection.is_closed():
        raise DisconnectionError


def create_database_engine(settings: DatabaseSettings, *, pre_ping: bool = False) -> AsyncEngine:
    """`pre_ping` is for a process whose event loop pauses, and so misses a closed connection."""
    engine = create_async_engine(
        "postgresql+asyncpg://",
        connect_args={
            # asyncpg parses the URL itself, so libpq parameters such as `sslmode` apply.
            "dsn": settings.database_url,
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "prepared_statement_cache_size": PREPARED_STATEMENT_CACHE_SIZE,
            "server_settings": {
                # JIT compilation takes longer than any of the queries.
                "jit": "off",
                # The default assumes rotating disks, and so prefers table scans to index lookups.
                "random_page_cost": "1.1",
            },
        },
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_use_lifo=True,
        pool_pre_ping=pre_ping,
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkout", _discard_closed_connection)
    return engine
