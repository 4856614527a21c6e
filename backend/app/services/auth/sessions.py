"""Session tokens. A token is valid while its signature, its expiry and its session row are."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache
from http import HTTPStatus
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, exists, select, update

from app.clock import get_now
from app.config import Settings
from app.errors import ApiError, UnauthorizedError
from app.models import AuthSession, User
from app.models.enums import ReportReason, UserStatus
from app.schemas.errors import ErrorCode
from app.unit_of_work import UnitOfWork

SESSION_LIFETIME = timedelta(days=30)
# `last_active_at` is part of the feed index, which makes each write costly.
ACTIVITY_WRITE_INTERVAL = timedelta(minutes=5)
TOKEN_ALGORITHM = "HS256"  # noqa: S105

_SELECT_USER_AND_SESSION = select(
    User,
    exists().where(
        AuthSession.id == bindparam("session_id"), AuthSession.expires_at > bindparam("now")
    ),
).where(User.id == bindparam("user_id"))


@dataclass(frozen=True)
class Authentication:
    user: User
    session_id: UUID


def build_ban_error(settings: Settings, status: int, reason: ReportReason | None) -> ApiError:
    return ApiError(
        status,
        ErrorCode.ACCOUNT_BANNED,
        "The account is banned",
        ban_reason=reason,
        support_email=settings.support_email,
    )


@cache
def _load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)


def _encode_token(settings: Settings, user_id: UUID, session_id: UUID, expires_at: datetime) -> str:
    claims = {"sub": str(user_id), "sid": str(session_id), "iat": get_now(), "exp": expires_at}
    return jwt.encode(claims, _load_signing_key(settings.secret_key), TOKEN_ALGORITHM)


def _decode_token(settings: Settings, token: str) -> tuple[UUID, UUID]:
    """Return the user id and the session id of `token`."""
    try:
        claims = jwt.decode(
            token,
            _load_signing_key(settings.secret_key),
            algorithms=[TOKEN_ALGORITHM],
            # The clock of the machine that issued the token can be ahead of this one's.
            options={"require": ["sub", "sid", "exp"], "verify_iat": False},
        )
        return UUID(claims["sub"]), UUID(claims["sid"])
    except (jwt.InvalidTokenError, ValueError) as error:
        raise UnauthorizedError from error


async def create_session(uow: UnitOfWork, user_id: UUID) -> str:
    """Start a session for one device and return its token."""
    session = AuthSession(id=uuid4(), user_id=user_id, expires_at=get_now() + SESSION_LIFETIME)
    uow.session.add(session)
    return _encode_token(uow.settings, user_id, session.id, session.expires_at)


async def authenticate_token(uow: UnitOfWork, token: str) -> Authentication:
    return await authenticate_session(uow, *_decode_token(uow.settings, token))


async def authenticate_session(uow: UnitOfWork, user_id: UUID, session_id: UUID) -> Authentication:
    """Load the user of a session whose token is already verified, in one statement."""
    parameters = {"user_id": user_id, "session_id": session_id, "now": get_now()}
    row = (await uow.session.execute(_SELECT_USER_AND_SESSION, parameters)).first()
    if row is None:
        raise UnauthorizedError
    user, has_session = row
    # A ban deletes the sessions, but the member must still be told its reason.
    if user.status is UserStatus.BANNED:
        raise build_ban_error(uow.settings, HTTPStatus.UNAUTHORIZED, user.status_reason)
    if not has_session or user.status is UserStatus.DELETED:
        raise UnauthorizedError
    await _record_activity(uow, user)
    return Authentication(user, session_id)


async def _record_activity(uow: UnitOfWork, user: User) -> None:
    now = get_now()
    if now - user.last_active_at < ACTIVITY_WRITE_INTERVAL:
        return
    await uow.session.execute(
        update(User)
        .where(User.id == user.id, User.last_active_at == user.last_active_at)
        .values(last_active_at=now)
        .execution_options(synchronize_session=False)
    )
    # Committing releases the row lock before the request takes its own locks, in its own order.
    await uow.commit()


async def refresh_session(uow: UnitOfWork, authentication: Authentication) -> str:
    """Return a new token. The previous one stays valid, in case this response is lost."""
    expires_at = get_now() + SESSION_LIFETIME
    session_id = authentication.session_id
    await uow.session.execute(
        update(AuthSession).where(AuthSession.id == session_id).values(expires_at=expires_at)
    )
    return _encode_token(uow.settings, authentication.user.id, session_id, expires_at)


async def revoke_session(uow: UnitOfWork, session_id: UUID) -> None:
    await uow.session.execute(delete(AuthSession).where(AuthSession.id == session_id))
    uow.close_session_sockets(session_id)


async def revoke_user_sessions(uow: UnitOfWork, user_id: UUID) -> None:
    await uow.session.execute(delete(AuthSession).where(AuthSession.user_id == user_id))
    uow.close_user_sockets(user_id)


async def delete_expired_sessions(uow: UnitOfWork) -> None:
    await uow.session.execute(delete(AuthSession).where(AuthSession.expires_at <= get_now()))
