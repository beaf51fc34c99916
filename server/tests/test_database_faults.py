from dataclasses import replace
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import func, select

from app import database
from app.main import create_app
from app.sync import writer
from dev.server.databases import replace_database_name
from tests.factories import build_record


def test_health_reports_a_reachable_database(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_reports_an_unavailable_database(settings):
    database_url = replace_database_name(settings.database_url, f"missing_{uuid4().hex}")

    with TestClient(create_app(settings.model_copy(update={"database_url": database_url}))) as api:
        assert api.get("/health").status_code == 503


def test_the_first_request_after_lost_connections_succeeds(terminate_connections, student):
    terminate_connections()

    assert student.push(trials=[build_record("trials")]) == ["accepted"]


class TestConnectionLostDuringAPush:
    @pytest.fixture
    def trial(self, student):
        return build_record("trials", studentId=student.student_id)

    @pytest.fixture
    def interrupted_response(self, monkeypatch, terminate_connections, student, trial):
        with monkeypatch.context() as patch:
            patch.setattr(
                writer, "notify_students_and_teachers", lambda *_: terminate_connections()
            )
            return student.request("POST", "/sync", json={"trials": [trial]})

    def test_is_not_acknowledged_or_stored(self, student, interrupted_response):
        assert interrupted_response.status_code == 503
        assert student.pull_records("trials") == []

    @pytest.mark.usefixtures("interrupted_response")
    def test_is_stored_once_by_a_retry(self, student, trial):
        student.push(trials=[trial])

        assert student.pull_records("trials") == [trial]


def test_a_push_is_unavailable_while_the_clock_row_stays_locked(
    monkeypatch, settings, session_factory, center, student
):
    monkeypatch.setattr(database, "CONNECTION_OPTIONS", "-c lock_timeout=50ms")

    with (
        TestClient(create_app(settings)) as client,
        session_factory.begin() as session,
        writer.lock_center(session, center.id),
    ):
        response = replace(student, client=client).request("POST", "/sync", json={})

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


def test_connections_have_lock_and_idle_timeouts(session_factory):
    names = ("lock_timeout", "idle_in_transaction_session_timeout")

    with session_factory() as session:
        values = [session.scalar(select(func.current_setting(name))) for name in names]

    assert values == ["10s", "20s"]
