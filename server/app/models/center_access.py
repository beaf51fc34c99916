"""Rows that grant access to a center's pages. Deleting a row revokes the token that names it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, CenterId, UuidPrimaryKey


class AccessGrant(Base):
    __abstract__ = True

    id: Mapped[UuidPrimaryKey] = mapped_column(sort_order=-1)
    expires_at: Mapped[datetime] = mapped_column(sort_order=-1)


class Invitation(AccessGrant):
    __tablename__ = "invitations"
    __table_args__ = (UniqueConstraint("center_id", "email"),)

    center_id: Mapped[CenterId]
    email: Mapped[str]
    # Null for an operator's invitation. Deleting an account revokes the invitations it sent.
    inviter_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("center_accounts.id", ondelete="CASCADE")
    )


class PasswordReset(AccessGrant):
    """Stored for any address, so that a request's duration does not reveal an account."""

    __tablename__ = "password_resets"

    email: Mapped[str] = mapped_column(index=True)


class WebSession(AccessGrant):
    __tablename__ = "web_sessions"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("center_accounts.id", ondelete="CASCADE"), index=True
    )
