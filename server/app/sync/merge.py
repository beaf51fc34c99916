"""Pure merge rules. Each returns the row to store, or None if `actor` may not make the change."""

from collections.abc import Callable
from datetime import datetime
from typing import get_args

from app.models import Profile
from app.schemas import MIN_TIMESTAMP
from app.sync.fields import AssignmentStatus
from app.sync.rows import Row, is_tombstone

MergeRule = Callable[[Row | None, Row, Profile], Row | None]

CONSENT_COLUMNS = ("media_consent", "consent_at", "consent_epoch", "consent_withdrawn_at")
STATUS_ORDER = get_args(AssignmentStatus)


def merge_last_write(stored: Row | None, incoming: Row, actor: Profile) -> Row:
    """Keep the newer version. A tombstone wins over every live version."""
    if stored is None:
        return incoming
    if is_tombstone(stored):
        return stored
    if is_tombstone(incoming) or incoming["updated_at"] >= stored["updated_at"]:
        return incoming
    return stored


def merge_insert_only(stored: Row | None, incoming: Row, actor: Profile) -> Row:
    return stored or incoming


def merge_settings(stored: Row | None, incoming: Row, actor: Profile) -> Row | None:
    if stored is None:
        return None
    consent = {name: stored[name] for name in CONSENT_COLUMNS}
    return merge_last_write(stored, incoming, actor) | consent


def merge_assignment(stored: Row | None, incoming: Row, actor: Profile) -> Row | None:
    is_teacher = actor.role == "teacher"
    if stored is None or is_tombstone(incoming):
        return merge_last_write(stored, incoming, actor) if is_teacher else None
    if is_tombstone(stored):
        return stored
    is_newer_plan = is_teacher and incoming["plan_updated_at"] >= stored["plan_updated_at"]
    stamp_times = [row["stamped_at"] for row in (stored, incoming) if row["stamped_at"]]
    return (incoming if is_newer_plan else stored) | {
        "status": max(stored["status"], incoming["status"], key=STATUS_ORDER.index),
        "stamped_at": min(stamp_times, default=None),
        "updated_at": max(stored["updated_at"], incoming["updated_at"]),
    }


def get_teacher_edit_time(row: Row) -> datetime:
    return row.get("teacher_edited_at") or MIN_TIMESTAMP


def merge_activity_progress(stored: Row | None, incoming: Row, actor: Profile) -> Row:
    """A teacher's device also changes levels automatically, possibly unaware of a newer pin."""
    is_teacher = actor.role == "teacher"
    if stored and stored.get("is_pinned"):
        if not is_teacher or get_teacher_edit_time(incoming) < get_teacher_edit_time(stored):
            return stored
    elif not is_teacher and not is_tombstone(incoming):
        incoming = incoming | {"is_pinned": False}
    return merge_last_write(stored, incoming, actor)


def merge_session(stored: Row | None, incoming: Row, actor: Profile) -> Row | None:
    live_rows = [row for row in (stored, incoming) if row and not is_tombstone(row)]
    if any(row["teacher_id"] != actor.id for row in live_rows):
        return None
    return merge_last_write(stored, incoming, actor)
