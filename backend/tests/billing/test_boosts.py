import asyncio
from collections import Counter
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from app.models import User
from app.task_names import TaskName
from tests.support.requests import activate_boost, get_allowance, get_json, get_user_ids

NOON = datetime(2026, 3, 10, 12, tzinfo=UTC)


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(NOON, tick=False)


def post_activation(member):
    return member.post("/boosts/activate", json={"activationId": str(uuid4())})


async def test_activation_spends_one_boost_for_60_minutes(create_member):
    account = await activate_boost(await create_member(purchased_boost_balance=1))

    assert account["boostUntil"] == "2026-03-10T13:00:00Z"
    assert account["allowance"]["boostBalance"] == 0


async def test_second_boost_starts_when_first_ends(create_member, time_machine):
    member = await create_member(purchased_boost_balance=2)
    await activate_boost(member)
    time_machine.shift(timedelta(minutes=20))

    account = await activate_boost(member)

    assert account["boostUntil"] == "2026-03-10T14:00:00Z"


async def test_boost_after_ended_boost_starts_now(create_member):
    member = await create_member(purchased_boost_balance=1, boost_until=NOON - timedelta(minutes=5))

    account = await activate_boost(member)

    assert account["boostUntil"] == "2026-03-10T13:00:00Z"


@pytest.mark.parametrize(("elapsed_minutes", "expected_index"), [(59, 0), (60, 1)])
async def test_boost_ranks_first_until_it_ends(
    create_member, time_machine, elapsed_minutes, expected_index
):
    viewer = await create_member()
    await create_member(tier="unlimited")
    boosted = await create_member(purchased_boost_balance=1)
    await activate_boost(boosted)

    time_machine.shift(timedelta(minutes=elapsed_minutes))

    assert (await get_user_ids(viewer, "/feed")).index(boosted.id) == expected_index


async def test_activation_without_balance_is_refused(create_member):
    response = await post_activation(await create_member())

    assert (response.status_code, response.json()["code"]) == (403, "limit")


async def test_suspended_member_cannot_spend_boost(create_member):
    member = await create_member(status="suspended", purchased_boost_balance=1)

    response = await post_activation(member)

    assert (response.status_code, response.json()["code"]) == (403, "account_suspended")


async def test_repeated_activation_id_spends_one_boost(create_member):
    member = await create_member(purchased_boost_balance=3)
    activation_id = str(uuid4())

    await asyncio.gather(*(activate_boost(member, activation_id) for _ in range(5)))

    account = await get_json(member, "/me")
    assert account["boostUntil"] == "2026-03-10T13:00:00Z"
    assert account["allowance"]["boostBalance"] == 2


async def test_parallel_activations_queue_until_balance_is_empty(create_member):
    member = await create_member(purchased_boost_balance=2)

    responses = await asyncio.gather(*(post_activation(member) for _ in range(5)))

    assert Counter(response.status_code for response in responses) == {200: 2, 403: 3}
    assert (await get_json(member, "/me"))["boostUntil"] == "2026-03-10T14:00:00Z"


async def test_monthly_boost_is_spent_before_purchased_boost(create_member, time_machine):
    tier_end = NOON + timedelta(days=1)
    member = await create_member(
        tier="plus", tier_expires_at=tier_end, monthly_boost_balance=1, purchased_boost_balance=1
    )

    await activate_boost(member)

    time_machine.move_to(tier_end)
    assert (await get_allowance(member))["boostBalance"] == 1


async def test_beat_task_clears_only_ended_boosts(create_member, run_task, begin_uow):
    await create_member(boost_until=NOON)
    boosted = await create_member(boost_until=NOON + timedelta(minutes=1))

    await run_task(TaskName.CLEAR_ENDED_BOOSTS)

    async with begin_uow() as uow:
        user_ids = await uow.session.scalars(select(User.id).where(User.boost_until.is_not(None)))
    assert user_ids.all() == [boosted.user_id]
