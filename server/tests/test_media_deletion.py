import pytest

from tests.factories import MEDIA_REF, OTHER_MEDIA_ID, build_image, build_record, build_tombstone

OTHER_MEDIA_REF = f"media:{OTHER_MEDIA_ID}"


def build_tile(minute, image_ref):
    return build_record("boardTiles", minute, id="tile", imageRef=image_ref)


@pytest.fixture(autouse=True)
def _upload_photo(consenting_student):
    consenting_student.upload(build_image()).raise_for_status()


def test_removes_the_file(student, list_media_files):
    student.delete_media()

    assert (student.download().status_code, list_media_files(student)) == (404, [])


def test_can_be_repeated(student):
    assert [student.delete_media().status_code for _ in range(2)] == [204, 204]


def test_keeps_a_file_that_a_record_refers_to(student, teacher):
    teacher.push(boardTiles=[build_tile(1, MEDIA_REF)])

    assert student.delete_media().status_code == 409
    assert teacher.download().status_code == 200


def test_removes_the_file_of_a_deleted_record(student, list_media_files):
    student.push(boardTiles=[build_tile(1, MEDIA_REF), build_tombstone("tile", 2)])

    student.delete_media()

    assert list_media_files(student) == []


def test_a_later_upload_restores_the_file(student):
    student.delete_media()

    student.upload(build_image())

    assert student.download().status_code == 200


def test_a_stale_edit_does_not_replace_a_photo_with_a_deleted_one(student, teacher):
    student.push(boardTiles=[build_tile(1, OTHER_MEDIA_REF)])
    student.delete_media()

    assert teacher.push(boardTiles=[build_tile(2, MEDIA_REF)]) == ["accepted"]
    assert teacher.pull_record("boardTiles")["imageRef"] == OTHER_MEDIA_REF


def test_a_record_that_already_refers_to_a_deleted_file_can_be_edited(student):
    student.delete_media()
    student.push(boardTiles=[build_tile(1, MEDIA_REF)])

    student.push(boardTiles=[build_tile(2, MEDIA_REF) | {"word": "이모"}])

    assert student.pull_record("boardTiles")["word"] == "이모"
