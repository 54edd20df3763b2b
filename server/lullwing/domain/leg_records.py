"""The records that a `FlightSource` returns."""

from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum

from lullwing.domain.airport import Airport
from lullwing.domain.geodesy import Position


class FlightStatus(StrEnum):
    SCHEDULED = "scheduled"
    BOARDING = "boarding"
    DEPARTED = "departed"
    AIRBORNE = "airborne"
    LANDED = "landed"
    CANCELLED = "cancelled"
    DIVERTED = "diverted"


class EventKind(StrEnum):
    GATE = "gate"
    TERMINAL = "terminal"
    DELAY = "delay"
    CANCEL = "cancel"
    BOARD = "board"
    DEPART = "depart"
    TAKEOFF = "takeoff"
    DIVERT = "divert"
    LAND = "land"
    BELT = "belt"


@dataclass(frozen=True)
class FlightNumber:
    airline_code: str
    """Upper case: a two-character IATA code or a three-letter ICAO code."""
    number: str
    """One to four digits, without leading zeros."""


@dataclass(frozen=True)
class Route:
    origin_icao: str
    dest_icao: str


@dataclass(frozen=True)
class LegKey:
    """The identity of a leg. `departure_date` is the origin's calendar date."""

    flight_number: FlightNumber
    departure_date: date
    route: Route


@dataclass(frozen=True)
class ScheduledLeg:
    key: LegKey
    airline_name: str
    sched_dep: datetime
    sched_arr: datetime
    operated_by: str | None = None
    """The operating airline's name, when `key` holds a codeshare number."""
    aircraft_type_name: str | None = None


@dataclass(frozen=True)
class Aircraft:
    type_code: str
    type_name: str
    reg: str | None
    first_flight_year: int | None
    livery: str | None
    """The IATA code of the airline whose colors the aircraft carries."""

    def compute_age_years(self, now: datetime) -> int | None:
        return None if self.first_flight_year is None else max(0, now.year - self.first_flight_year)


@dataclass(frozen=True)
class StatusReport:
    """One reply from the source. None means not reported, and never that a value was removed."""

    reported_at: datetime
    status: FlightStatus | None = None
    est_dep: datetime | None = None
    est_arr: datetime | None = None
    act_dep: datetime | None = None
    act_arr: datetime | None = None
    act_takeoff: datetime | None = None
    act_landing: datetime | None = None
    gate_dep: str | None = None
    gate_arr: str | None = None
    term_dep: str | None = None
    term_arr: str | None = None
    baggage_belt: str | None = None
    filed_cruise_fl: int | None = None
    diverted_to_icao: str | None = None
    position: Position | None = None
    aircraft: Aircraft | None = None


@dataclass(frozen=True)
class InboundLeg:
    """The previous leg of the aircraft, which ends at this leg's origin."""

    flight_number: FlightNumber
    origin: Airport
    status: FlightStatus
    departure_at: datetime
    sched_arr: datetime
    arrival_at: datetime
    """The actual arrival, else the latest estimate."""
    position: Position | None


@dataclass(frozen=True)
class RecentArrival:
    departure_date: date
    delay_minutes: int
    """Negative when the flight arrived early."""
