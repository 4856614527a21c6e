import logging

import pytest

from app.logs import RedactingFormatter
from app.models import User
from app.routes.dependencies import Uow
from tests.support.application import create_client


@pytest.fixture(autouse=True)
def use_production_formatter(caplog, monkeypatch):
    caplog.set_level(logging.INFO, logger="app")
    monkeypatch.setattr(caplog.handler, "formatter", RedactingFormatter())


async def test_request_is_logged_with_its_id_and_route_template(create_member, caplog):
    viewer, other = await create_member(), await create_member()

    response = await viewer.get(f"/profiles/{other.id}?phone=secret")

    assert f"[{response.headers['X-Request-Id']}] GET /profiles/{{userId}} 200" in caplog.text


async def test_sql_error_is_logged_without_its_values(create_member, create_other_app, caplog):
    member = await create_member()
    app = create_other_app()

    @app.post("/probe")
    async def add_duplicate_phone(uow: Uow):
        uow.session.add(User(phone=member.phone, identity_hash=""))

    await create_client(app).post("/probe")

    assert "UniqueViolationError" in caplog.text
    assert member.phone not in caplog.text
