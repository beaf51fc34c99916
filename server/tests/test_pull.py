from concurrent.futures import ThreadPoolExecutor

import pytest

from app.sync.writer import lock_center
from tests.factories import FIELDS_BY_TYPE, build_record

TEACHER_WRITTEN_TYPES = sorted(set(FIELDS_BY_TYPE) - {"consentEvents", "settings"})


def pull_history_ids(device, cursor=None):
    """Return the trial ids of all pages after `cursor`, and the final cursor."""
    ids, has_more = [], True
    while has_more:
        page = device.pull(scope="history", **({"since": cursor} if cursor else {}))
        ids += [trial["id"] for trial in page["changes"]["trials"]]
        cursor, has_more = page["cursor"], page["hasMore"]
    return ids, cursor


@pytest.mark.usefixtures("consenting_student")
@pytest.mark.parametrize("type_name", TEACHER_WRITTEN_TYPES)
def test_returns_a_record_exactly_as_pushed(teacher, type_name):
    record = build_record(type_name, studentId=teacher.student_id)
    if type_name == "sessions":
        record["teacherId"] = str(teacher.profile_id)

    teacher.push(**{type_name: [record]})

    assert teacher.pull_record(type_name) == record


def test_new_student_has_default_settings(student):
    settings = student.pull_record("settings")

    assert (settings["choiceCount"], settings["mediaConsent"], settings["consentEpoch"]) == (
        3,
        False,
        0,
    )


def test_returns_only_changes_after_the_cursor(student):
    student.push(sentences=[build_record("sentences", id="before")])
    cursor = student.pull()["cursor"]

    student.push(sentences=[build_record("sentences", minute=-600, id="after")])

    assert student.pull_record("sentences", since=cursor)["id"] == "after"


def test_keeps_the_cursor_when_nothing_changed(student):
    cursor = student.pull()["cursor"]

    page = student.pull(since=cursor)

    assert (page["cursor"], page["hasMore"], any(page["changes"].values())) == (
        cursor,
        False,
        False,
    )


def test_resets_a_cursor_that_is_ahead_of_the_clock(student):
    assert student.pull(since="2999-01-01T00:00:00Z")["cursor"] == student.pull()["cursor"]


@pytest.mark.parametrize(
    ("scope", "expected_types"), [("current", {"settings", "sentences"}), ("history", {"trials"})]
)
def test_each_scope_returns_only_its_types(student, scope, expected_types):
    student.push(trials=[build_record("trials")], sentences=[build_record("sentences")])

    changes = student.pull(scope=scope)["changes"]

    assert {name for name, records in changes.items() if records} == expected_types


@pytest.mark.parametrize(("run_count", "expected_has_more"), [(1, False), (2, True)])
def test_a_page_holds_500_records_across_types(student, run_count, expected_has_more):
    student.push(trials=[build_record("trials") for _ in range(499)])
    student.push(activityRuns=[build_record("activityRuns") for _ in range(run_count)])

    page = student.pull(scope="history")

    assert sum(map(len, page["changes"].values())) == 500
    assert page["hasMore"] is expected_has_more


def test_pages_return_each_record_once_in_change_order(create_center):
    center = create_center(student_count=2)
    expected_ids = []
    for student in [*center.students, *center.students]:
        trials = [build_record("trials") for _ in range(300)]
        student.push(trials=trials)
        expected_ids += [trial["id"] for trial in trials]

    assert pull_history_ids(center.teachers[0])[0] == expected_ids


def test_cursor_misses_no_record_of_eight_concurrent_writers(create_center):
    center = create_center(student_count=8)

    def push_trials(student):
        for _ in range(15):
            student.push(trials=[build_record("trials") for _ in range(5)])

    pulled_ids, cursor, is_finished = [], None, False
    with ThreadPoolExecutor(8) as executor:
        futures = [executor.submit(push_trials, student) for student in center.students]
        while not is_finished:
            is_finished = all(future.done() for future in futures)
            ids, cursor = pull_history_ids(center.teachers[0], cursor)
            pulled_ids += ids

    assert (len(pulled_ids), len(set(pulled_ids))) == (600, 600)


def test_pull_does_not_wait_for_a_writer(center, session_factory, student):
    with session_factory.begin() as session, lock_center(session, center.id):
        assert student.request("GET", "/sync").status_code == 200


def test_student_id_limits_the_changes_but_not_the_student_list(create_center):
    center = create_center(student_count=2)
    student_id = center.students[1].student_id

    page = center.teachers[0].pull(studentId=student_id)

    assert [record["studentId"] for record in page["changes"]["settings"]] == [student_id]
    assert [profile["displayLabel"] for profile in page["students"]] == ["파란 고래", "노란 별"]
