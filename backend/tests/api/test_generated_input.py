"""No input makes a route or socket event fail. FUZZ_EXAMPLE_COUNT lengthens the search."""

import os
from datetime import timedelta
from uuid import UUID

import hypothesis
import pytest
from hypothesis import HealthCheck, given, seed
from hypothesis import strategies as st
from sqlalchemy import update

from app.clock import get_now
from app.models import CallProposal, Message, Notice, Photo, Report, VerificationAttempt
from tests.support.members import PHOTO_PREVIEW
from tests.support.openapi import DOCUMENT, OPERATIONS
from tests.support.strategies import KNOWN_ID, build_payloads, build_requests

SEED = 2026
CLIENT_EVENTS = DOCUMENT["x-socket-events"]["client"]

fuzz_settings = hypothesis.settings(
    max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", "25")),
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


@pytest.fixture
async def member(create_member, create_match, begin_uow):
    """A moderator for whom KNOWN_ID is a partner, match, message, call, photo, report and more."""
    known_id = UUID(KNOWN_ID)
    member = await create_member(role="moderator", tier="plus", purchased_boost_balance=5)
    partner = await create_member(id=known_id, language="ja")
    await create_match(member, partner, match_id=known_id)
    reporter = await create_member()
    await reporter.post("/likes", json={"toUserId": member.id, "comment": "Hello"})
    await reporter.post(
        "/reports", json={"reportedId": KNOWN_ID, "context": "profile", "reason": "scam"}
    )

    async with begin_uow() as uow:
        await uow.session.execute(update(Report).values(id=known_id))
        own = {"id": known_id, "user_id": member.user_id}
        chat = {"id": known_id, "conversation_id": known_id}
        uow.session.add_all(
            [
                Photo(**own, order=2, preview=PHOTO_PREVIEW),
                Notice(**own, kind="warning"),
                VerificationAttempt(id=known_id, user_id=known_id, frame_count=2),
                Message(**chat, sequence=0, sender_id=member.user_id, text="Hi", language="en"),
                CallProposal(**chat, proposer_id=known_id, starts_at=get_now() + timedelta(days=1)),
            ]
        )
    return member


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
@seed(SEED)
@fuzz_settings
@given(data=st.data())
async def test_route_never_gives_a_server_error(member, runtime, operation, data):
    request = data.draw(build_requests(operation))
    # A rate limit would hide the rest of the route.
    await runtime.redis.flushdb()

    response = await member.request(**request)

    assert response.status_code < 500


@pytest.fixture
async def socket(member, connect_socket):
    return await connect_socket(member)


@pytest.mark.parametrize("event_name", CLIENT_EVENTS)
@seed(SEED)
@fuzz_settings
@given(data=st.data())
async def test_socket_event_never_gives_a_server_error(socket, runtime, event_name, data):
    payload = data.draw(build_payloads(CLIENT_EVENTS[event_name]["payload"]))
    await runtime.redis.flushdb()

    ack = await socket.call(event_name, payload, timeout=10)

    assert (ack["error"] or {}).get("code") not in {"internal_error", "service_unavailable"}
