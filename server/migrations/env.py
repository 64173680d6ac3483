"""Alembic's environment. The database is DATABASE_URL unless the caller passes another."""

from importlib import import_module

from alembic import context
from sqlalchemy import NullPool, create_engine

from app.config import DatabaseSettings
from app.database import Base

# Importing a models module registers its tables in Base.metadata.
for module_name in ("app.auth.models", "app.entitlements.models"):
    import_module(module_name)

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, compare_server_default=True)
    with context.begin_transaction():
        context.run_migrations()
