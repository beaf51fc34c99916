"""Read models of a center's students and teachers."""

import hashlib
from dataclasses import dataclass, field
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from app.errors import NotFoundError
from app.models import CenterAccount, Device, Profile, Role, TeacherStudentLink, Trial
from app.profiles.avatars import format_display_label

CODE_VERSION_LENGTH = 16


@dataclass
class RosterEntry:
    profile: Profile
    email: str | None
    device_count: int
    # A student's teachers, or a teacher's students.
    linked_profiles: list[Profile] = field(default_factory=list)

    @property
    def label(self) -> str:
        return format_display_label(self.profile)


@dataclass(frozen=True)
class Roster:
    entries: dict[UUID, RosterEntry]

    def list_entries(self, role: Role) -> list[RosterEntry]:
        return [entry for entry in self.entries.values() if entry.profile.role == role]

    def get_entry(self, profile_id: UUID) -> RosterEntry:
        if profile_id not in self.entries:
            raise NotFoundError("The center has no profile with this id")
        return self.entries[profile_id]


def load_roster(session: Session, center_id: UUID) -> Roster:
    device_count = (
        select(func.count())
        .where(Device.profile_id == Profile.id, Device.expires_at > datetime.now(UTC))
        .scalar_subquery()
    )
    rows = session.execute(
        select(Profile, CenterAccount.email, device_count)
        .outerjoin(CenterAccount, CenterAccount.teacher_id == Profile.id)
        .where(Profile.center_id == center_id)
        .order_by(Profile.created_at, Profile.id)
    )
    entries = {profile.id: RosterEntry(profile, email, count) for profile, email, count in rows}
    links = session.scalars(
        select(TeacherStudentLink).where(
            TeacherStudentLink.teacher_id.in_(entries), TeacherStudentLink.student_id.in_(entries)
        )
    )
    for link in links:
        teacher, student = entries[link.teacher_id], entries[link.student_id]
        teacher.linked_profiles.append(student.profile)
        student.linked_profiles.append(teacher.profile)
    for entry in entries.values():
        entry.linked_profiles.sort(key=lambda profile: profile.created_at)
    return Roster(entries)


def compute_code_version(profile: Profile) -> str:
    """Return a value that changes with each issued code and reveals nothing about the code."""
    return hashlib.sha256((profile.code_hash or "").encode()).hexdigest()[:CODE_VERSION_LENGTH]


def count_trials(session: Session, student_id: UUID) -> int:
    return session.scalars(
        select(func.count()).where(Trial.student_id == student_id, Trial.deleted_at.is_(None))
    ).one()
