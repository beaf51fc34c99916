"""Seeds the center whose logins are in accounts.json."""

import json
from datetime import date
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.auth.codes import set_code
from app.auth.hashing import hash_secret
from app.config import Settings
from app.database import SessionFactory
from app.models import Center, CenterAccount, Profile, Role
from app.profiles.access import list_allowed_students
from app.profiles.avatars import list_avatars
from app.profiles.service import create_center, create_profile, link_student
from dev.server.history import HistorySimulator
from dev.server.learners import LEARNERS
from dev.server.records import DEFAULT_PLAN, build_plan, store_batch

ACCOUNTS = json.loads((Path(__file__).parent.parent / "accounts.json").read_text("utf-8"))
CENTER_NAME = "햇살 발달센터"
HISTORY_WEEK_COUNT = 8
STUDENT_AVATARS = list_avatars()
TEACHER_AVATARS = [("flower", "green"), ("rainbow", "purple")]


def add_center_account(
    session: Session, settings: Settings, teacher: Profile, email: str, password: str
) -> None:
    session.add(
        CenterAccount(
            center_id=teacher.center_id,
            teacher_id=teacher.id,
            email=email,
            password_hash=hash_secret(settings, password),
        )
    )


def create_accounts(session: Session, settings: Settings) -> Center:
    center = create_center(session, CENTER_NAME)

    def create_profiles(role: Role, avatars: list[tuple[str, str]]) -> list[Profile]:
        profiles = []
        for account, avatar in zip(ACCOUNTS[f"{role}s"], avatars, strict=False):
            profiles.append(create_profile(session, center.id, role, avatar))
            set_code(session, settings, profiles[-1], account["code"])
        return profiles

    teachers = create_profiles("teacher", TEACHER_AVATARS)
    for index, student in enumerate(create_profiles("student", STUDENT_AVATARS)):
        link_student(session, teachers[0 if index < len(LEARNERS) else 1], student)
    for account, teacher in zip(ACCOUNTS["centerAccounts"], teachers, strict=False):
        add_center_account(session, settings, teacher, account["email"], account["password"])
    return center


def find_seeded_profile(
    session: Session, center: Center, role: Role, avatar: tuple[str, str]
) -> Profile | None:
    picture_id, color = avatar
    return session.scalar(
        select(Profile).filter_by(
            center_id=center.id, role=role, picture_id=picture_id, color=color
        )
    )


def list_planned_activities(learner_index: int) -> list[tuple[str, bool]]:
    """The first student has the default plan, and the second has none."""
    if learner_index < 2:
        return [*DEFAULT_PLAN] if learner_index == 0 else []
    activity_ids = LEARNERS[learner_index].activity_ids[:3]
    return [(activity_id, index == 0) for index, activity_id in enumerate(activity_ids)]


def seed_database(session_factory: SessionFactory, settings: Settings, today: date) -> None:
    """Create the center and its history once, and add the plans for `today` on every call."""
    with session_factory.begin() as session:
        center = session.scalar(select(Center).filter_by(name=CENTER_NAME))
        is_new_center = center is None
        center = center or create_accounts(session, settings)
        teacher = find_seeded_profile(session, center, "teacher", TEACHER_AVATARS[0])
        linked_students = list_allowed_students(session, teacher) if teacher else []

    students_by_avatar = {(item.picture_id, item.color): item for item in linked_students}
    for index, learner in enumerate(LEARNERS):
        # A developer may have unlinked or deleted the student on the center's pages.
        student = students_by_avatar.get(STUDENT_AVATARS[index])
        if student is None:
            continue
        if is_new_center:
            simulator = HistorySimulator(learner, student.id, teacher.id)
            history = simulator.simulate_weeks(HISTORY_WEEK_COUNT, today)
            store_batch(session_factory, settings, teacher, history)
        plan = build_plan(student.id, today, list_planned_activities(index))
        store_batch(session_factory, settings, teacher, {"assignments": plan})
