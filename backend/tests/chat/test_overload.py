"""An API process at `max_pending_socket_events` refuses further work instead of queuing it."""

import asyncio
from contextlib import asynccontextmanager

import pytest

from tests.support.chat import build_message
from tests.support.sockets import SocketRefusedError, serve_app


@pytest.fixture
def limited_app(create_other_app):
    return create_other_app(max_pending_socket_events=1)


@pytest.fixture
async def server_url(limited_app):
    async with serve_app(limited_app) as url:
        yield url


@pytest.fixture
def saturate_server(limited_app, mateo, send_message, monkeypatch):
    """Keep one message in progress for the duration of a block."""
    has_started, can_finish = asyncio.Event(), asyncio.Event()

    async def wait_for_release(*_):
        has_started.set()
        return await can_finish.wait()

    @asynccontextmanager
    async def saturate_server():
        send_task = asyncio.create_task(send_message(mateo))
        await has_started.wait()
        try:
            yield
        finally:
            can_finish.set()
            await send_task

    monkeypatch.setattr(limited_app.state.runtime.rate_limiter, "hit", wait_for_release)
    return saturate_server


async def test_message_past_the_limit_gets_a_retryable_error(
    yuki, connect_socket, conversation_id, saturate_server
):
    socket = await connect_socket(yuki)

    async with saturate_server():
        ack = await socket.call("message:send", build_message(conversation_id))

    assert ack["error"]["code"] == "service_unavailable"


async def test_refused_message_is_accepted_after_the_overload(
    yuki, connect_socket, conversation_id, saturate_server
):
    socket = await connect_socket(yuki)
    payload = build_message(conversation_id)
    async with saturate_server():
        await socket.call("message:send", payload)

    ack = await socket.call("message:send", payload)

    assert ack["message"]["sequence"] == 2


async def test_connection_past_the_limit_gets_a_retryable_error(
    yuki, connect_socket, saturate_server
):
    async with saturate_server():
        with pytest.raises(SocketRefusedError) as refusal:
            await connect_socket(yuki)

    assert refusal.value.body["code"] == "service_unavailable"
