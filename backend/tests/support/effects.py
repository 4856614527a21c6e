"""Fixtures that run the enqueued tasks and read the emitted events and notifications."""

import base64
import json
from unittest.mock import patch

import pytest

from app.socket_server import get_user_room
from app.task_queue import DEFAULT_QUEUE, MESSAGES_QUEUE
from app.tasks import TASKS
from dev.fakes import get_sent_notifications

TASKS_BY_NAME = {definition.name: definition for definition in TASKS}


async def pop_task(runtime):
    """Remove the oldest task from the broker, and return its name and arguments."""
    for queue in (MESSAGES_QUEUE, DEFAULT_QUEUE):
        if encoded_message := await runtime.redis.rpop(queue):
            message = json.loads(encoded_message)
            _, arguments, _ = json.loads(base64.b64decode(message["body"]))
            return message["headers"]["task"], arguments
    return None


@pytest.fixture(autouse=True)
def remove_coalescing_delay(monkeypatch):
    """A test's request waits for its effects, and so would wait out each interval."""
    monkeypatch.setattr("app.task_queue.COALESCING_INTERVAL_SECONDS", 0)


@pytest.fixture
def run_task(runtime):
    """Run one task by name, as beat would."""

    async def run_task(name, /, **arguments):
        await runtime.wait_for_background_tasks()
        await TASKS_BY_NAME[name].run(runtime, arguments)

    return run_task


@pytest.fixture
def run_tasks(runtime, run_task):
    """Run the enqueued tasks, and those that they enqueue, and return their names."""

    async def run_tasks():
        await runtime.wait_for_background_tasks()
        names = []
        while task := await pop_task(runtime):
            name, arguments = task
            await run_task(name, **arguments)
            names.append(name)
        return names

    return run_tasks


@pytest.fixture
def get_events(runtime):
    """Return the payloads of the events of one name that were emitted to a member."""

    async def get_events(member, event_name):
        await runtime.wait_for_background_tasks()
        return [
            call.args[1]
            for call in emit.call_args_list
            if call.args[0] == event_name and get_user_room(member.user_id) in call.kwargs["to"]
        ]

    with patch.object(runtime.socket_server, "emit", wraps=runtime.socket_server.emit) as emit:
        yield get_events


@pytest.fixture
def get_pushes(runtime):
    async def get_pushes(member):
        return await get_sent_notifications(runtime.redis, member.push_token)

    return get_pushes
