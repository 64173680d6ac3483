"""The SQLAlchemy engine and the base class of the models."""

from datetime import datetime

from sqlalchemy import URL, DateTime, Engine, MetaData, Text, create_engine, exc
from sqlalchemy.orm import DeclarativeBase

# The keepalives detect a database host that disappeared without closing the socket.
CONNECTION_OPTIONS = {
    "connect_timeout": 5,
    "keepalives_idle": 30,
    "keepalives_interval": 10,
    "keepalives_count": 3,
    "tcp_user_timeout": 30_000,
}

# A lost or refused connection, and a connection pool that stayed exhausted.
DATABASE_UNAVAILABLE_ERRORS = (exc.OperationalError, exc.TimeoutError)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_name)s",
        }
    )
    # SQLAlchemy reads this mapping once and never mutates it.
    type_annotation_map = {datetime: DateTime(timezone=True), str: Text}  # noqa: RUF012


def create_database_engine(database_url: URL) -> Engine:
    """Create a lazily connecting engine that replaces dead connections on checkout."""
    return create_engine(
        database_url,
        connect_args=CONNECTION_OPTIONS,
        # The advisory locks rely on each statement seeing what the previous holder committed.
        isolation_level="READ COMMITTED",
        pool_pre_ping=True,
        pool_size=10,
        max_overflow=5,
        pool_timeout=5,
        hide_parameters=True,
    )
