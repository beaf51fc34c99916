import pytest

from tests.factories import build_record

MEGABYTE = 1024 * 1024


@pytest.mark.parametrize(
    ("type_name", "overrides"),
    [
        ("sentences", {"text": "a\0b"}),
        ("sentences", {"text": "\ud800"}),
        ("sentences", {"tileIds": ["a\0"]}),
        ("sentences", {"tileIds": ["apple"] * 9}),
        ("sentences", {"id": "\udfff"}),
        ("sentences", {"id": "x" * 129}),
        ("sentences", {"id": "trailing\n"}),
        ("sentences", {"studentId": "unknown"}),
        ("sentences", {"updatedAt": "2024-03-04T09:00:00"}),
        ("sentences", {"updatedAt": "9999-12-31T23:59:59-23:00"}),
        ("trials", {"latencyMs": 2**31}),
        ("trials", {"latencyMs": "1800"}),
        ("trials", {"outcome": "wrong"}),
        ("boardTiles", {"x": float("nan")}),
        ("boardTiles", {"word": "가" * 101}),
        ("boardTiles", {"imageRef": "file:photo.jpg"}),
        ("scheduleCompletions", {"date": "2024-02-30"}),
        ("settings", {"choiceCount": 6}),
    ],
    ids=ascii,
)
def test_an_invalid_record_does_not_block_its_batch(student, type_name, overrides):
    records = [build_record(type_name, **overrides), build_record(type_name, 1)]

    assert student.push(**{type_name: records}) == ["invalid", "accepted"]
    assert student.pull_record(type_name)["id"] == records[1]["id"]


@pytest.mark.parametrize(("length", "expected_status"), [(5000, "accepted"), (5001, "invalid")])
def test_limits_notes_to_5000_characters(teacher, length, expected_status):
    session = build_record("sessions", teacherId=str(teacher.profile_id), notes="가" * length)

    assert teacher.push(sessions=[session]) == [expected_status]


def test_stores_markup_quotes_and_escapes_as_text(student):
    text = '<b>\'; "%s" :rows \\u0000 {a,b} 🍎\n'

    student.push(sentences=[build_record("sentences", text=text, tileIds=[text, "NULL"])])

    sentence = student.pull_record("sentences")
    assert (sentence["text"], sentence["tileIds"]) == (text, [text, "NULL"])


def test_results_identify_each_record_in_request_order(student):
    trial = build_record("trials", id="trial", studentId=student.student_id)
    batch = {"trials": [trial, None], "stickers": [{"id": "sticker"}]}

    assert student.request("POST", "/sync", json=batch).json()["results"] == [
        {"type": "trials", "id": "trial", "studentId": student.student_id, "status": "accepted"},
        {"type": "trials", "id": None, "studentId": None, "status": "invalid"},
        {"type": "stickers", "id": "sticker", "studentId": None, "status": "invalid"},
    ]


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b'{"trials": {}}', b"\xff", b"[" * 100_000, b"9" * 100_000],
    ids=lambda body: ascii(body[:16]),
)
def test_a_body_that_is_not_a_batch_is_unprocessable(student, body):
    assert student.request("POST", "/sync", content=body).status_code == 422


@pytest.mark.parametrize(("record_count", "expected_status"), [(500, 200), (501, 413)])
def test_limits_a_push_to_500_records(student, record_count, expected_status):
    batch = {"trials": [{}] * (record_count - 1), "sentences": [{}]}

    assert student.request("POST", "/sync", json=batch).status_code == expected_status


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(2 * MEGABYTE, 200), (2 * MEGABYTE + 1, 413)]
)
def test_limits_a_push_to_2_megabytes(student, byte_count, expected_status):
    body = b"{}".ljust(byte_count)

    assert student.request("POST", "/sync", content=body).status_code == expected_status


def test_limits_a_chunked_push_with_no_content_length(student):
    chunks = (b" " * MEGABYTE for _ in range(3))

    assert student.request("POST", "/sync", content=chunks).status_code == 413


def test_limits_the_sign_in_body(client):
    assert client.post("/auth/code", json={"code": "1" * MEGABYTE}).status_code == 413
