"""The timeout on calls to a flight or weather source."""

from collections.abc import Callable
from concurrent.futures import Future, wait
from contextvars import copy_context
from threading import Thread

from lullwing.interfaces import SourceUnavailableError

SOURCE_TIMEOUT_SECONDS = 10.0


def call_with_timeout[*Arguments, Result](
    function: Callable[[*Arguments], Result],
    *args: *Arguments,
    timeout_seconds: float = SOURCE_TIMEOUT_SECONDS,
) -> Result:
    """Return `function(*args)`, or raise `SourceUnavailableError` after `timeout_seconds`.

    Each call has its own daemon thread: in a pool, hung calls would delay later calls and process
    exit. The thread runs in a copy of the caller's context variables, including Flask's.
    """
    future: Future[Result] = Future()

    def run_function() -> None:
        try:
            future.set_result(function(*args))
        except Exception as error:
            future.set_exception(error)

    Thread(target=copy_context().run, args=(run_function,), daemon=True).start()
    if not wait([future], timeout_seconds).done:
        raise SourceUnavailableError(f"source call timed out after {timeout_seconds:g} s")
    return future.result()
