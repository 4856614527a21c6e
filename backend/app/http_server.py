"""The uvicorn options on which the limits and the proxy rules depend."""

import uvicorn

from app.config import Settings

# Longer than a proxy's usual idle timeout of 60 s, so that the proxy closes a connection first.
KEEP_ALIVE_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 10


def run_http_server(app_path: str, settings: Settings) -> None:
    """Serve `app_path` ("module:attribute") in `WEB_CONCURRENCY` processes, or in one."""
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
        ws_max_size=settings.max_socket_payload_bytes,
        # Socket.IO has its own heartbeat, and a compressor for each socket costs memory.
        ws_ping_interval=None,
        ws_per_message_deflate=False,
    )
