from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.models.enums import ProductId
from app.schemas.base import Schema
from app.schemas.fields import NotBlank, Trimmed, WithoutNul


class AllowanceSummary(Schema):
    """`likesRemaining` is null for the Unlimited tier."""

    likes_remaining: int | None
    likes_reset_at: datetime
    boost_balance: int
    priority_like_balance: int


class PurchaseRequest(Schema):
    product_id: ProductId
    store_transaction_id: Annotated[str, Trimmed, Field(max_length=512), WithoutNul, NotBlank]


class BoostActivationRequest(Schema):
    activation_id: UUID
