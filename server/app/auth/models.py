"""Tables of accounts, tokens and one-time codes."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]


class AccessToken(Base):
    """An issued JWT, identified by its `jti` claim. Deleting the row revokes the token."""

    __tablename__ = "access_tokens"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime] = mapped_column(index=True)


class LoginCode(Base):
    """A mailed code. The row outlives the code because the rate limits count it.

    Addresses are stored as keyed digests, so a deleted account leaves none behind.
    """

    __tablename__ = "login_codes"
    __table_args__ = (
        Index(None, "email_digest", "created_at"),
        Index(None, "network_digest", "created_at"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    email_digest: Mapped[bytes]
    network_digest: Mapped[bytes]
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    is_used: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(index=True)


class FailedAttempt(Base):
    """A wrong guess at a usable code."""

    __tablename__ = "failed_attempts"
    __table_args__ = (Index(None, "email_digest", "created_at"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    email_digest: Mapped[bytes]
    created_at: Mapped[datetime] = mapped_column(index=True)
