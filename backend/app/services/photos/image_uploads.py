"""Applies the upload limits to an image and converts it off the event loop."""

import asyncio
import os
from concurrent.futures import ThreadPoolExecutor
from http import HTTPStatus
from typing import BinaryIO

from app.errors import ApiError, InvalidFieldError
from app.schemas.errors import ErrorCode
from app.services.photos.images import (
    ConvertedImage,
    TooManyPixelsError,
    UnreadableImageError,
    convert_image,
)
from app.unit_of_work import UnitOfWork

# Bounds the CPU and memory that uploads take from chat. Waiting uploads stay in temporary files.
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image")


async def convert_upload(uow: UnitOfWork, file: BinaryIO, field: str) -> ConvertedImage:
    """Convert the file of the multipart `field`. Commits first, to release the connection."""
    byte_count = file.seek(0, os.SEEK_END)
    if byte_count > uow.settings.max_photo_bytes:
        raise ApiError(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            ErrorCode.PAYLOAD_TOO_LARGE,
            f"File has {byte_count} bytes; the limit is {uow.settings.max_photo_bytes}",
            field=field,
        )

    await uow.commit()
    try:
        return await asyncio.get_running_loop().run_in_executor(
            _executor, convert_image, file, uow.settings.max_photo_pixels
        )
    except TooManyPixelsError as error:
        raise InvalidFieldError(field, str(error), code=ErrorCode.PHOTO_TOO_MANY_PIXELS) from error
    except UnreadableImageError as error:
        raise InvalidFieldError(field, str(error), code=ErrorCode.PHOTO_UNREADABLE) from error
