"""Re-enqueues the photo checks and face matches that failed or that the broker lost."""

from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, update

from app.clock import get_now
from app.models import Photo, VerificationAttempt
from app.task_names import TaskName
from app.unit_of_work import UnitOfWork

FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(minutes=30)


async def retry_photo_checks(uow: UnitOfWork) -> None:
    for photo_id in await _claim_due_rows(uow, Photo):
        uow.enqueue_task(TaskName.RECHECK_PHOTO, photo_id=photo_id)


async def retry_face_matches(uow: UnitOfWork) -> None:
    for attempt_id in await _claim_due_rows(uow, VerificationAttempt):
        uow.enqueue_task(TaskName.MATCH_FACES, attempt_id=attempt_id)


async def _claim_due_rows(
    uow: UnitOfWork, model: type[Photo] | type[VerificationAttempt]
) -> Iterable[UUID]:
    now = get_now()
    # A delay equal to the row's age doubles with each retry.
    delay = func.least(now - model.created_at, MAX_RETRY_DELAY)
    return await uow.session.scalars(
        update(model).where(model.retry_at <= now).values(retry_at=now + delay).returning(model.id)
    )
