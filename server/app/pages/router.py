"""The privacy policy, the terms and the account deletion form."""

import logging
import math
from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse

from app.auth.codes import send_code
from app.auth.messages import CodePurpose
from app.auth.schemas import normalize_code, normalize_email
from app.auth.service import delete_account_by_code
from app.database import DATABASE_UNAVAILABLE_ERRORS
from app.dependencies import AppContext, ClientIp
from app.errors import ApiError, InvalidCodeError, RateLimitedError
from app.pages.rendering import render_page

logger = logging.getLogger(__name__)
router = APIRouter(include_in_schema=False)

FormField = Annotated[str, Form()]

EMAIL_FORM = "delete_email.html"
CODE_FORM = "delete_code.html"
SERVICE_ERRORS = (ApiError, *DATABASE_UNAVAILABLE_ERRORS)
INVALID_EMAIL_MESSAGE = "Enter an email address like name@example.com."


@router.get("/privacy")
def show_privacy_policy(context: AppContext) -> HTMLResponse:
    return render_page("privacy.html", support_email=context.settings.support_email)


@router.get("/terms")
def show_terms(context: AppContext) -> HTMLResponse:
    return render_page("terms.html", support_email=context.settings.support_email)


@router.get("/account/delete")
def show_deletion_form() -> HTMLResponse:
    return render_page(EMAIL_FORM, email="", error=None)


@router.post("/account/delete")
def request_deletion_code(
    context: AppContext,
    client_ip: ClientIp,
    email: FormField = "",
    is_resend: Annotated[bool, Form()] = False,
) -> HTMLResponse:
    try:
        email = normalize_email(email)
    except ValueError:
        return render_page(EMAIL_FORM, 422, email=email, error=INVALID_EMAIL_MESSAGE)
    try:
        send_code(context, email, client_ip, CodePurpose.DELETE_ACCOUNT)
    except SERVICE_ERRORS as error:
        # A refused resend stays on the code form, where the earlier code still works.
        return _render_error(CODE_FORM if is_resend else EMAIL_FORM, error, email=email, code="")
    return render_page(CODE_FORM, email=email, code="", error=None)


@router.post("/account/delete/confirm")
def confirm_deletion(
    context: AppContext, email: FormField = "", code: FormField = ""
) -> HTMLResponse:
    try:
        email = normalize_email(email)
    except ValueError:
        return render_page(EMAIL_FORM, 422, email=email, error=INVALID_EMAIL_MESSAGE)
    try:
        code = normalize_code(code)
    except ValueError:
        message = "Enter the 6 digits from the email."
        return render_page(CODE_FORM, 422, email=email, code=code, error=message)
    try:
        delete_account_by_code(context, email, code)
    except SERVICE_ERRORS as error:
        return _render_error(CODE_FORM, error, email=email, code=code)
    return render_page("delete_done.html", email=email)


def _render_error(template_name: str, error: Exception, **values: str) -> HTMLResponse:
    """Show the form again, with the user's input and an explanation of `error`."""
    if not isinstance(error, ApiError):
        logger.error("Database unavailable: %s", error)
        message = "Something went wrong on our side. Please try again in a moment."
        return render_page(template_name, 503, error=message, **values)

    if isinstance(error, RateLimitedError):
        message = f"Too many tries for now. Try again in {format_delay(error.retry_after_seconds)}."
    elif isinstance(error, InvalidCodeError):
        message = "That code is wrong or has expired. Check it, or ask for a new one."
    else:
        message = "We couldn't send the email. Check the address and try again."
    response = render_page(template_name, error.status_code, error=message, **values)
    response.headers.update(error.headers)
    return response


def format_delay(seconds: int) -> str:
    if seconds < 60:
        count, unit = seconds, "second"
    elif seconds < 3600:
        count, unit = math.ceil(seconds / 60), "minute"
    else:
        count, unit = math.ceil(seconds / 3600), "hour"
    return f"{count} {unit}" if count == 1 else f"{count} {unit}s"
