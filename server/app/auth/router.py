"""The sign-in and account endpoints."""

from fastapi import APIRouter

from app.auth import codes, service
from app.auth.messages import CodePurpose
from app.auth.schemas import CodeRequest, VerifyRequest, VerifyResponse
from app.dependencies import AppContext, BearerToken, ClientIp
from app.error_responses import describe_errors

router = APIRouter(tags=["auth"])


@router.post(
    "/auth/request-code",
    operation_id="requestCode",
    status_code=204,
    responses=describe_errors(400, 422, 429),
)
def request_code(body: CodeRequest, context: AppContext, client_ip: ClientIp) -> None:
    """Mail a one-time code. The answer is the same with or without an account."""
    codes.send_code(context, body.email, client_ip, CodePurpose.SIGN_IN)


@router.post("/auth/verify", operation_id="verifyCode", responses=describe_errors(400, 422, 429))
def verify_code(body: VerifyRequest, context: AppContext) -> VerifyResponse:
    """Exchange the newest code for a Bearer token."""
    return service.sign_in(context, body.email, body.code)


@router.post(
    "/auth/signout", operation_id="signOut", status_code=204, responses=describe_errors(401)
)
def sign_out(token: BearerToken, context: AppContext) -> None:
    """Revoke this token. The account's other tokens stay valid."""
    service.sign_out(context, token)


@router.delete(
    "/account", operation_id="deleteAccount", status_code=204, responses=describe_errors(401)
)
def delete_account(token: BearerToken, context: AppContext) -> None:
    """Delete the account with its tokens and entitlement."""
    service.delete_account_by_token(context, token)
