"""Stateless flight endpoints for guests."""

from flask import Blueprint

from lullwing.api.endpoint import Access, define_endpoint
from lullwing.api.flight_inputs import apply_flight_changes, build_requested_leg
from lullwing.api.flight_presenter import build_flight_detail
from lullwing.api.flight_restorer import restore_flight
from lullwing.api.rate_limits import limit_guest_requests
from lullwing.api.schemas.flight_requests import (
    MAX_GUEST_REFRESH_BODY_BYTES,
    FlightCreateRequest,
    GuestRefreshRequest,
)
from lullwing.api.schemas.flights import FlightDetail
from lullwing.context import get_current_time
from lullwing.domain.notification_records import NotificationKind
from lullwing.domain.notification_schedule import NEW_FLIGHT_STATES, NotificationStates
from lullwing.services.flights import build_flight
from lullwing.services.guest_flights import refresh_guest_leg

blueprint = Blueprint("guest_flights", __name__)


@blueprint.post("/guest/flights")
@limit_guest_requests
@define_endpoint(Access.PUBLIC)
def create_guest_flight(body: FlightCreateRequest) -> FlightDetail:
    """Build a flight for the device to store."""
    now = get_current_time()
    leg = build_requested_leg(body.leg, now, include_pro_data=False)
    return build_flight_detail(build_flight(leg, now), NEW_FLIGHT_STATES, now, is_pro=False)


@blueprint.post("/guest/flights/refresh")
@limit_guest_requests
@define_endpoint(Access.PUBLIC, max_body_bytes=MAX_GUEST_REFRESH_BODY_BYTES)
def refresh_guest_flight(body: GuestRefreshRequest) -> FlightDetail:
    """Update the device's copy of a flight."""
    now = get_current_time()
    flight = restore_flight(body.detail, now)
    if body.changes:
        apply_flight_changes(flight, body.changes, now)
    refresh_guest_leg(flight.leg, now)
    return build_flight_detail(flight, _read_welcome_state(body.detail), now, is_pro=False)


def _read_welcome_state(detail: FlightDetail) -> NotificationStates:
    """The other kinds fire on the device's own schedule, so they are never pending when past."""
    return {
        message.kind: message.state
        for message in detail.notifications
        if message.kind is NotificationKind.LANDED
    }
