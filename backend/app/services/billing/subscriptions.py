"""Paid tiers. The store decides when a subscription month ends; each new month refills Boosts."""

from datetime import datetime

from sqlalchemy import select

from app.clock import get_now
from app.models import Allowance, Purchase, User
from app.models.enums import ProductId, Tier
from app.schemas.events import AccountUpdatedEvent
from app.services.billing.allowances import get_effective_tier
from app.task_names import TaskName
from app.unit_of_work import UnitOfWork

SUBSCRIPTION_TIERS = {
    ProductId.PLUS_MONTHLY: Tier.PLUS,
    ProductId.UNLIMITED_MONTHLY: Tier.UNLIMITED,
}
MONTHLY_BOOST_COUNTS = {Tier.PLUS: 1, Tier.UNLIMITED: 4}
TIER_RANKS = {Tier.FREE: 0, Tier.PLUS: 1, Tier.UNLIMITED: 2}
EXPIRY_BATCH_SIZE = 500


def start_subscription_month(
    user: User, allowance: Allowance, product_id: ProductId, expires_at: datetime | None
) -> None:
    """Apply a first month, an upgrade or a renewal.

    A month that has ended or is already covered changes nothing. A month of a lower tier waits
    for `expire_subscriptions`.
    """
    now = get_now()
    tier = SUBSCRIPTION_TIERS[product_id]
    current_plan = (TIER_RANKS[get_effective_tier(user)], user.tier_expires_at or now)
    if expires_at is None or expires_at <= now or (TIER_RANKS[tier], expires_at) <= current_plan:
        return

    user.tier = tier
    user.tier_expires_at = expires_at
    allowance.monthly_boost_balance = MONTHLY_BOOST_COUNTS[tier]
    allowance.monthly_boost_granted_at = now


async def expire_subscriptions(uow: UnitOfWork) -> None:
    """Move each member whose tier has ended to their best unexpired purchase, or else to free."""
    now = get_now()
    result = await uow.session.execute(
        select(User, Allowance)
        .join(Allowance)
        .where(User.tier_expires_at <= now)
        .order_by(User.tier_expires_at)
        .limit(EXPIRY_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    for user, allowance in result.all():
        ended_at = user.tier_expires_at
        user.tier, user.tier_expires_at = Tier.FREE, None
        allowance.monthly_boost_balance = 0
        purchases = await uow.session.scalars(
            select(Purchase).where(Purchase.user_id == user.id, Purchase.expires_at >= ended_at)
        )
        for purchase in purchases:
            if purchase.expires_at == ended_at:
                uow.enqueue_task(TaskName.RENEW_SUBSCRIPTION, purchase_id=purchase.id)
            else:
                start_subscription_month(user, allowance, purchase.product_id, purchase.expires_at)
        uow.emit_event(user.id, AccountUpdatedEvent())
