"""Requests that tests of several areas make."""

from uuid import uuid4

import pytest

from dev.fakes import get_sent_code


async def get_json(member, url, **params):
    return (await member.get(url, params=params)).raise_for_status().json()


async def list_items(member, url):
    return (await get_json(member, url))["items"]


async def list_every_page(member, url, limit=1):
    page = await get_json(member, url, limit=limit)
    items = page["items"]
    while page["nextCursor"]:
        page = await get_json(member, url, limit=limit, cursor=page["nextCursor"])
        items += page["items"]
    return items


async def get_allowance(member):
    return (await get_json(member, "/me"))["allowance"]


async def get_user_ids(member, url, **params):
    page = await get_json(member, url, **params)
    return [profile["userId"] for profile in page["items"]]


async def send_like(sender, recipient, **fields):
    response = await sender.post("/likes", json={"toUserId": recipient.id, **fields})
    return response.raise_for_status().json()


async def send_pass(sender, recipient):
    response = await sender.post("/passes", json={"toUserId": recipient.id})
    response.raise_for_status()


async def set_time_zone(member, time_zone):
    response = await member.patch("/me", json={"timeZone": time_zone})
    response.raise_for_status()


async def purchase_product(member, product_id, transaction_id=None):
    body = {"productId": product_id, "storeTransactionId": transaction_id or str(uuid4())}
    response = await member.post("/purchases", json=body)
    return response.raise_for_status().json()


async def activate_boost(member, activation_id=None):
    body = {"activationId": activation_id or str(uuid4())}
    response = await member.post("/boosts/activate", json=body)
    return response.raise_for_status().json()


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
