from datetime import timedelta

import jwt
import pytest
from sqlalchemy import func, select

from app.clock import get_now
from app.models import AuthSession, User
from app.services.auth.sessions import create_session, revoke_user_sessions
from app.task_names import TaskName
from tests.support.sockets import SocketRefusedError


def build_headers(token):
    return {"Authorization": f"Bearer {token}"}


async def get_last_active_at(begin_uow, member):
    async with begin_uow() as uow:
        return (await uow.session.get(User, member.user_id)).last_active_at


async def test_token_expires_after_30_days(create_member, time_machine):
    member = await create_member()

    time_machine.move_to(get_now() + timedelta(days=30, seconds=1))

    assert (await member.post("/auth/refresh")).status_code == 401


async def test_refreshed_token_outlives_the_first(create_member, client, run_task, time_machine):
    member = await create_member()
    time_machine.move_to(get_now() + timedelta(days=20))
    token = (await member.post("/auth/refresh")).json()["token"]

    time_machine.move_to(get_now() + timedelta(days=20))
    await run_task(TaskName.DELETE_EXPIRED_SESSIONS)

    assert (await client.post("/auth/refresh", headers=build_headers(token))).status_code == 200


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("another-key" * 4, "HS256"), "HS256"), (None, "none")]
)
async def test_token_without_the_server_signature_is_refused(create_member, client, key, algorithm):
    member = await create_member()
    claims = jwt.decode(member.token, options={"verify_signature": False})
    token = jwt.encode(claims, key, algorithm)

    response = await client.post("/auth/refresh", headers=build_headers(token))

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


async def test_sign_out_revokes_every_token_of_the_session(create_member, client):
    member = await create_member()
    token = (await member.post("/auth/refresh")).json()["token"]

    (await member.post("/auth/sign-out")).raise_for_status()

    assert (await member.post("/auth/refresh")).status_code == 401
    assert (await client.post("/auth/refresh", headers=build_headers(token))).status_code == 401


async def test_sign_out_closes_only_the_socket_of_that_device(
    create_member, begin_uow, connect_socket, open_socket, server_url
):
    member = await create_member()
    async with begin_uow() as uow:
        other_token = await create_session(uow, member.user_id)
    socket = await connect_socket(member)
    other_socket = await open_socket(server_url, {"token": other_token})

    await member.post("/auth/sign-out")

    await socket.wait_for_event("disconnect")
    assert other_socket.connected


async def test_socket_with_a_revoked_token_is_refused(create_member, connect_socket):
    member = await create_member()
    await member.post("/auth/sign-out")

    with pytest.raises(SocketRefusedError) as refusal:
        await connect_socket(member)

    assert refusal.value.body["code"] == "unauthorized"


@pytest.mark.parametrize(
    ("elapsed_days", "expected_code"), [(29, "validation_failed"), (31, "unauthorized")]
)
async def test_open_socket_is_valid_until_30_days_after_the_last_refresh(
    create_member, connect_socket, time_machine, elapsed_days, expected_code
):
    member = await create_member()
    time_machine.move_to(get_now() + timedelta(days=20))
    socket = await connect_socket(member)
    await member.post("/auth/refresh")

    time_machine.move_to(get_now() + timedelta(days=elapsed_days))

    assert (await socket.call("message:send", {}, timeout=10))["error"]["code"] == expected_code


async def test_banned_member_is_told_the_reason_and_the_support_address(
    create_member, begin_uow, settings
):
    member = await create_member(status="banned", status_reason="scam")
    async with begin_uow() as uow:
        await revoke_user_sessions(uow, member.user_id)

    response = await member.post("/auth/refresh")

    assert response.status_code == 401
    assert response.json() == {
        "code": "account_banned",
        "message": "The account is banned",
        "banReason": "scam",
        "supportEmail": settings.support_email,
    }


async def test_suspended_member_stays_signed_in(create_member):
    member = await create_member(status="suspended")

    assert (await member.post("/auth/refresh")).status_code == 200


async def test_request_records_activity_after_five_minutes(create_member, begin_uow):
    start_time = get_now()
    member = await create_member(last_active_at=start_time - timedelta(minutes=6))

    await member.post("/auth/refresh")

    assert await get_last_active_at(begin_uow, member) >= start_time


async def test_request_records_no_activity_within_five_minutes(create_member, begin_uow):
    last_active_at = get_now() - timedelta(minutes=4)
    member = await create_member(last_active_at=last_active_at)

    await member.post("/auth/refresh")

    assert await get_last_active_at(begin_uow, member) == last_active_at


async def test_beat_task_deletes_expired_sessions(create_member, begin_uow, run_task, time_machine):
    await create_member()
    time_machine.move_to(get_now() + timedelta(days=31))

    await run_task(TaskName.DELETE_EXPIRED_SESSIONS)

    async with begin_uow() as uow:
        assert await uow.session.scalar(select(func.count(AuthSession.id))) == 0
