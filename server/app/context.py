"""The dependencies that the app factory hands to every service."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime

from sqlalchemy.orm import Session, sessionmaker

from app.config import Settings
from app.mail import Mailer

Clock = Callable[[], datetime]


def get_utc_time() -> datetime:
    return datetime.now(UTC)


@dataclass(frozen=True)
class Context:
    settings: Settings
    session_factory: sessionmaker[Session]
    mailer: Mailer
    get_current_time: Clock
