import errno

import pytest

from app.media import storage
from tests.factories import (
    MEDIA_REF,
    OTHER_MEDIA_ID,
    build_grant,
    build_hotspot,
    build_image,
    build_record,
    build_withdrawal,
    format_minute,
)


def get_consent(device):
    settings = device.pull_record("settings")
    return settings["mediaConsent"], settings["consentEpoch"]


def build_personal_records(minute, media_ref=MEDIA_REF):
    tile = build_record("boardTiles", minute, id="tile", imageRef=media_ref, voiceRef=media_ref)
    return {
        "boardTiles": [tile, build_hotspot("scene", minute) | {"id": "hotspot"}],
        "scenes": [build_record("scenes", minute, id="scene", photoRef=media_ref)],
        "scheduleItems": [build_record("scheduleItems", minute, imageRef=media_ref)],
    }


def assert_personal_records_are_redacted(device):
    tiles = {tile["id"]: tile for tile in device.pull_records("boardTiles")}
    kept_fields = [tiles["tile"][name] for name in ("word", "order", "imageRef", "voiceRef")]
    assert kept_fields == ["할머니", 3, None, None]
    assert tiles["hotspot"]["deletedAt"] is not None
    assert device.pull_record("scenes")["deletedAt"] is not None
    assert device.pull_record("scheduleItems")["imageRef"] is None


def test_a_grant_is_visible_to_the_teacher(student, teacher):
    student.push(consentEvents=[build_grant(epoch=0, minute=3)])

    settings = teacher.pull_record("settings")

    assert (settings["mediaConsent"], settings["consentAt"]) == (True, format_minute(3))


def test_a_teacher_cannot_change_consent(teacher):
    assert teacher.push(consentEvents=[build_grant(epoch=0)]) == ["forbidden"]
    assert get_consent(teacher) == (False, 0)


def test_a_settings_push_cannot_change_consent(student):
    student.push(settings=[build_record("settings", mediaConsent=True, consentEpoch=7)])

    assert get_consent(student) == (False, 0)


def test_a_consent_event_does_not_override_an_older_settings_edit(student):
    student.push(consentEvents=[build_grant(epoch=0, minute=9)])

    student.push(settings=[build_record("settings", 1, choiceCount=5)])

    assert student.pull_record("settings")["choiceCount"] == 5


def test_a_withdrawal_applies_whatever_its_epoch(consenting_student):
    consenting_student.push(consentEvents=[build_withdrawal(epoch=9)])

    assert get_consent(consenting_student) == (False, 1)


def test_withdrawing_and_granting_offline_applies_in_order(consenting_student):
    consenting_student.push(consentEvents=[build_withdrawal(0, 1), build_grant(1, 2)])

    assert get_consent(consenting_student) == (True, 1)


def test_a_repeated_event_applies_once(consenting_student):
    events = [build_withdrawal(0, 1), build_grant(1, 2)]
    consenting_student.push(consentEvents=events * 2)

    consenting_student.push(consentEvents=events)

    assert get_consent(consenting_student) == (True, 1)


def test_a_withdrawal_deletes_the_media_files(consenting_student, list_media_files):
    consenting_student.upload(build_image()).raise_for_status()

    consenting_student.push(consentEvents=[build_withdrawal(epoch=0)])

    assert list_media_files(consenting_student) == []
    assert consenting_student.download().status_code == 404


def test_a_withdrawal_is_acknowledged_while_its_files_cannot_be_deleted(
    monkeypatch, consenting_student
):
    def raise_read_only(*_):
        raise OSError(errno.EROFS, "Read-only file system")

    monkeypatch.setattr(storage, "delete_files_before_epoch", raise_read_only)

    assert consenting_student.push(consentEvents=[build_withdrawal(epoch=0)]) == ["accepted"]


def test_a_withdrawal_redacts_the_stored_records(consenting_student, teacher):
    consenting_student.push(**build_personal_records(minute=9))

    consenting_student.push(consentEvents=[build_withdrawal(0, 1), build_grant(1, 2)])

    assert_personal_records_are_redacted(teacher)


def test_a_withdrawal_keeps_library_pictures(consenting_student):
    consenting_student.push(boardTiles=[build_record("boardTiles")])

    consenting_student.push(consentEvents=[build_withdrawal(epoch=0, minute=1)])

    assert consenting_student.pull_record("boardTiles")["imageRef"] == "picture:grandmother"


def test_a_withdrawal_keeps_other_students_media(create_center):
    first_student, second_student = create_center(student_count=2).students
    first_student.push(consentEvents=[build_grant(epoch=0)], scenes=[build_record("scenes")])
    first_student.upload(build_image())

    second_student.push(consentEvents=[build_withdrawal(epoch=0)])

    assert first_student.download().status_code == 200
    assert first_student.pull_record("scenes")["deletedAt"] is None


class TestDeviceThatWasOfflineDuringAWithdrawal:
    @pytest.fixture(autouse=True)
    def _withdraw_consent(self, consenting_student):
        consenting_student.upload(build_image()).raise_for_status()
        consenting_student.push(consentEvents=[build_withdrawal(epoch=0, minute=10)])

    @pytest.fixture
    def _grant_again(self, student):
        student.push(consentEvents=[build_grant(epoch=1, minute=20)])

    def test_cannot_restore_consent(self, student):
        cursor = student.pull()["cursor"]

        student.push(consentEvents=[build_grant(epoch=0, minute=30)])

        assert student.pull_record("settings", since=cursor)["mediaConsent"] is False

    def test_cannot_restore_records(self, student):
        student.push(**build_personal_records(minute=30))

        assert_personal_records_are_redacted(student)

    @pytest.mark.usefixtures("_grant_again")
    def test_cannot_restore_records_of_withdrawn_media_after_a_new_grant(self, student):
        student.push(**build_personal_records(minute=30))

        assert_personal_records_are_redacted(student)

    @pytest.mark.usefixtures("_grant_again")
    def test_cannot_add_records_older_than_the_withdrawal_after_a_new_grant(self, student):
        student.push(**build_personal_records(minute=5, media_ref=f"media:{OTHER_MEDIA_ID}"))

        assert_personal_records_are_redacted(student)

    def test_cannot_move_the_withdrawal_back_with_an_older_one(self, student):
        student.push(consentEvents=[build_withdrawal(0, minute=2), build_grant(2, minute=20)])

        student.push(**build_personal_records(minute=5, media_ref=f"media:{OTHER_MEDIA_ID}"))

        assert_personal_records_are_redacted(student)

    @pytest.mark.usefixtures("_grant_again")
    def test_cannot_upload_with_the_old_epoch_after_a_new_grant(self, student):
        assert student.upload(build_image(), 0, OTHER_MEDIA_ID).status_code == 403

    @pytest.mark.usefixtures("_grant_again")
    def test_cannot_upload_a_withdrawn_id_with_the_new_epoch(self, student):
        assert student.upload(build_image(), epoch=1).status_code == 403

    @pytest.mark.usefixtures("_grant_again")
    def test_can_add_new_media_under_the_new_grant(self, student):
        student.push(**build_personal_records(minute=30, media_ref=f"media:{OTHER_MEDIA_ID}"))

        assert student.upload(build_image(), 1, OTHER_MEDIA_ID).status_code == 204
        assert student.pull_record("scenes")["photoRef"] == f"media:{OTHER_MEDIA_ID}"
