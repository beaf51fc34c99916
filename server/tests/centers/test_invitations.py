import re
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest
from sqlalchemy import update

from app.models import Center, Invitation
from dev.server.fixtures import CenterLogin
from tests.centers.browser import Browser, create_email, get_link_path

PASSWORD = "콩 심은 데 콩 난다"


@pytest.fixture
def email():
    return create_email()


@pytest.fixture
def invite(member, list_mail):
    def send_invitation(email: str) -> str:
        member.post("/invitations", email=f" {email.upper()} ")
        return get_link_path(list_mail(email)[-1])

    return send_invitation


def get_revocation_path(browser: Browser) -> str:
    return re.search(r"/invitations/[\w-]+/revoke", browser.get("/invitations").text)[0]


def test_signs_the_colleague_in_to_the_same_center(guest, invite, email, student):
    guest.post(invite(email), password=PASSWORD)
    assert student.student_id in guest.get("/students").text


def test_lets_the_colleague_sign_in_with_the_chosen_password(site, guest, invite, email):
    guest.post(invite(email), password=PASSWORD)
    assert Browser(site).sign_in(CenterLogin(email=email, password=PASSWORD)).status_code == 303


def test_keeps_the_link_valid_after_it_is_opened(guest, invite, email):
    link = invite(email)
    assert [guest.get(link).status_code for _ in range(2)] == [200, 200]


def test_accepts_a_link_once_under_concurrent_requests(site, invite, email):
    link = invite(email)
    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda _: Browser(site).post(link, password=PASSWORD), range(4))
    assert sorted(response.status_code for response in responses) == [303, 410, 410, 410]


def test_refuses_an_expired_link(guest, invite, email, session_factory):
    link = invite(email)
    with session_factory.begin() as session:
        session.execute(update(Invitation).values(expires_at=datetime.now(UTC)))
    assert guest.post(link, password=PASSWORD).status_code == 410


@pytest.mark.parametrize("token", ["", "not.a.token", "한글", "%00"])
def test_refuses_a_malformed_link(guest, token):
    assert guest.get(f"/accept-invitation?token={token}").status_code == 410


def test_refuses_an_invitation_token_as_a_reset_token(guest, invite, email):
    link = invite(email).replace("accept-invitation", "reset-password")
    assert guest.get(link).status_code == 410


def test_revokes_the_earlier_link_when_the_invitation_is_resent(guest, invite, email):
    links = [invite(email), invite(email)]
    assert [guest.get(link).status_code for link in links] == [410, 200]


def test_refuses_a_revoked_link(guest, member, invite, email):
    link = invite(email)
    member.post(get_revocation_path(member))
    assert guest.get(link).status_code == 410


def test_ignores_a_revocation_from_another_center(
    guest, member, invite, email, create_center, open_signed_in_browser
):
    link = invite(email)
    other_member = open_signed_in_browser(create_center().login)
    other_member.post(get_revocation_path(member))
    assert guest.get(link).status_code == 200


def test_keeps_the_link_after_a_short_password(guest, invite, email):
    link = invite(email)
    assert guest.post(link, password="too-short").status_code == 422
    assert guest.get(link).status_code == 200


def test_refuses_to_invite_a_member(member, login):
    assert "이미 우리 센터의 계정이에요." in member.post("/invitations", email=login.email).text


def test_conceals_that_an_email_has_an_account_elsewhere(member, create_center):
    other_login = create_center().login
    response = member.post("/invitations", email=other_login.email)
    assert response.headers["Location"] == "/center/invitations?notice=invited"


def test_leaves_an_account_of_another_center_unchanged(guest, invite, create_center):
    other_login = create_center().login
    assert guest.post(invite(other_login.email), password=PASSWORD).status_code == 409
    assert guest.sign_in(other_login).status_code == 303


def test_limits_a_center_to_30_invitations_a_day(member):
    responses = [member.post("/invitations", email=create_email()) for _ in range(31)]
    assert [response.status_code for response in responses] == [303] * 30 + [429]


def test_shows_markup_in_a_center_name_as_text(
    guest, invite, email, center, session_factory, list_mail
):
    with session_factory.begin() as session:
        session.execute(update(Center).filter_by(id=center.id).values(name="<b>해</b>"))
    link = invite(email)
    assert "&lt;b&gt;해&lt;/b&gt;" in guest.get(link).text
    assert "<b>" not in list_mail(email)[0].html
