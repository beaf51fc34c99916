"""PostgreSQL delivers these notifications when the transaction commits, to every API process."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session

CHANNEL = "profile_changed"

NOTIFY_PROFILE = text("SELECT pg_notify(:channel, :profile_id)")
NOTIFY_STUDENTS_AND_TEACHERS = text("""
    SELECT pg_notify(:channel, CAST(id AS text))
    FROM (
        SELECT unnest(CAST(:student_ids AS uuid[])) AS id
        UNION
        SELECT teacher_id FROM teacher_student_links WHERE student_id = ANY(:student_ids)
    ) AS recipients
""")


def notify_profile(session: Session, profile_id: UUID) -> None:
    session.execute(NOTIFY_PROFILE, {"channel": CHANNEL, "profile_id": str(profile_id)})


def notify_students_and_teachers(session: Session, student_ids: Iterable[UUID]) -> None:
    parameters = {"channel": CHANNEL, "student_ids": list(student_ids)}
    session.execute(NOTIFY_STUDENTS_AND_TEACHERS, parameters)
