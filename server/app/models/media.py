from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, CreationTime, ProfileId


class MediaFile(Base):
    """An upload. The row outlives a deleted or withdrawn file, so a stale edit is recognised."""

    __tablename__ = "media_files"

    student_id: Mapped[ProfileId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    consent_epoch: Mapped[int]
    content_type: Mapped[str]
    created_at: Mapped[CreationTime]
    deleted_at: Mapped[datetime | None]
