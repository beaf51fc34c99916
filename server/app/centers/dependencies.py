from dataclasses import dataclass
from typing import Annotated, cast
from uuid import UUID

from fastapi import Depends, Form, Request

from app.centers.errors import SignInRequiredError
from app.centers.grants import find_grant_by_token
from app.centers.security import SESSION_COOKIE, get_cookie
from app.dependencies import SessionFactoryDependency, SettingsDependency
from app.errors import InvalidRequestError
from app.jobs.queue import JobQueue
from app.models import Center, CenterAccount, WebSession


@dataclass(frozen=True)
class Member:
    """The signed-in account. Routes take the center from here, never from the request."""

    account: CenterAccount
    center: Center
    web_session_id: UUID


def get_member(
    request: Request, session_factory: SessionFactoryDependency, settings: SettingsDependency
) -> Member:
    token = get_cookie(request, settings, SESSION_COOKIE)
    with session_factory.begin() as session:
        web_session = find_grant_by_token(session, settings, WebSession, token)
        if web_session is None:
            raise SignInRequiredError
        account = session.get_one(CenterAccount, web_session.account_id)
        return Member(account, session.get_one(Center, account.center_id), web_session.id)


async def get_job_queue(request: Request) -> JobQueue:
    return cast(JobQueue, request.app.state.job_queue)


async def get_redirect_uri(
    settings: SettingsDependency, redirect_uri: str | None = None
) -> str | None:
    """Return the address at which the app expects its token, or None for a browser sign-in."""
    if redirect_uri is not None and redirect_uri not in settings.auth_redirect_uris:
        raise InvalidRequestError("redirect_uri is not in AUTH_REDIRECT_URIS")
    return redirect_uri


MemberDependency = Annotated[Member, Depends(get_member)]
JobQueueDependency = Annotated[JobQueue, Depends(get_job_queue)]
RedirectUriDependency = Annotated[str | None, Depends(get_redirect_uri)]
TextField = Annotated[str, Form()]
TextListField = Annotated[list[str], Form(default_factory=list)]
IdListField = Annotated[list[UUID], Form(default_factory=list)]
