from datetime import timedelta

import jwt
import pytest
from aiohttp import web
from aiohttp.test_utils import RawTestServer
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from app.adapters import AdapterError, AppleIdentity, jwks_token_verifier
from app.adapters.jwks_token_verifier import JwksAppleTokenVerifier
from app.clock import get_now

PRIVATE_KEYS = {key_id: rsa.generate_private_key(65537, 2048) for key_id in ("current", "next")}


def build_public_jwk(key_id):
    jwk = RSAAlgorithm.to_jwk(PRIVATE_KEYS[key_id].public_key(), as_dict=True)
    return jwk | {"kid": key_id, "use": "sig", "alg": "RS256"}


def create_token(*, key_id="current", key=None, algorithm="RS256", **overrides):
    claims = {
        "iss": "https://appleid.apple.com",
        "aud": "example.samemoon",
        "exp": get_now() + timedelta(minutes=10),
        "sub": "001234.abcdef",
        "nonce": "issued-nonce",
    } | overrides
    is_signed = algorithm != "none"
    signing_key = jwt.Key.load(key or PRIVATE_KEYS[key_id], algorithm) if is_signed else None
    present_claims = {name: value for name, value in claims.items() if value is not None}
    return jwt.encode(present_claims, signing_key, algorithm, headers={"kid": key_id})


@pytest.fixture
def published_key_ids():
    return ["current"]


@pytest.fixture
async def verifier(create_production_settings, published_key_ids, monkeypatch):
    async def serve_key_set(_request):
        return web.json_response({"keys": list(map(build_public_jwk, published_key_ids))})

    monkeypatch.setattr(jwks_token_verifier, "KEY_REFRESH_COOLDOWN_SECONDS", 0)
    async with RawTestServer(serve_key_set) as server:
        keys_url = str(server.make_url("/auth/keys"))
        yield JwksAppleTokenVerifier(create_production_settings(apple_keys_url=keys_url))


async def test_valid_token_yields_its_subject_and_nonce(verifier):
    identity = await verifier.verify_token(create_token())

    assert identity == AppleIdentity(subject="001234.abcdef", nonce="issued-nonce")


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"aud": "another.app"}, id="wrong audience"),
        pytest.param({"iss": "https://issuer.example"}, id="wrong issuer"),
        pytest.param({"exp": get_now() - timedelta(minutes=5)}, id="expired"),
        pytest.param({"exp": None}, id="no expiry"),
        pytest.param({"nonce": None}, id="no nonce"),
        pytest.param({"algorithm": "RS512"}, id="RS512"),
        pytest.param({"algorithm": "HS256", "key": "shared-secret" * 3}, id="HS256"),
        pytest.param({"algorithm": "none"}, id="unsigned"),
        pytest.param({"key": PRIVATE_KEYS["next"]}, id="wrong signature"),
        pytest.param({"key_id": "next"}, id="unpublished key"),
    ],
)
async def test_invalid_token_is_refused(verifier, overrides):
    assert await verifier.verify_token(create_token(**overrides)) is None


@pytest.mark.parametrize("token", ["", "text", "a.b.c", "é.é.é"])
async def test_malformed_token_is_refused(verifier, token):
    assert await verifier.verify_token(token) is None


async def test_rotation_replaces_the_cached_key(verifier, published_key_ids):
    await verifier.verify_token(create_token())

    published_key_ids[:] = ["next"]

    assert await verifier.verify_token(create_token(key_id="next")) is not None
    assert await verifier.verify_token(create_token(key_id="current")) is None


async def test_unavailable_key_set_is_an_adapter_error(create_production_settings):
    verifier = JwksAppleTokenVerifier(create_production_settings())

    with pytest.raises(AdapterError):
        await verifier.verify_token(create_token())


async def test_sign_in_refuses_a_signed_token_with_a_wrong_nonce(
    verifier, client, adapters, monkeypatch
):
    monkeypatch.setattr(adapters, "apple_token_verifier", verifier)
    await client.post("/auth/apple/nonce")

    response = await client.post("/auth/apple", json={"identityToken": create_token(nonce="other")})

    assert response.json()["code"] == "invalid_apple_token"
