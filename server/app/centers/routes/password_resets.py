from fastapi import APIRouter, Response

from app.auth.dependencies import ClientAddressDependency
from app.centers import accounts
from app.centers.credentials import parse_email
from app.centers.dependencies import JobQueueDependency, RedirectUriDependency, TextField
from app.centers.errors import FormError
from app.centers.pages import PagesDependency, redirect_signed_in
from app.centers.tasks import send_password_reset
from app.dependencies import SessionFactoryDependency, SettingsDependency
from app.errors import RateLimitedError, UnavailableError

router = APIRouter()


@router.get("/forgot-password")
def show_request_form(pages: PagesDependency, redirect_uri: RedirectUriDependency) -> Response:
    return pages.render("forgot_password", email="", redirect_uri=redirect_uri)


@router.post("/forgot-password")
def request_password_reset(
    pages: PagesDependency,
    redirect_uri: RedirectUriDependency,
    client_address: ClientAddressDependency,
    session_factory: SessionFactoryDependency,
    job_queue: JobQueueDependency,
    email: TextField = "",
) -> Response:
    try:
        with session_factory.begin() as session:
            reset = accounts.create_password_reset(session, parse_email(email), client_address)
        job_queue.enqueue(send_password_reset, reset.id)
    except (FormError, RateLimitedError, UnavailableError) as error:
        return pages.render("forgot_password", error, email=email, redirect_uri=redirect_uri)
    return pages.render("reset_requested", email=reset.email, redirect_uri=redirect_uri)


@router.get("/reset-password")
def show_reset_form(
    pages: PagesDependency,
    session_factory: SessionFactoryDependency,
    settings: SettingsDependency,
    token: str = "",
) -> Response:
    with session_factory.begin() as session:
        account = accounts.get_reset_account(session, settings, token)
    return pages.render("reset_password", email=account.email)


@router.post("/reset-password")
def reset_password(
    pages: PagesDependency,
    session_factory: SessionFactoryDependency,
    settings: SettingsDependency,
    token: str = "",
    password: TextField = "",
) -> Response:
    with session_factory.begin() as session:
        account = accounts.get_reset_account(session, settings, token)
        try:
            accounts.reset_password(session, settings, account, password)
        except FormError as error:
            return pages.render("reset_password", error, email=account.email)
        session_token = accounts.start_web_session(session, settings, account)
    return redirect_signed_in(settings, session_token, "passwordChanged")
