"""Records store transactions. Only what the `PurchaseVerifier` confirms is granted, and once."""

import logging
from contextlib import suppress
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from app.adapters import AdapterError, VerifiedTransaction
from app.errors import ConflictError, InvalidFieldError, UnavailableError
from app.models import Purchase, User
from app.models.enums import ProductId, PurchaseType
from app.schemas.billing import PurchaseRequest
from app.schemas.errors import ErrorCode
from app.schemas.events import AccountUpdatedEvent
from app.services.adapter_calls import call_adapter
from app.services.billing.allowances import lock_allowance
from app.services.billing.subscriptions import SUBSCRIPTION_TIERS, start_subscription_month
from app.unit_of_work import UnitOfWork

logger = logging.getLogger(__name__)

BOOST_PACK_SIZES = {ProductId.BOOSTS_1: 1, ProductId.BOOSTS_5: 5}
PRIORITY_LIKE_PACK_SIZES = {ProductId.PRIORITY_LIKES_5: 5, ProductId.PRIORITY_LIKES_15: 15}

_INSERT_PURCHASE = insert(Purchase).on_conflict_do_nothing().returning(Purchase.id)
_SELECT_PURCHASE = select(Purchase).where(
    Purchase.store_transaction_id == bindparam("store_transaction_id")
)


async def record_purchase(uow: UnitOfWork, user: User, request: PurchaseRequest) -> None:
    """Grant a new transaction. A restored one can only renew a subscription."""
    transaction = await _verify_transaction(uow, request)
    allowance = await lock_allowance(uow, user)
    is_new = await _claim_transaction(uow, user, request.store_transaction_id, transaction)

    if transaction.product_id in SUBSCRIPTION_TIERS:
        start_subscription_month(user, allowance, transaction.product_id, transaction.expires_at)
    elif is_new:
        allowance.purchased_boost_balance += BOOST_PACK_SIZES.get(transaction.product_id, 0)
        allowance.priority_like_balance += PRIORITY_LIKE_PACK_SIZES.get(transaction.product_id, 0)


async def renew_subscription(uow: UnitOfWork, purchase_id: UUID) -> None:
    """Verify an ended subscription again, because the store renews it without the app."""
    purchase = await uow.session.get_one(Purchase, purchase_id)
    user = await uow.session.get_one(User, purchase.user_id)
    request = PurchaseRequest(
        product_id=purchase.product_id, store_transaction_id=purchase.store_transaction_id
    )
    # After a refusal or a failure of the verifier, the member can still restore the purchase.
    with suppress(InvalidFieldError, UnavailableError):
        await record_purchase(uow, user, request)
        uow.emit_event(user.id, AccountUpdatedEvent())


async def _verify_transaction(uow: UnitOfWork, request: PurchaseRequest) -> VerifiedTransaction:
    verifier = uow.adapters.purchase_verifier
    if verifier is None:
        raise UnavailableError(ErrorCode.BILLING_UNAVAILABLE, "No PurchaseVerifier is configured")

    # Committing returns the connection to the pool for the duration of the store's request.
    await uow.commit()
    try:
        transaction = await call_adapter(
            uow, verifier.verify_transaction(request.product_id, request.store_transaction_id)
        )
    except AdapterError as error:
        logger.warning("PurchaseVerifier failed: %s", error)
        raise UnavailableError(
            ErrorCode.BILLING_UNAVAILABLE, "The PurchaseVerifier failed or timed out"
        ) from error

    if transaction is None or transaction.product_id != request.product_id:
        raise InvalidFieldError(
            "storeTransactionId",
            f"The store has no such transaction for {request.product_id}",
            code=ErrorCode.INVALID_TRANSACTION,
        )
    return transaction


async def _claim_transaction(
    uow: UnitOfWork, user: User, store_transaction_id: str, transaction: VerifiedTransaction
) -> bool:
    """Store the transaction as a purchase of `user`, and return whether it is new."""
    is_subscription = transaction.product_id in SUBSCRIPTION_TIERS
    values = {
        "user_id": user.id,
        "product_id": transaction.product_id,
        "type": PurchaseType.SUBSCRIPTION if is_subscription else PurchaseType.CONSUMABLE,
        "store_transaction_id": store_transaction_id,
        "purchased_at": transaction.purchased_at,
        "expires_at": transaction.expires_at,
    }
    if await uow.session.scalar(_INSERT_PURCHASE, values):
        return True

    result = await uow.session.scalars(
        _SELECT_PURCHASE, {"store_transaction_id": store_transaction_id}
    )
    purchase = result.one()
    if purchase.user_id != user.id or purchase.product_id != transaction.product_id:
        raise ConflictError(
            ErrorCode.TRANSACTION_CLAIMED,
            "storeTransactionId is recorded for another account or product",
        )
    purchase.expires_at = transaction.expires_at
    return False
