from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import delete, func, select

from app.auth.rate_limits import compute_key_digest, purge_expired_failures
from app.auth.service import CODE_RATE_LIMIT
from app.main import create_app
from app.models import FailedAttempt

UNKNOWN_CODE = "00000000"
ADDRESS = "192.0.2.1"
PROXY_ADDRESS = "192.0.2.100"


@pytest.fixture(autouse=True)
def _delete_failures(session_factory):
    with session_factory.begin() as session:
        session.execute(delete(FailedAttempt))


@pytest.fixture
def add_failures(session_factory):
    def add(count: int, age: timedelta = timedelta(), key: str = ADDRESS) -> None:
        digest = compute_key_digest(CODE_RATE_LIMIT, key)
        failed_at = datetime.now(UTC) - age
        with session_factory.begin() as session:
            session.add_all(
                FailedAttempt(key_digest=digest, failed_at=failed_at) for _ in range(count)
            )

    return add


@pytest.fixture
def proxied_app(settings):
    app = create_app(settings.model_copy(update={"trusted_proxies": [PROXY_ADDRESS]}))
    with TestClient(app):
        yield app


def sign_in(app, code, address=ADDRESS, forwarded_for=None):
    headers = {"X-Forwarded-For": forwarded_for} if forwarded_for else {}
    client = TestClient(app, client=(address, 50000))
    return client.post("/auth/code", json={"code": code}, headers=headers)


def count_concurrent_statuses(app, codes):
    with ThreadPoolExecutor(10) as executor:
        return Counter(executor.map(lambda code: sign_in(app, code).status_code, codes))


def test_allows_exactly_30_concurrent_failures(app):
    assert count_concurrent_statuses(app, [UNKNOWN_CODE] * 40) == {404: 30, 429: 10}


def test_a_class_of_30_behind_one_address_signs_in(app, add_failures, create_center):
    codes = [student.code for student in create_center(student_count=30).students]
    add_failures(29)

    assert count_concurrent_statuses(app, codes) == {200: 30}


def test_blocked_address_is_refused_even_with_a_valid_code(app, add_failures, student):
    add_failures(30)

    assert sign_in(app, student.code).status_code == 429


def test_retry_after_is_the_rest_of_the_window(app, add_failures):
    add_failures(30, age=timedelta(minutes=5))

    retry_after_seconds = int(sign_in(app, UNKNOWN_CODE).headers["Retry-After"])

    assert retry_after_seconds == pytest.approx(600, abs=60)


@pytest.mark.parametrize(
    ("failure_count", "age", "expected_status"),
    [
        (30, timedelta(minutes=16), 200),
        (99, timedelta(hours=23), 200),
        (100, timedelta(hours=23), 429),
        (100, timedelta(hours=25), 200),
    ],
)
def test_counts_failures_within_each_window(
    app, add_failures, student, failure_count, age, expected_status
):
    add_failures(failure_count, age)

    assert sign_in(app, student.code).status_code == expected_status


def test_other_addresses_are_not_blocked(app, add_failures, student):
    add_failures(30)

    assert sign_in(app, student.code, "192.0.2.2").status_code == 200


def test_ipv6_addresses_share_the_limit_of_their_network(app, add_failures, student):
    add_failures(30, key="2001:db8::/64")

    assert sign_in(app, student.code, "2001:db8::beef").status_code == 429


def test_ignores_a_forwarded_address_from_an_untrusted_peer(proxied_app, add_failures, student):
    add_failures(30)

    assert sign_in(proxied_app, student.code, forwarded_for="192.0.2.2").status_code == 429


def test_uses_the_last_address_forwarded_by_a_trusted_proxy(proxied_app, add_failures, student):
    add_failures(30)

    response = sign_in(proxied_app, student.code, PROXY_ADDRESS, f"192.0.2.2, {ADDRESS}")

    assert response.status_code == 429


def test_purge_keeps_failures_that_still_count(session_factory, add_failures):
    add_failures(2, timedelta(hours=23))
    add_failures(3, timedelta(hours=25))

    with session_factory.begin() as session:
        purge_expired_failures(session)

        assert session.scalar(select(func.count(FailedAttempt.id))) == 2
