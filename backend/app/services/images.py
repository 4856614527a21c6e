"""Converts an uploaded image into upright sRGB JPEGs without metadata. Every function blocks."""

import base64
import io
import math
from contextlib import suppress
from dataclasses import dataclass
from typing import BinaryIO

from PIL import Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "AVIF", "HEIF")
FULL_EDGE_PIXELS = 1600
THUMBNAIL_EDGE_PIXELS = 480
PREVIEW_EDGE_PIXELS = 6
JPEG_QUALITY = 85

register_heif_opener()
# `convert_image` enforces the configured limit, which replaces Pillow's own.
Image.MAX_IMAGE_PIXELS = None


class UnreadableImageError(Exception):
    pass


class TooManyPixelsError(Exception):
    pass


@dataclass(frozen=True)
class ConvertedImage:
    full: bytes
    thumbnail: bytes
    preview_data_uri: str


def convert_image(file: BinaryIO, max_pixel_count: int) -> ConvertedImage:
    """Detect the format from the content, and check the pixel count before decoding."""
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as source:
            if source.width * source.height > max_pixel_count:
                raise TooManyPixelsError(
                    f"Image has {source.width}x{source.height} pixels;"
                    f" the limit is {max_pixel_count}"
                )
            image = _normalize_image(source)
    # The decoders report corrupt data with all of these types.
    except (OSError, SyntaxError, ValueError, EOFError, RuntimeError) as error:
        raise UnreadableImageError(
            f"File is not a complete image in one of these formats: {', '.join(ACCEPTED_FORMATS)}"
        ) from error

    full = _encode_image(image, "JPEG")
    image.thumbnail((THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS))
    thumbnail = _encode_image(image, "JPEG")
    image.thumbnail((PREVIEW_EDGE_PIXELS, PREVIEW_EDGE_PIXELS))
    preview = base64.b64encode(_encode_image(image, "PNG")).decode()
    return ConvertedImage(full, thumbnail, f"data:image/png;base64,{preview}")


def _normalize_image(source: Image.Image) -> Image.Image:
    icc_profile = source.info.get("icc_profile")
    # A JPEG can be decoded at a fraction of its size, which is several times faster.
    scale = FULL_EDGE_PIXELS / max(source.size)
    source.draft(None, (math.ceil(source.width * scale), math.ceil(source.height * scale)))

    image = _convert_to_resizable_mode(source)
    image.thumbnail((FULL_EDGE_PIXELS, FULL_EDGE_PIXELS))
    ImageOps.exif_transpose(image, in_place=True)

    alpha = image.getchannel("A") if image.mode in {"RGBA", "LA"} else None
    # A new image carries none of the source's metadata.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(_convert_to_srgb(image, icc_profile), mask=alpha)
    return canvas


def _convert_to_resizable_mode(image: Image.Image) -> Image.Image:
    """Expand palettes and color keys, and reduce 16-bit samples, which `convert` would clip."""
    if image.mode == "I;16":
        return image.point(lambda sample: sample / 256).convert("L")
    if image.mode in {"1", "P"} or "transparency" in image.info:
        return image.convert("RGBA")
    return image


def _convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    converted_image = None
    if icc_profile:
        # Like image viewers, ignore a profile that is corrupt or meant for another color mode.
        with suppress(ImageCms.PyCMSError):
            converted_image = ImageCms.profileToProfile(
                image, io.BytesIO(icc_profile), ImageCms.createProfile("sRGB"), outputMode="RGB"
            )
    return converted_image or image.convert("RGB")


def _encode_image(image: Image.Image, image_format: str) -> bytes:
    output = io.BytesIO()
    image.save(output, image_format, quality=JPEG_QUALITY)
    return output.getvalue()
