"""Ports and polling for the tests and benchmarks that start servers on loopback."""

import asyncio
import inspect
import socket
from collections.abc import Callable
from typing import Any

HOST = "127.0.0.1"
POLL_INTERVAL_SECONDS = 0.01


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((HOST, port)) == 0


async def wait_until(
    get_value: Callable[[], Any],
    timeout_seconds: float = 10,
    interval_seconds: float = POLL_INTERVAL_SECONDS,
) -> Any:
    """Call `get_value`, which may be async, until its result is truthy, and return that result."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            value = get_value()
            if inspect.isawaitable(value):
                value = await value
            if value:
                return value
            await asyncio.sleep(interval_seconds)
