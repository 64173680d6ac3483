"""Sends and redeems one-time codes. Nothing here depends on whether an account exists."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta

from passlib.hash import pbkdf2_sha256
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from app.auth.digests import calculate_digest, calculate_email_digest, calculate_network_digest
from app.auth.messages import CodePurpose, create_code_mail
from app.auth.models import FailedAttempt, LoginCode
from app.auth.rate_limits import (
    CODE_WINDOW,
    FAILURE_WINDOW,
    enforce_attempt_limit,
    enforce_request_limits,
)
from app.context import Context
from app.errors import InvalidCodeError, MailUnavailableError

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def send_code(context: Context, email: str, client_ip: str, purpose: CodePurpose) -> None:
    """Mail a new code to `email`. It supersedes that address's earlier codes."""
    now = context.get_current_time()
    code = generate_code()
    email_digest = calculate_email_digest(context.settings, email)
    network_digest = calculate_network_digest(context.settings, client_ip)

    # The row is committed first, so that no lock or connection is held during the SMTP exchange.
    with context.session_factory.begin() as session:
        enforce_request_limits(session, email_digest, network_digest, now)
        login_code = LoginCode(
            email_digest=email_digest,
            network_digest=network_digest,
            code_hash=pbkdf2_sha256.hash(calculate_digest(context.settings, purpose, email, code)),
            created_at=now,
        )
        session.add(login_code)
        session.flush()
        login_code_id = login_code.id

    try:
        context.mailer.send_mail(create_code_mail(email, code, purpose, CODE_LIFETIME))
    except MailUnavailableError:
        # Deleting the row restores the rate limits and makes the previous code the newest again.
        with context.session_factory.begin() as session:
            session.execute(delete(LoginCode).where(LoginCode.id == login_code_id))
        raise


@contextmanager
def redeem_code(context: Context, email: str, code: str, purpose: CodePurpose) -> Iterator[Session]:
    """Yield the transaction that uses up `code`. If the block fails, the code stays usable."""
    now = context.get_current_time()
    email_digest = calculate_email_digest(context.settings, email)
    code_digest = calculate_digest(context.settings, purpose, email, code)

    with context.session_factory() as session:
        enforce_attempt_limit(session, email_digest, now)
        login_code = _find_usable_code(session, email_digest, now)
        if login_code is None:
            raise InvalidCodeError

        if not pbkdf2_sha256.verify(code_digest, login_code.code_hash):
            login_code.failed_attempt_count += 1
            session.add(FailedAttempt(email_digest=email_digest, created_at=now))
            session.commit()
            raise InvalidCodeError

        login_code.is_used = True
        yield session
        session.commit()


def purge_old_codes(context: Context) -> None:
    """Delete the codes and failed attempts that no rate limit counts any more."""
    now = context.get_current_time()
    with context.session_factory.begin() as session:
        session.execute(delete(LoginCode).where(LoginCode.created_at <= now - CODE_WINDOW))
        session.execute(
            delete(FailedAttempt).where(FailedAttempt.created_at <= now - FAILURE_WINDOW)
        )


def _find_usable_code(session: Session, email_digest: bytes, now: datetime) -> LoginCode | None:
    newest_code = session.scalar(
        select(LoginCode)
        .where(LoginCode.email_digest == email_digest)
        .order_by(LoginCode.created_at.desc())
        .limit(1)
        .with_for_update()
    )
    if (
        newest_code is None
        or newest_code.is_used
        or newest_code.failed_attempt_count >= MAX_ATTEMPTS_PER_CODE
        or newest_code.created_at + CODE_LIFETIME <= now
    ):
        return None
    return newest_code
