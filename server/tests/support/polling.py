"""Waiting for a condition that another thread or process makes true."""

import time

WAIT_TIMEOUT_SECONDS = 180
POLL_INTERVAL_SECONDS = 0.05


def wait_until(is_satisfied):
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not is_satisfied():
        assert time.monotonic() < deadline, f"condition is false after {WAIT_TIMEOUT_SECONDS} s"
        time.sleep(POLL_INTERVAL_SECONDS)
