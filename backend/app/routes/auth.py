from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Request

from app.routes.dependencies import CurrentAuthentication, CurrentSessionId, Uow
from app.schemas.auth import (
    AppleNonce,
    AppleSignInRequest,
    PhoneCodeRequest,
    PhoneVerifyRequest,
    SessionToken,
)
from app.services.auth import apple_sign_in, phone_sign_in, sessions
from app.services.rate_limits import enforce_rate_limit, get_address_key


async def get_client_address(request: Request) -> str:
    return get_address_key(request.client.host if request.client else "")


ClientAddress = Annotated[str, Depends(get_client_address)]


async def limit_sign_in_rate(uow: Uow, client_address: ClientAddress) -> None:
    rate_limit = uow.settings.sign_in_per_address_rate_limit
    await enforce_rate_limit(uow, rate_limit, "sign-in", client_address)


sign_in_router = APIRouter(tags=["auth"], dependencies=[Depends(limit_sign_in_rate)])
session_router = APIRouter(tags=["auth"])


@sign_in_router.post("/auth/phone/code", status_code=HTTPStatus.NO_CONTENT)
async def request_phone_code(
    uow: Uow, body: PhoneCodeRequest, client_address: ClientAddress
) -> None:
    """Sends a six-digit code, which replaces any earlier code for the number."""
    await phone_sign_in.send_code(uow, body.phone, body.language, client_address)


@sign_in_router.post("/auth/phone/verify")
async def verify_phone_code(uow: Uow, body: PhoneVerifyRequest) -> SessionToken:
    """Signs in, and creates the account if the number has none."""
    return SessionToken(token=await phone_sign_in.verify_code(uow, body.phone, body.code))


@sign_in_router.post("/auth/apple/nonce")
async def create_apple_nonce(uow: Uow) -> AppleNonce:
    """Returns a single-use nonce, which the app passes to Apple unchanged."""
    return AppleNonce(nonce=await apple_sign_in.create_nonce(uow))


@sign_in_router.post("/auth/apple")
async def sign_in_with_apple(uow: Uow, body: AppleSignInRequest) -> SessionToken:
    """Signs in, and creates the account if the Apple id has none."""
    return SessionToken(token=await apple_sign_in.verify_identity_token(uow, body.identity_token))


@session_router.post("/auth/refresh")
async def refresh_token(uow: Uow, authentication: CurrentAuthentication) -> SessionToken:
    """Extends the session to 30 days from now."""
    return SessionToken(token=await sessions.refresh_session(uow, authentication))


@session_router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(uow: Uow, session_id: CurrentSessionId) -> None:
    """Revokes this device's tokens and closes its sockets."""
    await sessions.revoke_session(uow, session_id)
