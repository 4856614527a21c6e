"""Local servers and polling for tests that use real connections."""

import asyncio
import inspect
import socket
from contextlib import asynccontextmanager

import uvicorn

POLL_INTERVAL_SECONDS = 0.01


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


async def wait_until(get_value, timeout_seconds=10, interval_seconds=POLL_INTERVAL_SECONDS):
    """Call `get_value`, which may be async, until its result is truthy, and return that result."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            value = get_value()
            if inspect.isawaitable(value):
                value = await value
            if value:
                return value
            await asyncio.sleep(interval_seconds)


@asynccontextmanager
async def serve_app(app):
    """Serve the ASGI `app` on loopback in the current event loop, and yield its URL."""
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
