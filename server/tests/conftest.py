"""Fixtures. Each run has its own migrated database, emptied before each test that uses it.

Tests commit for real, since locks and notifications act across connections.
"""

from contextlib import ExitStack

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import NullPool, create_engine
from sqlalchemy.exc import DBAPIError

from app.config import Settings, SmtpSettings
from app.main import create_app
from dev.databases import create_temporary_database, format_database_error, migrate_database
from dev.settings import DevSettings
from tests.support.api import Api
from tests.support.database import Database
from tests.support.fakes import FakeClock, FakeMailer
from tests.support.live import serve_in_thread


@pytest.fixture(scope="session")
def server_url():
    """Stop the run with one message, instead of an error per test, if PostgreSQL is not set up."""
    url = DevSettings().database_url
    try:
        with create_temporary_database(url, "underfoot_test"):
            return url
    except DBAPIError as error:
        pytest.exit(f"{format_database_error(error)}\n", returncode=1)


@pytest.fixture(scope="session")
def database_url(server_url):
    with create_temporary_database(server_url, "underfoot_test") as url:
        migrate_database(url)
        yield url


@pytest.fixture(autouse=True)
def clear_environment(server_url, monkeypatch):
    """Hide the developer's own settings. `server_url` has read DATABASE_URL by now."""
    for name in (*Settings.model_fields, *SmtpSettings.model_fields, "forwarded_allow_ips"):
        monkeypatch.delenv(name.upper(), raising=False)


@pytest.fixture
def database(database_url):
    database = Database(create_engine(database_url, poolclass=NullPool))
    database.delete_rows()
    return database


@pytest.fixture
def settings(database):
    return Settings(
        database_url=database.url, signing_secret="a-signing-secret-for-tests-0123456789"
    )


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def exit_stack():
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def create_instance(settings, mailer, clock):
    """Return a factory of apps that share only the database, the clock and the mailbox."""

    def create_instance(**overrides):
        return create_app(settings.model_copy(update=overrides), mailer, clock.get_current_time)

    return create_instance


@pytest.fixture
def start_api(create_instance, mailer, clock, exit_stack):
    def start_api(client_ip="192.0.2.1", **overrides):
        client = TestClient(
            create_instance(**overrides), client=(client_ip, 50000), raise_server_exceptions=False
        )
        return Api(exit_stack.enter_context(client), mailer, clock)

    return start_api


@pytest.fixture
def api(start_api):
    return start_api()


@pytest.fixture
def client(api):
    return api.client


@pytest.fixture
def context(client):
    return client.app.state.context


@pytest.fixture
def live_port(create_instance, exit_stack):
    """The port of a second instance, so that every pushed change crosses instances."""
    return exit_stack.enter_context(serve_in_thread(create_instance()))
