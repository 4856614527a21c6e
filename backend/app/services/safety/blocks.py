"""Blocking hides two members from each other and ends their match."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from app.models import Block, User
from app.models.enums import MatchState
from app.schemas.base import Page
from app.schemas.safety import BlockedMember
from app.services.chat.match_ending import end_pair_match
from app.services.pagination import PageRequest, fetch_page
from app.services.pair_lock import lock_pair
from app.services.safety.visibility import CLOSED_STATUSES, get_other_user
from app.unit_of_work import UnitOfWork


async def create_block(uow: UnitOfWork, blocker: User, blocked_id: UUID) -> None:
    await get_other_user(uow, blocker, blocked_id, field="blockedId")
    await lock_pair(uow, blocker.id, blocked_id)
    await uow.session.execute(
        insert(Block).values(blocker_id=blocker.id, blocked_id=blocked_id).on_conflict_do_nothing()
    )
    await end_pair_match(uow, blocker.id, blocked_id, MatchState.BLOCKED)


async def list_blocks(uow: UnitOfWork, blocker: User, page: PageRequest) -> Page[BlockedMember]:
    """List the blocked members, newest first."""
    query = (
        select(Block.blocked_id.label("user_id"), User.name, Block.created_at)
        .join(User, User.id == Block.blocked_id)
        .where(Block.blocker_id == blocker.id, User.status.not_in(CLOSED_STATUSES))
    )
    key_columns = (Block.created_at, Block.blocked_id)
    rows, next_cursor = await fetch_page(uow, query, page, key_columns, descending=True)
    return Page[BlockedMember](items=rows, next_cursor=next_cursor)


async def delete_block(uow: UnitOfWork, blocker: User, blocked_id: UUID) -> None:
    """Remove the block, if there is one. An ended match stays ended."""
    await uow.session.execute(
        delete(Block).where(Block.blocker_id == blocker.id, Block.blocked_id == blocked_id)
    )
