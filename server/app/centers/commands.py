"""Operator commands for centers."""

from typing import Annotated
from uuid import UUID

import typer
from sqlalchemy import select
from sqlalchemy.orm import Session

from app.centers.accounts import find_account
from app.centers.credentials import parse_email
from app.centers.errors import FormError
from app.centers.invitations import create_invitation, list_accounts
from app.centers.tasks import send_invitation
from app.config import Settings
from app.database import SessionFactory, create_database_engine, create_session_factory
from app.errors import UnavailableError
from app.jobs.queue import CeleryJobQueue
from app.models import Center, Invitation
from app.profiles.service import create_center

MAX_CENTER_NAME_LENGTH = 100

commands = typer.Typer()

EmailArgument = Annotated[str, typer.Argument(help="The address that receives the invitation.")]


def connect_to_database(settings: Settings) -> SessionFactory:
    return create_session_factory(create_database_engine(settings))


def parse_center_name(text: str) -> str:
    name = " ".join(text.split())
    if not 1 <= len(name) <= MAX_CENTER_NAME_LENGTH:
        raise typer.BadParameter(f"NAME must have 1 to {MAX_CENTER_NAME_LENGTH} characters")
    return name


def parse_unused_email(session: Session, text: str) -> str:
    try:
        email = parse_email(text)
    except FormError:
        raise typer.BadParameter(f"EMAIL {text!r} is not a valid address") from None
    if find_account(session, email):
        raise typer.BadParameter(f"EMAIL {email} already has an account")
    return email


def enqueue_invitation(settings: Settings, invitation: Invitation) -> None:
    try:
        CeleryJobQueue(settings).enqueue(send_invitation, invitation.id)
    except UnavailableError as error:
        retry_command = f"python -m app.cli invite {invitation.center_id} {invitation.email}"
        raise SystemExit(f"{error}. Start it, then run: {retry_command}") from None
    typer.echo(f"Queued an invitation to {invitation.email}. The worker mails it.")


@commands.command("create-center")
def create_center_with_invitation(
    name: Annotated[str, typer.Argument(help="Shown on the center's pages, mail and code cards.")],
    email: EmailArgument,
) -> None:
    """Create a center and mail an invitation to its first account."""
    settings = Settings()
    with connect_to_database(settings).begin() as session:
        center = create_center(session, parse_center_name(name))
        invitation = create_invitation(session, center.id, parse_unused_email(session, email))
    typer.echo(f"Created center {center.id}.")
    enqueue_invitation(settings, invitation)


@commands.command("invite")
def invite_to_center(center_id: UUID, email: EmailArgument) -> None:
    """Mail an invitation to an existing center, for example after the first one expired."""
    settings = Settings()
    with connect_to_database(settings).begin() as session:
        if session.get(Center, center_id) is None:
            raise typer.BadParameter(f"No center has the id {center_id}; see list-centers")
        invitation = create_invitation(session, center_id, parse_unused_email(session, email))
    enqueue_invitation(settings, invitation)


@commands.command("list-centers")
def list_centers() -> None:
    """Print each center's id, name and account addresses, separated by tabs."""
    with connect_to_database(Settings()).begin() as session:
        for center in session.scalars(select(Center).order_by(Center.created_at)).all():
            emails = ",".join(account.email for account in list_accounts(session, center.id))
            typer.echo(f"{center.id}\t{center.name}\t{emails}")
