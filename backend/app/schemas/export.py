from datetime import datetime
from typing import Any

from app.schemas.account import Account
from app.schemas.base import Schema


class AccountExport(Schema):
    """A member's own data. It contains nothing that another member wrote."""

    created_at: datetime
    last_active_at: datetime
    account: Account
    # Maps each photo id to its full-size file as a data URI.
    photo_files: dict[str, str]
    # Maps each kind of record, such as `likes` or `messages`, to its rows.
    records: dict[str, list[dict[str, Any]]]
