from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from anyio import to_thread
from fastapi import APIRouter, Path, Query, Request, Response
from fastapi.concurrency import run_in_threadpool
from starlette.datastructures import UploadFile

from app.auth.dependencies import PrincipalDependency
from app.dependencies import SessionFactoryDependency, SettingsDependency
from app.errors import InvalidRequestError
from app.media import deletion, service
from app.media.formats import MAX_MEDIA_BYTES, sanitize_media

router = APIRouter(prefix="/media", tags=["media"])

MediaId = Annotated[UUID, Path(alias="id")]
StudentId = Annotated[UUID, Query(alias="studentId")]

MULTIPART_OVERHEAD_BYTES = 16 * 1024
BINARY_SCHEMA = {"type": "string", "format": "binary"}
# Declared by hand, because FastAPI would read a declared form before checking the token.
UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "required": ["file"],
                "properties": {"file": BINARY_SCHEMA},
            }
        }
    },
}


@router.put(
    "/{id}",
    status_code=HTTPStatus.NO_CONTENT,
    max_body_size=MAX_MEDIA_BYTES + MULTIPART_OVERHEAD_BYTES,
    openapi_extra={"requestBody": UPLOAD_REQUEST_BODY},
)
async def upload_media(
    request: Request,
    media_id: MediaId,
    student_id: StudentId,
    consent_epoch: Annotated[int, Query(alias="consentEpoch", ge=0)],
    principal: PrincipalDependency,
    session_factory: SessionFactoryDependency,
    settings: SettingsDependency,
) -> None:
    """403 without consent or with a stale epoch; 413 past 10 MB or 25 megapixels; 415 unless the
    content is JPEG, PNG, WebP or AAC."""
    upload = service.Upload(principal.profile, student_id, media_id, consent_epoch)
    await run_in_threadpool(service.authorize_upload, session_factory, upload)
    async with request.form(max_files=1, max_fields=10) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise InvalidRequestError("The multipart field `file` must be a file")
        content, content_type = await to_thread.run_sync(
            lambda: sanitize_media(file.file.read()), limiter=request.app.state.decode_limiter
        )
    await service.store_upload(session_factory, settings, upload, content, content_type)


@router.get(
    "/{id}",
    response_class=Response,
    responses={HTTPStatus.OK.value: {"content": {"*/*": {"schema": BINARY_SCHEMA}}}},
)
def download_media(
    media_id: MediaId,
    student_id: StudentId,
    principal: PrincipalDependency,
    session_factory: SessionFactoryDependency,
    settings: SettingsDependency,
) -> Response:
    content, content_type = service.get_media_file(
        session_factory, settings, principal.profile, student_id, media_id
    )
    headers = {"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"}
    return Response(content, media_type=content_type, headers=headers)


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT)
def delete_media(
    media_id: MediaId,
    student_id: StudentId,
    principal: PrincipalDependency,
    session_factory: SessionFactoryDependency,
    settings: SettingsDependency,
) -> None:
    """409 while a record refers to the media. Succeeds also if the media does not exist."""
    deletion.delete_media_file(session_factory, settings, principal.profile, student_id, media_id)
