from datetime import datetime
from typing import Any

from app.config import Settings
from app.database import SessionFactory
from app.media.service import delete_revoked_files
from app.models import ConsentEvent, Profile
from app.profiles.access import list_allowed_students
from app.sync.consent import apply_consent_events, redact_rows
from app.sync.parsing import parse_batch
from app.sync.record_types import RECORD_TYPES, RecordType
from app.sync.rows import RecordModel, Row, RowKey, find_rows_by_key, get_row_key
from app.sync.schemas import PushResponse, PushResult
from app.sync.writer import CenterWriter, lock_center


def clamp_timestamps(model: RecordModel, row: Row, now: datetime) -> Row:
    """Limit the timestamps that decide conflicts, so that a fast clock cannot block later edits."""
    names = ("updated_at", "at" if model is ConsentEvent else "plan_updated_at")
    return row | {name: now for name in names if name in row and row[name] > now}


def store_records(
    writer: CenterWriter,
    actor: Profile,
    record_type: RecordType,
    entries: list[tuple[PushResult, Row]],
) -> None:
    """Merge records of one type with their stored versions, and set each result's status.

    A row is rewritten even if the stored version wins, so that the sender pulls that version.
    """
    model = record_type.model
    stored_rows = find_rows_by_key(writer.session, model, {get_row_key(row) for _, row in entries})
    merged_rows: dict[RowKey, Row] = {}
    for result, row in entries:
        key = get_row_key(row)
        previous_row = merged_rows.get(key, stored_rows.get(key))
        incoming_row = clamp_timestamps(model, row, writer.now)
        merged_row = record_type.merge_rule(previous_row, incoming_row, actor)
        if merged_row is not None:
            merged_rows[key] = merged_row
            result.status = "accepted"
    writer.write_rows(model, redact_rows(writer, model, list(merged_rows.values())))
    if model is ConsentEvent:
        apply_consent_events(writer, [merged_rows[k] for k in merged_rows if k not in stored_rows])


def push_records(
    session_factory: SessionFactory, settings: Settings, actor: Profile, batch: dict[str, list[Any]]
) -> PushResponse:
    """Store every valid and permitted record of `batch` in one transaction."""
    entries = parse_batch(batch)
    with session_factory.begin() as session, lock_center(session, actor.center_id) as writer:
        # Read under the lock, because linking and deleting students take it too.
        student_ids = {student.id for student in list_allowed_students(session, actor)}
        permitted_entries: dict[str, list[tuple[PushResult, Row]]] = {}
        for entry in entries:
            if entry.row is None:
                continue
            entry.result.status = "forbidden"
            if entry.row["student_id"] in student_ids:
                permitted_entries.setdefault(entry.result.type, []).append(
                    (entry.result, entry.row)
                )
        for record_type in RECORD_TYPES:
            if record_type.name in permitted_entries and actor.role in record_type.writer_roles:
                store_records(writer, actor, record_type, permitted_entries[record_type.name])

    # Also runs for a repeated event, which completes a deletion that a crash interrupted.
    if "consentEvents" in permitted_entries and actor.role == "student":
        delete_revoked_files(session_factory, settings, actor.id)
    return PushResponse(results=[entry.result for entry in entries], server_time=writer.now)
