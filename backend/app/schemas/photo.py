from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.models.enums import PhotoModeration, PhotoRejectReason
from app.schemas.base import Schema

MAX_PHOTO_COUNT = 6


class PublicPhoto(Schema):
    """URLs are relative to the API address."""

    id: UUID
    url: str
    thumbnail_url: str


class OwnPhoto(PublicPhoto):
    """Unless `moderation` is approved, the URLs require the owner's or a moderator's token."""

    moderation: PhotoModeration
    reject_reason: PhotoRejectReason | None


class PhotoOrderRequest(Schema):
    """Every photo id of the member, with the main photo first."""

    photo_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_PHOTO_COUNT)]
