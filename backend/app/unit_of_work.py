"""The transaction of one request, socket event or task, and the effects that follow its commit."""

import logging
from collections.abc import AsyncIterator, Awaitable, Callable, Iterable
from contextlib import asynccontextmanager
from functools import partial
from typing import Self
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy.ext.asyncio import AsyncSession

from app.runtime import Runtime
from app.schemas.events import ServerEvent
from app.socket_server import get_session_room, get_user_room
from app.task_names import TaskName

logger = logging.getLogger(__name__)

Effect = Callable[[], Awaitable[object]]


class UnitOfWork:
    """As a context manager, it commits on success and rolls back on an exception.

    Events, tasks and callbacks are held until `run_effects`, and discarded by a rollback.
    """

    def __init__(self, runtime: Runtime) -> None:
        self.runtime = runtime
        self.settings = runtime.settings
        self.adapters = runtime.adapters
        self.session = AsyncSession(runtime.engine, expire_on_commit=False)
        self._pending_effects: list[Effect] = []
        self._committed_effects: list[Effect] = []

    async def __aenter__(self) -> Self:
        return self

    async def __aexit__(self, exception_type: type[BaseException] | None, *_: object) -> None:
        try:
            if exception_type is None:
                await self.commit()
        finally:
            self._pending_effects.clear()
            await self.session.close()

    def run_after_commit(self, callback: Effect) -> None:
        self._pending_effects.append(callback)

    def emit_event(self, user_id: UUID, event: ServerEvent) -> None:
        self.broadcast_event([user_id], event)

    def broadcast_event(self, user_ids: Iterable[UUID], event: ServerEvent) -> None:
        """Emit the same event to several users, in one Redis message."""
        # Socket.IO treats an empty list of rooms as all sockets.
        if rooms := [get_user_room(user_id) for user_id in user_ids]:
            payload = event.model_dump(mode="json")
            emit = self.runtime.socket_server.emit
            self.run_after_commit(partial(emit, event.event_name, payload, to=rooms))

    def enqueue_task(self, name: TaskName, /, **arguments: object) -> None:
        enqueue_task = self.runtime.task_queue.enqueue_task
        self.run_after_commit(partial(enqueue_task, name, to_jsonable_python(arguments)))

    def enqueue_batch_item(self, name: TaskName, item: object) -> None:
        enqueue_batch_item = self.runtime.task_queue.enqueue_batch_item
        self.run_after_commit(partial(enqueue_batch_item, name, to_jsonable_python(item)))

    def close_user_sockets(self, user_id: UUID) -> None:
        self._close_room(get_user_room(user_id))

    def close_session_sockets(self, session_id: UUID) -> None:
        self._close_room(get_session_room(session_id))

    def _close_room(self, room: str) -> None:
        self.run_after_commit(partial(self.runtime.socket_server.close_room, room))

    async def commit(self) -> None:
        """Commit and release the connection. The next statement begins a new transaction."""
        await self.session.commit()
        self._committed_effects += self._pending_effects
        self._pending_effects.clear()

    async def run_effects(self) -> None:
        """Run the committed effects in order.

        A failure is only logged: beat tasks re-enqueue pending rows, and clients catch up.
        """
        effects, self._committed_effects = self._committed_effects, []
        for effect in effects:
            try:
                await effect()
            except Exception:
                logger.exception("An effect failed after the commit")


@asynccontextmanager
async def begin_unit_of_work(runtime: Runtime) -> AsyncIterator[UnitOfWork]:
    """Run a block in one transaction, then run its effects."""
    uow = UnitOfWork(runtime)
    try:
        async with uow:
            yield uow
    finally:
        await uow.run_effects()
