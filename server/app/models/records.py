"""The synced records. Content columns are nullable because a tombstone clears them."""

import datetime as dt
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Index, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from app.models.base import Base, ProfileId


class SyncedRecord(Base):
    __abstract__ = True

    student_id: Mapped[ProfileId] = mapped_column(primary_key=True, sort_order=-1)
    id: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True, sort_order=-1)
    updated_at: Mapped[dt.datetime] = mapped_column(sort_order=-1)
    deleted_at: Mapped[dt.datetime | None] = mapped_column(sort_order=-1)
    server_changed_at: Mapped[dt.datetime] = mapped_column(sort_order=-1)

    @declared_attr.directive
    def __table_args__(cls) -> tuple[Index]:  # noqa: N805
        return (Index(None, "student_id", "server_changed_at"),)


class ChildSettings(SyncedRecord):
    """Exactly one row per student, created with the profile and never a tombstone."""

    __tablename__ = "settings"

    choice_count: Mapped[int]
    wait_seconds: Mapped[int]
    image_style: Mapped[str]
    text_scale: Mapped[int]
    high_contrast: Mapped[bool]
    access: Mapped[str]
    scan_interval_ms: Mapped[int]
    dwell_ms: Mapped[int]
    parent_mode: Mapped[bool]
    speech_rate: Mapped[str]
    speech_register: Mapped[str]
    quiet_celebration: Mapped[bool]
    media_consent: Mapped[bool]
    consent_at: Mapped[dt.datetime | None]
    consent_epoch: Mapped[int]
    consent_withdrawn_at: Mapped[dt.datetime | None]


class ConsentEvent(SyncedRecord):
    __tablename__ = "consent_events"

    is_granted: Mapped[bool]
    consent_epoch: Mapped[int]
    at: Mapped[dt.datetime]


class Assignment(SyncedRecord):
    __tablename__ = "assignments"

    activity_id: Mapped[str | None]
    date: Mapped[dt.date | None]
    is_homework: Mapped[bool | None]
    order: Mapped[int | None]
    plan_updated_at: Mapped[dt.datetime | None]
    status: Mapped[str | None]
    stamped_at: Mapped[dt.datetime | None]


class Activity(SyncedRecord):
    __tablename__ = "activities"

    area: Mapped[str | None]
    title: Mapped[str | None]
    level: Mapped[int | None]
    items_json: Mapped[dict[str, Any] | None] = mapped_column(JSONB)
    guide_text: Mapped[str | None]


class ActivityProgress(SyncedRecord):
    __tablename__ = "activity_progress"

    activity_id: Mapped[str | None]
    level: Mapped[int | None]
    level_changed_at: Mapped[dt.datetime | None]
    is_pinned: Mapped[bool | None]
    teacher_edited_at: Mapped[dt.datetime | None]


class Trial(SyncedRecord):
    __tablename__ = "trials"

    activity_id: Mapped[str | None]
    run_id: Mapped[str | None]
    session_id: Mapped[str | None]
    item_index: Mapped[int | None]
    outcome: Mapped[str | None]
    is_first_correct: Mapped[bool | None]
    prompt_level: Mapped[int | None]
    latency_ms: Mapped[int | None]
    at: Mapped[dt.datetime | None]
    level: Mapped[int | None]
    choice_count: Mapped[int | None]
    access: Mapped[str | None]
    support_mode: Mapped[str | None]
    error_count: Mapped[int | None]
    correct_index: Mapped[int | None]
    first_selected_index: Mapped[int | None]
    is_audio_missing: Mapped[bool | None]


class ActivityRun(SyncedRecord):
    __tablename__ = "activity_runs"

    activity_id: Mapped[str | None]
    assignment_id: Mapped[str | None]
    session_id: Mapped[str | None]
    level: Mapped[int | None]
    random_seed: Mapped[int | None]
    started_at: Mapped[dt.datetime | None]
    ended_at: Mapped[dt.datetime | None]
    completed_item_count: Mapped[int | None]
    speech_observations: Mapped[list[dict[str, Any]] | None] = mapped_column(JSONB)


class TeachingSession(SyncedRecord):
    __tablename__ = "sessions"

    # Not a foreign key: a session stays in the student's history after its teacher is deleted.
    teacher_id: Mapped[UUID | None]
    started_at: Mapped[dt.datetime | None]
    ended_at: Mapped[dt.datetime | None]
    notes: Mapped[str | None]


class Sentence(SyncedRecord):
    __tablename__ = "sentences"

    tile_ids: Mapped[list[str] | None] = mapped_column(ARRAY(Text))
    text: Mapped[str | None]
    created_at: Mapped[dt.datetime | None]


class Scene(SyncedRecord):
    __tablename__ = "scenes"

    photo_ref: Mapped[str | None]
    title: Mapped[str | None]
    rotation: Mapped[int | None]
    aspect_ratio: Mapped[float | None]
    order: Mapped[int | None]


class BoardTile(SyncedRecord):
    __tablename__ = "board_tiles"

    board_kind: Mapped[str | None]
    word: Mapped[str | None]
    image_ref: Mapped[str | None]
    voice_ref: Mapped[str | None]
    x: Mapped[float | None]
    y: Mapped[float | None]
    scene_id: Mapped[str | None]
    order: Mapped[int | None]
    is_hidden: Mapped[bool | None]
    category_id: Mapped[str | None]
    word_class: Mapped[str | None]


class ScheduleItem(SyncedRecord):
    __tablename__ = "schedule_items"

    kind: Mapped[str | None]
    order: Mapped[int | None]
    label: Mapped[str | None]
    image_ref: Mapped[str | None]
    spoken_text: Mapped[str | None]
    parent_id: Mapped[str | None]
    date: Mapped[dt.date | None]
    is_hidden: Mapped[bool | None]


class ScheduleCompletion(SyncedRecord):
    __tablename__ = "schedule_completions"

    schedule_item_id: Mapped[str | None]
    date: Mapped[dt.date | None]
    is_done: Mapped[bool | None]
