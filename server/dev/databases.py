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
SETUP_INSTRUCTIONS = """\
PostgreSQL must be running, with a role for you that may create databases. On Linux:
  sudo service postgresql start
  sudo -u postgres createuser "$USER"   # unless the role exists
  sudo -u postgres psql -c "ALTER ROLE \\"$USER\\" CREATEDB"
To use another server or role, set DATABASE_URL:
  export DATABASE_URL=postgresql://user:password@localhost:5432/underfoot_dev"""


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


def terminate_connections(database_url: URL, query_pattern: str = "%") -> int:
    """Terminate the database's clients whose latest query is LIKE `query_pattern`; count them."""
    query = text(
        "SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity"
        " WHERE datname = :name AND backend_type = 'client backend' AND query LIKE :pattern"
    )
    with connect_to_server(database_url) as connection:
        parameters = {"name": database_url.database, "pattern": query_pattern}
        return int(connection.scalar(query, parameters))


def drop_database(database_url: URL) -> None:
    # WITH (FORCE) would need a superuser whenever an autovacuum worker is connected.
    terminate_connections(database_url)
    with connect_to_server(database_url) as connection:
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {database_url.database}")


@contextmanager
def create_temporary_database(server_url: URL, name_prefix: str) -> Iterator[URL]:
    """Yield the URL of a new, empty database on the server of `server_url`, then drop it."""
    database_url = server_url.set(database=f"{name_prefix}_{secrets.token_hex(4)}")
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


def format_database_error(error: DBAPIError) -> str:
    return f"Cannot use PostgreSQL: {str(error.orig).strip()}\n\n{SETUP_INSTRUCTIONS}"
