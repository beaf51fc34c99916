from dataclasses import replace
from datetime import UTC, datetime

import pytest
from sqlalchemy import update

from app.models import WebSession
from dev.server.fixtures import CenterLogin
from tests.centers.browser import Browser, create_email

APP_QUERY = "?redirect_uri=learnapp://auth"


def test_signs_in_whatever_the_case_and_spacing_of_the_email(guest, login):
    guest.sign_in(login, email=f"  {login.email.upper()}\u3000")
    assert guest.is_signed_in()


def test_refuses_a_wrong_password(guest, login):
    response = guest.sign_in(login, password="wrong-password")
    assert response.status_code == 422
    assert not guest.is_signed_in()


def test_answers_an_unknown_email_like_a_wrong_password(guest, login):
    def render_failure(email: str) -> tuple[int, str]:
        response = guest.sign_in(CenterLogin(email=email, password="wrong-password"))
        return response.status_code, response.text.replace(email, "")

    assert render_failure(create_email()) == render_failure(login.email)


@pytest.mark.parametrize("email", ["", "no-at-sign", "a\x00@example.com", "선생님@example.com"])
def test_asks_to_correct_a_malformed_email(guest, email):
    assert (
        "이메일 주소를 다시 확인해 주세요."
        in guest.sign_in(CenterLogin(email=email, password="password")).text
    )


@pytest.mark.parametrize("password", ["", "a\x00b", "x" * 10_000], ids=["empty", "nul", "long"])
def test_treats_a_malformed_password_as_wrong(guest, login, password):
    assert guest.sign_in(login, password=password).status_code == 422


def test_shows_markup_in_a_typed_email_as_text(guest):
    assert (
        "&#34;&gt;&lt;b&gt;" in guest.sign_in(CenterLogin(email='"><b>', password="password")).text
    )


def test_blocks_an_email_after_10_failures_from_any_address(site, guest, login):
    for _ in range(10):
        Browser(site).sign_in(login, password="wrong-password")
    response = guest.sign_in(login)
    assert response.status_code == 429
    assert "15분" in response.text


def test_blocks_an_address_after_30_failures(guest, login):
    for _ in range(30):
        guest.sign_in(CenterLogin(email=create_email(), password="wrong-password"))
    assert guest.sign_in(login).status_code == 429


def test_does_not_count_successful_sign_ins(guest, login):
    assert {guest.sign_in(login).status_code for _ in range(11)} == {303}


def test_redirects_to_the_app_with_a_token_of_the_teacher_profile(guest, login, teacher):
    address, token = guest.sign_in(login, APP_QUERY).headers["Location"].split("?token=")
    response = replace(teacher, token=token).request("GET", "/auth/profile")
    assert address == "learnapp://auth"
    assert response.json()["profile"]["id"] == str(teacher.profile_id)


def test_starts_no_web_session_for_an_app_sign_in(guest, login):
    guest.sign_in(login, APP_QUERY)
    assert not guest.is_signed_in()


def test_asks_a_signed_in_browser_for_the_password_before_an_app_token(member):
    assert member.get(f"/sign-in{APP_QUERY}").status_code == 200


@pytest.mark.parametrize("redirect_uri", ["https://other.test", "learnapp://auth.other", ""])
def test_refuses_a_redirect_outside_the_allow_list(guest, login, redirect_uri):
    response = guest.sign_in(login, f"?redirect_uri={redirect_uri}")
    assert response.status_code == 422
    assert "Location" not in response.headers


def test_revokes_the_session_cookie_on_sign_out(member, guest):
    guest.client.cookies = dict(member.client.cookies)
    assert guest.is_signed_in()
    member.post("/sign-out")
    assert not guest.is_signed_in()


def test_ends_an_expired_session(member, session_factory):
    with session_factory.begin() as session:
        session.execute(update(WebSession).values(expires_at=datetime.now(UTC)))
    assert member.get("/students").headers["Location"] == "/center/sign-in"


def test_refuses_a_device_token_as_a_session_cookie(guest, teacher):
    guest.client.cookies.set("__Host-center_session", teacher.token)
    assert not guest.is_signed_in()
