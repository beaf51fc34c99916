"""Media files live at <media_directory>/<student id>/<consent epoch>_<media id>."""

import os
import shutil
from contextlib import suppress
from datetime import datetime
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from fastapi.concurrency import run_in_threadpool

from app.config import Settings

FILE_NAME_PATTERN = "[0-9]*_*"
PARTIAL_FILE_SUFFIX = ".partial"


def get_student_directory(settings: Settings, student_id: UUID) -> Path:
    return settings.media_directory / str(student_id)


def get_file_path(settings: Settings, student_id: UUID, consent_epoch: int, media_id: UUID) -> Path:
    return get_student_directory(settings, student_id) / f"{consent_epoch}_{media_id}"


def list_student_ids(settings: Settings) -> list[UUID]:
    """Return the id of every student that has a directory."""
    uuid_pattern = "-".join("[0-9a-f]" * length for length in (8, 4, 4, 4, 12))
    return [UUID(path.name) for path in settings.media_directory.glob(uuid_pattern)]


def list_files_older_than(settings: Settings, student_id: UUID, cutoff: datetime) -> list[Path]:
    paths = get_student_directory(settings, student_id).glob(FILE_NAME_PATTERN)
    return [path for path in paths if path.stat().st_mtime < cutoff.timestamp()]


def delete_student_directory(settings: Settings, student_id: UUID) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(get_student_directory(settings, student_id))


def delete_files_before_epoch(settings: Settings, student_id: UUID, consent_epoch: int) -> None:
    for path in get_student_directory(settings, student_id).glob(FILE_NAME_PATTERN):
        if int(path.name.partition("_")[0]) < consent_epoch:
            path.unlink(missing_ok=True)


async def write_file(path: Path, content: bytes) -> None:
    """Write `path` atomically and durably. A failure leaves no partial file."""
    partial_path = path.with_name(f"{path.name}.{uuid4()}{PARTIAL_FILE_SUFFIX}")
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    try:
        async with aiofiles.open(partial_path, "wb") as file:
            await file.write(content)
            await file.flush()
            await run_in_threadpool(os.fsync, file.fileno())
        await aiofiles.os.replace(partial_path, path)
    finally:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(partial_path)
