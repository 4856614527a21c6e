"""Boosts. A member is boosted until `User.boost_until`, which includes queued Boosts."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update

from app.clock import get_now
from app.models import BoostActivation, User
from app.services.billing.allowances import get_running_boost_end, lock_allowance, spend_boost
from app.services.safety.visibility import require_active
from app.unit_of_work import UnitOfWork

BOOST_DURATION = timedelta(minutes=60)


async def activate_boost(uow: UnitOfWork, user: User, activation_id: UUID) -> None:
    """Spend one Boost per `activation_id`. It starts now, or when the running one ends."""
    require_active(user)
    allowance = await lock_allowance(uow, user)
    if await uow.session.get(BoostActivation, {"user_id": user.id, "activation_id": activation_id}):
        return

    spend_boost(user, allowance)
    user.boost_until = (get_running_boost_end(user) or get_now()) + BOOST_DURATION
    uow.session.add(BoostActivation(user_id=user.id, activation_id=activation_id))


async def clear_ended_boosts(uow: UnitOfWork) -> None:
    """Keep the partial index on `boost_until` small. A locked row is left for the next run."""
    ended_user_ids = (
        select(User.id)
        .where(User.boost_until <= get_now())
        .with_for_update(key_share=True, skip_locked=True)
    )
    await uow.session.execute(
        update(User).where(User.id.in_(ended_user_ids)).values(boost_until=None)
    )
