import re
from typing import Annotated

from pydantic import BeforeValidator, Field

from app.auth.codes import CODE_LENGTH
from app.models import Role
from app.profiles.schemas import Profile
from app.schemas import ApiModel


def remove_separators(value: object) -> object:
    return re.sub(r"[\s-]", "", value) if isinstance(value, str) else value


class CodeSignInRequest(ApiModel):
    code: Annotated[
        str, Field(pattern=f"^[0-9]{{{CODE_LENGTH}}}$"), BeforeValidator(remove_separators)
    ]


class ProfileResponse(ApiModel):
    role: Role
    profile: Profile


class SignInResponse(ProfileResponse):
    token: str
