from http import HTTPStatus

from fastapi import APIRouter, UploadFile

from app.routes.dependencies import CurrentUser, Uow
from app.routes.path_parameters import PhotoId
from app.schemas.photo import OwnPhoto, PhotoOrderRequest
from app.services.photos import own_photos

router = APIRouter(tags=["photos"])


@router.post("/photos")
async def upload_photo(uow: Uow, user: CurrentUser, file: UploadFile) -> OwnPhoto:
    return await own_photos.upload_photo(uow, user, file.file, file.filename or "")


@router.put("/photos/order", status_code=HTTPStatus.NO_CONTENT)
async def reorder_photos(uow: Uow, user: CurrentUser, body: PhotoOrderRequest) -> None:
    await own_photos.reorder_photos(uow, user, body.photo_ids)


@router.delete("/photos/{photoId}", status_code=HTTPStatus.NO_CONTENT)
async def delete_photo(uow: Uow, user: CurrentUser, photo_id: PhotoId) -> None:
    await own_photos.delete_photo(uow, user, photo_id)
