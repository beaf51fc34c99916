from functools import partial
from uuid import UUID

from celery import Celery
from celery.schedules import crontab
from sqlalchemy.exc import OperationalError

from app.centers.tasks import send_invitation, send_password_reset
from app.config import WorkerSettings
from app.database import create_database_engine, create_session_factory
from app.jobs.context import Job, JobContext
from app.jobs.purge import purge_expired_data
from app.jobs.queue import create_celery_app
from app.mail.smtp import MailDeliveryError, send_smtp_mail

# The delay doubles from 1 second to 10 minutes, so the last retry is about 5 hours later.
RETRY_OPTIONS = {
    "autoretry_for": (MailDeliveryError, OperationalError),
    "retry_backoff": True,
    "retry_backoff_max": 600,
    "retry_jitter": False,
    "max_retries": 40,
}


def register_job(celery: Celery, context: JobContext, job: Job) -> None:
    def run_job(row_id: str) -> None:
        job(context, UUID(row_id))

    celery.task(run_job, name=job.__name__, shared=False, **RETRY_OPTIONS)


def create_worker_app(settings: WorkerSettings) -> Celery:
    """Build the Celery application with its tasks and its schedule."""
    # The engine connects on first use, which is after the worker forks its pool.
    session_factory = create_session_factory(create_database_engine(settings))
    context = JobContext(
        settings, session_factory, settings.public_url, partial(send_smtp_mail, settings)
    )
    celery = create_celery_app(settings)
    for job in (send_invitation, send_password_reset):
        register_job(celery, context, job)

    def run_purge() -> None:
        purge_expired_data(context)

    purge_name = purge_expired_data.__name__
    celery.task(run_purge, name=purge_name, shared=False)
    celery.conf.beat_schedule = {purge_name: {"task": purge_name, "schedule": crontab(minute=0)}}
    return celery
