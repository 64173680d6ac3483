"""Refuses oversized request bodies.

Starlette's RequestBodyLimitMiddleware answers in plain text, and the API needs an ErrorResponse.
"""

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.error_responses import create_error_response
from app.errors import ErrorCode

MAX_BODY_BYTES = 16 * 1024


class BodyLimitMiddleware:
    """Counts the received bytes before routing, so a chunked body is limited too."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        body = b""
        has_more_body = True
        while has_more_body:
            message = await receive()
            if message["type"] == "http.disconnect":
                return
            body += message.get("body", b"")
            has_more_body = message.get("more_body", False)
            if len(body) > MAX_BODY_BYTES:
                response = create_error_response(
                    413, ErrorCode.PAYLOAD_TOO_LARGE, f"The body exceeds {MAX_BODY_BYTES} bytes."
                )
                await response(scope, receive, send)
                return

        pending_messages: list[Message] = [{"type": "http.request", "body": body}]

        async def replay_body() -> Message:
            return pending_messages.pop() if pending_messages else await receive()

        await self.app(scope, replay_body, send)
