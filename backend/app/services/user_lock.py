"""The row lock that serializes changes to one member's photos, verification and status."""

from typing import TypeVar
from uuid import UUID

from app.errors import NotFoundError
from app.models import Photo, User, VerificationAttempt
from app.unit_of_work import UnitOfWork

OwnedT = TypeVar("OwnedT", Photo, VerificationAttempt)


async def lock_user(uow: UnitOfWork, user_id: UUID) -> User:
    """Lock the user's row until the commit and return its current values.

    FOR NO KEY UPDATE lets other transactions insert rows that reference the user meanwhile.
    """
    user = await uow.session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None:
        raise NotFoundError(f"User {user_id} was not found")
    return user


async def lock_owned_row(uow: UnitOfWork, model: type[OwnedT], row_id: UUID) -> tuple[User, OwnedT]:
    """Lock the user who owns a row, and return both as they are once the lock is held."""
    row = await uow.session.get(model, row_id)
    if row is not None:
        owner = await lock_user(uow, row.user_id)
        row = await uow.session.get(model, row_id, populate_existing=True)
    if row is None:
        raise NotFoundError(f"{model.__name__} {row_id} was not found")
    return owner, row
