"""Direct access to the test database."""

from contextlib import contextmanager

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from app.auth.service import find_account_id
from app.database import Base
from app.entitlements.models import Plan
from app.entitlements.service import grant_entitlement, revoke_entitlement
from dev.databases import connect_to_server, terminate_connections
from tests.support.api import EMAIL


class Database:
    def __init__(self, engine):
        self.engine = engine
        self.url = engine.url

    def grant_entitlement(self, expires_at=None, plan=Plan.YEARLY, email=EMAIL):
        with Session(self.engine) as session, session.begin():
            grant_entitlement(session, find_account_id(session, email), plan, expires_at)

    def revoke_entitlement(self):
        with Session(self.engine) as session, session.begin():
            revoke_entitlement(session, find_account_id(session, EMAIL))

    def get_values(self, column):
        with self.engine.connect() as connection:
            return connection.scalars(select(column)).all()

    def count_rows(self, model):
        with self.engine.connect() as connection:
            return connection.scalar(select(func.count()).select_from(model))

    def dump_rows(self):
        with self.engine.connect() as connection:
            tables = Base.metadata.sorted_tables
            return [tuple(row) for table in tables for row in connection.execute(select(table))]

    def delete_rows(self):
        with self.engine.begin() as connection:
            for table in Base.metadata.sorted_tables:
                connection.execute(table.delete())

    @contextmanager
    def simulate_outage(self):
        statement = f"ALTER DATABASE {self.url.database} ALLOW_CONNECTIONS"
        with connect_to_server(self.url) as connection:
            connection.exec_driver_sql(f"{statement} false")
            try:
                terminate_connections(self.url)
                yield
            finally:
                connection.exec_driver_sql(f"{statement} true")
