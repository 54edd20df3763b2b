"""The shared live page. Its templates get a `FlightSnapshot`, so no forecast and no identity."""

from http import HTTPStatus

from flask import Blueprint, Response, render_template, request

from lullwing.api.rate_limits import limit_page_file_requests, limit_page_requests
from lullwing.context import get_current_time
from lullwing.domain.flight_snapshot import FlightSnapshot
from lullwing.domain.leg_records import FlightStatus
from lullwing.domain.live_position import compute_flown_fraction, locate_aircraft
from lullwing.domain.live_status import describe_live_status
from lullwing.domain.live_stops import list_live_stops
from lullwing.domain.local_time import format_dated_time, format_local_date, format_local_time
from lullwing.reference.locations import describe_location
from lullwing.services.flight_snapshots import build_flight_snapshot
from lullwing.services.live_map import draw_live_map
from lullwing.services.sharing import find_shared_flight

REFRESH_INTERVAL_SECONDS = 60
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; img-src 'self'; "
        "connect-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
}
STEP_INDEX_BY_STATUS = {
    FlightStatus.SCHEDULED: 0,
    FlightStatus.BOARDING: 1,
    FlightStatus.DEPARTED: 2,
    FlightStatus.AIRBORNE: 3,
    FlightStatus.DIVERTED: 3,
    FlightStatus.LANDED: 4,
}

blueprint = Blueprint(
    "live_page", __name__, static_folder="../static/live", static_url_path="/static/live"
)
limit_page_file_requests(blueprint)
blueprint.add_app_template_filter(format_dated_time)
blueprint.add_app_template_filter(format_local_date)
blueprint.add_app_template_filter(format_local_time)


@blueprint.get("/live/<token>")
@limit_page_requests
def get_live_page(token: str) -> Response:
    """Render the page. The `map` query parameter identifies the client's cached base map."""
    now = get_current_time()
    flight = find_shared_flight(token, now)
    if flight is None:
        html = render_template("live/unavailable.html")
        return Response(html, HTTPStatus.NOT_FOUND, PAGE_HEADERS)
    html = _render_flight(build_flight_snapshot(flight, now), request.args.get("map"))
    return Response(html, HTTPStatus.OK, PAGE_HEADERS)


def _render_flight(flight: FlightSnapshot, loaded_map_key: str | None) -> str:
    position = locate_aircraft(flight)
    return render_template(
        "live/flight.html",
        flight=flight,
        status=describe_live_status(flight),
        stops=list_live_stops(flight),
        step_index=STEP_INDEX_BY_STATUS.get(flight.progress.status),
        position=position,
        location_text=position and describe_location(position.lat, position.lon),
        flown_percent=round(100 * compute_flown_fraction(flight, position)),
        live_map=draw_live_map(flight, position),
        loaded_map_key=loaded_map_key,
        refresh_seconds=REFRESH_INTERVAL_SECONDS,
    )
