"""Converts every failure to an ErrorResponse, and declares those in OpenAPI."""

import logging
from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from app.database import DATABASE_UNAVAILABLE_ERRORS
from app.errors import ApiError, ErrorCode
from app.schemas import ErrorResponse

logger = logging.getLogger(__name__)

ERROR_DESCRIPTIONS = {
    400: "`invalid_code`, or `invalid_request` for a body that cannot be decoded",
    401: "`unauthorized`",
    404: "`not_found`",
    405: "`method_not_allowed`",
    413: "`payload_too_large`",
    422: "`invalid_request`",
    429: "`rate_limited`",
    500: "`internal_error`",
    503: "`service_unavailable`, or `mail_unavailable` when a code cannot be sent",
}
RETRY_AFTER_HEADER = {"description": "Seconds until the limit ends", "schema": {"type": "integer"}}
ROUTING_ERROR_CODES = {404: ErrorCode.NOT_FOUND, 405: ErrorCode.METHOD_NOT_ALLOWED}


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Return a route's `responses` argument for the given error statuses."""
    responses: dict[int | str, dict[str, Any]] = {
        status_code: {"model": ErrorResponse, "description": ERROR_DESCRIPTIONS[status_code]}
        for status_code in status_codes
    }
    if 429 in responses:
        responses[429]["headers"] = {"Retry-After": RETRY_AFTER_HEADER}
    return responses


def create_error_response(
    status_code: int, code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message)
    return JSONResponse(body.model_dump(mode="json"), status_code, headers)


async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
    return create_error_response(error.status_code, error.code, error.message, error.headers)


async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
    code = ROUTING_ERROR_CODES.get(error.status_code, ErrorCode.INVALID_REQUEST)
    return create_error_response(error.status_code, code, error.detail, error.headers)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    message = "; ".join(
        f"{'.'.join(map(str, detail['loc']))}: {detail['msg'].removeprefix('Value error, ')}"
        for detail in error.errors()
    )
    return create_error_response(422, ErrorCode.INVALID_REQUEST, message)


async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
    logger.error("Database unavailable: %s", error)
    return create_error_response(503, ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable.")


async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    # Starlette re-raises the error after this response, and uvicorn logs its traceback.
    return create_error_response(500, ErrorCode.INTERNAL_ERROR, "Internal server error.")


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    for error_class in DATABASE_UNAVAILABLE_ERRORS:
        app.exception_handler(error_class)(handle_database_error)
    app.exception_handler(Exception)(handle_unexpected_error)
