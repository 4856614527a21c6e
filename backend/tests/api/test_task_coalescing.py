import asyncio

import pytest

from app.task_names import TaskName


@pytest.fixture
def remove_coalescing_delay():
    """Override the automatic fixture, so that these tests use the real interval."""


async def test_burst_of_requests_publishes_one_task(runtime, run_tasks):
    enqueue_task = runtime.task_queue.enqueue_task

    await asyncio.gather(*(enqueue_task(TaskName.TRANSLATE_MESSAGES, {}) for _ in range(20)))

    assert await run_tasks() == [TaskName.TRANSLATE_MESSAGES]


async def test_request_right_after_published_task_publishes_another(runtime, run_tasks):
    await runtime.task_queue.enqueue_task(TaskName.TRANSLATE_MESSAGES, {})

    await runtime.task_queue.enqueue_task(TaskName.TRANSLATE_MESSAGES, {})

    assert await run_tasks() == [TaskName.TRANSLATE_MESSAGES] * 2
