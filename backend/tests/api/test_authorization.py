import re
from uuid import uuid4

import pytest

from tests.support.openapi import OPERATIONS
from tests.support.sockets import SocketRefusedError

PUBLIC_OPERATIONS = {
    "GET /health",
    "GET /media/photos/{photoId}/{size}",
    "POST /auth/apple",
    "POST /auth/apple/nonce",
    "POST /auth/phone/code",
    "POST /auth/phone/verify",
}
PRIVATE_OPERATIONS = [item for item in OPERATIONS if str(item) not in PUBLIC_OPERATIONS]
MODERATION_OPERATIONS = [item for item in OPERATIONS if item.path.startswith("/moderation/")]


async def call_operation(client, operation):
    return await client.request(operation.method, re.sub(r"{\w+}", str(uuid4()), operation.path))


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS, ids=str)
async def test_route_requires_a_token(client, operation):
    response = await call_operation(client, operation)

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


@pytest.mark.parametrize("operation", MODERATION_OPERATIONS, ids=str)
async def test_moderation_route_refuses_a_member(create_member, operation):
    response = await call_operation(await create_member(), operation)

    assert (response.status_code, response.json()["code"]) == (403, "forbidden")


async def test_moderation_route_refuses_a_suspended_moderator(create_member):
    moderator = await create_member(role="moderator", status="suspended")

    assert (await moderator.get("/moderation/reports")).status_code == 403


@pytest.mark.parametrize(
    "auth", [None, "text", {"token": 1}, {"token": "text"}, {"token": "\ud800"}]
)
async def test_socket_requires_a_token(open_socket, server_url, auth):
    with pytest.raises(SocketRefusedError) as refusal:
        await open_socket(server_url, auth)

    assert refusal.value.body["code"] == "unauthorized"
