import logging
from typing import Protocol
from uuid import UUID

from celery import Celery
from kombu.exceptions import OperationalError

from app.config import Settings
from app.errors import UnavailableError
from app.jobs.context import Job

logger = logging.getLogger(__name__)

BROKER_TIMEOUT_SECONDS = 5


class JobQueue(Protocol):
    def enqueue(self, job: Job, row_id: UUID) -> None:
        """Run `job` in the background. Call it after the row `row_id` is committed."""


def create_celery_app(settings: Settings) -> Celery:
    celery = Celery("harukong", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_connection_retry_on_startup=True,
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        },
        task_ignore_result=True,
        # A job whose worker dies is delivered again.
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
    )
    return celery


class CeleryJobQueue:
    def __init__(self, settings: Settings) -> None:
        self.celery = create_celery_app(settings)

    def enqueue(self, job: Job, row_id: UUID) -> None:
        try:
            self.celery.send_task(job.__name__, args=[str(row_id)])
        except OperationalError:
            logger.error("Cannot enqueue %s: Redis is unavailable", job.__name__)
            raise UnavailableError("Redis is unavailable at REDIS_URL") from None
