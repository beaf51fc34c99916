"""Gives a fixture's teacher a center account. Only the dev server mounts the route."""

from uuid import UUID

from fastapi import APIRouter

from app.auth.hashing import hash_secret
from app.dependencies import SessionFactoryDependency, SettingsDependency
from app.models import CenterAccount, Profile
from app.schemas import ApiModel
from dev.server.seed import ACCOUNTS

router = APIRouter(prefix="/dev")


class AccountLogin(ApiModel):
    email: str
    password: str


@router.post("/teachers/{teacher_id}/account")
def create_account_fixture(
    teacher_id: UUID, session_factory: SessionFactoryDependency, settings: SettingsDependency
) -> AccountLogin:
    email = f"teacher-{teacher_id.hex[:8]}@example.com"
    password = ACCOUNTS["centerAccounts"][0]["password"]
    with session_factory.begin() as session:
        session.add(
            CenterAccount(
                center_id=session.get_one(Profile, teacher_id).center_id,
                teacher_id=teacher_id,
                email=email,
                password_hash=hash_secret(settings, password),
            )
        )
    return AccountLogin(email=email, password=password)
