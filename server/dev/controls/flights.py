"""Controls for the fake flight source."""

import datetime as dt

from flask import Blueprint
from sqlalchemy import func, tuple_, update

from dev.fakes.flight_simulation import LegOverrides
from dev.fakes.flight_source import FakeFlightSource, SourceMode
from dev.fakes.timetable import TimetableEntry, find_entries
from dev.state import get_dev_state
from lullwing.api.endpoint import Access, define_endpoint
from lullwing.context import get_current_time, get_services
from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.domain.flight_number import parse_flight_number
from lullwing.models.base import db
from lullwing.models.leg import Leg
from lullwing.reference.airports import get_airport
from lullwing.serialization import JsonModel

blueprint = Blueprint("dev_flights", __name__, url_prefix="/dev")


class LegChangeRequest(LegOverrides):
    flight_number: str
    date: dt.date
    origin: str | None = None
    """When absent, every leg of the number changes."""


class SourceModeRequest(JsonModel):
    mode: SourceMode


@blueprint.post("/flights/changes")
@define_endpoint(Access.PUBLIC)
def change_flight(body: LegChangeRequest) -> None:
    """Add overrides to a timetable leg, and make its stored legs due for a poll."""
    if body.diverted_to:
        get_airport(body.diverted_to, "diverted_to")
    origin = get_airport(body.origin, "origin") if body.origin else None
    entries = [
        entry
        for _, entry in find_entries(parse_flight_number(body.flight_number))
        if origin in (None, entry.departure.airport)
    ]
    if not entries:
        raise LullwingError(
            ErrorCode.FLIGHT_NOT_FOUND,
            f"no leg has flight_number {body.flight_number!r} and origin {body.origin!r}",
        )
    for entry in entries:
        _create_source().add_overrides(entry, body.date, body)
        _update_stored_legs(entry, body)
    db.session.commit()


@blueprint.post("/flight-source")
@define_endpoint(Access.PUBLIC)
def set_flight_source_mode(body: SourceModeRequest) -> None:
    _create_source().set_mode(body.mode)


def _create_source() -> FakeFlightSource:
    return FakeFlightSource(get_dev_state(), get_services().clock)


def _update_stored_legs(entry: TimetableEntry, body: LegChangeRequest) -> None:
    """Make the legs due. A status report has no airline name, so that is written directly."""
    numbers = [(number.airline_code, number.number) for number in entry.flight_numbers]
    db.session.execute(
        update(Leg)
        .where(
            Leg.has_live_status,
            tuple_(Leg.airline_code, Leg.number).in_(numbers),
            Leg.departure_date == body.date,
            Leg.origin_icao == entry.route.origin_icao,
        )
        .values(
            next_poll_at=get_current_time(),
            airline_name=func.coalesce(body.airline_name, Leg.airline_name),
        )
    )
