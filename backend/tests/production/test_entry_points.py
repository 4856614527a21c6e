import io
import re
from contextlib import AsyncExitStack
from uuid import uuid4

import httpx
import pytest
from PIL import Image
from pydantic_core import to_jsonable_python

from tests.support.members import DEFAULT_PROFILE

MESSAGE_TEXT = "Hola desde Madrid"
PHONES = {"sender": "+34612345678", "recipient": "+819012345678", "moderator": "+4915123456789"}


def get_code(message):
    return re.search(r"\d{6}", message.get_content())[0]


@pytest.fixture
async def sign_in(deployment, smtp_gateway):
    async def create_signed_in_client(phone):
        client = await stack.enter_async_context(httpx.AsyncClient(base_url=deployment.url))
        (await client.post("/auth/phone/code", json={"phone": phone})).raise_for_status()
        body = {"phone": phone, "code": get_code(smtp_gateway.messages[-1])}
        client.token = (await client.post("/auth/phone/verify", json=body)).json()["token"]
        client.headers["Authorization"] = f"Bearer {client.token}"
        client.id = (await client.get("/me")).json()["id"]
        return client

    async with AsyncExitStack() as stack:
        yield create_signed_in_client


async def complete_onboarding(member, language):
    profile = to_jsonable_python(DEFAULT_PROFILE | {"language": language})
    (await member.put("/profile", json=profile)).raise_for_status()
    photo = io.BytesIO()
    Image.linear_gradient("L").save(photo, "JPEG")
    for _ in range(2):
        response = await member.post("/photos", files={"file": photo.getvalue()})
        assert response.json()["moderation"] == "pending"


async def approve_pending_photos(moderator):
    for photo in (await moderator.get("/moderation/photos")).json()["items"]:
        path = f"/moderation/photos/{photo['id']}/decision"
        (await moderator.post(path, json={"approved": True})).raise_for_status()


async def like_first_profile(member):
    [profile] = (await member.get("/feed")).json()["items"]
    return (await member.post("/likes", json={"toUserId": profile["userId"]})).json()["match"]


async def test_members_sign_up_and_chat_on_the_production_entry_points(
    deployment, sign_in, open_socket, smtp_gateway, subtests
):
    sender, recipient, moderator = [await sign_in(phone) for phone in PHONES.values()]
    command = ("app.commands.set_role", PHONES["moderator"], "moderator")
    await (await deployment.start_module(*command)).wait()
    await complete_onboarding(sender, "es")
    await complete_onboarding(recipient, "ja")
    await approve_pending_photos(moderator)
    await like_first_profile(sender)
    match = await like_first_profile(recipient)

    with subtests.test("a message arrives translated"):
        sender_socket = await open_socket(deployment.url, {"token": sender.token})
        recipient_socket = await open_socket(deployment.url, {"token": recipient.token})
        message = {"id": str(uuid4()), "text": MESSAGE_TEXT, "language": "es"}
        await sender_socket.call("message:send", message | {"conversationId": match["id"]})
        event = await recipient_socket.wait_for_event("message:translated")
        assert event["text"]["translatedText"] == f"<ja> {MESSAGE_TEXT}"

    with subtests.test("the development routes are absent"):
        assert (
            await sender.get("/dev/codes", params={"phone": PHONES["sender"]})
        ).status_code == 404

    with subtests.test("an invented transaction id grants nothing"):
        purchase = {"productId": "plus_monthly", "storeTransactionId": "invented"}
        response = await sender.post("/purchases", json=purchase)
        assert (response.status_code, response.json()["code"]) == (503, "billing_unavailable")
        assert (await sender.get("/me")).json()["tier"] == "free"

    with subtests.test("the logs have request ids and no secrets or personal data"):
        request_id = (await sender.get("/me")).headers["X-Request-Id"]
        log = deployment.log_path.read_text()
        private_values = [MESSAGE_TEXT, sender.token, *map(get_code, smtp_gateway.messages)]
        private_values += [phone.removeprefix("+") for phone in PHONES.values()]
        assert request_id in log
        assert "transport=websocket" not in log
        assert [value for value in private_values if re.search(rf"\b{value}\b", log)] == []
