"""Image files under `media_directory`, each addressed by a key: its relative path.

The file system is not transactional, so every file without a committed owner has a `FileDeletion`
row. A rollback or a crash therefore leaves no orphaned file, and no task scans the directory.
"""

import asyncio
from collections.abc import Iterable, Mapping
from contextlib import suppress
from datetime import timedelta
from pathlib import Path
from uuid import UUID

import aiofiles.os
from sqlalchemy import select

from app.clock import get_now
from app.errors import NotFoundError
from app.models import FileDeletion
from app.models.enums import PhotoSize
from app.task_names import TaskName
from app.unit_of_work import UnitOfWork

UNCOMMITTED_FILE_TTL = timedelta(minutes=15)
DELETION_BATCH_SIZE = 500

# One thread switch per file, where `aiofiles.open` takes three.
_read_bytes = aiofiles.os.wrap(Path.read_bytes)


def build_photo_key(photo_id: UUID, size: PhotoSize) -> str:
    return _build_key("photos", photo_id, size)


def list_photo_keys(photo_ids: Iterable[UUID]) -> list[str]:
    return [build_photo_key(photo_id, size) for photo_id in photo_ids for size in PhotoSize]


def build_frame_key(attempt_id: UUID, frame_index: int) -> str:
    return _build_key("selfies", attempt_id, str(frame_index))


def build_evidence_key(report_id: UUID, photo_id: UUID, size: PhotoSize) -> str:
    return _build_key("evidence", report_id, f"{photo_id}-{size}")


def _build_key(directory: str, owner_id: UUID, suffix: str) -> str:
    # The id's prefix spreads the files over 4,096 subdirectories.
    return f"{directory}/{owner_id.hex[:3]}/{owner_id}-{suffix}.jpg"


async def read_file(uow: UnitOfWork, key: str) -> bytes:
    try:
        return await _read_bytes(uow.settings.media_directory / key)
    except FileNotFoundError as error:
        raise NotFoundError("Image file was not found") from error


async def write_files(uow: UnitOfWork, contents_by_key: Mapping[str, bytes]) -> None:
    """Commit, then write the files. They are kept only if the next transaction commits too."""
    deletion = FileDeletion(keys=list(contents_by_key), delete_at=get_now() + UNCOMMITTED_FILE_TTL)
    uow.session.add(deletion)
    await uow.commit()

    await asyncio.to_thread(_write_contents, uow.settings.media_directory, contents_by_key)
    await uow.session.delete(deletion)


def _write_contents(media_directory: Path, contents_by_key: Mapping[str, bytes]) -> None:
    for key, content in contents_by_key.items():
        path = media_directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)


def schedule_file_deletion(uow: UnitOfWork, keys: Iterable[str]) -> None:
    """Have the worker delete the files once the current transaction has committed."""
    uow.session.add(FileDeletion(keys=list(keys), delete_at=get_now()))
    uow.enqueue_task(TaskName.DELETE_SCHEDULED_FILES)


async def delete_scheduled_files(uow: UnitOfWork) -> None:
    deletions = await uow.session.scalars(
        select(FileDeletion)
        .where(FileDeletion.delete_at <= get_now())
        .limit(DELETION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    for deletion in deletions:
        for key in deletion.keys:
            with suppress(FileNotFoundError):
                await aiofiles.os.remove(uow.settings.media_directory / key)
        await uow.session.delete(deletion)
