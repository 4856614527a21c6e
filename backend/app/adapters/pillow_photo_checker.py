import asyncio
import io

from PIL import Image, ImageStat

from app.adapters.protocols import PhotoCheckResult
from app.models.enums import PhotoModeration, PhotoRejectReason

MIN_SIDE_PIXELS = 200
MAX_ASPECT_RATIO = 3
# On a scale of 0 to 255. Reducing the image first averages out sensor noise.
MIN_STANDARD_DEVIATION = 3
SAMPLE_SIZE = (64, 64)


def _find_reject_reason(encoded_image: bytes) -> PhotoRejectReason | None:
    with Image.open(io.BytesIO(encoded_image)) as image:
        short_side, long_side = sorted(image.size)
        if long_side > short_side * MAX_ASPECT_RATIO:
            return PhotoRejectReason.TOO_NARROW
        if short_side < MIN_SIDE_PIXELS:
            return PhotoRejectReason.TOO_SMALL
        image.thumbnail(SAMPLE_SIZE)
        if max(ImageStat.Stat(image).stddev) < MIN_STANDARD_DEVIATION:
            return PhotoRejectReason.BLANK
    return None


class PillowPhotoChecker:
    """Rejects unusable images. It cannot classify content, so a moderator decides all others."""

    async def check_photo(self, image: bytes, file_name: str) -> PhotoCheckResult:
        reject_reason = await asyncio.to_thread(_find_reject_reason, image)
        if reject_reason is None:
            return PhotoCheckResult(PhotoModeration.PENDING)
        return PhotoCheckResult(PhotoModeration.REJECTED, reject_reason)
