from contextvars import ContextVar
from threading import Event, current_thread

import pytest

from lullwing.interfaces import SourceUnavailableError
from lullwing.services.source_calls import call_with_timeout


def test_result_is_returned():
    assert call_with_timeout(divmod, 7, 2) == (3, 1)


def test_exception_is_propagated():
    with pytest.raises(ZeroDivisionError):
        call_with_timeout(divmod, 7, 0)


def test_function_reads_the_context_of_the_caller():
    variable = ContextVar("variable")
    variable.set("value")

    assert call_with_timeout(variable.get) == "value"


def test_hung_calls_time_out_and_do_not_block_a_later_call():
    release = Event()
    for _ in range(40):
        with pytest.raises(SourceUnavailableError, match=r"timed out after 0\.001 s"):
            call_with_timeout(release.wait, timeout_seconds=0.001)

    assert call_with_timeout(release.is_set) is False
    release.set()


def test_call_does_not_block_process_exit():
    assert call_with_timeout(current_thread).daemon
