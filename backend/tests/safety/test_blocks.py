from uuid import uuid4

import pytest

from tests.support.requests import list_every_page, list_items


@pytest.fixture
async def member(create_member):
    return await create_member()


async def block_member(blocker, blocked):
    return await blocker.post("/blocks", json={"blockedId": blocked.id})


async def test_block_closes_chat_without_stating_the_cause(
    member, create_member, create_match, get_events
):
    partner = await create_member()
    match_id = await create_match(member, partner)

    await block_member(member, partner)

    assert await get_events(partner, "match:ended") == [{"id": match_id}]


async def test_blocked_list_is_paged_newest_first(member, create_member):
    for name in ("Ana", "Ben", "Cleo"):
        await block_member(member, await create_member(name=name))

    blocks = await list_every_page(member, "/blocks")

    assert [block["name"] for block in blocks] == ["Cleo", "Ben", "Ana"]


async def test_repeated_block_succeeds(member, create_member):
    other_member = await create_member()
    await block_member(member, other_member)

    assert (await block_member(member, other_member)).status_code == 204


async def test_blocked_member_does_not_see_the_block(member, create_member):
    other_member = await create_member()

    await block_member(member, other_member)

    assert await list_items(other_member, "/blocks") == []


async def test_deleted_member_leaves_blocked_list(member, create_member):
    other_member = await create_member()
    await block_member(member, other_member)

    await other_member.delete("/me")

    assert await list_items(member, "/blocks") == []


async def test_unblock_shows_profile_again(member, create_member):
    other_member = await create_member()
    await block_member(member, other_member)

    await member.delete(f"/blocks/{other_member.id}")

    assert (await member.get(f"/profiles/{other_member.id}")).status_code == 200


async def test_unblock_does_not_restore_match(member, create_member, create_match):
    partner = await create_member()
    await create_match(member, partner)
    await block_member(member, partner)

    await member.delete(f"/blocks/{partner.id}")

    assert await list_items(member, "/matches") == []


async def test_blocked_member_cannot_remove_the_block(member, create_member):
    other_member = await create_member()
    await block_member(member, other_member)

    await other_member.delete(f"/blocks/{member.id}")

    assert (await other_member.get(f"/profiles/{member.id}")).status_code == 404


async def test_blocking_oneself_is_refused(member):
    response = await block_member(member, member)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["blockedId"])


async def test_blocking_unknown_member_is_not_found(member):
    assert (await member.post("/blocks", json={"blockedId": str(uuid4())})).status_code == 404
