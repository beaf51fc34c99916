import pytest
from sqlalchemy import text

from app.database import create_database_engine, create_session_factory
from app.models import Trial
from app.profiles.service import create_center, create_profile
from app.sync.push import push_records
from app.sync.rows import find_rows_by_key
from dev.server.databases import create_temporary_database
from tests.factories import build_record

COUNT_READ_TRIALS = text(
    "SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables WHERE relname = 'trials'"
)


@pytest.fixture
def session_factory(settings):
    """A new database, because the planner's choice depends on the size of the table."""
    with create_temporary_database("harukong_test") as database_url:
        engine = create_database_engine(settings.model_copy(update={"database_url": database_url}))
        yield create_session_factory(engine)
        engine.dispose()


def test_a_key_lookup_reads_one_row_after_a_small_table_grows(session_factory, settings):
    with session_factory.begin() as session:
        student = create_profile(session, create_center(session, "센터").id, "student")
    for batch_size in [1] * 20 + [500] * 2:
        trials = [build_record("trials", studentId=str(student.id)) for _ in range(batch_size)]
        push_records(session_factory, settings, student, {"trials": trials})

    with session_factory.begin() as session:
        initial_count = session.scalar(COUNT_READ_TRIALS)
        find_rows_by_key(session, Trial, [(student.id, trials[-1]["id"])])

        assert session.scalar(COUNT_READ_TRIALS) - initial_count == 1
