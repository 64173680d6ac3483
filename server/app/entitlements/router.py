"""The entitlement endpoints. None of them grants an entitlement."""

from fastapi import APIRouter

from app.dependencies import AppContext, BearerToken
from app.entitlements import service
from app.entitlements.schemas import Entitlement
from app.error_responses import describe_errors

router = APIRouter(tags=["entitlement"], responses=describe_errors(401))


@router.get("/entitlement", operation_id="getEntitlement")
def get_entitlement(token: BearerToken, context: AppContext) -> Entitlement:
    """Return the signed-in account's entitlement."""
    return service.get_entitlement(context, token)


@router.post("/entitlement/restore", operation_id="restoreEntitlement")
def restore_entitlement(token: BearerToken, context: AppContext) -> Entitlement:
    """Return the entitlement on record, for a device that has none cached."""
    return service.get_entitlement(context, token)
