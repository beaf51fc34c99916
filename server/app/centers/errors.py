"""Failures of the center's pages. `templates/messages.html` has the Korean text of each `code`."""

from http import HTTPStatus

from app.errors import ApiError


class FormError(ApiError):
    """A value that the user can correct. The route shows its form again."""

    status_code = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self, code: str) -> None:
        super().__init__(f"The form was rejected with code {code}")
        self.code = code


class ExpiredLinkError(ApiError):
    status_code = HTTPStatus.GONE
    code = "expiredLink"


class AccountExistsError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "accountExists"


class CodeChangedError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "codeChanged"


class InvalidCsrfTokenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "invalidCsrfToken"


class SignInRequiredError(Exception):
    """The request has no valid web session. It is redirected to the sign-in page."""
