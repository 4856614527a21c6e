from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, PrimaryKey, Timestamp, UserId
from app.models.enums import LikeState


class Like(Base):
    __tablename__ = "likes"

    id: Mapped[PrimaryKey]
    from_user_id: Mapped[UserId]
    to_user_id: Mapped[UserId]
    comment: Mapped[str | None]
    comment_language: Mapped[str | None]
    priority: Mapped[bool] = mapped_column(default=False)
    state: Mapped[LikeState] = mapped_column(default=LikeState.PENDING)
    created_at: Mapped[Timestamp]

    __table_args__ = (
        UniqueConstraint("from_user_id", "to_user_id"),
        Index(
            "ix_likes_incoming",
            "to_user_id",
            "state",
            "priority",
            "created_at",
            "id",
            postgresql_include=["from_user_id"],
        ),
    )


class Pass(Base):
    __tablename__ = "passes"

    from_user_id: Mapped[UserId] = mapped_column(primary_key=True)
    to_user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[Timestamp]
