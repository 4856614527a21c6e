"""Access to conversations. Every read or write of a match, message or call starts here."""

from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, bindparam, select

from app.errors import NotFoundError
from app.models import Match, MatchParticipant, User
from app.models.enums import MatchState
from app.services.safety.visibility import (
    VIEWER_ID,
    build_visibility_filter,
    select_hidden_user_ids,
)
from app.unit_of_work import UnitOfWork


class Conversation(NamedTuple):
    """A conversation from one member's side."""

    id: UUID
    last_sequence: int
    partner: User
    # False once the partner has reported the viewer, which the viewer must not be able to detect.
    is_visible_to_partner: bool


def select_conversations(
    *columns: Any, viewer_id: SQLColumnExpression[UUID] = VIEWER_ID
) -> Select[*tuple[Any, ...]]:
    """Select `columns` from the viewer's active matches. `User` is the visible partner."""
    return (
        select(*columns)
        .select_from(MatchParticipant)
        .join(Match, Match.id == MatchParticipant.match_id)
        .join(User, User.id == MatchParticipant.partner_id)
        .where(
            MatchParticipant.user_id == viewer_id,
            Match.state == MatchState.ACTIVE,
            build_visibility_filter(viewer_id),
        )
    )


_SELECT_CONVERSATION = select_conversations(
    Match.id,
    Match.last_sequence,
    User,
    VIEWER_ID.not_in(select_hidden_user_ids(MatchParticipant.partner_id)),
).where(Match.id == bindparam("conversation_id"))
_LOCK_CONVERSATION = _SELECT_CONVERSATION.with_for_update(of=Match, key_share=True)


async def get_conversation(
    uow: UnitOfWork, viewer: User, conversation_id: UUID, *, for_update: bool = False
) -> Conversation:
    """Return the conversation, or raise a 404 if it is ended, hidden or another member's.

    `for_update` locks the match row, which orders messages, read receipts and the match's end.
    """
    result = await uow.session.execute(
        _LOCK_CONVERSATION if for_update else _SELECT_CONVERSATION,
        {"viewer_id": viewer.id, "conversation_id": conversation_id},
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("The conversation was not found")
    return Conversation(*row)
