"""Stand-ins for the Celery worker and the SMTP server, so that development needs no Redis."""

from uuid import UUID

from fastapi import APIRouter, Request

from app.config import Settings
from app.database import SessionFactory
from app.jobs.context import Job, JobContext
from app.mail.messages import Mail

router = APIRouter(prefix="/dev")


class InlineJobQueue:
    """Runs each job at once. Its mail is printed and kept in `sent_mail`."""

    def __init__(self, settings: Settings, session_factory: SessionFactory, public_url: str):
        self.sent_mail: list[Mail] = []
        self.context = JobContext(settings, session_factory, public_url, self.print_mail)

    def print_mail(self, mail: Mail) -> None:
        self.sent_mail.append(mail)
        print(f"\nTo: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.text}\n")

    def enqueue(self, job: Job, row_id: UUID) -> None:
        job(self.context, row_id)

    def list_mail(self, recipient: str) -> list[Mail]:
        return [mail for mail in self.sent_mail if mail.recipient == recipient]


@router.get("/mail")
def list_sent_mail(request: Request, recipient: str) -> list[Mail]:
    return request.app.state.job_queue.list_mail(recipient)
