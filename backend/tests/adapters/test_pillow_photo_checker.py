import io

import pytest
from PIL import Image

from app.adapters import PhotoCheckResult
from app.adapters.pillow_photo_checker import PillowPhotoChecker


def create_gradient(width, height):
    return Image.linear_gradient("L").resize((width, height))


async def check_image(image):
    buffer = io.BytesIO()
    image.convert("RGB").save(buffer, "JPEG")
    return await PillowPhotoChecker().check_photo(buffer.getvalue(), "photo.jpg")


@pytest.mark.parametrize(
    "image",
    [
        pytest.param(create_gradient(600, 800), id="portrait"),
        pytest.param(create_gradient(200, 200), id="smallest"),
        pytest.param(create_gradient(390, 844), id="phone screenshot"),
        pytest.param(create_gradient(600, 800).point(lambda level: level // 8), id="dark"),
    ],
)
async def test_usable_photo_stays_pending_for_a_moderator(image):
    assert await check_image(image) == PhotoCheckResult("pending")


@pytest.mark.parametrize(
    ("image", "expected_reason"),
    [
        (create_gradient(199, 300), "too_small"),
        (create_gradient(1600, 400), "too_narrow"),
        (create_gradient(100, 1600), "too_narrow"),
        (Image.new("RGB", (600, 800), "white"), "blank"),
        (Image.new("RGB", (600, 800), "red"), "blank"),
        (Image.effect_noise((600, 800), sigma=8), "blank"),
    ],
)
async def test_unusable_photo_is_rejected_with_its_reason(image, expected_reason):
    assert await check_image(image) == PhotoCheckResult("rejected", expected_reason)
