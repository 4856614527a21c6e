"""Starts the production entry points as processes, with the commands of docs/deployment.md."""

import asyncio
import os
import sys
from contextlib import suppress

import httpx
import pytest

from app.config import BACKEND_DIRECTORY
from dev.local_servers import find_free_port, wait_until

STARTUP_TIMEOUT_SECONDS = 60


class Deployment:
    def __init__(self, values, log_path):
        port = find_free_port()
        self.url = f"http://127.0.0.1:{port}"
        self.log_path = log_path
        self.processes = []
        values = values | {"host": "127.0.0.1", "port": port, "log_level": "DEBUG"}
        self.environment = os.environ | {name.upper(): str(item) for name, item in values.items()}

    async def start_module(self, *arguments):
        with self.log_path.open("a") as log:
            process = await asyncio.create_subprocess_exec(
                *(sys.executable, "-m", *arguments),
                cwd=BACKEND_DIRECTORY,
                env=self.environment,
                stdout=log,
                stderr=log,
            )
        self.processes.append(process)
        return process

    async def is_healthy(self):
        async with httpx.AsyncClient(base_url=self.url) as client:
            with suppress(httpx.TransportError):
                return (await client.get("/health")).is_success
        return False

    async def stop_processes(self):
        for process in self.processes:
            with suppress(ProcessLookupError):
                process.terminate()
        await asyncio.gather(*(process.wait() for process in self.processes))


@pytest.fixture
async def deployment(runtime, production_values, tmp_path):
    deployment = Deployment(production_values, tmp_path / "processes.log")
    try:
        await deployment.start_module("app.main")
        await deployment.start_module("celery", "--app=app.worker", "worker", "--concurrency=2")
        await wait_until(deployment.is_healthy, STARTUP_TIMEOUT_SECONDS, interval_seconds=0.2)
        yield deployment
    finally:
        await deployment.stop_processes()
        # pytest shows this output when the test fails.
        sys.stdout.write(deployment.log_path.read_text())
