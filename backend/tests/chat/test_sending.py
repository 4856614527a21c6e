import asyncio
from uuid import uuid4

import pytest

from tests.support.chat import build_message
from tests.support.requests import get_json


async def test_recipient_receives_message_on_socket(mateo, yuki, connect_socket, send_message):
    socket = await connect_socket(yuki)

    message = await send_message(mateo, "Hola")

    assert await socket.wait_for_event("message:new") == message


async def test_second_device_of_sender_receives_message(mateo, connect_socket, send_message):
    second_device = await connect_socket(mateo)

    message = await send_message(mateo)

    assert await second_device.wait_for_event("message:new") == message


async def test_repeated_id_returns_first_result(mateo, send_message):
    message = await send_message(mateo, "Hola")

    assert await send_message(mateo, "Adiós", id=message["id"]) == message


async def test_repeated_id_counts_one_unread(mateo, yuki, send_message):
    message = await send_message(mateo)

    await send_message(mateo, id=message["id"])

    assert (await get_json(yuki, "/matches"))["totalUnreadCount"] == 1


async def test_repeated_id_emits_one_event(mateo, yuki, send_message, get_events):
    message = await send_message(mateo)

    await send_message(mateo, id=message["id"])

    assert len(await get_events(yuki, "message:new")) == 1


async def test_parallel_repeats_leave_no_gap(mateo, yuki, send_message, list_messages):
    message_id = str(uuid4())

    await asyncio.gather(*(send_message(mateo, id=message_id) for _ in range(5)))
    await send_message(mateo)

    assert [message["sequence"] for message in await list_messages(yuki)] == [1, 2]


async def test_parallel_messages_get_consecutive_sequences(mateo, yuki, send_message):
    messages = await asyncio.gather(*(send_message(sender) for sender in [mateo, yuki] * 6))

    assert sorted(message["sequence"] for message in messages) == list(range(1, 13))


async def test_id_of_another_members_message_is_refused(mateo, yuki, send_message, emit_message):
    message = await send_message(mateo)

    ack = await emit_message(yuki, id=message["id"])

    assert list(ack["error"]["fields"]) == ["id"]


@pytest.mark.parametrize("text", ["<b>hi</b>", "🌷" * 2000], ids=["markup", "longest"])
async def test_text_is_stored_as_typed(mateo, yuki, send_message, list_messages, text):
    await send_message(mateo, text)

    [message] = await list_messages(yuki)
    assert message["text"]["originalText"] == text


@pytest.mark.parametrize("text", [" \n\u3000", "a\0b", "🌷" * 2001], ids=["blank", "nul", "long"])
async def test_invalid_text_is_refused(mateo, emit_message, text):
    ack = await emit_message(mateo, text)

    assert list(ack["error"]["fields"]) == ["text"]


async def test_non_participant_cannot_send(create_member, emit_message):
    ack = await emit_message(await create_member())

    assert ack["error"]["code"] == "not_found"


async def test_suspended_member_cannot_send(yuki, create_member, create_match, emit_message):
    sender = await create_member(status="suspended")

    ack = await emit_message(sender, conversationId=await create_match(sender, yuki))

    assert ack["error"]["code"] == "account_suspended"


async def test_blocked_member_cannot_send_on_open_socket(
    mateo, yuki, connect_socket, conversation_id, get_events, run_tasks
):
    socket = await connect_socket(mateo)
    (await yuki.post("/blocks", json={"blockedId": mateo.id})).raise_for_status()

    ack = await socket.call("message:send", build_message(conversation_id))

    assert ack["error"]["code"] == "not_found"
    assert await get_events(yuki, "message:new") == []
    assert await run_tasks() == []


async def test_message_to_reporter_is_acknowledged_but_not_delivered(
    mateo, yuki, send_message, get_events, run_tasks
):
    report = {"reportedId": mateo.id, "context": "chat", "reason": "scam"}
    (await yuki.post("/reports", json=report)).raise_for_status()

    await send_message(mateo)
    await run_tasks()

    assert await get_events(yuki, "message:new") == []
    assert await get_events(yuki, "message:translated") == []


async def test_message_past_rate_limit_is_refused(
    mateo, send_message, emit_message, settings, monkeypatch
):
    monkeypatch.setattr(settings, "message_rate_limit", "1/hour")
    await send_message(mateo)

    ack = await emit_message(mateo)

    assert ack["error"]["code"] == "rate_limited"


async def test_payment_details_warn_recipient(mateo, yuki, send_message, get_events, list_messages):
    await send_message(mateo, "Mi cuenta: ES91 2100 0418 4502 0005 1332")

    [event] = await get_events(yuki, "message:new")
    [message] = await list_messages(yuki)
    assert event["scamWarning"]
    assert message["scamWarning"]


async def test_payment_details_do_not_warn_sender(mateo, send_message, list_messages):
    sent_message = await send_message(mateo, "Mi cuenta: ES91 2100 0418 4502 0005 1332")

    [message] = await list_messages(mateo)
    assert not sent_message["scamWarning"]
    assert not message["scamWarning"]
