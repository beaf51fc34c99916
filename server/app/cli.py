"""Operator commands: `python -m app.cli --help`."""

from pathlib import Path

import typer
import uvicorn
from pydantic import ValidationError

from app.api import render_openapi_document
from app.centers.commands import commands as center_commands
from app.config import DatabaseSettings, Settings
from app.database import migrate_database
from app.jobs.commands import commands as job_commands
from app.serving import UVICORN_OPTIONS

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)
cli.add_typer(center_commands)
cli.add_typer(job_commands)


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Run the API with the settings in the environment."""
    # Fails here once, instead of in each worker.
    Settings()
    uvicorn.run(
        "app.main:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        **UVICORN_OPTIONS,
    )


@cli.command("migrate")
def run_migrations() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    migrate_database(DatabaseSettings().database_url)


@cli.command("write-openapi")
def write_openapi_document() -> None:
    """Regenerate openapi.json."""
    OPENAPI_PATH.write_text(render_openapi_document(), encoding="utf-8")


def run_cli() -> None:
    try:
        cli()
    except ValidationError as error:
        messages = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        raise SystemExit("\n".join(["Invalid environment variables:", *messages])) from None


if __name__ == "__main__":
    run_cli()
