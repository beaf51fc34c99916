"""Adds and links profiles, and issues their code cards. The caller commits."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.auth.codes import issue_code
from app.centers.errors import CodeChangedError, FormError
from app.centers.roster import RosterEntry, compute_code_version
from app.config import Settings
from app.errors import ConflictError, NotFoundError
from app.models import Profile, Role
from app.profiles.service import (
    create_profile,
    get_profile,
    link_student,
    list_available_avatars,
    unlink_student,
)

# The number of cards on one A4 page.
MAX_CARD_COUNT = 10

Avatar = tuple[str, str]


@dataclass(frozen=True)
class CodeCard:
    profile: Profile
    code: str


def check_selection_size(selection: Collection[object]) -> None:
    if not 1 <= len(selection) <= MAX_CARD_COUNT:
        raise FormError("invalidSelectionSize")


def list_avatar_choices(
    session: Session, center_id: UUID, role: Role, color: str | None
) -> list[Avatar]:
    """Return one unused avatar per picture, in `color` if it is given."""
    colors_by_picture: dict[str, str] = {}
    for picture_id, available_color in list_available_avatars(session, center_id, role):
        if color in (None, available_color):
            colors_by_picture.setdefault(picture_id, available_color)
    return list(colors_by_picture.items())


def order_as_link(profile: Profile, other: Profile) -> tuple[Profile, Profile]:
    """Return the pair as (teacher, student)."""
    return (profile, other) if profile.role == "teacher" else (other, profile)


def add_links(session: Session, profile: Profile, linked_ids: Collection[UUID]) -> None:
    for linked_id in linked_ids:
        other = get_profile(session, profile.center_id, linked_id)
        link_student(session, *order_as_link(profile, other))


def replace_links(session: Session, entry: RosterEntry, linked_ids: Collection[UUID]) -> None:
    add_links(session, entry.profile, set(linked_ids) - {item.id for item in entry.linked_profiles})
    for other in entry.linked_profiles:
        if other.id not in linked_ids:
            unlink_student(session, *order_as_link(entry.profile, other))


def add_profiles(
    session: Session,
    center_id: UUID,
    role: Role,
    avatars: Sequence[Avatar],
    linked_ids: Collection[UUID],
) -> list[Profile]:
    check_selection_size(avatars)
    try:
        profiles = [create_profile(session, center_id, role, avatar) for avatar in avatars]
    except ConflictError:
        raise FormError("avatarUnavailable") from None
    for profile in profiles:
        add_links(session, profile, linked_ids)
    return profiles


def issue_code_cards(
    session: Session, settings: Settings, center_id: UUID, code_versions: Mapping[UUID, str]
) -> list[CodeCard]:
    """Issue a code for each profile id in `code_versions`, which maps it to its current version.

    The version check keeps a resubmitted form from invalidating the cards that it just printed.
    """
    check_selection_size(code_versions)
    profiles = session.scalars(
        select(Profile)
        .where(Profile.center_id == center_id, Profile.id.in_(code_versions))
        .order_by(Profile.role, Profile.created_at, Profile.id)
        .with_for_update(key_share=True)
    ).all()
    if len(profiles) != len(code_versions):
        raise NotFoundError("The center has no profile with this id")
    if any(compute_code_version(profile) != code_versions[profile.id] for profile in profiles):
        raise CodeChangedError("A code was issued after the form was loaded")
    return [CodeCard(profile, issue_code(session, settings, profile)) for profile in profiles]
