"""The production entry point: python -m app."""

import sys

from pydantic import ValidationError

from app.config import Settings, SmtpSettings, format_settings_error
from app.mail import SmtpMailer
from app.main import create_app
from app.serving import serve_app


def main() -> None:
    try:
        settings = Settings()
        smtp_settings = SmtpSettings()
    except ValidationError as error:
        sys.exit(format_settings_error(error))
    serve_app(create_app(settings, SmtpMailer(smtp_settings)), settings)


if __name__ == "__main__":
    main()
