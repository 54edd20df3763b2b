"""The inverse of the presenter: unsaved model objects from a device's validated `FlightDetail`."""

from datetime import datetime

from lullwing.api.schemas.device_flights import read_flight_number, read_schedule
from lullwing.api.schemas.flights import FlightDetail, FlightSummary
from lullwing.domain.airport_weather import ArrivalOutlook
from lullwing.domain.forecast import ForecastState
from lullwing.domain.leg_records import FlightStatus
from lullwing.domain.leg_state import LegState
from lullwing.domain.poll_schedule import compute_next_poll_at
from lullwing.domain.rebuild_rules import has_flight_ended
from lullwing.models.flight import Flight
from lullwing.models.leg import Leg
from lullwing.services.leg_weather import set_forecast
from lullwing.services.legs import build_leg


def restore_flight(detail: FlightDetail, now: datetime) -> Flight:
    summary = detail.flight
    leg = build_leg(read_flight_number(summary), summary.date, read_schedule(summary), now)
    leg.has_live_status = summary.has_live_status
    leg.airline_name = summary.airline_name
    leg.operated_by = summary.operated_by
    leg.state = _restore_state(detail, leg.state.filed_cruise_fl)
    leg.last_refreshed_at = summary.last_refreshed_at
    if leg.has_live_status and compute_next_poll_at(leg.schedule, leg.state, now):
        leg.next_poll_at = now
    _restore_weather(leg, detail, now)
    return Flight(
        id=summary.id,
        leg=leg,
        created_at=now,
        notify_enabled=summary.notify_enabled,
        marked_landed_at=summary.marked_landed_at,
    )


def _restore_state(detail: FlightDetail, filed_cruise_fl: int | None) -> LegState:
    summary = detail.flight
    status = _restore_reported_status(summary)
    return LegState(
        reported_at=summary.status_reported_at or summary.last_refreshed_at,
        has_report=summary.status_reported_at is not None,
        status=status,
        est_dep=summary.est_dep,
        est_arr=summary.est_arr,
        act_dep=summary.act_dep,
        act_arr=None if summary.marked_landed_at else summary.act_arr,
        act_takeoff=summary.takeoff_at if summary.is_takeoff_reported else None,
        gate_dep=summary.gate_dep,
        gate_arr=summary.gate_arr,
        term_dep=summary.term_dep,
        term_arr=summary.term_arr,
        is_gate_dep_changed=summary.is_gate_dep_changed,
        baggage_belt=summary.baggage_belt,
        filed_cruise_fl=filed_cruise_fl,
        diverted_to_icao=summary.diverted_to.icao if summary.diverted_to else None,
        diverted_to=summary.diverted_to,
        aircraft=detail.aircraft,
        announced_status=status if summary.marked_landed_at else summary.status,
        announced_dep=summary.departure_at,
        announced_arr=summary.arrival_at,
    )


def _restore_reported_status(summary: FlightSummary) -> FlightStatus:
    """Return the source's status, without clock-derived boarding or a user-marked landing."""
    if summary.marked_landed_at and summary.is_takeoff_reported:
        return FlightStatus.DIVERTED if summary.diverted_to else FlightStatus.AIRBORNE
    if summary.marked_landed_at or summary.status is FlightStatus.BOARDING:
        return FlightStatus.SCHEDULED
    return summary.status


def _restore_weather(leg: Leg, detail: FlightDetail, now: datetime) -> None:
    set_forecast(leg, detail.forecast)
    if detail.arrival_weather:
        leg.arrival_outlook = ArrivalOutlook(detail.arrival_weather, hourly=[], condition_notes=[])
    if has_flight_ended(leg.plan, leg.state.status, now):
        leg.has_rebuild_failed = detail.forecast is None
        leg.next_rebuild_at = None
    else:
        failed_states = (ForecastState.OUTDATED, ForecastState.UNAVAILABLE)
        leg.has_rebuild_failed = detail.flight.forecast_state in failed_states
