"""FastAPI dependencies. They are async because they do no I/O and need no worker thread."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.context import Context
from app.errors import UnauthorizedError
from app.notifications import AccountChangeListener

bearer_scheme = HTTPBearer(bearerFormat="JWT", auto_error=False)


async def get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.app.state.context
    return context


async def get_listener(connection: HTTPConnection) -> AccountChangeListener:
    listener: AccountChangeListener = connection.app.state.listener
    return listener


async def get_client_ip(request: Request) -> str:
    """Return the peer address, which uvicorn takes from X-Forwarded-For for a trusted proxy."""
    return request.client.host if request.client else "unknown"


async def get_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    """Return the unverified token. The service authenticates it in its own transaction."""
    if credentials is None:
        raise UnauthorizedError
    return credentials.credentials


AppContext = Annotated[Context, Depends(get_context)]
Listener = Annotated[AccountChangeListener, Depends(get_listener)]
ClientIp = Annotated[str, Depends(get_client_ip)]
BearerToken = Annotated[str, Depends(get_bearer_token)]
