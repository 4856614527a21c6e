import asyncio
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest

from app.models import Preferences, User
from app.routes.dependencies import Uow
from app.schemas.events import AccountUpdatedEvent, LikeNewEvent
from app.socket_server import get_user_room
from app.task_names import TaskName
from app.task_queue import DEFAULT_QUEUE, MESSAGES_QUEUE
from app.tasks import TASKS
from app.unit_of_work import begin_unit_of_work
from tests.support.application import create_client


async def test_route_commits_then_responds_then_runs_effects(create_other_app, monkeypatch):
    app = create_other_app()
    steps = []

    @app.post("/probe")
    async def record_steps(uow: Uow):
        monkeypatch.setattr(uow.session, "commit", AsyncMock(wraps=lambda: steps.append("commit")))
        uow.run_after_commit(AsyncMock(wraps=lambda: steps.append("effect")))

    async def record_response(scope, receive, send):
        async def record_message(message):
            steps.append(message["type"])
            await send(message)

        await app(scope, receive, record_message)

    await create_client(record_response).post("/probe")

    assert steps == ["commit", "http.response.start", "http.response.body", "effect"]


async def test_failed_commit_gives_an_error_and_runs_no_effect(create_other_app):
    app = create_other_app()
    effect = AsyncMock()

    @app.post("/probe")
    async def add_orphan_row(uow: Uow):
        uow.session.add(Preferences(user_id=uuid4()))
        uow.run_after_commit(effect)

    response = await create_client(app).post("/probe")

    assert response.status_code == 500
    effect.assert_not_awaited()


async def test_exception_discards_only_what_follows_an_early_commit(create_member, begin_uow):
    member = await create_member()
    committed_effect, discarded_effect = AsyncMock(), AsyncMock()

    async def fail_after_commit():
        async with begin_uow() as uow:
            user = await uow.session.get(User, member.user_id)
            user.name = "Committed"
            uow.run_after_commit(committed_effect)
            await uow.commit()
            user.name = "Discarded"
            uow.run_after_commit(discarded_effect)
            raise RuntimeError

    with pytest.raises(RuntimeError):
        await fail_after_commit()

    assert (await member.get("/me")).json()["profile"]["name"] == "Committed"
    assert (committed_effect.await_count, discarded_effect.await_count) == (1, 0)


async def test_failing_effect_does_not_prevent_the_next(begin_uow):
    next_effect = AsyncMock()

    async with begin_uow() as uow:
        uow.run_after_commit(AsyncMock(side_effect=ConnectionError))
        uow.run_after_commit(next_effect)

    next_effect.assert_awaited_once()


async def test_event_reaches_a_socket_of_another_instance(
    create_member, connect_socket, create_other_app
):
    member = await create_member()
    socket = await connect_socket(member)

    async with begin_unit_of_work(create_other_app().state.runtime) as uow:
        uow.emit_event(member.user_id, AccountUpdatedEvent())

    assert await socket.wait_for_event("account:updated") == {}


async def test_sockets_of_another_instance_are_closed(
    create_member, connect_socket, create_other_app
):
    member = await create_member()
    socket = await connect_socket(member)

    async with begin_unit_of_work(create_other_app().state.runtime) as uow:
        uow.close_user_sockets(member.user_id)

    assert await socket.wait_for_event("disconnect") == socket.reason.SERVER_DISCONNECT


async def test_event_reaches_a_socket_that_is_closed_right_after(
    create_member, connect_socket, runtime
):
    member = await create_member()
    socket = await connect_socket(member)
    room = get_user_room(member.user_id)

    await asyncio.gather(
        runtime.socket_server.emit("account:updated", {}, to=room),
        runtime.socket_server.close_room(room),
    )

    assert await socket.wait_for_event("account:updated") == {}


async def test_broadcast_to_no_user_reaches_no_socket(create_member, connect_socket, begin_uow):
    member = await create_member()
    socket = await connect_socket(member)

    async with begin_uow() as uow:
        uow.broadcast_event([], LikeNewEvent(priority=True))
        uow.emit_event(member.user_id, LikeNewEvent(priority=False))

    assert await socket.wait_for_event("like:new") == {"priority": False}


@pytest.mark.parametrize(
    ("name", "expected_queue"),
    [(TaskName.TRANSLATE_MESSAGES, MESSAGES_QUEUE), (TaskName.TRANSLATE_TEXTS, DEFAULT_QUEUE)],
)
async def test_only_chat_uses_the_messages_queue(begin_uow, runtime, name, expected_queue):
    async with begin_uow() as uow:
        uow.enqueue_task(name)

    assert await runtime.redis.llen(expected_queue) == 1


def test_every_task_name_has_one_definition():
    assert sorted(definition.name for definition in TASKS) == sorted(TaskName)
