"""Converts an uploaded image into upright sRGB JPEGs without metadata. Every function blocks."""

import base64
import io
import struct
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
    except (EOFError, LookupError, OSError, RuntimeError, SyntaxError, ValueError) as error:
        raise UnreadableImageError(
            f"File is not a complete image in one of these formats: {', '.join(ACCEPTED_FORMATS)}"
        ) from error

    thumbnail = _reduce_image(image, THUMBNAIL_EDGE_PIXELS)
    preview = _encode_image(_reduce_image(thumbnail, PREVIEW_EDGE_PIXELS), "PNG")
    return ConvertedImage(
        full=_encode_image(image, "JPEG"),
        thumbnail=_encode_image(thumbnail, "JPEG"),
        preview_data_uri=f"data:image/png;base64,{base64.b64encode(preview).decode()}",
    )


def _normalize_image(source: Image.Image) -> Image.Image:
    icc_profile = source.info.get("icc_profile")
    # A JPEG can be decoded at a fraction of its size, which is several times faster.
    source.draft(None, _calculate_reduced_size(source, FULL_EDGE_PIXELS))
    source.load()

    image = _reduce_image(_convert_to_resizable_mode(source), FULL_EDGE_PIXELS)
    # Some cameras and editors write malformed EXIF data, which does not affect the pixels.
    with suppress(LookupError, SyntaxError, TypeError, ValueError, struct.error):
        ImageOps.exif_transpose(image, in_place=True)

    alpha = image.getchannel("A") if image.mode in {"RGBA", "LA"} else None
    # A new image carries none of the source's metadata.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(_convert_to_srgb(image, icc_profile), mask=alpha)
    return canvas


def _reduce_image(image: Image.Image, max_edge_pixels: int) -> Image.Image:
    # `Image.thumbnail` would round the short edge of a very narrow image to 0.
    return image.resize(_calculate_reduced_size(image, max_edge_pixels), reducing_gap=2)


def _calculate_reduced_size(image: Image.Image, max_edge_pixels: int) -> tuple[int, int]:
    scale = min(1, max_edge_pixels / max(image.size))
    return max(1, round(image.width * scale)), max(1, round(image.height * scale))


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
