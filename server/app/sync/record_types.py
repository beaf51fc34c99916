from dataclasses import dataclass

from app import models
from app.sync import merge, records
from app.sync.rows import RecordModel
from app.sync.schemas import Scope


@dataclass(frozen=True)
class RecordType:
    name: str
    model: RecordModel
    schema: type[records.LiveRecord]
    merge_rule: merge.MergeRule = merge.merge_last_write
    scope: Scope = "current"
    writer_roles: tuple[models.Role, ...] = ("student", "teacher")
    reader_roles: tuple[models.Role, ...] = ("student", "teacher")
    is_deletable: bool = True


# A push stores the types in this order: consent before the records that it governs, and scenes
# before their hotspots.
RECORD_TYPES = (
    RecordType(
        "consentEvents",
        models.ConsentEvent,
        records.ConsentEvent,
        merge.merge_insert_only,
        writer_roles=("student",),
        is_deletable=False,
    ),
    RecordType(
        "settings",
        models.ChildSettings,
        records.ChildSettings,
        merge.merge_settings,
        is_deletable=False,
    ),
    RecordType("activities", models.Activity, records.Activity, writer_roles=("teacher",)),
    RecordType("assignments", models.Assignment, records.Assignment, merge.merge_assignment),
    RecordType(
        "activityProgress",
        models.ActivityProgress,
        records.ActivityProgress,
        merge.merge_activity_progress,
    ),
    RecordType("sentences", models.Sentence, records.Sentence),
    RecordType("scenes", models.Scene, records.Scene),
    RecordType("boardTiles", models.BoardTile, records.BoardTile),
    RecordType("scheduleItems", models.ScheduleItem, records.ScheduleItem),
    RecordType("scheduleCompletions", models.ScheduleCompletion, records.ScheduleCompletion),
    RecordType("trials", models.Trial, records.Trial, scope="history"),
    RecordType("activityRuns", models.ActivityRun, records.ActivityRun, scope="history"),
    RecordType(
        "sessions",
        models.TeachingSession,
        records.Session,
        merge.merge_session,
        scope="history",
        writer_roles=("teacher",),
        reader_roles=("teacher",),
    ),
)

RECORD_TYPES_BY_NAME = {record_type.name: record_type for record_type in RECORD_TYPES}
