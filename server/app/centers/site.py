"""The center's pages: a sub-application whose errors are HTML and that has no OpenAPI document."""

from collections.abc import Awaitable, Callable
from http import HTTPStatus

from fastapi import Depends, FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.staticfiles import StaticFiles
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from app.centers.errors import SignInRequiredError
from app.centers.pages import PATH_PREFIX, Pages, redirect_to_page
from app.centers.routes import codes, invitations, password_resets, profiles, sign_in
from app.centers.security import build_security_headers, verify_csrf_token
from app.errors import ApiError, InvalidRequestError, NotFoundError, convert_database_error
from app.serving import FASTAPI_OPTIONS


def convert_error(error: Exception) -> ApiError:
    match error:
        case ApiError():
            return error
        case HTTPException(status_code=HTTPStatus.NOT_FOUND):
            return NotFoundError("No page has this path")
        case HTTPException(status_code=status_code):
            http_error = InvalidRequestError("The request was rejected before routing")
            http_error.status_code = HTTPStatus(status_code)
            return http_error
        case RequestValidationError():
            return InvalidRequestError("A path, query or form value is invalid")
        case _:
            return convert_database_error(error)


def mount_center_site(app: FastAPI) -> None:
    site = FastAPI(dependencies=[Depends(verify_csrf_token)], **FASTAPI_OPTIONS)
    site.state = app.state
    security_headers = build_security_headers(app.state.settings)

    @site.middleware("http")
    async def add_security_headers(
        request: Request, call_next: Callable[[Request], Awaitable[Response]]
    ) -> Response:
        response = await call_next(request)
        response.headers.update(security_headers)
        response.headers.setdefault("Cache-Control", "no-cache")
        return response

    @site.exception_handler(SignInRequiredError)
    async def redirect_to_sign_in(request: Request, error: SignInRequiredError) -> Response:
        return redirect_to_page("/sign-in", "sessionExpired" if request.method == "POST" else None)

    @site.exception_handler(ApiError)
    @site.exception_handler(HTTPException)
    @site.exception_handler(RequestValidationError)
    @site.exception_handler(DBAPIError)
    @site.exception_handler(PoolTimeoutError)
    async def render_error_page(request: Request, error: Exception) -> Response:
        return Pages(request, app.state.settings).render("error", convert_error(error))

    for module in (sign_in, password_resets, invitations, profiles, codes):
        site.include_router(module.router)
    site.mount("/static", StaticFiles(packages=[("app.centers", "static")]))
    app.mount(PATH_PREFIX, site)
