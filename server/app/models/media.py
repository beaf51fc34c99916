from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, CreationTime, ProfileId


class MediaFile(Base):
    """An upload. A row from an earlier consent epoch has no file and marks its id as withdrawn."""

    __tablename__ = "media_files"

    student_id: Mapped[ProfileId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    consent_epoch: Mapped[int]
    content_type: Mapped[str]
    created_at: Mapped[CreationTime]
