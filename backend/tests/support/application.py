"""The application under test: the real routes with fake adapters, on PostgreSQL and Redis."""

import os
import shutil
from functools import partial
from urllib.parse import urlsplit

import httpx
import pytest
from sqlalchemy import event, make_url, text

from app.factory import create_app
from app.models import Base
from app.unit_of_work import begin_unit_of_work
from dev.databases import create_temporary_database
from dev.fakes import create_fake_adapters, update_controls
from dev.settings import DevSettings

BASE_URL = "http://testserver"

# DELETE is much faster than TRUNCATE on tables of a few rows.
_DELETE_STATEMENTS = "".join(
    f"DELETE FROM {table.name};" for table in reversed(Base.metadata.sorted_tables)
)
DELETE_ALL_ROWS = text(f"DO $$ BEGIN {_DELETE_STATEMENTS} END $$")


def create_client(app, *, client_address="127.0.0.1", headers=None):
    transport = httpx.ASGITransport(app, client=(client_address, 50000))
    return httpx.AsyncClient(transport=transport, base_url=BASE_URL, headers=headers)


@pytest.fixture(scope="session")
async def settings(tmp_path_factory):
    """A new database on the server of DATABASE_URL, and database 15 of REDIS_URL."""
    environment = DevSettings()
    default_redis_url = urlsplit(environment.redis_url)._replace(path="/15").geturl()
    async with create_temporary_database(environment.database_url, "same_moon_test") as url:
        # The database is dropped afterwards, so a commit need not wait for the disk.
        database_url = make_url(url).update_query_dict({"synchronous_commit": "off"})
        yield DevSettings(
            _env_file=None,
            database_url=database_url.render_as_string(hide_password=False),
            redis_url=os.environ.get("TEST_REDIS_URL", default_redis_url),
            media_directory=tmp_path_factory.mktemp("media"),
        )


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings, create_fake_adapters(settings))
    yield app
    await app.state.runtime.close()


@pytest.fixture
async def runtime(app):
    """The application's runtime, with no rows, Redis keys or media files."""
    runtime = app.state.runtime
    async with runtime.engine.begin() as connection:
        await connection.execute(DELETE_ALL_ROWS)
    await runtime.redis.flushdb()
    shutil.rmtree(runtime.settings.media_directory)
    runtime.settings.media_directory.mkdir()
    yield runtime
    await runtime.wait_for_background_tasks()


@pytest.fixture
def adapters(runtime):
    return runtime.adapters


@pytest.fixture
def client(app, runtime):
    """An HTTP client without a token."""
    return create_client(app)


@pytest.fixture
async def create_other_app(settings, adapters):
    """Create another API instance on the same database, with `overrides` of its settings."""
    apps = []

    def create_other_app(**overrides):
        apps.append(create_app(settings.model_copy(update=overrides), adapters))
        return apps[-1]

    yield create_other_app
    for app in apps:
        await app.state.runtime.close()


@pytest.fixture
def begin_uow(runtime):
    return partial(begin_unit_of_work, runtime)


@pytest.fixture
def set_fakes(runtime):
    return partial(update_controls, runtime.redis)


@pytest.fixture
def sql_statements(runtime):
    """The SQL executed so far. Clear the list before the request to be counted."""
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    engine = runtime.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    yield statements
    event.remove(engine, "before_cursor_execute", record_statement)
