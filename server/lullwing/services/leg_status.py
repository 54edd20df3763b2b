"""Fetches the status of a leg and applies it. Neither step uses the database."""

import logging
from dataclasses import dataclass, replace
from datetime import datetime, timedelta

from lullwing.context import get_services
from lullwing.domain.leg_records import (
    FlightNumber,
    InboundLeg,
    LegKey,
    RecentArrival,
    Route,
    StatusReport,
)
from lullwing.domain.leg_state import STATUSES_AT_GATE
from lullwing.domain.poll_schedule import compute_next_poll_at
from lullwing.domain.status_changes import StatusChange, detect_changes, merge_report
from lullwing.interfaces import SourceUnavailableError
from lullwing.models.leg import Leg
from lullwing.services.leg_search import find_reported_airport
from lullwing.services.source_calls import call_with_timeout

logger = logging.getLogger(__name__)

RECENT_ARRIVAL_COUNT = 10
RECENT_ARRIVALS_MAX_AGE_HOURS = 6


@dataclass(frozen=True)
class StatusReply:
    """The result of one poll. A value is None when it is unknown, failed or was not requested."""

    report: StatusReport | None = None
    inbound_leg: InboundLeg | None = None
    recent_arrivals: list[RecentArrival] | None = None


def get_leg_key(leg: Leg) -> LegKey:
    airline_code, number, departure_date, origin_icao, dest_icao = leg.identity
    return LegKey(FlightNumber(airline_code, number), departure_date, Route(origin_icao, dest_icao))


def refresh_status(leg: Leg, now: datetime, *, include_pro_data: bool) -> None:
    """Poll an unsaved leg, which has no timeline."""
    apply_status(leg, fetch_status(leg, now, include_pro_data=include_pro_data), now)


def fetch_status(leg: Leg, now: datetime, *, include_pro_data: bool) -> StatusReply:
    """Call the flight source, and stop at its first failure."""
    source = get_services().flight_source
    leg_key = get_leg_key(leg)
    reply = StatusReply()
    try:
        reply = replace(reply, report=call_with_timeout(source.get_status, leg_key))
        if include_pro_data and leg.state.status in STATUSES_AT_GATE:
            reply = replace(reply, inbound_leg=call_with_timeout(source.get_inbound_leg, leg_key))
        if include_pro_data and _are_recent_arrivals_due(leg, now):
            arrivals = call_with_timeout(source.get_recent_arrivals, leg_key, RECENT_ARRIVAL_COUNT)
            reply = replace(reply, recent_arrivals=arrivals)
    except SourceUnavailableError as error:
        logger.warning("Status poll of leg %s failed: %s", leg.id, error)
    return reply


def apply_status(leg: Leg, reply: StatusReply, now: datetime) -> list[StatusChange]:
    """Update `leg` from `reply` and the clock, schedule its next poll, and return the changes."""
    old_plan = leg.plan
    new_state = leg.state
    if report := reply.report:
        icao = report.diverted_to_icao
        new_state = merge_report(leg.state, report, find_reported_airport(icao) if icao else None)
        leg.last_refreshed_at = now
    leg.state, changes = detect_changes(leg.schedule, leg.state, new_state, now)
    if reply.inbound_leg:
        leg.inbound_leg = reply.inbound_leg
    if reply.recent_arrivals is not None:
        leg.recent_arrivals = reply.recent_arrivals
        leg.recent_arrivals_fetched_at = now
    if leg.plan != old_plan:
        leg.next_rebuild_at = now
    if leg.plan.destination != old_plan.destination:
        leg.arrival_outlook = None
    leg.next_poll_at = compute_next_poll_at(leg.schedule, leg.state, now)
    return changes


def _are_recent_arrivals_due(leg: Leg, now: datetime) -> bool:
    fetched_at = leg.recent_arrivals_fetched_at
    return fetched_at is None or now - fetched_at >= timedelta(hours=RECENT_ARRIVALS_MAX_AGE_HOURS)
