"""The text of the alert for each status change."""

from collections.abc import Callable
from datetime import datetime

from lullwing.domain.airport import AirportRole
from lullwing.domain.flight_snapshot import FlightSnapshot
from lullwing.domain.leg_records import EventKind
from lullwing.domain.local_time import format_dated_time
from lullwing.domain.notification_wording import (
    NotificationText,
    capitalize_first,
    describe_belt,
    describe_gate,
    describe_time_shift,
    join_sentences,
)
from lullwing.domain.status_changes import StatusChange

type AlertWriter = Callable[[FlightSnapshot, StatusChange], NotificationText]


def write_alert(flight: FlightSnapshot, change: StatusChange) -> NotificationText:
    return WRITER_BY_KIND[change.kind](flight, change)


def _get_flight_name(flight: FlightSnapshot) -> str:
    return flight.flight_number or "Your flight"


def _describe_expected_time(flight: FlightSnapshot, role: AirportRole | None) -> str:
    schedule, plan = flight.schedule, flight.plan
    noun, airport, scheduled_at, expected_at = (
        ("Departure", plan.origin, schedule.departure_at, plan.departure_at)
        if role is AirportRole.DEPARTURE
        else ("Arrival", plan.destination, schedule.arrival_at, plan.arrival_at)
    )
    opening = f"{noun} is expected at {format_dated_time(expected_at, airport, scheduled_at)}"
    shift = describe_time_shift(scheduled_at, expected_at)
    return f"{opening}, {shift} than scheduled." if shift else f"{opening}."


def _write_location_alert(flight: FlightSnapshot, change: StatusChange) -> NotificationText:
    is_arrival = change.airport_role is AirportRole.ARRIVAL
    noun = f"Arrival {change.kind}" if is_arrival else change.kind.capitalize()
    verb = "arrives at" if is_arrival else "departs from"
    body = f"{_get_flight_name(flight)} {verb} {change.kind} {change.new_value}"
    if change.old_value is None:
        return NotificationText(f"{noun} {change.new_value} assigned", f"{body}.")
    title = f"{noun} changed to {change.new_value}"
    return NotificationText(title, f"{body} instead of {change.old_value}.")


def _write_delay_alert(flight: FlightSnapshot, change: StatusChange) -> NotificationText:
    old_time = datetime.fromisoformat(change.old_value or change.new_value)
    direction = "earlier" if datetime.fromisoformat(change.new_value) < old_time else "later"
    verb = "leaving" if change.airport_role is AirportRole.DEPARTURE else "arriving"
    body = _describe_expected_time(flight, change.airport_role)
    return NotificationText(f"{_get_flight_name(flight)} is {verb} {direction}", body)


def _write_cancellation_alert(flight: FlightSnapshot, _: StatusChange) -> NotificationText:
    body = f"Your airline can help with another way to {flight.schedule.destination.iata}."
    return NotificationText(f"{_get_flight_name(flight)} is canceled", body)


def _write_boarding_alert(flight: FlightSnapshot, _: StatusChange) -> NotificationText:
    gate_text = capitalize_first(describe_gate(flight.state.term_dep, flight.state.gate_dep))
    time_text = _describe_expected_time(flight, AirportRole.DEPARTURE)
    body = join_sentences(gate_text and f"{gate_text}.", time_text)
    return NotificationText(f"{_get_flight_name(flight)} is boarding", body)


def _write_departure_alert(flight: FlightSnapshot, change: StatusChange) -> NotificationText:
    predicate = "has left the gate" if change.kind is EventKind.DEPART else "is in the air"
    body = _describe_expected_time(flight, AirportRole.ARRIVAL)
    return NotificationText(f"{_get_flight_name(flight)} {predicate}", body)


def _write_diversion_alert(flight: FlightSnapshot, _: StatusChange) -> NotificationText:
    airport = flight.arrival_airport
    title = (
        f"{_get_flight_name(flight)} is heading to {airport.city if airport else 'another airport'}"
    )
    airport_text = f"The new arrival airport is {airport.iata if airport else 'not known yet'}."
    return NotificationText(title, f"{airport_text} Your crew will explain what happens next.")


def _write_landing_alert(flight: FlightSnapshot, _: StatusChange) -> NotificationText:
    airport = flight.arrival_airport
    airport_text = f"You’re on the ground at {airport.iata if airport else 'another airport'}."
    body = join_sentences(airport_text, describe_belt(flight))
    return NotificationText(f"{_get_flight_name(flight)} has landed", body)


def _write_belt_alert(flight: FlightSnapshot, change: StatusChange) -> NotificationText:
    title = f"Baggage belt {'changed to ' if change.old_value else ''}{change.new_value}"
    body = f"Bags from {flight.flight_number or 'your flight'} arrive on belt {change.new_value}."
    return NotificationText(title, body)


WRITER_BY_KIND: dict[EventKind, AlertWriter] = {
    EventKind.GATE: _write_location_alert,
    EventKind.TERMINAL: _write_location_alert,
    EventKind.DELAY: _write_delay_alert,
    EventKind.CANCEL: _write_cancellation_alert,
    EventKind.BOARD: _write_boarding_alert,
    EventKind.DEPART: _write_departure_alert,
    EventKind.TAKEOFF: _write_departure_alert,
    EventKind.DIVERT: _write_diversion_alert,
    EventKind.LAND: _write_landing_alert,
    EventKind.BELT: _write_belt_alert,
}
