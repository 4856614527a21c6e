"""Applies a moderator's decision on a report."""

from uuid import UUID

from app.clock import get_now
from app.errors import ConflictError, InvalidFieldError, NotFoundError
from app.models import Photo, Report, User
from app.models.enums import (
    ModerationAction,
    PhotoModeration,
    PhotoRejectReason,
    ReportAction,
    ReportReason,
    ReportState,
)
from app.schemas.errors import ErrorCode
from app.schemas.moderation import ReportDecisionRequest
from app.services.moderation import sanctions
from app.services.moderation.audit_log import record_action
from app.services.photos.photo_moderation import reject_photo
from app.services.safety.report_evidence import Evidence
from app.unit_of_work import UnitOfWork


async def decide_report(
    uow: UnitOfWork, moderator: User, report_id: UUID, request: ReportDecisionRequest
) -> None:
    # The row lock makes a second moderator wait, and then read the first one's decision.
    report = await uow.session.get(Report, report_id, with_for_update=True)
    if report is None or report.reported_id == moderator.id:
        raise NotFoundError(f"Report {report_id} was not found")
    if report.state is not ReportState.OPEN:
        raise ConflictError(ErrorCode.ALREADY_DECIDED, f"Report is already {report.state}")

    if request.action is ReportAction.DISMISS:
        report.state = ReportState.DISMISSED
    else:
        await _apply_action(uow, report, request)
        report.state = ReportState.ACTIONED
    report.action = request.action
    report.moderator_id = moderator.id
    report.decided_at = get_now()
    record_action(
        uow,
        moderator,
        ModerationAction(request.action),
        user_id=report.reported_id,
        subject_id=report.id,
    )


async def _apply_action(uow: UnitOfWork, report: Report, request: ReportDecisionRequest) -> None:
    user = await sanctions.lock_current_account(uow, report.reported_id)
    match request.action:
        case ReportAction.WARN:
            sanctions.warn_user(uow, user, report.reason)
        case ReportAction.REMOVE_PHOTO:
            await _remove_photo(uow, report, user, request.photo_id)
        case ReportAction.SUSPEND:
            await sanctions.suspend_user(uow, user, report.reason)
        case ReportAction.BAN:
            await sanctions.ban_user(uow, user, report.reason)


async def _remove_photo(uow: UnitOfWork, report: Report, user: User, photo_id: UUID | None) -> None:
    if photo_id not in Evidence.model_validate(report.evidence).photo_ids:
        raise InvalidFieldError("photoId", "photoId must be one of the report's photos")

    photo = await uow.session.get(Photo, photo_id)
    # The member, or the decision on another report, may have removed it already.
    if photo and photo.user_id == user.id and photo.moderation is PhotoModeration.APPROVED:
        is_fake = report.reason is ReportReason.FAKE_PROFILE
        reason = PhotoRejectReason.NOT_YOU if is_fake else PhotoRejectReason.INAPPROPRIATE
        await reject_photo(uow, user, photo, reason)
