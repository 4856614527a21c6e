"""The API's answers while PostgreSQL or Redis is unreachable, and after they return."""

import asyncio

import asyncpg
import pytest

from dev.local_servers import wait_until
from tests.support.application import create_client

TERMINATE_OTHER_CONNECTIONS = """
    SELECT count(pg_terminate_backend(pid)) = 0 FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()
"""


@pytest.fixture
def app_without_redis(create_other_app, closed_address):
    return create_other_app(redis_url=f"redis://{closed_address}")


@pytest.fixture
def app_without_database(create_other_app, closed_address):
    return create_other_app(database_url=f"postgresql://{closed_address}/same_moon")


async def test_health_check_passes(client):
    assert (await client.get("/health")).status_code == 200


async def test_health_check_fails_without_redis(app_without_redis):
    assert (await create_client(app_without_redis).get("/health")).status_code == 503


async def test_health_check_fails_without_the_database(app_without_database):
    assert (await create_client(app_without_database).get("/health")).status_code == 503


async def test_lost_database_gives_503_and_not_401(app_without_database, create_member):
    member = await create_member()

    response = await create_client(app_without_database, headers=member.headers).get("/me")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_first_request_after_terminated_connections_succeeds(create_member, settings):
    member = await create_member()
    await asyncio.gather(*(member.get("/me") for _ in range(5)))
    connection = await asyncpg.connect(settings.database_url)

    await wait_until(lambda: connection.fetchval(TERMINATE_OTHER_CONNECTIONS))
    await connection.close()

    assert (await member.get("/me")).status_code == 200


async def test_like_is_stored_without_redis(app_without_redis, create_member):
    sender, recipient = await create_member(), await create_member()
    client = create_client(app_without_redis, headers=sender.headers)

    response = await client.post("/likes", json={"toUserId": recipient.id})

    assert response.status_code == 200
    assert (await recipient.get("/likes")).json()["totalCount"] == 1


async def test_rate_limited_report_is_accepted_without_redis(app_without_redis, create_member):
    reporter, reported = await create_member(), await create_member()
    client = create_client(app_without_redis, headers=reporter.headers)
    report = {"reportedId": reported.id, "context": "profile", "reason": "scam"}

    assert (await client.post("/reports", json=report)).status_code == 204


async def test_no_code_is_sent_without_redis(app_without_redis):
    client = create_client(app_without_redis)

    response = await client.post("/auth/phone/code", json={"phone": "+34612345678"})

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
