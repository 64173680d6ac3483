"""Reads and changes entitlements. Every change notifies the live connections."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from app.auth.tokens import authenticate_token
from app.context import Context
from app.entitlements.models import EntitlementRecord, Plan
from app.entitlements.schemas import Entitlement
from app.notifications import notify_account_changed

FREE_PLAN = "free"


def get_entitlement(context: Context, token: str) -> Entitlement:
    """Return the entitlement of the token's account, with its expiry checked now."""
    now = context.get_current_time()
    with context.session_factory() as session:
        account_id = authenticate_token(context, session, token).account_id
        row = session.execute(
            select(EntitlementRecord.plan, EntitlementRecord.expires_at).where(
                EntitlementRecord.account_id == account_id,
                EntitlementRecord.is_active,
                or_(EntitlementRecord.expires_at.is_(None), EntitlementRecord.expires_at > now),
            )
        ).one_or_none()
    return Entitlement(
        user_id=account_id,
        active=row is not None,
        plan=row.plan if row else FREE_PLAN,
        expires_at=row.expires_at if row else None,
        checked_at=now,
    )


def grant_entitlement(
    session: Session, account_id: UUID, plan: Plan, expires_at: datetime | None
) -> None:
    """Create or replace the account's entitlement."""
    values = {"plan": plan.value, "is_active": True, "expires_at": expires_at}
    session.execute(
        insert(EntitlementRecord)
        .values(account_id=account_id, **values)
        .on_conflict_do_update(index_elements=[EntitlementRecord.account_id], set_=values)
    )
    notify_account_changed(session, account_id)


def revoke_entitlement(session: Session, account_id: UUID) -> bool:
    """Deactivate the account's entitlement, and return whether it had an active one."""
    revoked_account_id = session.scalar(
        update(EntitlementRecord)
        .where(EntitlementRecord.account_id == account_id, EntitlementRecord.is_active)
        .values(is_active=False)
        .returning(EntitlementRecord.account_id)
    )
    notify_account_changed(session, account_id)
    return revoked_account_id is not None


def expire_entitlements(context: Context) -> None:
    now = context.get_current_time()
    with context.session_factory.begin() as session:
        account_ids = session.scalars(
            update(EntitlementRecord)
            .where(EntitlementRecord.is_active, EntitlementRecord.expires_at <= now)
            .values(is_active=False)
            .returning(EntitlementRecord.account_id)
        ).all()
        for account_id in account_ids:
            notify_account_changed(session, account_id)
