"""Plain ASGI middleware, which adds no task and no copy of the body to a request."""

import logging
import time
from collections.abc import Mapping
from dataclasses import dataclass
from http import HTTPStatus

from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.logs import assign_request_id
from app.routes.error_handlers import build_error_response

logger = logging.getLogger(__name__)


@dataclass
class RequestLogMiddleware:
    """Assigns the request id, logs the request, and answers an unhandled exception."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        request_id = assign_request_id()
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message).append("X-Request-Id", request_id)
                # The route's template stands for the path, which contains ids.
                route_path = getattr(scope.get("route"), "path", "-")
                duration_ms = (time.perf_counter() - start_time) * 1000
                logger.info("%s %s %d %.1f ms", scope["method"], route_path, status, duration_ms)
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception as error:
            if status is not None:
                raise
            await build_error_response(error)(scope, receive, send_with_request_id)


@dataclass
class BodyLimitMiddleware:
    """Stops reading a body at its limit. Starlette's own limiter answers in plain text."""

    app: ASGIApp
    max_bytes: int
    max_bytes_by_path: Mapping[str, int]

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        path = scope["path"].removeprefix(scope.get("root_path", ""))
        max_bytes = self.max_bytes_by_path.get(path, self.max_bytes)
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > max_bytes:
                detail = f"The request body exceeds {max_bytes} bytes"
                raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, detail)

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(int(Headers(scope=scope).get("Content-Length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
