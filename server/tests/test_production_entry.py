"""Runs python -m app against PostgreSQL and an SMTP server with STARTTLS."""

import ast

import pytest

from app.auth.digests import calculate_network_digest
from app.auth.models import LoginCode
from tests.support.api import EMAIL, create_headers, create_wrong_code, get_error
from tests.support.fakes import extract_code
from tests.support.live import connect_live, receive_close_code, receive_entitlement
from tests.support.processes import SERVER_DIRECTORY, run_module, run_server
from tests.support.smtp_server import run_smtp_server, write_certificate


@pytest.fixture
def smtp_server(tmp_path):
    with run_smtp_server("starttls", write_certificate(tmp_path / "smtp.pem")) as server:
        yield server


@pytest.fixture
def environment(settings, smtp_server):
    return {
        "DATABASE_URL": settings.database_url.render_as_string(hide_password=False),
        "SIGNING_SECRET": settings.signing_secret.get_secret_value(),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_FROM": "hello@example.com",
        "SSL_CERT_FILE": str(smtp_server.certificate_path),
    }


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "server.log"


@pytest.mark.parametrize("name", ["DATABASE_URL", "SIGNING_SECRET", "SMTP_HOST", "SMTP_FROM"])
def test_refuses_to_start_without_a_required_setting(environment, name):
    exit_code, output = run_module("app", environment | {name: ""})

    assert (exit_code, output) == (1, f"Invalid configuration:\n  {name}: Field required\n")


def test_refuses_a_weak_secret_without_printing_it(environment):
    exit_code, output = run_module("app", environment | {"SIGNING_SECRET": "hunter2"})

    assert (exit_code, "SIGNING_SECRET" in output, "hunter2" in output) == (1, True, False)


def test_logs_neither_code_nor_token_during_a_full_session(environment, smtp_server, log_path):
    with run_server("app", environment, log_path) as client:
        client.post("/auth/request-code", json={"email": EMAIL})
        code = extract_code(smtp_server.deliveries[0].message.get_content())
        client.post("/auth/verify", json={"email": EMAIL, "code": create_wrong_code(code)})
        token = client.post("/auth/verify", json={"email": EMAIL, "code": code}).json()["token"]
        with connect_live(client.base_url.port, token) as websocket:
            receive_entitlement(websocket)
        client.delete("/account", headers=create_headers(token)).raise_for_status()

    log = log_path.read_text()
    assert "DELETE /account" in log
    assert [value for value in (code, token, EMAIL) if value in log] == []


def test_refuses_a_chunked_body_over_16_kb(environment, log_path):
    with run_server("app", environment, log_path) as client:
        response = client.post("/auth/verify", content=iter([b" " * 1024] * 17))

    assert get_error(response) == (413, "payload_too_large")


def test_refuses_a_websocket_message_over_16_kb(environment, log_path):
    with (
        run_server("app", environment, log_path) as client,
        connect_live(client.base_url.port, "a" * 16_385) as websocket,
    ):
        assert receive_close_code(websocket) == 1009


@pytest.mark.parametrize(
    ("trusted_proxy", "expected_ip"), [("127.0.0.1", "198.51.100.7"), ("192.0.2.1", "127.0.0.1")]
)
def test_takes_the_forwarded_ip_only_from_a_trusted_proxy(
    environment, log_path, settings, database, trusted_proxy, expected_ip
):
    with run_server(
        "app", environment | {"FORWARDED_ALLOW_IPS": trusted_proxy}, log_path
    ) as client:
        headers = {"X-Forwarded-For": "198.51.100.7"}
        client.post("/auth/request-code", json={"email": EMAIL}, headers=headers)

    expected_digest = calculate_network_digest(settings, expected_ip)
    assert database.get_values(LoginCode.network_digest) == [expected_digest]


def test_production_app_has_no_dev_route(api, client):
    headers = create_headers(api.sign_in())

    response = client.post("/dev/purchase", json={"planId": "yearly"}, headers=headers)

    assert get_error(response) == (404, "not_found")


def test_production_app_sends_no_cors_header(client):
    response = client.get("/health", headers={"Origin": "http://localhost:8081"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_production_code_imports_no_development_package():
    package_names = set()
    for path in (SERVER_DIRECTORY / "app").rglob("*.py"):
        for node in ast.walk(ast.parse(path.read_text())):
            if isinstance(node, ast.ImportFrom):
                package_names.add(node.module.partition(".")[0])
            elif isinstance(node, ast.Import):
                package_names.update(alias.name.partition(".")[0] for alias in node.names)

    assert package_names & {"app", "benchmarks", "dev", "tests"} == {"app"}
