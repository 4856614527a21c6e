from datetime import timedelta
from uuid import UUID

import pytest

from app.clock import get_now
from app.models import Match
from tests.support.requests import get_json, send_like


async def test_new_match_is_announced_to_both_members(mateo, yuki, get_events):
    await send_like(mateo, yuki)

    await send_like(yuki, mateo)

    [mateo_event] = await get_events(mateo, "match:new")
    [yuki_event] = await get_events(yuki, "match:new")
    assert mateo_event["profile"]["userId"] == yuki.id
    assert yuki_event["profile"]["userId"] == mateo.id


async def test_like_comments_open_conversation(mateo, yuki):
    await send_like(mateo, yuki, comment="Me encanta tu sonrisa")

    match = (await send_like(yuki, mateo, comment="ありがとう"))["match"]

    response = await yuki.get(f"/conversations/{match['conversationId']}/messages")
    texts = [message["text"]["originalText"] for message in response.json()["items"]]
    assert texts == ["Me encanta tu sonrisa", "ありがとう"]


async def test_match_shows_translated_last_message(
    mateo, yuki, conversation_id, send_message, run_tasks
):
    await send_message(mateo, "Hola")
    await send_message(mateo, "Adiós")
    await run_tasks()

    response = await yuki.get(f"/matches/{conversation_id}")

    assert response.json()["lastMessage"]["text"]["translatedText"] == "[ja] Adiós"


async def test_matches_are_paged_by_last_activity(
    mateo, yuki, conversation_id, create_member, create_match, send_message
):
    older_id = await create_match(yuki, await create_member())
    newer_id = await create_match(yuki, await create_member())
    await send_message(mateo)

    first_page = await get_json(yuki, "/matches", limit=2)
    second_page = await get_json(yuki, "/matches", limit=2, cursor=first_page["nextCursor"])

    assert [match["id"] for match in first_page["items"]] == [conversation_id, newer_id]
    assert [match["id"] for match in second_page["items"]] == [older_id]
    assert second_page["nextCursor"] is None


async def test_total_unread_count_covers_later_pages(
    mateo, yuki, create_member, create_match, send_message
):
    other_sender = await create_member()
    await send_message(mateo)
    await send_message(other_sender, conversationId=await create_match(yuki, other_sender))

    page = await get_json(yuki, "/matches", limit=1)

    assert page["totalUnreadCount"] == 2


@pytest.mark.parametrize("cause", ["block", "unmatch", "deletion"])
async def test_unread_count_clears_when_match_ends(
    mateo, yuki, conversation_id, send_message, cause
):
    await send_message(mateo)
    end_match = {
        "block": lambda: yuki.post("/blocks", json={"blockedId": mateo.id}),
        "unmatch": lambda: mateo.delete(f"/matches/{conversation_id}"),
        "deletion": lambda: mateo.delete("/me"),
    }[cause]

    (await end_match()).raise_for_status()

    assert (await get_json(yuki, "/matches"))["totalUnreadCount"] == 0


async def test_page_with_translation_misses_takes_at_most_six_statements(
    yuki, create_member, create_match, send_message, sql_statements
):
    for number in range(3):
        partner = await create_member(distance_text=f"Profile {number}")
        match_id = await create_match(yuki, partner)
        await send_message(partner, f"Mensaje {number}", conversationId=match_id)
    sql_statements.clear()

    await get_json(yuki, "/matches")

    assert len(sql_statements) <= 6


async def test_unmatch_removes_match_for_both(mateo, yuki, conversation_id):
    await mateo.delete(f"/matches/{conversation_id}")

    assert (await get_json(mateo, "/matches"))["items"] == []
    assert (await get_json(yuki, "/matches"))["items"] == []


async def test_unmatch_closes_partners_chat(mateo, yuki, conversation_id, connect_socket):
    socket = await connect_socket(yuki)

    await mateo.delete(f"/matches/{conversation_id}")

    assert await socket.wait_for_event("match:ended") == {"id": conversation_id}


async def test_unmatched_member_cannot_send(mateo, yuki, conversation_id, emit_message):
    await yuki.delete(f"/matches/{conversation_id}")

    ack = await emit_message(mateo)

    assert ack["error"]["code"] == "not_found"


@pytest.mark.parametrize("method", ["GET", "DELETE"])
async def test_another_members_match_is_not_found(create_member, conversation_id, method):
    non_participant = await create_member()

    response = await non_participant.request(method, f"/matches/{conversation_id}")

    assert response.status_code == 404


async def test_ended_match_is_listed_without_name_or_photo(mateo, yuki, conversation_id):
    await mateo.delete(f"/matches/{conversation_id}")

    response = await yuki.get("/matches/ended")

    [ended_match] = response.json()["items"]
    assert ended_match["partnerId"] == mateo.id
    assert set(ended_match) == {"id", "partnerId", "createdAt", "endedAt"}


async def test_ended_matches_are_paged_newest_first(yuki, create_member, create_match):
    match_ids = [await create_match(yuki, await create_member()) for _ in range(3)]
    for match_id in match_ids:
        await yuki.delete(f"/matches/{match_id}")

    first_page = (await yuki.get("/matches/ended", params={"limit": 2})).json()
    response = await yuki.get("/matches/ended", params={"cursor": first_page["nextCursor"]})

    ended_matches = first_page["items"] + response.json()["items"]
    assert [match["id"] for match in ended_matches] == match_ids[::-1]


async def test_match_ended_over_thirty_days_ago_is_not_listed(yuki, conversation_id, begin_uow):
    await yuki.delete(f"/matches/{conversation_id}")
    async with begin_uow() as uow:
        match = await uow.session.get_one(Match, UUID(conversation_id))
        match.ended_at = get_now() - timedelta(days=30, minutes=1)

    response = await yuki.get("/matches/ended")

    assert response.json()["items"] == []
