"""Likes and passes. Both are idempotent, because the app resends them after a lost response."""

from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.dialects.postgresql import insert

from app.errors import InvalidFieldError
from app.models import Like, Pass, User
from app.models.enums import LikeState
from app.schemas.events import LikeNewEvent
from app.schemas.match import MatchSummary
from app.schemas.swipe import LikeRequest
from app.services.billing.allowances import lock_allowance, spend_daily_like, spend_priority_like
from app.services.chat.match_creation import create_match
from app.services.chat.matches import find_match_summary
from app.services.discovery.incoming_likes import is_like_listed
from app.services.notifications import NotificationKind, enqueue_notification
from app.services.pair_lock import lock_pair
from app.services.safety.visibility import get_visible_user, require_active
from app.unit_of_work import UnitOfWork

_IS_OUTGOING = (Like.from_user_id == bindparam("sender_id")) & (
    Like.to_user_id == bindparam("recipient_id")
)
_IS_INCOMING = (Like.from_user_id == bindparam("recipient_id")) & (
    Like.to_user_id == bindparam("sender_id")
)
_SELECT_PAIR_LIKES = select(Like).where(_IS_OUTGOING | _IS_INCOMING)
_SELECT_INCOMING_PASS = select(Pass).where(
    Pass.from_user_id == bindparam("recipient_id"), Pass.to_user_id == bindparam("sender_id")
)
_INSERT_PASS = insert(Pass).on_conflict_do_nothing()
_PASS_INCOMING_LIKE = (
    update(Like)
    .where(_IS_INCOMING, Like.state == LikeState.PENDING)
    .values(state=LikeState.PASSED)
    .execution_options(synchronize_session=False)
)


async def create_like(uow: UnitOfWork, sender: User, request: LikeRequest) -> MatchSummary | None:
    """Record the like, and return the match if this like completes one."""
    require_active(sender)
    recipient = await _lock_recipient(uow, sender, request.to_user_id)
    pair_likes = await uow.session.scalars(
        _SELECT_PAIR_LIKES, {"sender_id": sender.id, "recipient_id": recipient.id}
    )
    likes_by_sender_id = {like.from_user_id: like for like in pair_likes}
    incoming_like = likes_by_sender_id.get(recipient.id)

    if earlier_like := likes_by_sender_id.get(sender.id):
        # A repeated like returns its first result, which had a match only if it came second.
        completed_match = incoming_like and incoming_like.created_at <= earlier_like.created_at
        return await find_match_summary(uow, sender, recipient.id) if completed_match else None

    like = await _charge_like(uow, sender, request)
    if incoming_like is None:
        await _deliver_like(uow, like, sender, recipient)
        return None

    like.state = incoming_like.state = LikeState.MATCHED
    uow.session.add(like)
    return await create_match(uow, sender, recipient, [incoming_like, like])


async def create_pass(uow: UnitOfWork, sender: User, to_user_id: UUID) -> None:
    await _lock_recipient(uow, sender, to_user_id)
    await uow.session.execute(_INSERT_PASS, {"from_user_id": sender.id, "to_user_id": to_user_id})
    await uow.session.execute(
        _PASS_INCOMING_LIKE, {"sender_id": sender.id, "recipient_id": to_user_id}
    )


async def _lock_recipient(uow: UnitOfWork, sender: User, to_user_id: UUID) -> User:
    """Lock the pair and then check visibility, so that no block commits between the two."""
    if to_user_id == sender.id:
        raise InvalidFieldError("toUserId", "toUserId is the id of the sender")
    await lock_pair(uow, sender.id, to_user_id)
    return await get_visible_user(uow, sender.id, to_user_id)


async def _charge_like(uow: UnitOfWork, sender: User, request: LikeRequest) -> Like:
    """Spend a daily like or a Priority Like, and return the unsaved row that it pays for."""
    allowance = await lock_allowance(uow, sender)
    if request.priority:
        spend_priority_like(allowance)
    else:
        spend_daily_like(sender, allowance)
    return Like(
        from_user_id=sender.id,
        to_user_id=request.to_user_id,
        comment=request.comment,
        comment_language=sender.language if request.comment else None,
        priority=request.priority,
    )


async def _deliver_like(uow: UnitOfWork, like: Like, sender: User, recipient: User) -> None:
    """Save an unreciprocated like, and announce it only if the recipient can see it."""
    pair = {"sender_id": sender.id, "recipient_id": recipient.id}
    if await uow.session.scalar(_SELECT_INCOMING_PASS, pair):
        like.state = LikeState.PASSED
    uow.session.add(like)
    await uow.session.flush()
    if await is_like_listed(uow, like):
        uow.emit_event(recipient.id, LikeNewEvent(priority=like.priority))
        enqueue_notification(uow, NotificationKind.LIKE, recipient.id, sender.id, None)
