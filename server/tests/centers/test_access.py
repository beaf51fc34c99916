"""Authentication, CSRF, isolation between centers and response headers."""

from pathlib import Path
from uuid import UUID

import pytest

from app import centers
from app.api import render_openapi_document
from app.centers.routes import codes, invitations, password_resets, profiles, sign_in
from app.profiles.avatars import PICTURE_LABELS

ANY_ID = UUID(int=1)
PUBLIC_PATHS = {"/", "/sign-in", "/forgot-password", "/reset-password", "/accept-invitation"}
ROUTES = [
    (method, route.path.format(profile_id=ANY_ID, invitation_id=ANY_ID, role="student"))
    for module in (codes, invitations, password_resets, profiles, sign_in)
    for route in module.router.routes
    for method in route.methods
]
POST_PATHS = [path for method, path in ROUTES if method == "POST"]


@pytest.fixture
def other_center(create_center):
    return create_center()


@pytest.mark.parametrize(
    ("method", "path"), [route for route in ROUTES if route[1] not in PUBLIC_PATHS]
)
def test_redirects_a_guest_to_the_sign_in(guest, method, path):
    response = guest.post(path) if method == "POST" else guest.get(path)
    assert response.headers["Location"].startswith("/center/sign-in")


@pytest.mark.parametrize("path", POST_PATHS)
def test_refuses_a_form_without_a_csrf_token(member, path):
    assert member.client.post(f"/center{path}").status_code == 403


def test_refuses_the_csrf_token_of_another_browser(member, guest):
    assert member.post("/sign-out", csrf_token=guest.csrf_token).status_code == 403


def test_refuses_a_csrf_token_without_its_cookie(guest, login):
    guest.client.cookies.clear()
    assert guest.sign_in(login).status_code == 403


@pytest.mark.parametrize("path", ["/profiles/{}", "/profiles/{}/delete", "/codes?profile_id={}"])
def test_hides_a_profile_of_another_center(member, other_center, path):
    assert member.get(path.format(other_center.students[0].profile_id)).status_code == 404


@pytest.mark.parametrize(
    "path", ["/students", "/teachers", "/codes", "/invitations", "/add/student", "/add/teacher"]
)
def test_lists_no_profile_of_another_center(member, other_center, path):
    response = member.get(path)
    assert response.status_code == 200
    for device in (*other_center.students, *other_center.teachers):
        assert str(device.profile_id) not in response.text
    assert other_center.login.email not in response.text


@pytest.mark.parametrize("action", ["delete", "links"])
def test_changes_no_student_of_another_center(member, other_center, action):
    path = f"/profiles/{other_center.students[0].profile_id}/{action}"
    assert member.post(path, confirmation="파란 고래").status_code == 404
    assert len(other_center.teachers[0].pull()["students"]) == 1


def test_links_no_student_of_another_center(member, teacher, student, other_center):
    linked_ids = [other_center.students[0].profile_id]
    response = member.post(f"/profiles/{teacher.profile_id}/links", linked_ids=linked_ids)
    assert response.status_code == 404
    assert [item["id"] for item in teacher.pull()["students"]] == [student.student_id]


def test_adds_no_teacher_with_a_student_of_another_center(member, other_center):
    linked_ids = [other_center.students[0].profile_id]
    response = member.post("/add/teacher", avatars=["star:red"], linked_ids=linked_ids)
    assert response.status_code == 404
    assert "빨간 별" not in member.get("/teachers").text


def test_reissues_no_code_of_another_center(member, other_center, open_signed_in_browser):
    [other_student] = other_center.students
    other_member = open_signed_in_browser(other_center.login)
    selections = [other_member.get_code_selection(other_student.profile_id)]
    assert member.post("/codes", selections=selections).status_code == 404
    assert other_student.request("GET", "/sync").status_code == 200


@pytest.mark.parametrize("path", ["/sign-in", "/students", "/missing", "/static/base.css"])
def test_sends_the_content_security_policy(guest, path):
    assert guest.get(path).headers["Content-Security-Policy"] == (
        "default-src 'none'; base-uri 'none'; font-src 'self'; img-src 'self'; script-src 'self'; "
        "style-src 'self'; form-action 'self' learnapp:; frame-ancestors 'none'"
    )


def test_restricts_the_session_cookie(guest, login):
    cookie, *attributes = guest.sign_in(login).headers["Set-Cookie"].split("; ")
    assert cookie.startswith("__Host-center_session=")
    assert attributes == ["HttpOnly", "Path=/", "SameSite=lax", "Secure"]


def test_refuses_an_oversized_form(guest):
    assert guest.post("/sign-in", email="a" * 100_000).status_code == 413


def test_answers_an_unknown_path_with_a_page(guest):
    response = guest.get("/missing")
    assert (response.status_code, "찾을 수 없어요" in response.text) == (404, True)


def test_has_a_picture_for_every_avatar():
    directory = Path(centers.__file__).parent / "static" / "pictures"
    assert {path.stem for path in directory.glob("*.webp")} == set(PICTURE_LABELS)


def test_keeps_the_pages_out_of_the_openapi_document():
    assert "/center" not in render_openapi_document()
