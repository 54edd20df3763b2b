"""The command line: `ingest` and `forecast`. Neither uses a database."""

import argparse
import sys
from collections.abc import Sequence
from typing import NoReturn

from lullwing.commands import forecast, ingest
from lullwing.domain.errors import ErrorCode, LullwingError

INVALID_INPUT_EXIT_CODE = 2


class OneLineErrorParser(argparse.ArgumentParser):
    """Reports a usage error like any other bad input, without the usage text."""

    def error(self, message: str) -> NoReturn:
        raise LullwingError(ErrorCode.INVALID_REQUEST, message)


def main(argv: Sequence[str]) -> int:
    parser = OneLineErrorParser(prog="python -m lullwing")
    subparsers = parser.add_subparsers(required=True, metavar="COMMAND")
    ingest.configure_parser(subparsers.add_parser("ingest", help=ingest.__doc__))
    forecast.configure_parser(subparsers.add_parser("forecast", help=forecast.__doc__))
    try:
        arguments = parser.parse_args(argv)
        arguments.run_command(arguments)
    except LullwingError as error:
        print(f"error: {error}", file=sys.stderr)
        return INVALID_INPUT_EXIT_CODE
    return 0
