from fastapi import APIRouter

from app.models.enums import PhotoSize
from app.routes.dependencies import OptionalUser, Uow
from app.routes.path_parameters import PhotoId
from app.routes.responses import JpegResponse
from app.services.photos import photo_access

router = APIRouter(tags=["media"])

# Private, because a shared cache would keep serving a photo after its removal.
CACHE_HEADERS = {"Cache-Control": "private, max-age=86400, immutable"}


@router.get("/media/photos/{photoId}/{size}", response_class=JpegResponse)
async def get_photo_file(
    uow: Uow,
    viewer: OptionalUser,
    photo_id: PhotoId,
    size: PhotoSize,
) -> JpegResponse:
    """A photo that is not approved requires its owner's or a moderator's token."""
    content = await photo_access.read_photo_file(uow, viewer, photo_id, size)
    return JpegResponse(content, headers=CACHE_HEADERS)
