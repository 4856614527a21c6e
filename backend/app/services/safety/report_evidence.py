"""The copy of a member's profile, photos and chat that a report keeps in `Report.evidence`."""

from contextlib import suppress
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import BaseModel, ConfigDict
from sqlalchemy import select

from app.clock import get_now
from app.errors import NotFoundError
from app.models import Like, MatchParticipant, Message, Report, User
from app.models.enums import LikeState, MessageKind, PhotoSize
from app.schemas.moderation import ModeratedMember
from app.services.moderation.members import build_moderated_member
from app.services.photos import storage
from app.services.photos.photo_listing import list_approved_photos
from app.services.translation.translation_cache import SourceText, erase_translations
from app.unit_of_work import UnitOfWork

EVIDENCE_MESSAGE_COUNT = 200
EVIDENCE_RETENTION = timedelta(days=90)
ERASURE_BATCH_SIZE = 200


class MessageCopy(BaseModel):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    sender_id: UUID
    text: str
    language: str
    created_at: datetime

    @property
    def source(self) -> SourceText:
        return SourceText(self.text, self.language)


class Evidence(BaseModel):
    member: ModeratedMember
    distance_text: str
    source_language: str
    photo_ids: list[UUID]
    messages: list[MessageCopy]

    @property
    def profile_source(self) -> SourceText | None:
        return SourceText(self.distance_text, self.source_language) if self.distance_text else None


async def collect_evidence(
    uow: UnitOfWork, report_id: UUID, reporter: User, reported: User
) -> Evidence:
    """Copy what the reporter could see of the reported member. Commits, as `write_files` does."""
    return Evidence(
        member=build_moderated_member(reported),
        distance_text=reported.distance_text,
        source_language=reported.source_language,
        messages=[
            *await _copy_like_comments(uow, reporter, reported),
            *await _copy_latest_messages(uow, reporter, reported),
        ],
        photo_ids=await _copy_photos(uow, report_id, reported),
    )


def get_note_source(report: Report) -> SourceText | None:
    return SourceText(report.note, report.note_language) if report.note else None


def get_report_sources(report: Report) -> list[SourceText]:
    """Return every text of the report that is translated for a moderator."""
    if report.evidence is None:
        return []
    evidence = Evidence.model_validate(report.evidence)
    sources = [get_note_source(report), evidence.profile_source]
    sources += [message.source for message in evidence.messages]
    return [source for source in sources if source is not None]


async def erase_expired_evidence(uow: UnitOfWork) -> None:
    """Erase evidence and notes past their retention. The rows stay as the member's history."""
    reports = await uow.session.scalars(
        select(Report)
        .where(Report.evidence.is_not(None), Report.decided_at <= get_now() - EVIDENCE_RETENTION)
        .limit(ERASURE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    for report in reports:
        photo_ids = Evidence.model_validate(report.evidence).photo_ids
        storage.schedule_file_deletion(
            uow,
            [
                storage.build_evidence_key(report.id, photo_id, size)
                for photo_id in photo_ids
                for size in PhotoSize
            ],
        )
        await erase_translations(uow, get_report_sources(report))
        report.evidence = None
        report.note = None


async def _copy_like_comments(uow: UnitOfWork, reporter: User, reported: User) -> list[MessageCopy]:
    # The comment of a matched like is already a message of the conversation.
    rows = await uow.session.execute(
        select(
            Like.id,
            Like.from_user_id.label("sender_id"),
            Like.comment.label("text"),
            Like.comment_language.label("language"),
            Like.created_at,
        )
        .where(Like.from_user_id == reported.id, Like.to_user_id == reporter.id)
        .where(Like.comment.is_not(None), Like.state != LikeState.MATCHED)
    )
    return [MessageCopy.model_validate(row) for row in rows]


async def _copy_latest_messages(
    uow: UnitOfWork, reporter: User, reported: User
) -> list[MessageCopy]:
    # The match's state is ignored, so that ending it withholds no evidence.
    conversation_id = select(MatchParticipant.match_id).where(
        MatchParticipant.user_id == reporter.id, MatchParticipant.partner_id == reported.id
    )
    messages = await uow.session.scalars(
        select(Message)
        .where(Message.conversation_id == conversation_id.scalar_subquery())
        .where(Message.kind == MessageKind.TEXT)
        .order_by(Message.sequence.desc())
        .limit(EVIDENCE_MESSAGE_COUNT)
    )
    return [MessageCopy.model_validate(message) for message in reversed(messages.all())]


async def _copy_photos(uow: UnitOfWork, report_id: UUID, reported: User) -> list[UUID]:
    photo_ids = []
    contents_by_key: dict[str, bytes] = {}
    for photo in (await list_approved_photos(uow, [reported.id]))[reported.id]:
        # A photo that is deleted at this moment must not make the report fail.
        with suppress(NotFoundError):
            contents_by_key |= {
                storage.build_evidence_key(report_id, photo.id, size): await storage.read_file(
                    uow, storage.build_photo_key(photo.id, size)
                )
                for size in PhotoSize
            }
            photo_ids.append(photo.id)
    await storage.write_files(uow, contents_by_key)
    return photo_ids
