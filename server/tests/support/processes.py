"""Runs the entry points as real processes on loopback."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import httpx2

from tests.support.concurrency import wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_port_open(port):
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


def start_module(module_name, environment, output):
    return subprocess.Popen(  # noqa: S603 - the tests supply the module name
        [sys.executable, "-m", module_name],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **environment},
        stdout=output,
        stderr=subprocess.STDOUT,
        text=True,
    )


def run_module(module_name, environment):
    """Run a module that is expected to exit, and return its exit code and output."""
    with start_module(module_name, environment, subprocess.PIPE) as process:
        try:
            output, _ = process.communicate(timeout=60)
        finally:
            process.kill()
    return process.returncode, output


@contextmanager
def run_server(module_name, environment, log_path):
    """Yield an HTTP client for a server process whose output goes to `log_path`."""
    port = find_free_port()
    environment = {**environment, "PORT": str(port)}
    with log_path.open("w") as log, start_module(module_name, environment, log) as process:
        try:
            wait_until(lambda: is_port_open(port) or process.poll() is not None)
            assert is_port_open(port), log_path.read_text()
            with httpx2.Client(base_url=f"http://127.0.0.1:{port}", trust_env=False) as client:
                yield client
        finally:
            process.terminate()
