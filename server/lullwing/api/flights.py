"""The flights of the signed-in user."""

from datetime import datetime
from uuid import UUID

from flask import Blueprint

from lullwing.api.authentication import get_current_user
from lullwing.api.endpoint import Access, define_endpoint
from lullwing.api.flight_inputs import apply_flight_changes, build_requested_leg
from lullwing.api.flight_presenter import build_flight_summary, load_account_detail
from lullwing.api.flight_restorer import restore_flight
from lullwing.api.rate_limits import limit_merge_requests
from lullwing.api.schemas.flight_requests import (
    MAX_MERGE_BODY_BYTES,
    FlightChanges,
    FlightCreateRequest,
    FlightCreateResult,
    MergeRequest,
    MergeResult,
)
from lullwing.api.schemas.flights import FlightDetail, FlightList
from lullwing.context import get_current_time
from lullwing.models.base import db, release_connection
from lullwing.services.announcements import announce_flight_changes, announce_revoked_links
from lullwing.services.flights import (
    add_flight,
    load_flight,
    load_flights,
    lock_flight,
    soft_delete_flight,
)
from lullwing.services.leg_store import lock_leg
from lullwing.services.leg_weather import compute_weather
from lullwing.services.merge import confirm_active_legs, merge_guest_flights, refresh_manual_legs
from lullwing.services.notifications import schedule_edited_flight, schedule_new_flights
from lullwing.services.stored_forecasts import store_weather

blueprint = Blueprint("flights", __name__)


@blueprint.get("/flights")
@define_endpoint(Access.TOKEN)
def list_flights() -> FlightList:
    """List upcoming and past flights."""
    now = get_current_time()
    flights = load_flights(get_current_user().id)
    return FlightList(flights=[build_flight_summary(flight, now) for flight in flights])


@blueprint.post("/flights")
@define_endpoint(Access.TOKEN)
def create_flight(body: FlightCreateRequest) -> FlightCreateResult:
    """Track a leg."""
    now = get_current_time()
    release_connection()
    leg = build_requested_leg(body.leg, now, include_pro_data=True)
    flight, is_new = add_flight(get_current_user().id, leg, now)
    schedule_new_flights([flight.id], now)
    db.session.commit()
    if is_new:
        announce_flight_changes([flight.id])
    detail = load_account_detail(get_current_user(), flight.id, now)
    return FlightCreateResult(detail=detail, is_new=is_new)


@blueprint.post("/flights/merge")
@limit_merge_requests
@define_endpoint(Access.TOKEN, max_body_bytes=MAX_MERGE_BODY_BYTES)
def merge_flights(body: MergeRequest) -> MergeResult:
    """Move guest flights into the account."""
    now = get_current_time()
    release_connection()
    details_by_id = {detail.flight.id: detail for detail in body.details}
    guest_flights = [restore_flight(detail, now) for detail in details_by_id.values()]
    refresh_manual_legs(guest_flights, now)
    confirmed_legs = confirm_active_legs(guest_flights, now)
    merged = merge_guest_flights(get_current_user().id, guest_flights, confirmed_legs, now)
    flight_ids = list(merged.ids_by_guest_id.values())
    schedule_new_flights(flight_ids, now)
    db.session.commit()
    # A device reloads its list on every event, so one event announces all the new flights.
    announce_flight_changes(merged.updated_ids or flight_ids[:1])
    return MergeResult(flight_ids=merged.ids_by_guest_id)


@blueprint.get("/flights/<uuid:flight_id>")
@define_endpoint(Access.TOKEN)
def get_flight(flight_id: UUID) -> FlightDetail:
    """Read a flight with its forecast."""
    return load_account_detail(get_current_user(), flight_id, get_current_time())


@blueprint.patch("/flights/<uuid:flight_id>")
@define_endpoint(Access.TOKEN)
def update_flight(flight_id: UUID, body: FlightChanges) -> FlightDetail:
    """Change a flight."""
    now = get_current_time()
    flight = lock_flight(get_current_user().id, flight_id)
    apply_flight_changes(flight, body, now)
    schedule_edited_flight(flight_id, now)
    db.session.commit()
    if body.schedule:
        _rebuild_weather(flight_id, now)
    announce_flight_changes([flight_id])
    return load_account_detail(get_current_user(), flight_id, now)


@blueprint.delete("/flights/<uuid:flight_id>")
@define_endpoint(Access.TOKEN)
def delete_flight(flight_id: UUID) -> None:
    """Delete a flight and revoke its share link."""
    flight = lock_flight(get_current_user().id, flight_id)
    share_token = flight.share_token
    soft_delete_flight(flight, get_current_time())
    db.session.commit()
    announce_flight_changes([flight_id])
    announce_revoked_links([share_token])


def _rebuild_weather(flight_id: UUID, now: datetime) -> None:
    leg = load_flight(get_current_user().id, flight_id).leg
    release_connection()
    weather = compute_weather(leg, now)
    # Waits for any other transaction, whose lock would make `store_weather` skip the leg.
    lock_leg(leg.id)
    store_weather({leg.id: weather}, now)
    db.session.commit()
