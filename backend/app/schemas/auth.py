from typing import Annotated

from pydantic import Field

from app.catalog import DEFAULT_LANGUAGE
from app.schemas.base import Schema
from app.schemas.fields import Language

PhoneInput = Annotated[str, Field(max_length=64, description="International format, as typed.")]


class PhoneCodeRequest(Schema):
    phone: PhoneInput
    language: Language = DEFAULT_LANGUAGE


class PhoneVerifyRequest(Schema):
    phone: PhoneInput
    code: Annotated[str, Field(max_length=32)]


class AppleNonce(Schema):
    nonce: str


class AppleSignInRequest(Schema):
    identity_token: Annotated[str, Field(max_length=8192)]


class SessionToken(Schema):
    token: str
