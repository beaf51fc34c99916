"""Creates and drops the databases of the dev server, the tests and the benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from app.database import CONNECT_TIMEOUT_SECONDS, migrate_database

DEFAULT_DATABASE_URL = "postgresql://postgres@localhost:5432/harukong_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    maintenance_url = replace_database_name(database_url, "postgres")
    return psycopg.connect(
        maintenance_url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    )


def prepare_database(database_url: str) -> None:
    """Create the database if it does not exist, and migrate it."""
    name = make_url(database_url).database
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))
    migrate_database(database_url)


def drop_database(database_url: str) -> None:
    name = sql.Identifier(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server that DATABASE_URL names."""
    database_url = replace_database_name(get_database_url(), f"{name_prefix}_{uuid4().hex}")
    prepare_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)
