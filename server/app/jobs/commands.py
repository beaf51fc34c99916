"""Operator commands for the background processes."""

import typer

from app.config import WorkerSettings
from app.jobs.worker import create_worker_app

commands = typer.Typer()


@commands.command("worker")
def run_worker(concurrency: int = 2) -> None:
    """Send queued mail and run scheduled jobs."""
    create_worker_app(WorkerSettings()).worker_main(
        ["worker", "--loglevel=INFO", f"--concurrency={concurrency}"]
    )


@commands.command("scheduler")
def run_scheduler() -> None:
    """Queue the hourly purge of expired tokens and deleted data. Run one per deployment."""
    # The schedule is a crontab, so the in-memory scheduler suffices and writes no state file.
    create_worker_app(WorkerSettings()).start(
        ["beat", "--loglevel=INFO", "--scheduler=celery.beat:Scheduler"]
    )
