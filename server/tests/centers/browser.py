import re
import secrets
from ipaddress import IPv4Address
from uuid import UUID, uuid4

from fastapi import FastAPI
from fastapi.testclient import TestClient
from httpx2 import Response

from app.mail.messages import Mail
from dev.server.fixtures import CenterLogin

PUBLIC_URL = "https://harukong.test"


def create_email() -> str:
    return f"{uuid4().hex}@example.com"


def get_link_path(mail: Mail) -> str:
    """Return the mail's link, relative to /center."""
    return re.search(rf"{PUBLIC_URL}/center(\S+)", mail.text)[1]


def read_codes(response: Response) -> list[str]:
    return [code.replace(" ", "") for code in re.findall(r"학습 코드 ([\d ]{15})", response.text)]


class Browser:
    """Has its own cookies and client address, and follows no redirect. Paths omit /center."""

    def __init__(self, app: FastAPI) -> None:
        address = str(IPv4Address(secrets.randbits(32)))
        self.client = TestClient(app, PUBLIC_URL, follow_redirects=False, client=(address, 50000))
        html = self.get("/sign-in").text
        self.csrf_token = re.search(r'name="csrf_token" value="(\w+)"', html)[1]

    def get(self, path: str) -> Response:
        return self.client.get(f"/center{path}")

    def post(self, path: str, **fields) -> Response:
        return self.client.post(f"/center{path}", data={"csrf_token": self.csrf_token, **fields})

    def sign_in(self, login: CenterLogin, query: str = "", **overrides: str) -> Response:
        return self.post(f"/sign-in{query}", **login.model_dump() | overrides)

    def is_signed_in(self) -> bool:
        return self.get("/students").status_code == 200

    def get_code_selection(self, profile_id: UUID) -> str:
        return re.search(rf'value="({profile_id}:\w+)"', self.get("/codes").text)[1]
