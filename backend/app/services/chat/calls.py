"""Call dates. Each change of a proposal appends a message, so catch-up also synchronizes calls."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import aliased

from app.clock import get_now
from app.errors import ConflictError, ForbiddenError, InvalidFieldError, NotFoundError
from app.models import CallProposal, Match, MatchParticipant, User
from app.models.enums import CallState, MessageKind
from app.schemas.call import Call, UpcomingCall
from app.schemas.errors import ErrorCode
from app.schemas.message import ChatMessage
from app.services.chat.conversations import Conversation, select_conversations
from app.services.chat.message_store import append_message
from app.services.chat.messages import authorize_message, publish_message
from app.services.safety.visibility import VIEWER_ID
from app.unit_of_work import UnitOfWork

# The app schedules a reminder for each of them, and iOS keeps at most 64 local notifications.
MAX_UPCOMING_CALL_COUNT = 50

_MESSAGE_KIND_BY_STATE = {
    CallState.PROPOSED: MessageKind.CALL_PROPOSED,
    CallState.ACCEPTED: MessageKind.CALL_ACCEPTED,
    CallState.DECLINED: MessageKind.CALL_DECLINED,
    CallState.CANCELLED: MessageKind.CALL_CANCELLED,
}
_NEXT_STATES = {
    CallState.PROPOSED: {CallState.ACCEPTED, CallState.DECLINED, CallState.CANCELLED},
    CallState.ACCEPTED: {CallState.CANCELLED},
}

# Few matches have an upcoming call. MATERIALIZED makes PostgreSQL check only those for visibility.
_ACCEPTED_CALL = aliased(
    CallProposal,
    select(CallProposal)
    .join(MatchParticipant, MatchParticipant.match_id == CallProposal.conversation_id)
    .where(MatchParticipant.user_id == VIEWER_ID)
    .where(CallProposal.state == CallState.ACCEPTED, CallProposal.starts_at > bindparam("now"))
    .cte()
    .prefix_with("MATERIALIZED"),
)
_SELECT_UPCOMING_CALLS = (
    select_conversations(_ACCEPTED_CALL, User.name)
    .join(_ACCEPTED_CALL, _ACCEPTED_CALL.conversation_id == Match.id)
    .order_by(_ACCEPTED_CALL.starts_at)
    .limit(MAX_UPCOMING_CALL_COUNT)
)


async def propose_call(
    uow: UnitOfWork, user: User, conversation_id: UUID, starts_at: datetime
) -> ChatMessage:
    conversation = await authorize_message(uow, user, conversation_id)
    if starts_at <= get_now():
        raise InvalidFieldError("startsAt", "startsAt is in the past", code=ErrorCode.CALL_IN_PAST)

    call = CallProposal(
        conversation_id=conversation_id, proposer_id=user.id, starts_at=starts_at.astimezone(UTC)
    )
    uow.session.add(call)
    await uow.session.flush()
    return await _append_call_message(uow, user, conversation, call)


async def update_call(uow: UnitOfWork, user: User, call_id: UUID, state: CallState) -> ChatMessage:
    conversation_id = await uow.session.scalar(
        select(CallProposal.conversation_id).where(CallProposal.id == call_id)
    )
    if conversation_id is None:
        raise NotFoundError(f"Call {call_id} was not found")
    conversation = await authorize_message(uow, user, conversation_id)
    # Read under the conversation's lock, so that two simultaneous answers see each other.
    call = await uow.session.get_one(CallProposal, call_id)

    if state is not CallState.CANCELLED and call.proposer_id == user.id:
        raise ForbiddenError(ErrorCode.CALL_OWN_PROPOSAL, "The proposer cannot answer the proposal")
    if state not in _NEXT_STATES.get(call.state, ()):
        raise ConflictError(ErrorCode.CALL_CLOSED, f"The call is already {call.state}")
    if state is CallState.ACCEPTED and call.starts_at <= get_now():
        raise ConflictError(ErrorCode.CALL_IN_PAST, "The call's startsAt is in the past")

    call.state = state
    return await _append_call_message(uow, user, conversation, call)


async def list_upcoming_calls(uow: UnitOfWork, viewer: User) -> list[UpcomingCall]:
    rows = await uow.session.execute(
        _SELECT_UPCOMING_CALLS, {"viewer_id": viewer.id, "now": get_now()}
    )
    return [
        UpcomingCall(**dict(Call.model_validate(call)), partner_name=partner_name)
        for call, partner_name in rows
    ]


async def _append_call_message(
    uow: UnitOfWork, user: User, conversation: Conversation, call: CallProposal
) -> ChatMessage:
    message = await append_message(
        uow,
        conversation.id,
        sender_id=user.id,
        language=user.language,
        kind=_MESSAGE_KIND_BY_STATE[call.state],
        call_proposal_id=call.id,
    )
    return publish_message(uow, conversation, message, call=call)
