"""Validation of a `FlightDetail` that comes back from a device, which is untrusted."""

import math
import re
from functools import cache
from itertools import pairwise
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator

from lullwing.api.schemas.flights import FlightDetail, FlightSummary
from lullwing.api.schemas.value_bounds import validate_bounds
from lullwing.domain.airport import Airport
from lullwing.domain.errors import LullwingError
from lullwing.domain.flight_number import parse_flight_number
from lullwing.domain.flight_plan import MAX_BLOCK_MINUTES, FlightPlan, validate_flight_plan
from lullwing.domain.forecast import Forecast
from lullwing.domain.forecast_overview import list_periods
from lullwing.domain.geodesy import compute_distance_km
from lullwing.domain.intensity import Intensity
from lullwing.domain.leg_records import FlightNumber
from lullwing.domain.path import SAMPLE_SPACING_KM

AIRPORT_CODE_PATTERN = re.compile(r"[A-Z0-9-]{3,8}")
MAX_ELEVATION_FT = 20_000

_load_time_zone_names = cache(available_timezones)


def read_flight_number(summary: FlightSummary) -> FlightNumber | None:
    if not (summary.has_live_status or summary.airline_code or summary.number):
        return None
    return parse_flight_number(f"{summary.airline_code or ''} {summary.number or ''}")


def read_schedule(summary: FlightSummary) -> FlightPlan:
    return FlightPlan(
        origin=summary.origin,
        destination=summary.destination,
        departure_at=summary.sched_dep,
        arrival_at=summary.sched_arr,
        filed_cruise_fl=None if summary.is_cruise_fl_estimated else summary.cruise_fl,
    )


def _validate_detail(detail: FlightDetail) -> FlightDetail:
    """Check the parts that the server reads. It ignores `notifications` and `pro`."""
    summary = detail.flight
    validate_bounds("detail", [summary, detail.forecast, detail.aircraft, detail.arrival_weather])
    for airport in (summary.origin, summary.destination, summary.diverted_to):
        if airport:
            _validate_airport(airport)
    try:
        read_flight_number(summary)
        validate_flight_plan(read_schedule(summary))
    except LullwingError as error:
        raise ValueError(str(error)) from error
    if detail.forecast:
        _validate_profile(detail.forecast)
        _validate_periods(detail.forecast)
    return detail


def _validate_airport(airport: Airport) -> None:
    for code in (airport.icao, airport.iata):
        if not AIRPORT_CODE_PATTERN.fullmatch(code):
            raise ValueError(f"icao and iata must be airport codes, got {code!r}")
    if airport.time_zone not in _load_time_zone_names():
        raise ValueError(f"time_zone must be an IANA time zone, got {airport.time_zone!r}")
    if abs(airport.elevation_ft) > MAX_ELEVATION_FT:
        raise ValueError(
            f"elevation_ft must be within {MAX_ELEVATION_FT} of 0, got {airport.elevation_ft}"
        )


def _validate_profile(forecast: Forecast) -> None:
    distance_km = compute_distance_km(forecast.origin, forecast.destination)
    sample_count = math.ceil(distance_km / SAMPLE_SPACING_KM) + 1
    profile = forecast.profile
    if {len(profile.at_min), len(profile.altitude_ft), len(profile.terrain_ft)} != {sample_count}:
        raise ValueError(f"profile must have {sample_count} samples for {distance_km:.0f} km")
    if profile.at_min != sorted(profile.at_min):
        raise ValueError("profile.at_min must be in ascending order")


def _validate_periods(forecast: Forecast) -> None:
    if not 0 < forecast.airborne_minutes <= MAX_BLOCK_MINUTES:
        raise ValueError(
            f"airborne_minutes must be between 1 and {MAX_BLOCK_MINUTES}, "
            f"got {forecast.airborne_minutes}"
        )
    periods = [(period.start_min, period.end_min) for period in list_periods(forecast)]
    edges = sorted({0, *(end_min for _, end_min in periods)})
    if periods != list(pairwise(edges)) or edges[-1] != forecast.airborne_minutes:
        raise ValueError("segments and coverage_gaps must cover airborne_minutes exactly once")
    for segment in forecast.segments:
        if (segment.cause is None) != (segment.intensity is Intensity.SMOOTH):
            raise ValueError(
                f"cause must be null exactly when intensity is smooth, "
                f"got {segment.cause} and {segment.intensity}"
            )


DeviceFlightDetail = Annotated[FlightDetail, AfterValidator(_validate_detail)]
