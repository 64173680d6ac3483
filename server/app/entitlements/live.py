"""The WebSocket that pushes an account's entitlement when it changes."""

import logging
from contextlib import suppress

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from app.auth.tokens import decode_token
from app.context import Context
from app.database import DATABASE_UNAVAILABLE_ERRORS
from app.dependencies import AppContext, Listener
from app.entitlements.schemas import LiveAuthentication
from app.entitlements.service import get_entitlement
from app.errors import UnauthorizedError
from app.notifications import AccountChangeListener

logger = logging.getLogger(__name__)
router = APIRouter()

CLOSE_UNAUTHORIZED = 4401
CLOSE_AUTH_TIMEOUT = 4408


@router.websocket("/entitlement/live")
async def stream_entitlement(websocket: WebSocket, context: AppContext, listener: Listener) -> None:
    await websocket.accept()
    try:
        with anyio.fail_after(context.settings.live_auth_timeout_seconds):
            token = LiveAuthentication.model_validate_json(await _receive_text(websocket)).token
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(_push_changes, websocket, context, listener, token)
            while True:  # Further messages are discarded; receiving detects the disconnect.
                await _receive_text(websocket)
    except* WebSocketDisconnect:
        pass
    except* TimeoutError:
        await _close_connection(websocket, CLOSE_AUTH_TIMEOUT)
    except* (ValidationError, UnauthorizedError):
        await _close_connection(websocket, CLOSE_UNAUTHORIZED)
    except* DATABASE_UNAVAILABLE_ERRORS as group:
        logger.error("Database unavailable: %s", group.exceptions[0])
        await _close_connection(websocket, status.WS_1013_TRY_AGAIN_LATER)


async def _receive_text(websocket: WebSocket) -> str:
    """Return the next message's text, which is empty for a binary message."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def _close_connection(websocket: WebSocket, code: int) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.close(code)


async def _push_changes(
    websocket: WebSocket, context: Context, listener: AccountChangeListener, token: str
) -> None:
    """Send the entitlement now and after each change. Every read authenticates `token` again."""
    claims = decode_token(context.settings, token)
    sent_state = None
    # Subscribing before the first read ensures that no change falls between the two.
    with listener.subscribe(claims.account_id) as change_event:
        while True:
            change_event.clear()
            entitlement = await run_in_threadpool(get_entitlement, context, token)
            state = entitlement.model_dump(exclude={"checked_at"})
            if state != sent_state:
                await websocket.send_text(entitlement.model_dump_json())
                sent_state = state

            next_expiry = min(claims.expires_at, entitlement.expires_at or claims.expires_at)
            with anyio.move_on_after((next_expiry - context.get_current_time()).total_seconds()):
                await change_event.wait()
