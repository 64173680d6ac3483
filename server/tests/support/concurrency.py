"""Runs calls at the same time, and waits for background work."""

import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(call_count, function):
    """Return the results of `function(index)`, with all calls released together."""
    barrier = Barrier(call_count)

    def run_call(index):
        barrier.wait()
        return function(index)

    with ThreadPoolExecutor(call_count) as executor:
        return list(executor.map(run_call, range(call_count)))


def wait_until(predicate, timeout_seconds=30):
    """Return whether `predicate` became true before the timeout."""
    deadline = time.monotonic() + timeout_seconds
    while time.monotonic() < deadline:
        if predicate():
            return True
        time.sleep(0.02)
    return False
