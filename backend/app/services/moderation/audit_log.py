"""Records each moderator action in the transaction that applies it."""

from uuid import UUID

from app.models import ModerationLogEntry, User
from app.models.enums import ModerationAction
from app.unit_of_work import UnitOfWork


def record_action(
    uow: UnitOfWork, moderator: User, action: ModerationAction, *, user_id: UUID, subject_id: UUID
) -> None:
    """`subject_id` is the decided report, photo or attempt, or the user of a lifted suspension."""
    uow.session.add(
        ModerationLogEntry(
            moderator_id=moderator.id, user_id=user_id, action=action, subject_id=subject_id
        )
    )
