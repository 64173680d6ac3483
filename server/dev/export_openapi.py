"""Writes the production API's openapi.json without a database: python -m dev.export_openapi."""

import json
from pathlib import Path

from app.main import create_app
from dev.mailer import ConsoleMailer
from dev.settings import DevSettings

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi() -> str:
    document = create_app(DevSettings(), ConsoleMailer()).openapi()
    return json.dumps(document, indent=2, sort_keys=True) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
