import re
from dataclasses import replace

import pytest
from sqlalchemy import func, select

from app.models import Base
from app.profiles.avatars import list_avatars
from dev.server.fixtures import CenterLogin
from tests.centers.browser import create_email, get_link_path, read_codes
from tests.factories import build_image, build_record


def sign_in_with_code(client, code: str):
    return client.post("/auth/code", json={"code": code})


def list_student_labels(device) -> list[str]:
    return [student["displayLabel"] for student in device.pull()["students"]]


def test_shows_a_working_code_for_each_added_student(member, client):
    codes = read_codes(member.post("/add/student", avatars=["star:red", "kite:teal"]))
    labels = [sign_in_with_code(client, code).json()["profile"]["displayLabel"] for code in codes]
    assert labels == ["빨간 별", "청록 연"]


def test_links_an_added_student_to_the_selected_teacher(member, teacher):
    member.post("/add/student", avatars=["star:red"], linked_ids=[teacher.profile_id])
    assert list_student_labels(teacher) == ["파란 고래", "빨간 별"]


def test_links_an_added_teacher_to_the_selected_student(member, client, teacher, student):
    response = member.post("/add/teacher", avatars=["star:red"], linked_ids=[student.profile_id])
    token = sign_in_with_code(client, read_codes(response)[0]).json()["token"]
    assert list_student_labels(replace(teacher, token=token)) == ["파란 고래"]


def test_offers_only_unused_avatars(member):
    html = member.get("/add/student?color=blue").text
    assert 'value="star:blue"' in html
    assert 'value="whale:blue"' not in html


@pytest.mark.parametrize(
    "avatars",
    [
        [],
        [":".join(avatar) for avatar in list_avatars()[1:12]],
        ["star:red", "whale:blue"],
        ["star:red", "star:red"],
        ["star:red", "pig:pink"],
    ],
    ids=["none", "eleven", "used", "repeated", "unknown"],
)
def test_adds_no_student_from_an_invalid_selection(member, avatars):
    assert member.post("/add/student", avatars=avatars).status_code == 422
    assert member.get("/students").text.count("/center/profiles/") == 1


def test_replaces_the_code_and_revokes_its_devices(member, client, student):
    response = member.post("/codes", selections=[member.get_code_selection(student.profile_id)])
    [code] = read_codes(response)
    assert sign_in_with_code(client, code).json()["profile"]["id"] == student.student_id
    assert sign_in_with_code(client, student.code).status_code == 404
    assert student.request("GET", "/sync").status_code == 401


def test_keeps_the_new_code_when_the_form_is_resubmitted(member, client, student):
    selections = [member.get_code_selection(student.profile_id)]
    [code] = read_codes(member.post("/codes", selections=selections))
    assert member.post("/codes", selections=selections).status_code == 409
    assert sign_in_with_code(client, code).status_code == 200


def test_forbids_caching_of_the_code_cards(member):
    assert member.post("/add/student", avatars=["star:red"]).headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("selections", [[], ["not-an-id:version"]])
def test_refuses_a_reissue_without_a_valid_selection(member, selections):
    assert member.post("/codes", selections=selections).status_code == 422


def test_replaces_the_students_of_a_teacher(create_center, open_signed_in_browser):
    center = create_center(student_count=3)
    [teacher] = center.teachers
    member = open_signed_in_browser(center.login)
    for student_indexes in ([0, 1], [1, 2]):
        linked_ids = [center.students[index].profile_id for index in student_indexes]
        member.post(f"/profiles/{teacher.profile_id}/links", linked_ids=linked_ids)
    assert list_student_labels(teacher) == ["노란 별", "초록 나무"]


def test_removes_the_last_teacher_of_a_student(member, teacher, student):
    member.post(f"/profiles/{student.profile_id}/links")
    assert list_student_labels(teacher) == []


def test_deletes_a_student_with_every_row_and_file(
    member, consenting_student, session_factory, list_media_files
):
    student = consenting_student
    assert student.push(trials=[build_record("trials")]) == ["accepted"]
    assert student.upload(build_image()).status_code == 204

    member.post(f"/profiles/{student.profile_id}/delete", confirmation=" 파란고래 ")

    columns = [
        table.c.student_id for table in Base.metadata.sorted_tables if "student_id" in table.c
    ]
    with session_factory.begin() as session:
        row_counts = {
            session.scalar(select(func.count()).where(column == student.profile_id))
            for column in columns
        }
    assert row_counts == {0}
    assert list_media_files(student) == []
    assert student.request("GET", "/sync").status_code == 401


@pytest.mark.parametrize("confirmation", ["", "노란 별"])
def test_keeps_a_student_without_the_typed_label(member, student, confirmation):
    response = member.post(f"/profiles/{student.profile_id}/delete", confirmation=confirmation)
    assert response.status_code == 422
    assert list_student_labels(student) == ["파란 고래"]


def test_refuses_to_delete_the_own_profile(member, teacher):
    path = f"/profiles/{teacher.profile_id}/delete"
    assert member.post(path, confirmation="분홍 연 선생님").status_code == 403


def test_revokes_the_session_and_invitations_of_a_deleted_colleague(
    member, open_signed_in_browser, guest, list_mail
):
    login = CenterLogin(email=create_email(), password="콩 심은 데 콩 난다")
    member.post("/invitations", email=login.email)
    guest.post(get_link_path(list_mail(login.email)[0]), password=login.password)
    colleague = open_signed_in_browser(login)
    colleague_path = re.findall(r"/profiles/[\w-]+", member.get("/teachers").text)[-1]
    email = create_email()
    colleague.post("/invitations", email=email)

    member.post(f"{colleague_path}/delete", confirmation="주황 돛단배 선생님")

    assert not colleague.is_signed_in()
    assert guest.get(get_link_path(list_mail(email)[0])).status_code == 410
