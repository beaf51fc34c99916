from typing import Self
from uuid import UUID

from pydantic import Field

from app import models
from app.profiles.avatars import COLOR_LABELS, PICTURE_LABELS, format_display_label
from app.schemas import ApiModel, Timestamp


class Avatar(ApiModel):
    picture_id: str = Field(json_schema_extra={"enum": [*PICTURE_LABELS]})
    color: str = Field(json_schema_extra={"enum": [*COLOR_LABELS]})


class Profile(ApiModel):
    id: UUID
    role: models.Role
    display_label: str
    avatar: Avatar
    created_at: Timestamp

    @classmethod
    def from_model(cls, profile: models.Profile) -> Self:
        return cls(
            id=profile.id,
            role=profile.role,
            display_label=format_display_label(profile),
            avatar=Avatar(picture_id=profile.picture_id, color=profile.color),
            created_at=profile.created_at,
        )
