"""The keyset paging that the lists of the queue share."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import Row, Select, SQLColumnExpression, tuple_

from app.services.pagination import PageRequest, decode_cursor, split_page
from app.unit_of_work import UnitOfWork


async def fetch_queue_page(
    uow: UnitOfWork,
    query: Select[*tuple[Any, ...]],
    page: PageRequest,
    key_columns: Sequence[SQLColumnExpression[Any]],
    key_type: type[tuple[Any, ...]] = tuple[AwareDatetime, UUID],
) -> tuple[list[Row[*tuple[Any, ...]]], str | None]:
    """Return a page of rows that ascend by `key_columns`, and the next cursor."""
    query = query.add_columns(*key_columns).order_by(*key_columns).limit(page.limit + 1)
    if page.cursor is not None:
        query = query.where(tuple_(*key_columns) > decode_cursor(page.cursor, key_type))
    rows = (await uow.session.execute(query)).all()
    return split_page(rows, page.limit, lambda row: row[-len(key_columns) :])
