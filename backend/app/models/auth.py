from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, PrimaryKey, Timestamp, UserId
from app.models.enums import ReportReason


class AuthSession(Base):
    """One signed-in device. Deleting the row revokes its tokens and stops its notifications."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    created_at: Mapped[Timestamp]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    push_token: Mapped[str | None] = mapped_column(index=True)


class SignInCode(Base):
    """The latest code sent to a phone number in E.164 format."""

    __tablename__ = "sign_in_codes"

    phone: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class BannedIdentity(Base):
    """A phone number or Apple id that cannot register again, stored as `User.identity_hash`."""

    __tablename__ = "banned_identities"

    identity_hash: Mapped[str] = mapped_column(primary_key=True)
    reason: Mapped[ReportReason]
    created_at: Mapped[Timestamp]
