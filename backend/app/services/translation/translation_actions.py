"""What a member can ask about a translation: a retry, and the check of an own message.

Both are authorized through the record that holds the text, never by its hash.
"""

from uuid import UUID

from sqlalchemy import bindparam, select

from app.errors import NotFoundError
from app.models import Like, Match, Message, Report, User
from app.models.enums import MessageKind, Tier
from app.schemas.translation import TranslatedText, TranslationCheck, TranslationRetryRequest
from app.services.accounts.public_profiles import get_profile_source
from app.services.billing.allowances import get_effective_tier
from app.services.chat.conversations import select_conversations
from app.services.chat.message_views import get_message_source
from app.services.rate_limits import enforce_rate_limit
from app.services.safety.report_evidence import get_report_sources
from app.services.safety.visibility import build_visibility_filter, get_visible_user
from app.services.translation.translation_cache import (
    SourceText,
    request_translations,
    restart_translations,
)
from app.unit_of_work import UnitOfWork

_SELECT_TEXT_MESSAGE = (
    select_conversations(Message, User)
    .join(Message, Message.conversation_id == Match.id)
    .where(Message.id == bindparam("message_id"), Message.kind == MessageKind.TEXT)
)


async def retry_translation(
    uow: UnitOfWork, viewer: User, request: TranslationRetryRequest
) -> None:
    await enforce_rate_limit(
        uow, uow.settings.translation_retry_rate_limit, "translation_retry", viewer.id
    )
    match request.subject_type:
        case "message":
            sources = await _get_message_sources(uow, viewer, request.subject_id)
        case "like":
            sources = [await _get_like_source(uow, viewer, request.subject_id)]
        case "profile":
            user = await get_visible_user(uow, viewer.id, request.subject_id)
            sources = [get_profile_source(user)]
        case "report":
            sources = get_report_sources(await _get_report(uow, viewer, request.subject_id))
    await restart_translations(uow, viewer, sources)


async def check_translation(uow: UnitOfWork, viewer: User, message_id: UUID) -> TranslationCheck:
    """Return what the recipient of an own message reads, and that text in the viewer's language."""
    message, partner = await _get_text_message(uow, viewer, message_id)
    if message.sender_id != viewer.id:
        raise NotFoundError(f"Message {message_id} was not found among the sent messages")

    source = get_message_source(message, viewer, partner)
    translation = await _request_translation(uow, viewer, source)
    back_translation = None
    if back_source := _get_back_translation_source(translation):
        back_translation = await _request_translation(uow, viewer, back_source)
    return TranslationCheck(translation=translation, back_translation=back_translation)


async def _request_translation(uow: UnitOfWork, viewer: User, source: SourceText) -> TranslatedText:
    translations = await request_translations(uow, viewer, [source])
    return translations[source]


def _get_back_translation_source(translation: TranslatedText) -> SourceText | None:
    if translation.translated_text is None:
        return None
    return SourceText(translation.translated_text, translation.target_language)


async def _get_text_message(
    uow: UnitOfWork, viewer: User, message_id: UUID
) -> tuple[Message, User]:
    """Return the message and the viewer's partner in its conversation."""
    result = await uow.session.execute(
        _SELECT_TEXT_MESSAGE, {"viewer_id": viewer.id, "message_id": message_id}
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"Message {message_id} was not found")
    return row.Message, row.User


async def _get_message_sources(uow: UnitOfWork, viewer: User, message_id: UUID) -> list[SourceText]:
    """For an own message, the sources include the back-translation of the translation check."""
    message, partner = await _get_text_message(uow, viewer, message_id)
    source = get_message_source(message, viewer, partner)
    if message.sender_id != viewer.id:
        return [source]
    back_source = _get_back_translation_source(await _request_translation(uow, viewer, source))
    return [source, back_source] if back_source else [source]


async def _get_like_source(uow: UnitOfWork, viewer: User, like_id: UUID) -> SourceText:
    like = await uow.session.scalar(
        select(Like)
        .join(User, User.id == Like.from_user_id)
        .where(Like.id == like_id, Like.to_user_id == viewer.id, build_visibility_filter(viewer.id))
    )
    # The resulting event contains the comment, which a free member may not read.
    is_readable = get_effective_tier(viewer) is not Tier.FREE
    if not (is_readable and like and like.comment and like.comment_language):
        raise NotFoundError(f"Like {like_id} was not found, or has no comment")
    return SourceText(like.comment, like.comment_language)


async def _get_report(uow: UnitOfWork, viewer: User, report_id: UUID) -> Report:
    report = await uow.session.get(Report, report_id)
    if report is None or not viewer.can_moderate or report.reported_id == viewer.id:
        raise NotFoundError(f"Report {report_id} was not found")
    return report
