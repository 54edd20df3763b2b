"""The text of the preflight report, the reminder and the welcome.

A device can show a text days after it fetched it, so no sentence is relative to the present.
"""

from datetime import datetime, timedelta
from typing import NamedTuple

from lullwing.domain.airport import AirportRole
from lullwing.domain.airport_weather import AirportWeather
from lullwing.domain.flight_plan import compute_minutes_between
from lullwing.domain.flight_snapshot import FlightSnapshot
from lullwing.domain.forecast import Forecast
from lullwing.domain.forecast_summary import NOUN_BY_INTENSITY
from lullwing.domain.intensity import Intensity
from lullwing.domain.local_time import format_dated_time, format_local_time
from lullwing.domain.phrases import spell_duration
from lullwing.domain.status_changes import MIN_DELAY_EVENT_MINUTES
from lullwing.domain.storm_records import RouteSide, StormProximity

MAX_WELCOME_WEATHER_OFFSET_HOURS = 2

POSITION_BY_ROUTE_SIDE = {
    RouteSide.LEFT: "to your left",
    RouteSide.RIGHT: "to your right",
    RouteSide.ON_ROUTE: "on the direct route",
}


class NotificationText(NamedTuple):
    title: str
    body: str


def write_preflight_report(
    flight: FlightSnapshot, forecast: Forecast | None, valid_at: datetime, shown_at: datetime
) -> NotificationText:
    """`valid_at` is the last time at which `forecast` was known to be the latest."""
    title = f"Preflight report for {flight.flight_number or _describe_by_destination(flight)}"
    time_text = format_dated_time(valid_at, flight.schedule.origin, shown_at)
    if forecast is None:
        invitation = "Open Lullwing with a connection to check the ride and any storms."
        return NotificationText(title, f"{invitation} There was no forecast as of {time_text}.")
    body = join_sentences(
        f"{forecast.headline}.",
        _describe_strongest_bumps(forecast),
        _describe_storms(forecast),
        _describe_storm_coverage(forecast),
        f"Forecast as of {time_text}.",
    )
    return NotificationText(title, body)


def write_reminder(flight: FlightSnapshot) -> NotificationText:
    origin, state, departure_at = flight.schedule.origin, flight.state, flight.progress.departure_at
    subject = flight.flight_number or capitalize_first(_describe_by_destination(flight))
    shift = describe_time_shift(flight.schedule.departure_at, departure_at)
    location = ", ".join(filter(None, [origin.iata, describe_gate(state.term_dep, state.gate_dep)]))
    body = join_sentences(
        f"From {location}.",
        shift and f"Departure is {shift} than scheduled.",
        None if state.gate_dep else "The airport’s screens will show your gate.",
    )
    return NotificationText(f"{subject} departs at {format_local_time(departure_at, origin)}", body)


def write_welcome(flight: FlightSnapshot, weather: AirportWeather | None) -> NotificationText:
    airport, belt_text = flight.arrival_airport, describe_belt(flight)
    if airport is None:
        body = join_sentences("Your crew will explain what happens next.", belt_text)
        return NotificationText("You’ve landed", body)
    weather_text = _describe_weather(weather, flight.taken_at)
    body = join_sentences(f"You’ve landed at {airport.iata}.", weather_text, belt_text)
    return NotificationText(f"Welcome to {airport.city}", body)


def join_sentences(*sentences: str | None) -> str:
    return " ".join(filter(None, sentences))


def capitalize_first(text: str) -> str:
    """Unlike `str.capitalize`, this keeps the case of the other letters."""
    return text[:1].upper() + text[1:]


def describe_gate(terminal: str | None, gate: str | None) -> str:
    """Return the known parts of "terminal 3, gate B4"."""
    return ", ".join(filter(None, [terminal and f"terminal {terminal}", gate and f"gate {gate}"]))


def describe_belt(flight: FlightSnapshot) -> str | None:
    belt = flight.state.baggage_belt
    return belt and f"Bags arrive on belt {belt}."


def describe_time_shift(old_time: datetime, new_time: datetime) -> str | None:
    """Return, for example, "25 minutes later", or None for a shift too small to announce."""
    minutes = compute_minutes_between(old_time, new_time)
    if abs(minutes) < MIN_DELAY_EVENT_MINUTES:
        return None
    return f"{spell_duration(round(abs(minutes)))} {'later' if minutes > 0 else 'earlier'}"


def _describe_by_destination(flight: FlightSnapshot) -> str:
    return f"your flight to {flight.schedule.destination.city}"


def _describe_strongest_bumps(forecast: Forecast) -> str | None:
    if forecast.overall is None or forecast.overall is Intensity.SMOOTH:
        return None
    duration = spell_duration(forecast.overall_minutes)
    return f"Expect about {duration} of {NOUN_BY_INTENSITY[forecast.overall]}."


def _describe_storms(forecast: Forecast) -> str | None:
    if forecast.storms:
        closest = min(forecast.storms, key=lambda storm: storm.min_distance_km)
        subject = "One storm" if len(forecast.storms) == 1 else "The closest storm"
        routing_text = "; pilots route around storms" if closest.routing_note else ""
        return f"{subject} is forecast {_describe_storm_position(closest)}{routing_text}."
    if forecast.storm_advisories:
        return "Storms are being tracked in an area near your route."
    if forecast.storms is None:
        return "Storm information is not available."
    return None if forecast.is_storm_coverage_partial else "No storms are forecast near your route."


def _describe_storm_coverage(forecast: Forecast) -> str | None:
    is_partial = forecast.storms is not None and forecast.is_storm_coverage_partial
    return "Storm information covers only part of the flight." if is_partial else None


def _describe_storm_position(storm: StormProximity) -> str:
    if storm.at_airport is AirportRole.DEPARTURE or storm.route_side is RouteSide.BEHIND:
        return "near your departure airport"
    if storm.at_airport is AirportRole.ARRIVAL or storm.route_side is RouteSide.AHEAD:
        return "near your arrival airport"
    elapsed_text = f"about {spell_duration(storm.at_min)}" if storm.at_min > 0 else "just"
    return f"{POSITION_BY_ROUTE_SIDE[storm.route_side]}, {elapsed_text} after takeoff"


def _describe_weather(weather: AirportWeather | None, now: datetime) -> str | None:
    max_offset = timedelta(hours=MAX_WELCOME_WEATHER_OFFSET_HOURS)
    if weather is None or abs(now - weather.valid_at) > max_offset:
        return None
    return f"{weather.condition_text}. {weather.description}"
