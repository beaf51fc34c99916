from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request
from fastapi.concurrency import run_in_threadpool

from app.auth.dependencies import PrincipalDependency
from app.auth.tokens import renew_token_if_due
from app.dependencies import SessionFactoryDependency, SettingsDependency
from app.schemas import Timestamp
from app.sync import pull, push
from app.sync.parsing import MAX_PUSH_BYTES, decode_batch
from app.sync.schemas import PullResponse, PushResponse, Scope

router = APIRouter(prefix="/sync", tags=["sync"])

# Declared by hand, because FastAPI's own validation would refuse a whole batch for one record.
PUSH_REQUEST_BODY = {
    "required": True,
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/RecordBatch"}}},
}


@router.get("")
def pull_changes(
    principal: PrincipalDependency,
    session_factory: SessionFactoryDependency,
    settings: SettingsDependency,
    since: Timestamp | None = None,
    scope: Scope = "current",
    student_id: Annotated[UUID | None, Query(alias="studentId")] = None,
) -> PullResponse:
    """Returns up to 500 changed records. `history` holds trials, activityRuns and sessions."""
    with session_factory.begin() as session:
        response = pull.pull_changes(session, principal.profile, scope, since, student_id)
        response.renewed_token = renew_token_if_due(session, settings, principal)
    return response


@router.post("", max_body_size=MAX_PUSH_BYTES, openapi_extra={"requestBody": PUSH_REQUEST_BODY})
async def push_records(
    request: Request,
    principal: PrincipalDependency,
    session_factory: SessionFactoryDependency,
    settings: SettingsDependency,
) -> PushResponse:
    """Stores up to 500 records (2 MB; more is 413) and answers each one separately."""
    batch = decode_batch(await request.body())
    return await run_in_threadpool(
        push.push_records, session_factory, settings, principal.profile, batch
    )
