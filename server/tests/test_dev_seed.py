from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from dev.server.application import create_dev_app
from dev.server.records import get_local_date
from dev.server.seed import ACCOUNTS, seed_database
from tests.devices import DeviceClient

TODAY = get_local_date()


@pytest.fixture(scope="module")
def dev_client(settings):
    app = create_dev_app(settings, "http://localhost:8000")
    seed_database(app.state.session_factory, settings, TODAY)
    with TestClient(app) as client:
        yield client


@pytest.fixture
def sign_in(dev_client):
    def sign_in_with_account(account) -> DeviceClient:
        body = dev_client.post("/auth/code", json={"code": account["code"]}).json()
        profile_id = body["profile"]["id"]
        return DeviceClient(dev_client, body["token"], account["code"], profile_id, profile_id)

    return sign_in_with_account


def list_assignments(device, day):
    assignments = device.pull_records("assignments")
    return sorted(
        (item for item in assignments if item["date"] == day.isoformat()),
        key=lambda item: item["order"],
    )


def test_first_student_has_homework_and_activities_for_today(sign_in):
    plan = list_assignments(sign_in(ACCOUNTS["students"][0]), TODAY)

    assert [(item["activityId"], item["isHomework"]) for item in plan] == [
        ("number-count", True),
        ("auditory-animal", True),
        ("visual-shadow", False),
        ("daily-handwashing", False),
    ]


def test_second_student_has_no_plan_for_today(sign_in):
    assert list_assignments(sign_in(ACCOUNTS["students"][1]), TODAY) == []


def test_teachers_have_six_students_and_one(sign_in):
    counts = [len(sign_in(account).pull()["students"]) for account in ACCOUNTS["teachers"]]

    assert counts == [6, 1]


def test_seeding_again_keeps_a_stamp_and_adds_no_assignment(session_factory, settings, sign_in):
    student = sign_in(ACCOUNTS["students"][0])
    student.push(assignments=[list_assignments(student, TODAY)[0] | {"status": "done"}])

    seed_database(session_factory, settings, TODAY)

    statuses = [item["status"] for item in list_assignments(student, TODAY)]
    assert statuses == ["done", "pending", "pending", "pending"]


def test_seeding_on_a_later_day_adds_that_days_plan(session_factory, settings, sign_in):
    tomorrow = TODAY + timedelta(days=1)

    seed_database(session_factory, settings, tomorrow)

    assert len(list_assignments(sign_in(ACCOUNTS["students"][0]), tomorrow)) == 4


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("http://localhost:8081", True), ("https://example.com", False)]
)
def test_allows_only_localhost_origins(dev_client, origin, is_allowed):
    response = dev_client.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed
