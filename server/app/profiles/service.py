"""Center and profile administration. The caller commits, and checks who may call."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from app.errors import ConflictError, InvalidRequestError, NotFoundError
from app.live_updates.notifications import notify_profile, notify_students_and_teachers
from app.models import Center, CenterClock, ChildSettings, Profile, Role, TeacherStudentLink
from app.profiles.avatars import list_avatars
from app.sync.writer import lock_center

DEFAULT_SETTINGS = {
    "id": "settings",
    # Older than any edit, so the first settings that a device pushes replace these.
    "updated_at": datetime(1970, 1, 1, tzinfo=UTC),
    "choice_count": 3,
    "wait_seconds": 10,
    "image_style": "realistic",
    "text_scale": 100,
    "high_contrast": False,
    "access": "touch",
    "scan_interval_ms": 2000,
    "dwell_ms": 1000,
    "parent_mode": False,
    "speech_rate": "normal",
    "speech_register": "polite",
    "quiet_celebration": False,
    "media_consent": False,
    "consent_epoch": 0,
}


def create_center(session: Session, name: str) -> Center:
    center = Center(name=name)
    session.add(center)
    session.flush()
    session.add(CenterClock(center_id=center.id))
    session.flush()
    return center


def get_profile(session: Session, center_id: UUID, profile_id: UUID) -> Profile:
    profile = session.get(Profile, profile_id)
    if profile is None or profile.center_id != center_id:
        raise NotFoundError("The center has no profile with this id")
    return profile


def list_available_avatars(session: Session, center_id: UUID, role: Role) -> list[tuple[str, str]]:
    statement = select(Profile.picture_id, Profile.color).filter_by(center_id=center_id, role=role)
    used_avatars = {tuple(row) for row in session.execute(statement)}
    # Teachers draw from the other end, so that they rarely share an avatar with a student.
    avatars = list_avatars() if role == "student" else reversed(list_avatars())
    return [avatar for avatar in avatars if avatar not in used_avatars]


def create_profile(
    session: Session, center_id: UUID, role: Role, avatar: tuple[str, str] | None = None
) -> Profile:
    """Create a profile with no code. `avatar` is (picture_id, color); default: the first unused."""
    with lock_center(session, center_id) as writer:
        candidates = [
            candidate
            for candidate in list_available_avatars(session, center_id, role)
            if avatar in (None, candidate)
        ]
        if not candidates:
            raise ConflictError("No matching avatar is available in the center")
        picture_id, color = candidates[0]
        profile = Profile(center_id=center_id, role=role, picture_id=picture_id, color=color)
        session.add(profile)
        session.flush()
        if role == "student":
            writer.write_rows(ChildSettings, [{**DEFAULT_SETTINGS, "student_id": profile.id}])
    return profile


def link_student(session: Session, teacher: Profile, student: Profile) -> None:
    if (teacher.role, student.role) != ("teacher", "student"):
        raise InvalidRequestError("A link requires one teacher and one student")
    if teacher.center_id != student.center_id:
        raise InvalidRequestError("teacher and student must belong to the same center")
    with lock_center(session, teacher.center_id):
        session.execute(
            insert(TeacherStudentLink)
            .values(teacher_id=teacher.id, student_id=student.id)
            .on_conflict_do_nothing()
        )
        notify_profile(session, teacher.id)


def unlink_student(session: Session, teacher: Profile, student: Profile) -> None:
    with lock_center(session, teacher.center_id):
        session.execute(
            delete(TeacherStudentLink).filter_by(teacher_id=teacher.id, student_id=student.id)
        )
        notify_profile(session, teacher.id)


def delete_profile(session: Session, profile: Profile) -> None:
    """Delete a profile with its devices, links and records.

    Call `app.media.deletion.delete_revoked_files` after the commit to delete a student's files.
    """
    with lock_center(session, profile.center_id):
        notify_students_and_teachers(session, [profile.id])
        session.execute(delete(Profile).filter_by(id=profile.id))
