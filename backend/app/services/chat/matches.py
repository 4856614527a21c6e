"""Reads a member's active matches."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import Executable, bindparam, func, tuple_

from app.errors import NotFoundError
from app.models import CallProposal, Match, MatchParticipant, Message, User
from app.schemas.match import MatchesPage, MatchSummary
from app.services.accounts.public_profiles import build_public_profiles, get_profile_source
from app.services.chat.calls import list_upcoming_calls
from app.services.chat.conversations import select_conversations
from app.services.chat.message_views import build_chat_message, get_message_source
from app.services.pagination import PageRequest, decode_cursor, split_page
from app.services.translation.translation_cache import request_translations
from app.unit_of_work import UnitOfWork

_SELECT_SUMMARIES = (
    select_conversations(
        Match.id,
        Match.created_at,
        MatchParticipant.last_activity_at,
        MatchParticipant.unread_count,
        User,
        Message,
        CallProposal,
    )
    .outerjoin(
        Message, (Message.conversation_id == Match.id) & (Message.sequence == Match.last_sequence)
    )
    .outerjoin(CallProposal, CallProposal.id == Message.call_proposal_id)
)
_SELECT_BY_ID = _SELECT_SUMMARIES.where(Match.id == bindparam("match_id"))
_SELECT_BY_PARTNER = _SELECT_SUMMARIES.where(User.id == bindparam("partner_id"))

_SELECT_TOTAL_UNREAD_COUNT = select_conversations(
    func.coalesce(func.sum(MatchParticipant.unread_count), 0)
).where(MatchParticipant.unread_count > 0)

_SELECT_FIRST_PAGE = (
    _SELECT_SUMMARIES.add_columns(
        _SELECT_TOTAL_UNREAD_COUNT.correlate(None).label("total_unread_count")
    )
    .order_by(MatchParticipant.last_activity_at.desc(), MatchParticipant.match_id.desc())
    .limit(bindparam("limit"))
)
_SELECT_NEXT_PAGE = _SELECT_FIRST_PAGE.where(
    tuple_(MatchParticipant.last_activity_at, MatchParticipant.match_id)
    < tuple_(bindparam("last_activity_at"), bindparam("match_id"))
)


async def list_matches(uow: UnitOfWork, viewer: User, page: PageRequest) -> MatchesPage:
    statement = _SELECT_FIRST_PAGE
    parameters: dict[str, object] = {"viewer_id": viewer.id, "limit": page.limit + 1}
    if page.cursor:
        statement = _SELECT_NEXT_PAGE
        last_activity_at, match_id = decode_cursor(
            uow.settings, page.cursor, tuple[AwareDatetime, UUID]
        )
        parameters |= {"last_activity_at": last_activity_at, "match_id": match_id}

    result = await uow.session.execute(statement, parameters)
    rows, next_cursor = split_page(
        uow.settings, result.all(), page.limit, get_key=lambda row: (row.last_activity_at, row.id)
    )
    if rows:
        total_unread_count = rows[0].total_unread_count
    else:
        total_unread_count = await uow.session.scalar(_SELECT_TOTAL_UNREAD_COUNT, parameters)
    return MatchesPage(
        items=await _build_summaries(uow, viewer, rows),
        next_cursor=next_cursor,
        total_unread_count=total_unread_count,
        upcoming_calls=await list_upcoming_calls(uow, viewer),
    )


async def get_match_summary(uow: UnitOfWork, viewer: User, match_id: UUID) -> MatchSummary:
    summary = await _find_summary(uow, viewer, _SELECT_BY_ID, match_id=match_id)
    if summary is None:
        raise NotFoundError(f"Match {match_id} was not found")
    return summary


async def find_match_summary(
    uow: UnitOfWork, viewer: User, partner_id: UUID
) -> MatchSummary | None:
    return await _find_summary(uow, viewer, _SELECT_BY_PARTNER, partner_id=partner_id)


async def _find_summary(
    uow: UnitOfWork, viewer: User, statement: Executable, **parameters: UUID
) -> MatchSummary | None:
    result = await uow.session.execute(statement, {"viewer_id": viewer.id, **parameters})
    summaries = await _build_summaries(uow, viewer, result.all())
    return summaries[0] if summaries else None


async def _build_summaries(
    uow: UnitOfWork, viewer: User, rows: Sequence[Any]
) -> list[MatchSummary]:
    """Build one summary per row of `_SELECT_SUMMARIES`, with one translation request in all."""
    partners = [row.User for row in rows]
    message_sources = {
        row.id: get_message_source(row.Message, viewer, row.User) for row in rows if row.Message
    }
    translations = await request_translations(
        uow, viewer, [*map(get_profile_source, partners), *message_sources.values()]
    )
    last_messages = {
        row.id: build_chat_message(
            row.Message, viewer.id, translations[message_sources[row.id]], row.CallProposal
        )
        for row in rows
        if row.Message
    }
    profiles = await build_public_profiles(uow, viewer, partners, translations)
    return [
        MatchSummary(
            id=row.id,
            conversation_id=row.id,
            profile=profile,
            last_message=last_messages.get(row.id),
            unread_count=row.unread_count,
            created_at=row.created_at,
        )
        for row, profile in zip(rows, profiles, strict=True)
    ]
