"""The flight plan of a manually entered flight."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from lullwing.domain.airport import Airport
from lullwing.domain.errors import LullwingError
from lullwing.domain.flight_plan import (
    FlightPlan,
    compute_minutes_between,
    estimate_block_minutes,
    validate_flight_plan,
    validate_route,
)
from lullwing.domain.schedule import LocalSchedule, resolve_local_time


def build_manual_plan(origin: Airport, destination: Airport, schedule: LocalSchedule) -> FlightPlan:
    """Resolve and validate `schedule`. An error names one of its fields, or `destination`."""
    validate_route(origin, destination)
    departure_at = resolve_local_time(
        datetime.combine(schedule.departure_date, schedule.departure_time), origin, "departure_time"
    )
    estimated_arrival_at = departure_at + timedelta(
        minutes=estimate_block_minutes(origin, destination)
    )
    arrival_date = schedule.arrival_date or _find_nearest_date(
        schedule.arrival_time, ZoneInfo(destination.time_zone), estimated_arrival_at
    )
    arrival_at = resolve_local_time(
        datetime.combine(arrival_date, schedule.arrival_time), destination, "arrival_time"
    )
    plan = FlightPlan(origin, destination, departure_at, arrival_at, schedule.cruise_fl)
    try:
        validate_flight_plan(plan)
    except LullwingError as error:
        if error.field == "arrival":
            error.field = "arrival_time"
        raise
    return plan


def _find_nearest_date(local_time: time, time_zone: ZoneInfo, target: datetime) -> date:
    """Return the date on which `local_time` is nearest to `target`."""
    target_date = target.astimezone(time_zone).date()
    candidates = [
        datetime.combine(target_date + timedelta(days=day_offset), local_time, time_zone)
        for day_offset in (-1, 0, 1)
    ]
    return min(candidates, key=lambda at: abs(compute_minutes_between(target, at))).date()
