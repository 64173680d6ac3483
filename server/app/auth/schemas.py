"""Request and response bodies of the sign-in endpoints, and the rules for their fields."""

import re
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field

from app.schemas import Schema

MAX_EMAIL_LENGTH = 254


def normalize_email(value: str) -> str:
    """Return the trimmed, lowercase ASCII form of an address, or raise ValueError."""
    value = value.strip()
    if len(value) > MAX_EMAIL_LENGTH:
        raise ValueError(f"must have at most {MAX_EMAIL_LENGTH} characters, got {len(value)}")
    # Mail software decodes "=?" as an RFC 2047 encoded word, which would change the recipient.
    if "=?" in value:
        raise ValueError("must not contain an encoded word")
    address = validate_email(value, check_deliverability=False, allow_smtputf8=False)
    return f"{address.local_part}@{address.ascii_domain}".lower()


def normalize_code(value: str) -> str:
    """Return the code without whitespace, or raise ValueError."""
    code = "".join(value.split())
    if not re.fullmatch(r"[0-9]{6}", code):
        raise ValueError("must be 6 digits")
    return code


Email = Annotated[
    str, AfterValidator(normalize_email), Field(description="Trimmed and compared without case")
]
Code = Annotated[
    str, AfterValidator(normalize_code), Field(description="6 digits; whitespace is ignored")
]


class CodeRequest(Schema):
    email: Email


class VerifyRequest(Schema):
    email: Email
    code: Code


class VerifyResponse(Schema):
    token: str
    user_id: UUID
