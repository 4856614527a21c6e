"""Translations complete after the faults that the fault-injection benchmark combines."""

import asyncio
from datetime import timedelta
from unittest.mock import patch

import pytest

from app.clock import get_now
from app.services.translation import translation_jobs
from app.task_names import TaskName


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
