"""Reads a conversation's messages, and tracks how far each member has read."""

from uuid import UUID

from sqlalchemy import bindparam, func, select, update

from app.errors import InvalidFieldError
from app.models import CallProposal, MatchParticipant, Message, User
from app.schemas.message import MessagePage, MessagePageRequest
from app.services.chat.conversations import get_conversation
from app.services.chat.message_views import build_chat_message, get_message_source
from app.services.translation.translation_cache import request_translations
from app.unit_of_work import UnitOfWork

_SELECT_MESSAGES = (
    select(Message, CallProposal)
    .outerjoin(CallProposal, CallProposal.id == Message.call_proposal_id)
    .where(Message.conversation_id == bindparam("conversation_id"))
    .where(Message.sequence.between(bindparam("first_sequence"), bindparam("last_sequence")))
    .order_by(Message.sequence)
)
_MARK_READ = (
    update(MatchParticipant)
    .where(
        MatchParticipant.match_id == bindparam("conversation_id"),
        MatchParticipant.user_id == bindparam("viewer_id"),
        MatchParticipant.last_read_sequence < bindparam("sequence"),
    )
    .values(
        last_read_sequence=bindparam("sequence"),
        unread_count=select(func.count())
        .where(
            Message.conversation_id == bindparam("conversation_id"),
            Message.sequence > bindparam("sequence"),
            Message.sender_id != bindparam("viewer_id"),
        )
        .scalar_subquery(),
    )
    .execution_options(synchronize_session=False)
)


async def list_messages(
    uow: UnitOfWork, viewer: User, conversation_id: UUID, request: MessagePageRequest
) -> MessagePage:
    conversation = await get_conversation(uow, viewer, conversation_id)
    first_sequence, last_sequence, next_sequence = _calculate_page_bounds(
        request, conversation.last_sequence
    )
    result = await uow.session.execute(
        _SELECT_MESSAGES,
        {
            "conversation_id": conversation_id,
            "first_sequence": first_sequence,
            "last_sequence": last_sequence,
        },
    )
    rows = result.all()
    sources = [get_message_source(message, viewer, conversation.partner) for message, _ in rows]
    translations = await request_translations(uow, viewer, sources)
    return MessagePage(
        items=[
            build_chat_message(message, viewer.id, translations[source], call)
            for (message, call), source in zip(rows, sources, strict=True)
        ],
        next_cursor=str(next_sequence) if next_sequence else None,
    )


async def record_read_receipt(
    uow: UnitOfWork, viewer: User, conversation_id: UUID, sequence: int
) -> None:
    """Mark the messages up to `sequence` as read. An older receipt changes nothing."""
    conversation = await get_conversation(uow, viewer, conversation_id, for_update=True)
    await uow.session.execute(
        _MARK_READ,
        {
            "conversation_id": conversation_id,
            "viewer_id": viewer.id,
            "sequence": min(sequence, conversation.last_sequence),
        },
    )


def _calculate_page_bounds(
    request: MessagePageRequest, newest_sequence: int
) -> tuple[int, int, int | None]:
    """Return the page's first and last sequence, and the cursor. Sequences have no gaps."""
    if request.after_sequence is None:
        last_sequence = newest_sequence
        if request.before_sequence is not None:
            last_sequence = min(request.before_sequence - 1, newest_sequence)
        first_sequence = last_sequence - request.limit + 1
        return first_sequence, last_sequence, first_sequence if first_sequence > 1 else None

    if request.before_sequence is not None:
        raise InvalidFieldError("beforeSequence", "Pass afterSequence or beforeSequence, not both")
    last_sequence = min(request.after_sequence + request.limit, newest_sequence)
    has_more = last_sequence < newest_sequence
    return request.after_sequence + 1, last_sequence, last_sequence if has_more else None
