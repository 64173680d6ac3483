"""The app factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import anyio
from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles
from sqlalchemy.orm import sessionmaker

from app import health
from app.auth import router as auth
from app.body_limit import BodyLimitMiddleware
from app.config import Settings
from app.context import Clock, Context, get_utc_time
from app.database import create_database_engine
from app.entitlements import live
from app.entitlements import router as entitlements
from app.error_responses import describe_errors, register_error_handlers
from app.jobs import create_scheduler
from app.mail import Mailer
from app.notifications import AccountChangeListener
from app.pages import router as pages
from app.pages.rendering import STATIC_DIRECTORY


def create_app(
    settings: Settings, mailer: Mailer, get_current_time: Clock = get_utc_time
) -> FastAPI:
    engine = create_database_engine(settings.database_url)
    context = Context(settings, sessionmaker(engine), mailer, get_current_time)
    listener = AccountChangeListener(engine)

    @asynccontextmanager
    async def run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
        scheduler = create_scheduler(context)
        scheduler.start()
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(listener.dispatch_notifications)
            yield
            task_group.cancel_scope.cancel()
        scheduler.shutdown()
        engine.dispose()

    app = FastAPI(
        title="Underfoot API",
        version="1.0.0",
        openapi_url=None,
        redirect_slashes=False,
        responses=describe_errors(404, 405, 413, 500, 503),
        lifespan=run_background_tasks,
    )
    app.state.context = context
    app.state.listener = listener
    app.add_middleware(BodyLimitMiddleware)
    register_error_handlers(app)
    for router in (auth.router, entitlements.router, live.router, health.router, pages.router):
        app.include_router(router)
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    return app
