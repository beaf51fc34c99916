from dataclasses import replace

from fastapi.testclient import TestClient
from sqlalchemy import func, select

from app import database
from app.main import create_app
from app.sync import writer
from tests.factories import build_record


def test_health_reports_a_reachable_database(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_the_first_request_after_lost_connections_succeeds(terminate_connections, student):
    terminate_connections()

    assert student.push(trials=[build_record("trials")]) == ["accepted"]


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
