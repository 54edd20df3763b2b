"""Builds and edits legs without using the database, so guests and accounts share the code."""

from dataclasses import replace
from datetime import date, datetime
from uuid import uuid4

from lullwing.domain.airport import Airport
from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.domain.flight_plan import FlightPlan
from lullwing.domain.leg_records import FlightNumber, LegKey
from lullwing.domain.leg_state import LegState
from lullwing.domain.manual_plan import build_manual_plan
from lullwing.domain.schedule import LocalSchedule, validate_departure_date
from lullwing.models.leg import Leg
from lullwing.reference.airports import get_airport
from lullwing.services.leg_search import get_scheduled_leg
from lullwing.services.leg_status import refresh_status
from lullwing.services.leg_weather import refresh_weather, set_forecast


def build_leg(
    flight_number: FlightNumber | None, departure_date: date, schedule: FlightPlan, now: datetime
) -> Leg:
    """Return an unsaved leg with no live status and no forecast."""
    return Leg(
        id=uuid4(),
        has_live_status=False,
        airline_code=flight_number.airline_code if flight_number else None,
        number=flight_number.number if flight_number else None,
        departure_date=departure_date,
        origin_icao=schedule.origin.icao,
        dest_icao=schedule.destination.icao,
        origin=schedule.origin,
        destination=schedule.destination,
        sched_dep=schedule.departure_at,
        sched_arr=schedule.arrival_at,
        state=LegState(reported_at=now, filed_cruise_fl=schedule.filed_cruise_fl),
        last_refreshed_at=now,
        has_rebuild_failed=False,
        next_rebuild_at=now,
    )


def build_listed_leg(leg_key: LegKey, now: datetime, *, include_pro_data: bool) -> Leg:
    """Return an unsaved leg from the flight source, with its status and forecast."""
    scheduled = get_scheduled_leg(leg_key, now)
    origin = get_airport(leg_key.route.origin_icao)
    destination = get_airport(leg_key.route.dest_icao)
    schedule = FlightPlan(origin, destination, scheduled.sched_dep, scheduled.sched_arr)
    leg = build_leg(scheduled.key.flight_number, leg_key.departure_date, schedule, now)
    leg.has_live_status = True
    leg.airline_name = scheduled.airline_name
    leg.operated_by = scheduled.operated_by
    refresh_status(leg, now, include_pro_data=include_pro_data)
    refresh_weather(leg, now)
    return leg


def build_manual_leg(
    flight_number: FlightNumber | None,
    origin: Airport,
    destination: Airport,
    schedule: LocalSchedule,
    now: datetime,
) -> Leg:
    """Return an unsaved leg from the user's input, with its forecast."""
    validate_departure_date(schedule.departure_date, now)
    plan = build_manual_plan(origin, destination, schedule)
    leg = build_leg(flight_number, schedule.departure_date, plan, now)
    refresh_weather(leg, now)
    return leg


def edit_schedule(leg: Leg, schedule: LocalSchedule, now: datetime) -> None:
    """Replace the times and flight level of a manual leg. The caller rebuilds its forecast."""
    if leg.has_live_status:
        raise LullwingError(
            ErrorCode.SCHEDULE_NOT_EDITABLE,
            "schedule can be changed only on a manually entered flight",
            field="schedule",
        )
    has_new_date = schedule.departure_date != leg.departure_date
    if has_new_date:
        validate_departure_date(schedule.departure_date, now)
    plan = build_manual_plan(leg.origin, leg.destination, schedule)
    if has_new_date:
        set_forecast(leg, None)
        leg.arrival_outlook = None
    leg.departure_date = schedule.departure_date
    leg.sched_dep = plan.departure_at
    leg.sched_arr = plan.arrival_at
    leg.state = replace(leg.state, filed_cruise_fl=plan.filed_cruise_fl)
    leg.last_refreshed_at = now
    leg.next_rebuild_at = now
