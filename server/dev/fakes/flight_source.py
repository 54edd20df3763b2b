"""A `FlightSource` that flies the same timetable every day, following the clock."""

import time
from datetime import date, timedelta
from enum import StrEnum
from random import Random

from dev.fakes.airlines import AIRLINE_NAME_BY_CODE
from dev.fakes.flight_simulation import (
    LegOverrides,
    StoredOverrides,
    compute_position,
    compute_status,
    simulate_status,
)
from dev.fakes.timetable import TimetableEntry, find_entries
from dev.state import DevState
from lullwing.domain.flight_plan import FlightPlan
from lullwing.domain.leg_records import (
    FlightNumber,
    FlightStatus,
    InboundLeg,
    LegKey,
    RecentArrival,
    Route,
    ScheduledLeg,
    StatusReport,
)
from lullwing.interfaces import Clock, SourceUnavailableError
from lullwing.services.source_calls import SOURCE_TIMEOUT_SECONDS

MODE_KEY = "flight_source_mode"
SLOW_REPLY_SECONDS = SOURCE_TIMEOUT_SECONDS + 1
TURNAROUND_MINUTES = 75
ARRIVAL_DELAYS_MINUTES = (-18, -12, -9, -6, -4, -2, 0, 3, 7, 12, 24, 41)


class SourceMode(StrEnum):
    NORMAL = "normal"
    FAILING = "failing"
    SLOW = "slow"
    DISCONNECTED = "disconnected"


class FakeFlightSource:
    def __init__(self, state: DevState, clock: Clock) -> None:
        self._state = state
        self._clock = clock

    @property
    def is_connected(self) -> bool:
        return self._read_mode() is not SourceMode.DISCONNECTED

    def find_legs(self, query: FlightNumber | Route, departure_date: date) -> list[ScheduledLeg]:
        self._simulate_connection()
        legs = [
            self._build_scheduled_leg(flight_number, entry, departure_date)
            for flight_number, entry in find_entries(query)
        ]
        return sorted(legs, key=lambda leg: leg.sched_dep)

    def get_status(self, leg_key: LegKey) -> StatusReport | None:
        entry = self._fetch_entry(leg_key)
        if entry is None:
            return None
        overrides = self._read_overrides(entry, leg_key.departure_date)
        now = self._clock.get_current_time()
        return simulate_status(entry, leg_key.departure_date, overrides, now)

    def get_inbound_leg(self, leg_key: LegKey) -> InboundLeg | None:
        entry = self._fetch_entry(leg_key)
        if entry is None or entry.aircraft is None:
            return None
        flight_number, plan = _find_previous_leg(entry, leg_key.departure_date)
        now = self._clock.get_current_time()
        return InboundLeg(
            flight_number=flight_number,
            origin=plan.origin,
            status=compute_status(plan, now),
            departure_at=plan.departure_at,
            sched_arr=plan.arrival_at,
            arrival_at=plan.arrival_at,
            position=compute_position(plan, now),
        )

    def get_recent_arrivals(self, leg_key: LegKey, max_count: int) -> list[RecentArrival]:
        entry = self._fetch_entry(leg_key)
        if entry is None:
            return []
        end_date = min(leg_key.departure_date, self._clock.get_current_time().date())
        dates = [end_date - timedelta(days=day_count) for day_count in range(max_count, 0, -1)]
        return [
            RecentArrival(day, Random(f"{entry.number} {day}").choice(ARRIVAL_DELAYS_MINUTES))
            for day in dates
        ]

    def set_mode(self, mode: SourceMode) -> None:
        self._state.write_value(MODE_KEY, mode)

    def add_overrides(
        self, entry: TimetableEntry, departure_date: date, overrides: LegOverrides
    ) -> None:
        """Add the values that are set in `overrides` to the earlier ones of the leg."""
        values = overrides.model_dump(mode="json", exclude_none=True)
        if overrides.diverted_to:
            values.setdefault("status", FlightStatus.DIVERTED)
        if "status" in values:
            set_at = self._clock.get_current_time().replace(second=0, microsecond=0)
            values["statusSetAt"] = set_at.isoformat()
        key = _build_overrides_key(entry, departure_date)
        self._state.write_value(key, (self._state.read_value(key) or {}) | values)

    def _read_overrides(self, entry: TimetableEntry, departure_date: date) -> StoredOverrides:
        values = self._state.read_value(_build_overrides_key(entry, departure_date))
        return StoredOverrides.model_validate(values or {})

    def _read_mode(self) -> SourceMode:
        return SourceMode(self._state.read_value(MODE_KEY) or SourceMode.NORMAL)

    def _simulate_connection(self) -> None:
        mode = self._read_mode()
        if mode is SourceMode.SLOW:
            time.sleep(SLOW_REPLY_SECONDS)
        elif mode is not SourceMode.NORMAL:
            raise SourceUnavailableError(f"the fake flight source is {mode}")

    def _fetch_entry(self, leg_key: LegKey) -> TimetableEntry | None:
        self._simulate_connection()
        matches = find_entries(leg_key.flight_number)
        return next((entry for _, entry in matches if entry.route == leg_key.route), None)

    def _build_scheduled_leg(
        self, flight_number: FlightNumber, entry: TimetableEntry, departure_date: date
    ) -> ScheduledLeg:
        schedule = entry.build_schedule(departure_date)
        operating_number = entry.flight_numbers[0]
        airline_name = AIRLINE_NAME_BY_CODE[flight_number.airline_code]
        operator_name = AIRLINE_NAME_BY_CODE[operating_number.airline_code]
        return ScheduledLeg(
            key=LegKey(flight_number, departure_date, entry.route),
            airline_name=self._read_overrides(entry, departure_date).airline_name or airline_name,
            sched_dep=schedule.departure_at,
            sched_arr=schedule.arrival_at,
            operated_by=None if flight_number == operating_number else operator_name,
            aircraft_type_name=entry.aircraft.type_name if entry.aircraft else None,
        )


def _build_overrides_key(entry: TimetableEntry, departure_date: date) -> str:
    return f"flight_overrides:{entry.number}:{entry.departure.iata}:{departure_date}"


def _find_previous_leg(
    entry: TimetableEntry, departure_date: date
) -> tuple[FlightNumber, FlightPlan]:
    """Return the earlier leg of the same number, else a leg from the destination."""
    flight_number = entry.flight_numbers[0]
    for _, other_entry in find_entries(flight_number):
        if other_entry.arrival.iata == entry.departure.iata:
            return flight_number, other_entry.build_schedule(departure_date)
    schedule = entry.build_schedule(departure_date)
    arrival_at = schedule.departure_at - timedelta(minutes=TURNAROUND_MINUTES)
    departure_at = arrival_at - timedelta(minutes=schedule.block_minutes)
    return (
        FlightNumber(flight_number.airline_code, str(int(flight_number.number) - 1)),
        FlightPlan(schedule.destination, schedule.origin, departure_at, arrival_at),
    )
