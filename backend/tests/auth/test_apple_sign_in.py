from unittest.mock import AsyncMock

from app.adapters import AdapterError
from app.models import BannedIdentity
from app.services.auth.identities import hash_identity


async def create_identity_token(client, subject="apple-subject"):
    nonce = (await client.post("/auth/apple/nonce")).json()["nonce"]
    return f"fake-apple:{subject}:{nonce}"


async def submit_token(client, identity_token):
    return await client.post("/auth/apple", json={"identityToken": identity_token})


async def get_user_id(client, subject):
    response = await submit_token(client, await create_identity_token(client, subject))
    headers = {"Authorization": f"Bearer {response.json()['token']}"}
    return (await client.get("/me", headers=headers)).json()["id"]


async def test_returning_apple_id_reaches_its_account(client):
    assert await get_user_id(client, "first") == await get_user_id(client, "first")


async def test_each_apple_id_has_its_own_account(client):
    assert await get_user_id(client, "first") != await get_user_id(client, "second")


async def test_replayed_token_is_refused(client):
    identity_token = await create_identity_token(client)
    (await submit_token(client, identity_token)).raise_for_status()

    response = await submit_token(client, identity_token)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_apple_token")


async def test_nonce_expires_within_ten_minutes(client, runtime):
    nonce = (await client.post("/auth/apple/nonce")).json()["nonce"]

    [key] = await runtime.redis.keys(f"*{nonce}")

    assert 0 < await runtime.redis.ttl(key) <= 600


async def test_invalid_token_is_refused(client):
    assert (await submit_token(client, "text")).json()["code"] == "invalid_apple_token"


async def test_banned_apple_id_cannot_register(client, begin_uow, settings):
    async with begin_uow() as uow:
        identity_hash = hash_identity(settings, "apple-subject")
        uow.session.add(BannedIdentity(identity_hash=identity_hash, reason="scam"))

    response = await submit_token(client, await create_identity_token(client))

    assert (response.status_code, response.json()["code"]) == (403, "account_banned")


async def test_unavailable_verifier_gives_503(client, adapters, monkeypatch):
    verify_token = AsyncMock(side_effect=AdapterError)
    monkeypatch.setattr(adapters.apple_token_verifier, "verify_token", verify_token)

    assert (await submit_token(client, "text")).status_code == 503
