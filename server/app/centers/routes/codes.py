"""The forms whose response shows new codes. A code is stored only as a hash, so it shows once."""

from collections.abc import Collection
from uuid import UUID

from fastapi import APIRouter, Response

from app.centers import enrollment
from app.centers.dependencies import IdListField, Member, MemberDependency, TextListField
from app.centers.errors import FormError
from app.centers.pages import Pages, PagesDependency
from app.centers.roster import compute_code_version, load_roster
from app.database import SessionFactory
from app.dependencies import SessionFactoryDependency, SettingsDependency
from app.errors import InvalidRequestError
from app.models import Role

router = APIRouter()


def split_pairs(values: list[str]) -> list[tuple[str, str]]:
    """Split checkbox values of the form `<first>:<second>`."""
    return [value.partition(":")[::2] for value in values]


def parse_code_versions(values: list[str]) -> dict[UUID, str]:
    try:
        return {UUID(profile_id): version for profile_id, version in split_pairs(values)}
    except ValueError:
        raise InvalidRequestError("Each selection must be <profile id>:<code version>") from None


def render_enrollment_form(
    pages: Pages,
    member: Member,
    session_factory: SessionFactory,
    role: Role,
    color: str | None,
    selected_avatars: Collection[enrollment.Avatar],
    linked_ids: Collection[UUID],
    error: FormError | None = None,
) -> Response:
    with session_factory.begin() as session:
        return pages.render(
            "add_profiles",
            error,
            member=member,
            role=role,
            color=color,
            roster=load_roster(session, member.center.id),
            avatar_choices=enrollment.list_avatar_choices(session, member.center.id, role, color),
            selected_avatars=selected_avatars,
            linked_ids=linked_ids,
        )


@router.get("/add/{role}")
def show_enrollment_form(
    role: Role,
    pages: PagesDependency,
    member: MemberDependency,
    session_factory: SessionFactoryDependency,
    color: str | None = None,
) -> Response:
    linked_ids = [member.account.teacher_id]
    return render_enrollment_form(pages, member, session_factory, role, color, [], linked_ids)


@router.post("/add/{role}")
def add_profiles(
    role: Role,
    avatars: TextListField,
    linked_ids: IdListField,
    pages: PagesDependency,
    member: MemberDependency,
    session_factory: SessionFactoryDependency,
    settings: SettingsDependency,
    color: str | None = None,
) -> Response:
    center_id, selected_avatars = member.center.id, split_pairs(avatars)
    try:
        with session_factory.begin() as session:
            added = enrollment.add_profiles(session, center_id, role, selected_avatars, linked_ids)
    except FormError as error:
        return render_enrollment_form(
            pages, member, session_factory, role, color, selected_avatars, linked_ids, error
        )
    # A second transaction, so that bcrypt does not run under the center's write lock.
    code_versions = {profile.id: compute_code_version(profile) for profile in added}
    with session_factory.begin() as session:
        cards = enrollment.issue_code_cards(session, settings, center_id, code_versions)
    return pages.render("code_cards", member=member, cards=cards)


@router.get("/codes")
def show_reissue_form(
    pages: PagesDependency,
    member: MemberDependency,
    session_factory: SessionFactoryDependency,
    profile_id: UUID | None = None,
) -> Response:
    with session_factory.begin() as session:
        roster = load_roster(session, member.center.id)
    if profile_id:
        return pages.render("reissue_code", member=member, entry=roster.get_entry(profile_id))
    return pages.render("reissue_codes", member=member, roster=roster, selected_ids=[])


@router.post("/codes")
def reissue_codes(
    selections: TextListField,
    pages: PagesDependency,
    member: MemberDependency,
    session_factory: SessionFactoryDependency,
    settings: SettingsDependency,
) -> Response:
    center_id, code_versions = member.center.id, parse_code_versions(selections)
    with session_factory.begin() as session:
        try:
            cards = enrollment.issue_code_cards(session, settings, center_id, code_versions)
        except FormError as error:
            roster = load_roster(session, center_id)
            return pages.render(
                "reissue_codes", error, member=member, roster=roster, selected_ids=code_versions
            )
    return pages.render("code_cards", member=member, cards=cards)
