import pytest
from sqlalchemy import func, select

from app.errors import ConflictError, InvalidRequestError, NotFoundError
from app.media.deletion import delete_revoked_files
from app.models import Profile
from app.profiles import service
from app.profiles.avatars import list_avatars
from app.sync.record_types import RECORD_TYPES
from tests.factories import FIELDS_BY_TYPE, build_image, build_record


@pytest.fixture
def call_with_profiles(session_factory):
    """Call a service function with the profiles of `devices`, and commit."""

    def call(function, *devices):
        with session_factory.begin() as session:
            function(session, *(session.get(Profile, device.profile_id) for device in devices))

    return call


def test_there_are_128_distinct_avatars():
    assert len(set(list_avatars())) == 128


def test_an_avatar_is_unique_in_its_center(session_factory, center):
    with session_factory() as session, pytest.raises(ConflictError):
        service.create_profile(session, center.id, "student", ("whale", "blue"))


def test_a_center_cannot_get_another_centers_profile(session_factory, create_center, student):
    other_center = create_center()

    with session_factory() as session, pytest.raises(NotFoundError):
        service.get_profile(session, other_center.id, student.profile_id)


def test_refuses_a_link_across_centers(call_with_profiles, create_center, student):
    with pytest.raises(InvalidRequestError):
        call_with_profiles(service.link_student, create_center().teachers[0], student)


def test_refuses_a_link_between_two_students(call_with_profiles, create_center):
    with pytest.raises(InvalidRequestError):
        call_with_profiles(service.link_student, *create_center(student_count=2).students)


def test_an_unlinked_student_leaves_the_student_list(call_with_profiles, student, teacher):
    call_with_profiles(service.unlink_student, teacher, student)

    assert teacher.pull()["students"] == []


def test_a_newly_linked_student_can_be_pulled_from_the_start(call_with_profiles, student, teacher):
    call_with_profiles(service.unlink_student, teacher, student)
    student.push(trials=[build_record("trials", id="earlier")])

    call_with_profiles(service.link_student, teacher, student)

    assert teacher.pull_record("trials")["id"] == "earlier"


def test_deleting_a_student_deletes_every_record(
    session_factory, call_with_profiles, consenting_student, teacher
):
    teacher_id = str(teacher.profile_id)
    teacher.push(**{name: [build_record(name, teacherId=teacher_id)] for name in FIELDS_BY_TYPE})

    def count_rows():
        with session_factory() as session:
            return {
                session.scalar(select(func.count()).where(model.student_id == teacher.student_id))
                for model in (record_type.model for record_type in RECORD_TYPES)
            }

    assert count_rows() == {1}
    call_with_profiles(service.delete_profile, consenting_student)
    assert count_rows() == {0}


def test_deleting_a_student_revokes_its_devices(call_with_profiles, student):
    call_with_profiles(service.delete_profile, student)

    assert student.request("GET", "/sync").status_code == 401


def test_a_deleted_students_files_are_deleted(
    session_factory, settings, call_with_profiles, consenting_student, list_media_files
):
    consenting_student.upload(build_image()).raise_for_status()
    call_with_profiles(service.delete_profile, consenting_student)

    delete_revoked_files(session_factory, settings, consenting_student.profile_id)

    assert list_media_files(consenting_student) == []
