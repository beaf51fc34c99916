from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.orm import Session

from app.config import Settings
from app.database import SessionFactory
from app.errors import UnauthorizedError
from app.live_updates.notifications import notify_profile
from app.models import Device, Profile

ALGORITHM = "HS256"
AUDIENCE = "device"
TOKEN_LIFETIME = timedelta(days=180)
RENEWAL_AGE = timedelta(days=30)

SELECT_DEVICE_PROFILE = select(Profile).join(Device).where(Device.id == bindparam("device_id"))


@dataclass(frozen=True)
class Principal:
    """The verified sender of a request."""

    profile: Profile
    device_id: UUID
    token_expires_at: datetime


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.token_secret.get_secret_value(), ALGORITHM)


def encode_token(settings: Settings, device_id: UUID, expires_at: datetime) -> str:
    claims = {"sub": str(device_id), "aud": AUDIENCE, "exp": expires_at}
    return jwt.encode(claims, load_signing_key(settings), ALGORITHM)


def issue_token(session: Session, settings: Settings, profile_id: UUID) -> str:
    """Register a new device of the profile and return its bearer token."""
    device = Device(profile_id=profile_id, expires_at=datetime.now(UTC) + TOKEN_LIFETIME)
    session.add(device)
    session.flush()
    return encode_token(settings, device.id, device.expires_at)


def authenticate_token(
    session_factory: SessionFactory, settings: Settings, token: str
) -> Principal:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(settings),
            algorithms=[ALGORITHM],
            audience=AUDIENCE,
            options={"require": ["sub", "exp"]},
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError from None
    device_id = UUID(claims["sub"])
    with session_factory.begin() as session:
        profile = session.scalar(SELECT_DEVICE_PROFILE, {"device_id": device_id})
    if profile is None:
        raise UnauthorizedError
    return Principal(profile, device_id, datetime.fromtimestamp(claims["exp"], UTC))


def renew_token_if_due(session: Session, settings: Settings, principal: Principal) -> str | None:
    """Return a new token once the current one is RENEWAL_AGE old. The current one stays valid."""
    expires_at = datetime.now(UTC) + TOKEN_LIFETIME
    if expires_at - principal.token_expires_at < RENEWAL_AGE:
        return None
    session.execute(update(Device).filter_by(id=principal.device_id).values(expires_at=expires_at))
    return encode_token(settings, principal.device_id, expires_at)


def revoke_device(session: Session, principal: Principal) -> None:
    session.execute(delete(Device).filter_by(id=principal.device_id))
    notify_profile(session, principal.profile.id)


def revoke_devices(session: Session, profile_id: UUID) -> None:
    session.execute(delete(Device).filter_by(profile_id=profile_id))
    notify_profile(session, profile_id)


def purge_expired_devices(session: Session) -> None:
    session.execute(delete(Device).where(Device.expires_at < datetime.now(UTC)))
