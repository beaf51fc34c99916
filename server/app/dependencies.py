"""Accessors for the objects that `create_app` builds.

Routes receive a session factory instead of a session: each opens its own transaction, so it
commits before the response and holds no connection while it waits for a thread or for I/O.
The accessors are coroutines so that FastAPI does not dispatch them to its thread pool.
"""

from typing import Annotated, cast

from fastapi import Depends
from fastapi.requests import HTTPConnection

from app.config import Settings
from app.database import SessionFactory


async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.app.state.settings)


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    return cast(SessionFactory, connection.app.state.session_factory)


SettingsDependency = Annotated[Settings, Depends(get_settings)]
SessionFactoryDependency = Annotated[SessionFactory, Depends(get_session_factory)]
