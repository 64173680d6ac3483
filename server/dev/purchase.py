"""The route through which the app's fake billing records a purchase."""

from datetime import timedelta
from typing import Literal

from fastapi import APIRouter

from app.auth.tokens import authenticate_token
from app.dependencies import AppContext, BearerToken
from app.entitlements.models import Plan
from app.entitlements.schemas import Entitlement
from app.entitlements.service import get_entitlement, grant_entitlement
from app.schemas import Schema

PLAN_DURATIONS = {Plan.MONTHLY: timedelta(days=30), Plan.YEARLY: timedelta(days=365)}

router = APIRouter()


class PurchaseRequest(Schema):
    plan_id: Literal["monthly", "yearly"]


@router.post("/dev/purchase")
def purchase_plan(body: PurchaseRequest, token: BearerToken, context: AppContext) -> Entitlement:
    plan = Plan(body.plan_id)
    expires_at = context.get_current_time() + PLAN_DURATIONS[plan]
    with context.session_factory.begin() as session:
        account_id = authenticate_token(context, session, token).account_id
        grant_entitlement(session, account_id, plan, expires_at)
    return get_entitlement(context, token)
