"""Erases the data of a deleted account, and later purges its tombstone.

The tombstone is the `User` row without personal data. It keeps `identity_hash` and the ended
matches, so that a deleted member can still be reported and banned.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, delete, exists, or_, select

from app.catalog import DEFAULT_LANGUAGE
from app.clock import get_now
from app.models import (
    Allowance,
    Block,
    BoostActivation,
    CallProposal,
    DailyPicks,
    Like,
    Match,
    MatchParticipant,
    Message,
    Notice,
    Pass,
    Photo,
    Preferences,
    Report,
    User,
    VerificationAttempt,
)
from app.models.enums import ReportState, Role, Tier, UserStatus
from app.services.accounts.public_profiles import get_profile_source
from app.services.chat.match_ending import REPORTABLE_PERIOD
from app.services.photos import storage
from app.services.photos.verification import reset_verification
from app.services.translation.translation_cache import SourceText, erase_translations
from app.services.user_lock import lock_user
from app.task_names import TaskName
from app.unit_of_work import UnitOfWork

# A report made during this delay still gets its evidence. The rest of the promised 24 hours is
# the margin for a worker outage.
ERASURE_DELAY = timedelta(hours=12)
TOMBSTONE_RETENTION = REPORTABLE_PERIOD
BATCH_SIZE = 500


async def enqueue_due_erasures(uow: UnitOfWork) -> None:
    due_user_ids = _select_deleted_user_ids(ERASURE_DELAY).where(User.erased_at.is_(None))
    for user_id in await uow.session.scalars(due_user_ids):
        uow.enqueue_task(TaskName.ERASE_ACCOUNT, user_id=user_id)


async def erase_account(uow: UnitOfWork, user_id: UUID) -> None:
    """Erase a deleted member's rows, files and cached translations."""
    user = await lock_user(uow, user_id)
    if user.status is not UserStatus.DELETED or user.erased_at is not None:
        return

    sources = [get_profile_source(user)]
    sources += await _delete_likes(uow, user_id)
    sources += await _delete_conversations(uow, user_id)
    await erase_translations(uow, sources)

    photo_ids = await uow.session.scalars(
        delete(Photo).where(Photo.user_id == user_id).returning(Photo.id)
    )
    storage.schedule_file_deletion(uow, storage.list_photo_keys(photo_ids))

    # A request that was in progress during the deletion can have stored new selfie frames.
    await reset_verification(uow, user)
    await _delete_remaining_rows(uow, user_id)
    _clear_personal_data(user)
    user.erased_at = get_now()


async def purge_tombstones(uow: UnitOfWork) -> None:
    """Delete expired tombstones, except those whose open report could still lead to a ban."""
    has_open_report = exists().where(
        Report.reported_id == User.id, Report.state == ReportState.OPEN
    )
    expired_user_ids = _select_deleted_user_ids(TOMBSTONE_RETENTION).where(
        User.erased_at.is_not(None), ~has_open_report
    )
    user_ids = (await uow.session.scalars(expired_user_ids)).all()

    match_ids = select(MatchParticipant.match_id).where(MatchParticipant.user_id.in_(user_ids))
    await uow.session.execute(delete(Match).where(Match.id.in_(match_ids)))
    await uow.session.execute(delete(User).where(User.id.in_(user_ids)))


def _select_deleted_user_ids(min_age: timedelta) -> Select[UUID]:
    return (
        select(User.id)
        .where(User.status == UserStatus.DELETED, User.status_changed_at <= get_now() - min_age)
        .order_by(User.status_changed_at)
        .limit(BATCH_SIZE)
    )


async def _delete_likes(uow: UnitOfWork, user_id: UUID) -> list[SourceText]:
    """Delete the likes in both directions, and return their comments."""
    rows = await uow.session.execute(
        delete(Like)
        .where(or_(Like.from_user_id == user_id, Like.to_user_id == user_id))
        .returning(Like.comment, Like.comment_language)
    )
    return [SourceText(text, language) for text, language in rows if text and language]


async def _delete_conversations(uow: UnitOfWork, user_id: UUID) -> list[SourceText]:
    """Delete the content of every conversation of the user, and return the message texts."""
    match_ids = select(MatchParticipant.match_id).where(MatchParticipant.user_id == user_id)
    rows = await uow.session.execute(
        delete(Message)
        .where(Message.conversation_id.in_(match_ids))
        .returning(Message.text, Message.language)
    )
    await uow.session.execute(
        delete(CallProposal).where(CallProposal.conversation_id.in_(match_ids))
    )
    return [SourceText(text, language) for text, language in rows if text]


async def _delete_remaining_rows(uow: UnitOfWork, user_id: UUID) -> None:
    for user_id_column in (
        Allowance.user_id,
        Block.blocked_id,
        Block.blocker_id,
        BoostActivation.user_id,
        DailyPicks.user_id,
        Notice.user_id,
        Pass.from_user_id,
        Pass.to_user_id,
        Preferences.user_id,
        VerificationAttempt.user_id,
    ):
        await uow.session.execute(delete(user_id_column.class_).where(user_id_column == user_id))


def _clear_personal_data(user: User) -> None:
    user.name = ""
    user.birth_date = None
    user.gender = None
    user.interested_in = []
    user.home_country = None
    user.interests = []
    user.looking_for = None
    user.distance_approach = None
    user.distance_text = ""
    user.source_language = DEFAULT_LANGUAGE
    user.language = DEFAULT_LANGUAGE
    user.time_zone = "UTC"
    user.approved_photo_count = 0
    user.role = Role.MEMBER
    user.tier = Tier.FREE
    user.tier_expires_at = None
    user.boost_until = None
