"""A flight as the app reads it."""

import datetime as dt
from uuid import UUID

from lullwing.domain.airport import Airport, AirportRole
from lullwing.domain.airport_weather import AirportWeather
from lullwing.domain.forecast import Forecast, ForecastOverview, ForecastState
from lullwing.domain.leg_records import Aircraft, EventKind, FlightStatus, InboundLeg, RecentArrival
from lullwing.domain.notification_records import NotificationMessage
from lullwing.serialization import JsonModel


class FlightSummary(JsonModel):
    id: UUID
    airline_code: str | None
    number: str | None
    airline_name: str | None
    operated_by: str | None
    date: dt.date
    """The origin's calendar date."""
    origin_icao: str
    dest_icao: str
    origin: Airport
    destination: Airport
    diverted_to: Airport | None
    has_live_status: bool
    """False for a manually entered flight."""
    status: FlightStatus
    """A diverted flight becomes `landed` when it lands, and keeps `divertedTo`."""

    sched_dep: dt.datetime
    sched_arr: dt.datetime
    est_dep: dt.datetime | None
    est_arr: dt.datetime | None
    act_dep: dt.datetime | None
    act_arr: dt.datetime | None
    departure_at: dt.datetime
    """The best known gate departure: actual, else estimated, else scheduled."""
    arrival_at: dt.datetime
    """The best known gate arrival."""
    takeoff_at: dt.datetime
    is_takeoff_reported: bool

    gate_dep: str | None
    gate_arr: str | None
    term_dep: str | None
    term_arr: str | None
    is_gate_dep_changed: bool
    baggage_belt: str | None
    aircraft_reg: str | None
    cruise_fl: int
    is_cruise_fl_estimated: bool
    distance_km: int
    """To the actual arrival airport."""
    block_minutes: int

    listed_until: dt.datetime
    """The time at which the flight leaves the Flights list. It stays a while after landing."""
    logbook_from: dt.datetime | None
    """The time from which the flight is in the logbook. Null for a cancelled flight."""

    forecast_state: ForecastState
    forecast_available_at: dt.datetime
    forecast_overview: ForecastOverview | None

    notify_enabled: bool
    share_token: str | None
    last_refreshed_at: dt.datetime
    """The time of the last successful status reply, or of the last manual edit."""
    status_reported_at: dt.datetime | None = None
    """The source's own time for its latest report. Null when there has been none."""
    marked_landed_at: dt.datetime | None = None
    """Set when the status is `landed` because the user marked it."""


class FlightList(JsonModel):
    flights: list[FlightSummary]


class TimelineEvent(JsonModel):
    """A status change. Values are ISO 8601 times for `delay`, and IATA codes for `divert`.

    The `newValue` of a `divert` is empty when the airport is not known yet.
    """

    id: int
    at: dt.datetime
    kind: EventKind
    airport_role: AirportRole | None
    old_value: str | None
    new_value: str


class ProDetail(JsonModel):
    events: list[TimelineEvent]
    """Newest first."""
    inbound_leg: InboundLeg | None
    hourly_weather: list[AirportWeather]
    airport_condition_notes: list[str]
    recent_arrivals: list[RecentArrival] | None


class FlightDetail(JsonModel):
    """Everything that the four detail tabs show, so one request saves a flight for offline use."""

    flight: FlightSummary
    forecast: Forecast | None
    aircraft: Aircraft | None
    aircraft_age_years: int | None
    arrival_weather: AirportWeather | None
    notifications: list[NotificationMessage]
    """The preflight report and the reminder, and the welcome once the flight has landed."""
    pro: ProDetail | None
    """Null for guests and free users."""
