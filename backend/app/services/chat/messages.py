"""Sends messages."""

from uuid import UUID

from app.errors import InvalidFieldError
from app.models import CallProposal, Message, User
from app.models.enums import TranslationStatus
from app.schemas.events import MessageNewEvent
from app.schemas.message import ChatMessage, MessageSendRequest
from app.schemas.translation import TranslatedText
from app.services.chat.conversations import Conversation, get_conversation
from app.services.chat.message_store import DuplicateMessageError, append_message
from app.services.chat.message_views import build_chat_message, get_message_source
from app.services.notifications import NotificationKind, enqueue_notification
from app.services.rate_limits import enforce_rate_limit
from app.services.safety.visibility import require_active
from app.services.translation.translation_cache import (
    request_message_translation,
    request_translations,
)
from app.task_names import TaskName
from app.unit_of_work import UnitOfWork


async def send_message(uow: UnitOfWork, sender: User, request: MessageSendRequest) -> ChatMessage:
    """Store and deliver a text. A repeated `request.id` returns the first result."""
    conversation = await authorize_message(uow, sender, request.conversation_id)
    try:
        message = await append_message(
            uow,
            conversation.id,
            message_id=request.id,
            sender_id=sender.id,
            text=request.text,
            language=request.language,
        )
    except DuplicateMessageError:
        return await _get_sent_message(uow, sender, conversation, request)

    source = get_message_source(message, sender, conversation.partner)
    text = await request_message_translation(uow, conversation.partner, source, message.id)
    sent_message = publish_message(uow, conversation, message, text=text)
    if text.status in {TranslationStatus.PENDING, TranslationStatus.FAILED}:
        uow.enqueue_task(TaskName.TRANSLATE_MESSAGES)
    return sent_message


async def authorize_message(uow: UnitOfWork, sender: User, conversation_id: UUID) -> Conversation:
    """Check that `sender` may append a message now, and lock the conversation for it."""
    require_active(sender)
    await enforce_rate_limit(uow, uow.settings.message_rate_limit, "message", sender.id)
    return await get_conversation(uow, sender, conversation_id, for_update=True)


def publish_message(
    uow: UnitOfWork,
    conversation: Conversation,
    message: Message,
    *,
    text: TranslatedText | None = None,
    call: CallProposal | None = None,
) -> ChatMessage:
    """Announce a new message to both members, and return it as its sender sees it."""
    recipient = conversation.partner
    if conversation.is_visible_to_partner:
        received_message = build_chat_message(message, recipient.id, text, call)
        uow.emit_event(recipient.id, MessageNewEvent.model_validate(received_message))
    sent_message = build_chat_message(message, message.sender_id, text, call)
    uow.emit_event(message.sender_id, MessageNewEvent.model_validate(sent_message))
    # Enqueuing can wait for a batch, so it follows both events.
    if conversation.is_visible_to_partner:
        enqueue_notification(
            uow, NotificationKind.MESSAGE, recipient.id, message.sender_id, conversation.id
        )
    return sent_message


async def _get_sent_message(
    uow: UnitOfWork, sender: User, conversation: Conversation, request: MessageSendRequest
) -> ChatMessage:
    message = await uow.session.get_one(Message, request.id)
    if (message.sender_id, message.conversation_id) != (sender.id, conversation.id):
        raise InvalidFieldError("id", f"Message id {request.id} is already in use")
    source = get_message_source(message, sender, conversation.partner)
    translations = await request_translations(uow, sender, [source])
    return build_chat_message(message, sender.id, translations[source], None)
