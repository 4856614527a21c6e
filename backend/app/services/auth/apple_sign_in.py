"""Sign in with Apple. A single-use nonce prevents the replay of an identity token."""

import logging
import secrets
from datetime import timedelta

from app.adapters import AdapterError
from app.errors import InvalidFieldError, UnavailableError
from app.models import User
from app.schemas.errors import ErrorCode
from app.services.adapter_calls import call_adapter
from app.services.auth.identities import sign_in_identity
from app.unit_of_work import UnitOfWork

logger = logging.getLogger(__name__)

NONCE_LIFETIME = timedelta(minutes=10)


def _get_nonce_key(nonce: str) -> str:
    return f"apple-nonce:{nonce}"


async def create_nonce(uow: UnitOfWork) -> str:
    nonce = secrets.token_hex(32)
    await uow.runtime.redis.set(_get_nonce_key(nonce), 1, ex=NONCE_LIFETIME)
    return nonce


async def verify_identity_token(uow: UnitOfWork, identity_token: str) -> str:
    """Consume the token's nonce and return a session token."""
    verifier = uow.adapters.apple_token_verifier
    try:
        identity = await call_adapter(uow, verifier.verify_token(identity_token))
    except AdapterError as error:
        logger.warning("AppleTokenVerifier failed: %s", error)
        message = "Apple's signing keys are unavailable"
        raise UnavailableError(ErrorCode.SERVICE_UNAVAILABLE, message) from error

    if identity is None or not await uow.runtime.redis.delete(_get_nonce_key(identity.nonce)):
        message = "The token is invalid, or its nonce is unknown, expired or used"
        raise InvalidFieldError("identityToken", message, ErrorCode.INVALID_APPLE_TOKEN)
    return await sign_in_identity(uow, User.apple_subject, identity.subject)
