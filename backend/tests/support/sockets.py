"""A Socket.IO client that connects to the application over a real WebSocket."""

import asyncio
from collections import defaultdict
from contextlib import asynccontextmanager

import aiohttp
import pytest
import socketio
import uvicorn

from dev.local_servers import find_free_port, wait_until

EVENT_TIMEOUT_SECONDS = 10


class SocketRefusedError(Exception):
    def __init__(self, body):
        super().__init__(body)
        self.body = body


class SocketClient(socketio.AsyncClient):
    """Queues the received events by name. A closed connection is the event `disconnect`."""

    def __init__(self, http_session):
        super().__init__(reconnection=False, handle_sigint=False, http_session=http_session)
        self.payload_queues = defaultdict(asyncio.Queue)
        self.on("*", lambda name, payload: self.payload_queues[name].put_nowait(payload))
        for name in ("connect_error", "disconnect"):
            self.on(name, self.payload_queues[name].put_nowait)

    async def wait_for_event(self, name):
        return await asyncio.wait_for(self.payload_queues[name].get(), EVENT_TIMEOUT_SECONDS)


@asynccontextmanager
async def serve_app(app):
    """Serve `app` on loopback, in the tests' event loop, and yield its URL."""
    port = find_free_port()
    config = uvicorn.Config(
        app, port=port, lifespan="off", log_config=None, timeout_graceful_shutdown=1
    )
    server = uvicorn.Server(config)
    serve_task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    try:
        yield f"http://127.0.0.1:{port}"
    finally:
        server.should_exit = True
        await serve_task


@pytest.fixture(scope="session")
async def server_url(app):
    async with serve_app(app) as url:
        yield url


@pytest.fixture
async def open_socket():
    """Connect to `url` with the `auth` payload, or raise SocketRefusedError."""
    sockets = []

    async def open_socket(url, auth):
        socket = SocketClient(http_session)
        sockets.append(socket)
        try:
            await socket.connect(url, auth=auth, transports=["websocket"], wait_timeout=10)
        except socketio.exceptions.ConnectionError as error:
            refusal = await socket.wait_for_event("connect_error")
            raise SocketRefusedError(refusal["data"]) from error
        return socket

    async with aiohttp.ClientSession() as http_session:
        yield open_socket
        for socket in sockets:
            await socket.disconnect()


@pytest.fixture
def connect_socket(runtime, server_url, open_socket):
    return lambda member: open_socket(server_url, {"token": member.token})
