"""Tells every server instance that an account changed, through LISTEN/NOTIFY."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg
from sqlalchemy import Engine, func, select
from sqlalchemy.orm import Session

from app.database import CONNECTION_OPTIONS

logger = logging.getLogger(__name__)

CHANNEL = "account_changed"
MIN_RECONNECT_DELAY_SECONDS = 0.1
MAX_RECONNECT_DELAY_SECONDS = 5.0


def notify_account_changed(session: Session, account_id: UUID) -> None:
    """Queue a notification, which PostgreSQL delivers if and when `session` commits."""
    session.execute(select(func.pg_notify(CHANNEL, str(account_id))))


class AccountChangeListener:
    """Shares one LISTEN connection among all the subscribers of this process."""

    def __init__(self, engine: Engine) -> None:
        _, parameters = engine.dialect.create_connect_args(engine.url)
        self._connection_parameters = {**parameters, **CONNECTION_OPTIONS}
        self._events_by_account_id: dict[str, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe(self, account_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the account may have changed."""
        event = asyncio.Event()
        events = self._events_by_account_id.setdefault(str(account_id), set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_account_id[str(account_id)]

    async def dispatch_notifications(self) -> None:
        """Run until cancelled, reconnecting with exponential backoff."""
        delay_seconds = MIN_RECONNECT_DELAY_SECONDS
        while True:
            try:
                async with await psycopg.AsyncConnection.connect(
                    autocommit=True, **self._connection_parameters
                ) as connection:
                    await connection.execute(f"LISTEN {CHANNEL}")
                    delay_seconds = MIN_RECONNECT_DELAY_SECONDS
                    # Notifications sent while disconnected are lost, so everyone reads again.
                    for account_id in self._events_by_account_id:
                        self._set_events(account_id)
                    async for notification in connection.notifies():
                        self._set_events(notification.payload)
            except psycopg.Error as error:
                logger.warning("LISTEN failed, reconnecting in %.1f s: %s", delay_seconds, error)
            await asyncio.sleep(delay_seconds)
            delay_seconds = min(delay_seconds * 2, MAX_RECONNECT_DELAY_SECONDS)

    def _set_events(self, account_id: str) -> None:
        for event in self._events_by_account_id.get(account_id, ()):
            event.set()
