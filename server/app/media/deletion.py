"""Each deletion commits before it touches a file, and `purge_files` completes any that failed."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from app.config import Settings
from app.database import SessionFactory
from app.errors import ConflictError
from app.media import storage
from app.media.references import list_referenced_media_ids
from app.media.service import find_child_settings, find_current_media, select_current_media
from app.models import MediaFile, Profile
from app.profiles.access import require_student_access
from app.sync.writer import lock_center

logger = logging.getLogger(__name__)

# How long after its upload a file is kept although no record refers to it.
UNUSED_FILE_RETENTION = timedelta(days=1)


@contextmanager
def log_storage_errors() -> Iterator[None]:
    """A committed deletion already makes its files unreadable, so the request still succeeds."""
    try:
        yield
    except OSError as error:
        logger.error("Deleting from media_directory failed: %s", error.strerror)


def delete_media_file(
    session_factory: SessionFactory,
    settings: Settings,
    actor: Profile,
    student_id: UUID,
    media_id: UUID,
) -> None:
    with session_factory.begin() as session, lock_center(session, actor.center_id) as writer:
        require_student_access(session, actor, student_id)
        media_file = find_current_media(session, student_id, media_id)
        if media_file is None:
            return
        if media_id in list_referenced_media_ids(session, student_id):
            raise ConflictError("A record refers to this media id")
        media_file.deleted_at = writer.now
    path = storage.get_file_path(settings, student_id, media_file.consent_epoch, media_id)
    with log_storage_errors():
        path.unlink(missing_ok=True)


def delete_revoked_files(
    session_factory: SessionFactory, settings: Settings, student_id: UUID
) -> None:
    """Delete the files of earlier consent epochs, or all files if the student no longer exists."""
    with session_factory.begin() as session:
        child_settings = find_child_settings(session, student_id)
    with log_storage_errors():
        if child_settings is None:
            storage.delete_student_directory(settings, student_id)
        else:
            storage.delete_files_before_epoch(settings, student_id, child_settings.consent_epoch)


def expire_unused_media(session: Session, student: Profile, cutoff: datetime) -> list[MediaFile]:
    """Mark deleted each upload older than `cutoff` that no record refers to; return the others."""
    with lock_center(session, student.center_id) as writer:
        referenced_ids = list_referenced_media_ids(session, student.id)
        media_files = session.scalars(select_current_media(student.id)).all()
        for media_file in media_files:
            if media_file.id not in referenced_ids and media_file.created_at < cutoff:
                media_file.deleted_at = writer.now
    return [media_file for media_file in media_files if media_file.deleted_at is None]


def delete_unused_files(
    session_factory: SessionFactory, settings: Settings, student_id: UUID
) -> None:
    """Also deletes the partial and unregistered files of uploads that a crash interrupted."""
    cutoff = datetime.now(UTC) - UNUSED_FILE_RETENTION
    with session_factory.begin() as session:
        student = session.get(Profile, student_id)
        kept_files = expire_unused_media(session, student, cutoff) if student else []
    kept_paths = {
        storage.get_file_path(settings, student_id, media_file.consent_epoch, media_file.id)
        for media_file in kept_files
    }
    with log_storage_errors():
        for path in storage.list_files_older_than(settings, student_id, cutoff):
            if path not in kept_paths:
                path.unlink(missing_ok=True)


def purge_files(session_factory: SessionFactory, settings: Settings) -> None:
    for student_id in storage.list_student_ids(settings):
        delete_revoked_files(session_factory, settings, student_id)
        delete_unused_files(session_factory, settings, student_id)
