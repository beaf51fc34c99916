import logging
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from app.config import Settings
from app.database import SessionFactory
from app.errors import ForbiddenError, NotFoundError, UnavailableError
from app.live_updates.notifications import notify_students_and_teachers
from app.media import storage
from app.models import ChildSettings, MediaFile, Profile
from app.profiles.access import require_student_access
from app.sync.writer import lock_center

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Upload:
    actor: Profile
    student_id: UUID
    media_id: UUID
    consent_epoch: int


def find_child_settings(session: Session, student_id: UUID) -> ChildSettings | None:
    return session.scalar(select(ChildSettings).filter_by(student_id=student_id))


def select_current_media(student_id: UUID) -> Select[MediaFile]:
    """Select the student's uploads that were neither deleted nor withdrawn."""
    return (
        select(MediaFile)
        .filter_by(student_id=student_id, deleted_at=None)
        .join(ChildSettings, ChildSettings.student_id == MediaFile.student_id)
        .where(ChildSettings.consent_epoch == MediaFile.consent_epoch)
    )


def find_current_media(session: Session, student_id: UUID, media_id: UUID) -> MediaFile | None:
    return session.scalar(select_current_media(student_id).where(MediaFile.id == media_id))


def require_upload_permission(session: Session, upload: Upload) -> None:
    require_student_access(session, upload.actor, upload.student_id)
    child_settings = find_child_settings(session, upload.student_id)
    if child_settings is None or not child_settings.media_consent:
        raise ForbiddenError("The student has no media consent")
    if child_settings.consent_epoch != upload.consent_epoch:
        raise ForbiddenError("consentEpoch is not the student's current consent epoch")
    media_file = session.get(MediaFile, (upload.student_id, upload.media_id))
    if media_file and media_file.consent_epoch != upload.consent_epoch:
        raise ForbiddenError("The media id was deleted by a withdrawal of consent")


def authorize_upload(session_factory: SessionFactory, upload: Upload) -> None:
    """Refuse an upload before its body is read. `store_upload` checks again under the lock."""
    with session_factory.begin() as session:
        require_upload_permission(session, upload)


def register_upload(session_factory: SessionFactory, upload: Upload, content_type: str) -> None:
    with session_factory.begin() as session, lock_center(session, upload.actor.center_id) as writer:
        require_upload_permission(session, upload)
        session.merge(
            MediaFile(
                student_id=upload.student_id,
                id=upload.media_id,
                consent_epoch=upload.consent_epoch,
                content_type=content_type,
                created_at=writer.now,
                deleted_at=None,
            )
        )
        notify_students_and_teachers(session, [upload.student_id])


async def store_upload(
    session_factory: SessionFactory,
    settings: Settings,
    upload: Upload,
    content: bytes,
    content_type: str,
) -> None:
    """Write the file before its row, so that a row always has a complete file."""
    path = storage.get_file_path(settings, upload.student_id, upload.consent_epoch, upload.media_id)
    try:
        await storage.write_file(path, content)
    except OSError as error:
        logger.error("Writing to media_directory failed: %s", error.strerror)
        raise UnavailableError("The media storage is unavailable; retry the request") from None
    try:
        await run_in_threadpool(register_upload, session_factory, upload, content_type)
    except ForbiddenError:
        await run_in_threadpool(delete_unregistered_file, session_factory, upload, path)
        raise


def delete_unregistered_file(session_factory: SessionFactory, upload: Upload, path: Path) -> None:
    with session_factory.begin() as session:
        media_file = find_current_media(session, upload.student_id, upload.media_id)
    if media_file is None:
        path.unlink(missing_ok=True)


def get_media_file(
    session_factory: SessionFactory,
    settings: Settings,
    actor: Profile,
    student_id: UUID,
    media_id: UUID,
) -> tuple[bytes, str]:
    """Return the content and content type of a stored file."""
    with session_factory.begin() as session:
        require_student_access(session, actor, student_id)
        media_file = find_current_media(session, student_id, media_id)
    if media_file is not None:
        path = storage.get_file_path(settings, student_id, media_file.consent_epoch, media_id)
        with suppress(FileNotFoundError):
            return path.read_bytes(), media_file.content_type
    raise NotFoundError("The student has no media with this id")
