"""Print the turbulence and storm forecast for a flight."""

import argparse
from datetime import UTC, datetime
from pathlib import Path

from lullwing.adapters.clock import SystemClock
from lullwing.commands.forecast_text import format_forecast
from lullwing.domain.airport import Airport
from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.domain.flight_plan import FlightPlan, validate_flight_plan
from lullwing.domain.forecast import Forecast
from lullwing.domain.schedule import MAX_YEAR, MIN_YEAR, resolve_local_time
from lullwing.reference.airports import get_airport
from lullwing.serialization import JsonValue
from lullwing.services.forecasting import build_forecast
from lullwing.weather.derived_run import DerivedRunError
from lullwing.weather.observation_directory import DirectoryObservations
from lullwing.weather.source import open_derived_run_source

ISO_DATE_LENGTH = len("2027-07-15")
MAX_QUOTED_TIME_LENGTH = 40


def configure_parser(parser: argparse.ArgumentParser) -> None:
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
    parser.set_defaults(run_command=run_forecast)


def run_forecast(arguments: argparse.Namespace) -> None:
    plan = build_flight_plan(arguments)
    now = arguments.now or SystemClock().get_current_time()
    now = now.astimezone(UTC) if now.tzinfo else now.replace(tzinfo=UTC)
    observations = arguments.observations and DirectoryObservations(arguments.observations, now)
    try:
        weather_source = open_derived_run_source(arguments.model_run, observations)
        forecast = build_forecast(weather_source, plan, now)
    except DerivedRunError as error:
        raise LullwingError(ErrorCode.INVALID_REQUEST, f"argument --model-run: {error}") from error
    if arguments.json:
        print(JsonValue[Forecast](forecast).model_dump_json())
    else:
        print(format_forecast(plan, forecast))


def build_flight_plan(arguments: argparse.Namespace) -> FlightPlan:
    origin = get_airport(arguments.origin, "origin")
    destination = get_airport(arguments.destination, "destination")
    plan = FlightPlan(
        origin,
        destination,
        departure_at=resolve_gate_time(arguments.departure, origin, "departure"),
        arrival_at=resolve_gate_time(arguments.arrival, destination, "arrival"),
        filed_cruise_fl=arguments.cruise_fl,
    )
    validate_flight_plan(plan)
    return plan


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


def resolve_gate_time(time: datetime, airport: Airport, field: str) -> datetime:
    return time.astimezone(UTC) if time.tzinfo else resolve_local_time(time, airport, field)
