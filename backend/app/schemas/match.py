from datetime import datetime
from uuid import UUID

from app.schemas.base import Page, Schema
from app.schemas.call import UpcomingCall
from app.schemas.message import ChatMessage
from app.schemas.profile import PublicProfile


class MatchSummary(Schema):
    id: UUID
    conversation_id: UUID
    profile: PublicProfile
    last_message: ChatMessage | None
    unread_count: int
    created_at: datetime


class MatchesPage(Page[MatchSummary]):
    """`items` descend by last activity. The other two fields cover all of the member's matches."""

    total_unread_count: int
    upcoming_calls: list[UpcomingCall]


class EndedMatch(Schema):
    """A match that can still be reported. It has no name or photo."""

    id: UUID
    partner_id: UUID
    created_at: datetime
    ended_at: datetime
