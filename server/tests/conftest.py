"""The run shares one temporary database. Each test gets its own center and client address."""

import secrets
from dataclasses import dataclass
from ipaddress import IPv4Address
from uuid import UUID

import hypothesis
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url

from app.main import create_app
from dev.server.databases import connect_to_server, create_temporary_database
from dev.server.fixtures import CenterLogin, CenterOptions, create_center_fixture
from dev.server.settings import create_dev_settings
from tests.devices import DeviceClient
from tests.factories import build_grant

hypothesis.settings.register_profile(
    "harukong",
    deadline=None,
    derandomize=True,
    max_examples=60,
    suppress_health_check=[
        hypothesis.HealthCheck.function_scoped_fixture,
        hypothesis.HealthCheck.too_slow,
    ],
)
hypothesis.settings.load_profile("harukong")


@dataclass
class CenterClients:
    id: UUID
    login: CenterLogin
    students: list[DeviceClient]
    teachers: list[DeviceClient]


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database("harukong_test") as database_url:
        yield create_dev_settings(database_url, tmp_path_factory.mktemp("media"))


@pytest.fixture(scope="session")
def app(settings):
    application = create_app(settings)
    with TestClient(application):
        yield application


@pytest.fixture
def session_factory(app):
    return app.state.session_factory


@pytest.fixture
def client(app):
    """HTTP only: WebSocket tests need a client that shares the listener's event loop."""
    return TestClient(app, client=(str(IPv4Address(secrets.randbits(32))), 50000))


@pytest.fixture
def create_center(client, session_factory, settings):
    def create(student_count: int = 1, teacher_count: int = 1) -> CenterClients:
        options = CenterOptions(student_count=student_count, teacher_count=teacher_count)
        fixture = create_center_fixture(options, session_factory, settings)
        first_student_id = fixture.students[0].profile.id

        def create_device(login, student_id) -> DeviceClient:
            return DeviceClient(client, login.token, login.code, login.profile.id, str(student_id))

        return CenterClients(
            fixture.center_id,
            fixture.center_account,
            [create_device(login, login.profile.id) for login in fixture.students],
            [create_device(login, first_student_id) for login in fixture.teachers],
        )

    return create


@pytest.fixture
def center(create_center):
    return create_center()


@pytest.fixture
def student(center):
    return center.students[0]


@pytest.fixture
def teacher(center):
    return center.teachers[0]


@pytest.fixture
def login(center):
    """The email and password of the center account of `teacher`."""
    return center.login


@pytest.fixture
def consenting_student(student):
    student.push(consentEvents=[build_grant(epoch=0)])
    return student


@pytest.fixture
def list_media_files(settings):
    return lambda device: list((settings.media_directory / device.student_id).glob("*"))


@pytest.fixture
def terminate_connections(settings):
    """Return a function that ends every connection to this run's database."""

    def terminate() -> None:
        with connect_to_server(settings.database_url) as connection:
            connection.execute(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = %s",
                [make_url(settings.database_url).database],
            )

    return terminate
