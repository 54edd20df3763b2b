"""When a forecast is open, when it is rebuilt, and which state it is in."""

from datetime import datetime, timedelta

from lullwing.domain.flight_plan import (
    MAX_BLOCK_MINUTES,
    MIN_ROUTE_DISTANCE_KM,
    FlightPlan,
    compute_minutes_between,
)
from lullwing.domain.forecast import Forecast, ForecastState
from lullwing.domain.geodesy import compute_distance_km
from lullwing.domain.leg_records import FlightStatus
from lullwing.domain.leg_state import FINAL_STATUSES

FORECAST_LEAD_HOURS = 36
MIN_REBUILD_SHIFT_MINUTES = 30
# With the scheduler's interval and the queue, a polled report reaches a flight within 10 min.
OBSERVATION_REFRESH_MINUTES = 5
# Antipodal points, 20,015 km apart, have no single great circle.
MAX_ROUTE_DISTANCE_KM = 20_014.0


def compute_forecast_available_at(plan: FlightPlan) -> datetime:
    return plan.departure_at - timedelta(hours=FORECAST_LEAD_HOURS)


def has_flight_ended(plan: FlightPlan, status: FlightStatus, now: datetime) -> bool:
    return status in FINAL_STATUSES or now >= plan.landing_at


def can_forecast_plan(plan: FlightPlan) -> bool:
    """Return False for a plan without a path, such as a flight that returns to its origin."""
    airborne_minutes = compute_minutes_between(plan.takeoff_at, plan.landing_at)
    return (
        MIN_ROUTE_DISTANCE_KM <= plan.distance_km <= MAX_ROUTE_DISTANCE_KM
        and 0 < airborne_minutes <= MAX_BLOCK_MINUTES
    )


def has_plan_changed(forecast: Forecast, plan: FlightPlan, is_manual: bool) -> bool:
    """Return whether `forecast` needs a rebuild for `plan`. Every manual edit does."""
    shift_minutes = abs(compute_minutes_between(forecast.takeoff_at, plan.takeoff_at))
    is_edited = (
        shift_minutes > 0
        or abs(forecast.block_minutes - plan.block_minutes) >= 1
        or forecast.is_cruise_fl_estimated != (plan.filed_cruise_fl is None)
    )
    return (
        (is_manual and is_edited)
        or shift_minutes >= MIN_REBUILD_SHIFT_MINUTES
        or forecast.cruise_fl != plan.cruise_fl
        or compute_distance_km(forecast.origin, plan.origin) >= MIN_ROUTE_DISTANCE_KM
        or compute_distance_km(forecast.destination, plan.destination) >= MIN_ROUTE_DISTANCE_KM
    )


def compute_next_rebuild_at(
    plan: FlightPlan, status: FlightStatus, has_failed: bool, now: datetime
) -> datetime | None:
    """Return when the forecast is checked again without a new model run, or None for never."""
    if has_flight_ended(plan, status, now):
        return None
    available_at = compute_forecast_available_at(plan)
    if now < available_at:
        return available_at
    return now if has_failed else now + timedelta(minutes=OBSERVATION_REFRESH_MINUTES)


def resolve_forecast_state(
    plan: FlightPlan, status: FlightStatus, has_forecast: bool, has_failed: bool, now: datetime
) -> ForecastState:
    if status is FlightStatus.CANCELLED:
        return ForecastState.CANCELLED
    if now < compute_forecast_available_at(plan):
        return ForecastState.NOT_OPEN
    if has_forecast:
        return ForecastState.OUTDATED if has_failed else ForecastState.READY
    return ForecastState.UNAVAILABLE if has_failed else ForecastState.BUILDING


def is_forecast_open(state: ForecastState) -> bool:
    return state not in (ForecastState.CANCELLED, ForecastState.NOT_OPEN)
