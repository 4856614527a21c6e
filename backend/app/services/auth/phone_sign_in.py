"""Sign-in with a single-use code that is sent to a phone number."""

import hmac
import logging
import secrets
from datetime import timedelta

import phonenumbers
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from app.adapters import AdapterError
from app.clock import get_now
from app.config import Settings
from app.errors import InvalidFieldError, UnavailableError
from app.localization import get_text
from app.models import SignInCode, User
from app.schemas.errors import ErrorCode
from app.services.adapter_calls import call_adapter
from app.services.auth.identities import hash_identity, sign_in_identity
from app.services.auth.phone_numbers import normalize_phone
from app.services.rate_limits import enforce_rate_limit
from app.unit_of_work import UnitOfWork

logger = logging.getLogger(__name__)

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def _hash_code(settings: Settings, phone: str, code: str) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{phone}:{code}".encode(), "sha256").hex()


async def _limit_code_rate(uow: UnitOfWork, phone: str, client_address: str) -> None:
    """Each code costs an SMS and allows new guesses, so these limits never fail open."""
    settings = uow.settings
    for rate_limit, subject in (
        (settings.code_per_address_rate_limit, client_address),
        (settings.code_per_phone_rate_limit, hash_identity(settings, phone)),
    ):
        await enforce_rate_limit(uow, rate_limit, "code", subject, fail_open=False)


async def send_code(uow: UnitOfWork, typed_phone: str, language: str, client_address: str) -> None:
    phone = normalize_phone(typed_phone)
    await _limit_code_rate(uow, phone, client_address)

    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    values = {
        "code_hash": _hash_code(uow.settings, phone, code),
        "attempt_count": 0,
        "expires_at": get_now() + CODE_LIFETIME,
    }
    await uow.session.execute(
        insert(SignInCode)
        .values(phone=phone, **values)
        .on_conflict_do_update(index_elements=[SignInCode.phone], set_=values)
    )
    # The gateway can be slow, so the connection is released first.
    await uow.commit()

    text = get_text(language, "sms.signInCode", code=code)
    try:
        await call_adapter(uow, uow.adapters.code_sender.send_code(phone, code, text))
    except AdapterError as error:
        logger.warning("CodeSender failed: %s", error)
        raise UnavailableError(ErrorCode.CODE_NOT_SENT, "The code could not be sent") from error


async def verify_code(uow: UnitOfWork, typed_phone: str, typed_code: str) -> str:
    """Consume the code and return a session token."""
    phone = normalize_phone(typed_phone)
    code = phonenumbers.normalize_digits_only(typed_code)
    if len(code) != CODE_LENGTH:
        raise InvalidFieldError("code", f"A code has {CODE_LENGTH} digits", ErrorCode.INVALID_CODE)

    # The row lock makes parallel attempts count one after another.
    stored_code = await uow.session.get(SignInCode, phone, with_for_update=True)
    if stored_code is None or stored_code.expires_at <= get_now():
        raise InvalidFieldError("code", "The code is expired or used", ErrorCode.CODE_EXPIRED)
    if stored_code.attempt_count >= MAX_ATTEMPT_COUNT:
        message = f"The code allows {MAX_ATTEMPT_COUNT} attempts; request a new one"
        raise InvalidFieldError("code", message, ErrorCode.TOO_MANY_ATTEMPTS)
    if not hmac.compare_digest(stored_code.code_hash, _hash_code(uow.settings, phone, code)):
        stored_code.attempt_count += 1
        # The exception would otherwise roll the count back.
        await uow.commit()
        raise InvalidFieldError("code", "The code is incorrect", ErrorCode.INVALID_CODE)

    await uow.session.delete(stored_code)
    return await sign_in_identity(uow, User.phone, phone)


async def delete_expired_codes(uow: UnitOfWork) -> None:
    await uow.session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_now()))
