"""Local servers that stand in for the operator's SMTP gateway and translation server."""

import asyncio
import email
import email.policy
import secrets
import socket
from dataclasses import dataclass, field

import pytest
from aiohttp import web
from aiohttp.test_utils import RawTestServer
from aiosmtpd.smtp import SMTP

from app.config import ProductionSettings
from dev.local_servers import find_free_port


@dataclass
class SmtpGateway:
    port: int
    messages: list = field(default_factory=list)
    reply: str = "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return self.reply


@dataclass
class TranslationServer:
    """Answers `POST /translate` with `<target> text`, or with `response` if that is set."""

    url: str = ""
    request_bodies: list = field(default_factory=list)
    response: web.Response | None = None
    delay_seconds: float = 0

    async def handle_request(self, request):
        if (request.method, request.path) != ("POST", "/translate"):
            return web.Response(status=404)
        body = await request.json()
        self.request_bodies.append(body)
        await asyncio.sleep(self.delay_seconds)
        if self.response is not None:
            return self.response
        translations = [f"<{body['target']}> {text}" for text in body["q"]]
        return web.json_response({"translatedText": translations})


@pytest.fixture
async def smtp_gateway():
    gateway = SmtpGateway(find_free_port())
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(gateway, hostname="localhost"), "127.0.0.1", gateway.port
    )
    async with server:
        yield gateway


@pytest.fixture
async def translation_server():
    translation_server = TranslationServer()
    async with RawTestServer(translation_server.handle_request) as server:
        translation_server.url = str(server.make_url("/"))
        yield translation_server


@pytest.fixture
def production_values(settings, smtp_gateway, translation_server):
    """The required production settings, with every address on loopback."""
    return {
        "database_url": settings.database_url,
        "redis_url": settings.redis_url,
        "secret_key": secrets.token_hex(32),
        "identity_hash_key": secrets.token_hex(32),
        "media_directory": settings.media_directory,
        "support_email": "support@samemoon.example",
        "smtp_host": "127.0.0.1",
        "smtp_port": smtp_gateway.port,
        "smtp_security": "none",
        "smtp_sender": "codes@samemoon.example",
        "sms_gateway_domain": "sms.example",
        "apple_client_id": "example.samemoon",
        "apple_keys_url": f"{translation_server.url}missing",
        "translator_url": translation_server.url,
    }


@pytest.fixture
def create_production_settings(production_values):
    return lambda **overrides: ProductionSettings(_env_file=None, **production_values | overrides)


@pytest.fixture
def closed_address():
    """A loopback address that this test reserves and that refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield f"127.0.0.1:{reserved_socket.getsockname()[1]}"
