from collections import defaultdict
from datetime import datetime
from typing import Any

from app.config import Settings
from app.database import SessionFactory
from app.media.deletion import delete_revoked_files
from app.media.references import adds_deleted_media
from app.models import ActivityProgress, Assignment, ConsentEvent, Profile
from app.profiles.access import list_allowed_students
from app.sync.consent import apply_consent_events, redact_rows
from app.sync.parsing import PushEntry, parse_batch
from app.sync.record_types import RECORD_TYPES, RecordType
from app.sync.rows import RecordModel, Row, RowKey, find_rows_by_key, get_row_key
from app.sync.schemas import PushResponse
from app.sync.writer import CenterWriter, lock_center

CONFLICT_TIMESTAMP_COLUMNS: dict[RecordModel, tuple[str, ...]] = {
    ConsentEvent: ("at",),
    Assignment: ("plan_updated_at",),
    ActivityProgress: ("teacher_edited_at",),
}


def clamp_timestamps(model: RecordModel, row: Row, now: datetime) -> None:
    """Limit the timestamps that decide conflicts, so that a fast clock cannot block later edits."""
    for name in ("updated_at", *CONFLICT_TIMESTAMP_COLUMNS.get(model, ())):
        if row.get(name) and row[name] > now:
            row[name] = now


def store_records(
    writer: CenterWriter, actor: Profile, record_type: RecordType, entries: list[PushEntry]
) -> None:
    """Merge records of one type with their stored versions, and mark each permitted entry stored.

    A row is rewritten even if the stored version wins, so that the sender pulls that version.
    """
    model = record_type.model
    keys = [get_row_key(entry.row) for entry in entries]
    stored_rows = find_rows_by_key(writer.session, model, keys)
    merged_rows: dict[RowKey, Row] = {}
    for key, entry in zip(keys, entries, strict=True):
        clamp_timestamps(model, entry.row, writer.now)
        previous_row = merged_rows.get(key) or stored_rows.get(key)
        merged_row = record_type.merge_rule(previous_row, entry.row, actor)
        if merged_row is None:
            continue
        # A device that was offline can still refer to a photo that has been replaced and deleted.
        if previous_row and adds_deleted_media(writer.session, model, previous_row, merged_row):
            merged_row = previous_row
        merged_rows[key] = merged_row
        entry.is_stored = True
    writer.write_rows(model, redact_rows(writer, model, list(merged_rows.values())))
    if model is ConsentEvent:
        new_events = [row for key, row in merged_rows.items() if key not in stored_rows]
        apply_consent_events(writer, new_events)


def push_records(
    session_factory: SessionFactory, settings: Settings, actor: Profile, batch: dict[str, list[Any]]
) -> PushResponse:
    """Store every valid and permitted record of `batch` in one transaction."""
    entries = parse_batch(batch)
    with session_factory.begin() as session, lock_center(session, actor.center_id) as writer:
        # Read under the lock, because linking and deleting students take it too.
        student_ids = {student.id for student in list_allowed_students(session, actor)}
        entries_by_type: dict[str, list[PushEntry]] = defaultdict(list)
        for entry in entries:
            if entry.row.get("student_id") in student_ids:
                entries_by_type[entry.type_name].append(entry)
        for record_type in RECORD_TYPES:
            if record_type.name in entries_by_type and actor.role in record_type.writer_roles:
                store_records(writer, actor, record_type, entries_by_type[record_type.name])

    # Also runs for a repeated event, which completes a deletion that a crash interrupted.
    if any(entry.is_stored for entry in entries_by_type["consentEvents"]):
        delete_revoked_files(session_factory, settings, actor.id)
    return PushResponse(results=[entry.to_result() for entry in entries], server_time=writer.now)
