from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect

from app.database import Base
from dev.databases import create_alembic_config, create_temporary_database, migrate_database


def test_migrations_match_the_models(database):
    with database.engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, Base.metadata) == []


def test_downgrade_removes_every_table(server_url):
    with create_temporary_database(server_url, "underfoot_test") as url:
        migrate_database(url)

        command.downgrade(create_alembic_config(url), "base")

        assert inspect(create_engine(url, poolclass=NullPool)).get_table_names() == [
            "alembic_version"
        ]
