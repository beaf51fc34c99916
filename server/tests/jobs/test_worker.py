"""Runs the real commands and worker against the Redis server at REDIS_URL and loopback SMTP."""

import re
import time
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from sqlalchemy import select, update

from app.centers.tasks import send_invitation
from app.config import WorkerSettings
from app.jobs.queue import CeleryJobQueue
from app.jobs.worker import create_worker_app
from app.main import create_app
from app.models import Center, Device
from dev.server.mail_pipeline import (
    DELIVERY_TIMEOUT_SECONDS,
    MailPipeline,
    find_free_port,
    start_mail_pipeline,
)
from tests.centers.browser import PUBLIC_URL, Browser, create_email, get_link_path

POLL_INTERVAL_SECONDS = 0.05


@pytest.fixture(scope="module")
def pipeline(settings):
    with start_mail_pipeline(settings, PUBLIC_URL) as running_pipeline:
        yield running_pipeline


@pytest.fixture
def worker_settings(pipeline):
    return WorkerSettings(**{name.lower(): value for name, value in pipeline.environment.items()})


@pytest.fixture
def browser(worker_settings):
    return Browser(create_app(worker_settings))


@pytest.fixture
def unreachable_redis_url():
    return f"redis://127.0.0.1:{find_free_port()}/0"


def wait_until(condition) -> bool:
    deadline = time.monotonic() + DELIVERY_TIMEOUT_SECONDS
    while not condition() and time.monotonic() < deadline:
        time.sleep(POLL_INTERVAL_SECONDS)
    return condition()


def test_create_center_mails_an_invitation_that_opens_the_center(pipeline, browser):
    email = create_email()
    pipeline.run_command("create-center", " 새싹\n발달센터", f" {email.upper()}")
    mail = pipeline.inbox.wait_for_mail()
    browser.post(get_link_path(mail), password="콩 심은 데 콩 난다")

    assert (mail.recipient, mail.subject) == (email, "[하루콩] 새싹 발달센터에서 초대했어요")
    assert get_link_path(mail) in mail.html
    assert "새싹 발달센터" in browser.get("/students").text


def test_create_center_stores_nothing_for_an_email_with_an_account(
    pipeline, login, session_factory
):
    result = pipeline.run_command("create-center", "중복 센터", login.email)
    with session_factory.begin() as session:
        assert session.scalar(select(Center).filter_by(name="중복 센터")) is None
    assert result.returncode == 2


def test_create_center_names_a_working_command_when_redis_is_down(pipeline, unreachable_redis_url):
    email = create_email()
    environment = {**pipeline.environment, "REDIS_URL": unreachable_redis_url}
    result = MailPipeline(environment, pipeline.inbox).run_command("create-center", "센터", email)
    pipeline.run_command(*re.search(r"python -m app\.cli (.+)", result.stderr)[1].split())
    assert pipeline.inbox.wait_for_mail().recipient == email


def test_list_centers_prints_the_accounts_of_a_center(pipeline, center, login):
    lines = pipeline.run_command("list-centers").stdout.splitlines()
    assert f"{center.id}\t시험 센터\t{login.email}" in lines


def test_retries_until_the_smtp_server_accepts_the_mail(pipeline, browser, login):
    pipeline.inbox.refusal_count = 2
    browser.post("/forgot-password", email=login.email)
    assert browser.get(get_link_path(pipeline.inbox.wait_for_mail())).status_code == 200


def test_sends_nothing_for_a_row_that_was_not_committed(pipeline, worker_settings, browser, login):
    CeleryJobQueue(worker_settings).enqueue(send_invitation, uuid4())
    browser.post("/forgot-password", email=login.email)
    assert pipeline.inbox.wait_for_mail().subject == "[하루콩] 비밀번호를 다시 정해 주세요"


def test_shows_an_error_when_redis_is_down(settings, login, unreachable_redis_url):
    browser = Browser(create_app(settings.model_copy(update={"redis_url": unreachable_redis_url})))
    response = browser.post("/forgot-password", email=login.email)
    assert response.status_code == 503
    assert f'value="{login.email}"' in response.text


def test_runs_the_scheduled_purge(worker_settings, student, session_factory):
    expire_device = update(Device).filter_by(profile_id=student.profile_id)
    with session_factory.begin() as session:
        session.execute(expire_device.values(expires_at=datetime.now(UTC)))
    celery = create_worker_app(worker_settings)
    [schedule_entry] = celery.conf.beat_schedule.values()
    celery.send_task(schedule_entry["task"])
    assert wait_until(lambda: student.request("GET", "/auth/profile").status_code == 401)
