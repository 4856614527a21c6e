"""The settings, adapters and connections that one process shares between its requests or tasks."""

import asyncio
from collections.abc import Coroutine
from dataclasses import dataclass, field
from typing import Any

import socketio
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from sqlalchemy.ext.asyncio import AsyncEngine

from app.adapters import Adapters
from app.config import Settings
from app.database import create_database_engine
from app.socket_server import create_socket_server
from app.task_queue import TaskQueue

REDIS_TIMEOUT_SECONDS = 2
REDIS_OPTIONS: dict[str, Any] = {
    "max_connections": 1000,
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
}


@dataclass(frozen=True, kw_only=True)
class Runtime:
    settings: Settings
    adapters: Adapters
    engine: AsyncEngine
    redis: Redis
    rate_limiter: FixedWindowRateLimiter
    socket_server: socketio.AsyncServer
    task_queue: TaskQueue
    _background_tasks: set[asyncio.Task[None]] = field(default_factory=set, init=False)

    def start_background_task(self, coroutine: Coroutine[Any, Any, None]) -> None:
        task = asyncio.create_task(coroutine)
        self._background_tasks.add(task)
        task.add_done_callback(self._background_tasks.discard)

    async def wait_for_background_tasks(self) -> None:
        await asyncio.gather(*self._background_tasks)

    async def close(self) -> None:
        await self.wait_for_background_tasks()
        await self.socket_server.shutdown()
        self.task_queue.close()
        await self.redis.aclose()
        await self.engine.dispose()


def create_redis_client(redis_url: str) -> Redis:
    # One retry replaces a pooled connection that a Redis restart has closed.
    return Redis.from_url(
        redis_url, decode_responses=True, retry=Retry(NoBackoff(), retries=1), **REDIS_OPTIONS
    )


def create_runtime(settings: Settings, adapters: Adapters, *, pre_ping: bool = False) -> Runtime:
    """No connection opens before its first use, so the process can still fork."""
    redis = create_redis_client(settings.redis_url)
    rate_limit_storage = RedisStorage(
        settings.redis_url,
        implementation="redispy",
        connection_pool=redis.connection_pool,  # type: ignore[arg-type]
    )
    return Runtime(
        settings=settings,
        adapters=adapters,
        engine=create_database_engine(settings, pre_ping=pre_ping),
        redis=redis,
        rate_limiter=FixedWindowRateLimiter(rate_limit_storage),
        socket_server=create_socket_server(settings, REDIS_OPTIONS),
        task_queue=TaskQueue(settings.redis_url, REDIS_TIMEOUT_SECONDS),
    )
