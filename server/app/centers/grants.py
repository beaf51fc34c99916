"""Signed tokens for invitations, password resets and web sessions.

A token only names its row, so neither the database nor the job broker holds a usable link.
"""

from datetime import UTC, datetime
from typing import TypeVar
from uuid import UUID

import jwt
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from app.auth.tokens import ALGORITHM, load_signing_key
from app.config import Settings
from app.models import AccessGrant, Invitation, PasswordReset, WebSession

Grant = TypeVar("Grant", bound=AccessGrant)


def encode_grant_token(settings: Settings, grant: AccessGrant) -> str:
    claims = {"sub": grant.id.hex, "aud": grant.__tablename__}
    return jwt.encode(claims, load_signing_key(settings), ALGORITHM)


def find_grant(session: Session, model: type[Grant], grant_id: UUID) -> Grant | None:
    """Return the row unless it has expired. Its lock makes a link single-use under concurrency."""
    return session.scalar(
        select(model)
        .where(model.id == grant_id, model.expires_at > datetime.now(UTC))
        .with_for_update()
    )


def find_grant_by_token(
    session: Session, settings: Settings, model: type[Grant], token: str
) -> Grant | None:
    key = load_signing_key(settings)
    try:
        claims = jwt.decode(token, key, algorithms=[ALGORITHM], audience=model.__tablename__)
    except jwt.InvalidTokenError:
        return None
    return find_grant(session, model, UUID(claims["sub"]))


def purge_expired_grants(session: Session) -> None:
    for model in (Invitation, PasswordReset, WebSession):
        session.execute(delete(model).where(model.expires_at <= datetime.now(UTC)))
