"""The arguments of the commands. Parsing them imports no command."""

import argparse
from datetime import datetime
from pathlib import Path
from typing import NoReturn

from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.domain.schedule import MAX_YEAR, MIN_YEAR

ISO_DATE_LENGTH = len("2027-07-15")
MAX_QUOTED_TIME_LENGTH = 40


class OneLineErrorParser(argparse.ArgumentParser):
    """Reports a usage error like any other bad input, without the usage text."""

    def error(self, message: str) -> NoReturn:
        raise LullwingError(ErrorCode.INVALID_REQUEST, message)


def build_parser() -> argparse.ArgumentParser:
    parser = OneLineErrorParser(prog="python -m lullwing")
    subparsers = parser.add_subparsers(dest="command", required=True, metavar="COMMAND")
    configure_ingest_parser(
        subparsers.add_parser("ingest", help="derive the newest model run in a directory")
    )
    configure_forecast_parser(
        subparsers.add_parser("forecast", help="print a flight's turbulence and storm forecast")
    )
    return parser


def configure_ingest_parser(parser: argparse.ArgumentParser) -> None:
    parser.add_argument(
        "input_directory",
        metavar="INPUT_DIRECTORY",
        type=Path,
        help="holds GRIB2 files and their .idx files, in the GFS key layout",
    )
    parser.add_argument(
        "output_directory",
        metavar="DERIVED_RUN_DIRECTORY",
        type=Path,
        help="a derived run in it is replaced, and other files are kept",
    )


def configure_forecast_parser(parser: argparse.ArgumentParser) -> None:
    parser.add_argument("origin", metavar="ORIGIN", help="IATA or ICAO airport code")
    parser.add_argument("destination", metavar="DESTINATION", help="IATA or ICAO airport code")
    for option, airport in (("--departure", "ORIGIN"), ("--arrival", "DESTINATION")):
        parser.add_argument(
            option,
            required=True,
            metavar="TIME",
            type=parse_time,
            help=f"gate time in ISO 8601; local to {airport} when it has no offset",
        )
    parser.add_argument(
        "--model-run",
        required=True,
        metavar="DERIVED_RUN_DIRECTORY",
        type=Path,
        help="the output of the ingest command",
    )
    parser.add_argument(
        "--cruise-fl", metavar="N", type=int, help="flight level (default: by distance)"
    )
    parser.add_argument(
        "--observations",
        metavar="DIRECTORY",
        type=Path,
        help="holds aircraftreports.cache.xml.gz and sigmet.json",
    )
    parser.add_argument(
        "--now",
        metavar="TIME",
        type=parse_time,
        help="the time that observations are aged against; UTC when it has no offset "
        "(default: the current time)",
    )
    parser.add_argument("--json", action="store_true", help="print the API's JSON instead of text")


def parse_time(text: str) -> datetime:
    text = text.strip().upper()
    error = argparse.ArgumentTypeError(
        f"must be an ISO 8601 date and time in the years {MIN_YEAR} to {MAX_YEAR}, "
        f"such as 2027-07-15T12:40, got {text[:MAX_QUOTED_TIME_LENGTH]!r}"
    )
    try:
        parsed = datetime.fromisoformat(text)
    except ValueError:
        raise error from None
    if len(text) <= ISO_DATE_LENGTH or not MIN_YEAR <= parsed.year <= MAX_YEAR:
        raise error
    return parsed
