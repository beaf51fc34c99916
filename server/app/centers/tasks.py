"""Mail jobs. Each reads a committed row, and sends nothing once that row is used or expired."""

from uuid import UUID

from app.centers.accounts import find_account
from app.centers.grants import encode_grant_token, find_grant
from app.jobs.context import JobContext
from app.mail.messages import render_mail
from app.models import AccessGrant, Center, Invitation, PasswordReset


def send_link_mail(
    context: JobContext, name: str, path: str, grant: AccessGrant, recipient: str, center: Center
) -> None:
    site_url = f"{context.public_url.rstrip('/')}/center"
    link = f"{site_url}{path}?token={encode_grant_token(context.settings, grant)}"
    context.send_mail(
        render_mail(name, recipient, site_url=site_url, link=link, center_name=center.name)
    )


def send_invitation(context: JobContext, invitation_id: UUID) -> None:
    with context.session_factory.begin() as session:
        invitation = find_grant(session, Invitation, invitation_id)
        if invitation is None:
            return
        center = session.get_one(Center, invitation.center_id)
    send_link_mail(
        context, "invitation", "/accept-invitation", invitation, invitation.email, center
    )


def send_password_reset(context: JobContext, reset_id: UUID) -> None:
    with context.session_factory.begin() as session:
        reset = find_grant(session, PasswordReset, reset_id)
        account = find_account(session, reset.email) if reset else None
        if reset is None or account is None:
            return
        center = session.get_one(Center, account.center_id)
    send_link_mail(context, "password_reset", "/reset-password", reset, account.email, center)
