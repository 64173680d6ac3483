"""The operator command that grants or revokes an entitlement: python -m app.cli."""

import argparse
import sys
from collections.abc import Sequence
from datetime import timedelta

from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from app.auth.schemas import normalize_email
from app.auth.service import find_account_id
from app.config import DatabaseSettings, format_settings_error
from app.context import get_utc_time
from app.database import create_database_engine
from app.entitlements.models import Plan
from app.entitlements.service import grant_entitlement, revoke_entitlement
from app.schemas import format_timestamp

MAX_DAY_COUNT = 36_500


def parse_email(value: str) -> str:
    try:
        return normalize_email(value)
    except ValueError as error:
        raise argparse.ArgumentTypeError(str(error)) from None


def parse_day_count(value: str) -> int:
    if not (value.isdecimal() and 1 <= int(value) <= MAX_DAY_COUNT):
        raise argparse.ArgumentTypeError(f"must be between 1 and {MAX_DAY_COUNT}, got {value}")
    return int(value)


def create_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(
        prog="python -m app.cli", description="Change an entitlement in DATABASE_URL."
    )
    commands = parser.add_subparsers(dest="command", required=True)
    grant = commands.add_parser("grant", help="create or replace an account's entitlement")
    grant.add_argument("email", type=parse_email)
    grant.add_argument("--plan", type=Plan, choices=list(Plan), default=Plan.COMPLIMENTARY)
    grant.add_argument(
        "--days", type=parse_day_count, help="duration from now (default: no expiry)"
    )
    revoke = commands.add_parser("revoke", help="end an account's entitlement now")
    revoke.add_argument("email", type=parse_email)
    return parser


def run_command(session: Session, arguments: argparse.Namespace) -> str:
    """Apply the command in `session` and return a description of the result."""
    email = arguments.email
    account_id = find_account_id(session, email)
    if account_id is None:
        sys.exit(f"No account has the email {email}. The first sign-in creates the account.")

    if arguments.command == "revoke":
        if revoke_entitlement(session, account_id):
            return f"Revoked the entitlement of {email}."
        return f"{email} has no active entitlement."

    expires_at = get_utc_time() + timedelta(days=arguments.days) if arguments.days else None
    grant_entitlement(session, account_id, arguments.plan, expires_at)
    duration = f"until {format_timestamp(expires_at)}" if expires_at else "with no expiry"
    return f"Granted {arguments.plan} to {email} {duration}."


def main(argv: Sequence[str] | None = None) -> None:
    arguments = create_parser().parse_args(argv)
    try:
        engine = create_database_engine(DatabaseSettings().database_url)
    except ValidationError as error:
        sys.exit(format_settings_error(error))
    try:
        with Session(engine) as session, session.begin():
            result = run_command(session, arguments)
    except OperationalError as error:
        sys.exit(f"Cannot reach the database in DATABASE_URL: {error.orig}")
    finally:
        engine.dispose()
    print(result)


if __name__ == "__main__":
    main()
