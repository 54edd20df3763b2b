"""Moves a guest's flights into an account.

A device's copy is untrusted, so it is only ever saved as a private leg. Before takeoff, a flight
joins the shared leg instead when the flight source confirms it.
"""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from lullwing.domain.errors import LullwingError
from lullwing.interfaces import SourceUnavailableError
from lullwing.models.base import db
from lullwing.models.flight import Flight
from lullwing.models.leg import Leg, LegIdentity
from lullwing.services.flights import lock_user_flights
from lullwing.services.leg_status import get_leg_key
from lullwing.services.leg_store import save_private_leg, save_shared_leg
from lullwing.services.leg_weather import refresh_weather
from lullwing.services.legs import build_listed_leg

# These bound the source calls of one request. The periodic tasks update any later flights.
MAX_CONFIRMED_LEG_COUNT = 10
MAX_REFRESHED_LEG_COUNT = 10


@dataclass(frozen=True)
class MergedFlights:
    ids_by_guest_id: dict[UUID, UUID]
    updated_ids: list[UUID]
    """The flights that the account already had, and that the merge changed."""


def confirm_active_legs(guest_flights: Sequence[Flight], now: datetime) -> list[Leg]:
    """Return unsaved legs from the sources for the guest's next live flights.

    A flight past its takeoff is excluded, because a new forecast would lack its flown values.
    """
    guest_legs = [flight.leg for flight in guest_flights]
    active_legs = [leg for leg in guest_legs if leg.next_poll_at and now < leg.plan.takeoff_at]
    active_legs.sort(key=lambda leg: leg.sched_dep)
    confirmed_legs = []
    for guest_leg in active_legs[:MAX_CONFIRMED_LEG_COUNT]:
        try:
            leg = build_listed_leg(get_leg_key(guest_leg), now, include_pro_data=True)
        except SourceUnavailableError:
            break
        except LullwingError:
            continue
        if leg.has_rebuild_failed and guest_leg.forecast:
            break
        confirmed_legs.append(leg)
    return confirmed_legs


def refresh_manual_legs(guest_flights: Sequence[Flight], now: datetime) -> None:
    """Give the guest's next manual flights their full arrival outlook, which a guest lacks."""
    guest_legs = [flight.leg for flight in guest_flights]
    manual_legs = [leg for leg in guest_legs if leg.next_rebuild_at and not leg.has_live_status]
    manual_legs.sort(key=lambda leg: leg.sched_dep)
    for leg in manual_legs[:MAX_REFRESHED_LEG_COUNT]:
        refresh_weather(leg, now)
        if leg.has_rebuild_failed:
            break


def merge_guest_flights(
    user_id: UUID, guest_flights: Sequence[Flight], confirmed_legs: Sequence[Leg], now: datetime
) -> MergedFlights:
    """Save the flights that the account lacks, and update those that it has."""
    lock_user_flights(user_id)
    old_matches = _match_account_flights(user_id, guest_flights)
    new_flights = {
        flight.leg.identity: flight for flight in guest_flights if flight.id not in old_matches
    }
    # A fixed order of locks prevents a deadlock between two merges.
    for leg in sorted(confirmed_legs, key=lambda leg: leg.identity):
        if flight := new_flights.pop(leg.identity, None):
            flight.leg = save_shared_leg(leg, now)
            _insert_flights(user_id, [flight])
    for flight in new_flights.values():
        save_private_leg(flight.leg, user_id)
    _insert_flights(user_id, new_flights.values())

    matches = _match_account_flights(user_id, guest_flights)
    for flight in guest_flights:
        match = matches[flight.id]
        match.marked_landed_at = match.marked_landed_at or flight.marked_landed_at
        match.notify_enabled = match.notify_enabled or flight.notify_enabled
    return MergedFlights(
        ids_by_guest_id={guest_id: match.id for guest_id, match in matches.items()},
        updated_ids=[match.id for match in old_matches.values() if db.session.is_modified(match)],
    )


def _match_account_flights(user_id: UUID, guest_flights: Sequence[Flight]) -> dict[UUID, Flight]:
    """Map guest ids to the user's flights: by id, even when deleted, else by leg identity."""
    account_flights = db.session.scalars(select(Flight).where(Flight.user_id == user_id)).all()
    flights_by_id = {flight.id: flight for flight in account_flights}
    flights_by_identity: dict[LegIdentity, Flight] = {
        flight.leg.identity: flight for flight in account_flights if flight.deleted_at is None
    }
    return {
        flight.id: match
        for flight in guest_flights
        if (match := flights_by_id.get(flight.id) or flights_by_identity.get(flight.leg.identity))
    }


def _insert_flights(user_id: UUID, flights: Iterable[Flight]) -> None:
    """Insert `flights` under their guest ids, or under a new id where another user has that id."""
    rows = [
        {
            "id": flight.id,
            "user_id": user_id,
            "leg_id": flight.leg.id,
            "created_at": flight.created_at,
            "notify_enabled": flight.notify_enabled,
        }
        for flight in flights
    ]
    if not rows:
        return
    statement = insert(Flight).on_conflict_do_nothing().returning(Flight.id)
    inserted_ids = set(db.session.scalars(statement, rows))
    if conflicting_rows := [row for row in rows if row["id"] not in inserted_ids]:
        db.session.execute(insert(Flight), [{**row, "id": uuid4()} for row in conflicting_rows])
