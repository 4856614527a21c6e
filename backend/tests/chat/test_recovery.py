"""Messages survive the faults that the fault-injection benchmark combines."""

from unittest.mock import AsyncMock

import asyncpg
from redis import RedisError

from dev.local_servers import wait_until
from tests.support.chat import build_message


async def test_message_is_stored_while_redis_is_unreachable(
    mateo, yuki, send_message, runtime, monkeypatch, list_messages
):
    monkeypatch.setattr(runtime.rate_limiter, "hit", AsyncMock(side_effect=RedisError))
    monkeypatch.setattr(runtime.socket_server, "emit", AsyncMock(side_effect=RedisError))
    monkeypatch.setattr(runtime.task_queue, "enqueue_task", AsyncMock(side_effect=RedisError))
    monkeypatch.setattr(runtime.task_queue, "enqueue_batch_item", AsyncMock(side_effect=RedisError))

    message = await send_message(mateo)

    assert await list_messages(yuki) == [message]


async def test_resend_after_database_connections_are_cut_stores_one_message(
    mateo, yuki, connect_socket, conversation_id, settings, list_messages
):
    socket = await connect_socket(mateo)
    payload = build_message(conversation_id)
    connection = await asyncpg.connect(settings.database_url)
    await connection.execute(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        " WHERE datname = current_database() AND pid <> pg_backend_pid()"
        " AND backend_type = 'client backend'"
    )
    await connection.close()

    await socket.call("message:send", payload)
    ack = await socket.call("message:send", payload)

    assert await list_messages(yuki) == [ack["message"]]


async def test_socket_is_closed_after_its_process_has_missed_events(yuki, connect_socket, runtime):
    socket = await connect_socket(yuki)
    database_number = str((await runtime.redis.client_info())["db"])

    async def list_own_subscribers():
        subscribers = await runtime.redis.client_list("pubsub")
        return [subscriber for subscriber in subscribers if subscriber["db"] == database_number]

    for subscriber in await wait_until(list_own_subscribers):
        await runtime.redis.client_kill_filter(subscriber["id"])

    assert await socket.wait_for_event("disconnect") == "server disconnect"
