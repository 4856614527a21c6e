import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from app.adapters import VerifiedTransaction
from app.clock import get_now
from app.models.enums import ProductId
from app.task_names import TaskName
from tests.support.requests import get_allowance, purchase_product

PURCHASE = {"productId": "boosts_5", "storeTransactionId": "transaction-1"}


@pytest.mark.parametrize(
    ("product_id", "balance_name", "expected_balance"),
    [
        ("boosts_1", "boostBalance", 1),
        ("boosts_5", "boostBalance", 5),
        ("priority_likes_5", "priorityLikeBalance", 5),
        ("priority_likes_15", "priorityLikeBalance", 15),
    ],
)
async def test_pack_adds_to_its_balance(create_member, product_id, balance_name, expected_balance):
    account = await purchase_product(await create_member(), product_id)

    assert account["allowance"][balance_name] == expected_balance


async def test_parallel_transactions_all_grant(create_member):
    member = await create_member()

    await asyncio.gather(*(purchase_product(member, "boosts_1") for _ in range(6)))

    assert (await get_allowance(member))["boostBalance"] == 6


async def test_transaction_replayed_in_parallel_grants_once(create_member):
    member = await create_member()

    await asyncio.gather(*(purchase_product(member, "boosts_5", "transaction-1") for _ in range(6)))

    assert (await get_allowance(member))["boostBalance"] == 5


async def test_transaction_of_another_account_is_refused(create_member):
    owner, other_member = await create_member(), await create_member()
    await owner.post("/purchases", json=PURCHASE)

    response = await other_member.post("/purchases", json=PURCHASE)

    assert (response.status_code, response.json()["code"]) == (409, "transaction_claimed")


async def test_transaction_does_not_move_to_new_account_after_deletion(
    create_member, run_task, time_machine
):
    member = await create_member()
    await member.post("/purchases", json=PURCHASE)
    await member.delete("/me")
    await run_task(TaskName.ERASE_ACCOUNT, user_id=member.id)
    time_machine.move_to(get_now() + timedelta(days=30))
    await run_task(TaskName.PURGE_TOMBSTONES)
    new_account = await create_member(phone=member.phone)

    response = await new_account.post("/purchases", json=PURCHASE)

    assert (response.status_code, response.json()["code"]) == (409, "transaction_claimed")


async def test_transaction_sent_by_parallel_accounts_grants_once(create_member):
    members = [await create_member() for _ in range(4)]

    await asyncio.gather(*(member.post("/purchases", json=PURCHASE) for member in members))

    balances = [(await get_allowance(member))["boostBalance"] for member in members]
    assert sorted(balances) == [0, 0, 0, 5]


async def test_transaction_replayed_for_another_product_is_refused(create_member):
    member = await create_member()
    await member.post("/purchases", json=PURCHASE)

    response = await member.post("/purchases", json={**PURCHASE, "productId": "unlimited_monthly"})

    assert response.status_code == 409


@pytest.mark.parametrize(
    ("outcome", "expected_error"),
    [("invalid", (422, "invalid_transaction")), ("failing", (503, "billing_unavailable"))],
)
async def test_unconfirmed_transaction_grants_nothing(
    create_member, set_fakes, outcome, expected_error
):
    member = await create_member()
    await set_fakes(purchase_verifier=outcome)

    response = await member.post("/purchases", json=PURCHASE)

    assert (response.status_code, response.json()["code"]) == expected_error
    assert (await get_allowance(member))["boostBalance"] == 0


async def test_transaction_grants_after_verifier_recovers(create_member, set_fakes):
    member = await create_member()
    await set_fakes(purchase_verifier="failing")
    await member.post("/purchases", json=PURCHASE)
    await set_fakes(purchase_verifier="working")

    response = await member.post("/purchases", json=PURCHASE)

    assert response.json()["allowance"]["boostBalance"] == 5


async def test_transaction_confirmed_for_another_product_is_refused(
    create_member, adapters, monkeypatch
):
    member = await create_member()
    transaction = VerifiedTransaction(ProductId.BOOSTS_1, get_now(), None)
    verify_transaction = AsyncMock(return_value=transaction)
    monkeypatch.setattr(adapters.purchase_verifier, "verify_transaction", verify_transaction)

    response = await member.post("/purchases", json=PURCHASE)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_transaction")


async def test_billing_is_unavailable_without_verifier(create_member, adapters, monkeypatch):
    member = await create_member()
    monkeypatch.setattr(adapters, "purchase_verifier", None)

    response = await member.post("/purchases", json=PURCHASE)

    assert (response.status_code, response.json()["code"]) == (503, "billing_unavailable")
