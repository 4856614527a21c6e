"""Appends messages to a conversation."""

from uuid import UUID, uuid4

from sqlalchemy import bindparam, case, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from app.clock import get_now
from app.models import Match, MatchParticipant, Message
from app.models.enums import MessageKind
from app.services.safety.scam_detection import contains_payment_details
from app.unit_of_work import UnitOfWork


class DuplicateMessageError(Exception):
    """A message with the same id is already stored."""


_NEW_MESSAGE = (
    insert(Message)
    .values(
        id=bindparam("message_id"),
        conversation_id=bindparam("conversation"),
        sequence=select(Match.last_sequence + 1)
        .where(Match.id == bindparam("conversation"))
        .scalar_subquery(),
        sender_id=bindparam("sender_id"),
        kind=bindparam("kind"),
        text=bindparam("text"),
        language=bindparam("language"),
        has_payment_details=bindparam("has_payment_details"),
        call_proposal_id=bindparam("call_proposal_id"),
        created_at=bindparam("now"),
    )
    .on_conflict_do_nothing(index_elements=[Message.id])
    .returning(Message)
    .cte("new_message")
)
# Both updates join `_NEW_MESSAGE`, so a duplicate id leaves no gap and no second unread count.
_ADVANCE_SEQUENCE = (
    update(Match)
    .where(Match.id == _NEW_MESSAGE.c.conversation_id)
    .values(last_sequence=_NEW_MESSAGE.c.sequence)
)
_RECORD_ACTIVITY = (
    update(MatchParticipant)
    .where(MatchParticipant.match_id == _NEW_MESSAGE.c.conversation_id)
    .values(
        last_activity_at=_NEW_MESSAGE.c.created_at,
        unread_count=MatchParticipant.unread_count
        + case((MatchParticipant.user_id == _NEW_MESSAGE.c.sender_id, 0), else_=1),
    )
)
_APPEND_MESSAGE = select(aliased(Message, _NEW_MESSAGE)).add_cte(
    _ADVANCE_SEQUENCE.cte(), _RECORD_ACTIVITY.cte()
)


async def append_message(
    uow: UnitOfWork,
    conversation_id: UUID,
    *,
    sender_id: UUID,
    language: str,
    text: str = "",
    message_id: UUID | None = None,
    kind: MessageKind = MessageKind.TEXT,
    call_proposal_id: UUID | None = None,
) -> Message:
    """Store a message under the next sequence. The caller must hold the lock of the match row."""
    message = await uow.session.scalar(
        _APPEND_MESSAGE,
        {
            "message_id": message_id or uuid4(),
            "conversation": conversation_id,
            "sender_id": sender_id,
            "kind": kind,
            "text": text,
            "language": language,
            "has_payment_details": contains_payment_details(text),
            "call_proposal_id": call_proposal_id,
            "now": get_now(),
        },
    )
    if message is None:
        raise DuplicateMessageError(f"Message {message_id} is already stored")
    return message
