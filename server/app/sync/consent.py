"""Applies consent events, and keeps references to withdrawn media out of the records."""

from collections.abc import Collection, Iterable
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.media.references import MEDIA_REF_COLUMNS, get_media_ids_by_column
from app.models import BoardTile, ChildSettings, MediaFile, Scene
from app.sync.rows import RecordModel, Row, create_tombstone, find_rows, is_tombstone
from app.sync.writer import CenterWriter


@dataclass(frozen=True)
class ConsentState:
    is_granted: bool
    withdrawn_at: datetime | None
    withdrawn_media_ids: Collection[UUID]
    deleted_scene_ids: Collection[str]

    def covers_row(self, row: Row) -> bool:
        """Return whether the row was written under the consent that is in force."""
        return self.is_granted and (
            self.withdrawn_at is None or row["updated_at"] >= self.withdrawn_at
        )


def get_settings_row(session: Session, student_id: UUID) -> Row:
    return find_rows(session, ChildSettings, ChildSettings.student_id == student_id)[0]


def load_consent_state(session: Session, student_id: UUID) -> ConsentState:
    settings = get_settings_row(session, student_id)
    withdrawn_media_ids = session.scalars(
        select(MediaFile.id).where(
            MediaFile.student_id == student_id, MediaFile.consent_epoch < settings["consent_epoch"]
        )
    )
    deleted_scene_ids = session.scalars(
        select(Scene.id).where(Scene.student_id == student_id, Scene.deleted_at.is_not(None))
    )
    return ConsentState(
        is_granted=settings["media_consent"],
        withdrawn_at=settings["consent_withdrawn_at"],
        withdrawn_media_ids=set(withdrawn_media_ids),
        deleted_scene_ids=set(deleted_scene_ids),
    )


def redact_row(model: RecordModel, row: Row, consent: ConsentState, now: datetime) -> Row:
    """Delete a scene or hotspot that consent does not cover; clear other rows' media references."""
    if is_tombstone(row):
        return row
    is_covered = consent.covers_row(row)
    cleared_refs = {
        name: None
        for name, media_id in get_media_ids_by_column(model, row).items()
        if not is_covered or media_id in consent.withdrawn_media_ids
    }
    if model is Scene and (not is_covered or cleared_refs):
        return create_tombstone(row, now)
    is_hotspot = model is BoardTile and row["board_kind"] == "scene"
    if is_hotspot and (not is_covered or row["scene_id"] in consent.deleted_scene_ids):
        return create_tombstone(row, now)
    return row | cleared_refs


def redact_rows(writer: CenterWriter, model: RecordModel, rows: list[Row]) -> list[Row]:
    if model not in MEDIA_REF_COLUMNS:
        return rows
    consent_by_student_id = {
        student_id: load_consent_state(writer.session, student_id)
        for student_id in {row["student_id"] for row in rows}
    }
    return [
        redact_row(model, row, consent_by_student_id[row["student_id"]], writer.now) for row in rows
    ]


def redact_stored_rows(writer: CenterWriter, student_id: UUID) -> None:
    for model in MEDIA_REF_COLUMNS:
        rows = find_rows(writer.session, model, model.student_id == student_id)
        row_pairs = zip(rows, redact_rows(writer, model, rows), strict=True)
        writer.write_rows(model, [redacted for row, redacted in row_pairs if redacted != row])


def apply_consent_events(writer: CenterWriter, events: Iterable[Row]) -> None:
    """Apply new events in order. A grant from another epoch changes nothing.

    The settings row is rewritten even then, so that the sender pulls the consent in force.
    """
    for event in events:
        settings = get_settings_row(writer.session, event["student_id"])
        if not event["is_granted"]:
            previous_withdrawn_at = settings["consent_withdrawn_at"] or event["at"]
            settings |= {
                "media_consent": False,
                "consent_at": None,
                "consent_epoch": settings["consent_epoch"] + 1,
                "consent_withdrawn_at": max(event["at"], previous_withdrawn_at),
            }
        elif event["consent_epoch"] == settings["consent_epoch"]:
            settings |= {"media_consent": True, "consent_at": event["at"]}
        writer.write_rows(ChildSettings, [settings])
        if not event["is_granted"]:
            redact_stored_rows(writer, event["student_id"])
