from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from app.main import create_app
from app.sync import writer
from tests.database_proxy import run_database_proxy
from tests.factories import build_image, build_record

# PostgreSQL's CommandComplete message for a committed transaction.
COMMIT_RESPONSE = b"C\x00\x00\x00\x0bCOMMIT\x00"


@pytest.fixture
def proxy(settings):
    with run_database_proxy(settings.database_url) as database_proxy:
        yield database_proxy


@pytest.fixture
def device(settings, proxy, consenting_student):
    """The student, on an API process that reaches PostgreSQL through `proxy`."""
    app = create_app(settings.model_copy(update={"database_url": proxy.database_url}))
    with TestClient(app) as client:
        yield replace(consenting_student, client=client)


@pytest.fixture(params=["before the commit", "after the commit"])
def push_during_stop(request, monkeypatch, proxy, device):
    def set_stop_marker(*_):
        proxy.stop_marker = b"COMMIT" if request.param == "before the commit" else COMMIT_RESPONSE

    def push(trial):
        with monkeypatch.context() as patch:
            # This is the last call before the push commits.
            patch.setattr(writer, "notify_students_and_teachers", set_stop_marker)
            return device.request("POST", "/sync", json={"trials": [trial]})

    return push


@pytest.fixture
def trial(student):
    return build_record("trials", studentId=student.student_id)


def test_an_interrupted_push_is_not_acknowledged(push_during_stop, trial):
    assert push_during_stop(trial).status_code == 503


def test_a_retry_stores_an_interrupted_push_once(push_during_stop, proxy, device, trial):
    push_during_stop(trial)
    proxy.restart()

    device.push(trials=[trial])

    assert device.pull_records("trials") == [trial]


def test_a_retry_completes_an_interrupted_upload(proxy, device):
    proxy.stop_marker = b"INSERT INTO media_files"
    interrupted_status = device.upload(build_image()).status_code
    proxy.restart()

    device.upload(build_image())

    assert (interrupted_status, device.download().status_code) == (503, 200)


@pytest.mark.parametrize("path", ["/health", "/sync", "/auth/profile"])
def test_a_request_is_unavailable_while_postgresql_is_stopped(proxy, device, path):
    proxy.is_stopped = True

    assert device.request("GET", path).status_code == 503
