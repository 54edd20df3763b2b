"""The arrival and the departure as the live page lists them."""

from dataclasses import dataclass
from datetime import datetime

from lullwing.domain.airport import Airport
from lullwing.domain.flight_plan import compute_minutes_between
from lullwing.domain.flight_snapshot import FlightSnapshot
from lullwing.domain.leg_records import FlightStatus
from lullwing.domain.leg_state import STATUSES_AT_GATE
from lullwing.domain.live_status import format_duration
from lullwing.domain.status_changes import MIN_DELAY_EVENT_MINUTES


@dataclass(frozen=True)
class LiveStop:
    heading: str
    airport: Airport
    gate_time: datetime
    scheduled_at: datetime | None
    """None at a diversion airport."""
    values_by_label: dict[str, str | None]
    """The terminal, gate and belt. Empty when the flight will never have them."""

    @property
    def shift_text(self) -> str | None:
        minutes = compute_minutes_between(self.scheduled_at or self.gate_time, self.gate_time)
        if abs(minutes) < MIN_DELAY_EVENT_MINUTES:
            return None
        return f"{format_duration(round(abs(minutes)))} {'later' if minutes > 0 else 'earlier'}"


def list_live_stops(flight: FlightSnapshot) -> list[LiveStop]:
    """Return the arrival, unless its airport is unknown, then the departure."""
    if flight.progress.status is FlightStatus.CANCELLED:
        origin, destination = flight.schedule.origin, flight.schedule.destination
        arrival_at, departure_at = flight.schedule.arrival_at, flight.schedule.departure_at
        return [
            LiveStop(f"Was due in {destination.city}", destination, arrival_at, None, {}),
            LiveStop(f"Was to leave {origin.city}", origin, departure_at, None, {}),
        ]
    departure = _build_departure(flight)
    airport = flight.arrival_airport
    return [_build_arrival(flight, airport), departure] if airport else [departure]


def _build_arrival(flight: FlightSnapshot, airport: Airport) -> LiveStop:
    state = flight.state
    values = {"Terminal": state.term_arr, "Gate": state.gate_arr, "Belt": state.baggage_belt}
    return LiveStop(
        heading=f"{_select_arrival_verb(flight)} {airport.city}",
        airport=airport,
        gate_time=flight.progress.arrival_at,
        scheduled_at=None if flight.is_diverted else flight.schedule.arrival_at,
        values_by_label=values if flight.has_live_status else {},
    )


def _select_arrival_verb(flight: FlightSnapshot) -> str:
    if flight.taken_at < flight.progress.arrival_at:
        return "Arrives"
    return "Arrived" if flight.progress.status is FlightStatus.LANDED else "Was due in"


def _build_departure(flight: FlightSnapshot) -> LiveStop:
    state, airport = flight.state, flight.schedule.origin
    values = {"Terminal": state.term_dep, "Gate": state.gate_dep}
    return LiveStop(
        heading=f"{_select_departure_verb(flight)} {airport.city}",
        airport=airport,
        gate_time=flight.progress.departure_at,
        scheduled_at=flight.schedule.departure_at,
        values_by_label=values if flight.has_live_status else {},
    )


def _select_departure_verb(flight: FlightSnapshot) -> str:
    if flight.progress.status not in STATUSES_AT_GATE:
        return "Departed"
    return "Departs" if flight.taken_at < flight.progress.departure_at else "Was due to leave"
