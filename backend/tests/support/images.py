"""Builds, uploads and downloads images."""

import io

import pytest
from PIL import Image

RED = (200, 30, 30)


def encode_image(image=None, image_format="JPEG", **options):
    output = io.BytesIO()
    (image or Image.new("RGB", (60, 80), RED)).save(output, image_format, **options)
    return output.getvalue()


async def post_photo(member, content=None, file_name="photo.jpg"):
    content = encode_image() if content is None else content
    return await member.post("/photos", files={"file": (file_name, content, "image/jpeg")})


async def upload_photo(member, content=None):
    """Upload a photo that must be accepted, and return it."""
    return (await post_photo(member, content)).raise_for_status().json()


async def submit_frames(member, frame_count=2):
    files = [("frames", ("frame.jpg", encode_image(), "image/jpeg"))] * frame_count
    return await member.post("/verification", files=files)


async def download_image(client, url):
    response = await client.get(url)
    return Image.open(io.BytesIO(response.raise_for_status().content))


@pytest.fixture
def create_member_with_files(create_member):
    """Like `create_member`, but the photos are uploaded, so that their files exist."""

    async def create_member_with_files(*, photo_count=2, **overrides):
        member = await create_member(photo_count=0, **overrides)
        member.photos = [await upload_photo(member) for _ in range(photo_count)]
        return member

    return create_member_with_files


@pytest.fixture
def list_media_files(settings):
    return lambda directory="": list((settings.media_directory / directory).rglob("*.jpg"))
