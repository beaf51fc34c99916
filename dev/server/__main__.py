"""The dev server. From the repository root: `PYTHONPATH=server python -m dev.server`."""

import shutil
import signal
import sys
from pathlib import Path
from typing import Annotated

import psycopg
import typer
import uvicorn
from sqlalchemy import make_url

from app.serving import UVICORN_OPTIONS
from dev.server import databases
from dev.server.application import create_dev_app
from dev.server.records import get_local_date
from dev.server.seed import seed_database
from dev.server.settings import DEFAULT_PREVIEW_URL, create_dev_settings

MEDIA_ROOT = Path(__file__).parent.parent / ".data" / "media"


def run_dev_server(
    host: str = "127.0.0.1",
    port: int = 8000,
    preview_url: Annotated[str, typer.Option(envvar="PREVIEW_URL")] = DEFAULT_PREVIEW_URL,
    seed: Annotated[bool, typer.Option(help="Create the center of accounts.json.")] = True,
    drop_database: Annotated[
        bool, typer.Option(help="Delete the database and its media on exit.")
    ] = False,
) -> None:
    """Create, migrate and seed the database at DATABASE_URL, then serve the API."""
    database_url = databases.get_database_url()
    url = make_url(database_url)
    try:
        databases.prepare_database(database_url)
    except psycopg.OperationalError:
        sys.exit(f"Cannot connect to PostgreSQL at {url}. Start it, or set DATABASE_URL.")

    settings = create_dev_settings(database_url, MEDIA_ROOT / url.database, preview_url)
    # Uvicorn re-raises SIGTERM after its shutdown; the default action would skip the cleanup.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    try:
        app = create_dev_app(settings, f"http://localhost:{port}")
        if seed:
            seed_database(app.state.session_factory, settings, get_local_date())
        uvicorn.run(app, host=host, port=port, **UVICORN_OPTIONS)
    finally:
        if drop_database:
            databases.drop_database(database_url)
            shutil.rmtree(settings.media_directory, ignore_errors=True)


typer.run(run_dev_server)
