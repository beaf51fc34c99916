from uuid import UUID

from fastapi import APIRouter, Response
from sqlalchemy.orm import Session

from app.centers.dependencies import IdListField, Member, MemberDependency, TextField
from app.centers.enrollment import replace_links
from app.centers.errors import FormError
from app.centers.pages import Pages, PagesDependency, redirect_to_page
from app.centers.roster import RosterEntry, count_trials, load_roster
from app.dependencies import SessionFactoryDependency, SettingsDependency
from app.errors import ForbiddenError
from app.media.deletion import delete_revoked_files
from app.profiles.service import delete_profile

router = APIRouter()


def get_deletable_entry(session: Session, member: Member, profile_id: UUID) -> RosterEntry:
    if profile_id == member.account.teacher_id:
        raise ForbiddenError("An account cannot delete its own teacher profile")
    return load_roster(session, member.center.id).get_entry(profile_id)


def render_deletion_form(
    pages: Pages,
    session: Session,
    member: Member,
    entry: RosterEntry,
    confirmation: str = "",
    error: FormError | None = None,
) -> Response:
    return pages.render(
        "delete_profile",
        error,
        member=member,
        entry=entry,
        confirmation=confirmation,
        trial_count=count_trials(session, entry.profile.id),
    )


@router.get("/students")
def show_students(
    pages: PagesDependency, member: MemberDependency, session_factory: SessionFactoryDependency
) -> Response:
    with session_factory.begin() as session:
        roster = load_roster(session, member.center.id)
    return pages.render("roster", member=member, roster=roster, role="student")


@router.get("/teachers")
def show_teachers(
    pages: PagesDependency, member: MemberDependency, session_factory: SessionFactoryDependency
) -> Response:
    with session_factory.begin() as session:
        roster = load_roster(session, member.center.id)
    return pages.render("roster", member=member, roster=roster, role="teacher")


@router.get("/profiles/{profile_id}")
def show_profile(
    profile_id: UUID,
    pages: PagesDependency,
    member: MemberDependency,
    session_factory: SessionFactoryDependency,
) -> Response:
    with session_factory.begin() as session:
        roster = load_roster(session, member.center.id)
    return pages.render("profile", member=member, roster=roster, entry=roster.get_entry(profile_id))


@router.post("/profiles/{profile_id}/links")
def save_links(
    profile_id: UUID,
    linked_ids: IdListField,
    member: MemberDependency,
    session_factory: SessionFactoryDependency,
) -> Response:
    with session_factory.begin() as session:
        entry = load_roster(session, member.center.id).get_entry(profile_id)
        replace_links(session, entry, linked_ids)
    return redirect_to_page(f"/profiles/{profile_id}", "linksSaved")


@router.get("/profiles/{profile_id}/delete")
def show_deletion_form(
    profile_id: UUID,
    pages: PagesDependency,
    member: MemberDependency,
    session_factory: SessionFactoryDependency,
) -> Response:
    with session_factory.begin() as session:
        entry = get_deletable_entry(session, member, profile_id)
        return render_deletion_form(pages, session, member, entry)


@router.post("/profiles/{profile_id}/delete")
def delete_confirmed_profile(
    profile_id: UUID,
    pages: PagesDependency,
    member: MemberDependency,
    session_factory: SessionFactoryDependency,
    settings: SettingsDependency,
    confirmation: TextField = "",
) -> Response:
    """`confirmation` must be the profile's label, with any spacing."""
    with session_factory.begin() as session:
        entry = get_deletable_entry(session, member, profile_id)
        if "".join(confirmation.split()) != "".join(entry.label.split()):
            error = FormError("wrongConfirmation")
            return render_deletion_form(pages, session, member, entry, confirmation, error)
        delete_profile(session, entry.profile)
    delete_revoked_files(session_factory, settings, profile_id)
    return redirect_to_page(f"/{entry.profile.role}s", f"{entry.profile.role}Deleted")
