"""Fills the moderator's three queues."""

from collections.abc import Mapping
from uuid import uuid4

from sqlalchemy import update

from app.models import Report, User, VerificationAttempt
from app.models.enums import PhotoModeration, VerificationStatus
from app.schemas.safety import ReportRequest
from app.services.photos import storage
from app.services.photos.photo_listing import list_user_photos
from app.services.safety.reports import create_report
from app.unit_of_work import UnitOfWork
from dev.seed.activity import get_past_time
from dev.seed.content import SeedReport
from dev.seed.photos import convert_demo_photo, list_demo_photo_paths
from dev.seed.translations import cache_translations


async def insert_report(uow: UnitOfWork, users: Mapping[str, User], seed: SeedReport) -> None:
    reporter, reported = users[seed.reporter], users[seed.reported]
    request = ReportRequest(reported_id=reported.id, context=seed.context, reason=seed.reason)
    if seed.note:
        request.note = seed.note[reporter.language]
        await cache_translations(uow, seed.note, reporter.language)
    await create_report(uow, reporter, request)
    await uow.session.execute(
        update(Report)
        .filter_by(reporter_id=reporter.id, reported_id=reported.id)
        .values(created_at=get_past_time(seed.minutes_ago))
    )


async def mark_last_photo_pending(uow: UnitOfWork, user: User) -> None:
    photos = await list_user_photos(uow, user.id)
    photos[-1].moderation = PhotoModeration.PENDING
    user.approved_photo_count -= 1


async def submit_sample_selfie(uow: UnitOfWork, user: User, member_key: str) -> None:
    """Insert an attempt that no task decides, so that it waits for a moderator."""
    paths = list_demo_photo_paths(member_key)[1:]
    attempt = VerificationAttempt(id=uuid4(), user_id=user.id, frame_count=len(paths))
    frames = {
        storage.build_frame_key(attempt.id, index): convert_demo_photo(path).full
        for index, path in enumerate(paths)
    }
    await storage.write_files(uow, frames)
    uow.session.add(attempt)
    user.verification_status = VerificationStatus.PENDING
