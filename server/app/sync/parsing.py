"""Parses a push so that an invalid record affects only its own result."""

import json
import logging
from dataclasses import dataclass
from typing import Any

from pydantic import ValidationError

from app.errors import InvalidRequestError, TooLargeError, format_validation_errors
from app.sync.record_types import RECORD_TYPES_BY_NAME
from app.sync.records import Tombstone
from app.sync.rows import Row
from app.sync.schemas import PushResult, PushStatus

logger = logging.getLogger(__name__)

MAX_PUSH_RECORDS = 500
MAX_PUSH_BYTES = 2 * 1024 * 1024


@dataclass(slots=True)
class PushEntry:
    type_name: str
    id: str | None
    student_id: str | None
    # Empty if the record is invalid.
    row: Row
    is_stored: bool = False

    def to_result(self) -> PushResult:
        status: PushStatus = "invalid"
        if self.row:
            status = "accepted" if self.is_stored else "forbidden"
        return PushResult(
            type=sanitize_text(self.type_name),
            id=self.id,
            student_id=self.student_id,
            status=status,
        )


def decode_batch(body: bytes) -> dict[str, list[Any]]:
    # Unlike Pydantic's parser, `json` accepts lone surrogates, which must fail only their record.
    try:
        batch = json.loads(body)
    except (ValueError, RecursionError):
        raise InvalidRequestError("The body is not valid JSON") from None
    if not isinstance(batch, dict) or not all(isinstance(item, list) for item in batch.values()):
        raise InvalidRequestError("The body must map record types to arrays")
    record_count = sum(map(len, batch.values()))
    if record_count > MAX_PUSH_RECORDS:
        raise TooLargeError(f"The push has {record_count} records; the limit is {MAX_PUSH_RECORDS}")
    return batch


def sanitize_text(text: str) -> str:
    """Bound the length and replace lone surrogates, so that `text` can be sent back."""
    return text[:256].encode(errors="replace").decode()


def get_text_field(record: Any, name: str) -> str | None:
    value = record.get(name) if isinstance(record, dict) else None
    return sanitize_text(value) if isinstance(value, str) else None


def validate_record(type_name: str, record: Any) -> Row:
    record_type = RECORD_TYPES_BY_NAME.get(type_name)
    if record_type is None or not isinstance(record, dict):
        return {}
    is_deletion = record_type.is_deletable and record.get("deletedAt") is not None
    schema = Tombstone if is_deletion else record_type.schema
    try:
        return schema.model_validate(record, by_name=False).model_dump(by_alias=False)
    except ValidationError as error:
        logger.warning("Invalid %s record: %s", type_name, format_validation_errors(error.errors()))
        return {}


def parse_batch(batch: dict[str, list[Any]]) -> list[PushEntry]:
    return [
        PushEntry(
            type_name,
            get_text_field(record, "id"),
            get_text_field(record, "studentId"),
            validate_record(type_name, record),
        )
        for type_name, records in batch.items()
        for record in records
    ]
