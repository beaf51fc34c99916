import hmac
import secrets

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.auth.hashing import hash_secret
from app.auth.tokens import revoke_devices
from app.config import Settings
from app.models import Profile

CODE_LENGTH = 8


def compute_code_digest(settings: Settings, code: str) -> str:
    key = settings.code_secret.get_secret_value().encode()
    return hmac.new(key, code.encode(), "sha256").hexdigest()


def find_profile_by_code(session: Session, settings: Settings, code: str) -> Profile | None:
    digest = compute_code_digest(settings, code)
    return session.scalar(select(Profile).filter_by(code_digest=digest))


def generate_unused_code(session: Session, settings: Settings) -> str:
    while True:
        code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
        if find_profile_by_code(session, settings, code) is None:
            return code


def set_code(session: Session, settings: Settings, profile: Profile, code: str) -> None:
    """Replace the profile's code and revoke its devices. Its records are kept."""
    profile.code_digest = compute_code_digest(settings, code)
    profile.code_hash = hash_secret(settings, code)
    session.flush()
    revoke_devices(session, profile.id)


def issue_code(session: Session, settings: Settings, profile: Profile) -> str:
    """Issue or reissue a random code. The return value is the only plaintext copy."""
    code = generate_unused_code(session, settings)
    set_code(session, settings, profile, code)
    return code
