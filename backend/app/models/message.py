from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint, false
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, PrimaryKey, Timestamp
from app.models.enums import CallState, MessageKind
from app.models.match import MatchId


class Message(Base):
    """A chat entry. The client generates the `id` of a text message, which makes resending safe."""

    __tablename__ = "messages"

    id: Mapped[PrimaryKey]
    conversation_id: Mapped[MatchId]
    sequence: Mapped[int]
    sender_id: Mapped[UUID]
    kind: Mapped[MessageKind] = mapped_column(default=MessageKind.TEXT)
    text: Mapped[str] = mapped_column(default="")
    language: Mapped[str]
    has_payment_details: Mapped[bool] = mapped_column(server_default=false())
    call_proposal_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("call_proposals.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[Timestamp]

    __table_args__ = (UniqueConstraint("conversation_id", "sequence"),)


class CallProposal(Base):
    __tablename__ = "call_proposals"

    id: Mapped[PrimaryKey]
    conversation_id: Mapped[MatchId] = mapped_column(index=True)
    proposer_id: Mapped[UUID]
    starts_at: Mapped[datetime]
    state: Mapped[CallState] = mapped_column(default=CallState.PROPOSED)
    created_at: Mapped[Timestamp]
