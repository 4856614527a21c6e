"""Announces finished translations to the members who await them."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import any_, bindparam, func

from app.models import Match, MatchParticipant, Message, Translation
from app.models.enums import TranslationStatus
from app.schemas.events import MessageTranslatedEvent, TranslationReadyEvent
from app.schemas.translation import TranslatedText
from app.services.chat.conversations import select_conversations
from app.unit_of_work import UnitOfWork

_SELECT_MESSAGE_READERS = (
    select_conversations(
        Message.id,
        Match.id,
        func.array_agg(MatchParticipant.user_id),
        viewer_id=MatchParticipant.user_id,
    )
    .join(Message, Message.conversation_id == Match.id)
    .where(Message.id == any_(bindparam("message_ids")))
    .group_by(Message.id, Match.id)
)


async def emit_translation_events(
    uow: UnitOfWork, rows: Sequence[Translation], status: TranslationStatus
) -> None:
    texts_by_subscriber_id = defaultdict(list)
    text_by_message_id: dict[UUID, TranslatedText] = {}
    for row in rows:
        text = _build_translated_text(row, status)
        for subscriber_id in set(row.subscriber_ids):
            texts_by_subscriber_id[subscriber_id].append(text)
        text_by_message_id |= dict.fromkeys(row.message_ids, text)

    for subscriber_id, texts in texts_by_subscriber_id.items():
        uow.emit_event(subscriber_id, TranslationReadyEvent(translations=texts))

    if text_by_message_id:
        readers = await uow.session.execute(
            _SELECT_MESSAGE_READERS, {"message_ids": list(text_by_message_id)}
        )
        for message_id, conversation_id, reader_ids in readers:
            event = MessageTranslatedEvent(
                id=message_id, conversation_id=conversation_id, text=text_by_message_id[message_id]
            )
            uow.broadcast_event(reader_ids, event)


def _build_translated_text(row: Translation, status: TranslationStatus) -> TranslatedText:
    return TranslatedText(
        original_text=row.source_text,
        source_language=row.source_language,
        source_hash=row.source_hash,
        target_language=row.target_language,
        translated_text=row.translated_text,
        status=status,
    )
