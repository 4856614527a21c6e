import asyncio
from collections import Counter
from datetime import UTC, datetime, timedelta

import pytest

from tests.support.moderation import post_report
from tests.support.requests import (
    get_allowance,
    get_json,
    get_user_ids,
    send_like,
    send_pass,
    set_time_zone,
)

NOON = datetime(2026, 3, 10, 12, tzinfo=UTC)


async def count_parallel_like_statuses(sender, recipients, **fields):
    responses = await asyncio.gather(
        *(sender.post("/likes", json={"toUserId": member.id, **fields}) for member in recipients)
    )
    return Counter(response.status_code for response in responses)


@pytest.mark.parametrize(("tier", "expected"), [("free", 9), ("plus", 49), ("unlimited", None)])
async def test_like_counts_against_limit_of_tier(create_member, tier, expected):
    sender = await create_member(tier=tier)

    await send_like(sender, await create_member())

    assert (await get_allowance(sender))["likesRemaining"] == expected


async def test_like_past_daily_limit_is_refused(create_member):
    sender, recipient = await create_member(likes_used_today=10), await create_member()

    response = await sender.post("/likes", json={"toUserId": recipient.id})

    assert (response.status_code, response.json()["code"]) == (403, "limit")
    assert (await get_json(recipient, "/likes"))["totalCount"] == 0


async def test_unlimited_member_has_no_daily_limit(create_member):
    sender = await create_member(tier="unlimited", likes_used_today=5000)

    assert await send_like(sender, await create_member()) == {"match": None}


async def test_30_parallel_likes_from_free_member_create_exactly_10(create_member):
    sender = await create_member()
    recipients = [await create_member() for _ in range(30)]

    statuses = await count_parallel_like_statuses(sender, recipients)

    assert statuses == {200: 10, 403: 20}
    assert len(await get_user_ids(sender, "/feed", limit=30)) == 20


async def test_last_like_of_day_can_be_repeated(create_member):
    sender, recipient = await create_member(likes_used_today=9), await create_member()
    await send_like(sender, recipient)

    assert await send_like(sender, recipient) == {"match": None}


@pytest.mark.parametrize(("utc_time", "expected"), [("14:59", 0), ("15:00", 10)])
async def test_likes_reset_at_local_midnight(create_member, time_machine, utc_time, expected):
    time_machine.move_to(NOON)
    member = await create_member(time_zone="Asia/Tokyo", likes_used_today=10)

    time_machine.move_to(datetime.fromisoformat(f"2026-03-10T{utc_time}Z"))

    assert (await get_allowance(member))["likesRemaining"] == expected


async def test_likes_reset_once_on_day_without_midnight(create_member, time_machine):
    time_machine.move_to(datetime(2026, 9, 5, 12, tzinfo=UTC))
    sender = await create_member(time_zone="America/Santiago", likes_used_today=10)
    assert (await get_allowance(sender))["likesResetAt"] == "2026-09-06T04:00:00Z"

    time_machine.move_to(datetime(2026, 9, 6, 4, tzinfo=UTC))
    await send_like(sender, await create_member())

    allowance = await get_allowance(sender)
    assert (allowance["likesRemaining"], allowance["likesResetAt"]) == (9, "2026-09-07T03:00:00Z")


async def test_first_day_of_new_member_ends_at_next_midnight(create_member, time_machine):
    time_machine.move_to(NOON)
    sender = await create_member(time_zone="Asia/Tokyo", likes_reset_at=None)

    await send_like(sender, await create_member())

    assert (await get_allowance(sender))["likesResetAt"] == "2026-03-10T15:00:00Z"


async def test_time_zone_edit_gives_no_extra_likes(create_member, time_machine):
    time_machine.move_to(NOON)
    member = await create_member(time_zone="UTC", likes_used_today=10)

    await set_time_zone(member, "Asia/Tokyo")
    time_machine.shift(timedelta(hours=4))

    assert (await get_allowance(member))["likesRemaining"] == 0


async def test_time_zone_edit_before_first_like_keeps_next_reset(create_member, time_machine):
    time_machine.move_to(NOON)
    member = await create_member(time_zone="UTC", likes_reset_at=NOON - timedelta(days=3))

    await set_time_zone(member, "Asia/Tokyo")

    assert (await get_allowance(member))["likesResetAt"] == "2026-03-11T00:00:00Z"


async def test_day_after_time_zone_edit_is_not_shortened(create_member, time_machine):
    time_machine.move_to(NOON)
    member = await create_member(time_zone="Europe/Madrid")
    await set_time_zone(member, "Europe/Lisbon")

    time_machine.move_to(NOON.replace(hour=23, minute=30))

    assert (await get_allowance(member))["likesResetAt"] == "2026-03-12T00:00:00Z"


async def test_priority_like_uses_its_balance_and_no_daily_like(create_member):
    sender = await create_member(priority_like_balance=2)

    await send_like(sender, await create_member(), priority=True)

    allowance = await get_allowance(sender)
    assert (allowance["priorityLikeBalance"], allowance["likesRemaining"]) == (1, 10)


async def test_priority_like_is_allowed_past_daily_limit(create_member):
    sender = await create_member(priority_like_balance=1, likes_used_today=10)

    assert await send_like(sender, await create_member(), priority=True) == {"match": None}


async def test_priority_like_without_balance_is_refused(create_member):
    sender, recipient = await create_member(), await create_member()

    response = await sender.post("/likes", json={"toUserId": recipient.id, "priority": True})

    assert (response.status_code, response.json()["code"]) == (403, "limit")


async def test_parallel_priority_likes_never_exceed_balance(create_member):
    sender = await create_member(priority_like_balance=3)
    recipients = [await create_member() for _ in range(8)]

    statuses = await count_parallel_like_statuses(sender, recipients, priority=True)

    assert statuses == {200: 3, 403: 5}


@pytest.mark.parametrize("exclude_sender", [send_pass, post_report])
async def test_undelivered_like_is_charged(create_member, exclude_sender):
    sender, recipient = await create_member(), await create_member()
    await exclude_sender(recipient, sender)

    await send_like(sender, recipient)

    assert (await get_allowance(sender))["likesRemaining"] == 9
