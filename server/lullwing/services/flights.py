"""The flights of an account."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from operator import attrgetter
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, exists, func, select
from sqlalchemy.orm import contains_eager, joinedload

from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.domain.leg_records import FlightStatus
from lullwing.domain.notification_records import NotificationKind, NotificationState
from lullwing.domain.notification_schedule import NotificationStates
from lullwing.domain.schedule import LocalSchedule
from lullwing.models.base import DataclassJson, db
from lullwing.models.flight import Flight
from lullwing.models.leg import DETAIL_GROUP, Leg
from lullwing.models.notification import IS_PLANNED_KIND, Notification
from lullwing.models.user import User
from lullwing.services.leg_store import save_private_leg, save_shared_leg
from lullwing.services.legs import edit_schedule
from lullwing.services.sharing import get_active_share_token

# While its row exists, a repeated merge does not restore a deleted flight.
DELETED_FLIGHT_RETENTION_DAYS = 7

SELECT_FLIGHTS = (
    select(Flight)
    .join(Flight.leg)
    .where(Flight.user_id == bindparam("user_id"), Flight.deleted_at.is_(None))
)
SELECT_FLIGHT_SUMMARIES = SELECT_FLIGHTS.options(contains_eager(Flight.leg)).order_by(
    Leg.sched_dep, Flight.id
)
SELECT_FLIGHT_DETAILS = SELECT_FLIGHTS.options(
    contains_eager(Flight.leg).undefer_group(DETAIL_GROUP)
)
NOTIFICATION_STATES_TYPE = DataclassJson(dict[NotificationKind, NotificationState])
NOTIFICATION_STATES_COLUMN = (
    select(
        func.jsonb_object_agg(Notification.kind, Notification.state, type_=NOTIFICATION_STATES_TYPE)
    )
    .where(Notification.flight_id == Flight.id, IS_PLANNED_KIND)
    .label("notification_states")
)
SELECT_FLIGHT_DETAILS_WITH_STATES = (
    SELECT_FLIGHT_DETAILS.add_columns(NOTIFICATION_STATES_COLUMN)
    .where(Flight.id == bindparam("flight_id"))
    .options(joinedload(Flight.user).load_only(User.id).joinedload(User.entitlements))
)


def load_flights(user_id: UUID) -> Sequence[Flight]:
    """Return the user's flights by scheduled departure, without the large columns of their legs."""
    return db.session.scalars(SELECT_FLIGHT_SUMMARIES, {"user_id": user_id}).all()


def load_flight(user_id: UUID, flight_id: UUID) -> Flight:
    """Return the flight with its whole leg. A deleted flight or another user's is `notFound`."""
    flight, _ = load_flight_with_states(user_id, flight_id)
    return flight


def load_flight_with_states(user_id: UUID, flight_id: UUID) -> tuple[Flight, NotificationStates]:
    """Return the flight and its notification states. The query also loads the entitlements."""
    parameters = {"user_id": user_id, "flight_id": flight_id}
    result = db.session.execute(SELECT_FLIGHT_DETAILS_WITH_STATES, parameters)
    row = result.unique(attrgetter("Flight")).one_or_none()
    if row is None:
        raise LullwingError(ErrorCode.NOT_FOUND, f"flight {flight_id} does not exist")
    return row.Flight, row.notification_states or {}


def lock_user_flights(user_id: UUID) -> None:
    """Serialize the transactions that change the flights of one user."""
    statement = select(User.id).where(User.id == user_id).with_for_update(key_share=True)
    if db.session.scalar(statement) is None:
        raise LullwingError(ErrorCode.UNAUTHORIZED, "the account has been deleted")


def lock_flight(user_id: UUID, flight_id: UUID) -> Flight:
    """Return the flight for a change. A deleted flight or another user's is `notFound`."""
    lock_user_flights(user_id)
    return load_flight(user_id, flight_id)


def build_flight(leg: Leg, now: datetime) -> Flight:
    """Return an unsaved flight without a user."""
    return Flight(id=uuid4(), leg=leg, created_at=now, notify_enabled=False)


def add_flight(user_id: UUID, leg: Leg, now: datetime) -> tuple[Flight, bool]:
    """Track the unsaved `leg`. Return the user's flight for it, and whether that flight is new."""
    lock_user_flights(user_id)
    flights_on_date = db.session.scalars(
        SELECT_FLIGHT_DETAILS.where(Leg.departure_date == leg.departure_date), {"user_id": user_id}
    ).all()
    for flight in flights_on_date:
        if flight.leg.identity == leg.identity:
            return flight, False
    saved_leg = save_shared_leg(leg, now) if leg.has_live_status else save_private_leg(leg, user_id)
    flight = build_flight(saved_leg, now)
    flight.user_id = user_id
    db.session.add(flight)
    return flight, True


def reschedule_flight(flight: Flight, schedule: LocalSchedule, now: datetime) -> None:
    # A later arrival must not reactivate an expired link.
    flight.share_token = get_active_share_token(flight, now)
    edit_schedule(flight.leg, schedule, now)
    if flight.leg.sched_dep > now:
        flight.marked_landed_at = None


def mark_flight_landed(flight: Flight, now: datetime) -> None:
    progress = flight.get_progress(now)
    if progress.status is FlightStatus.LANDED:
        return
    if progress.status is FlightStatus.CANCELLED or now < progress.departure_at:
        raise LullwingError(
            ErrorCode.NOT_DEPARTED,
            f"is_landed needs a flight that has departed, got status {progress.status} "
            f"and departure {progress.departure_at.isoformat()}",
            field="is_landed",
        )
    flight.marked_landed_at = now


def soft_delete_flight(flight: Flight, now: datetime) -> None:
    flight.deleted_at = now
    flight.share_token = None


def delete_unused_rows(now: datetime) -> None:
    """Delete the soft-deleted flights past their retention period, and the legs with no flight."""
    deleted_before = now - timedelta(days=DELETED_FLIGHT_RETENTION_DAYS)
    db.session.execute(delete(Flight).where(Flight.deleted_at <= deleted_before))
    db.session.execute(delete(Leg).where(~exists().where(Flight.leg_id == Leg.id)))
