"""Production logging: every record has a request id, and none has personal data."""

import logging
import secrets
import traceback
from contextvars import ContextVar
from types import TracebackType

_request_id: ContextVar[str] = ContextVar("request_id", default="-")

_ExceptionInfo = tuple[type[BaseException] | None, BaseException | None, TracebackType | None]


def assign_request_id() -> str:
    """Give the current HTTP request, socket event or task the id that its log records carry."""
    request_id = secrets.token_hex(8)
    _request_id.set(request_id)
    return request_id


class RedactingFormatter(logging.Formatter):
    """Logs the type and stack of an exception but not its message, which can quote user data."""

    def __init__(self) -> None:
        super().__init__("%(asctime)s %(levelname)s %(name)s [%(request_id)s] %(message)s")

    def format(self, record: logging.LogRecord) -> str:
        record.request_id = _request_id.get()
        # Another formatter can have cached the exception with its message.
        record.exc_text = None
        return super().format(record)

    def formatException(self, exception_info: _ExceptionInfo) -> str:  # noqa: N802
        sections = []
        error = exception_info[1]
        while error is not None:
            stack = "".join(traceback.format_tb(error.__traceback__))
            sections.append(f"{type(error).__module__}.{type(error).__qualname__}\n{stack}")
            error = error.__cause__
        return "Caused by ".join(sections).rstrip()


def configure_logging(level: str) -> None:
    """Send all records to standard error. `level` applies to the `app` package only."""
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter())
    # Below WARNING, libraries log URLs, SQL and task arguments.
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("app").setLevel(level)
    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    # These two would log the client address and query string of each request and socket.
    for name in ("uvicorn.access", "uvicorn.error"):
        logging.getLogger(name).setLevel(logging.WARNING)
