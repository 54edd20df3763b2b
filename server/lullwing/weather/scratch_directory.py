"""Exclusive scratch space that a killed process cannot leave locked."""

import fcntl
import os
import shutil
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path

SCRATCH_DIRECTORY_NAME = ".lullwing-scratch"


@contextmanager
def claim_scratch_directory(parent_directory: Path) -> Iterator[Path | None]:
    """Yield an empty directory inside `parent_directory`, or None while another caller has it.

    The directory is deleted on exit. What a killed process left is deleted by the next claim.
    """
    parent_directory.mkdir(parents=True, exist_ok=True)
    with ExitStack() as stack:
        descriptor = os.open(parent_directory, os.O_RDONLY)
        stack.callback(os.close, descriptor)
        if not acquire_file_lock(descriptor):
            yield None
            return
        scratch_directory = parent_directory / SCRATCH_DIRECTORY_NAME
        shutil.rmtree(scratch_directory, ignore_errors=True)
        scratch_directory.mkdir()
        stack.callback(shutil.rmtree, scratch_directory, ignore_errors=True)
        yield scratch_directory


def acquire_file_lock(descriptor: int) -> bool:
    try:
        fcntl.flock(descriptor, fcntl.LOCK_EX | fcntl.LOCK_NB)
    except BlockingIOError:
        return False
    return True
