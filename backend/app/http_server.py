"""The uvicorn options on which the limits and the proxy rules depend."""

import logging

import uvicorn

from app.config import Settings

logger = logging.getLogger(__name__)

# Longer than a proxy's usual idle timeout of 60 s, so that the proxy closes a connection first.
KEEP_ALIVE_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 10
# A child process answers uvicorn's health check only after it has imported the application.
HEALTH_CHECK_TIMEOUT_SECONDS = 60


def run_http_server(app_path: str, settings: Settings) -> None:
    """Serve `app_path` ("module:attribute") in `WEB_CONCURRENCY` processes, or in one."""
    logger.info("Starting the API on %s:%d", settings.host, settings.port)
    uvicorn.run(
        app_path,
        host=settings.host,
        port=settings.port,
        access_log=False,
        server_header=False,
        # The application applies `trusted_proxies` itself. uvicorn would also trust loopback.
        proxy_headers=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=HEALTH_CHECK_TIMEOUT_SECONDS,
        ws_max_size=settings.max_socket_payload_bytes,
        # Socket.IO has its own heartbeat, and a compressor for each socket costs memory.
        ws_ping_interval=None,
        ws_per_message_deflate=False,
    )
