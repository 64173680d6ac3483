"""The production app plus the purchase route and CORS."""

from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from app.config import Settings
from app.mail import Mailer
from app.main import create_app
from dev import purchase


def create_dev_app(settings: Settings, mailer: Mailer) -> ASGIApp:
    app = create_app(settings, mailer)
    app.include_router(purchase.router)
    # Wrapping the whole app puts the CORS headers on 500 responses too.
    return CORSMiddleware(
        app,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
