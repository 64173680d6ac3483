"""The entitlement table."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from app.database import Base


class Plan(StrEnum):
    MONTHLY = "monthly"
    YEARLY = "yearly"
    COMPLIMENTARY = "complimentary"


class EntitlementRecord(Base):
    """An account's latest grant of premium. A null `expires_at` never expires."""

    __tablename__ = "entitlements"
    __table_args__ = (Index(None, "expires_at", postgresql_where=text("is_active")),)

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
    )
    plan: Mapped[str]
    is_active: Mapped[bool]
    expires_at: Mapped[datetime | None]
