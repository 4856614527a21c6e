"""Keyset pagination. A cursor is the sort key of a page's last row, as URL-safe base64 JSON."""

import base64
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Annotated, Any, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json

from app.errors import InvalidFieldError

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
MAX_CURSOR_LENGTH = 512

KeyT = TypeVar("KeyT", bound=tuple[object, ...])
RowT = TypeVar("RowT")

# An integer that fits PostgreSQL's INTEGER.
CursorInteger = Annotated[int, Field(ge=0, lt=2**31)]


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


_get_type_adapter: Callable[[Any], TypeAdapter[Any]] = cache(TypeAdapter)


def encode_cursor(*values: object) -> str:
    return base64.urlsafe_b64encode(to_json(values)).decode().rstrip("=")


def decode_cursor(cursor: str, key_type: type[KeyT]) -> KeyT:
    """Parse `cursor` as the tuple type `key_type`, or refuse it with a 422."""
    adapter: TypeAdapter[KeyT] = _get_type_adapter(key_type)
    try:
        key = adapter.validate_json(base64.urlsafe_b64decode(cursor + "=="))
    except ValueError as error:
        raise InvalidFieldError("cursor", "Not a nextCursor value of this route") from error
    # In the years 1 and 9999, the driver's conversion of another offset to UTC overflows.
    if any(isinstance(value, datetime) and value.utcoffset() for value in key):
        raise InvalidFieldError("cursor", "The cursor's timestamp is not in UTC")
    return key


def split_page(
    rows: Sequence[RowT], limit: int, get_key: Callable[[RowT], Iterable[object]]
) -> tuple[list[RowT], str | None]:
    """Split `rows`, which were selected with `limit + 1`, into a page and the next cursor."""
    page_rows = list(rows[:limit])
    next_cursor = encode_cursor(*get_key(page_rows[-1])) if len(rows) > limit else None
    return page_rows, next_cursor
