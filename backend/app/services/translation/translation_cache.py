"""The translation cache: the one path for messages, profiles, like comments and evidence.

No function here waits for the `Translator`. A miss becomes a pending row, which
`translation_jobs` completes and announces with a socket event.
"""

import hashlib
from collections.abc import Iterable, Sequence
from datetime import timedelta
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Executable, any_, bindparam, case, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from app.clock import get_now
from app.models import Translation, User
from app.models.enums import TranslationStatus
from app.schemas.events import TranslationReadyEvent
from app.schemas.translation import TranslatedText
from app.services.translation.text_segments import extract_prose_segments
from app.services.translation.translation_events import emit_translation_events
from app.task_names import TaskName
from app.unit_of_work import UnitOfWork

# Bounds a row during an outage. An older subscriber gets the result with their next request.
MAX_SUBSCRIBER_COUNT = 500
# New work sorts before retries, and is due even on a worker whose clock is behind.
NEW_WORK_BACKDATE = timedelta(minutes=1)


class SourceText(NamedTuple):
    """A text to translate. `target_language` defaults to the language of the viewer."""

    text: str
    language: str
    target_language: str | None = None


_RESULT_COLUMNS = (
    Translation.target_language,
    Translation.source_hash,
    Translation.status,
    Translation.translated_text,
)
_SELECT_CACHED = select(*_RESULT_COLUMNS).where(
    Translation.source_hash == any_(bindparam("source_hashes")),
    Translation.target_language == any_(bindparam("target_languages")),
    (Translation.status == TranslationStatus.DONE)
    | (bindparam("viewer_id") == any_(Translation.subscriber_ids)),
)
_DELETE_ROWS = (
    delete(Translation)
    .where(Translation.source_hash == any_(bindparam("source_hashes")))
    .returning(Translation)
)


def _build_upsert(**overrides: object) -> Executable:
    """Build the statement that creates pending rows, or subscribes to the unfinished ones.

    It locks each row, so either it returns the worker's result or the worker sees the subscriber.
    """
    statement = insert(Translation)
    new_row = statement.excluded
    values = {
        "subscriber_ids": func.array_cat(
            new_row.subscriber_ids, Translation.subscriber_ids, type_=new_row.subscriber_ids.type
        )[1:MAX_SUBSCRIBER_COUNT],
        "message_ids": func.array_cat(
            new_row.message_ids, Translation.message_ids, type_=new_row.message_ids.type
        )[1:MAX_SUBSCRIBER_COUNT],
        "is_urgent": Translation.is_urgent | new_row.is_urgent,
        "retry_at": func.coalesce(Translation.retry_at, new_row.retry_at),
        **overrides,
    }
    is_done = Translation.status == TranslationStatus.DONE
    return statement.on_conflict_do_update(
        index_elements=[Translation.source_hash, Translation.target_language],
        set_={
            name: case((is_done, getattr(Translation, name)), else_=value)
            for name, value in values.items()
        },
    ).returning(*_RESULT_COLUMNS, Translation.is_urgent)


_SUBSCRIBE = _build_upsert()
_RESTART = _build_upsert(
    status=TranslationStatus.PENDING.value, attempt_count=0, retry_at=Translation.created_at
)


def compute_source_hash(source: SourceText) -> str:
    """The hash covers the language: German "Gift" is not English "Gift"."""
    return hashlib.sha256(f"{source.language}:{source.text}".encode()).hexdigest()


async def request_translations(
    uow: UnitOfWork, viewer: User, sources: Iterable[SourceText]
) -> dict[SourceText, TranslatedText]:
    """Return the state of each source. `viewer` gets `translation:ready` for the unfinished ones.

    This takes one statement, and a second one if there are misses.
    """
    texts = {source: _build_initial_text(source, viewer) for source in sources}
    pending_texts = _filter_pending(texts.values())
    if not pending_texts:
        return texts

    cached_rows = await uow.session.execute(
        _SELECT_CACHED,
        {
            "source_hashes": [text.source_hash for text in pending_texts],
            "target_languages": list({text.target_language for text in pending_texts}),
            "viewer_id": viewer.id,
        },
    )
    missing_texts = _apply_rows(pending_texts, cached_rows)
    rows = await _upsert_rows(
        uow, _SUBSCRIBE, missing_texts, is_urgent=False, subscriber_ids=[viewer.id]
    )
    _enqueue_tasks(uow, rows)
    return texts


async def request_message_translation(
    uow: UnitOfWork, recipient: User, source: SourceText, message_id: UUID
) -> TranslatedText:
    """Return the state of a new message. If it is unfinished, `message:translated` follows.

    The caller enqueues `TRANSLATE_MESSAGES`, so that it can emit `message:new` first.
    """
    text = _build_initial_text(source, recipient)
    await _upsert_rows(uow, _SUBSCRIBE, [text], is_urgent=True, message_ids=[message_id])
    return text


async def restart_translations(
    uow: UnitOfWork, viewer: User, sources: Iterable[SourceText]
) -> None:
    """Attempt the unfinished sources now. `viewer` gets `translation:ready` for every source."""
    texts = [_build_initial_text(source, viewer) for source in sources]
    rows = await _upsert_rows(uow, _RESTART, texts, is_urgent=True, subscriber_ids=[viewer.id])
    _enqueue_tasks(uow, rows)
    if done_texts := [text for text in texts if text.status is TranslationStatus.DONE]:
        uow.emit_event(viewer.id, TranslationReadyEvent(translations=done_texts))


async def erase_translations(uow: UnitOfWork, sources: Iterable[SourceText]) -> None:
    """Delete the translations of `sources` in every language, and their back-translations."""
    translated_sources = await _delete_rows(uow, sources)
    await _delete_rows(uow, translated_sources)


async def _delete_rows(uow: UnitOfWork, sources: Iterable[SourceText]) -> list[SourceText]:
    """Delete the rows of `sources`, and return their translations."""
    source_hashes = [compute_source_hash(source) for source in sources]
    rows = (await uow.session.scalars(_DELETE_ROWS, {"source_hashes": source_hashes})).all()

    # Equal texts share a row, so other members can be waiting for it. A failure offers a retry.
    pending_rows = [row for row in rows if row.status is TranslationStatus.PENDING]
    await emit_translation_events(uow, pending_rows, TranslationStatus.FAILED)
    return [
        SourceText(row.translated_text, row.target_language) for row in rows if row.translated_text
    ]


def _build_initial_text(source: SourceText, viewer: User) -> TranslatedText:
    target_language = source.target_language or viewer.language
    is_skipped = source.language == target_language or not extract_prose_segments(source.text)
    return TranslatedText(
        original_text=source.text,
        source_language=source.language,
        source_hash=compute_source_hash(source),
        target_language=target_language,
        translated_text=None,
        status=TranslationStatus.SKIPPED if is_skipped else TranslationStatus.PENDING,
    )


def _filter_pending(texts: Iterable[TranslatedText]) -> list[TranslatedText]:
    return [text for text in texts if text.status is TranslationStatus.PENDING]


def _apply_rows(texts: list[TranslatedText], rows: Iterable[Any]) -> list[TranslatedText]:
    """Copy each row of `_RESULT_COLUMNS` into its texts, and return the texts without a row."""
    rows_by_key = {(row.target_language, row.source_hash): row for row in rows}
    missing_texts = []
    for text in texts:
        if row := rows_by_key.get((text.target_language, text.source_hash)):
            text.status, text.translated_text = row.status, row.translated_text
        else:
            missing_texts.append(text)
    return missing_texts


async def _upsert_rows(
    uow: UnitOfWork,
    upsert: Executable,
    texts: list[TranslatedText],
    *,
    is_urgent: bool,
    **subscription: list[UUID],
) -> Sequence[Any]:
    """Run `upsert` for the pending ones of `texts`, update them, and return their rows."""
    texts_by_key = {
        (text.target_language, text.source_hash): text for text in _filter_pending(texts)
    }
    if not texts_by_key:
        return []

    new_rows = [
        {
            "source_hash": text.source_hash,
            "target_language": text.target_language,
            "source_language": text.source_language,
            "source_text": text.original_text,
            "is_urgent": is_urgent,
            "retry_at": get_now() - NEW_WORK_BACKDATE,
            **subscription,
        }
        # Requests and workers lock rows in key order, which prevents deadlocks.
        for _, text in sorted(texts_by_key.items())
    ]
    # `Session.execute` copies an INSERT, and so rebuilds its cache key on every call.
    connection = await uow.session.connection()
    rows = (await connection.execute(upsert, new_rows)).all()
    _apply_rows(texts, rows)
    return rows


def _enqueue_tasks(uow: UnitOfWork, rows: Iterable[Any]) -> None:
    task_names = {
        TaskName.TRANSLATE_MESSAGES if row.is_urgent else TaskName.TRANSLATE_TEXTS
        for row in rows
        if row.status is not TranslationStatus.DONE
    }
    for task_name in task_names:
        uow.enqueue_task(task_name)
