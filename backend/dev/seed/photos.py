"""Reads and converts the illustrated portraits of the demo members."""

from functools import cache
from pathlib import Path

from app.services.photos.images import ConvertedImage, convert_image

DEMO_PHOTO_DIRECTORY = Path(__file__).parent.parent / "demo_photos"
DEMO_PHOTO_PIXEL_COUNT = 810 * 1080


def list_demo_photo_paths(member_key: str) -> list[Path]:
    return sorted(DEMO_PHOTO_DIRECTORY.glob(f"{member_key}-*.webp"))


@cache
def convert_demo_photo(path: Path) -> ConvertedImage:
    with path.open("rb") as file:
        return convert_image(file, DEMO_PHOTO_PIXEL_COUNT)
