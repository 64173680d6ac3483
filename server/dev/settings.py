"""Settings with defaults for a developer's machine."""

from pydantic import SecretStr
from sqlalchemy import URL, make_url

from app.config import Settings


class DevSettings(Settings):
    # Without a host or user, libpq uses the local Unix socket and the current OS user.
    database_url: URL = make_url("postgresql:///underfoot_dev")
    # A constant keeps tokens valid across restarts of the dev server.
    signing_secret: SecretStr = SecretStr("underfoot-development-only-signing-secret")
