"""Builds records in the wire format, and stores them through the sync service."""

from collections.abc import Iterable
from datetime import date, datetime, time
from uuid import UUID

from app.config import Settings
from app.database import SessionFactory
from app.models import Profile
from app.profiles.service import DEFAULT_SETTINGS
from app.schemas import format_timestamp
from app.sync.push import push_records
from app.sync.records import ChildSettings

Batch = dict[str, list[dict]]

# (activity id, is homework)
DEFAULT_PLAN = (
    ("number-count", True),
    ("auditory-animal", True),
    ("visual-shadow", False),
    ("daily-handwashing", False),
)


def get_local_date() -> date:
    return datetime.now().astimezone().date()


def get_local_time(day: date, hour: int) -> datetime:
    return datetime.combine(day, time(hour)).astimezone()


def build_record(student_id: UUID, record_id: str, updated_at: datetime, **fields) -> dict:
    record = {"id": record_id, "studentId": str(student_id), "updatedAt": updated_at, **fields}
    return {
        name: format_timestamp(value) if isinstance(value, datetime) else value
        for name, value in record.items()
    }


def build_settings(student_id: UUID, overrides: dict) -> dict:
    defaults = ChildSettings(student_id=student_id, **DEFAULT_SETTINGS)
    return defaults.model_dump(mode="json") | overrides


def build_plan(student_id: UUID, day: date, plan: Iterable[tuple[str, bool]]) -> list[dict]:
    """Build assignments dated midnight, so that storing them again replaces no later edit."""
    planned_at = get_local_time(day, 0)
    return [
        build_record(
            student_id,
            f"plan:{day}:{activity_id}",
            planned_at,
            activityId=activity_id,
            date=day.isoformat(),
            isHomework=is_homework,
            order=order,
            planUpdatedAt=planned_at,
            status="pending",
        )
        for order, (activity_id, is_homework) in enumerate(plan)
    ]


def store_batch(
    session_factory: SessionFactory, settings: Settings, teacher: Profile, batch: Batch
) -> None:
    for result in push_records(session_factory, settings, teacher, batch).results:
        if result.status != "accepted":
            raise ValueError(f"Seed record {result.type}/{result.id} is {result.status}")
