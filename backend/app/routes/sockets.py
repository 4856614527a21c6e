"""Gives socket events what HTTP routes have: authentication, validation and a unit of work."""

from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from functools import partial
from typing import Any, Generic, TypeVar

import socketio
from pydantic import ValidationError

from app.errors import UnauthorizedError
from app.logs import assign_request_id
from app.models import User
from app.routes.admission_queue import AdmissionQueue
from app.routes.error_handlers import build_validation_error, convert_exception
from app.runtime import Runtime
from app.schemas.base import Schema
from app.services.auth.sessions import authenticate_session, authenticate_token
from app.socket_server import get_session_room, get_user_room
from app.unit_of_work import UnitOfWork, begin_unit_of_work

RequestT = TypeVar("RequestT", bound=Schema)


@dataclass(frozen=True)
class SocketRoute(Generic[RequestT]):
    """An event that clients emit. `ack_schema` has an `error` field for an `ErrorResponse`."""

    event_name: str
    request_schema: type[RequestT]
    ack_schema: type[Schema]
    handler: Callable[[UnitOfWork, User, RequestT], Awaitable[Schema]]

    def parse_request(self, payload: object) -> RequestT:
        try:
            return self.request_schema.model_validate(payload)
        except ValidationError as error:
            raise build_validation_error(error.errors()) from error


async def _handle_connect(
    runtime: Runtime, queue: AdmissionQueue, socket_id: str, _environ: object, auth: object
) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        if not isinstance(token, str):
            raise UnauthorizedError
        async with queue.admit_operation(), begin_unit_of_work(runtime) as uow:
            authentication = await authenticate_token(uow, token)
    except Exception as error:
        body = convert_exception(error).body
        data = body.model_dump(mode="json", exclude_none=True)
        raise socketio.exceptions.ConnectionRefusedError(body.message, data) from error

    server = runtime.socket_server
    user_id, session_id = authentication.user.id, authentication.session_id
    await server.save_session(socket_id, {"user_id": user_id, "session_id": session_id})
    await server.enter_room(socket_id, get_user_room(user_id))
    await server.enter_room(socket_id, get_session_room(session_id))


async def _handle_event(
    runtime: Runtime,
    queue: AdmissionQueue,
    route: SocketRoute[Any],
    socket_id: str,
    payload: object = None,
    *_: object,
) -> dict[str, Any]:
    assign_request_id()
    session_ids = await runtime.socket_server.get_session(socket_id)
    uow = UnitOfWork(runtime)
    try:
        async with queue.admit_operation(), uow:
            # The session can expire, or the member be suspended, while the socket is open.
            authentication = await authenticate_session(uow, **session_ids)
            ack = await route.handler(uow, authentication.user, route.parse_request(payload))
    except Exception as error:  # noqa: BLE001
        ack = route.ack_schema.model_validate({"error": convert_exception(error).body})
    runtime.start_background_task(uow.run_effects())
    return ack.model_dump(mode="json")


def register_socket_routes(runtime: Runtime, routes: Iterable[SocketRoute[Any]]) -> None:
    queue = AdmissionQueue(
        concurrency=runtime.settings.database_pool_size,
        capacity=runtime.settings.max_pending_socket_events,
    )
    runtime.socket_server.on("connect", partial(_handle_connect, runtime, queue))
    for route in routes:
        runtime.socket_server.on(route.event_name, partial(_handle_event, runtime, queue, route))
