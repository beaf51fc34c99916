from collections.abc import Sequence
from datetime import UTC, datetime
from functools import cache
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, bindparam, func, literal, select, true, union_all
from sqlalchemy.orm import Session

from app import models
from app.profiles.access import list_allowed_students, require_student_access
from app.profiles.schemas import Profile
from app.schemas import MIN_TIMESTAMP, format_timestamp
from app.sync.record_types import RECORD_TYPES, RECORD_TYPES_BY_NAME, RecordType
from app.sync.records import RecordVersion, Tombstone
from app.sync.rows import find_rows, is_tombstone
from app.sync.schemas import PullResponse, RecordBatch, Scope
from app.sync.writer import READ_CLOCK

PAGE_SIZE = 500


def build_type_change_query(record_type: RecordType) -> Select[str, datetime]:
    """Select at most one page of change times per student, each from one index range."""
    model = record_type.model
    students = func.unnest(bindparam("student_ids", type_=ARRAY(Uuid))).table_valued("id")
    students = students.render_derived()
    changes = (
        select(model.server_changed_at)
        .where(
            model.student_id == students.c.id,
            model.server_changed_at > bindparam("since"),
            model.server_changed_at <= bindparam("until"),
        )
        .order_by(model.server_changed_at)
        .limit(PAGE_SIZE + 1)
        .lateral()
    )
    return select(
        literal(record_type.name).label("type_name"), changes.c.server_changed_at
    ).select_from(students.join(changes, true()))


@cache
def build_change_query(scope: Scope, role: models.Role) -> Select[str, datetime]:
    """Select the type and time of the next PAGE_SIZE + 1 changes that `role` may read."""
    changes = union_all(
        *(
            build_type_change_query(record_type)
            for record_type in RECORD_TYPES
            if record_type.scope == scope and role in record_type.reader_roles
        )
    ).subquery()
    return (
        select(changes.c.type_name, changes.c.server_changed_at)
        .order_by(changes.c.server_changed_at)
        .limit(PAGE_SIZE + 1)
    )


def read_records(
    session: Session,
    record_type: RecordType,
    student_ids: Sequence[UUID],
    since: datetime,
    until: datetime,
) -> list[RecordVersion]:
    model = record_type.model
    rows = find_rows(
        session,
        model,
        model.student_id.in_(student_ids),
        model.server_changed_at > since,
        model.server_changed_at <= until,
    )
    return [
        (Tombstone if is_tombstone(row) else record_type.schema).model_validate(row) for row in rows
    ]


def pull_changes(
    session: Session,
    actor: models.Profile,
    scope: Scope,
    since: datetime | None,
    student_id: UUID | None,
) -> PullResponse:
    """Return one page of changes after `since`, for `student_id` or for every allowed student."""
    # The clock is read first: every change up to it is committed, and later ones are greater.
    until = session.scalars(READ_CLOCK, {"id": actor.center_id}).one()
    since = since or MIN_TIMESTAMP
    students = list_allowed_students(session, actor)
    if student_id is not None:
        require_student_access(session, actor, student_id)
    student_ids = [student_id] if student_id else [student.id for student in students]

    parameters = {"student_ids": student_ids, "since": since, "until": until}
    query = build_change_query(scope, actor.role)
    changes = session.execute(query, parameters).all() if since < until else []
    page = changes[:PAGE_SIZE]
    has_more = len(changes) > PAGE_SIZE
    if has_more:
        until = page[-1].server_changed_at
    records_by_type = {
        name: read_records(session, RECORD_TYPES_BY_NAME[name], student_ids, since, until)
        for name in {change.type_name for change in page}
    }
    return PullResponse(
        changes=RecordBatch.model_validate(records_by_type),
        students=[Profile.from_model(student) for student in students],
        cursor=format_timestamp(until, "microseconds"),
        has_more=has_more,
        server_time=datetime.now(UTC),
    )
