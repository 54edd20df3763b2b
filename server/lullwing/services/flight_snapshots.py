"""Reduces a flight, stored or unsaved, to the record that the wording rules read."""

from datetime import datetime

from lullwing.domain.flight_snapshot import FlightSnapshot
from lullwing.models.flight import Flight


def build_flight_snapshot(flight: Flight, now: datetime) -> FlightSnapshot:
    leg = flight.leg
    return FlightSnapshot(
        taken_at=now,
        flight_number=f"{leg.airline_code} {leg.number}" if leg.number else None,
        airline_name=leg.airline_name,
        operated_by=leg.operated_by,
        has_live_status=leg.has_live_status,
        last_refreshed_at=leg.last_refreshed_at,
        schedule=leg.schedule,
        plan=leg.plan,
        state=leg.state,
        progress=flight.get_progress(now),
    )
