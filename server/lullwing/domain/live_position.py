"""Where the live page draws the aircraft."""

from dataclasses import dataclass

from lullwing.domain.flight_plan import compute_minutes_between
from lullwing.domain.flight_snapshot import FlightSnapshot
from lullwing.domain.geodesy import Position, compute_distance_km
from lullwing.domain.leg_records import FlightStatus
from lullwing.domain.path import build_timed_path
from lullwing.domain.rebuild_rules import can_forecast_plan

MAX_REPORT_AGE_MINUTES = 10
# A leg keeps its last position when later reports omit it, as they do over an ocean.
MAX_REPORT_LAG_KM = 300

AIRBORNE_STATUSES = frozenset({FlightStatus.AIRBORNE, FlightStatus.DIVERTED})


@dataclass(frozen=True)
class LivePosition(Position):
    is_estimated: bool


def locate_aircraft(flight: FlightSnapshot) -> LivePosition | None:
    """Return a current reported position, else an estimate from the times, else None."""
    if not _is_airborne(flight):
        return None
    reported, estimated = _get_reported_position(flight), _estimate_position(flight)
    if reported is None or estimated is None:
        return reported or estimated
    airport = flight.plan.destination
    lag_km = compute_distance_km(reported, airport) - compute_distance_km(estimated, airport)
    return estimated if lag_km > MAX_REPORT_LAG_KM else reported


def compute_flown_fraction(flight: FlightSnapshot, position: Position | None) -> float:
    if position is None:
        return 1.0 if flight.progress.status is FlightStatus.LANDED else 0.0
    flown_km = compute_distance_km(flight.plan.origin, position)
    total_km = flown_km + compute_distance_km(position, flight.plan.destination)
    return flown_km / total_km if total_km else 0.0


def _is_airborne(flight: FlightSnapshot) -> bool:
    status = flight.progress.status
    if flight.has_live_status:
        return status in AIRBORNE_STATUSES
    return status is FlightStatus.SCHEDULED and flight.taken_at >= flight.plan.takeoff_at


def _get_reported_position(flight: FlightSnapshot) -> LivePosition | None:
    position = flight.state.position
    age_minutes = compute_minutes_between(flight.state.reported_at, flight.taken_at)
    if position is None or age_minutes > MAX_REPORT_AGE_MINUTES:
        return None
    return LivePosition(position.lat, position.lon, is_estimated=False)


def _estimate_position(flight: FlightSnapshot) -> LivePosition | None:
    plan, now = flight.plan, flight.taken_at
    if flight.arrival_airport is None or now >= plan.arrival_at or not can_forecast_plan(plan):
        return None
    path = build_timed_path(plan)
    flown_km = path.compute_distances_km_at(compute_minutes_between(plan.takeoff_at, now))
    lat, lon = path.great_circle.compute_positions(flown_km)
    return LivePosition(float(lat), float(lon), is_estimated=True)
