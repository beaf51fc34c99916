from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from app.jobs.purge import purge_expired_data
from app.models import CenterAccount, Invitation, PasswordReset, WebSession
from dev.server.jobs import InlineJobQueue
from tests.centers.browser import PUBLIC_URL, create_email
from tests.factories import build_image, build_tombstone


@pytest.fixture
def run_purge(settings, session_factory):
    return lambda: purge_expired_data(InlineJobQueue(settings, session_factory, PUBLIC_URL).context)


@pytest.mark.parametrize("model", [Invitation, PasswordReset, WebSession])
def test_deletes_only_expired_grants(run_purge, session_factory, center, login, model):
    with session_factory.begin() as session:
        account_id = session.scalar(select(CenterAccount.id).filter_by(email=login.email))

        def build_grant(lifetime: timedelta):
            fields = {
                Invitation: {"center_id": center.id, "email": create_email()},
                PasswordReset: {"email": login.email},
                WebSession: {"account_id": account_id},
            }
            return model(expires_at=datetime.now(UTC) + lifetime, **fields[model])

        expired, current = build_grant(timedelta(hours=-1)), build_grant(timedelta(hours=1))
        session.add_all([expired, current])

    run_purge()

    with session_factory.begin() as session:
        remaining_ids = select(model.id).where(model.id.in_([expired.id, current.id]))
        assert session.scalars(remaining_ids).all() == [current.id]


def test_deletes_the_files_of_a_deleted_student(run_purge, settings):
    directory = settings.media_directory / str(uuid4())
    directory.mkdir()
    (directory / f"0_{uuid4()}").write_bytes(build_image())
    run_purge()
    assert not directory.exists()


def test_keeps_current_files(run_purge, consenting_student):
    consenting_student.upload(build_image())
    run_purge()
    assert consenting_student.download().status_code == 200


def test_keeps_tombstones(run_purge, student):
    student.push(sentences=[build_tombstone("sentence")])
    run_purge()
    assert student.pull_record("sentences")["deletedAt"] is not None
