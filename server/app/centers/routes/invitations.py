from uuid import UUID

from fastapi import APIRouter, Response
from sqlalchemy.orm import Session

from app.centers import invitations
from app.centers.accounts import start_web_session
from app.centers.credentials import parse_email
from app.centers.dependencies import JobQueueDependency, Member, MemberDependency, TextField
from app.centers.errors import FormError
from app.centers.pages import Pages, PagesDependency, redirect_signed_in, redirect_to_page
from app.centers.roster import load_roster
from app.centers.tasks import send_invitation
from app.database import SessionFactory
from app.dependencies import SessionFactoryDependency, SettingsDependency
from app.errors import ApiError, RateLimitedError, UnavailableError
from app.models import Center, Invitation

router = APIRouter()


def render_invitations(
    pages: Pages,
    member: Member,
    session_factory: SessionFactory,
    email: str = "",
    error: ApiError | None = None,
) -> Response:
    with session_factory.begin() as session:
        pending = invitations.list_pending_invitations(session, member.center.id)
        roster = load_roster(session, member.center.id)
    return pages.render(
        "invitations", error, member=member, roster=roster, invitations=pending, email=email
    )


def render_acceptance_form(
    pages: Pages, session: Session, invitation: Invitation, error: FormError | None = None
) -> Response:
    center = session.get_one(Center, invitation.center_id)
    return pages.render("accept_invitation", error, center=center, email=invitation.email)


@router.get("/invitations")
def show_invitations(
    pages: PagesDependency, member: MemberDependency, session_factory: SessionFactoryDependency
) -> Response:
    return render_invitations(pages, member, session_factory)


@router.post("/invitations")
def invite_colleague(
    pages: PagesDependency,
    member: MemberDependency,
    session_factory: SessionFactoryDependency,
    job_queue: JobQueueDependency,
    email: TextField = "",
) -> Response:
    try:
        with session_factory.begin() as session:
            invitation = invitations.invite_colleague(session, member.account, parse_email(email))
        job_queue.enqueue(send_invitation, invitation.id)
    except (FormError, RateLimitedError, UnavailableError) as error:
        return render_invitations(pages, member, session_factory, email, error)
    return redirect_to_page("/invitations", "invited")


@router.post("/invitations/{invitation_id}/revoke")
def revoke_invitation(
    invitation_id: UUID, member: MemberDependency, session_factory: SessionFactoryDependency
) -> Response:
    with session_factory.begin() as session:
        invitations.revoke_invitation(session, member.center.id, invitation_id)
    return redirect_to_page("/invitations", "invitationRevoked")


@router.get("/accept-invitation")
def show_acceptance_form(
    pages: PagesDependency,
    session_factory: SessionFactoryDependency,
    settings: SettingsDependency,
    token: str = "",
) -> Response:
    """Opening the link does not use it up, since mail scanners open links too."""
    with session_factory.begin() as session:
        invitation = invitations.get_invitation(session, settings, token)
        return render_acceptance_form(pages, session, invitation)


@router.post("/accept-invitation")
def accept_invitation(
    pages: PagesDependency,
    session_factory: SessionFactoryDependency,
    settings: SettingsDependency,
    token: str = "",
    password: TextField = "",
) -> Response:
    with session_factory.begin() as session:
        invitation = invitations.get_invitation(session, settings, token)
        try:
            account = invitations.accept_invitation(session, settings, invitation, password)
        except FormError as error:
            return render_acceptance_form(pages, session, invitation, error)
        session_token = start_web_session(session, settings, account)
    return redirect_signed_in(settings, session_token, "accountCreated")
