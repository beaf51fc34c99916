"""The caller commits, and then enqueues the mail."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from app.auth.rate_limits import RateLimit, enforce_rate_limit, record_failure
from app.centers.accounts import find_account
from app.centers.credentials import hash_new_password
from app.centers.errors import AccountExistsError, ExpiredLinkError, FormError
from app.centers.grants import find_grant_by_token
from app.config import Settings
from app.models import CenterAccount, Invitation
from app.profiles.service import create_profile

INVITATION_LIFETIME = timedelta(days=7)
INVITATION_LIMIT = RateLimit("invitation", {timedelta(days=1): 30})


def create_invitation(
    session: Session, center_id: UUID, email: str, inviter_id: UUID | None = None
) -> Invitation:
    """Replace any earlier invitation of `email` to the center."""
    session.execute(delete(Invitation).filter_by(center_id=center_id, email=email))
    invitation = Invitation(
        center_id=center_id,
        email=email,
        inviter_id=inviter_id,
        expires_at=datetime.now(UTC) + INVITATION_LIFETIME,
    )
    session.add(invitation)
    return invitation


def invite_colleague(session: Session, inviter: CenterAccount, email: str) -> Invitation:
    """An address with an account in another center is invited like any other, to conceal it."""
    if any(account.email == email for account in list_accounts(session, inviter.center_id)):
        raise FormError("alreadyMember")
    enforce_rate_limit(session, INVITATION_LIMIT, str(inviter.center_id))
    record_failure(session, INVITATION_LIMIT, str(inviter.center_id))
    return create_invitation(session, inviter.center_id, email, inviter.id)


def list_accounts(session: Session, center_id: UUID) -> Sequence[CenterAccount]:
    statement = select(CenterAccount).filter_by(center_id=center_id)
    return session.scalars(statement.order_by(CenterAccount.created_at)).all()


def list_pending_invitations(session: Session, center_id: UUID) -> Sequence[Invitation]:
    return session.scalars(
        select(Invitation)
        .where(Invitation.center_id == center_id, Invitation.expires_at > datetime.now(UTC))
        .order_by(Invitation.expires_at)
    ).all()


def revoke_invitation(session: Session, center_id: UUID, invitation_id: UUID) -> None:
    session.execute(delete(Invitation).filter_by(center_id=center_id, id=invitation_id))


def get_invitation(session: Session, settings: Settings, token: str) -> Invitation:
    invitation = find_grant_by_token(session, settings, Invitation, token)
    if invitation is None:
        raise ExpiredLinkError("The invitation link is invalid, used or expired")
    if find_account(session, invitation.email):
        raise AccountExistsError("The invited email already has an account")
    return invitation


def accept_invitation(
    session: Session, settings: Settings, invitation: Invitation, password: str
) -> CenterAccount:
    """Create the account and its teacher profile."""
    password_hash = hash_new_password(settings, password)
    teacher = create_profile(session, invitation.center_id, "teacher")
    account = CenterAccount(
        center_id=invitation.center_id,
        teacher_id=teacher.id,
        email=invitation.email,
        password_hash=password_hash,
    )
    session.add(account)
    session.delete(invitation)
    session.flush()
    return account
