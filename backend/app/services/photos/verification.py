"""Selfie verification. Every change to an attempt happens under its user's row lock."""

import logging
from collections.abc import Sequence
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import select

from app.adapters import AdapterError
from app.clock import get_now
from app.errors import ConflictError, InvalidFieldError, NotFoundError
from app.models import User, VerificationAttempt
from app.models.enums import PhotoSize, VerificationResult, VerificationStatus
from app.schemas.account import Account
from app.schemas.errors import ErrorCode
from app.schemas.events import AccountUpdatedEvent
from app.services.accounts.own_account import build_account
from app.services.adapter_calls import call_adapter
from app.services.photos import storage
from app.services.photos.check_retries import FIRST_RETRY_DELAY
from app.services.photos.image_uploads import convert_upload
from app.services.photos.photo_listing import list_approved_photos
from app.services.rate_limits import enforce_rate_limit
from app.services.user_lock import lock_owned_row, lock_user
from app.task_names import TaskName
from app.unit_of_work import UnitOfWork

logger = logging.getLogger(__name__)

MIN_FRAME_COUNT = 2
MAX_FRAME_COUNT = 3
MIN_MATCH_SCORE = 0.85
MIN_MATCHING_PHOTO_COUNT = 2


async def submit_verification(uow: UnitOfWork, user: User, files: Sequence[BinaryIO]) -> Account:
    """Store the frames as a pending attempt, which replaces any earlier pending one."""
    if not MIN_FRAME_COUNT <= len(files) <= MAX_FRAME_COUNT:
        raise InvalidFieldError(
            "frames", f"Expected {MIN_FRAME_COUNT} to {MAX_FRAME_COUNT} files, got {len(files)}"
        )
    _require_verifiable(user)
    await enforce_rate_limit(uow, uow.settings.verification_rate_limit, "verification", user.id)

    attempt = VerificationAttempt(id=uuid4(), user_id=user.id, frame_count=len(files))
    frames = [(await convert_upload(uow, file, "frames")).full for file in files]
    await storage.write_files(uow, dict(zip(_list_frame_keys(attempt), frames, strict=True)))

    user = await lock_user(uow, user.id)
    # The photos may have changed while the frames were being converted.
    _require_verifiable(user)
    await reset_verification(uow, user)
    user.verification_status = VerificationStatus.PENDING
    uow.session.add(attempt)
    if uow.adapters.face_matcher is not None:
        attempt.retry_at = get_now() + FIRST_RETRY_DELAY
        uow.enqueue_task(TaskName.MATCH_FACES, attempt_id=attempt.id)
    return await build_account(uow, user)


async def match_faces(uow: UnitOfWork, attempt_id: UUID) -> None:
    """Decide an attempt with the `FaceMatcher`. After a failure, it stays pending for a retry."""
    face_matcher = uow.adapters.face_matcher
    attempt = await uow.session.get(VerificationAttempt, attempt_id)
    if face_matcher is None or attempt is None or attempt.result is not VerificationResult.PENDING:
        return
    photos = (await list_approved_photos(uow, [attempt.user_id]))[attempt.user_id]
    photo_keys = [storage.build_photo_key(photo.id, PhotoSize.FULL) for photo in photos]
    await uow.commit()

    try:
        frame_files = [await storage.read_file(uow, key) for key in _list_frame_keys(attempt)]
        photo_files = [await storage.read_file(uow, key) for key in photo_keys]
        scores = await call_adapter(uow, face_matcher.compare_faces(frame_files, photo_files))
        user, attempt = await lock_owned_row(uow, VerificationAttempt, attempt_id)
    # NotFoundError means that a photo change has voided the attempt meanwhile.
    except (AdapterError, NotFoundError) as error:
        logger.warning("Face match of attempt %s did not complete: %r", attempt_id, error)
        return

    if attempt.result is VerificationResult.PENDING:
        attempt.score = _get_deciding_score(scores)
        complete_attempt(uow, user, attempt, passed=attempt.score >= MIN_MATCH_SCORE)


def complete_attempt(
    uow: UnitOfWork, user: User, attempt: VerificationAttempt, *, passed: bool
) -> None:
    attempt.result = VerificationResult.PASS if passed else VerificationResult.FAIL
    attempt.retry_at = None
    user.verification_status = VerificationStatus.VERIFIED if passed else VerificationStatus.FAILED
    storage.schedule_file_deletion(uow, _list_frame_keys(attempt))
    uow.emit_event(user.id, AccountUpdatedEvent())


async def reset_verification(uow: UnitOfWork, user: User) -> None:
    """Clear the badge and void a pending attempt."""
    user.verification_status = VerificationStatus.NONE
    attempt = await uow.session.scalar(
        select(VerificationAttempt).where(
            VerificationAttempt.user_id == user.id,
            VerificationAttempt.result == VerificationResult.PENDING,
        )
    )
    if attempt is not None:
        storage.schedule_file_deletion(uow, _list_frame_keys(attempt))
        await uow.session.delete(attempt)


def _require_verifiable(user: User) -> None:
    if user.verified:
        raise ConflictError(ErrorCode.VERIFICATION_NOT_ALLOWED, "Account is already verified")
    if user.approved_photo_count < MIN_MATCHING_PHOTO_COUNT:
        raise ConflictError(
            ErrorCode.TOO_FEW_PHOTOS,
            f"Verification requires {MIN_MATCHING_PHOTO_COUNT} approved photos,"
            f" found {user.approved_photo_count}",
        )


def _get_deciding_score(scores: Sequence[float]) -> float:
    """Return the highest score that `MIN_MATCHING_PHOTO_COUNT` photos reach."""
    return sorted(scores)[-MIN_MATCHING_PHOTO_COUNT]


def _list_frame_keys(attempt: VerificationAttempt) -> list[str]:
    return [storage.build_frame_key(attempt.id, index) for index in range(attempt.frame_count)]
