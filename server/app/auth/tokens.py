"""Issues and checks Bearer tokens. A token is valid only while its row exists."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from app.auth.digests import calculate_digest
from app.auth.models import AccessToken
from app.config import Settings
from app.context import Context
from app.errors import UnauthorizedError

TOKEN_ALGORITHM = "HS256"  # noqa: S105 - an algorithm name, not a credential
TOKEN_LIFETIME = timedelta(days=180)


@dataclass(frozen=True)
class TokenClaims:
    token_id: UUID
    account_id: UUID
    expires_at: datetime


def derive_token_key(settings: Settings) -> bytes:
    return calculate_digest(settings, "token")


def encode_token(settings: Settings, claims: TokenClaims) -> str:
    payload = {
        "jti": str(claims.token_id),
        "sub": str(claims.account_id),
        "exp": claims.expires_at,
    }
    return jwt.encode(payload, derive_token_key(settings), TOKEN_ALGORITHM)


def decode_token(settings: Settings, token: str) -> TokenClaims:
    """Check the signature and expiry of `token`. Only authenticate_token checks revocation."""
    try:
        payload = jwt.decode(
            token,
            derive_token_key(settings),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["jti", "sub", "exp"]},
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError from None
    return TokenClaims(
        token_id=UUID(payload["jti"]),
        account_id=UUID(payload["sub"]),
        expires_at=datetime.fromtimestamp(payload["exp"], UTC),
    )


def issue_token(context: Context, session: Session, account_id: UUID) -> str:
    # The `exp` claim has whole seconds, and the row must agree with it.
    expires_at = context.get_current_time().replace(microsecond=0) + TOKEN_LIFETIME
    claims = TokenClaims(token_id=uuid4(), account_id=account_id, expires_at=expires_at)
    session.add(AccessToken(id=claims.token_id, account_id=account_id, expires_at=expires_at))
    return encode_token(context.settings, claims)


def authenticate_token(context: Context, session: Session, token: str) -> TokenClaims:
    """Return the claims of a valid, unrevoked `token`, or raise UnauthorizedError."""
    claims = decode_token(context.settings, token)
    expires_at = session.scalar(
        select(AccessToken.expires_at).where(AccessToken.id == claims.token_id)
    )
    if expires_at is None or expires_at <= context.get_current_time():
        raise UnauthorizedError
    return claims


def purge_expired_tokens(context: Context) -> None:
    now = context.get_current_time()
    with context.session_factory.begin() as session:
        session.execute(delete(AccessToken).where(AccessToken.expires_at <= now))
