"""The sockets connect to a second, real server; the writes go through the shared application."""

import json
import socket
from contextlib import contextmanager
from itertools import takewhile
from threading import Thread

import psycopg
import pytest
import uvicorn
from websockets import ConnectionClosed
from websockets.sync.client import connect

from app.live_updates import router
from app.live_updates.notifications import CHANNEL
from app.main import create_app
from app.models import Profile
from app.profiles.service import unlink_student
from app.serving import UVICORN_OPTIONS
from tests.factories import build_image, build_record

TIMEOUT_SECONDS = 20
CHANGED_MESSAGE = {"type": "changed"}


@pytest.fixture(scope="module")
def live_url(settings):
    server = uvicorn.Server(
        uvicorn.Config(create_app(settings), log_config=None, **UVICORN_OPTIONS)
    )
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        thread = Thread(target=server.run, args=([server_socket],))
        thread.start()
        yield f"ws://127.0.0.1:{server_socket.getsockname()[1]}/live"
        server.should_exit = True
        thread.join()


def receive_message(websocket):
    return json.loads(websocket.recv(TIMEOUT_SECONDS))


def receive_close_code(websocket):
    try:
        while True:
            websocket.recv(TIMEOUT_SECONDS)
    except ConnectionClosed as error:
        return error.rcvd.code


@pytest.fixture
def open_socket(live_url):
    @contextmanager
    def open_authenticated_socket(device):
        with connect(live_url, proxy=None) as websocket:
            websocket.send(json.dumps({"token": device.token}))
            assert receive_message(websocket) == CHANGED_MESSAGE
            yield websocket

    return open_authenticated_socket


def test_an_assignment_notifies_the_student(open_socket, student, teacher):
    with open_socket(student) as websocket:
        teacher.push(assignments=[build_record("assignments")])

        assert receive_message(websocket) == CHANGED_MESSAGE


def test_a_trial_notifies_the_teacher(open_socket, student, teacher):
    with open_socket(teacher) as websocket:
        student.push(trials=[build_record("trials")])

        assert receive_message(websocket) == CHANGED_MESSAGE


def test_an_upload_notifies_the_teacher(open_socket, consenting_student, teacher):
    with open_socket(teacher) as websocket:
        consenting_student.upload(build_image())

        assert receive_message(websocket) == CHANGED_MESSAGE


def test_unlinking_notifies_the_teacher(open_socket, session_factory, student, teacher):
    with open_socket(teacher) as websocket:
        with session_factory.begin() as session:
            profiles = (session.get(Profile, device.profile_id) for device in (teacher, student))
            unlink_student(session, *profiles)

        assert receive_message(websocket) == CHANGED_MESSAGE


def test_a_push_notifies_only_the_student_and_its_teachers(settings, create_center):
    center = create_center(student_count=2)
    with psycopg.connect(settings.database_url, autocommit=True) as connection:
        connection.execute(f"LISTEN {CHANNEL}")

        center.students[0].push(trials=[build_record("trials")])

        # Notifications arrive in commit order, so this one ends the list.
        connection.execute(f"NOTIFY {CHANNEL}, 'end'")
        payloads = (item.payload for item in connection.notifies(timeout=TIMEOUT_SECONDS))
        recipient_ids = set(takewhile(lambda payload: payload != "end", payloads))
        payloads.close()

    assert recipient_ids == {center.students[0].student_id, str(center.teachers[0].profile_id)}


@pytest.mark.parametrize("message", ['{"token": "invalid"}', '{"token": 1}', "text", b"\xff"])
def test_closes_on_an_invalid_first_message(live_url, message):
    with connect(live_url, proxy=None) as websocket:
        websocket.send(message)

        assert receive_close_code(websocket) == 4401


def test_closes_when_no_token_arrives(monkeypatch, live_url):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    with connect(live_url, proxy=None) as websocket:
        assert receive_close_code(websocket) == 1013


def test_closes_when_the_device_is_revoked(open_socket, student):
    with open_socket(student) as websocket:
        student.request("POST", "/auth/sign-out")

        assert receive_close_code(websocket) == 4401


def test_resumes_after_the_database_connections_are_lost(
    open_socket, terminate_connections, student, teacher
):
    with open_socket(student) as websocket:
        terminate_connections()
        assert receive_message(websocket) == CHANGED_MESSAGE

        teacher.push(assignments=[build_record("assignments")])

        assert receive_message(websocket) == CHANGED_MESSAGE
