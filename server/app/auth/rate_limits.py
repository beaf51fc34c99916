"""Limits on failed attempts, counted in PostgreSQL so that they hold across processes.

In one transaction, call `enforce_rate_limit`, check the credential, and call `record_failure` if
it is wrong. Commit before raising an error, or the failure is rolled back.
"""

import hashlib
import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import BigInteger, delete, func, literal, select
from sqlalchemy.orm import Session

from app.errors import RateLimitedError
from app.models import FailedAttempt

# No window may be longer than this.
FAILURE_RETENTION = timedelta(days=1)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_failures_by_window: dict[timedelta, int]


def compute_key_digest(limit: RateLimit, key: str) -> bytes:
    return hashlib.sha256(f"{limit.name}:{key}".encode(errors="replace")).digest()


def enforce_rate_limit(session: Session, limit: RateLimit, key: str) -> None:
    """Lock `key` until the transaction ends; raise RateLimitedError if any window is full."""
    digest = compute_key_digest(limit, key)
    lock_id = int.from_bytes(digest[:8], signed=True)
    session.execute(select(func.pg_advisory_xact_lock(literal(lock_id, BigInteger))))
    failure_times = session.scalars(
        select(FailedAttempt.failed_at)
        .filter_by(key_digest=digest)
        .order_by(FailedAttempt.failed_at.desc())
        .limit(max(limit.max_failures_by_window.values()))
    ).all()
    now = datetime.now(UTC)
    blocked_until = max(
        (
            failure_times[max_failures - 1] + window
            for window, max_failures in limit.max_failures_by_window.items()
            if len(failure_times) >= max_failures
        ),
        default=now,
    )
    if blocked_until > now:
        raise RateLimitedError(math.ceil((blocked_until - now).total_seconds()))


def record_failure(session: Session, limit: RateLimit, key: str) -> None:
    digest = compute_key_digest(limit, key)
    session.add(FailedAttempt(key_digest=digest, failed_at=datetime.now(UTC)))


def purge_expired_failures(session: Session) -> None:
    threshold = datetime.now(UTC) - FAILURE_RETENTION
    session.execute(delete(FailedAttempt).where(FailedAttempt.failed_at < threshold))
