"""Airport and leg search."""

from flask import Blueprint

from lullwing.api.endpoint import Access, define_endpoint
from lullwing.api.rate_limits import limit_guest_requests
from lullwing.api.schemas.search import (
    AirportList,
    AirportSearchQuery,
    LegList,
    LegOption,
    LegSearchQuery,
    RouteEstimate,
    RouteQuery,
)
from lullwing.context import get_current_time
from lullwing.domain.flight_number import parse_flight_number
from lullwing.domain.flight_plan import (
    compute_minutes_between,
    estimate_block_minutes,
    estimate_cruise_fl,
)
from lullwing.domain.geodesy import compute_distance_km
from lullwing.domain.leg_records import FlightNumber, Route, ScheduledLeg
from lullwing.reference.airports import find_airports, get_airport
from lullwing.services.leg_search import find_scheduled_legs, get_route_airports

MAX_AIRPORT_RESULT_COUNT = 12

blueprint = Blueprint("search", __name__)


@blueprint.get("/airports")
@limit_guest_requests
@define_endpoint(Access.PUBLIC)
def search_airports(query: AirportSearchQuery) -> AirportList:
    """Find airports by code, city or name."""
    return AirportList(airports=find_airports(query.text, MAX_AIRPORT_RESULT_COUNT))


@blueprint.get("/legs")
@limit_guest_requests
@define_endpoint(Access.PUBLIC)
def search_legs(query: LegSearchQuery) -> LegList:
    """Find scheduled legs by flight number or by route. No match is a `flightNotFound` error."""
    legs = find_scheduled_legs(_parse_leg_query(query), query.date, get_current_time())
    return LegList(legs=[_build_leg_option(leg) for leg in legs])


@blueprint.get("/route-estimate")
@limit_guest_requests
@define_endpoint(Access.PUBLIC)
def estimate_route(query: RouteQuery) -> RouteEstimate:
    """Estimate the distance, block time and flight level of a route."""
    origin, destination = get_route_airports(query.origin, query.destination)
    distance_km = compute_distance_km(origin, destination)
    return RouteEstimate(
        distance_km=round(distance_km),
        block_minutes=estimate_block_minutes(origin, destination),
        cruise_fl=estimate_cruise_fl(distance_km),
    )


def _parse_leg_query(query: LegSearchQuery) -> FlightNumber | Route:
    if query.flight_number or not (query.origin or query.destination):
        return parse_flight_number(query.flight_number or "")
    origin, destination = get_route_airports(query.origin or "", query.destination or "")
    return Route(origin.icao, destination.icao)


def _build_leg_option(leg: ScheduledLeg) -> LegOption:
    return LegOption(
        airline_code=leg.key.flight_number.airline_code,
        number=leg.key.flight_number.number,
        airline_name=leg.airline_name,
        operated_by=leg.operated_by,
        aircraft_type_name=leg.aircraft_type_name,
        date=leg.key.departure_date,
        origin=get_airport(leg.key.route.origin_icao),
        destination=get_airport(leg.key.route.dest_icao),
        sched_dep=leg.sched_dep,
        sched_arr=leg.sched_arr,
        block_minutes=round(compute_minutes_between(leg.sched_dep, leg.sched_arr)),
    )
