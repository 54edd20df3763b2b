"""When the status of a leg is polled."""

from datetime import datetime, timedelta

from lullwing.domain.flight_plan import FlightPlan
from lullwing.domain.leg_records import FlightStatus
from lullwing.domain.leg_state import LegState, build_expected_plan

FREQUENT_POLL_INTERVAL_MINUTES = 2
FREQUENT_POLL_LEAD_HOURS = 4
HOURLY_POLL_LEAD_HOURS = 36
POLL_AFTER_ARRIVAL_HOURS = 1


def compute_next_poll_at(
    schedule: FlightPlan, state: LegState, polled_at: datetime
) -> datetime | None:
    """Return the time of the poll after the one at `polled_at`, or None when that was the last."""
    plan = build_expected_plan(schedule, state)
    # Some airports assign the belt before the landing.
    is_complete = state.status is FlightStatus.LANDED and state.baggage_belt is not None
    is_expired = polled_at >= plan.arrival_at + timedelta(hours=POLL_AFTER_ARRIVAL_HOURS)
    if is_complete or is_expired or state.status is FlightStatus.CANCELLED:
        return None
    # A delay can be withdrawn, so it does not slow the polls down.
    departure_at = min(schedule.departure_at, plan.departure_at)
    frequent_from = departure_at - timedelta(hours=FREQUENT_POLL_LEAD_HOURS)
    hourly_from = departure_at - timedelta(hours=HOURLY_POLL_LEAD_HOURS)
    if polled_at >= frequent_from:
        return polled_at + timedelta(minutes=FREQUENT_POLL_INTERVAL_MINUTES)
    if polled_at >= hourly_from:
        return min(polled_at + timedelta(hours=1), frequent_from)
    return min(polled_at + timedelta(days=1), hourly_from)
