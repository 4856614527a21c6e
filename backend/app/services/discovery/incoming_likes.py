"""The Likes page: pending likes from visible members, Priority Likes first and then the newest."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import Row, Select, bindparam, exists, func, select, tuple_
from sqlalchemy.orm import aliased

from app.models import Like, Photo, User
from app.models.enums import LikeState, PhotoModeration, Tier
from app.schemas.swipe import BlurredLike, IncomingLike, LikesPage
from app.services.accounts.public_profiles import build_public_profiles, get_profile_source
from app.services.billing.allowances import get_effective_tier
from app.services.pagination import PageRequest, decode_cursor, split_page
from app.services.safety.scam_detection import contains_payment_details
from app.services.safety.visibility import VIEWER_ID, select_hidden_user_ids
from app.services.translation.translation_cache import SourceText, request_translations
from app.unit_of_work import UnitOfWork


def _select_listed_likes(*columns: Any) -> Select[*tuple[Any, ...]]:
    # Few members are not listable, so a count reads their small index instead of each sender's row.
    sender = aliased(User)
    return (
        select(*columns)
        .select_from(Like)
        .where(Like.to_user_id == VIEWER_ID, Like.state == LikeState.PENDING)
        .where(~exists().where(sender.id == Like.from_user_id, ~sender.is_listable))
        .where(Like.from_user_id.not_in(select_hidden_user_ids(VIEWER_ID)))
    )


_ORDER_COLUMNS = (Like.priority, Like.created_at, Like.id)
_SENDER_PREVIEW = (
    select(Photo.preview)
    .where(Photo.user_id == User.id, Photo.moderation == PhotoModeration.APPROVED)
    .order_by(Photo.order)
    .limit(1)
    .label("preview")
)
_SELECT_FIRST_PAGE = (
    _select_listed_likes(Like, User, _SENDER_PREVIEW)
    .join(User, User.id == Like.from_user_id)
    .order_by(*(column.desc() for column in _ORDER_COLUMNS))
    .limit(bindparam("limit"))
)
_SELECT_NEXT_PAGE = _SELECT_FIRST_PAGE.where(
    tuple_(*_ORDER_COLUMNS)
    < tuple_(*(bindparam(column.key, type_=column.type) for column in _ORDER_COLUMNS))
)
_SELECT_TOTAL_COUNT = _select_listed_likes(func.count())
_SELECT_LISTED_LIKE = _select_listed_likes(Like.id).where(Like.id == bindparam("like_id"))


async def list_likes(uow: UnitOfWork, viewer: User, page: PageRequest) -> LikesPage:
    """Counting reads every pending like, so later pages take `total_count` from the cursor."""
    parameters: dict[str, object] = {"viewer_id": viewer.id, "limit": page.limit + 1}
    if page.cursor:
        query = _SELECT_NEXT_PAGE
        priority, created_at, like_id, total_count = decode_cursor(
            uow.settings, page.cursor, tuple[bool, AwareDatetime, UUID, int]
        )
        parameters |= {"priority": priority, "created_at": created_at, "id": like_id}
    else:
        query = _SELECT_FIRST_PAGE
        total_count = (await uow.session.scalars(_SELECT_TOTAL_COUNT, parameters)).one()

    result = await uow.session.execute(query, parameters)
    rows, next_cursor = split_page(
        uow.settings,
        result.all(),
        page.limit,
        get_key=lambda row: (row.Like.priority, row.Like.created_at, row.Like.id, total_count),
    )
    items: list[IncomingLike | BlurredLike] = []
    if get_effective_tier(viewer) is Tier.FREE:
        items += [BlurredLike(priority=row.Like.priority, preview=row.preview) for row in rows]
    else:
        items += await _build_incoming_likes(uow, viewer, rows)
    return LikesPage(items=items, next_cursor=next_cursor, total_count=total_count)


async def is_like_listed(uow: UnitOfWork, like: Like) -> bool:
    """Return whether `like` appears on the Likes page of its recipient."""
    parameters = {"viewer_id": like.to_user_id, "like_id": like.id}
    return await uow.session.scalar(_SELECT_LISTED_LIKE, parameters) is not None


async def _build_incoming_likes(
    uow: UnitOfWork, viewer: User, rows: Sequence[Row[Like, User, str]]
) -> list[IncomingLike]:
    likes = [like for like, _, _ in rows]
    senders = [sender for _, sender, _ in rows]
    comment_sources = {
        like.id: SourceText(like.comment, like.comment_language)
        for like in likes
        if like.comment and like.comment_language
    }
    translations = await request_translations(
        uow, viewer, [*map(get_profile_source, senders), *comment_sources.values()]
    )
    comments = {like_id: translations[source] for like_id, source in comment_sources.items()}
    profiles = await build_public_profiles(uow, viewer, senders, translations)
    return [
        IncomingLike(
            id=like.id,
            priority=like.priority,
            profile=profile,
            comment=comments.get(like.id),
            scam_warning=like.comment is not None and contains_payment_details(like.comment),
        )
        for like, profile in zip(likes, profiles, strict=True)
    ]
