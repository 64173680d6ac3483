import socket

import pytest

from app.config import SmtpSettings
from app.errors import MailUnavailableError
from app.mail import Mail, SmtpMailer
from tests.support.api import EMAIL
from tests.support.smtp_server import run_smtp_server, write_certificate

MAIL = Mail(EMAIL, "987654 is your code", "Enter 987654")
SENDER = "Underfoot <hello@example.com>"


def send_mail(port, security, **values):
    settings = SmtpSettings(
        smtp_host="127.0.0.1", smtp_port=port, smtp_security=security, smtp_from=SENDER, **values
    )
    SmtpMailer(settings).send_mail(MAIL)


@pytest.fixture
def trusted_certificate_path(tmp_path, monkeypatch):
    path = write_certificate(tmp_path / "trusted.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(path))
    return path


def test_delivers_the_message_without_tls_when_configured():
    with run_smtp_server() as server:
        send_mail(server.port, "none")

    [delivery] = server.deliveries
    assert delivery.recipients == [EMAIL]
    assert (delivery.message["From"], delivery.message["Subject"]) == (SENDER, MAIL.subject)
    assert delivery.message.get_content().strip() == MAIL.body


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_delivers_over_tls(security, trusted_certificate_path):
    with run_smtp_server(security, trusted_certificate_path) as server:
        send_mail(server.port, security)

    assert server.deliveries[0].is_encrypted


def test_logs_in_with_the_credentials(trusted_certificate_path):
    with run_smtp_server("starttls", trusted_certificate_path) as server:
        send_mail(server.port, "starttls", smtp_username="ada", smtp_password="secret")

    assert server.deliveries[0].credentials == ("ada", "secret")


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_refuses_an_untrusted_certificate(security, tmp_path, caplog):
    path = write_certificate(tmp_path / "untrusted.pem")

    with run_smtp_server(security, path) as server, pytest.raises(MailUnavailableError):
        send_mail(server.port, security)

    assert "SSLCertVerificationError" in caplog.text


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_refuses_a_trusted_certificate_of_another_host(security, tmp_path, monkeypatch):
    path = write_certificate(tmp_path / "other.pem", host="192.0.2.1")
    monkeypatch.setenv("SSL_CERT_FILE", str(path))

    with run_smtp_server(security, path) as server, pytest.raises(MailUnavailableError):
        send_mail(server.port, security)


def test_does_not_fall_back_to_plain_text_without_starttls():
    with run_smtp_server("none") as server, pytest.raises(MailUnavailableError):
        send_mail(server.port, "starttls")

    assert server.deliveries == []


@pytest.mark.parametrize("security", ["starttls", "tls", "none"])
def test_times_out_on_a_silent_server(security):
    with socket.create_server(("127.0.0.1", 0)) as listener, pytest.raises(MailUnavailableError):
        send_mail(listener.getsockname()[1], security, smtp_timeout_seconds=0.1)


def test_logs_a_rejection_without_the_quoted_code(caplog):
    with run_smtp_server(is_rejecting=True) as server, pytest.raises(MailUnavailableError):
        send_mail(server.port, "none")

    assert caplog.messages == ["SMTP delivery failed: SMTPDataError, reply code 554"]
