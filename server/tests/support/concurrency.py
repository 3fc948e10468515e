"""Waiting and parallel calls."""

import time
from concurrent.futures import ThreadPoolExecutor

TIMEOUT_SECONDS = 60


def wait_until(condition):
    """Return the first truthy result of `condition`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is still false after {TIMEOUT_SECONDS} s")
        time.sleep(0.02)
    return result


def run_in_parallel(function, call_count):
    with ThreadPoolExecutor(call_count) as executor:
        futures = [executor.submit(function) for _ in range(call_count)]
    return [future.result() for future in futures]
