"""No malformed request may cause a server error. The test client re-raises unhandled errors."""

import json
from urllib.parse import quote

import hypothesis
import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.factories import (
    FIELDS_BY_TYPE,
    MEDIA_ID,
    build_adts,
    build_image,
    build_mp4,
    build_record,
)

BOUNDARY_VALUES = [
    "\0",
    "\ud800",
    -1,
    2**31,
    2**63,
    10**400,
    5e-324,
    1.7e308,
    "0000-01-01",
    "0001-01-01",
    "9999-12-31",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "2024-03-04T09:00:00+23:59",
]
texts = st.text(st.characters(exclude_categories=()), max_size=20)
scalars = st.one_of(
    st.sampled_from(BOUNDARY_VALUES), st.none(), st.booleans(), st.integers(), st.floats(), texts
)
json_values = st.recursive(
    scalars,
    lambda children: st.lists(children, max_size=3) | st.dictionaries(texts, children, max_size=3),
    max_leaves=6,
)
query_values = scalars.map(lambda value: quote(str(value), safe="", errors="surrogatepass"))


@st.composite
def corrupt_bytes(draw, content: bytes) -> bytes:
    output = bytearray(content)
    for index in draw(st.lists(st.integers(0, len(content) - 1), max_size=6)):
        output[index] = draw(st.integers(0, 255))
    return bytes(output[: draw(st.none() | st.integers(0, len(content)))])


@pytest.mark.parametrize("type_name", FIELDS_BY_TYPE)
def test_any_value_in_any_field_is_answered_and_can_be_pulled(
    consenting_student, teacher, type_name
):
    device = consenting_student if type_name == "consentEvents" else teacher
    field_names = [*build_record(type_name), "studentId"]

    @hypothesis.settings(max_examples=20)
    @hypothesis.example(BOUNDARY_VALUES)
    @given(st.lists(json_values, min_size=1, max_size=3))
    def push_values(values):
        records = [
            build_record(type_name, teacherId=str(teacher.profile_id)) | {name: value}
            for name in field_names
            for value in values
        ]
        cursor = device.pull()["cursor"]

        statuses = device.push(**{type_name: records})

        assert len(statuses) == len(records)
        assert bool(device.pull_records(type_name, since=cursor)) == ("accepted" in statuses)

    push_values()


@given(body=st.binary() | json_values.map(json.dumps))
def test_answers_any_push_body(student, body):
    assert student.request("POST", "/sync", content=body).status_code in {200, 422}


@given(batch=st.dictionaries(texts | st.just("trials"), st.lists(json_values, max_size=3)))
def test_answers_any_batch_of_arbitrary_values(student, batch):
    assert student.request("POST", "/sync", content=json.dumps(batch)).status_code == 200


@given(body=st.binary() | json_values.map(lambda code: json.dumps({"code": code})))
def test_answers_any_sign_in_body(client, body):
    response = client.post("/auth/code", content=body, headers={"Content-Type": "application/json"})

    assert response.status_code in {400, 404, 422, 429}


@given(name=st.sampled_from(["since", "scope", "studentId"]), value=query_values)
def test_answers_any_pull_parameter(student, name, value):
    assert student.request("GET", f"/sync?{name}={value}").status_code in {200, 403, 422}


@given(token=st.binary(max_size=40).map(lambda token: token.translate(None, b"\0\r\n")))
def test_answers_any_bearer_token(client, token):
    assert client.get("/sync", headers={"Authorization": b"Bearer " + token}).status_code == 401


@given(
    method=st.sampled_from(["GET", "PUT", "DELETE"]),
    media_id=query_values | st.just(MEDIA_ID),
    epoch=query_values,
)
def test_answers_any_media_parameter(student, method, media_id, epoch):
    path = f"/media/{media_id}?studentId={student.student_id}&consentEpoch={epoch}"

    assert student.request(method, path).status_code in {204, 403, 404, 422}


@given(
    body=corrupt_bytes(
        b'--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nx\r\n--b--\r\n'
    ),
    content_type=st.sampled_from(
        [
            "multipart/form-data; boundary=b",
            "multipart/form-data; boundary=b; charset=unknown",
            "multipart/form-data",
            "application/x-www-form-urlencoded",
            "image/jpeg",
        ]
    ),
)
def test_answers_any_multipart_body(consenting_student, body, content_type):
    path = f"/media/{MEDIA_ID}?studentId={consenting_student.student_id}&consentEpoch=0"

    response = consenting_student.request(
        "PUT", path, content=body, headers={"Content-Type": content_type}
    )

    assert response.status_code in {400, 415, 422}


@given(
    content=st.sampled_from(
        [build_image("JPEG"), build_image("PNG"), build_image("WEBP"), build_mp4(), build_adts()]
    ).flatmap(corrupt_bytes)
)
def test_answers_any_corruption_of_a_media_file(consenting_student, content):
    assert consenting_student.upload(content).status_code in {204, 413, 415}
