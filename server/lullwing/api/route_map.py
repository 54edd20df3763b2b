"""Layer data for the Pro route map."""

from uuid import UUID

from flask import Blueprint

from lullwing.api.authentication import get_current_user
from lullwing.api.endpoint import Access, define_endpoint
from lullwing.context import get_current_time, get_services
from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.domain.map_records import RouteMap
from lullwing.domain.rebuild_rules import is_forecast_open
from lullwing.models.base import release_connection
from lullwing.serialization import JsonModel
from lullwing.services.entitlements import has_pro_access
from lullwing.services.flights import load_flight
from lullwing.services.route_map import build_route_map

blueprint = Blueprint("route_map", __name__)


class RouteMapResult(JsonModel):
    map: RouteMap


@blueprint.get("/flights/<uuid:flight_id>/map")
@define_endpoint(Access.TOKEN)
def get_route_map(flight_id: UUID) -> RouteMapResult:
    """Read the weather around a flight, from takeoff to landing. Requires Pro."""
    now = get_current_time()
    user = get_current_user()
    if not has_pro_access(user, now):
        raise LullwingError(ErrorCode.PRO_REQUIRED, "the route map requires Pro")
    leg = load_flight(user.id, flight_id).leg
    forecast = leg.forecast if is_forecast_open(leg.get_forecast_state(now)) else None
    release_connection()
    return RouteMapResult(map=build_route_map(get_services().weather_source, leg.plan, forecast))
