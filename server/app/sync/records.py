"""The wire format of each record type. Unknown fields are dropped."""

import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StrictBool

from app.schemas import ApiModel, Timestamp
from app.sync.fields import (
    Access,
    Area,
    AssignmentStatus,
    ChoiceIndex,
    ContentId,
    Coordinate,
    Count,
    Integer,
    Label,
    Level,
    MediaRef,
    Notes,
    Number,
    Order,
    RecordId,
    Text,
)


class RecordVersion(ApiModel):
    id: RecordId
    student_id: UUID
    updated_at: Timestamp


class Tombstone(RecordVersion):
    """A deleted record. Deletion is permanent."""

    deleted_at: Timestamp


class LiveRecord(RecordVersion):
    deleted_at: None = None


class ChildSettings(LiveRecord):
    """mediaConsent, consentAt and consentEpoch are set by the server and ignored on push."""

    id: Literal["settings"]
    choice_count: Annotated[Integer, Field(ge=2, le=5)]
    wait_seconds: Annotated[Integer, Field(ge=3, le=30)]
    image_style: Literal["photo", "realistic", "drawing"]
    text_scale: Annotated[Integer, Field(ge=100, le=200)]
    high_contrast: StrictBool
    access: Access
    scan_interval_ms: Annotated[Integer, Field(ge=500, le=5000)]
    dwell_ms: Annotated[Integer, Field(ge=500, le=3000)]
    parent_mode: StrictBool
    speech_rate: Literal["slow", "normal", "fast"]
    # An attribute named `register` would shadow `ABCMeta.register`.
    speech_register: Literal["polite", "casual"] = Field(alias="register")
    quiet_celebration: StrictBool
    media_consent: StrictBool = False
    consent_at: Timestamp | None = None
    consent_epoch: Count = 0


class ConsentEvent(LiveRecord):
    """consentEpoch is the epoch that the device knew when the adult acted."""

    is_granted: StrictBool
    consent_epoch: Count
    at: Timestamp


class Assignment(LiveRecord):
    """planUpdatedAt orders edits of activityId, date, isHomework and order."""

    activity_id: RecordId
    date: dt.date
    is_homework: StrictBool
    order: Order
    plan_updated_at: Timestamp
    status: AssignmentStatus
    stamped_at: Timestamp | None = None


class ActivityItems(ApiModel):
    kind: Literal["listen", "match"]
    lexeme_ids: list[ContentId] = Field(min_length=2, max_length=40)


class Activity(LiveRecord):
    area: Area
    title: Label
    level: Level
    items_json: ActivityItems
    guide_text: Notes


class ActivityProgress(LiveRecord):
    """levelChangedAt is null at the starting level. An automatic change keeps teacherEditedAt."""

    activity_id: RecordId
    level: Level
    level_changed_at: Timestamp | None = None
    is_pinned: StrictBool
    teacher_edited_at: Timestamp | None = None


class Trial(LiveRecord):
    activity_id: RecordId
    run_id: RecordId
    session_id: RecordId | None = None
    item_index: Count
    outcome: Literal["independent", "assisted", "noResponse"]
    is_first_correct: StrictBool
    prompt_level: Annotated[Integer, Field(ge=0, le=3)]
    latency_ms: Count
    at: Timestamp
    level: Level
    choice_count: Annotated[Integer, Field(ge=1, le=5)]
    access: Access
    support_mode: Literal["solo", "parent", "guide"]
    error_count: Count
    correct_index: ChoiceIndex
    first_selected_index: ChoiceIndex | None = None
    is_audio_missing: StrictBool


class SpeechObservation(ApiModel):
    item_index: Count
    observation: Literal["vocalized", "approximate", "accurate", "listened"]


class ActivityRun(LiveRecord):
    activity_id: RecordId
    assignment_id: RecordId | None = None
    session_id: RecordId | None = None
    level: Level
    random_seed: Count
    started_at: Timestamp
    ended_at: Timestamp | None = None
    completed_item_count: Count
    speech_observations: list[SpeechObservation] = Field(max_length=50)


class Session(LiveRecord):
    teacher_id: UUID
    started_at: Timestamp
    ended_at: Timestamp | None = None
    notes: Notes


class Sentence(LiveRecord):
    tile_ids: list[ContentId] = Field(max_length=8)
    text: Annotated[Text, Field(max_length=1000)]
    created_at: Timestamp


class Scene(LiveRecord):
    photo_ref: MediaRef
    title: Label
    rotation: Literal[0, 90, 180, 270]
    aspect_ratio: Annotated[Number, Field(gt=0)]
    order: Order


class BoardTile(LiveRecord):
    board_kind: Literal["quick", "scene", "lowTech", "word"]
    word: Label
    image_ref: MediaRef | None = None
    voice_ref: MediaRef | None = None
    x: Coordinate | None = None
    y: Coordinate | None = None
    scene_id: RecordId | None = None
    order: Order
    is_hidden: StrictBool
    category_id: ContentId | None = None
    word_class: Literal["person", "location", "tool", "thing", "phrase"] | None = None


class ScheduleItem(LiveRecord):
    kind: Literal["schedule", "task", "taskStep", "safety", "sensory", "nowNext"]
    order: Order
    label: Label
    image_ref: MediaRef | None = None
    spoken_text: Annotated[Text, Field(max_length=200)] | None = None
    parent_id: RecordId | None = None
    date: dt.date | None = None
    is_hidden: StrictBool


class ScheduleCompletion(LiveRecord):
    schedule_item_id: RecordId
    date: dt.date
    is_done: StrictBool
