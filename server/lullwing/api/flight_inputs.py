"""Applies the request bodies that the account and guest endpoints share."""

from datetime import datetime

from lullwing.api.schemas.flight_requests import (
    FlightChanges,
    ListedLegInput,
    ManualLegInput,
    ManualSchedule,
)
from lullwing.domain.flight_number import parse_flight_number
from lullwing.domain.leg_records import LegKey, Route
from lullwing.domain.schedule import LocalSchedule
from lullwing.models.flight import Flight
from lullwing.models.leg import Leg
from lullwing.reference.airlines import convert_to_iata_number
from lullwing.services.flights import mark_flight_landed, reschedule_flight
from lullwing.services.leg_search import get_route_airports
from lullwing.services.legs import build_listed_leg, build_manual_leg


def build_requested_leg(
    leg_input: ListedLegInput | ManualLegInput, now: datetime, *, include_pro_data: bool
) -> Leg:
    """Return an unsaved leg with its status and forecast. This calls the sources."""
    origin, destination = get_route_airports(leg_input.origin, leg_input.destination)
    if isinstance(leg_input, ListedLegInput):
        route = Route(origin.icao, destination.icao)
        leg_key = LegKey(parse_flight_number(leg_input.flight_number), leg_input.date, route)
        return build_listed_leg(leg_key, now, include_pro_data=include_pro_data)
    number_text = (leg_input.flight_number or "").strip()
    flight_number = (
        convert_to_iata_number(parse_flight_number(number_text)) if number_text else None
    )
    schedule = _convert_schedule(leg_input.schedule)
    return build_manual_leg(flight_number, origin, destination, schedule, now)


def apply_flight_changes(flight: Flight, changes: FlightChanges, now: datetime) -> None:
    if changes.notify_enabled is not None:
        flight.notify_enabled = changes.notify_enabled
    if changes.schedule:
        reschedule_flight(flight, _convert_schedule(changes.schedule), now)
    if changes.is_landed:
        mark_flight_landed(flight, now)


def _convert_schedule(schedule: ManualSchedule) -> LocalSchedule:
    return LocalSchedule(
        schedule.date,
        schedule.departure_time,
        schedule.arrival_time,
        schedule.arrival_date,
        schedule.cruise_fl,
    )
