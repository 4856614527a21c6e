import io
import struct

import pytest
from PIL import ExifTags, Image, ImageCms, PngImagePlugin

from tests.support.images import RED, download_image, encode_image, post_photo, upload_photo

BLUE = (30, 30, 200)
WHITE = (255, 255, 255)
SIZE = (80, 40)
# JPEG compression changes each sample slightly.
COLOR_TOLERANCE = 6


@pytest.fixture
async def member(create_member):
    return await create_member(photo_count=0)


@pytest.fixture
def store_image(member):
    """Upload a file and return the stored image."""

    async def store_image(content, url_field="url"):
        photo = await upload_photo(member, content)
        return await download_image(member, photo[url_field])

    return store_image


def assert_color(image, expected_color, position=(5, 5)):
    assert image.getpixel(position) == pytest.approx(expected_color, abs=COLOR_TOLERANCE)


def encode_rotated_image(image_format):
    """Encode a located photo whose left half is blue, to be displayed with that half on top."""
    image = Image.new("RGB", SIZE, RED)
    image.paste(BLUE, (0, 0, 40, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (40.0, 25.0, 0.0)}
    return encode_image(image, image_format, exif=exif.tobytes(), comment="home", xmp=b"<home/>")


def build_png_header(width, height):
    """Build a PNG without pixel data, which any attempt to decode would report as unreadable."""
    output = io.BytesIO()
    output.write(b"\x89PNG\r\n\x1a\n")
    PngImagePlugin.putchunk(output, b"IHDR", struct.pack(">IIBBBBB", width, height, 8, 2, 0, 0, 0))
    PngImagePlugin.putchunk(output, b"IDAT")
    return output.getvalue()


def build_profile_with_red_and_blue_swapped():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    return profile.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "PNG", "WEBP"])
async def test_exif_orientation_is_applied(store_image, image_format):
    image = await store_image(encode_rotated_image(image_format))

    assert image.size == (40, 80)
    assert_color(image, BLUE, position=(35, 5))


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
async def test_metadata_is_removed(store_image, url_field):
    image = await store_image(encode_rotated_image("JPEG"), url_field)

    assert [marker for marker, _ in image.applist] == ["APP0"]


@pytest.mark.parametrize("image_format", ["HEIF", "PNG", "WEBP", "AVIF"])
async def test_format_is_detected_despite_jpeg_content_type(store_image, image_format):
    assert_color(await store_image(encode_image(image_format=image_format)), RED)


async def test_cmyk_jpeg_keeps_its_color(store_image):
    content = encode_image(Image.new("RGB", SIZE, RED).convert("CMYK"))

    assert_color(await store_image(content), RED)


async def test_16_bit_grayscale_png_keeps_its_brightness(store_image):
    content = encode_image(Image.new("I;16", SIZE, 0x8000), "PNG")

    assert_color(await store_image(content), (128, 128, 128))


@pytest.mark.parametrize(
    ("mode", "options"), [("RGBA", {}), ("LA", {}), ("P", {"transparency": 0})]
)
async def test_transparency_becomes_white(store_image, mode, options):
    content = encode_image(Image.new(mode, SIZE), "PNG", **options)

    assert_color(await store_image(content), WHITE)


@pytest.mark.parametrize(
    ("mode", "image_format"), [("RGB", "JPEG"), ("RGB", "HEIF"), ("RGBA", "PNG")]
)
async def test_color_profile_is_converted_to_srgb(store_image, mode, image_format):
    profile = build_profile_with_red_and_blue_swapped()
    content = encode_image(Image.new(mode, SIZE, RED), image_format, icc_profile=profile)

    assert_color(await store_image(content), BLUE)


async def test_corrupt_color_profile_is_ignored(store_image):
    assert_color(await store_image(encode_image(icc_profile=b"not a profile")), RED)


async def test_corrupt_exif_is_ignored(store_image):
    assert_color(await store_image(encode_image(image_format="PNG", exif=b"Exif\0\0corrupt!")), RED)


@pytest.mark.parametrize(
    ("url_field", "expected_size"), [("url", (1200, 1600)), ("thumbnailUrl", (360, 480))]
)
async def test_12_megapixel_photo_is_reduced(store_image, url_field, expected_size):
    image = await store_image(encode_image(Image.new("RGB", (3000, 4000), RED)), url_field)

    assert image.size == expected_size


@pytest.mark.parametrize("size", [(4000, 1), (1, 4000), (1, 1)])
async def test_extremely_narrow_image_reaches_the_checker(member, size):
    response = await post_photo(member, encode_image(Image.new("RGB", size)), "reject.jpg")

    assert response.json()["code"] == "photo_rejected"


@pytest.mark.parametrize("content", [b"Shopping list", b""], ids=["text", "empty"])
async def test_file_that_is_no_image_is_refused(member, content):
    response = await post_photo(member, content)

    assert (response.status_code, response.json()["code"]) == (422, "photo_unreadable")


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "PNG", "WEBP", "AVIF"])
async def test_truncated_image_is_refused(member, image_format):
    content = encode_image(Image.effect_noise((128, 128), 64).convert("RGB"), image_format)

    response = await post_photo(member, content[: len(content) // 2])

    assert (response.status_code, response.json()["code"]) == (422, "photo_unreadable")


async def test_400_megapixel_png_is_refused_without_decoding(member):
    content = build_png_header(20_000, 20_000)

    response = await post_photo(member, content)

    assert (response.status_code, response.json()["code"]) == (422, "photo_too_many_pixels")


async def test_file_over_the_byte_limit_is_refused(member, settings):
    response = await post_photo(member, encode_image().ljust(settings.max_photo_bytes + 1, b"\0"))

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


async def test_file_at_the_byte_limit_is_accepted(member, settings):
    response = await post_photo(member, encode_image().ljust(settings.max_photo_bytes, b"\0"))

    assert response.status_code == 200
