from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from app.models.enums import PhotoSize
from app.routes.dependencies import OptionalUser, Uow
from app.routes.responses import JpegResponse
from app.services import photos

router = APIRouter(tags=["media"])

# Private, because a shared cache would keep serving a photo after its removal.
CACHE_HEADERS = {"Cache-Control": "private, max-age=86400, immutable"}


@router.get("/media/photos/{photoId}/{size}", response_class=JpegResponse)
async def get_photo_file(
    uow: Uow,
    viewer: OptionalUser,
    photo_id: Annotated[UUID, Path(alias="photoId")],
    size: PhotoSize,
) -> JpegResponse:
    """A photo that is not approved requires its owner's or a moderator's token."""
    content = await photos.read_photo_file(uow, viewer, photo_id, size)
    return JpegResponse(content, headers=CACHE_HEADERS)
