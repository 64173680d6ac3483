"""A real WebSocket client, whose receive calls can time out, and a server thread for it."""

import json
import socket
from contextlib import contextmanager
from threading import Thread

import pytest
import uvicorn
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from tests.support.concurrency import wait_until

RECEIVE_TIMEOUT_SECONDS = 15


@contextmanager
def serve_in_thread(app):
    """Yield the loopback port on which `app` is served."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = Thread(target=server.run, args=[[listener]])
        thread.start()
        try:
            assert wait_until(lambda: server.started)
            yield listener.getsockname()[1]
        finally:
            server.should_exit = True
            thread.join()


@contextmanager
def connect_live(port, token=None, query=""):
    with connect(f"ws://127.0.0.1:{port}/entitlement/live{query}", proxy=None) as websocket:
        if token is not None:
            websocket.send(json.dumps({"token": token}))
        yield websocket


def receive_entitlement(websocket):
    return json.loads(websocket.recv(RECEIVE_TIMEOUT_SECONDS))


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as raised:
        websocket.recv(RECEIVE_TIMEOUT_SECONDS)
    return raised.value.rcvd.code
