"""One test for each recovery rule that the fault-injection benchmark exercises together."""

import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock, patch

import asyncpg
import pytest
from redis import RedisError

from app.clock import get_now
from app.services import translation_jobs
from app.task_names import TaskName
from dev.local_servers import wait_until


@pytest.fixture
def get_status(yuki, list_messages):
    """Return the translation status of the conversation's only message."""

    async def get_status():
        [message] = await list_messages(yuki)
        return message["text"]["status"]

    return get_status


@pytest.fixture
def run_beat_task(run_task, time_machine):
    async def run_beat_task(*, after_seconds):
        time_machine.move_to(get_now() + timedelta(seconds=after_seconds))
        await run_task(TaskName.TRANSLATE_MESSAGES)

    return run_beat_task


async def test_task_lost_by_redis_is_recovered(
    mateo, send_message, runtime, run_beat_task, get_status
):
    await send_message(mateo)
    await runtime.wait_for_background_tasks()
    await runtime.redis.flushdb()

    await run_beat_task(after_seconds=5)

    assert await get_status() == "done"


async def test_row_claimed_by_dead_worker_is_recovered(
    mateo, send_message, adapters, run_beat_task, get_status
):
    await send_message(mateo)
    crash = patch.object(adapters.translator, "translate_texts", side_effect=RuntimeError)
    with crash, pytest.raises(RuntimeError):
        await run_beat_task(after_seconds=0)

    await run_beat_task(after_seconds=30)

    assert await get_status() == "done"


async def test_parallel_workers_translate_row_once(mateo, send_message, run_task, translator_calls):
    await send_message(mateo, "Hola")

    await asyncio.gather(*(run_task(TaskName.TRANSLATE_MESSAGES) for _ in range(3)))

    assert translator_calls == [["Hola"]]


async def test_slow_translator_times_out(
    mateo, send_message, set_fakes, settings, monkeypatch, run_tasks, get_status
):
    monkeypatch.setattr(settings, "adapter_timeout_seconds", 0.05)
    await set_fakes(translator="slow")
    await send_message(mateo)

    await run_tasks()

    assert await get_status() == "failed"


async def test_translation_completes_within_thirty_seconds_of_long_outage(
    mateo, yuki, send_message, set_fakes, run_beat_task, get_events
):
    await set_fakes(translator="failing")
    await send_message(mateo)
    for _ in range(15):
        await run_beat_task(after_seconds=30)
    await set_fakes(translator="working")

    await run_beat_task(after_seconds=30)

    events = await get_events(yuki, "message:translated")
    assert [event["text"]["status"] for event in events] == ["failed", "done"]


async def test_automatic_retries_stop_at_attempt_limit(
    mateo, send_message, set_fakes, monkeypatch, run_beat_task, translator_calls
):
    monkeypatch.setattr(translation_jobs, "MAX_ATTEMPT_COUNT", 2)
    await set_fakes(translator="failing")
    await send_message(mateo)

    for _ in range(4):
        await run_beat_task(after_seconds=30)

    assert len(translator_calls) == 2


async def test_new_reader_restarts_translation_past_attempt_limit(
    mateo, yuki, send_message, set_fakes, monkeypatch, run_tasks, list_messages, get_status
):
    monkeypatch.setattr(translation_jobs, "MAX_ATTEMPT_COUNT", 1)
    await set_fakes(translator="failing")
    await send_message(mateo)
    await run_tasks()
    await set_fakes(translator="working")

    await list_messages(yuki)
    await run_tasks()

    assert await get_status() == "done"


async def test_one_beat_task_drains_backlog_of_several_batches(
    mateo, yuki, send_message, runtime, monkeypatch, run_beat_task, run_tasks, get_events
):
    monkeypatch.setattr(translation_jobs, "BATCH_SIZE", 2)
    for number in range(5):
        await send_message(mateo, f"Mensaje {number}")
    await runtime.wait_for_background_tasks()
    await runtime.redis.flushdb()

    await run_beat_task(after_seconds=5)
    await run_tasks()

    assert len(await get_events(yuki, "message:translated")) == 5


async def test_message_is_stored_while_redis_is_unreachable(
    mateo, yuki, send_message, runtime, monkeypatch, list_messages
):
    monkeypatch.setattr(runtime.rate_limiter, "hit", AsyncMock(side_effect=RedisError))
    monkeypatch.setattr(runtime.socket_server, "emit", AsyncMock(side_effect=RedisError))
    monkeypatch.setattr(runtime.task_queue, "enqueue_task", AsyncMock(side_effect=RedisError))

    message = await send_message(mateo)

    assert await list_messages(yuki) == [message]


async def test_resend_after_database_connections_are_cut_stores_one_message(
    mateo, yuki, connect_socket, build_payload, settings, list_messages
):
    socket = await connect_socket(mateo)
    payload = build_payload()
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
