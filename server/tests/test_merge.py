import pytest

from app.models import Sentence
from tests.factories import build_record, build_tombstone, format_minute

FUTURE_TIMESTAMP = "2999-01-01T00:00:00.000Z"


def build_sentence(minute, text):
    return build_record("sentences", minute, id="sentence", text=text)


def build_assignment(minute=0, **overrides):
    return build_record("assignments", minute, id="assignment", **overrides)


def build_stamp(minute, **overrides):
    return build_assignment(minute, status="done", stampedAt=format_minute(minute), **overrides)


class TestLastWriteWins:
    @pytest.mark.parametrize("minutes", [(1, 2), (2, 1)])
    def test_keeps_the_newest_version_in_any_arrival_order(self, student, minutes):
        for minute in minutes:
            student.push(sentences=[build_sentence(minute, f"version {minute}")])

        assert student.pull_record("sentences")["text"] == "version 2"

    def test_keeps_the_newest_of_duplicate_ids_in_a_batch(self, student):
        versions = [build_sentence(minute, f"version {minute}") for minute in (1, 3, 2)]

        assert student.push(sentences=versions) == ["accepted"] * 3
        assert student.pull_record("sentences")["text"] == "version 3"

    def test_a_repeated_push_stores_the_record_once(self, student):
        trial = build_record("trials")

        statuses = student.push(trials=[trial]) + student.push(trials=[trial])

        assert statuses == ["accepted", "accepted"]
        assert len(student.pull_records("trials")) == 1

    def test_the_sender_of_a_losing_push_pulls_the_winner(self, student):
        student.push(sentences=[build_sentence(2, "winner")])
        cursor = student.pull()["cursor"]

        student.push(sentences=[build_sentence(1, "loser")])

        assert student.pull_record("sentences", since=cursor)["text"] == "winner"

    def test_a_future_timestamp_does_not_block_later_edits(self, student):
        student.push(sentences=[build_sentence(0, "fast") | {"updatedAt": FUTURE_TIMESTAMP}])
        server_time = student.pull()["serverTime"]

        student.push(sentences=[build_sentence(0, "correct") | {"updatedAt": server_time}])

        assert student.pull_record("sentences")["text"] == "correct"


class TestTombstones:
    def test_a_tombstone_clears_the_content(self, student):
        student.push(sentences=[build_sentence(0, "text")])

        student.push(sentences=[build_sentence(1, "text") | {"deletedAt": format_minute(1)}])

        expected = build_tombstone("sentence", 1, studentId=student.student_id)
        assert student.pull_record("sentences") == expected

    def test_a_tombstone_clears_the_stored_columns(self, session_factory, student):
        student.push(sentences=[build_sentence(0, "text")])

        student.push(sentences=[build_tombstone("sentence", 1)])

        with session_factory() as session:
            row = session.get(Sentence, (student.profile_id, "sentence"))
        assert (row.text, row.tile_ids, row.created_at) == (None, None, None)

    @pytest.mark.parametrize("order", [1, -1], ids=["deletion first", "edit first"])
    def test_a_tombstone_wins_over_a_newer_edit(self, student, order):
        for record in [build_tombstone("sentence", 1), build_sentence(5, "edit")][::order]:
            student.push(sentences=[record])

        assert student.pull_record("sentences")["deletedAt"] == format_minute(1)

    @pytest.mark.parametrize("type_name", ["settings", "consentEvents"])
    def test_settings_and_consent_events_cannot_be_deleted(self, student, type_name):
        assert student.push(**{type_name: [build_tombstone("settings")]}) == ["invalid"]


class TestAssignments:
    @pytest.fixture(autouse=True)
    def _create_assignment(self, teacher):
        teacher.push(assignments=[build_assignment()])

    @pytest.mark.parametrize("order", [1, -1], ids=["stamp first", "reorder first"])
    @pytest.mark.parametrize("stamp_minute", [1, 9])
    def test_a_reorder_and_a_stamp_both_survive(self, student, teacher, order, stamp_minute):
        reorder = build_assignment(5, order=3, planUpdatedAt=format_minute(5))
        for device, record in [(student, build_stamp(stamp_minute)), (teacher, reorder)][::order]:
            device.push(assignments=[record])

        assignment = student.pull_record("assignments")

        assert (assignment["order"], assignment["status"]) == (3, "done")
        assert assignment["stampedAt"] == format_minute(stamp_minute)

    def test_the_status_never_moves_back(self, student):
        student.push(assignments=[build_stamp(1), build_assignment(2, status="inProgress")])

        assert student.pull_record("assignments")["status"] == "done"

    def test_keeps_the_earliest_stamp(self, student):
        student.push(assignments=[build_stamp(5), build_stamp(2), build_stamp(8)])

        assert student.pull_record("assignments")["stampedAt"] == format_minute(2)

    def test_a_teachers_status_write_keeps_a_newer_plan(self, teacher):
        teacher.push(assignments=[build_assignment(5, order=3, planUpdatedAt=format_minute(5))])

        teacher.push(assignments=[build_stamp(9)])

        assert teacher.pull_record("assignments")["order"] == 3

    def test_clamps_a_future_plan_timestamp(self, teacher):
        teacher.push(assignments=[build_assignment(planUpdatedAt=FUTURE_TIMESTAMP)])

        assert teacher.pull_record("assignments")["planUpdatedAt"] <= teacher.pull()["serverTime"]

    def test_a_student_cannot_change_the_plan(self, student):
        student.push(assignments=[build_assignment(5, order=3, planUpdatedAt=format_minute(5))])

        assert student.pull_record("assignments")["order"] == 0

    @pytest.mark.parametrize("record", [build_record("assignments"), build_tombstone("assignment")])
    def test_a_student_cannot_create_or_delete(self, student, record):
        assert student.push(assignments=[record]) == ["forbidden"]

    def test_a_stamp_on_a_deleted_assignment_is_acknowledged(self, student, teacher):
        teacher.push(assignments=[build_tombstone("assignment", 1)])

        assert student.push(assignments=[build_stamp(2)]) == ["accepted"]
        assert student.pull_record("assignments")["deletedAt"] == format_minute(1)


class TestActivityProgress:
    @pytest.mark.parametrize(
        "record", [build_record("activityProgress", 5, level=1), build_tombstone("number-count", 5)]
    )
    def test_a_student_cannot_replace_a_pinned_level(self, student, teacher, record):
        teacher.push(activityProgress=[build_record("activityProgress", level=4, isPinned=True)])

        student.push(activityProgress=[record])

        assert student.pull_record("activityProgress")["level"] == 4

    @pytest.mark.parametrize(("role", "is_pinned"), [("teacher", True), ("student", False)])
    def test_a_permitted_edit_replaces_the_level(self, request, teacher, role, is_pinned):
        teacher.push(activityProgress=[build_record("activityProgress", isPinned=is_pinned)])

        edit = build_record("activityProgress", 5, level=5)
        request.getfixturevalue(role).push(activityProgress=[edit])

        assert teacher.pull_record("activityProgress")["level"] == 5

    def test_an_automatic_change_on_a_stale_teacher_device_keeps_a_pinned_level(self, teacher):
        pin = {"level": 4, "isPinned": True, "teacherEditedAt": format_minute(2)}
        teacher.push(activityProgress=[build_record("activityProgress", 2, **pin)])

        change = build_record("activityProgress", 5, level=3, teacherEditedAt=format_minute(1))
        teacher.push(activityProgress=[change])

        assert teacher.pull_record("activityProgress")["level"] == 4

    def test_a_teacher_can_pin_a_level_that_never_changed(self, teacher):
        record = build_record("activityProgress", levelChangedAt=None, isPinned=True)

        assert teacher.push(activityProgress=[record]) == ["accepted"]

    def test_a_student_cannot_pin(self, student):
        student.push(activityProgress=[build_record("activityProgress", isPinned=True)])

        assert student.pull_record("activityProgress")["isPinned"] is False


def test_a_teachers_settings_edit_reaches_the_student(student, teacher):
    record = build_record("settings", studentId=student.student_id)

    teacher.push(settings=[record])

    consent = {"mediaConsent": False, "consentAt": None, "consentEpoch": 0}
    assert student.pull_record("settings") == record | consent


def test_a_check_does_not_overwrite_an_edit_of_its_schedule_item(student, teacher):
    teacher.push(scheduleItems=[build_record("scheduleItems", 1, id="breakfast", label="빵 먹기")])

    student.push(scheduleCompletions=[build_record("scheduleCompletions", 2)])

    assert student.pull_record("scheduleItems")["label"] == "빵 먹기"
