"""The status of a timetable leg at a given time."""

from dataclasses import replace
from datetime import date, datetime, timedelta

from pydantic import Field

from dev.fakes.timetable import TimetableEntry
from lullwing.domain.flight_plan import MAX_BLOCK_MINUTES, FlightPlan
from lullwing.domain.geodesy import GreatCircle, Position
from lullwing.domain.leg_records import FlightStatus, StatusReport
from lullwing.reference.airports import get_airport
from lullwing.serialization import JsonModel

GATE_LEAD_HOURS = 72
DIVERSION_BLOCK_FRACTION = 0.75


class LegOverrides(JsonModel):
    """Values that replace those of the timetable."""

    gate_dep: str | None = None
    term_dep: str | None = None
    gate_arr: str | None = None
    baggage_belt: str | None = None
    delay_minutes: int | None = Field(default=None, ge=-MAX_BLOCK_MINUTES, le=MAX_BLOCK_MINUTES)
    status: FlightStatus | None = None
    diverted_to: str | None = None
    airline_name: str | None = None


class StoredOverrides(LegOverrides):
    status_set_at: datetime | None = None


def simulate_status(
    entry: TimetableEntry, departure_date: date, overrides: StoredOverrides, now: datetime
) -> StatusReport:
    if FlightStatus.CANCELLED in (entry.last_status, overrides.status):
        return StatusReport(now, FlightStatus.CANCELLED, aircraft=entry.aircraft)
    plan = _build_actual_plan(entry, departure_date, overrides)
    reports_landing = FlightStatus.LANDED in (entry.last_status, overrides.status)
    last_contact_at = now if reports_landing else min(now, plan.landing_at - timedelta(minutes=1))
    report = replace(_build_report(entry, plan, last_contact_at), reported_at=now)
    diverts_at = plan.departure_at + timedelta(
        minutes=plan.block_minutes * DIVERSION_BLOCK_FRACTION
    )
    diverted_to = overrides.diverted_to or (entry.diverted_to if now >= diverts_at else None)
    if diverted_to or overrides.status is FlightStatus.DIVERTED:
        report = _divert_report(report, diverted_to)
    if report.status is FlightStatus.SCHEDULED and overrides.status is FlightStatus.BOARDING:
        report = replace(report, status=FlightStatus.BOARDING)
    return replace(
        report,
        gate_dep=overrides.gate_dep or report.gate_dep,
        term_dep=overrides.term_dep or report.term_dep,
        gate_arr=overrides.gate_arr or report.gate_arr,
        baggage_belt=overrides.baggage_belt or report.baggage_belt,
    )


def compute_status(plan: FlightPlan, now: datetime) -> FlightStatus:
    if now >= plan.landing_at:
        return FlightStatus.LANDED
    if now >= plan.takeoff_at:
        return FlightStatus.AIRBORNE
    return FlightStatus.DEPARTED if now >= plan.departure_at else FlightStatus.SCHEDULED


def compute_position(plan: FlightPlan, now: datetime) -> Position | None:
    if compute_status(plan, now) is not FlightStatus.AIRBORNE:
        return None
    flown_fraction = (now - plan.takeoff_at) / (plan.landing_at - plan.takeoff_at)
    great_circle = GreatCircle.from_endpoints(plan.origin, plan.destination)
    lat, lon = great_circle.compute_positions(flown_fraction * plan.distance_km)
    return Position(float(lat), float(lon))


def _build_report(entry: TimetableEntry, plan: FlightPlan, now: datetime) -> StatusReport:
    has_gates = now >= plan.departure_at - timedelta(hours=GATE_LEAD_HOURS)
    return StatusReport(
        reported_at=now,
        status=compute_status(plan, now),
        est_dep=plan.departure_at,
        est_arr=plan.arrival_at,
        act_dep=plan.departure_at if now >= plan.departure_at else None,
        act_takeoff=plan.takeoff_at if now >= plan.takeoff_at else None,
        act_landing=plan.landing_at if now >= plan.landing_at else None,
        act_arr=plan.arrival_at if now >= plan.arrival_at else None,
        gate_dep=entry.departure.gate if has_gates else None,
        gate_arr=entry.arrival.gate if has_gates else None,
        term_dep=entry.departure.terminal,
        term_arr=entry.arrival.terminal,
        baggage_belt=entry.baggage_belt if now >= plan.arrival_at else None,
        filed_cruise_fl=entry.filed_cruise_fl,
        position=compute_position(plan, now),
        aircraft=entry.aircraft,
    )


def _divert_report(report: StatusReport, airport_code: str | None) -> StatusReport:
    return replace(
        report,
        status=report.status if report.status is FlightStatus.LANDED else FlightStatus.DIVERTED,
        diverted_to_icao=get_airport(airport_code).icao if airport_code else None,
        gate_arr=None,
        term_arr=None,
    )


def _build_actual_plan(
    entry: TimetableEntry, departure_date: date, overrides: StoredOverrides
) -> FlightPlan:
    """Apply the delay, then move the times so that an overridden status is reached when set."""
    delay_minutes = overrides.delay_minutes
    delay = timedelta(minutes=entry.delay_minutes if delay_minutes is None else delay_minutes)
    plan = _shift_plan(entry.build_schedule(departure_date), delay)
    time_by_status: dict[FlightStatus | None, datetime] = {
        FlightStatus.DEPARTED: plan.departure_at,
        FlightStatus.AIRBORNE: plan.takeoff_at,
        FlightStatus.DIVERTED: plan.takeoff_at,
        FlightStatus.LANDED: plan.arrival_at,
    }
    set_at, planned_at = overrides.status_set_at, time_by_status.get(overrides.status)
    if set_at is None or planned_at is None or set_at >= planned_at:
        return plan
    if set_at > plan.takeoff_at:
        return replace(plan, arrival_at=set_at)
    return _shift_plan(plan, set_at - planned_at)


def _shift_plan(plan: FlightPlan, shift: timedelta) -> FlightPlan:
    return replace(plan, departure_at=plan.departure_at + shift, arrival_at=plan.arrival_at + shift)
