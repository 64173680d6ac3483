"""Runs an app under uvicorn."""

import logging

import uvicorn
from starlette.types import ASGIApp

from app.body_limit import MAX_BODY_BYTES
from app.config import Settings


def serve_app(app: ASGIApp, settings: Settings) -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    uvicorn.run(
        app,
        host=settings.host,
        port=settings.port,
        ws_max_size=MAX_BODY_BYTES,
        server_header=False,
        timeout_graceful_shutdown=10,
    )
