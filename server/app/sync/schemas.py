from typing import Literal

from pydantic import Field

from app.profiles.schemas import Profile
from app.schemas import ApiModel, Timestamp
from app.sync import records
from app.sync.records import Tombstone

Scope = Literal["current", "history"]
PushStatus = Literal["accepted", "invalid", "forbidden"]


class RecordBatch(ApiModel):
    """Records grouped by type. A push may omit types; a pull lists all of them."""

    settings: list[records.ChildSettings] = Field(default_factory=list)
    consent_events: list[records.ConsentEvent] = Field(default_factory=list)
    assignments: list[records.Assignment | Tombstone] = Field(default_factory=list)
    activities: list[records.Activity | Tombstone] = Field(default_factory=list)
    activity_progress: list[records.ActivityProgress | Tombstone] = Field(default_factory=list)
    sentences: list[records.Sentence | Tombstone] = Field(default_factory=list)
    scenes: list[records.Scene | Tombstone] = Field(default_factory=list)
    board_tiles: list[records.BoardTile | Tombstone] = Field(default_factory=list)
    schedule_items: list[records.ScheduleItem | Tombstone] = Field(default_factory=list)
    schedule_completions: list[records.ScheduleCompletion | Tombstone] = Field(default_factory=list)
    trials: list[records.Trial | Tombstone] = Field(default_factory=list)
    activity_runs: list[records.ActivityRun | Tombstone] = Field(default_factory=list)
    sessions: list[records.Session | Tombstone] = Field(default_factory=list)


class PullResponse(ApiModel):
    changes: RecordBatch
    students: list[Profile] = Field(description="Every student that the token allows.")
    cursor: str = Field(description="Opaque; send it as `since` in the next pull of this scope.")
    has_more: bool
    server_time: Timestamp
    renewed_token: str | None = Field(default=None, exclude_if=lambda token: token is None)


class PushResult(ApiModel):
    """id and studentId repeat the request's values, or are null where those are not strings."""

    type: str
    id: str | None
    student_id: str | None
    status: PushStatus


class PushResponse(ApiModel):
    results: list[PushResult] = Field(description="One per record, in the request's order.")
    server_time: Timestamp
