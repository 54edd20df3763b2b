"""Builds the API's view of a flight, stored or unsaved. It calls no source."""

from datetime import datetime
from uuid import UUID

from lullwing.api.schemas.flights import FlightDetail, FlightSummary, ProDetail, TimelineEvent
from lullwing.domain.airport_weather import ArrivalOutlook
from lullwing.domain.flight_plan import compute_minutes_between
from lullwing.domain.notification_schedule import NotificationStates
from lullwing.domain.rebuild_rules import compute_forecast_available_at, is_forecast_open
from lullwing.models.flight import Flight
from lullwing.models.leg import Leg
from lullwing.models.user import User
from lullwing.services.entitlements import has_pro_access
from lullwing.services.flights import load_flight_with_states
from lullwing.services.notification_messages import build_planned_messages
from lullwing.services.sharing import get_active_share_token


def build_flight_summary(flight: Flight, now: datetime) -> FlightSummary:
    """Build the summary from the columns that are not deferred."""
    leg = flight.leg
    plan, state = leg.plan, leg.state
    progress = flight.get_progress(now)
    forecast_state = leg.get_forecast_state(now)
    block_minutes = compute_minutes_between(progress.departure_at, progress.arrival_at)
    return FlightSummary(
        id=flight.id,
        airline_code=leg.airline_code,
        number=leg.number,
        airline_name=leg.airline_name,
        operated_by=leg.operated_by,
        date=leg.departure_date,
        origin_icao=leg.origin_icao,
        dest_icao=leg.dest_icao,
        origin=leg.origin,
        destination=leg.destination,
        diverted_to=state.diverted_to,
        has_live_status=leg.has_live_status,
        status=progress.status,
        sched_dep=leg.sched_dep,
        sched_arr=leg.sched_arr,
        est_dep=state.est_dep,
        est_arr=state.est_arr,
        act_dep=state.act_dep,
        act_arr=progress.act_arr,
        departure_at=progress.departure_at,
        arrival_at=progress.arrival_at,
        takeoff_at=plan.takeoff_at,
        is_takeoff_reported=state.act_takeoff is not None,
        gate_dep=state.gate_dep,
        gate_arr=state.gate_arr,
        term_dep=state.term_dep,
        term_arr=state.term_arr,
        is_gate_dep_changed=state.is_gate_dep_changed,
        baggage_belt=state.baggage_belt,
        aircraft_reg=state.aircraft.reg if state.aircraft else None,
        cruise_fl=plan.cruise_fl,
        is_cruise_fl_estimated=plan.filed_cruise_fl is None,
        distance_km=round(plan.distance_km),
        block_minutes=max(1, round(block_minutes)),
        listed_until=progress.listed_until,
        logbook_from=progress.logbook_from,
        forecast_state=forecast_state,
        forecast_available_at=compute_forecast_available_at(plan),
        forecast_overview=leg.forecast_overview if is_forecast_open(forecast_state) else None,
        notify_enabled=flight.notify_enabled,
        share_token=get_active_share_token(flight, now),
        last_refreshed_at=leg.last_refreshed_at,
        status_reported_at=state.reported_at if state.has_report else None,
        marked_landed_at=progress.marked_landed_at,
    )


def load_account_detail(user: User, flight_id: UUID, now: datetime) -> FlightDetail:
    flight, notification_states = load_flight_with_states(user.id, flight_id)
    return build_flight_detail(flight, notification_states, now, is_pro=has_pro_access(user, now))


def build_flight_detail(
    flight: Flight, notification_states: NotificationStates, now: datetime, *, is_pro: bool
) -> FlightDetail:
    leg = flight.leg
    summary = build_flight_summary(flight, now)
    is_open = is_forecast_open(summary.forecast_state)
    outlook = leg.arrival_outlook if is_open else None
    aircraft = leg.state.aircraft
    return FlightDetail(
        flight=summary,
        forecast=leg.forecast if is_open else None,
        aircraft=aircraft,
        aircraft_age_years=aircraft.compute_age_years(now) if aircraft else None,
        arrival_weather=outlook.at_arrival if outlook else None,
        notifications=build_planned_messages(flight, notification_states, now),
        pro=_build_pro_detail(leg, outlook) if is_pro else None,
    )


def _build_pro_detail(leg: Leg, outlook: ArrivalOutlook | None) -> ProDetail:
    # Only a status poll writes events, so a manual leg needs no query.
    events = leg.events if leg.has_live_status else []
    return ProDetail(
        events=[TimelineEvent.model_validate(event, from_attributes=True) for event in events],
        inbound_leg=leg.inbound_leg,
        hourly_weather=outlook.hourly if outlook else [],
        airport_condition_notes=outlook.condition_notes if outlook else [],
        recent_arrivals=leg.recent_arrivals,
    )
