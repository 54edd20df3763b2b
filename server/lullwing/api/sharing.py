"""Share links."""

from uuid import UUID

from flask import Blueprint

from lullwing.api.authentication import get_current_user
from lullwing.api.endpoint import Access, define_endpoint
from lullwing.api.flight_presenter import load_account_detail
from lullwing.api.schemas.flights import FlightDetail
from lullwing.context import get_current_time, get_settings
from lullwing.models.base import db
from lullwing.serialization import JsonModel
from lullwing.services.announcements import announce_flight_changes, announce_revoked_links
from lullwing.services.flights import lock_flight
from lullwing.services.sharing import start_sharing

blueprint = Blueprint("sharing", __name__)


class ShareResult(JsonModel):
    url: str
    detail: FlightDetail


@blueprint.post("/flights/<uuid:flight_id>/share")
@define_endpoint(Access.TOKEN)
def create_share_link(flight_id: UUID) -> ShareResult:
    """Return the flight's active share link, or create one."""
    now, user = get_current_time(), get_current_user()
    flight = lock_flight(user.id, flight_id)
    share_token = start_sharing(flight, now)
    db.session.commit()
    announce_flight_changes([flight_id])
    url = f"{get_settings().public_url.rstrip('/')}/live/{share_token}"
    return ShareResult(url=url, detail=load_account_detail(user, flight_id, now))


@blueprint.delete("/flights/<uuid:flight_id>/share")
@define_endpoint(Access.TOKEN)
def delete_share_link(flight_id: UUID) -> FlightDetail:
    """Revoke the flight's share link."""
    user = get_current_user()
    flight = lock_flight(user.id, flight_id)
    share_token, flight.share_token = flight.share_token, None
    db.session.commit()
    announce_flight_changes([flight_id])
    announce_revoked_links([share_token])
    return load_account_detail(user, flight_id, get_current_time())
