import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import anyio
from fastapi import FastAPI
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from app import api
from app.centers.site import mount_center_site
from app.config import Settings
from app.database import create_database_engine, create_session_factory
from app.errors import register_error_handlers
from app.jobs.queue import CeleryJobQueue, JobQueue
from app.live_updates.listener import ChangeListener
from app.serving import FASTAPI_OPTIONS


def create_app(settings: Settings | None = None, job_queue: JobQueue | None = None) -> FastAPI:
    """Build the application. Without `settings`, they are read from the environment."""
    settings = settings or Settings()
    engine = create_database_engine(settings)
    change_listener = ChangeListener(settings.database_url)

    @asynccontextmanager
    async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
        listener_task = asyncio.create_task(change_listener.run())
        yield
        listener_task.cancel()
        await asyncio.wait([listener_task])
        engine.dispose()

    app = FastAPI(lifespan=manage_lifespan, **FASTAPI_OPTIONS)
    app.state.settings = settings
    app.state.session_factory = create_session_factory(engine)
    app.state.job_queue = job_queue or CeleryJobQueue(settings)
    app.state.change_listener = change_listener
    # Decoding a 25-megapixel image takes up to 400 MB, so a process decodes one upload at a time.
    app.state.decode_limiter = anyio.CapacityLimiter(1)
    app.add_middleware(ProxyHeadersMiddleware, trusted_hosts=settings.trusted_proxies)
    register_error_handlers(app)
    app.include_router(api.router)
    mount_center_site(app)
    return app
