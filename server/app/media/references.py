"""The `media:<id>` references from records to uploaded files."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.models import BoardTile, MediaFile, Scene, ScheduleItem
from app.sync.fields import MEDIA_REF_PREFIX
from app.sync.rows import RecordModel, Row, find_rows

MEDIA_REF_COLUMNS: dict[RecordModel, tuple[str, ...]] = {
    Scene: ("photo_ref",),
    BoardTile: ("image_ref", "voice_ref"),
    ScheduleItem: ("image_ref",),
}


def get_media_ids_by_column(model: RecordModel, row: Row) -> dict[str, UUID]:
    refs = {name: row.get(name) or "" for name in MEDIA_REF_COLUMNS[model]}
    return {
        name: UUID(ref.removeprefix(MEDIA_REF_PREFIX))
        for name, ref in refs.items()
        if ref.startswith(MEDIA_REF_PREFIX)
    }


def list_referenced_media_ids(session: Session, student_id: UUID) -> set[UUID]:
    return {
        media_id
        for model in MEDIA_REF_COLUMNS
        for row in find_rows(
            session, model, model.student_id == student_id, model.deleted_at.is_(None)
        )
        for media_id in get_media_ids_by_column(model, row).values()
    }


def adds_deleted_media(session: Session, model: RecordModel, stored: Row, edited: Row) -> bool:
    """Return whether `edited` refers to a deleted file that `stored` does not refer to."""
    if model not in MEDIA_REF_COLUMNS:
        return False
    added_ids = set(get_media_ids_by_column(model, edited).values())
    added_ids -= set(get_media_ids_by_column(model, stored).values())
    statement = select(MediaFile.id).where(
        MediaFile.student_id == stored["student_id"],
        MediaFile.id.in_(added_ids),
        MediaFile.deleted_at.is_not(None),
    )
    return bool(added_ids) and session.scalar(statement) is not None
