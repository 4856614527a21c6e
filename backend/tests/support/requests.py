"""Requests that tests of several areas make."""

from uuid import uuid4

import pytest

from dev.fakes import get_sent_code


async def get_json(member, url, **params):
    return (await member.get(url, params=params)).raise_for_status().json()


async def list_items(member, url):
    return (await get_json(member, url))["items"]


async def list_every_page(member, url):
    """Return the items of a list that is read one item per page."""
    page = await get_json(member, url, limit=1)
    items = page["items"]
    while page["nextCursor"]:
        page = await get_json(member, url, limit=1, cursor=page["nextCursor"])
        items += page["items"]
    return items


@pytest.fixture
def send_text(connect_socket):
    """Send a Spanish message on a new socket, and return the acknowledgement."""

    async def send(sender, conversation_id, text="Hola"):
        socket = await connect_socket(sender)
        return await socket.call("message:send", build_message(conversation_id, text))

    return send


def build_message(conversation_id, text="Hola"):
    return {"id": str(uuid4()), "conversationId": conversation_id, "text": text, "language": "es"}


@pytest.fixture
def sign_in_by_phone(client, runtime):
    """Sign `client` in with a new code, and return the response to its verification."""

    async def sign_in(phone):
        (await client.post("/auth/phone/code", json={"phone": phone})).raise_for_status()
        code = await get_sent_code(runtime.redis, phone)
        response = await client.post("/auth/phone/verify", json={"phone": phone, "code": code})
        if response.is_success:
            client.headers["Authorization"] = f"Bearer {response.json()['token']}"
        return response

    return sign_in
