import os
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select, update

from app.jobs.purge import purge_expired_data
from app.models import CenterAccount, Invitation, MediaFile, PasswordReset, WebSession
from dev.server.jobs import InlineJobQueue
from tests.centers.browser import PUBLIC_URL, create_email
from tests.factories import MEDIA_ID, build_image, build_record, build_tombstone, build_withdrawal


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


def test_completes_an_interrupted_withdrawal(run_purge, consenting_student, list_media_files):
    consenting_student.upload(build_image())
    [path] = list_media_files(consenting_student)
    consenting_student.push(consentEvents=[build_withdrawal(epoch=0)])
    path.write_bytes(build_image())
    run_purge()
    assert list_media_files(consenting_student) == []


class TestFileOlderThanTheRetention:
    @pytest.fixture(autouse=True)
    def _upload_old_file(self, session_factory, consenting_student, list_media_files):
        consenting_student.upload(build_image())
        created_at = datetime.now(UTC) - timedelta(days=2)
        [path] = list_media_files(consenting_student)
        os.utime(path, (created_at.timestamp(),) * 2)
        with session_factory.begin() as session:
            statement = update(MediaFile).filter_by(student_id=consenting_student.profile_id)
            session.execute(statement.values(created_at=created_at))

    def test_is_deleted_if_no_record_refers_to_it(self, run_purge, student, list_media_files):
        run_purge()
        assert list_media_files(student) == []

    @pytest.mark.parametrize(
        ("type_name", "field"),
        [
            ("scenes", "photoRef"),
            ("boardTiles", "imageRef"),
            ("boardTiles", "voiceRef"),
            ("scheduleItems", "imageRef"),
        ],
    )
    def test_is_kept_while_a_record_refers_to_it(self, run_purge, student, type_name, field):
        record = build_record(type_name, **{field: f"media:{MEDIA_ID.upper()}"})
        student.push(**{type_name: [record]})
        run_purge()
        assert student.download().status_code == 200

    def test_is_deleted_if_a_crash_left_it_partial(self, run_purge, student, list_media_files):
        student.push(scenes=[build_record("scenes")])
        [path] = list_media_files(student)
        path.rename(f"{path}.{uuid4()}.partial")
        run_purge()
        assert list_media_files(student) == []


def test_keeps_a_new_file_that_no_record_refers_to_yet(run_purge, consenting_student):
    consenting_student.upload(build_image())
    run_purge()
    assert consenting_student.download().status_code == 200


def test_keeps_tombstones(run_purge, student):
    student.push(sentences=[build_tombstone("sentence")])
    run_purge()
    assert student.pull_record("sentences")["deletedAt"] is not None
