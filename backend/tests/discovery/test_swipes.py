import asyncio
from uuid import uuid4

import pytest

from tests.support.requests import get_allowance, get_json, send_like, send_pass


async def test_unreciprocated_like_gives_no_match(create_member):
    assert await send_like(await create_member(), await create_member()) == {"match": None}


async def test_mutual_like_returns_match_with_partners_profile(create_member):
    first, second = await create_member(), await create_member()
    await send_like(first, second)

    result = await send_like(second, first)

    assert result["match"]["profile"]["userId"] == first.id


async def test_simultaneous_mutual_likes_create_one_match(create_member):
    member = await create_member()
    partners = [await create_member() for _ in range(10)]

    for partner in partners:
        await asyncio.gather(send_like(member, partner), send_like(partner, member))

    matches = (await get_json(member, "/matches"))["items"]
    matched_ids = [match["profile"]["userId"] for match in matches]
    assert sorted(matched_ids) == sorted(partner.id for partner in partners)


async def test_like_back_matches_after_sender_narrows_age_range(create_member):
    first, second = await create_member(), await create_member()
    await send_like(first, second)
    preferences = {"countries": ["ES"], "ageMin": 18, "ageMax": 19, "genders": ["woman"]}
    (await first.put("/preferences", json=preferences)).raise_for_status()

    result = await send_like(second, first)

    assert result["match"] is not None


async def test_like_after_own_pass_still_matches(create_member):
    first, second = await create_member(), await create_member()
    await send_like(first, second)
    await send_pass(second, first)

    result = await send_like(second, first)

    assert result["match"] is not None


async def test_repeated_likes_return_their_first_results(create_member):
    first, second = await create_member(), await create_member()
    first_results = [await send_like(first, second), await send_like(second, first)]

    assert [await send_like(first, second), await send_like(second, first)] == first_results


async def test_like_repeated_in_parallel_is_charged_once(create_member):
    sender, recipient = await create_member(), await create_member()

    await asyncio.gather(*(send_like(sender, recipient) for _ in range(5)))

    assert (await get_allowance(sender))["likesRemaining"] == 9


async def test_repeated_like_does_not_reopen_ended_match(create_member, create_match):
    first, second = await create_member(), await create_member()
    await first.delete(f"/matches/{await create_match(first, second)}")

    await send_like(second, first)

    assert (await get_json(second, "/matches"))["items"] == []


@pytest.mark.parametrize("path", ["/likes", "/passes"])
async def test_swipe_on_unknown_member_is_not_found(create_member, path):
    sender = await create_member()

    response = await sender.post(path, json={"toUserId": str(uuid4())})

    assert response.status_code == 404


@pytest.mark.parametrize("path", ["/likes", "/passes"])
async def test_swipe_on_self_is_refused(create_member, path):
    sender = await create_member()

    response = await sender.post(path, json={"toUserId": sender.id})

    assert response.status_code == 422
    assert list(response.json()["fields"]) == ["toUserId"]


async def test_repeated_pass_succeeds(create_member):
    sender, recipient = await create_member(), await create_member()
    await send_pass(sender, recipient)

    response = await sender.post("/passes", json={"toUserId": recipient.id})

    assert response.status_code == 204


async def test_suspended_member_cannot_like(create_member):
    sender, recipient = await create_member(status="suspended"), await create_member()

    response = await sender.post("/likes", json={"toUserId": recipient.id})

    assert (response.status_code, response.json()["code"]) == (403, "account_suspended")


@pytest.mark.parametrize(
    ("comment", "expected_status"),
    [("🌷" * 200, 200), ("🌷" * 201, 422), (" \n", 422), ("a\0b", 422)],
    ids=["200 emoji", "201 emoji", "whitespace", "NUL"],
)
async def test_comment_is_validated(create_member, comment, expected_status):
    sender, recipient = await create_member(), await create_member()

    response = await sender.post("/likes", json={"toUserId": recipient.id, "comment": comment})

    assert response.status_code == expected_status
