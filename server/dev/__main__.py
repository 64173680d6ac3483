"""The development entry point: python -m dev."""

import sys

from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from app.config import format_settings_error
from app.serving import serve_app
from dev.databases import create_database_if_missing, format_database_error, migrate_database
from dev.mailer import create_dev_mailer
from dev.main import create_dev_app
from dev.settings import DevSettings


def main() -> None:
    try:
        settings = DevSettings()
        mailer = create_dev_mailer()
        create_database_if_missing(settings.database_url)
        migrate_database(settings.database_url)
    except ValidationError as error:
        sys.exit(format_settings_error(error))
    except DBAPIError as error:
        sys.exit(format_database_error(error))
    serve_app(create_dev_app(settings, mailer), settings)


if __name__ == "__main__":
    main()
