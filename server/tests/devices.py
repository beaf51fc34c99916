import json
from dataclasses import dataclass, replace
from uuid import UUID

from fastapi.testclient import TestClient
from httpx2 import Response

from app.sync.record_types import RECORD_TYPES_BY_NAME
from tests.factories import MEDIA_ID


@dataclass(frozen=True)
class DeviceClient:
    """A signed-in device. Its requests concern the student `student_id`."""

    client: TestClient
    token: str
    code: str
    profile_id: UUID
    student_id: str

    def with_student(self, student: "DeviceClient") -> "DeviceClient":
        return replace(self, student_id=student.student_id)

    def request(self, method: str, path: str, **options) -> Response:
        headers = {"Authorization": f"Bearer {self.token}", **options.pop("headers", {})}
        return self.client.request(method, path, headers=headers, **options)

    def push(self, **records_by_type: list[dict]) -> list[str]:
        """Return the status of each record."""
        batch = {
            type_name: [{"studentId": self.student_id} | record for record in records]
            for type_name, records in records_by_type.items()
        }
        response = self.request("POST", "/sync", content=json.dumps(batch))
        response.raise_for_status()
        return [result["status"] for result in response.json()["results"]]

    def pull(self, **parameters: str) -> dict:
        return self.request("GET", "/sync", params=parameters).raise_for_status().json()

    def pull_records(self, type_name: str, **parameters: str) -> list[dict]:
        scope = RECORD_TYPES_BY_NAME[type_name].scope
        return self.pull(scope=scope, **parameters)["changes"][type_name]

    def pull_record(self, type_name: str, **parameters: str) -> dict:
        [record] = self.pull_records(type_name, studentId=self.student_id, **parameters)
        return record

    def upload(self, content: bytes, epoch: int = 0, media_id: str = MEDIA_ID) -> Response:
        return self.request(
            "PUT",
            f"/media/{media_id}",
            params={"studentId": self.student_id, "consentEpoch": epoch},
            files={"file": ("photo.jpg", content, "image/jpeg")},
        )

    def download(self) -> Response:
        return self.request("GET", f"/media/{MEDIA_ID}", params={"studentId": self.student_id})

    def delete_media(self) -> Response:
        return self.request("DELETE", f"/media/{MEDIA_ID}", params={"studentId": self.student_id})
