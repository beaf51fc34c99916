from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.config import Settings
from app.database import create_database_engine, create_session_factory
from app.main import create_app
from dev.server import fixtures, jobs

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def create_dev_app(settings: Settings, public_url: str = "http://localhost:8000") -> FastAPI:
    """The production application with inline jobs, CORS for the preview and the fixture routes."""
    job_session_factory = create_session_factory(create_database_engine(settings))
    app = create_app(settings, jobs.InlineJobQueue(settings, job_session_factory, public_url))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    app.include_router(fixtures.router)
    app.include_router(jobs.router)
    return app
