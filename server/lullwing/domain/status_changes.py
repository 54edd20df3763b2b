"""The status state machine: how a report changes a leg, and which events that produces."""

from dataclasses import dataclass, replace
from datetime import datetime

from lullwing.domain.airport import Airport, AirportRole
from lullwing.domain.flight_plan import (
    MAX_CRUISE_FL,
    MIN_CRUISE_FL,
    FlightPlan,
    compute_minutes_between,
)
from lullwing.domain.leg_records import EventKind, FlightStatus, StatusReport
from lullwing.domain.leg_state import (
    FINAL_STATUSES,
    STATUSES_AT_GATE,
    LegState,
    build_expected_plan,
    resolve_live_status,
)

MIN_DELAY_EVENT_MINUTES = 5

# A status only moves to a later one, and never leaves a final one.
STATUS_ORDER = (
    FlightStatus.SCHEDULED,
    FlightStatus.BOARDING,
    FlightStatus.DEPARTED,
    FlightStatus.AIRBORNE,
    FlightStatus.DIVERTED,
    FlightStatus.LANDED,
    FlightStatus.CANCELLED,
)
EVENT_KIND_BY_STATUS = {
    FlightStatus.BOARDING: EventKind.BOARD,
    FlightStatus.DEPARTED: EventKind.DEPART,
    FlightStatus.AIRBORNE: EventKind.TAKEOFF,
    FlightStatus.LANDED: EventKind.LAND,
    FlightStatus.CANCELLED: EventKind.CANCEL,
}


@dataclass(frozen=True)
class StatusChange:
    """Values are ISO 8601 times for `delay`, and statuses for the kinds that change the status.

    For `divert` they are IATA codes, and `new_value` is empty until the airport is known.
    """

    kind: EventKind
    airport_role: AirportRole | None
    old_value: str | None
    new_value: str


def merge_report(state: LegState, report: StatusReport, diverted_to: Airport | None) -> LegState:
    """Return `state` with the values of `report`, whose diversion airport is `diverted_to`."""
    if state.has_report and report.reported_at < state.reported_at:
        return state
    values = {name: value for name, value in vars(report).items() if value not in (None, "")}
    values["status"] = _advance_status(state.status, report.status)
    if report.diverted_to_icao and report.diverted_to_icao != state.diverted_to_icao:
        values["status"] = _advance_status(values["status"], FlightStatus.DIVERTED)
        # The gate, terminal and belt so far belong to another airport.
        state = replace(
            state, diverted_to=diverted_to, gate_arr=None, term_arr=None, baggage_belt=None
        )
    if not MIN_CRUISE_FL <= (report.filed_cruise_fl or 0) <= MAX_CRUISE_FL:
        values.pop("filed_cruise_fl", None)
    merged = replace(state, **values)
    has_new_gate = state.gate_dep not in (None, merged.gate_dep)
    return replace(
        merged, has_report=True, is_gate_dep_changed=state.is_gate_dep_changed or has_new_gate
    )


def detect_changes(
    schedule: FlightPlan, old: LegState, new: LegState, now: datetime
) -> tuple[LegState, list[StatusChange]]:
    """Return `new` with its announced values updated, and the events that lead to it from `old`."""
    plan = build_expected_plan(schedule, new)
    status = resolve_live_status(new, plan.departure_at, now)
    new = replace(new, announced_status=status)
    with_new_times = replace(new, announced_dep=plan.departure_at, announced_arr=plan.arrival_at)
    if not old.has_report:
        return with_new_times, []
    time_change = _find_diversion(schedule, old, new) or _find_delay(old, status, plan)
    changes = [time_change, _find_status_change(old, status), *_find_airport_changes(old, new)]
    if time_change and time_change.airport_role is AirportRole.DEPARTURE:
        new = with_new_times
    elif time_change:
        new = replace(new, announced_arr=plan.arrival_at)
    return new, [change for change in changes if change]


def resolve_event_time(kind: EventKind, state: LegState, polled_at: datetime) -> datetime:
    """Return the time that the source reported for an event, at most `polled_at`."""
    landed_at = state.act_landing or state.act_arr
    reported_time_by_kind = {
        EventKind.DEPART: state.act_dep,
        EventKind.TAKEOFF: state.act_takeoff,
        # A diversion has no reported time, but it must not be listed after the landing.
        EventKind.DIVERT: landed_at,
        EventKind.LAND: landed_at,
    }
    return min(reported_time_by_kind.get(kind) or polled_at, polled_at)


def _advance_status(current: FlightStatus, reported: FlightStatus | None) -> FlightStatus:
    if reported is None or current in FINAL_STATUSES:
        return current
    return max(current, reported, key=STATUS_ORDER.index)


def _find_status_change(old: LegState, status: FlightStatus) -> StatusChange | None:
    if status is old.announced_status or status not in EVENT_KIND_BY_STATUS:
        return None
    return StatusChange(EVENT_KIND_BY_STATUS[status], None, old.announced_status, status)


def _find_diversion(schedule: FlightPlan, old: LegState, new: LegState) -> StatusChange | None:
    has_just_diverted = new.status is FlightStatus.DIVERTED and old.status is not new.status
    if not has_just_diverted and new.diverted_to_icao == old.diverted_to_icao:
        return None
    old_airport = old.diverted_to or schedule.destination
    new_iata = new.diverted_to.iata if new.diverted_to else ""
    return StatusChange(EventKind.DIVERT, AirportRole.ARRIVAL, old_airport.iata, new_iata)


def _find_delay(old: LegState, status: FlightStatus, plan: FlightPlan) -> StatusChange | None:
    """Return at most one event, because a departure delay implies the arrival delay."""
    if status in FINAL_STATUSES:
        return None
    departure_delay = _compare_times(AirportRole.DEPARTURE, old.announced_dep, plan.departure_at)
    if departure_delay and status in STATUSES_AT_GATE:
        return departure_delay
    return _compare_times(AirportRole.ARRIVAL, old.announced_arr, plan.arrival_at)


def _compare_times(
    role: AirportRole, announced_at: datetime | None, expected_at: datetime
) -> StatusChange | None:
    if announced_at is None:
        return None
    if abs(compute_minutes_between(announced_at, expected_at)) < MIN_DELAY_EVENT_MINUTES:
        return None
    return StatusChange(EventKind.DELAY, role, announced_at.isoformat(), expected_at.isoformat())


def _find_airport_changes(old: LegState, new: LegState) -> list[StatusChange]:
    candidates = (
        (EventKind.TERMINAL, AirportRole.DEPARTURE, old.term_dep, new.term_dep),
        (EventKind.GATE, AirportRole.DEPARTURE, old.gate_dep, new.gate_dep),
        (EventKind.TERMINAL, AirportRole.ARRIVAL, old.term_arr, new.term_arr),
        (EventKind.GATE, AirportRole.ARRIVAL, old.gate_arr, new.gate_arr),
        (EventKind.BELT, AirportRole.ARRIVAL, old.baggage_belt, new.baggage_belt),
    )
    return [
        StatusChange(kind, role, old_value, new_value)
        for kind, role, old_value, new_value in candidates
        if new_value is not None and new_value != old_value
    ]
