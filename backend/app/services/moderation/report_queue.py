"""Open reports and their evidence. A moderator never sees a report about themselves."""

from collections.abc import Mapping
from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import select
from sqlalchemy.orm import defer

from app.errors import NotFoundError
from app.models import Report, User
from app.models.enums import PhotoSize, ReportState, UserStatus
from app.schemas.base import Page
from app.schemas.moderation import EvidenceMessage, ModeratedMember, ReportDetail, ReportSummary
from app.schemas.photo import PublicPhoto
from app.schemas.translation import TranslatedText
from app.services.pagination import PageRequest, fetch_page
from app.services.photos import storage
from app.services.photos.photo_listing import build_public_photo
from app.services.safety.report_evidence import Evidence, get_note_source, get_report_sources
from app.services.safety.scam_detection import contains_payment_details
from app.services.translation.translation_cache import SourceText, request_translations
from app.unit_of_work import UnitOfWork

OTHER_REPORT_COUNT = 20


async def list_reports(uow: UnitOfWork, moderator: User, page: PageRequest) -> Page[ReportSummary]:
    """List the open reports: underage reports first, then the oldest."""
    query = (
        select(
            Report,
            User.status,
            Report.evidence["member"].label("member"),
            Report.evidence["photo_ids"][0].label("photo_id"),
        )
        .options(defer(Report.evidence))
        .join(User, User.id == Report.reported_id)
        .where(Report.state == ReportState.OPEN, Report.reported_id != moderator.id)
    )
    rows, next_cursor = await fetch_page(
        uow,
        query,
        page,
        key_columns=[Report.queue_rank, Report.created_at, Report.id],
        key_type=tuple[int, AwareDatetime, UUID],
    )
    items = [
        _build_summary(
            row.Report,
            ModeratedMember.model_validate(row.member | {"status": row.status}),
            _build_evidence_photo(row.Report, row.photo_id) if row.photo_id else None,
        )
        for row in rows
    ]
    return Page[ReportSummary](items=items, next_cursor=next_cursor)


async def get_report(uow: UnitOfWork, moderator: User, report_id: UUID) -> ReportDetail:
    """Return the evidence as it was when reported, with the member's current status."""
    rows = await uow.session.execute(
        select(Report, User.status)
        .outerjoin(User, User.id == Report.reported_id)
        .where(Report.id == report_id, Report.reported_id != moderator.id)
        .where(Report.evidence.is_not(None))
    )
    if (row := rows.first()) is None:
        raise NotFoundError(f"Report {report_id} was not found")

    report, status = row
    evidence = Evidence.model_validate(report.evidence)
    member = evidence.member.model_copy(update={"status": status or UserStatus.DELETED})
    photos = [_build_evidence_photo(report, photo_id) for photo_id in evidence.photo_ids]
    translations = await request_translations(uow, moderator, get_report_sources(report))
    note_source = get_note_source(report)
    return ReportDetail(
        **dict(_build_summary(report, member, photos[0] if photos else None)),
        note=translations[note_source] if note_source else None,
        distance_text=translations[evidence.profile_source] if evidence.profile_source else None,
        photos=photos,
        messages=_build_evidence_messages(evidence, translations),
        other_reports=await _list_other_reports(uow, report, member),
    )


async def read_evidence_photo(
    uow: UnitOfWork, report_id: UUID, photo_id: UUID, size: PhotoSize
) -> bytes:
    return await storage.read_file(uow, storage.build_evidence_key(report_id, photo_id, size))


async def _list_other_reports(
    uow: UnitOfWork, report: Report, member: ModeratedMember
) -> list[ReportSummary]:
    """Include later reports, and those about deleted accounts of the same identity."""
    identity_hash = select(User.identity_hash).where(User.id == report.reported_id).correlate(None)
    account_ids = select(User.id).where(User.identity_hash == identity_hash.scalar_subquery())
    other_reports = await uow.session.scalars(
        select(Report)
        .options(defer(Report.evidence))
        .where(Report.reported_id.in_(account_ids), Report.id != report.id)
        .order_by(Report.created_at.desc())
        .limit(OTHER_REPORT_COUNT)
    )
    return [_build_summary(other_report, member) for other_report in other_reports]


def _build_summary(
    report: Report, member: ModeratedMember, main_photo: PublicPhoto | None = None
) -> ReportSummary:
    return ReportSummary(
        id=report.id,
        member=member,
        thumbnail_url=main_photo.thumbnail_url if main_photo else None,
        context=report.context,
        reason=report.reason,
        state=report.state,
        action=report.action,
        created_at=report.created_at,
    )


def _build_evidence_photo(report: Report, photo_id: UUID) -> PublicPhoto:
    return build_public_photo(photo_id, url_prefix=f"/moderation/reports/{report.id}/photos")


def _build_evidence_messages(
    evidence: Evidence, translations: Mapping[SourceText, TranslatedText]
) -> list[EvidenceMessage]:
    return [
        EvidenceMessage(
            id=message.id,
            from_reported=message.sender_id == evidence.member.user_id,
            text=translations[message.source],
            scam_warning=contains_payment_details(message.text),
            created_at=message.created_at,
        )
        for message in evidence.messages
    ]
