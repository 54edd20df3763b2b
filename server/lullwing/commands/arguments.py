"""The arguments of the commands. Parsing them imports no command."""

import argparse
import re
from contextlib import suppress
from datetime import datetime
from pathlib import Path
from typing import NoReturn

from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.domain.schedule import MAX_YEAR, MIN_YEAR

MAX_QUOTED_VALUE_LENGTH = 40
ONE_DIGIT_HOUR_PATTERN = re.compile(r"[T ](?=\d:)")
UTC_SUFFIX_PATTERN = re.compile(r" ?(UTC|GMT)$")
# `fromisoformat` also accepts a date alone, and reads the offset of "2027-07-15+02:00" as a time.
TIME_SEPARATOR_PATTERN = re.compile(r"\d[T ]\d")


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
        "--cruise-fl",
        metavar="N",
        type=parse_flight_level,
        help="flight level (default: by distance)",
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
    """Parse ISO 8601 in either case, also with a one-digit hour or a UTC suffix."""
    iso_text = ONE_DIGIT_HOUR_PATTERN.sub("T0", UTC_SUFFIX_PATTERN.sub("Z", text.strip().upper()))
    with suppress(ValueError):
        parsed = datetime.fromisoformat(iso_text)
        if TIME_SEPARATOR_PATTERN.search(iso_text) and MIN_YEAR <= parsed.year <= MAX_YEAR:
            return parsed
    raise argparse.ArgumentTypeError(
        f"must be an ISO 8601 date and time in the years {MIN_YEAR} to {MAX_YEAR}, "
        f"such as 2027-07-15T12:40, got {text[:MAX_QUOTED_VALUE_LENGTH]!r}"
    )


def parse_flight_level(text: str) -> int:
    try:
        return int(text.strip().upper().removeprefix("FL"))
    except ValueError:
        raise argparse.ArgumentTypeError(
            f"must be a flight level such as 350 or FL350, got {text[:MAX_QUOTED_VALUE_LENGTH]!r}"
        ) from None
