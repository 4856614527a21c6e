"""The interfaces to external systems. Each entry point supplies its own implementations."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from app.models.enums import PhotoModeration, PhotoRejectReason, ProductId


class AdapterError(Exception):
    """The external system failed or refused the call. The message contains no personal data."""


@dataclass(frozen=True)
class AppleIdentity:
    subject: str
    nonce: str


@dataclass(frozen=True)
class PhotoCheckResult:
    """A pending result leaves the decision to a moderator."""

    moderation: PhotoModeration
    reject_reason: PhotoRejectReason | None = None


@dataclass(frozen=True)
class VerifiedTransaction:
    """`expires_at` is the end of the paid period of a subscription, and None for a consumable."""

    product_id: ProductId
    purchased_at: datetime
    expires_at: datetime | None = None


@dataclass(frozen=True)
class PushNotification:
    """A silent notification is displayed without sound or vibration."""

    title: str
    body: str
    data: Mapping[str, str]
    silent: bool = False


class CodeSender(Protocol):
    async def send_code(self, phone: str, code: str, text: str) -> None:
        """Send `text`, which contains `code`, to the E.164 number `phone`."""


class AppleTokenVerifier(Protocol):
    async def verify_token(self, identity_token: str) -> AppleIdentity | None:
        """Return the identity that Apple signed, or None if `identity_token` is invalid."""


class Translator(Protocol):
    async def translate_texts(
        self, texts: Sequence[str], source_language: str, target_language: str
    ) -> list[str]:
        """Return one translation for each of `texts`, in the same order."""


class PhotoChecker(Protocol):
    async def check_photo(self, image: bytes, file_name: str) -> PhotoCheckResult:
        """Check the encoded `image`, which was uploaded as `file_name`."""


class FaceMatcher(Protocol):
    async def compare_faces(self, frames: Sequence[bytes], photos: Sequence[bytes]) -> list[float]:
        """Return, for each of `photos`, its similarity from 0 to 1 to the selfie `frames`."""


class PurchaseVerifier(Protocol):
    async def verify_transaction(
        self, product_id: ProductId, store_transaction_id: str
    ) -> VerifiedTransaction | None:
        """Return what the store sold, or None if it does not know `store_transaction_id`."""


class PushSender(Protocol):
    async def send_notification(self, push_token: str, notification: PushNotification) -> None:
        """Send `notification` to the device that registered `push_token`."""


@dataclass(kw_only=True)
class Adapters:
    code_sender: CodeSender
    apple_token_verifier: AppleTokenVerifier
    translator: Translator
    photo_checker: PhotoChecker
    face_matcher: FaceMatcher | None = None
    purchase_verifier: PurchaseVerifier | None = None
    push_sender: PushSender | None = None
