from typing import Literal
from uuid import UUID

from app.models.enums import TranslationStatus
from app.schemas.base import Schema
from app.schemas.fields import Language


class TranslatedText(Schema):
    """A member's text with its translation. `translatedText` is null unless `status` is done."""

    original_text: str
    source_language: Language
    source_hash: str
    target_language: Language
    translated_text: str | None
    status: TranslationStatus


class TranslationRetryRequest(Schema):
    """Names the record that holds the text. Access to that record authorizes the retry."""

    subject_type: Literal["message", "like", "profile", "report"]
    subject_id: UUID


class TranslationCheck(Schema):
    """What the recipient reads. `backTranslation` is null until `translation` is done."""

    translation: TranslatedText
    back_translation: TranslatedText | None
