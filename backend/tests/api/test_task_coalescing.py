import asyncio
from functools import partial

import pytest

from app.task_names import TaskName
from tests.support.effects import pop_task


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


async def test_burst_of_batch_items_publishes_one_task_with_all(runtime):
    enqueue_item = partial(runtime.task_queue.enqueue_batch_item, TaskName.SEND_NOTIFICATIONS)

    await asyncio.gather(*map(enqueue_item, [1, 2, 3]))

    assert await pop_task(runtime) == (TaskName.SEND_NOTIFICATIONS, {"batch": [1, 2, 3]})


async def test_item_right_after_published_batch_starts_another(runtime):
    await runtime.task_queue.enqueue_batch_item(TaskName.SEND_NOTIFICATIONS, 1)
    await pop_task(runtime)

    await runtime.task_queue.enqueue_batch_item(TaskName.SEND_NOTIFICATIONS, 2)

    assert await pop_task(runtime) == (TaskName.SEND_NOTIFICATIONS, {"batch": [2]})
