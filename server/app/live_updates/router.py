import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from functools import partial

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from app.auth.tokens import Principal, authenticate_token
from app.dependencies import SessionFactoryDependency, SettingsDependency
from app.errors import UnauthorizedError
from app.live_updates.listener import ChangeListener
from app.schemas import ApiModel

router = APIRouter()

AUTHENTICATION_TIMEOUT_SECONDS = 10
CLOSE_CODE_UNAUTHORIZED = 4401


class AuthenticationMessage(ApiModel):
    token: str


async def receive_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    try:
        return AuthenticationMessage.model_validate_json(message.get("text") or "").token
    except ValidationError:
        raise UnauthorizedError from None


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        continue
    raise WebSocketDisconnect


async def send_changes(
    websocket: WebSocket, authenticate: Callable[[], Awaitable[Principal]]
) -> None:
    listener: ChangeListener = websocket.app.state.change_listener
    principal = await authenticate()
    with listener.subscribe(principal.profile.id) as change_event:
        while True:
            await websocket.send_json({"type": "changed"})
            await change_event.wait()
            change_event.clear()
            # Revocation also notifies the profile, so a revoked device is disconnected here.
            await authenticate()


@router.websocket("/live")
async def stream_changes(
    websocket: WebSocket, session_factory: SessionFactoryDependency, settings: SettingsDependency
) -> None:
    await websocket.accept()
    close_code = None
    try:
        token = await receive_token(websocket)
        authenticate = partial(
            run_in_threadpool, authenticate_token, session_factory, settings, token
        )
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(wait_for_disconnect, websocket)
            task_group.start_soon(send_changes, websocket, authenticate)
    except* UnauthorizedError:
        close_code = CLOSE_CODE_UNAUTHORIZED
    except* (TimeoutError, SQLAlchemyError):
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except* WebSocketDisconnect:
        close_code = None
    if close_code is not None:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)
