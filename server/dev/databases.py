"""Creates, migrates and drops databases for the dev entry, the tests and the benchmark."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, Connection, NullPool, create_engine, text
from sqlalchemy.exc import DBAPIError

from app.database import CONNECTION_OPTIONS

PYPROJECT_PATH = Path(__file__).parent.parent / "pyproject.toml"


@contextmanager
def connect_to_server(database_url: URL) -> Iterator[Connection]:
    """Connect to the maintenance database on the server of `database_url`."""
    engine = create_engine(
        database_url.set(database="postgres"),
        connect_args=CONNECTION_OPTIONS,
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
    )
    with engine.connect() as connection:
        yield connection


def create_database_if_missing(database_url: URL) -> None:
    with connect_to_server(database_url) as connection:
        # As in libpq, a URL without a database names the database of its user.
        name = database_url.database or connection.execute(text("SELECT user")).scalar_one()
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")


def create_alembic_config(database_url: URL) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: URL) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(server_url: URL, name_prefix: str) -> Iterator[URL]:
    """Yield the URL of a new, empty database on the server of `server_url`, then drop it."""
    name = f"{name_prefix}_{secrets.token_hex(4)}"
    database_url = server_url.set(database=name)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with connect_to_server(server_url) as connection:
            connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")


def format_database_error(error: DBAPIError) -> str:
    return (
        f"Cannot use PostgreSQL: {error.orig}\n"
        "Start PostgreSQL, or set DATABASE_URL to a server where you may create databases:\n"
        "  export DATABASE_URL=postgresql://user:password@localhost:5432/underfoot_dev"
    )
