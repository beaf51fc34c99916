from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from app.config import Settings
from app.database import SessionFactory
from app.mail.messages import Mail


@dataclass(frozen=True)
class JobContext:
    settings: Settings
    session_factory: SessionFactory
    # The origin of links in mail. It is never taken from a request's Host header.
    public_url: str
    send_mail: Callable[[Mail], None]


# A job's message holds only the id of a row.
Job = Callable[[JobContext, UUID], None]
