"""The moderator queue. The parent router refuses everyone but an active moderator."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path

from app.models.enums import PhotoSize
from app.routes.dependencies import Moderator, Paging, Uow
from app.routes.path_parameters import AttemptId, PhotoId, ReportId, UserId
from app.routes.responses import JpegResponse
from app.schemas.base import Page
from app.schemas.moderation import (
    PendingPhoto,
    PendingVerification,
    PhotoDecisionRequest,
    ReportDecisionRequest,
    ReportDetail,
    ReportSummary,
    Suspension,
    VerificationDecisionRequest,
)
from app.services.moderation import (
    photo_queue,
    report_decisions,
    report_queue,
    suspensions,
    verification_queue,
)
from app.services.photos.verification import MAX_FRAME_COUNT

router = APIRouter(prefix="/moderation", tags=["moderation"])

FrameIndex = Annotated[int, Path(alias="frameIndex", ge=0, lt=MAX_FRAME_COUNT)]

NO_STORE_HEADERS = {"Cache-Control": "no-store"}


@router.get("/reports")
async def list_reports(uow: Uow, moderator: Moderator, page: Paging) -> Page[ReportSummary]:
    """Open reports: underage reports first, then the oldest."""
    return await report_queue.list_reports(uow, moderator, page)


@router.get("/reports/{reportId}")
async def get_report(uow: Uow, moderator: Moderator, report_id: ReportId) -> ReportDetail:
    return await report_queue.get_report(uow, moderator, report_id)


@router.get("/reports/{reportId}/photos/{photoId}/{size}", response_class=JpegResponse)
async def get_evidence_photo_file(
    uow: Uow, report_id: ReportId, photo_id: PhotoId, size: PhotoSize
) -> JpegResponse:
    content = await report_queue.read_evidence_photo(uow, report_id, photo_id, size)
    return JpegResponse(content, headers=NO_STORE_HEADERS)


@router.post("/reports/{reportId}/decision", status_code=HTTPStatus.NO_CONTENT)
async def decide_report(
    uow: Uow, moderator: Moderator, report_id: ReportId, body: ReportDecisionRequest
) -> None:
    await report_decisions.decide_report(uow, moderator, report_id, body)


@router.get("/photos")
async def list_pending_photos(uow: Uow, page: Paging) -> Page[PendingPhoto]:
    return await photo_queue.list_pending_photos(uow, page)


@router.post("/photos/{photoId}/decision", status_code=HTTPStatus.NO_CONTENT)
async def decide_photo(
    uow: Uow, moderator: Moderator, photo_id: PhotoId, body: PhotoDecisionRequest
) -> None:
    await photo_queue.decide_photo(uow, moderator, photo_id, body)


@router.get("/verifications")
async def list_pending_verifications(uow: Uow, page: Paging) -> Page[PendingVerification]:
    return await verification_queue.list_pending_verifications(uow, page)


@router.get("/verifications/{attemptId}/frames/{frameIndex}", response_class=JpegResponse)
async def get_selfie_frame_file(
    uow: Uow, attempt_id: AttemptId, frame_index: FrameIndex
) -> JpegResponse:
    content = await verification_queue.read_selfie_frame(uow, attempt_id, frame_index)
    return JpegResponse(content, headers=NO_STORE_HEADERS)


@router.post("/verifications/{attemptId}/decision", status_code=HTTPStatus.NO_CONTENT)
async def decide_verification(
    uow: Uow, moderator: Moderator, attempt_id: AttemptId, body: VerificationDecisionRequest
) -> None:
    await verification_queue.decide_verification(uow, moderator, attempt_id, body)


@router.get("/suspensions")
async def list_suspensions(uow: Uow, page: Paging) -> Page[Suspension]:
    return await suspensions.list_suspensions(uow, page)


@router.delete("/suspensions/{userId}", status_code=HTTPStatus.NO_CONTENT)
async def lift_suspension(uow: Uow, moderator: Moderator, user_id: UserId) -> None:
    await suspensions.lift_suspension(uow, moderator, user_id)
