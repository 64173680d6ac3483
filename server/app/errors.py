"""The errors that services raise and the API reports."""

from enum import StrEnum
from typing import ClassVar


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    INVALID_CODE = "invalid_code"
    UNAUTHORIZED = "unauthorized"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    MAIL_UNAVAILABLE = "mail_unavailable"
    SERVICE_UNAVAILABLE = "service_unavailable"


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[ErrorCode]
    message: ClassVar[str]

    @property
    def headers(self) -> dict[str, str]:
        return {}


class InvalidCodeError(ApiError):
    status_code = 400
    code = ErrorCode.INVALID_CODE
    message = "The code is wrong, expired or already used."


class UnauthorizedError(ApiError):
    status_code = 401
    code = ErrorCode.UNAUTHORIZED
    message = "The token is missing, invalid, expired or revoked."

    @property
    def headers(self) -> dict[str, str]:
        return {"WWW-Authenticate": "Bearer"}


class RateLimitedError(ApiError):
    status_code = 429
    code = ErrorCode.RATE_LIMITED
    message = "Rate limit exceeded. Retry after the number of seconds in Retry-After."

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(retry_after_seconds)
        self.retry_after_seconds = retry_after_seconds

    @property
    def headers(self) -> dict[str, str]:
        return {"Retry-After": str(self.retry_after_seconds)}


class MailUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.MAIL_UNAVAILABLE
    message = "The email could not be sent."
