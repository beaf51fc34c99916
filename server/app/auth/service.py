from datetime import timedelta

from sqlalchemy import select

from app.auth.codes import find_profile_by_code
from app.auth.hashing import verify_secret
from app.auth.rate_limits import RateLimit, enforce_rate_limit, record_failure
from app.auth.tokens import issue_token
from app.config import Settings
from app.database import SessionFactory
from app.errors import NotFoundError
from app.models import Profile

CODE_RATE_LIMIT = RateLimit("code", {timedelta(minutes=15): 30, timedelta(days=1): 100})


def sign_in_with_code(
    session_factory: SessionFactory, settings: Settings, code: str, client_address: str
) -> tuple[Profile, str]:
    """Return the code's profile and the token of a new device."""
    with session_factory.begin() as session:
        enforce_rate_limit(session, CODE_RATE_LIMIT, client_address)
        profile = find_profile_by_code(session, settings, code)
        if profile is None:
            record_failure(session, CODE_RATE_LIMIT, client_address)

    # bcrypt runs outside the rate limit's lock, so a class behind one address signs in in parallel.
    if profile and profile.code_hash and verify_secret(code, profile.code_hash):
        with session_factory.begin() as session:
            # The row lock keeps a concurrent reissue from missing the new device.
            is_code_current = session.scalar(
                select(Profile.id)
                .filter_by(id=profile.id, code_digest=profile.code_digest)
                .with_for_update(read=True)
            )
            if is_code_current:
                return profile, issue_token(session, settings, profile.id)
    raise NotFoundError("The code is not recognised")
