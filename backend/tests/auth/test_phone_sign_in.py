import asyncio
from collections import Counter
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import select

from app import localization
from app.clock import get_now
from app.models import BannedIdentity, SignInCode
from app.services.auth.identities import hash_identity
from app.task_names import TaskName
from dev.fakes import get_sent_code

PHONE = "+4915123456789"


def alter_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


@pytest.fixture
def request_code(client, runtime):
    async def request_code(phone=PHONE):
        (await client.post("/auth/phone/code", json={"phone": phone})).raise_for_status()
        return await get_sent_code(runtime.redis)

    return request_code


@pytest.fixture
def verify_code(client):
    async def verify_code(code, phone=PHONE):
        return await client.post("/auth/phone/verify", json={"phone": phone, "code": code})

    return verify_code


@pytest.fixture
def sign_in(client, request_code, verify_code):
    async def get_signed_in_account(phone):
        token = (await verify_code(await request_code(phone), phone)).json()["token"]
        return (await client.get("/me", headers={"Authorization": f"Bearer {token}"})).json()

    return get_signed_in_account


async def test_first_sign_in_creates_an_account_without_a_profile(sign_in):
    account = await sign_in(PHONE)

    assert (account["phone"], account["profile"]) == (PHONE, None)


async def test_new_account_prefers_all_countries(sign_in):
    assert len((await sign_in(PHONE))["preferences"]["countries"]) == 126


async def test_new_account_prefers_ages_18_to_99(sign_in):
    preferences = (await sign_in(PHONE))["preferences"]

    assert (preferences["ageMin"], preferences["ageMax"]) == (18, 99)


async def test_new_account_has_the_free_daily_likes(sign_in):
    assert (await sign_in(PHONE))["allowance"]["likesRemaining"] == 10


@pytest.mark.parametrize(
    "typed_phone",
    [
        "+49 0151 23456789",
        "+49 151-23456789",
        " +49 (0)151 / 234 567 89\n",
        "\u202a+49\u00a0151\u202f2345\u20116789\u202c",
        "＋４９１５１２３４５６７８９",
        "+٤٩١٥١٢٣٤٥٦٧٨٩",
        "0049 151 23456789",
        "\u200e(0049) 151 23456789",
        "٠٠٤٩١٥١٢٣٤٥٦٧٨٩",
    ],
)
async def test_each_spelling_of_a_number_is_one_account(sign_in, typed_phone):
    assert (await sign_in(typed_phone))["id"] == (await sign_in(PHONE))["id"]


@pytest.mark.parametrize("phone", ["", "hello", "015123456789", "+1 555 0100", "+999 123456789"])
async def test_incomplete_number_is_refused(client, phone):
    response = await client.post("/auth/phone/code", json={"phone": phone})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_phone")
    assert list(response.json()["fields"]) == ["phone"]


@pytest.mark.parametrize(
    "digits", ["٠١٢٣٤٥٦٧٨٩", "۰۱۲۳۴۵۶۷۸۹", "०१२३४५६७८९", "０１２３４５６７８９"]
)
async def test_code_is_accepted_in_any_script(request_code, verify_code, digits):
    code = (await request_code()).translate(str.maketrans("0123456789", digits))

    assert (await verify_code(code)).status_code == 200


async def test_code_is_accepted_with_spaces(request_code, verify_code):
    code = await request_code()

    assert (await verify_code(f" {code[:3]} {code[3:]} ")).status_code == 200


async def test_code_signs_in_once_even_in_parallel(request_code, verify_code):
    code = await request_code()

    responses = await asyncio.gather(*(verify_code(code) for _ in range(5)))

    assert Counter(response.status_code for response in responses) == {200: 1, 422: 4}


async def test_code_expires_after_ten_minutes(request_code, verify_code, time_machine):
    code = await request_code()

    time_machine.move_to(get_now() + timedelta(minutes=10))

    assert (await verify_code(code)).json()["code"] == "code_expired"


async def test_fifth_attempt_can_succeed(request_code, verify_code):
    code = await request_code()
    for _ in range(4):
        await verify_code(alter_code(code))

    assert (await verify_code(code)).status_code == 200


async def test_sixth_attempt_is_refused_under_any_spelling(request_code, verify_code):
    code = await request_code()
    for _ in range(5):
        await verify_code(alter_code(code), "+49 0151 23456789")

    assert (await verify_code(code, "+49 151-23456789")).json()["code"] == "too_many_attempts"


async def test_only_five_of_thirty_parallel_attempts_are_compared(request_code, verify_code):
    wrong_code = alter_code(await request_code())

    responses = await asyncio.gather(*(verify_code(wrong_code) for _ in range(30)))

    error_codes = Counter(response.json()["code"] for response in responses)
    assert error_codes == {"invalid_code": 5, "too_many_attempts": 25}


async def test_new_code_restores_the_attempts(request_code, verify_code):
    wrong_code = alter_code(await request_code())
    for _ in range(5):
        await verify_code(wrong_code)

    assert (await verify_code(await request_code())).status_code == 200


async def test_new_code_replaces_the_previous_one(request_code, verify_code):
    previous_code = await request_code()

    await request_code()

    assert (await verify_code(previous_code)).json()["code"] == "invalid_code"


async def test_code_is_stored_as_a_hash(request_code, begin_uow):
    await request_code()

    async with begin_uow() as uow:
        assert len(bytes.fromhex(await uow.session.scalar(select(SignInCode.code_hash)))) == 32


async def test_sms_is_in_the_requested_language(client, adapters, monkeypatch):
    catalogs = {"en": {}, "de": {"sms": {"signInCode": "Dein Code: {{code}}"}}}
    monkeypatch.setattr(localization, "_load_catalogs", lambda: catalogs)
    monkeypatch.setattr(adapters, "code_sender", AsyncMock())

    await client.post("/auth/phone/code", json={"phone": PHONE, "language": "de"})

    _, code, text = adapters.code_sender.send_code.call_args.args
    assert text == f"Dein Code: {code}"


async def test_sixth_code_request_for_a_number_is_rate_limited(client, request_code):
    for _ in range(5):
        await request_code()

    response = await client.post("/auth/phone/code", json={"phone": "+49 151 23456789"})

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 3600


async def test_failed_delivery_is_reported(client, set_fakes):
    await set_fakes(code_sender="failing")

    response = await client.post("/auth/phone/code", json={"phone": PHONE})

    assert (response.status_code, response.json()["code"]) == (503, "code_not_sent")


async def test_delivery_past_adapter_timeout_is_reported(client, adapters, settings, monkeypatch):
    monkeypatch.setattr(settings, "adapter_timeout_seconds", 0.01)
    monkeypatch.setattr(adapters.code_sender, "send_code", lambda *_: asyncio.sleep(2))

    response = await client.post("/auth/phone/code", json={"phone": PHONE})

    assert response.status_code == 503


async def test_banned_number_cannot_register(request_code, verify_code, begin_uow, settings):
    async with begin_uow() as uow:
        uow.session.add(BannedIdentity(identity_hash=hash_identity(settings, PHONE), reason="scam"))

    response = await verify_code(await request_code())

    assert (response.status_code, response.json()["code"]) == (403, "account_banned")
    assert response.json()["banReason"] == "scam"


async def test_beat_task_deletes_only_expired_codes(
    request_code, begin_uow, run_task, time_machine
):
    await request_code("+34612345678")
    time_machine.move_to(get_now() + timedelta(minutes=10))
    await request_code(PHONE)

    await run_task(TaskName.DELETE_EXPIRED_CODES)

    async with begin_uow() as uow:
        assert list(await uow.session.scalars(select(SignInCode.phone))) == [PHONE]
