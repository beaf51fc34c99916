"""Set-based reads and writes of record tables. A row is a dict keyed by column name."""

from collections.abc import Collection
from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    ColumnElement,
    Executable,
    Text,
    bindparam,
    cast,
    func,
    literal_column,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session
from sqlalchemy.sql.selectable import TableValuedAlias

from app.models import SyncedRecord

Row = dict[str, Any]
RowKey = tuple[UUID, str]
RecordModel = type[SyncedRecord]


def get_row_key(row: Row) -> RowKey:
    return row["student_id"], row["id"]


def is_tombstone(row: Row) -> bool:
    return row["deleted_at"] is not None


def create_tombstone(row: Row, deleted_at: datetime) -> Row:
    return {
        "student_id": row["student_id"],
        "id": row["id"],
        "updated_at": deleted_at,
        "deleted_at": deleted_at,
    }


def build_json_recordset(model: RecordModel) -> TableValuedAlias:
    """Expand the JSON array parameter `rows` to rows of the model's table. Absent keys are NULL."""
    return func.json_populate_recordset(
        literal_column(f"NULL::{model.__tablename__}"), cast(bindparam("rows", type_=Text), JSON)
    ).table_valued(*model.__table__.columns.keys())


@cache
def build_key_lookup(model: RecordModel) -> Executable:
    keys = build_json_recordset(model)
    # LIMIT forces one index probe per key. A plain join can be planned as a scan of the table.
    match = (
        select(model.__table__)
        .where(model.student_id == keys.c.student_id, model.id == keys.c.id)
        .limit(1)
        .lateral()
    )
    return select(match).select_from(keys.join(match, true()))


@cache
def build_upsert(model: RecordModel) -> Executable:
    column_names = model.__table__.columns.keys()
    key_names = ["student_id", "id"]
    statement = insert(model).from_select(column_names, select(build_json_recordset(model)))
    return statement.on_conflict_do_update(
        index_elements=key_names,
        set_={name: statement.excluded[name] for name in column_names if name not in key_names},
    )


def execute_with_rows(session: Session, statement: Executable, rows: Collection[Row]) -> list[Row]:
    result = session.connection().execute(statement, {"rows": to_json(rows).decode()})
    return [dict(row) for row in result.mappings()] if result.returns_rows else []


def find_rows(session: Session, model: RecordModel, *conditions: ColumnElement[bool]) -> list[Row]:
    statement = select(model.__table__).where(*conditions).order_by(model.server_changed_at)
    return [dict(row) for row in session.execute(statement).mappings()]


def find_rows_by_key(
    session: Session, model: RecordModel, keys: Collection[RowKey]
) -> dict[RowKey, Row]:
    key_rows = [{"student_id": student_id, "id": record_id} for student_id, record_id in keys]
    rows = execute_with_rows(session, build_key_lookup(model), key_rows)
    return {get_row_key(row): row for row in rows}


def upsert_rows(session: Session, model: RecordModel, rows: Collection[Row]) -> None:
    """Insert or replace `rows`, whose keys must be distinct, in one statement."""
    execute_with_rows(session, build_upsert(model), rows)
