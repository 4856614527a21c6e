from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, PrimaryKey, Timestamp, UserId
from app.models.enums import ProductId, PurchaseType


class Allowance(Base):
    """A member's counters and balances. Spending locks this row."""

    __tablename__ = "allowances"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    likes_used_today: Mapped[int] = mapped_column(default=0)
    # The end of the local day that `likes_used_today` counts. Null before the first such day.
    likes_reset_at: Mapped[datetime | None]
    priority_like_balance: Mapped[int] = mapped_column(default=0)
    purchased_boost_balance: Mapped[int] = mapped_column(default=0)
    monthly_boost_balance: Mapped[int] = mapped_column(default=0)
    monthly_boost_granted_at: Mapped[datetime | None]

    __table_args__ = (
        CheckConstraint(
            "LEAST(priority_like_balance, purchased_boost_balance, monthly_boost_balance) >= 0",
            name="balances_not_negative",
        ),
    )


class Purchase(Base):
    __tablename__ = "purchases"

    id: Mapped[PrimaryKey]
    # Not a foreign key: the row outlives the account, so its transaction never grants again.
    user_id: Mapped[UUID] = mapped_column(index=True)
    product_id: Mapped[ProductId]
    type: Mapped[PurchaseType]
    store_transaction_id: Mapped[str] = mapped_column(unique=True)
    purchased_at: Mapped[Timestamp]
    # The end of the paid period according to the store. Null for a consumable.
    expires_at: Mapped[datetime | None]


class BoostActivation(Base):
    """The idempotency key of a spent Boost."""

    __tablename__ = "boost_activations"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    activation_id: Mapped[UUID] = mapped_column(primary_key=True)
    created_at: Mapped[Timestamp]
