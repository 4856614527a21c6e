"""Which client address a rate limit counts, and which browser origins are allowed."""

import pytest

from tests.support.application import create_client

PROXY_ADDRESS = "192.0.2.1"


async def request_code(app, client_address, forwarded_for=None):
    headers = {"X-Forwarded-For": forwarded_for} if forwarded_for else {}
    client = create_client(app, client_address=client_address, headers=headers)
    return (await client.post("/auth/phone/code", json={"phone": "+34612345678"})).status_code


@pytest.fixture
def proxied_app(create_other_app):
    return create_other_app(trusted_proxies=[PROXY_ADDRESS], code_per_address_rate_limit="1/hour")


async def test_clients_behind_a_trusted_proxy_are_counted_separately(proxied_app):
    await request_code(proxied_app, PROXY_ADDRESS, "198.51.100.1")

    assert await request_code(proxied_app, PROXY_ADDRESS, "198.51.100.2") == 204


async def test_forwarded_address_from_an_untrusted_peer_is_ignored(proxied_app):
    await request_code(proxied_app, "203.0.113.1", "198.51.100.1")

    assert await request_code(proxied_app, "203.0.113.1", "198.51.100.2") == 429


async def test_forwarded_address_that_the_client_prepends_is_ignored(proxied_app):
    await request_code(proxied_app, PROXY_ADDRESS, "198.51.100.1")

    assert await request_code(proxied_app, PROXY_ADDRESS, "203.0.113.1, 198.51.100.1") == 429


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 204),
        ("::ffff:198.51.100.1", "::ffff:198.51.100.2", 204),
    ],
)
async def test_ipv6_clients_are_counted_by_subscriber(
    proxied_app, first_address, second_address, expected_status
):
    await request_code(proxied_app, first_address)

    assert await request_code(proxied_app, second_address) == expected_status


async def test_sign_in_routes_share_one_rate_limit_per_address(create_other_app):
    client = create_client(create_other_app(sign_in_per_address_rate_limit="1/hour"))
    await client.post("/auth/apple/nonce")

    body = {"phone": "+34612345678", "code": "123456"}
    response = await client.post("/auth/phone/verify", json=body)

    assert response.status_code == 429


@pytest.mark.parametrize(
    ("cors_origins", "is_allowed"),
    [([], False), (["https://other.example"], False), (["https://web.example"], True)],
)
async def test_only_configured_origins_are_allowed(create_other_app, cors_origins, is_allowed):
    client = create_client(create_other_app(cors_origins=cors_origins))

    response = await client.get("/health", headers={"Origin": "https://web.example"})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed
