from datetime import timedelta
from unittest.mock import AsyncMock
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest

from app.adapters import AdapterError
from app.clock import get_now
from app.localization import get_text
from app.task_names import TaskName

ALL_ENABLED = {"likes": True, "matches": True, "messages": True, "quietHours": True}


@pytest.fixture
def deliver_pushes(run_tasks, get_pushes):
    async def deliver_pushes(member):
        await run_tasks()
        return await get_pushes(member)

    return deliver_pushes


async def test_message_push_opens_conversation(
    mateo, yuki, conversation_id, send_message, deliver_pushes
):
    await send_message(mateo)

    [push] = await deliver_pushes(yuki)
    assert push.data == {"kind": "message", "conversationId": conversation_id}


async def test_push_is_in_recipients_language(mateo, yuki, send_message, deliver_pushes):
    await send_message(mateo)

    [push] = await deliver_pushes(yuki)
    assert (push.title, push.body) == ("Mateo", get_text("ja", "push.messageBody"))


async def test_sender_gets_no_push(mateo, send_message, deliver_pushes):
    await send_message(mateo)

    assert await deliver_pushes(mateo) == []


async def test_like_push_identifies_no_sender(mateo, yuki, deliver_pushes):
    await mateo.post("/likes", json={"toUserId": yuki.id})

    [push] = await deliver_pushes(yuki)
    assert push.data == {"kind": "like"}
    assert "Mateo" not in push.title + push.body


async def test_match_push_goes_to_member_who_liked_first(mateo, yuki, deliver_pushes):
    await mateo.post("/likes", json={"toUserId": yuki.id})

    response = await yuki.post("/likes", json={"toUserId": mateo.id})

    [push] = await deliver_pushes(mateo)
    assert push.data == {"kind": "match", "conversationId": response.json()["match"]["id"]}


@pytest.mark.parametrize(
    ("disabled_setting", "expected_kinds"),
    [
        ("likes", {"match", "message"}),
        ("matches", {"like", "message"}),
        ("messages", {"like", "match"}),
    ],
)
async def test_setting_disables_only_its_kind(
    mateo, yuki, create_member, send_message, deliver_pushes, disabled_setting, expected_kinds
):
    await yuki.patch("/me", json={"notifications": ALL_ENABLED | {disabled_setting: False}})
    like_sender, new_partner = await create_member(), await create_member()

    await like_sender.post("/likes", json={"toUserId": yuki.id})
    await yuki.post("/likes", json={"toUserId": new_partner.id})
    await new_partner.post("/likes", json={"toUserId": yuki.id})
    await send_message(mateo)

    assert {push.data["kind"] for push in await deliver_pushes(yuki)} == expected_kinds


@pytest.mark.parametrize(
    ("local_hour", "quiet_hours", "expected_silent"),
    [(3, True, True), (12, True, False), (3, False, False)],
)
async def test_push_is_silent_only_in_quiet_hours(
    mateo,
    yuki,
    send_message,
    deliver_pushes,
    time_machine,
    local_hour,
    quiet_hours,
    expected_silent,
):
    notifications = ALL_ENABLED | {"quietHours": quiet_hours}
    await yuki.patch("/me", json={"timeZone": "Asia/Tokyo", "notifications": notifications})
    tomorrow = get_now().astimezone(ZoneInfo("Asia/Tokyo")) + timedelta(days=1)
    time_machine.move_to(tomorrow.replace(hour=local_hour).timestamp())

    await send_message(mateo)

    [push] = await deliver_pushes(yuki)
    assert push.silent is expected_silent


async def test_queued_push_is_dropped_after_unmatch(
    mateo, yuki, conversation_id, send_message, deliver_pushes
):
    await send_message(mateo)

    await yuki.delete(f"/matches/{conversation_id}")

    assert await deliver_pushes(yuki) == []


async def test_queued_like_push_is_dropped_after_block(mateo, yuki, deliver_pushes):
    await mateo.post("/likes", json={"toUserId": yuki.id})

    await yuki.post("/blocks", json={"blockedId": mateo.id})

    assert await deliver_pushes(yuki) == []


async def test_signed_out_device_gets_no_push(mateo, yuki, send_message, deliver_pushes):
    await yuki.post("/auth/sign-out")

    await send_message(mateo)

    assert await deliver_pushes(yuki) == []


@pytest.fixture
def send_like_batch(mateo, run_task):
    async def send_like_batch(*recipient_ids):
        request = {"kind": "like", "sender_id": mateo.id, "conversation_id": None}
        batch = [request | {"recipient_id": recipient_id} for recipient_id in recipient_ids]
        await run_task(TaskName.SEND_NOTIFICATIONS, batch=batch)

    return send_like_batch


async def test_batch_gives_one_push_for_each_request(
    yuki, create_member, send_like_batch, get_pushes
):
    other_recipient = await create_member()

    await send_like_batch(yuki.id, other_recipient.id, yuki.id)

    assert [len(await get_pushes(member)) for member in (yuki, other_recipient)] == [2, 1]


async def test_erased_recipient_does_not_stop_the_batch(yuki, send_like_batch, get_pushes):
    await send_like_batch(uuid4(), yuki.id)

    assert len(await get_pushes(yuki)) == 1


async def test_failed_push_does_not_stop_the_batch(yuki, send_like_batch, adapters, monkeypatch):
    send_notification = AsyncMock(side_effect=[AdapterError("Unavailable"), None])
    monkeypatch.setattr(adapters.push_sender, "send_notification", send_notification)

    await send_like_batch(yuki.id, yuki.id)

    assert send_notification.await_count == 2
