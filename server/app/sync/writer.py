from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import Session

from app.live_updates.notifications import notify_students_and_teachers
from app.models import CenterClock
from app.sync.rows import RecordModel, Row, upsert_rows

CLOCK_STEP = timedelta(microseconds=1)

READ_CLOCK = select(CenterClock.last_changed_at).filter_by(center_id=bindparam("id"))
LOCK_CLOCK = READ_CLOCK.with_for_update()
UPDATE_CLOCK = update(CenterClock).filter_by(center_id=bindparam("id"))


class CenterWriter:
    """Writes records while its center's clock row is locked. Obtain one from `lock_center`."""

    def __init__(self, session: Session, last_changed_at: datetime) -> None:
        now = datetime.now(UTC)
        self.session = session
        # Truncated to the precision of a device's timestamps.
        self.now = now.replace(microsecond=now.microsecond // 1000 * 1000)
        self.last_changed_at = max(last_changed_at, now)
        self.changed_student_ids: set[UUID] = set()

    def write_rows(self, model: RecordModel, rows: Iterable[Row]) -> None:
        """Store `rows`, giving each a unique and increasing `server_changed_at`."""
        versioned_rows = []
        for row in rows:
            self.last_changed_at += CLOCK_STEP
            self.changed_student_ids.add(row["student_id"])
            versioned_rows.append({**row, "server_changed_at": self.last_changed_at})
        if versioned_rows:
            upsert_rows(self.session, model, versioned_rows)


@contextmanager
def lock_center(session: Session, center_id: UUID) -> Iterator[CenterWriter]:
    """Serialize a center's writes until the transaction ends. Do not nest, and do no file I/O.

    Transactions then commit in `server_changed_at` order, so a cursor never skips a row.
    """
    writer = CenterWriter(session, session.scalars(LOCK_CLOCK, {"id": center_id}).one())
    yield writer
    if writer.changed_student_ids:
        parameters = {"id": center_id, "last_changed_at": writer.last_changed_at}
        session.connection().execute(UPDATE_CLOCK, parameters)
        notify_students_and_teachers(session, writer.changed_student_ids)
