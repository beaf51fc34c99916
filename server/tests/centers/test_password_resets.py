import unicodedata
from datetime import UTC, datetime

import pytest
from sqlalchemy import update

from app.models import PasswordReset
from tests.centers.browser import Browser, create_email, get_link_path

NEW_PASSWORD = "콩 심은 데 콩 난다"


@pytest.fixture
def request_link(guest, login, list_mail):
    def request() -> str:
        guest.post("/forgot-password", email=f" {login.email.upper()}")
        return get_link_path(list_mail(login.email)[-1])

    return request


def test_replaces_the_password(guest, login, request_link):
    guest.post(request_link(), password=NEW_PASSWORD)
    assert guest.sign_in(login).status_code == 422
    assert guest.sign_in(login, password=NEW_PASSWORD).status_code == 303


def test_accepts_the_password_with_decomposed_hangul(guest, login, request_link):
    guest.post(request_link(), password=NEW_PASSWORD)
    password = unicodedata.normalize("NFD", NEW_PASSWORD)
    assert guest.sign_in(login, password=password).status_code == 303


def test_revokes_other_sessions_and_devices(guest, member, teacher, request_link):
    guest.post(request_link(), password=NEW_PASSWORD)
    assert not member.is_signed_in()
    assert teacher.request("GET", "/sync").status_code == 401


def test_revokes_every_link_once_one_is_used(guest, request_link):
    links = [request_link(), request_link()]
    guest.post(links[0], password=NEW_PASSWORD)
    assert [guest.post(link, password=NEW_PASSWORD).status_code for link in links] == [410, 410]


def test_refuses_an_expired_link(guest, request_link, session_factory):
    link = request_link()
    with session_factory.begin() as session:
        session.execute(update(PasswordReset).values(expires_at=datetime.now(UTC)))
    assert guest.post(link, password=NEW_PASSWORD).status_code == 410


@pytest.mark.parametrize("password", ["too-short", "1234567890", "abababababab", "abcd" * 33])
def test_keeps_the_link_after_an_unacceptable_password(guest, request_link, password):
    link = request_link()
    assert guest.post(link, password=password).status_code == 422
    assert guest.get(link).status_code == 200


def test_answers_an_unknown_email_like_a_known_one(guest, login):
    def render_response(email: str) -> tuple[int, str]:
        response = guest.post("/forgot-password", email=email)
        return response.status_code, response.text.replace(email, "")

    assert render_response(create_email()) == render_response(login.email)


def test_sends_no_mail_to_an_unknown_email(guest, list_mail):
    email = create_email()
    guest.post("/forgot-password", email=email)
    assert list_mail(email) == []


def test_sends_at_most_3_mails_to_an_email_in_15_minutes(site, login, list_mail):
    responses = [Browser(site).post("/forgot-password", email=login.email) for _ in range(4)]
    assert [response.status_code for response in responses] == [200, 200, 200, 429]
    assert len(list_mail(login.email)) == 3


def test_blocks_an_address_after_10_requests(guest):
    responses = [guest.post("/forgot-password", email=create_email()) for _ in range(11)]
    assert [response.status_code for response in responses] == [200] * 10 + [429]


def test_builds_the_link_without_the_host_header(guest, login, list_mail):
    guest.client.headers["X-Forwarded-Host"] = "other.test"
    guest.post("/forgot-password", email=login.email)
    assert "https://harukong.test/center/reset-password?token=" in list_mail(login.email)[0].text
