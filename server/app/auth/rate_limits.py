"""Sliding-window rate limits, counted from rows in PostgreSQL.

Each check takes an advisory lock that lasts until the transaction ends, so the check and the
caller's writes are atomic across instances. The email lock always precedes the network lock.
"""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from app.auth.models import FailedAttempt, LoginCode
from app.errors import RateLimitedError

CODE_WINDOW = timedelta(hours=1)
FAILURE_WINDOW = timedelta(hours=24)


@dataclass(frozen=True)
class RateLimit:
    max_count: int
    window: timedelta
    key_column: InstrumentedAttribute[bytes]
    time_column: InstrumentedAttribute[datetime]


CODE_INTERVAL = RateLimit(1, timedelta(seconds=30), LoginCode.email_digest, LoginCode.created_at)
CODES_PER_EMAIL = RateLimit(5, CODE_WINDOW, LoginCode.email_digest, LoginCode.created_at)
CODES_PER_NETWORK = RateLimit(100, CODE_WINDOW, LoginCode.network_digest, LoginCode.created_at)
FAILURES_PER_EMAIL = RateLimit(
    10, FAILURE_WINDOW, FailedAttempt.email_digest, FailedAttempt.created_at
)


def enforce_request_limits(
    session: Session, email_digest: bytes, network_digest: bytes, now: datetime
) -> None:
    """Raise RateLimitedError with the longest delay of all the limits on sending a code."""
    _acquire_lock(session, email_digest)
    _acquire_lock(session, network_digest)
    delay_seconds = max(
        _get_delay_seconds(session, CODE_INTERVAL, email_digest, now),
        _get_delay_seconds(session, CODES_PER_EMAIL, email_digest, now),
        _get_delay_seconds(session, CODES_PER_NETWORK, network_digest, now),
        # A new code would be unusable until this limit ends.
        _get_delay_seconds(session, FAILURES_PER_EMAIL, email_digest, now),
    )
    if delay_seconds:
        raise RateLimitedError(delay_seconds)


def enforce_attempt_limit(session: Session, email_digest: bytes, now: datetime) -> None:
    """Raise RateLimitedError if the address has too many recent failed attempts."""
    _acquire_lock(session, email_digest)
    delay_seconds = _get_delay_seconds(session, FAILURES_PER_EMAIL, email_digest, now)
    if delay_seconds:
        raise RateLimitedError(delay_seconds)


def _acquire_lock(session: Session, digest: bytes) -> None:
    lock_id = int.from_bytes(digest[:8], signed=True)
    session.execute(select(func.pg_advisory_xact_lock(lock_id)))


def _get_delay_seconds(session: Session, limit: RateLimit, key: bytes, now: datetime) -> int:
    """Return the seconds until fewer than `limit.max_count` rows are in the window, or 0."""
    limiting_time = session.scalar(
        select(limit.time_column)
        .where(limit.key_column == key, limit.time_column > now - limit.window)
        .order_by(limit.time_column.desc())
        .offset(limit.max_count - 1)
        .limit(1)
    )
    if limiting_time is None:
        return 0
    # A request that waited for the lock can see a row that is newer than its own `now`.
    age = max(now - limiting_time, timedelta(0))
    return math.ceil((limit.window - age).total_seconds())
