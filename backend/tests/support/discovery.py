"""Requests that many discovery and billing tests make. Each raises unless it succeeds."""

from uuid import uuid4


async def get_json(member, path, **parameters):
    response = await member.get(path, params=parameters)
    return response.raise_for_status().json()


async def get_allowance(member):
    return (await get_json(member, "/me"))["allowance"]


async def get_user_ids(member, path, **parameters):
    page = await get_json(member, path, **parameters)
    return [profile["userId"] for profile in page["items"]]


async def get_all_items(member, path, limit):
    page = await get_json(member, path, limit=limit)
    items = page["items"]
    while page["nextCursor"]:
        page = await get_json(member, path, limit=limit, cursor=page["nextCursor"])
        items += page["items"]
    return items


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
