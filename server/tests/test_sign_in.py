import logging
from dataclasses import replace
from datetime import UTC, datetime, timedelta

import jwt
import pytest
from sqlalchemy import select, update

from app.auth.codes import issue_code
from app.auth.hashing import hash_secret
from app.auth.tokens import encode_token, purge_expired_devices
from app.models import Device, Profile
from tests.factories import build_record


def sign_in(client, code):
    return client.post("/auth/code", json={"code": code})


@pytest.fixture
def create_expiring_device(session_factory, settings, student):
    def create(remaining_lifetime: timedelta):
        expires_at = datetime.now(UTC) + remaining_lifetime
        with session_factory.begin() as session:
            device = session.scalar(select(Device).filter_by(profile_id=student.profile_id))
            device.expires_at = expires_at
        return replace(student, token=encode_token(settings, device.id, expires_at))

    return create


@pytest.fixture
def reissued_code(session_factory, settings, student):
    student.push(sentences=[build_record("sentences", id="saved")])
    with session_factory.begin() as session:
        return issue_code(session, settings, session.get(Profile, student.profile_id))


def test_student_code_returns_the_role_and_profile(client, student):
    body = sign_in(client, student.code).json()

    assert body["role"] == "student"
    assert body["profile"]["id"] == student.student_id
    assert body["profile"]["displayLabel"] == "파란 고래"
    assert body["profile"]["avatar"] == {"pictureId": "whale", "color": "blue"}


def test_teacher_code_returns_a_token_for_the_teacher_profile(client, teacher):
    device = replace(teacher, token=sign_in(client, teacher.code).json()["token"])

    body = device.request("GET", "/auth/profile").json()

    assert (body["role"], body["profile"]["id"]) == ("teacher", str(teacher.profile_id))


@pytest.mark.parametrize("separator", [" ", "-"])
def test_accepts_a_code_with_a_separator(client, student, separator):
    code = f" {student.code[:4]}{separator}{student.code[4:]} "

    assert sign_in(client, code).status_code == 200


def test_unknown_code_is_not_found(client):
    response = sign_in(client, "00000000")

    assert (response.status_code, response.json()["code"]) == (404, "notFound")


@pytest.mark.parametrize("code", ["1234567", "123456789", "abcdefgh", 12345678, None])
def test_malformed_code_is_unprocessable(client, code):
    assert sign_in(client, code).status_code == 422


def test_code_is_not_stored_in_plaintext(session_factory, student):
    with session_factory() as session:
        profile = session.get(Profile, student.profile_id)

    assert profile.code_hash.startswith("$bcrypt")
    assert student.code not in profile.code_hash + profile.code_digest


def test_code_must_match_its_bcrypt_hash(client, session_factory, settings, student):
    with session_factory.begin() as session:
        statement = update(Profile).filter_by(id=student.profile_id)
        session.execute(statement.values(code_hash=hash_secret(settings, "other")))

    assert sign_in(client, student.code).status_code == 404


def test_expired_token_is_unauthorized(create_expiring_device):
    device = create_expiring_device(timedelta(seconds=-1))

    assert device.request("GET", "/sync").status_code == 401


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("k" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_the_servers_signature_is_unauthorized(student, key, algorithm):
    claims = jwt.decode(student.token, options={"verify_signature": False})
    device = replace(student, token=jwt.encode(claims, key, algorithm))

    assert device.request("GET", "/sync").status_code == 401


def test_sign_out_revokes_only_that_device(client, student):
    other_device = replace(student, token=sign_in(client, student.code).json()["token"])

    student.request("POST", "/auth/sign-out")

    assert student.request("GET", "/sync").status_code == 401
    assert other_device.request("GET", "/sync").status_code == 200


@pytest.mark.usefixtures("reissued_code")
def test_reissue_revokes_the_previous_code_and_devices(client, student):
    assert sign_in(client, student.code).status_code == 404
    assert student.request("GET", "/sync").status_code == 401


def test_reissue_keeps_the_records(client, student, reissued_code):
    device = replace(student, token=sign_in(client, reissued_code).json()["token"])

    assert device.pull_record("sentences")["id"] == "saved"


def test_pull_does_not_renew_a_recent_token(student):
    assert "renewedToken" not in student.pull()


def test_pull_renews_a_token_before_it_expires(create_expiring_device):
    device = create_expiring_device(timedelta(days=1))

    renewed_device = replace(device, token=device.pull()["renewedToken"])

    assert "renewedToken" not in renewed_device.pull()


def test_pull_renews_again_after_a_lost_response(create_expiring_device):
    device = create_expiring_device(timedelta(days=1))
    device.pull()

    assert "renewedToken" in device.pull()


def test_purge_deletes_only_expired_devices(session_factory, create_expiring_device, teacher):
    student = create_expiring_device(timedelta(seconds=-1))

    with session_factory.begin() as session:
        purge_expired_devices(session)
        profile_ids = set(session.scalars(select(Device.profile_id)))

    assert student.profile_id not in profile_ids
    assert teacher.profile_id in profile_ids


def test_logs_hold_no_code_token_or_record_content(caplog, client, student):
    caplog.set_level(logging.DEBUG, "app")

    sign_in(client, student.code)
    student.push(sentences=[build_record("sentences", text="비밀 문장\0")])

    assert "Invalid sentences record: text" in caplog.text
    assert [text for text in (student.code, student.token, "비밀") if text in caplog.text] == []
