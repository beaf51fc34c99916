"""Builds the HTML responses and redirects of one request."""

import secrets
from dataclasses import dataclass
from http import HTTPStatus
from typing import Annotated
from urllib.parse import urlencode

from fastapi import Depends, Request
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from app.centers import credentials, security
from app.centers.enrollment import MAX_CARD_COUNT
from app.centers.roster import compute_code_version
from app.config import Settings
from app.dependencies import SettingsDependency
from app.errors import ApiError
from app.profiles import avatars

PATH_PREFIX = "/center"

templates = Environment(
    loader=PackageLoader("app.centers"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
templates.filters.update(label=avatars.format_display_label, code_version=compute_code_version)
templates.globals.update(
    COLOR_LABELS=avatars.COLOR_LABELS,
    PICTURE_LABELS=avatars.PICTURE_LABELS,
    MAX_CARD_COUNT=MAX_CARD_COUNT,
    MIN_PASSWORD_LENGTH=credentials.MIN_PASSWORD_LENGTH,
    MAX_PASSWORD_LENGTH=credentials.MAX_PASSWORD_LENGTH,
)


@dataclass
class Pages:
    request: Request
    settings: SettingsDependency

    def render(self, name: str, error: ApiError | None = None, **context: object) -> HTMLResponse:
        """Render the template `name`. `error` sets the status and the page's message."""
        existing_cookie = security.get_cookie(self.request, self.settings, security.CSRF_COOKIE)
        csrf_cookie = existing_cookie or secrets.token_urlsafe()
        html = templates.get_template(f"{name}.html").render(
            csrf_token=security.compute_csrf_token(self.settings, csrf_cookie),
            notice=self.request.query_params.get("notice"),
            error=error,
            **context,
        )
        response = HTMLResponse(html, headers={"Cache-Control": "no-store"})
        if error:
            response.status_code = error.status_code
            response.headers.update(error.headers or {})
        if not existing_cookie:
            security.set_cookie(response, self.settings, security.CSRF_COOKIE, csrf_cookie)
        return response


def redirect_to_page(path: str, notice: str | None = None) -> RedirectResponse:
    """`notice` is the key of a message in `templates/messages.html`."""
    query = f"?{urlencode({'notice': notice})}" if notice else ""
    return RedirectResponse(f"{PATH_PREFIX}{path}{query}", HTTPStatus.SEE_OTHER)


def redirect_signed_in(
    settings: Settings, session_token: str, notice: str | None = None
) -> RedirectResponse:
    response = redirect_to_page("/students", notice)
    security.set_cookie(response, settings, security.SESSION_COOKIE, session_token)
    return response


PagesDependency = Annotated[Pages, Depends()]
