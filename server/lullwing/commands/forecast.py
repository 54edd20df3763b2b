"""Print the turbulence and storm forecast for a flight."""

import argparse
from datetime import UTC, datetime

from lullwing.adapters.clock import SystemClock
from lullwing.commands.forecast_text import format_forecast
from lullwing.domain.airport import Airport
from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.domain.flight_plan import FlightPlan, validate_flight_plan
from lullwing.domain.forecast import Forecast
from lullwing.domain.schedule import resolve_local_time
from lullwing.reference.airports import get_airport
from lullwing.serialization import JsonValue
from lullwing.services.forecasting import build_forecast
from lullwing.weather.derived_run import DerivedRunError
from lullwing.weather.observation_directory import DirectoryObservations
from lullwing.weather.source import open_derived_run_source


def run_command(arguments: argparse.Namespace) -> None:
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


def resolve_gate_time(time: datetime, airport: Airport, field: str) -> datetime:
    return time.astimezone(UTC) if time.tzinfo else resolve_local_time(time, airport, field)
