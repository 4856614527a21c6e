from fastapi import APIRouter

from app.routes.dependencies import CurrentUser, OnboardedUser, Uow
from app.schemas.account import Account
from app.schemas.billing import BoostActivationRequest, PurchaseRequest
from app.services.accounts.own_account import build_account
from app.services.billing import boosts, purchases

router = APIRouter(tags=["billing"])


@router.post("/purchases")
async def record_purchase(uow: Uow, user: CurrentUser, body: PurchaseRequest) -> Account:
    """Record a new or restored transaction. Another account's is 409 `transaction_claimed`."""
    await purchases.record_purchase(uow, user, body)
    return await build_account(uow, user)


@router.post("/boosts/activate")
async def activate_boost(uow: Uow, user: OnboardedUser, body: BoostActivationRequest) -> Account:
    """A repeated `activationId` spends nothing. An empty balance is 403 `limit`."""
    await boosts.activate_boost(uow, user, body.activation_id)
    return await build_account(uow, user)
