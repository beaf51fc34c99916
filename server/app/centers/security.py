"""Cookies, CSRF tokens and response headers of the center's pages."""

import hmac
from urllib.parse import urlsplit

from fastapi import Request, Response

from app.centers.errors import InvalidCsrfTokenError
from app.config import Settings
from app.dependencies import SettingsDependency

SESSION_COOKIE = "center_session"
CSRF_COOKIE = "center_csrf"


def get_cookie_name(settings: Settings, name: str) -> str:
    """The `__Host-` prefix keeps another subdomain from setting the cookie."""
    return f"__Host-{name}" if settings.https_only else name


def get_cookie(request: Request, settings: Settings, name: str) -> str:
    return request.cookies.get(get_cookie_name(settings, name), "")


def set_cookie(response: Response, settings: Settings, name: str, value: str) -> None:
    """Set a cookie that lasts until the browser closes. An empty `value` deletes it."""
    response.set_cookie(
        get_cookie_name(settings, name),
        value,
        max_age=None if value else 0,
        secure=settings.https_only,
        httponly=True,
        samesite="lax",
    )


def compute_csrf_token(settings: Settings, cookie_value: str) -> str:
    key = settings.token_secret.get_secret_value().encode()
    return hmac.new(key, f"csrf:{cookie_value}".encode(), "sha256").hexdigest()


async def verify_csrf_token(request: Request, settings: SettingsDependency) -> None:
    if request.method in ("GET", "HEAD"):
        return
    cookie_value = get_cookie(request, settings, CSRF_COOKIE)
    submitted_token = str((await request.form()).get("csrf_token"))
    expected_token = compute_csrf_token(settings, cookie_value)
    if not cookie_value or not hmac.compare_digest(
        submitted_token.encode(), expected_token.encode()
    ):
        raise InvalidCsrfTokenError("csrf_token does not match the CSRF cookie")


def format_csp_source(uri: str) -> str:
    scheme, host, *_ = urlsplit(uri)
    return f"{scheme}://{host}" if scheme in ("http", "https") else f"{scheme}:"


def build_security_headers(settings: Settings) -> dict[str, str]:
    # Browsers apply form-action to the redirect that follows a submission.
    form_targets = ["'self'", *map(format_csp_source, settings.auth_redirect_uris)]
    directives = [
        "default-src 'none'",
        "base-uri 'none'",
        *(f"{resource}-src 'self'" for resource in ("font", "img", "script", "style")),
        f"form-action {' '.join(form_targets)}",
        "frame-ancestors " + (" ".join(settings.frame_ancestors) or "'none'"),
    ]
    headers = {
        "Content-Security-Policy": "; ".join(directives),
        "Referrer-Policy": "no-referrer",
        "X-Content-Type-Options": "nosniff",
        "X-Robots-Tag": "noindex",
    }
    if settings.https_only:
        headers["Strict-Transport-Security"] = "max-age=31536000"
    return headers
