import json

import pytest

from app.api import render_openapi_document
from app.models import Profile
from app.profiles.service import unlink_student
from tests.factories import (
    FIELDS_BY_TYPE,
    MEDIA_ID,
    build_grant,
    build_image,
    build_record,
    build_tombstone,
)

PUBLIC_PATHS = {"/health", "/auth/code"}
PROTECTED_OPERATIONS = [
    (method, path.format(id=MEDIA_ID))
    for path, operations in json.loads(render_openapi_document())["paths"].items()
    for method in operations
    if path not in PUBLIC_PATHS
]


def build_session(teacher, **overrides):
    return build_record("sessions", id="session", teacherId=str(teacher.profile_id), **overrides)


def pull_all_changes(device):
    return [device.pull(scope=scope)["changes"] for scope in ("current", "history")]


@pytest.mark.parametrize(("method", "path"), PROTECTED_OPERATIONS)
@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}], ids=["none", "bad"])
def test_requires_a_valid_token(client, method, path, headers):
    assert client.request(method, path, headers=headers).status_code == 401


class TestAnotherStudentsData:
    """`owner` has one record of every type and one media file; `outsider` may not access them."""

    @pytest.fixture
    def center(self, create_center):
        return create_center(student_count=2, teacher_count=2)

    @pytest.fixture
    def batch(self, teacher):
        batch = {name: [build_record(name)] for name in FIELDS_BY_TYPE}
        return batch | {"sessions": [build_session(teacher)]}

    @pytest.fixture
    def owner(self, consenting_student, teacher, batch):
        teacher.push(**batch)
        consenting_student.upload(build_image()).raise_for_status()
        return consenting_student

    @pytest.fixture(params=["classmate", "unlinked teacher", "foreign student", "foreign teacher"])
    def outsider(self, request, session_factory, center, create_center, owner):
        if request.param == "unlinked teacher":
            profile_ids = (center.teachers[1].profile_id, owner.profile_id)
            with session_factory.begin() as session:
                unlink_student(session, *(session.get(Profile, key) for key in profile_ids))
        foreign_center = create_center()
        return {
            "classmate": center.students[1],
            "unlinked teacher": center.teachers[1].with_student(center.students[1]),
            "foreign student": foreign_center.students[0],
            "foreign teacher": foreign_center.teachers[0],
        }[request.param]

    @pytest.mark.parametrize("scope", ["current", "history"])
    def test_is_absent_from_a_pull(self, owner, outsider, scope):
        response = outsider.request("GET", "/sync", params={"scope": scope})

        assert response.status_code == 200
        assert owner.student_id not in response.text

    def test_cannot_be_pulled_by_student_id(self, owner, outsider):
        response = outsider.request("GET", "/sync", params={"studentId": owner.student_id})

        assert response.status_code == 403

    def test_cannot_be_written(self, owner, outsider, teacher, batch):
        expected_changes = pull_all_changes(teacher)

        statuses = outsider.with_student(owner).push(**batch)

        assert statuses == ["forbidden"] * 13
        assert pull_all_changes(teacher) == expected_changes

    def test_cannot_be_deleted(self, owner, outsider, batch):
        tombstone = build_tombstone(batch["trials"][0]["id"])

        assert outsider.with_student(owner).push(trials=[tombstone]) == ["forbidden"]

    def test_is_not_affected_by_a_record_with_the_same_id(self, owner, outsider, batch):
        tombstone = build_tombstone(batch["trials"][0]["id"])

        assert outsider.push(trials=[tombstone]) == ["accepted"]
        assert owner.pull_record("trials")["deletedAt"] is None

    def test_media_cannot_be_read_replaced_or_deleted(self, owner, outsider):
        device = outsider.with_student(owner)

        responses = [device.download(), device.upload(build_image("PNG")), device.delete_media()]

        assert [response.status_code for response in responses] == [403, 403, 403]
        assert owner.download().headers["Content-Type"] == "image/jpeg"

    def test_media_cannot_be_reached_under_an_allowed_student_id(self, owner, outsider):
        outsider.push(consentEvents=[build_grant(epoch=0)])

        assert outsider.download().status_code == 404
        outsider.delete_media()
        assert owner.download().status_code == 200


class TestTeacherOnlyRecords:
    def test_a_student_cannot_write_an_activity(self, student):
        assert student.push(activities=[build_record("activities")]) == ["forbidden"]

    def test_a_student_cannot_write_a_session(self, student):
        assert student.push(sessions=[build_session(student)]) == ["forbidden"]

    def test_a_student_never_receives_sessions(self, student, teacher):
        assert teacher.push(sessions=[build_session(teacher)]) == ["accepted"]
        assert student.pull_records("sessions") == []

    def test_a_teacher_cannot_write_a_session_as_a_colleague(self, create_center):
        teacher, colleague = create_center(teacher_count=2).teachers

        assert teacher.push(sessions=[build_session(colleague)]) == ["forbidden"]

    def test_a_teacher_cannot_replace_or_delete_a_colleagues_session(self, create_center):
        teacher, colleague = create_center(teacher_count=2).teachers
        colleague.push(sessions=[build_session(colleague)])

        statuses = teacher.push(sessions=[build_session(teacher), build_tombstone("session")])

        assert statuses == ["forbidden", "forbidden"]
