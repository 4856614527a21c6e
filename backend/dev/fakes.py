"""Fake adapters. Their controls and records are in Redis, which the API and the worker share."""

import asyncio
import logging
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Literal

from pydantic import TypeAdapter
from redis.asyncio import Redis

from app.adapters import (
    AdapterError,
    Adapters,
    AppleIdentity,
    PhotoCheckResult,
    PushNotification,
    VerifiedTransaction,
)
from app.clock import get_now
from app.config import Settings
from app.models.enums import PhotoModeration, PhotoRejectReason, ProductId
from app.runtime import create_redis_client
from app.schemas.base import Schema

logger = logging.getLogger(__name__)

CONTROLS_KEY = "fakes:controls"
RECORD_LIFETIME = timedelta(hours=1)
SUBSCRIPTION_PERIOD = timedelta(days=30)
SUBSCRIPTION_PRODUCTS = {ProductId.PLUS_MONTHLY, ProductId.UNLIMITED_MONTHLY}

_notification_adapter = TypeAdapter(PushNotification)


class FakeControls(Schema):
    """The outcome of each fake."""

    code_sender: Literal["working", "failing"] = "working"
    translator: Literal["working", "slow", "failing"] = "working"
    translator_delay_seconds: float = 4
    photo_checker: Literal["working", "pending", "failing"] = "working"
    face_matcher: Literal["match", "mismatch", "failing"] = "match"
    purchase_verifier: Literal["working", "invalid", "failing"] = "working"


async def get_controls(redis: Redis) -> FakeControls:
    return FakeControls.model_validate_json(await redis.get(CONTROLS_KEY) or "{}")


async def update_controls(redis: Redis, **changes: object) -> FakeControls:
    """Set the outcomes that `changes` names by field, and keep the others."""
    values = dict(await get_controls(redis)) | changes
    controls = FakeControls.model_validate(values, extra="forbid")
    await redis.set(CONTROLS_KEY, controls.model_dump_json())
    return controls


async def get_sent_code(redis: Redis, phone: str | None = None) -> str | None:
    """Return the last code sent to the E.164 number `phone`, or to any number if it is None."""
    code = await redis.get(f"fakes:code:{phone or 'latest'}")
    return None if code is None else str(code)


async def get_sent_notifications(redis: Redis, push_token: str) -> list[PushNotification]:
    records = await redis.lrange(f"fakes:push:{push_token}", 0, -1)
    return [_notification_adapter.validate_json(record) for record in records]


def _raise_if_failing(outcome: str) -> None:
    if outcome == "failing":
        raise AdapterError("The fake is set to fail")


@dataclass
class FakeCodeSender:
    redis: Redis

    async def send_code(self, phone: str, code: str, text: str) -> None:
        _raise_if_failing((await get_controls(self.redis)).code_sender)
        for recipient in (phone, "latest"):
            await self.redis.set(f"fakes:code:{recipient}", code, ex=RECORD_LIFETIME)
        logger.info("SMS to %s: %s", phone, text)


class FakeAppleTokenVerifier:
    """Accepts a token of the form `fake-apple:<subject>:<nonce>`."""

    async def verify_token(self, identity_token: str) -> AppleIdentity | None:
        match identity_token.split(":"):
            case ["fake-apple", subject, nonce]:
                return AppleIdentity(subject, nonce)
            case _:
                return None


@dataclass
class FakeTranslator:
    redis: Redis

    async def translate_texts(
        self, texts: Sequence[str], source_language: str, target_language: str
    ) -> list[str]:
        controls = await get_controls(self.redis)
        _raise_if_failing(controls.translator)
        if controls.translator == "slow":
            await asyncio.sleep(controls.translator_delay_seconds)
        return [f"[{target_language}] {text}" for text in texts]


@dataclass
class FakePhotoChecker:
    redis: Redis

    async def check_photo(self, image: bytes, file_name: str) -> PhotoCheckResult:
        outcome = (await get_controls(self.redis)).photo_checker
        _raise_if_failing(outcome)
        if file_name.lower() == "reject.jpg":
            return PhotoCheckResult(PhotoModeration.REJECTED, PhotoRejectReason.INAPPROPRIATE)
        is_pending = outcome == "pending"
        return PhotoCheckResult(PhotoModeration.PENDING if is_pending else PhotoModeration.APPROVED)


@dataclass
class FakeFaceMatcher:
    redis: Redis

    async def compare_faces(self, frames: Sequence[bytes], photos: Sequence[bytes]) -> list[float]:
        outcome = (await get_controls(self.redis)).face_matcher
        _raise_if_failing(outcome)
        return [0.9 if outcome == "match" else 0.5] * len(photos)


@dataclass
class FakePurchaseVerifier:
    """Accepts any transaction id, and dates the purchase from its first verification."""

    redis: Redis

    async def verify_transaction(
        self, product_id: ProductId, store_transaction_id: str
    ) -> VerifiedTransaction | None:
        outcome = (await get_controls(self.redis)).purchase_verifier
        _raise_if_failing(outcome)
        if outcome == "invalid":
            return None
        key = f"fakes:transaction:{store_transaction_id}"
        await self.redis.set(key, get_now().isoformat(), nx=True)
        purchased_at = datetime.fromisoformat(str(await self.redis.get(key)))
        is_subscription = product_id in SUBSCRIPTION_PRODUCTS
        expires_at = purchased_at + SUBSCRIPTION_PERIOD if is_subscription else None
        return VerifiedTransaction(product_id, purchased_at, expires_at)


@dataclass
class FakePushSender:
    redis: Redis

    async def send_notification(self, push_token: str, notification: PushNotification) -> None:
        key = f"fakes:push:{push_token}"
        await self.redis.rpush(key, _notification_adapter.dump_json(notification))
        await self.redis.expire(key, RECORD_LIFETIME)
        logger.info("Push to %s: %s", push_token, notification)


def create_fake_adapters(settings: Settings) -> Adapters:
    redis = create_redis_client(settings.redis_url)
    return Adapters(
        code_sender=FakeCodeSender(redis),
        apple_token_verifier=FakeAppleTokenVerifier(),
        translator=FakeTranslator(redis),
        photo_checker=FakePhotoChecker(redis),
        face_matcher=FakeFaceMatcher(redis),
        purchase_verifier=FakePurchaseVerifier(redis),
        push_sender=FakePushSender(redis),
    )
