from datetime import datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, PrimaryKey, Timestamp, UserId
from app.models.enums import MatchState

MatchId = Annotated[UUID, mapped_column(ForeignKey("matches.id", ondelete="CASCADE"))]


class Match(Base):
    """A match has exactly one conversation, so `id` is also the conversation id."""

    __tablename__ = "matches"

    id: Mapped[PrimaryKey]
    state: Mapped[MatchState] = mapped_column(default=MatchState.ACTIVE)
    created_at: Mapped[Timestamp]
    ended_at: Mapped[datetime | None]
    last_sequence: Mapped[int] = mapped_column(default=0)


class MatchParticipant(Base):
    """One member's side of a match. Each match has two rows."""

    __tablename__ = "match_participants"

    match_id: Mapped[MatchId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    partner_id: Mapped[UserId] = mapped_column(index=True)
    last_read_sequence: Mapped[int] = mapped_column(default=0)
    unread_count: Mapped[int] = mapped_column(default=0)
    # Equal on both rows. It is stored here so that one index orders a member's matches.
    last_activity_at: Mapped[Timestamp]

    __table_args__ = (
        UniqueConstraint("user_id", "partner_id"),
        Index(None, "user_id", "last_activity_at", "match_id"),
    )
