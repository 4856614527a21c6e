"""The application factory, which the production and development entry points share."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio
from fastapi import FastAPI
from fastapi.exceptions import RequestValidationError
from fastapi.middleware.cors import CORSMiddleware
from starlette.exceptions import HTTPException
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from app.adapters import Adapters
from app.config import Settings
from app.errors import ApiError
from app.routes import moderator_router, private_router, public_router
from app.routes.chat_socket import SOCKET_ROUTES
from app.routes.error_handlers import handle_exception
from app.routes.middleware import BodyLimitMiddleware, RequestLogMiddleware
from app.routes.sockets import register_socket_routes
from app.runtime import create_runtime
from app.schemas.errors import ErrorResponse
from app.services.photos.verification import MAX_FRAME_COUNT

MAX_FILE_COUNT_BY_PATH = {"/photos": 1, "/verification": MAX_FRAME_COUNT}
# At CPython's default threshold, the objects of requests in progress trigger collections that free
# nothing. With thousands of open sockets, a full one blocks the event loop for hundreds of ms.
GARBAGE_COLLECTION_THRESHOLD = 50_000


@asynccontextmanager
async def _manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    gc.freeze()
    gc.set_threshold(GARBAGE_COLLECTION_THRESHOLD)
    yield
    await app.state.runtime.close()


def create_api() -> FastAPI:
    """Create the HTTP routes alone, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Same Moon",
        version="1.0.0",
        lifespan=_manage_lifespan,
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    for router in (public_router, private_router, moderator_router):
        app.include_router(router)
    for exception_class in (ApiError, HTTPException, RequestValidationError):
        app.add_exception_handler(exception_class, handle_exception)
    return app


def _add_middleware(app: FastAPI, settings: Settings) -> None:
    """The middleware that is added last receives a request first."""
    app.add_middleware(
        BodyLimitMiddleware,
        max_bytes=settings.max_request_bytes,
        max_bytes_by_path={
            path: file_count * settings.max_photo_bytes + settings.max_request_bytes
            for path, file_count in MAX_FILE_COUNT_BY_PATH.items()
        },
    )
    app.add_middleware(RequestLogMiddleware)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
        )
    if settings.trusted_proxies:
        app.add_middleware(ProxyHeadersMiddleware, trusted_hosts=settings.trusted_proxies)


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    runtime = create_runtime(settings, adapters)
    register_socket_routes(runtime, SOCKET_ROUTES)
    app = create_api()
    app.state.runtime = runtime
    app.mount("/socket.io", socketio.ASGIApp(runtime.socket_server, socketio_path=None))
    _add_middleware(app, settings)
    return app
