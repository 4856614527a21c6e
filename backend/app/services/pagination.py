"""Keyset pagination. A cursor is the sort key of a page's last row.

Cursors are encrypted, because a sort key can be private: the feed's has the tier and last activity.
"""

import base64
import hmac
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from cryptography.fernet import Fernet, InvalidToken
from pydantic import AwareDatetime, SecretStr, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Row, Select, SQLColumnExpression, asc, desc, tuple_

from app.config import Settings
from app.errors import InvalidFieldError
from app.unit_of_work import UnitOfWork

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
MAX_CURSOR_LENGTH = 512
# Without padding, the length of a cursor would distinguish `true` from `false`.
PADDED_KEY_BYTES = 128

KeyT = TypeVar("KeyT", bound=tuple[object, ...])
RowT = TypeVar("RowT")

_get_type_adapter: Callable[[Any], TypeAdapter[Any]] = cache(TypeAdapter)


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None
    limit: int


def encode_cursor(settings: Settings, key: Iterable[object]) -> str:
    plaintext = to_json(list(key)).ljust(PADDED_KEY_BYTES)
    return _create_cipher(settings.secret_key).encrypt(plaintext).decode()


def decode_cursor(settings: Settings, cursor: str, key_type: type[KeyT]) -> KeyT:
    """Parse `cursor` as the tuple type `key_type`, or refuse it with a 422."""
    adapter: TypeAdapter[KeyT] = _get_type_adapter(key_type)
    try:
        return adapter.validate_json(_create_cipher(settings.secret_key).decrypt(cursor))
    except (InvalidToken, ValueError) as error:
        raise InvalidFieldError("cursor", "Not a nextCursor value of this route") from error


def split_page(
    settings: Settings,
    rows: Sequence[RowT],
    limit: int,
    get_key: Callable[[RowT], Iterable[object]],
) -> tuple[list[RowT], str | None]:
    """Split `rows`, which were selected with `limit + 1`, into a page and the next cursor."""
    page_rows = list(rows[:limit])
    next_cursor = encode_cursor(settings, get_key(page_rows[-1])) if len(rows) > limit else None
    return page_rows, next_cursor


async def fetch_page(
    uow: UnitOfWork,
    query: Select[*tuple[Any, ...]],
    page: PageRequest,
    key_columns: Sequence[SQLColumnExpression[Any]],
    *,
    key_type: type[tuple[Any, ...]] = tuple[AwareDatetime, UUID],
    descending: bool = False,
) -> tuple[list[Row[*tuple[Any, ...]]], str | None]:
    """Return a page of `query` in the order of `key_columns`, and the next cursor.

    This builds the statement on each call. The most frequent lists prebuild theirs instead.
    """
    order = map(desc if descending else asc, key_columns)
    query = query.add_columns(*key_columns).order_by(*order).limit(page.limit + 1)
    if page.cursor is not None:
        key, last_key = tuple_(*key_columns), decode_cursor(uow.settings, page.cursor, key_type)
        query = query.where(key < last_key if descending else key > last_key)
    rows = (await uow.session.execute(query)).all()
    return split_page(uow.settings, rows, page.limit, lambda row: row[-len(key_columns) :])


@cache
def _create_cipher(secret_key: SecretStr) -> Fernet:
    cursor_key = hmac.digest(secret_key.get_secret_value().encode(), b"cursor", "sha256")
    return Fernet(base64.urlsafe_b64encode(cursor_key))
