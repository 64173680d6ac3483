import pytest
from pydantic import ValidationError

from app.config import DatabaseSettings, Settings, SmtpSettings


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_accepts_the_usual_postgresql_schemes(scheme, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", f"{scheme}://ada:p%40ss@db.example.com/underfoot")

    url = DatabaseSettings().database_url

    assert (url.drivername, url.password) == ("postgresql+psycopg", "p@ss")


@pytest.mark.parametrize("url", ["sqlite:///a.db", "underfoot", "postgresql://host:port/name"])
def test_rejects_other_database_urls(url):
    with pytest.raises(ValidationError, match="database_url"):
        DatabaseSettings(database_url=url)


@pytest.mark.parametrize("secret", ["", "0123456789abcdef0123456789abcde", "password" * 8])
def test_rejects_a_weak_signing_secret(secret):
    with pytest.raises(ValidationError, match="at least 32 characters"):
        Settings(database_url="postgresql:///underfoot", signing_secret=secret)


def test_smtp_defaults_to_starttls():
    settings = SmtpSettings(smtp_host="mail.example.com", smtp_from="hello@example.com")

    assert settings.smtp_security == "starttls"


@pytest.mark.parametrize(
    ("values", "expected_message"),
    [
        ({"smtp_from": "Underfoot"}, "must be an address"),
        ({"smtp_from": "hello@example.com\n"}, "must be an address"),
        ({"smtp_security": "off"}, "smtp_security"),
        ({"smtp_port": 0}, "smtp_port"),
        ({"smtp_username": "ada"}, "must be set together"),
    ],
)
def test_rejects_invalid_smtp_settings(values, expected_message):
    valid_values = {"smtp_host": "mail.example.com", "smtp_from": "hello@example.com"}

    with pytest.raises(ValidationError, match=expected_message):
        SmtpSettings(**valid_values | values)
