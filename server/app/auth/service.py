"""Sign-in, sign-out and account deletion."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from app.auth.codes import redeem_code
from app.auth.messages import CodePurpose
from app.auth.models import AccessToken, Account
from app.auth.schemas import VerifyResponse
from app.auth.tokens import authenticate_token, issue_token
from app.context import Context
from app.notifications import notify_account_changed


def find_account_id(session: Session, email: str) -> UUID | None:
    return session.scalar(select(Account.id).where(Account.email == email))


def sign_in(context: Context, email: str, code: str) -> VerifyResponse:
    """Exchange a code for a token. The first sign-in creates the account."""
    with redeem_code(context, email, code, CodePurpose.SIGN_IN) as session:
        # The no-op update returns an existing row and locks it against a concurrent deletion.
        account_id = session.scalars(
            insert(Account)
            .values(email=email, created_at=context.get_current_time())
            .on_conflict_do_update(index_elements=[Account.email], set_={"email": email})
            .returning(Account.id)
        ).one()
        return VerifyResponse(token=issue_token(context, session, account_id), user_id=account_id)


def sign_out(context: Context, token: str) -> None:
    with context.session_factory.begin() as session:
        claims = authenticate_token(context, session, token)
        session.execute(delete(AccessToken).where(AccessToken.id == claims.token_id))
        notify_account_changed(session, claims.account_id)


def delete_account_by_token(context: Context, token: str) -> None:
    with context.session_factory.begin() as session:
        _delete_account(session, authenticate_token(context, session, token).account_id)


def delete_account_by_code(context: Context, email: str, code: str) -> None:
    """Delete the account of `email`. An address without an account succeeds too."""
    with redeem_code(context, email, code, CodePurpose.DELETE_ACCOUNT) as session:
        account_id = find_account_id(session, email)
        if account_id is not None:
            _delete_account(session, account_id)


def _delete_account(session: Session, account_id: UUID) -> None:
    # The foreign keys cascade to the account's tokens and entitlement.
    session.execute(delete(Account).where(Account.id == account_id))
    notify_account_changed(session, account_id)
