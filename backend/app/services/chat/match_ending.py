"""Ends matches. The messages are kept, because an ended match can still be reported."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select

from app.clock import get_now
from app.models import Match, MatchParticipant, User
from app.models.enums import MatchState
from app.schemas.base import Page
from app.schemas.events import MatchEndedEvent
from app.schemas.match import EndedMatch
from app.services.chat.conversations import get_conversation
from app.services.pagination import PageRequest, fetch_page
from app.unit_of_work import UnitOfWork

REPORTABLE_PERIOD = timedelta(days=30)

_SELECT_ACTIVE_MATCHES = (
    select(Match, MatchParticipant.partner_id)
    .join(MatchParticipant)
    .where(Match.state == MatchState.ACTIVE)
)


async def delete_match(uow: UnitOfWork, user: User, match_id: UUID) -> None:
    conversation = await get_conversation(uow, user, match_id)
    await end_pair_match(uow, user.id, conversation.partner.id, MatchState.UNMATCHED)


async def end_pair_match(
    uow: UnitOfWork, user_id: UUID, partner_id: UUID, state: MatchState
) -> None:
    """End the pair's active match, if there is one."""
    await _end_matches(uow, user_id, state, MatchParticipant.partner_id == partner_id)


async def end_all_matches(uow: UnitOfWork, user_id: UUID) -> None:
    await _end_matches(uow, user_id, MatchState.UNMATCHED)


async def emit_matches_hidden(
    uow: UnitOfWork, hidden_user_id: UUID, viewer_id: UUID | None = None
) -> None:
    """Close a member's chats for `viewer_id`, or for every partner, without ending the matches."""
    statement = _SELECT_ACTIVE_MATCHES.where(MatchParticipant.user_id == hidden_user_id)
    if viewer_id is not None:
        statement = statement.where(MatchParticipant.partner_id == viewer_id)
    for match, partner_id in await uow.session.execute(statement):
        uow.emit_event(partner_id, MatchEndedEvent(id=match.id))


async def list_ended_matches(uow: UnitOfWork, viewer: User, page: PageRequest) -> Page[EndedMatch]:
    query = (
        select(Match.id, MatchParticipant.partner_id, Match.created_at, Match.ended_at)
        .join(MatchParticipant)
        .where(
            MatchParticipant.user_id == viewer.id, Match.ended_at > get_now() - REPORTABLE_PERIOD
        )
    )
    key_columns = (Match.ended_at, Match.id)
    rows, next_cursor = await fetch_page(uow, query, page, key_columns, descending=True)
    return Page[EndedMatch](items=rows, next_cursor=next_cursor)


async def _end_matches(
    uow: UnitOfWork, user_id: UUID, state: MatchState, *conditions: ColumnElement[bool]
) -> None:
    rows = await uow.session.execute(
        _SELECT_ACTIVE_MATCHES.where(MatchParticipant.user_id == user_id, *conditions)
        .order_by(Match.id)
        .with_for_update(of=Match, key_share=True)
    )
    for match, partner_id in rows:
        match.state, match.ended_at = state, get_now()
        uow.emit_event(user_id, MatchEndedEvent(id=match.id))
        uow.emit_event(partner_id, MatchEndedEvent(id=match.id))
