"""The single definition of which students a profile may read and write."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.errors import ForbiddenError
from app.models import Profile, TeacherStudentLink


def list_allowed_students(session: Session, actor: Profile) -> Sequence[Profile]:
    statement = select(Profile)
    if actor.role == "student":
        statement = statement.where(Profile.id == actor.id)
    else:
        statement = (
            statement.join(TeacherStudentLink, TeacherStudentLink.student_id == Profile.id)
            .where(TeacherStudentLink.teacher_id == actor.id)
            .order_by(Profile.created_at, Profile.id)
        )
    return session.scalars(statement).all()


def require_student_access(session: Session, actor: Profile, student_id: UUID) -> None:
    if all(student.id != student_id for student in list_allowed_students(session, actor)):
        raise ForbiddenError("The token does not allow access to studentId")
