from http import HTTPStatus

from fastapi import APIRouter

from app.auth import service
from app.auth.dependencies import ClientAddressDependency, PrincipalDependency
from app.auth.schemas import CodeSignInRequest, ProfileResponse, SignInResponse
from app.auth.tokens import revoke_device
from app.dependencies import SessionFactoryDependency, SettingsDependency
from app.profiles.schemas import Profile

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code")
def sign_in_with_code(
    body: CodeSignInRequest,
    client_address: ClientAddressDependency,
    session_factory: SessionFactoryDependency,
    settings: SettingsDependency,
) -> SignInResponse:
    """An unknown code is 404. Too many failures from one address are 429, with Retry-After."""
    profile, token = service.sign_in_with_code(session_factory, settings, body.code, client_address)
    return SignInResponse(role=profile.role, profile=Profile.from_model(profile), token=token)


@router.get("/profile")
def get_profile(principal: PrincipalDependency) -> ProfileResponse:
    profile = principal.profile
    return ProfileResponse(role=profile.role, profile=Profile.from_model(profile))


@router.post("/sign-out", status_code=HTTPStatus.NO_CONTENT)
def sign_out(principal: PrincipalDependency, session_factory: SessionFactoryDependency) -> None:
    with session_factory.begin() as session:
        revoke_device(session, principal)
