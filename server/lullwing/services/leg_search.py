"""Finds scheduled legs in the flight source."""

from datetime import date, datetime

from lullwing.context import get_services
from lullwing.domain.airport import Airport
from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.domain.flight_plan import validate_route
from lullwing.domain.leg_records import FlightNumber, LegKey, Route, ScheduledLeg
from lullwing.domain.schedule import validate_departure_date
from lullwing.reference.airports import get_airport
from lullwing.services.source_calls import call_with_timeout


def get_route_airports(origin_code: str, destination_code: str) -> tuple[Airport, Airport]:
    origin = get_airport(origin_code, "origin")
    destination = get_airport(destination_code, "destination")
    validate_route(origin, destination)
    return origin, destination


def find_reported_airport(icao: str) -> Airport | None:
    """Return None for an airport that the source knows and the reference data lacks."""
    try:
        return get_airport(icao)
    except LullwingError:
        return None


def find_scheduled_legs(
    query: FlightNumber | Route, departure_date: date, now: datetime
) -> list[ScheduledLeg]:
    """Return at least one leg, or raise a `flightNotFound` error."""
    validate_departure_date(departure_date, now)
    legs = [
        leg
        for leg in call_with_timeout(get_services().flight_source.find_legs, query, departure_date)
        if find_reported_airport(leg.key.route.origin_icao)
        and find_reported_airport(leg.key.route.dest_icao)
    ]
    if not legs:
        raise LullwingError(
            ErrorCode.FLIGHT_NOT_FOUND, f"no leg matches {query} on {departure_date}"
        )
    return legs


def get_scheduled_leg(leg_key: LegKey, now: datetime) -> ScheduledLeg:
    """Return the leg of `leg_key`, whose airline code may be an ICAO code."""
    for leg in find_scheduled_legs(leg_key.flight_number, leg_key.departure_date, now):
        if leg.key.route == leg_key.route:
            return leg
    raise LullwingError(ErrorCode.FLIGHT_NOT_FOUND, f"no leg matches {leg_key}")
