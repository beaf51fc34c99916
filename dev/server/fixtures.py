"""Creates isolated centers for tests and benchmarks. Only the dev server mounts the route."""

import datetime as dt
import secrets
from itertools import cycle
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field
from sqlalchemy.orm import Session

from app import models
from app.auth.codes import issue_code
from app.auth.tokens import issue_token
from app.config import Settings
from app.dependencies import SessionFactoryDependency, SettingsDependency
from app.profiles.schemas import Profile
from app.profiles.service import create_center, create_profile, link_student
from app.schemas import ApiModel
from dev.server.history import HistorySimulator
from dev.server.learners import LEARNERS
from dev.server.records import DEFAULT_PLAN, build_plan, get_local_date, store_batch
from dev.server.seed import add_center_account

router = APIRouter(prefix="/dev")


class CenterOptions(ApiModel):
    student_count: int = Field(default=1, ge=0, le=128)
    teacher_count: int = Field(default=1, ge=1, le=128)
    has_plan: bool = False
    history_week_count: int = Field(default=0, ge=0, le=520)
    date: dt.date = Field(default_factory=get_local_date)


class Login(ApiModel):
    code: str
    token: str
    profile: Profile


class CenterLogin(ApiModel):
    email: str
    password: str


class CenterFixture(ApiModel):
    center_id: UUID
    # Opens the first teacher's profile.
    center_account: CenterLogin
    students: list[Login]
    teachers: list[Login]


def create_login(session: Session, settings: Settings, profile: models.Profile) -> Login:
    code = issue_code(session, settings, profile)
    token = issue_token(session, settings, profile.id)
    return Login(code=code, token=token, profile=Profile.from_model(profile))


@router.post("/centers")
def create_center_fixture(
    options: CenterOptions, session_factory: SessionFactoryDependency, settings: SettingsDependency
) -> CenterFixture:
    """Create a center in which every teacher is linked to every student."""
    with session_factory.begin() as session:
        center_id = create_center(session, "시험 센터").id
        students = [
            create_profile(session, center_id, "student") for _ in range(options.student_count)
        ]
        teachers = [
            create_profile(session, center_id, "teacher") for _ in range(options.teacher_count)
        ]
        for teacher in teachers:
            for student in students:
                link_student(session, teacher, student)
        email = f"{center_id.hex[:12]}@example.com"
        account = CenterLogin(email=email, password=secrets.token_urlsafe())
        add_center_account(session, settings, teachers[0], account.email, account.password)
        fixture = CenterFixture(
            center_id=center_id,
            center_account=account,
            students=[create_login(session, settings, student) for student in students],
            teachers=[create_login(session, settings, teacher) for teacher in teachers],
        )
    for student, learner in zip(students, cycle(LEARNERS)):
        if options.history_week_count:
            simulator = HistorySimulator(learner, student.id, teachers[0].id)
            history = simulator.simulate_weeks(options.history_week_count, options.date)
            store_batch(session_factory, settings, teachers[0], history)
        if options.has_plan:
            plan = build_plan(student.id, options.date, DEFAULT_PLAN)
            store_batch(session_factory, settings, teachers[0], {"assignments": plan})
    return fixture
