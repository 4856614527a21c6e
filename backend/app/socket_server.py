"""The Socket.IO server. Redis carries its events between the API processes and from the worker."""

import asyncio
import logging
from collections.abc import AsyncIterator
from typing import Any
from uuid import UUID

import socketio
from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.connection import parse_url

from app.config import Settings

logger = logging.getLogger(__name__)

RESUBSCRIBE_DELAY_SECONDS = 1

# At lower levels the libraries log every packet, with its token or message text.
_library_logger = logging.getLogger("socketio")
_library_logger.setLevel(logging.ERROR)


class _LocalManager(socketio.AsyncManager):  # type: ignore[misc]
    """Applies `emit` and `close_room` to the sockets of this process."""

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self._emit_tasks: set[asyncio.Task[None]] = set()

    async def emit(
        self, event: str, data: object, namespace: str, room: str | list[str], **options: Any
    ) -> None:
        """Start the delivery without awaiting it.

        One task handles all events from Redis. Awaiting costs it three loop iterations per event,
        so it would fall ever further behind in a busy process.
        """
        if any(self.get_participants(namespace, room)):
            task = asyncio.create_task(super().emit(event, data, namespace, room, **options))
            self._emit_tasks.add(task)
            task.add_done_callback(self._emit_tasks.discard)

    async def close_room(self, room: str, namespace: str) -> None:
        """Disconnect the room's sockets, after the events that were emitted earlier."""
        if self._emit_tasks:
            await asyncio.wait(self._emit_tasks)
        await self.disconnect_local_sockets(room, namespace)

    async def disconnect_local_sockets(self, room: str | None = None, namespace: str = "/") -> None:
        for socket_id, _ in list(self.get_participants(namespace, room)):
            await self.server.disconnect(socket_id, namespace, ignore_queue=True)


class _ClientManager(socketio.AsyncRedisManager, _LocalManager):  # type: ignore[misc]
    """The Redis manager broadcasts each call, and every process passes it to `_LocalManager`."""

    async def _listen(self) -> AsyncIterator[bytes]:
        """Yield the published events. This is the hook that `AsyncPubSubManager` documents.

        Redis does not replay events, so a process that has missed some disconnects its sockets.
        Each app then authenticates again and catches up.
        """
        has_missed_events = False
        while True:
            try:
                async with (
                    Redis.from_url(self.redis_url, **self.redis_options) as redis,
                    redis.pubsub(ignore_subscribe_messages=True) as subscription,
                ):
                    await subscription.subscribe(self.channel)
                    if has_missed_events:
                        await self.disconnect_local_sockets()
                    async for message in subscription.listen():
                        yield message["data"]
            except RedisError:
                logger.warning("The subscription to socket events is interrupted")
                has_missed_events = True
                await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


def create_socket_server(
    settings: Settings, redis_options: dict[str, float]
) -> socketio.AsyncServer:
    # Redis publishes across database numbers, so the channel name separates deployments.
    channel = f"socketio:{parse_url(settings.redis_url).get('db', 0)}"
    return socketio.AsyncServer(
        async_mode="asgi",
        client_manager=_ClientManager(settings.redis_url, channel, redis_options=redis_options),
        transports=["websocket"],
        max_http_buffer_size=settings.max_socket_payload_bytes,
        # The events of one socket are handled one at a time, in the order sent.
        async_handlers=False,
        # No origin check: a socket is authenticated by a token, never by a cookie.
        cors_allowed_origins=[],
        logger=_library_logger,
        engineio_logger=_library_logger,
    )
