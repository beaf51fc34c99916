from http import HTTPStatus
from urllib.parse import urlencode

from fastapi import APIRouter, Response
from fastapi.responses import RedirectResponse
from sqlalchemy import delete

from app.auth.dependencies import ClientAddressDependency
from app.auth.tokens import issue_token
from app.centers.accounts import authenticate_account, start_web_session
from app.centers.credentials import parse_email
from app.centers.dependencies import MemberDependency, RedirectUriDependency, TextField
from app.centers.errors import FormError
from app.centers.pages import PagesDependency, redirect_signed_in, redirect_to_page
from app.centers.security import SESSION_COOKIE, set_cookie
from app.dependencies import SessionFactoryDependency, SettingsDependency
from app.errors import RateLimitedError
from app.models import WebSession

router = APIRouter()


@router.get("/")
def show_start_page() -> Response:
    return redirect_to_page("/students")


@router.get("/sign-in")
def show_sign_in_form(pages: PagesDependency, redirect_uri: RedirectUriDependency) -> Response:
    return pages.render("sign_in", email="", redirect_uri=redirect_uri)


@router.post("/sign-in")
def sign_in(
    pages: PagesDependency,
    redirect_uri: RedirectUriDependency,
    client_address: ClientAddressDependency,
    session_factory: SessionFactoryDependency,
    settings: SettingsDependency,
    email: TextField = "",
    password: TextField = "",
) -> Response:
    """With `redirect_uri`, issue a device token for the app and start no web session."""
    try:
        with session_factory.begin() as session:
            account = authenticate_account(
                session, settings, parse_email(email), password, client_address
            )
            if account and redirect_uri:
                query = urlencode({"token": issue_token(session, settings, account.teacher_id)})
                return RedirectResponse(f"{redirect_uri}?{query}", HTTPStatus.SEE_OTHER)
            if account:
                return redirect_signed_in(settings, start_web_session(session, settings, account))
        # Raised after the commit, which stores the failed attempt.
        raise FormError("wrongCredentials")
    except (FormError, RateLimitedError) as error:
        return pages.render("sign_in", error, email=email, redirect_uri=redirect_uri)


@router.post("/sign-out")
def sign_out(
    member: MemberDependency,
    session_factory: SessionFactoryDependency,
    settings: SettingsDependency,
) -> Response:
    with session_factory.begin() as session:
        session.execute(delete(WebSession).filter_by(id=member.web_session_id))
    response = redirect_to_page("/sign-in", "signedOut")
    set_cookie(response, settings, SESSION_COOKIE, "")
    return response
