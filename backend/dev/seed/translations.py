from sqlalchemy.dialects.postgresql import insert

from app.models import Translation
from app.models.enums import TranslationStatus
from app.services.translation.translation_cache import SourceText, compute_source_hash
from app.unit_of_work import UnitOfWork
from dev.seed.content import TextByLanguage


async def cache_translations(uow: UnitOfWork, texts: TextByLanguage, source_language: str) -> None:
    """Store the other entries of `texts` as translations, so that they bypass the fake."""
    source = SourceText(texts[source_language], source_language)
    rows = [
        {
            "source_hash": compute_source_hash(source),
            "source_language": source.language,
            "source_text": source.text,
            "target_language": language,
            "translated_text": text,
            "status": TranslationStatus.DONE,
        }
        for language, text in texts.items()
        if language != source_language
    ]
    await uow.session.execute(insert(Translation).on_conflict_do_nothing(), rows)
