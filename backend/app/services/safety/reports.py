"""Reporting a member: the report enters the moderator queue and hides them from the reporter."""

from uuid import uuid4

from sqlalchemy import exists, select

from app.models import Report, User
from app.models.enums import ReportState
from app.schemas.safety import ReportRequest
from app.services.chat.match_ending import emit_matches_hidden
from app.services.rate_limits import enforce_rate_limit
from app.services.safety.report_evidence import collect_evidence
from app.services.safety.visibility import get_other_user
from app.unit_of_work import UnitOfWork


async def create_report(uow: UnitOfWork, reporter: User, request: ReportRequest) -> None:
    await enforce_rate_limit(uow, uow.settings.report_rate_limit, "report", reporter.id)
    reported = await get_other_user(uow, reporter, request.reported_id, field="reportedId")
    if await _is_repeated_request(uow, reporter, request):
        return

    report_id = uuid4()
    evidence = await collect_evidence(uow, report_id, reporter, reported)
    uow.session.add(
        Report(
            id=report_id,
            reporter_id=reporter.id,
            reported_id=reported.id,
            context=request.context,
            reason=request.reason,
            note=request.note,
            note_language=reporter.language,
            evidence=evidence.model_dump(mode="json"),
        )
    )
    await emit_matches_hidden(uow, reported.id, viewer_id=reporter.id)


async def _is_repeated_request(uow: UnitOfWork, reporter: User, request: ReportRequest) -> bool:
    """Detect a resend after a lost response, which would queue the same report twice."""
    identical_report = exists().where(
        Report.reporter_id == reporter.id,
        Report.reported_id == request.reported_id,
        Report.context == request.context,
        Report.reason == request.reason,
        Report.note.is_not_distinct_from(request.note),
        Report.state == ReportState.OPEN,
    )
    return bool(await uow.session.scalar(select(identical_report)))
