from datetime import datetime
from typing import Literal

from sqlalchemy import CheckConstraint, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, CenterId, CreationTime, ProfileId, UuidPrimaryKey

Role = Literal["student", "teacher"]


class Center(Base):
    __tablename__ = "centers"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    created_at: Mapped[CreationTime]


class CenterClock(Base):
    """The last `server_changed_at` given out in a center. Writers lock this row."""

    __tablename__ = "center_clocks"

    center_id: Mapped[CenterId] = mapped_column(primary_key=True)
    last_changed_at: Mapped[CreationTime]


class Profile(Base):
    """A student or a teacher, identified only by a picture and a colour."""

    __tablename__ = "profiles"
    __table_args__ = (
        UniqueConstraint("center_id", "role", "picture_id", "color"),
        CheckConstraint("role IN ('student', 'teacher')", name="role"),
    )

    id: Mapped[UuidPrimaryKey]
    center_id: Mapped[CenterId]
    role: Mapped[Role] = mapped_column(Text)
    picture_id: Mapped[str]
    color: Mapped[str]
    # A keyed HMAC of the learning code, for lookup; `code_hash` is its bcrypt hash.
    code_digest: Mapped[str | None] = mapped_column(unique=True)
    code_hash: Mapped[str | None]
    created_at: Mapped[CreationTime]


class TeacherStudentLink(Base):
    __tablename__ = "teacher_student_links"

    teacher_id: Mapped[ProfileId] = mapped_column(primary_key=True)
    student_id: Mapped[ProfileId] = mapped_column(primary_key=True, index=True)


class CenterAccount(Base):
    """A web account. Signing in to the app with it opens the profile `teacher_id`."""

    __tablename__ = "center_accounts"

    id: Mapped[UuidPrimaryKey]
    center_id: Mapped[CenterId] = mapped_column(index=True)
    teacher_id: Mapped[ProfileId] = mapped_column(unique=True)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    created_at: Mapped[CreationTime]


class Device(Base):
    """One sign-in. Deleting the row revokes its tokens."""

    __tablename__ = "devices"

    id: Mapped[UuidPrimaryKey]
    profile_id: Mapped[ProfileId] = mapped_column(index=True)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]


class FailedAttempt(Base):
    __tablename__ = "failed_attempts"
    __table_args__ = (Index(None, "key_digest", "failed_at"),)

    id: Mapped[UuidPrimaryKey]
    key_digest: Mapped[bytes]
    failed_at: Mapped[datetime]
