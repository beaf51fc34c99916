"""Runs the production commands and worker against Redis and a loopback SMTP server, for tests.

As a script, it runs `create-center NAME EMAIL` on the dev server's database and prints the
delivered invitation as JSON.
"""

import json
import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import asdict, dataclass
from email import message_from_bytes, policy
from pathlib import Path
from queue import Queue
from tempfile import TemporaryDirectory
from uuid import uuid4

import typer
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from redis import Redis

from app.config import Settings
from app.mail.messages import Mail
from dev.server.databases import get_database_url
from dev.server.settings import create_dev_settings

SERVER_DIRECTORY = Path(__file__).parents[2] / "server"
CLI_COMMAND = [sys.executable, "-m", "app.cli"]
DELIVERY_TIMEOUT_SECONDS = 90


class Inbox:
    """An aiosmtpd handler. It answers the next `refusal_count` messages with a transient error."""

    def __init__(self) -> None:
        self.messages: Queue[bytes] = Queue()
        self.refusal_count = 0

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        if self.refusal_count > 0:
            self.refusal_count -= 1
            return "451 Try again later"
        self.messages.put(envelope.original_content)
        return "250 OK"

    def wait_for_mail(self) -> Mail:
        content = self.messages.get(timeout=DELIVERY_TIMEOUT_SECONDS)
        message = message_from_bytes(content, policy=policy.default)
        return Mail(
            recipient=message["To"].addresses[0].addr_spec,
            subject=str(message["Subject"]),
            text=message.get_body(["plain"]).get_content(),
            html=message.get_body(["html"]).get_content(),
        )


@dataclass
class MailPipeline:
    environment: dict[str, str]
    inbox: Inbox

    def run_command(self, *arguments: str) -> subprocess.CompletedProcess[str]:
        return subprocess.run(
            [*CLI_COMMAND, *arguments],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **self.environment},
            capture_output=True,
            text=True,
        )


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def delete_keys(redis: Redis, key_prefix: str) -> None:
    for key in redis.scan_iter(f"{key_prefix}*"):
        redis.delete(key)


@contextmanager
def start_mail_pipeline(settings: Settings, public_url: str) -> Iterator[MailPipeline]:
    """Use the Redis server at REDIS_URL, under a key prefix that is deleted on exit."""
    inbox = Inbox()
    smtp_server = Controller(inbox, hostname="127.0.0.1", port=find_free_port(), ready_timeout=30)
    key_prefix = f"harukong-test-{uuid4().hex}:"
    environment = {
        "DATABASE_URL": settings.database_url,
        "TOKEN_SECRET": settings.token_secret.get_secret_value(),
        "CODE_SECRET": settings.code_secret.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "REDIS_URL": settings.redis_url,
        "REDIS_KEY_PREFIX": key_prefix,
        "PUBLIC_URL": public_url,
        "MAIL_FROM": "no-reply@example.com",
        "SMTP_HOST": smtp_server.hostname,
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "none",
        "SMTP_USERNAME": "",
    }
    with ExitStack() as stack:
        redis = stack.enter_context(Redis.from_url(settings.redis_url))
        redis.ping()
        stack.callback(delete_keys, redis, key_prefix)
        smtp_server.start()
        stack.callback(smtp_server.stop)
        worker = subprocess.Popen(
            [*CLI_COMMAND, "worker", "--concurrency=1"],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment},
            stdout=sys.__stderr__,
        )
        stack.enter_context(worker)
        stack.callback(worker.terminate)
        yield MailPipeline(environment, inbox)


def print_invitation(name: str, email: str, public_url: str) -> None:
    with TemporaryDirectory() as media_directory:
        settings = create_dev_settings(get_database_url(), Path(media_directory))
        with start_mail_pipeline(settings, public_url) as pipeline:
            result = pipeline.run_command("create-center", name, email)
            if result.returncode:
                sys.exit(result.stderr)
            print(json.dumps(asdict(pipeline.inbox.wait_for_mail())))


if __name__ == "__main__":
    typer.run(print_invitation)
