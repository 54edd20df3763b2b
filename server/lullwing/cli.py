"""The command line: `ingest` and `forecast`. Neither uses a database."""

import os
import signal
import sys
from collections.abc import Sequence
from importlib import import_module

from lullwing.commands.arguments import build_parser
from lullwing.domain.errors import LullwingError

INVALID_INPUT_EXIT_CODE = 2
# A shell reports 128 plus the number of the signal that ended a process.
INTERRUPT_EXIT_CODE = 128 + signal.SIGINT
BROKEN_PIPE_EXIT_CODE = 128 + signal.SIGPIPE


def main(argv: Sequence[str]) -> int:
    try:
        arguments = build_parser().parse_args(argv)
        # Only the chosen command is imported: `ingest` needs ecCodes and SciPy, which load slowly.
        import_module(f"lullwing.commands.{arguments.command}").run_command(arguments)
        sys.stdout.flush()
    except LullwingError as error:
        print(f"error: {error}", file=sys.stderr)
        return INVALID_INPUT_EXIT_CODE
    except KeyboardInterrupt:
        return INTERRUPT_EXIT_CODE
    except BrokenPipeError:
        # Python flushes standard output again at exit, which would print the same error.
        os.dup2(os.open(os.devnull, os.O_WRONLY), sys.stdout.fileno())
        return BROKEN_PIPE_EXIT_CODE
    return 0
