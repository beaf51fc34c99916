"""Sign-in, web sessions and password resets. The caller commits."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from app.auth.rate_limits import RateLimit, enforce_rate_limit, record_failure
from app.auth.tokens import revoke_devices
from app.centers.credentials import hash_new_password, verify_password
from app.centers.errors import ExpiredLinkError
from app.centers.grants import encode_grant_token, find_grant_by_token
from app.config import Settings
from app.models import CenterAccount, PasswordReset, WebSession

WEB_SESSION_LIFETIME = timedelta(hours=12)
PASSWORD_RESET_LIFETIME = timedelta(hours=1)

SHORT_WINDOW = timedelta(minutes=15)
LONG_WINDOW = timedelta(days=1)
SIGN_IN_ADDRESS_LIMIT = RateLimit("sign-in-address", {SHORT_WINDOW: 30, LONG_WINDOW: 100})
# No long window: anyone who knows the address could lock its owner out for that long.
SIGN_IN_EMAIL_LIMIT = RateLimit("sign-in-email", {SHORT_WINDOW: 10})
RESET_ADDRESS_LIMIT = RateLimit("reset-address", {SHORT_WINDOW: 10, LONG_WINDOW: 30})
RESET_EMAIL_LIMIT = RateLimit("reset-email", {SHORT_WINDOW: 3, LONG_WINDOW: 10})


def find_account(session: Session, email: str) -> CenterAccount | None:
    """The row lock orders a sign-in and a concurrent password reset."""
    return session.scalar(
        select(CenterAccount).filter_by(email=email).with_for_update(key_share=True)
    )


def authenticate_account(
    session: Session, settings: Settings, email: str, password: str, client_address: str
) -> CenterAccount | None:
    """Return None for an unknown `email` or a wrong `password`, and count the failure."""
    limits = [(SIGN_IN_ADDRESS_LIMIT, client_address), (SIGN_IN_EMAIL_LIMIT, email)]
    for limit, key in limits:
        enforce_rate_limit(session, limit, key)
    account = find_account(session, email)
    if verify_password(settings, password, account.password_hash if account else None):
        return account
    for limit, key in limits:
        record_failure(session, limit, key)
    return None


def start_web_session(session: Session, settings: Settings, account: CenterAccount) -> str:
    """Return the value of the session cookie."""
    web_session = WebSession(
        account_id=account.id, expires_at=datetime.now(UTC) + WEB_SESSION_LIFETIME
    )
    session.add(web_session)
    session.flush()
    return encode_grant_token(settings, web_session)


def create_password_reset(session: Session, email: str, client_address: str) -> PasswordReset:
    """Every request counts towards the rate limits, whether or not `email` has an account."""
    for limit, key in [(RESET_ADDRESS_LIMIT, client_address), (RESET_EMAIL_LIMIT, email)]:
        enforce_rate_limit(session, limit, key)
        record_failure(session, limit, key)
    reset = PasswordReset(email=email, expires_at=datetime.now(UTC) + PASSWORD_RESET_LIFETIME)
    session.add(reset)
    return reset


def get_reset_account(session: Session, settings: Settings, token: str) -> CenterAccount:
    reset = find_grant_by_token(session, settings, PasswordReset, token)
    account = find_account(session, reset.email) if reset else None
    if account is None:
        raise ExpiredLinkError("The password reset link is invalid, used or expired")
    return account


def reset_password(
    session: Session, settings: Settings, account: CenterAccount, password: str
) -> None:
    """Set `password`, and revoke the account's reset links, web sessions and devices."""
    account.password_hash = hash_new_password(settings, password)
    session.execute(delete(PasswordReset).filter_by(email=account.email))
    session.execute(delete(WebSession).filter_by(account_id=account.id))
    revoke_devices(session, account.teacher_id)
