from datetime import datetime

from app.models.enums import PickReasonKind
from app.schemas.base import Page, Schema
from app.schemas.profile import PublicProfile


class PickReason(Schema):
    """`count` is the number of shared interests or of whole overlapping hours, otherwise null."""

    kind: PickReasonKind
    count: int | None = None


class Pick(PublicProfile):
    reason: PickReason


class PicksPage(Page[Pick]):
    """`items` holds the unused picks; `totalCount` also counts the ones already used today."""

    total_count: int
    refreshes_at: datetime
