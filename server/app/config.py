"""Validated settings, read from environment variables."""

from email.utils import parseaddr
from typing import Annotated, Literal, Self

from pydantic import Field, SecretStr, ValidationError, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
DATABASE_DRIVER = "postgresql+psycopg"

Port = Annotated[int, Field(ge=1, le=65535)]
Seconds = Annotated[float, Field(gt=0)]


class EnvironmentSettings(BaseSettings):
    # hide_input_in_errors keeps a rejected secret out of the startup log.
    model_config = SettingsConfigDict(
        env_ignore_empty=True, enable_decoding=False, hide_input_in_errors=True
    )


class DatabaseSettings(EnvironmentSettings):
    database_url: URL

    @field_validator("database_url", mode="plain")
    @classmethod
    def parse_database_url(cls, value: str | URL) -> URL:
        try:
            url = make_url(value)
        except (ArgumentError, ValueError):
            raise ValueError("must be a URL such as postgresql://user@host/database") from None
        if url.drivername not in ("postgres", "postgresql", DATABASE_DRIVER):
            raise ValueError(f"must use the postgresql scheme, got {url.drivername}")
        return url.set(drivername=DATABASE_DRIVER)


class Settings(DatabaseSettings):
    signing_secret: SecretStr
    host: str = "127.0.0.1"
    port: Port = 8000
    support_email: str | None = None
    job_interval_seconds: Seconds = 60
    live_auth_timeout_seconds: Seconds = 10

    @field_validator("signing_secret")
    @classmethod
    def validate_signing_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"must have at least {MIN_SECRET_LENGTH} characters, "
                f"{MIN_SECRET_DISTINCT_CHARACTERS} of them distinct"
            )
        return secret


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: Port = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_from: str
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_timeout_seconds: Seconds = 5

    @field_validator("smtp_from")
    @classmethod
    def validate_sender(cls, sender: str) -> str:
        local_part, _, domain = parseaddr(sender)[1].rpartition("@")
        if not (local_part and domain and sender.isprintable()):
            raise ValueError("must be an address such as Underfoot <hello@example.com>")
        return sender

    @model_validator(mode="after")
    def validate_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self


def format_settings_error(error: ValidationError) -> str:
    """Return one line per invalid environment variable, without its value."""
    lines = ["Invalid configuration:"]
    for detail in error.errors():
        prefix = "".join(f"{str(name).upper()}: " for name in detail["loc"])
        lines.append(f"  {prefix}{detail['msg'].removeprefix('Value error, ')}")
    return "\n".join(lines)
