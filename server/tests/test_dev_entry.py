from datetime import datetime, timedelta

import pytest
from fastapi.testclient import TestClient

from app.mail import SmtpMailer
from dev.databases import create_temporary_database, drop_database
from dev.mailer import create_dev_mailer
from dev.main import create_dev_app
from tests.support.api import EMAIL, create_headers, get_error
from tests.support.fakes import extract_code
from tests.support.processes import run_module, run_server

PREVIEW_ORIGIN = {"Origin": "http://localhost:8081"}


@pytest.fixture
def dev_client(settings, mailer):
    with TestClient(create_dev_app(settings, mailer)) as client:
        yield client


@pytest.fixture
def missing_database_url(server_url):
    """The URL of a database that does not exist, and is dropped after the test creates it."""
    with create_temporary_database(server_url, "underfoot_test") as url:
        drop_database(url)
        yield url.render_as_string(hide_password=False)


def purchase_plan(client, token, plan_id):
    return client.post("/dev/purchase", json={"planId": plan_id}, headers=create_headers(token))


def test_signs_in_with_the_printed_code_on_a_missing_database(missing_database_url, tmp_path):
    log_path = tmp_path / "server.log"
    with run_server("dev", {"DATABASE_URL": missing_database_url}, log_path) as client:
        client.post("/auth/request-code", json={"email": EMAIL})
        code = extract_code(log_path.read_text().partition(f"Mail to {EMAIL}")[2])

        response = client.post("/auth/verify", json={"email": EMAIL, "code": code})

    assert response.status_code == 200


def test_explains_an_unreachable_database_without_a_traceback(tmp_path):
    exit_code, output = run_module("dev", {"DATABASE_URL": f"postgresql:///name?host={tmp_path}"})

    assert (exit_code, "set DATABASE_URL" in output, "Traceback" in output) == (1, True, False)


def test_explains_how_to_create_a_missing_role(server_url):
    url = server_url.set(username="underfoot_missing_role").render_as_string(hide_password=False)

    _, output = run_module("dev", {"DATABASE_URL": url})

    assert "createuser" in output


def test_uses_smtp_when_it_is_configured(monkeypatch):
    monkeypatch.setenv("SMTP_HOST", "127.0.0.1")
    monkeypatch.setenv("SMTP_FROM", "hello@example.com")

    assert isinstance(create_dev_mailer(), SmtpMailer)


@pytest.mark.parametrize(("plan_id", "expected_day_count"), [("monthly", 30), ("yearly", 365)])
def test_purchase_grants_the_plan(api, dev_client, clock, plan_id, expected_day_count):
    body = purchase_plan(dev_client, api.sign_in(), plan_id).json()

    duration = datetime.fromisoformat(body["expiresAt"]) - clock.now
    assert (body["plan"], round(duration / timedelta(days=1))) == (plan_id, expected_day_count)


def test_purchase_rejects_an_unknown_plan(api, dev_client):
    assert get_error(purchase_plan(dev_client, api.sign_in(), "free")) == (422, "invalid_request")


def test_purchase_requires_a_valid_token(dev_client):
    assert get_error(purchase_plan(dev_client, "not-a-token", "yearly")) == (401, "unauthorized")


def test_allows_the_preview_to_send_a_bearer_token(dev_client):
    preflight_headers = {
        "Access-Control-Request-Method": "DELETE",
        "Access-Control-Request-Headers": "authorization",
    }

    response = dev_client.options("/account", headers=PREVIEW_ORIGIN | preflight_headers)

    assert response.headers["Access-Control-Allow-Headers"] == "authorization"


def test_exposes_retry_after_to_the_preview(dev_client):
    response = dev_client.get("/health", headers=PREVIEW_ORIGIN)

    assert response.headers["Access-Control-Expose-Headers"] == "Retry-After"
