"""Builds the `ChatMessage` that a member sees from a stored message."""

from uuid import UUID

from app.models import CallProposal, Message, User
from app.models.enums import MessageKind
from app.schemas.call import Call
from app.schemas.message import ChatMessage
from app.schemas.translation import TranslatedText
from app.services.translation.translation_cache import SourceText


def get_message_source(message: Message, viewer: User, partner: User) -> SourceText:
    """Both members get the translation into the language of the message's recipient."""
    recipient = partner if message.sender_id == viewer.id else viewer
    return SourceText(message.text, message.language, recipient.language)


def build_chat_message(
    message: Message, viewer_id: UUID, text: TranslatedText | None, call: CallProposal | None
) -> ChatMessage:
    return ChatMessage(
        id=message.id,
        conversation_id=message.conversation_id,
        sequence=message.sequence,
        sender_id=message.sender_id,
        kind=message.kind,
        text=text if message.kind is MessageKind.TEXT else None,
        call_proposal_id=message.call_proposal_id,
        call_proposal=Call.model_validate(call) if call else None,
        scam_warning=message.has_payment_details and message.sender_id != viewer_id,
        created_at=message.created_at,
    )
