"""The command line: `ingest` and `forecast`. Neither uses a database."""

import sys
from collections.abc import Sequence
from importlib import import_module

from lullwing.commands.arguments import build_parser
from lullwing.domain.errors import LullwingError

INVALID_INPUT_EXIT_CODE = 2


def main(argv: Sequence[str]) -> int:
    try:
        arguments = build_parser().parse_args(argv)
        # Only the chosen command is imported: `ingest` needs ecCodes and SciPy, which load slowly.
        import_module(f"lullwing.commands.{arguments.command}").run_command(arguments)
    except LullwingError as error:
        print(f"error: {error}", file=sys.stderr)
        return INVALID_INPUT_EXIT_CODE
    return 0
