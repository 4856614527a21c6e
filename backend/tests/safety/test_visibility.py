"""Each way of being hidden, on each surface on which one member could reach another."""

import pytest

from tests.support.chat import build_message
from tests.support.moderation import post_report
from tests.support.requests import get_json, list_items

HIDING_CAUSES = ["blocked", "blocking", "reported", "suspended", "banned", "deleted"]

# Without a cause, each test shows that its surface does expose a visible member.
pytestmark = pytest.mark.parametrize("cause", [None, *HIDING_CAUSES])


@pytest.fixture
async def viewer(create_member):
    return await create_member(tier="plus")


@pytest.fixture
async def subject(create_member):
    return await create_member()


@pytest.fixture
async def conversation_id(create_match, viewer, subject):
    return await create_match(viewer, subject)


@pytest.fixture
def expected_count(cause):
    return 0 if cause else 1


@pytest.fixture
def expected_status(cause):
    return 404 if cause else 200


@pytest.fixture
def hide_subject(cause, viewer, subject, sanction_member):
    actions = {
        "blocked": lambda: viewer.post("/blocks", json={"blockedId": subject.id}),
        "blocking": lambda: subject.post("/blocks", json={"blockedId": viewer.id}),
        "reported": lambda: post_report(viewer, subject),
        "suspended": lambda: sanction_member(subject, "suspend"),
        "banned": lambda: sanction_member(subject, "ban"),
        "deleted": lambda: subject.delete("/me"),
    }

    async def hide_subject():
        if cause:
            await actions[cause]()

    return hide_subject


@pytest.fixture
async def send_from_open_socket(cause, subject, conversation_id, connect_socket):
    """Send as the subject, on a socket that was opened before they were hidden."""
    socket = await connect_socket(subject)

    async def send_from_open_socket():
        if cause in {"banned", "deleted"}:
            await socket.wait_for_event("disconnect")
        else:
            await socket.call("message:send", build_message(conversation_id))

    return send_from_open_socket


async def test_feed_follows_visibility(viewer, hide_subject, expected_count):
    await hide_subject()

    assert len(await list_items(viewer, "/feed")) == expected_count


async def test_new_picks_follows_visibility(viewer, hide_subject, expected_count):
    await hide_subject()

    assert len(await list_items(viewer, "/picks")) == expected_count


async def test_stored_picks_follows_visibility(viewer, hide_subject, expected_count):
    await viewer.get("/picks")

    await hide_subject()

    assert len(await list_items(viewer, "/picks")) == expected_count


async def test_likes_page_follows_visibility(viewer, subject, hide_subject, expected_count):
    await subject.post("/likes", json={"toUserId": viewer.id})

    await hide_subject()

    page = await get_json(viewer, "/likes")
    assert (len(page["items"]), page["totalCount"]) == (expected_count, expected_count)


async def test_outgoing_like_follows_visibility(viewer, subject, hide_subject, expected_status):
    await hide_subject()

    response = await viewer.post("/likes", json={"toUserId": subject.id})
    assert response.status_code == expected_status


async def test_profile_detail_follows_visibility(viewer, subject, hide_subject, expected_status):
    await hide_subject()

    assert (await viewer.get(f"/profiles/{subject.id}")).status_code == expected_status


async def test_matches_page_follows_visibility(
    viewer, conversation_id, hide_subject, expected_count
):
    await hide_subject()

    assert len(await list_items(viewer, "/matches")) == expected_count


async def test_match_detail_follows_visibility(
    viewer, conversation_id, hide_subject, expected_status
):
    await hide_subject()

    assert (await viewer.get(f"/matches/{conversation_id}")).status_code == expected_status


async def test_unread_count_follows_visibility(
    viewer, subject, conversation_id, send_text, hide_subject, expected_count
):
    await send_text(subject, conversation_id)

    await hide_subject()

    assert (await get_json(viewer, "/matches"))["totalUnreadCount"] == expected_count


async def test_message_history_follows_visibility(
    viewer, conversation_id, hide_subject, expected_status
):
    await hide_subject()

    response = await viewer.get(f"/conversations/{conversation_id}/messages")
    assert response.status_code == expected_status


async def test_outgoing_message_follows_visibility(
    cause, viewer, conversation_id, send_text, hide_subject
):
    await hide_subject()

    error = (await send_text(viewer, conversation_id)).get("error") or {}
    assert error.get("code") == ("not_found" if cause else None)


@pytest.mark.parametrize("event_name", ["message:new", "message:translated"])
async def test_message_event_follows_visibility(
    viewer, hide_subject, send_from_open_socket, run_tasks, get_events, event_name, expected_count
):
    await hide_subject()

    await send_from_open_socket()
    await run_tasks()

    assert len(await get_events(viewer, event_name)) == expected_count


async def test_translation_event_of_earlier_message_follows_visibility(
    viewer, subject, conversation_id, send_text, hide_subject, run_tasks, get_events, expected_count
):
    await send_text(subject, conversation_id)

    await hide_subject()
    await run_tasks()

    assert len(await get_events(viewer, "message:translated")) == expected_count


async def test_like_event_follows_visibility(
    viewer, subject, hide_subject, get_events, expected_count
):
    await hide_subject()

    await subject.post("/likes", json={"toUserId": viewer.id})

    assert len(await get_events(viewer, "like:new")) == expected_count


async def test_match_event_follows_visibility(
    viewer, subject, hide_subject, get_events, expected_count
):
    await viewer.post("/likes", json={"toUserId": subject.id})
    await hide_subject()

    await subject.post("/likes", json={"toUserId": viewer.id})

    assert len(await get_events(viewer, "match:new")) == expected_count


async def test_message_push_follows_visibility(
    viewer, hide_subject, send_from_open_socket, run_tasks, get_pushes, expected_count
):
    await hide_subject()

    await send_from_open_socket()
    await run_tasks()

    assert len(await get_pushes(viewer)) == expected_count


async def test_push_of_earlier_message_follows_visibility(
    viewer, subject, conversation_id, send_text, hide_subject, run_tasks, get_pushes, expected_count
):
    await send_text(subject, conversation_id)

    await hide_subject()
    await run_tasks()

    assert len(await get_pushes(viewer)) == expected_count


async def test_like_push_follows_visibility(
    viewer, subject, hide_subject, run_tasks, get_pushes, expected_count
):
    await hide_subject()

    await subject.post("/likes", json={"toUserId": viewer.id})
    await run_tasks()

    assert len(await get_pushes(viewer)) == expected_count


async def test_match_push_follows_visibility(
    viewer, subject, hide_subject, run_tasks, get_pushes, expected_count
):
    await viewer.post("/likes", json={"toUserId": subject.id})
    await hide_subject()

    await subject.post("/likes", json={"toUserId": viewer.id})
    await run_tasks()

    assert len(await get_pushes(viewer)) == expected_count
