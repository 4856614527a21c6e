"""Completes pending translation rows in the worker.

A task carries no text: it claims whichever rows are due. A backlog is therefore translated in
batches, and the same task on the beat schedule recovers lost tasks and retries failures.
"""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta

from celery.utils.time import get_exponential_backoff_interval
from sqlalchemy import any_, bindparam, select

from app.adapters import AdapterError
from app.clock import get_now
from app.models import Translation
from app.models.enums import TranslationStatus
from app.services.adapter_calls import call_adapter
from app.services.translation.text_segments import extract_prose_segments, replace_prose_segments
from app.services.translation.translation_events import emit_translation_events
from app.task_names import TaskName
from app.unit_of_work import UnitOfWork

logger = logging.getLogger(__name__)

BATCH_SIZE = 50
MAX_BACKOFF_SECONDS = 30
# About an hour of automatic retries. After that, a new reader or a manual retry starts an attempt.
MAX_ATTEMPT_COUNT = 200
# A claimed row is due again this long after the adapter timeout, in case its worker has died.
CLAIM_MARGIN = timedelta(seconds=10)

_SELECT_DUE = (
    select(Translation)
    .where(Translation.is_urgent == bindparam("urgent"), Translation.retry_at <= bindparam("now"))
    .order_by(Translation.retry_at)
    .limit(bindparam("limit"))
    .with_for_update(skip_locked=True)
)
_SELECT_UNFINISHED = (
    select(Translation)
    .where(
        Translation.source_hash == any_(bindparam("source_hashes")),
        Translation.target_language == bindparam("target_language"),
        Translation.status != TranslationStatus.DONE,
    )
    .order_by(Translation.source_hash)
    .with_for_update()
    .execution_options(populate_existing=True)
)


async def translate_messages(uow: UnitOfWork) -> None:
    if await _translate_due_rows(uow, is_urgent=True) == BATCH_SIZE:
        uow.enqueue_task(TaskName.TRANSLATE_MESSAGES)


async def translate_texts(uow: UnitOfWork) -> None:
    if await _translate_due_rows(uow, is_urgent=False) == BATCH_SIZE:
        uow.enqueue_task(TaskName.TRANSLATE_TEXTS)


async def _translate_due_rows(uow: UnitOfWork, *, is_urgent: bool) -> int:
    """Make one `Translator` call per language pair, and return the number of rows attempted."""
    rows = await _claim_due_rows(uow, is_urgent=is_urgent)
    batches = defaultdict(list)
    for row in rows:
        batches[row.source_language, row.target_language].append(row)

    for call in asyncio.as_completed([_call_translator(uow, batch) for batch in batches.values()]):
        batch, replacements = await call
        await _store_results(uow, batch, replacements)
        # The events of one language pair do not wait for the slower pairs.
        await uow.commit()
        await uow.run_effects()
    return len(rows)


async def _claim_due_rows(uow: UnitOfWork, *, is_urgent: bool) -> Sequence[Translation]:
    now = get_now()
    parameters = {"urgent": is_urgent, "now": now, "limit": BATCH_SIZE}
    rows = (await uow.session.scalars(_SELECT_DUE, parameters)).all()
    for row in rows:
        row.retry_at = now + timedelta(seconds=uow.settings.adapter_timeout_seconds) + CLAIM_MARGIN
    # Requests lock these rows to subscribe, so no lock is held while the `Translator` runs.
    await uow.commit()
    return rows


async def _call_translator(
    uow: UnitOfWork, batch: list[Translation]
) -> tuple[list[Translation], dict[str, str] | None]:
    """Return `batch` with the translation of each prose segment, or with None after a failure."""
    languages = (batch[0].source_language, batch[0].target_language)
    segments = [segment for row in batch for segment in extract_prose_segments(row.source_text)]
    translator = uow.adapters.translator
    try:
        results = await call_adapter(uow, translator.translate_texts(segments, *languages))
    except AdapterError as error:
        logger.warning(
            "Translation of %d texts from %s to %s failed: %s", len(batch), *languages, error
        )
        return batch, None
    return batch, dict(zip(segments, results, strict=True))


async def _store_results(
    uow: UnitOfWork, batch: list[Translation], replacements: dict[str, str] | None
) -> None:
    # The rows are read again: during the call, they can gain subscribers or be erased.
    parameters = {
        "source_hashes": [row.source_hash for row in batch],
        "target_language": batch[0].target_language,
    }
    rows = (await uow.session.scalars(_SELECT_UNFINISHED, parameters)).all()
    if replacements is None:
        await _fail_rows(uow, rows)
    else:
        await _complete_rows(uow, rows, replacements)


async def _complete_rows(
    uow: UnitOfWork, rows: Sequence[Translation], replacements: dict[str, str]
) -> None:
    for row in rows:
        row.status = TranslationStatus.DONE
        row.translated_text = replace_prose_segments(row.source_text, replacements)
    with uow.session.no_autoflush:
        await emit_translation_events(uow, rows, TranslationStatus.DONE)
    for row in rows:
        row.retry_at, row.subscriber_ids, row.message_ids = None, [], []


async def _fail_rows(uow: UnitOfWork, rows: Sequence[Translation]) -> None:
    """Subscribers hear of the first failure only, and stay subscribed for a later success."""
    newly_failed_rows = [row for row in rows if row.status is TranslationStatus.PENDING]
    for row in rows:
        row.status = TranslationStatus.FAILED
        row.attempt_count += 1
        # Jitter also separates a text that the `Translator` refuses from the rest of its batch.
        backoff_seconds = get_exponential_backoff_interval(
            factor=1, retries=row.attempt_count, maximum=MAX_BACKOFF_SECONDS, full_jitter=True
        )
        has_attempt_left = row.attempt_count < MAX_ATTEMPT_COUNT
        row.retry_at = get_now() + timedelta(seconds=backoff_seconds) if has_attempt_left else None
    await emit_translation_events(uow, newly_failed_rows, TranslationStatus.FAILED)
