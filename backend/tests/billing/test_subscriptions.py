from datetime import UTC, datetime, timedelta
from unittest.mock import AsyncMock

import pytest

from app.adapters import VerifiedTransaction
from app.models.enums import ProductId
from app.task_names import TaskName
from tests.support.requests import (
    activate_boost,
    get_allowance,
    get_json,
    get_user_ids,
    purchase_product,
)

NOW = datetime(2026, 3, 1, 12, tzinfo=UTC)
TOMORROW = NOW + timedelta(days=1)


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def set_plus_expiry(adapters, monkeypatch):
    """Make the store confirm every transaction as a Plus subscription that ends at `expires_at`."""

    def set_expiry(expires_at):
        transaction = VerifiedTransaction(ProductId.PLUS_MONTHLY, NOW, expires_at)
        verify_transaction = AsyncMock(return_value=transaction)
        monkeypatch.setattr(adapters.purchase_verifier, "verify_transaction", verify_transaction)

    return set_expiry


@pytest.fixture
def end_subscription_month(time_machine, run_task, run_tasks):
    async def end_subscription_month():
        time_machine.move_to(TOMORROW)
        await run_task(TaskName.EXPIRE_SUBSCRIPTIONS)
        await run_tasks()

    return end_subscription_month


@pytest.fixture
async def subscriber(create_member, set_plus_expiry):
    """A member whose purchased month of Plus ends at `TOMORROW`."""
    member = await create_member()
    set_plus_expiry(TOMORROW)
    await purchase_product(member, "plus_monthly")
    return member


@pytest.mark.parametrize("tier", ["plus", "unlimited"])
async def test_subscription_sets_tier_until_stores_end_date(create_member, tier):
    account = await purchase_product(await create_member(), f"{tier}_monthly")

    assert (account["tier"], account["tierExpiresAt"]) == (tier, "2026-03-31T12:00:00Z")


@pytest.mark.parametrize(("tier", "expected_balance"), [("plus", 1), ("unlimited", 4)])
async def test_subscription_grants_monthly_boosts(create_member, tier, expected_balance):
    account = await purchase_product(await create_member(), f"{tier}_monthly")

    assert account["allowance"]["boostBalance"] == expected_balance


async def test_plus_raises_like_limit_on_same_day(create_member):
    account = await purchase_product(await create_member(likes_used_today=10), "plus_monthly")

    assert account["allowance"]["likesRemaining"] == 40


async def test_upgrade_replaces_tier_and_its_monthly_boosts(create_member):
    member = await create_member(tier="plus", monthly_boost_balance=1)

    account = await purchase_product(member, "unlimited_monthly")

    assert (account["tier"], account["allowance"]["boostBalance"]) == ("unlimited", 4)


async def test_lower_tier_does_not_replace_running_tier(create_member):
    member = await create_member(tier="unlimited", tier_expires_at=TOMORROW)

    account = await purchase_product(member, "plus_monthly")

    assert (account["tier"], account["tierExpiresAt"]) == ("unlimited", "2026-03-02T12:00:00Z")


async def test_lower_tier_starts_when_higher_tier_ends(create_member, time_machine, run_task):
    member = await create_member(tier="unlimited", tier_expires_at=TOMORROW)
    await purchase_product(member, "plus_monthly")
    time_machine.move_to(TOMORROW)

    await run_task(TaskName.EXPIRE_SUBSCRIPTIONS)

    assert (await get_json(member, "/me"))["tier"] == "plus"


@pytest.mark.parametrize("unused_count", [0, 3, 4])
async def test_renewal_refills_monthly_boosts_without_accumulation(create_member, unused_count):
    member = await create_member(
        tier="unlimited", tier_expires_at=TOMORROW, monthly_boost_balance=unused_count
    )

    account = await purchase_product(member, "unlimited_monthly")

    assert account["allowance"]["boostBalance"] == 4


async def test_restore_does_not_refill_monthly_boosts(create_member, time_machine):
    member = await create_member()
    await purchase_product(member, "plus_monthly", "transaction-1")
    await activate_boost(member)
    time_machine.move_to(TOMORROW)

    account = await purchase_product(member, "plus_monthly", "transaction-1")

    assert account["allowance"]["boostBalance"] == 0


async def test_restore_applies_renewal_by_store(create_member, set_plus_expiry):
    member = await create_member()
    await purchase_product(member, "plus_monthly", "transaction-1")
    set_plus_expiry(NOW.replace(month=5))

    account = await purchase_product(member, "plus_monthly", "transaction-1")

    assert account["tierExpiresAt"] == "2026-05-01T12:00:00Z"


async def test_renewal_by_store_applies_without_restore(
    subscriber, set_plus_expiry, end_subscription_month
):
    set_plus_expiry(NOW.replace(month=4))

    await end_subscription_month()

    account = await get_json(subscriber, "/me")
    assert (account["tier"], account["tierExpiresAt"]) == ("plus", "2026-04-01T12:00:00Z")


async def test_subscription_without_renewal_ends(subscriber, end_subscription_month):
    await end_subscription_month()

    assert (await get_json(subscriber, "/me"))["tier"] == "free"


async def test_refunded_subscription_is_not_renewed(subscriber, adapters, end_subscription_month):
    adapters.purchase_verifier.verify_transaction.return_value = None

    await end_subscription_month()

    assert (await get_json(subscriber, "/me"))["tier"] == "free"


async def test_restore_of_ended_subscription_grants_nothing(create_member, set_plus_expiry):
    set_plus_expiry(NOW - timedelta(days=1))

    account = await purchase_product(await create_member(), "plus_monthly")

    assert (account["tier"], account["tierExpiresAt"]) == ("free", None)


async def test_ended_subscription_grants_nothing_before_expiry_task(create_member):
    member = await create_member(tier="unlimited", tier_expires_at=NOW, monthly_boost_balance=4)

    allowance = await get_allowance(member)

    assert (allowance["likesRemaining"], allowance["boostBalance"]) == (10, 0)


async def test_ended_subscription_has_no_end_date_before_expiry_task(create_member):
    member = await create_member(tier="plus", tier_expires_at=NOW)

    account = await get_json(member, "/me")

    assert (account["tier"], account["tierExpiresAt"]) == ("free", None)


async def test_expiry_task_removes_feed_rank_of_ended_tier_only(create_member, run_task):
    viewer = await create_member()
    free_member = await create_member()
    yesterday = NOW - timedelta(days=1)
    expired = await create_member(tier="unlimited", tier_expires_at=NOW, last_active_at=yesterday)
    subscribed = await create_member(tier="unlimited", last_active_at=yesterday)

    await run_task(TaskName.EXPIRE_SUBSCRIPTIONS)

    assert await get_user_ids(viewer, "/feed") == [subscribed.id, free_member.id, expired.id]


async def test_expiry_task_notifies_member_once(create_member, run_task, get_events):
    member = await create_member(tier="plus", tier_expires_at=NOW)

    await run_task(TaskName.EXPIRE_SUBSCRIPTIONS)
    await run_task(TaskName.EXPIRE_SUBSCRIPTIONS)

    assert await get_events(member, "account:updated") == [{}]


async def test_purchased_boost_survives_monthly_grant(create_member):
    member = await create_member()
    await purchase_product(member, "boosts_1")

    account = await purchase_product(member, "unlimited_monthly")

    assert account["allowance"]["boostBalance"] == 5


async def test_purchased_boost_survives_end_of_subscription(create_member, time_machine, run_task):
    member = await create_member(tier="plus", tier_expires_at=TOMORROW, monthly_boost_balance=1)
    await purchase_product(member, "boosts_1")
    time_machine.move_to(TOMORROW)

    await run_task(TaskName.EXPIRE_SUBSCRIPTIONS)

    assert (await get_allowance(member))["boostBalance"] == 1
