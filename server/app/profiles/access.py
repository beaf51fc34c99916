"""The single definition of which students a profile may read and write."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from app.errors import ForbiddenError
from app.models import Profile, TeacherStudentLink

SELECT_STUDENTS_BY_ROLE = {
    "student": select(Profile).where(Profile.id == bindparam("actor_id")),
    "teacher": (
        select(Profile)
        .join(TeacherStudentLink, TeacherStudentLink.student_id == Profile.id)
        .where(TeacherStudentLink.teacher_id == bindparam("actor_id"))
        .order_by(Profile.created_at, Profile.id)
    ),
}


def list_allowed_students(session: Session, actor: Profile) -> Sequence[Profile]:
    return session.scalars(SELECT_STUDENTS_BY_ROLE[actor.role], {"actor_id": actor.id}).all()


def require_student_access(session: Session, actor: Profile, student_id: UUID) -> None:
    if all(student.id != student_id for student in list_allowed_students(session, actor)):
        raise ForbiddenError("The token does not allow access to studentId")
