"""Messages of the entitlement endpoints."""

from uuid import UUID

from pydantic import Field

from app.schemas import Schema, Timestamp


class Entitlement(Schema):
    user_id: UUID
    active: bool
    plan: str = Field(description='"free" unless active')
    expires_at: Timestamp | None = Field(description="Null if inactive or without an expiry")
    checked_at: Timestamp


class LiveAuthentication(Schema):
    """The client's first message on the live WebSocket."""

    token: str
