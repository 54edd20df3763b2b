"""The status of a flight, worded for the person who meets the traveler."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum

from lullwing.domain.flight_plan import compute_minutes_between
from lullwing.domain.flight_snapshot import FlightSnapshot
from lullwing.domain.leg_records import FlightStatus
from lullwing.domain.leg_state import STATUSES_AT_GATE
from lullwing.domain.local_time import format_local_date, format_local_time
from lullwing.domain.status_changes import MIN_DELAY_EVENT_MINUTES

# Further from the departure, the page names the date, and an estimate only repeats the timetable.
COUNTDOWN_HOURS = 24


class Tone(StrEnum):
    NEUTRAL = "neutral"
    ACTIVE = "active"
    POSITIVE = "positive"
    CHANGED = "changed"


@dataclass(frozen=True)
class LiveStatus:
    label: str
    tone: Tone
    headline: str
    explanation: str


def describe_live_status(flight: FlightSnapshot) -> LiveStatus:
    status = flight.progress.status
    if status is FlightStatus.CANCELLED:
        explanation = "The airline can help the traveler with another flight."
        return LiveStatus("Canceled", Tone.CHANGED, "This flight is canceled", explanation)
    if status is FlightStatus.LANDED:
        return _describe_landing(flight)
    if flight.arrival_airport and flight.taken_at >= flight.progress.arrival_at:
        return _describe_unconfirmed_arrival(flight)
    if flight.is_diverted:
        return _describe_diversion(flight)
    if not flight.has_live_status:
        return _describe_manual_flight(flight)
    explanation = f"Expected {_describe_arrival(flight)}."
    if status in STATUSES_AT_GATE:
        return LiveStatus(
            *_select_departure_label(flight), _describe_departure(flight), explanation
        )
    label = "Departed" if status is FlightStatus.DEPARTED else "In the air"
    headline = f"Arrives in about {_format_time_until(flight, flight.progress.arrival_at)}"
    return LiveStatus(label, Tone.ACTIVE, headline, explanation)


def format_duration(minutes: float) -> str:
    """Return, for example, "2 h 5 min", rounded up and with no-break spaces."""
    hours, remainder = divmod(max(1, math.ceil(minutes)), 60)
    parts = [f"{count} {unit}" for count, unit in ((hours, "h"), (remainder, "min")) if count]
    return " ".join(parts).replace(" ", "\N{NO-BREAK SPACE}")


def _describe_landing(flight: FlightSnapshot) -> LiveStatus:
    airport = flight.arrival_airport
    headline = f"Landed in {airport.city}" if airport else "Landed at another airport"
    if flight.is_diverted:
        explanation = f"The flight was diverted on its way to {flight.schedule.destination.city}."
    elif flight.progress.marked_landed_at:
        explanation = "The traveler has marked this flight as landed."
    elif flight.state.baggage_belt:
        explanation = f"Bags arrive on belt {flight.state.baggage_belt}."
    else:
        explanation = "Getting from the aircraft to the exit usually takes a little while."
    return LiveStatus("Landed", Tone.POSITIVE, headline, explanation)


def _describe_unconfirmed_arrival(flight: FlightSnapshot) -> LiveStatus:
    reason = (
        "Landing reports can take a while to reach us."
        if flight.has_live_status
        else "The landing shows here once the traveler marks it."
    )
    explanation = f"It was due {_describe_arrival(flight)}. {reason}"
    return LiveStatus("Awaiting update", Tone.NEUTRAL, "Arrival not confirmed yet", explanation)


def _describe_diversion(flight: FlightSnapshot) -> LiveStatus:
    airport, destination = flight.arrival_airport, flight.schedule.destination
    if airport is None:
        explanation = "The new airport will show here as soon as it is reported."
        return LiveStatus("Diverted", Tone.CHANGED, "Heading to another airport", explanation)
    explanation = f"The flight will land at {airport.iata} instead of {destination.iata}."
    return LiveStatus("Diverted", Tone.CHANGED, f"Now heading to {airport.city}", explanation)


def _describe_manual_flight(flight: FlightSnapshot) -> LiveStatus:
    headline = (
        _describe_departure(flight)
        if flight.taken_at < flight.progress.departure_at
        else f"Due to arrive in {_format_time_until(flight, flight.progress.arrival_at)}"
    )
    explanation = f"Scheduled to be {_describe_arrival(flight)}."
    return LiveStatus("No live status", Tone.NEUTRAL, headline, explanation)


def _select_departure_label(flight: FlightSnapshot) -> tuple[str, Tone]:
    progress = flight.progress
    if flight.taken_at >= flight.plan.takeoff_at:
        return "Awaiting update", Tone.NEUTRAL
    if progress.status is FlightStatus.BOARDING:
        return "Boarding", Tone.ACTIVE
    delay_minutes = compute_minutes_between(flight.schedule.departure_at, progress.departure_at)
    if delay_minutes >= MIN_DELAY_EVENT_MINUTES:
        return f"Delayed {format_duration(delay_minutes)}", Tone.CHANGED
    if flight.state.est_dep and _is_departure_near(flight):
        return "On time", Tone.POSITIVE
    return "Scheduled", Tone.NEUTRAL


def _describe_departure(flight: FlightSnapshot) -> str:
    departure_at = flight.progress.departure_at
    if flight.taken_at >= departure_at:
        return "Departure not confirmed yet"
    if _is_departure_near(flight):
        return f"Departs in {_format_time_until(flight, departure_at)}"
    return f"Departs {format_local_date(departure_at, flight.plan.origin)}"


def _describe_arrival(flight: FlightSnapshot) -> str:
    airport, arrival_at = flight.plan.destination, flight.progress.arrival_at
    text = f"in {airport.city} at {format_local_time(arrival_at, airport)}"
    date_text = format_local_date(arrival_at, airport)
    is_today = date_text == format_local_date(flight.taken_at, airport)
    return text if is_today else f"{text} on {date_text}"


def _is_departure_near(flight: FlightSnapshot) -> bool:
    return flight.progress.departure_at - flight.taken_at <= timedelta(hours=COUNTDOWN_HOURS)


def _format_time_until(flight: FlightSnapshot, instant: datetime) -> str:
    return format_duration(compute_minutes_between(flight.taken_at, instant))
