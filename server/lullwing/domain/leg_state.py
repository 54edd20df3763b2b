"""What is known about a leg beyond its schedule, and the plan and status that follow from it."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from lullwing.domain.airport import Airport
from lullwing.domain.flight_plan import FlightPlan
from lullwing.domain.leg_records import FlightStatus, StatusReport

BOARDING_LEAD_MINUTES = 40

STATUSES_AT_GATE = frozenset({FlightStatus.SCHEDULED, FlightStatus.BOARDING})
FINAL_STATUSES = frozenset({FlightStatus.LANDED, FlightStatus.CANCELLED})


@dataclass(frozen=True)
class LegState(StatusReport):
    """The latest value of each field over all status reports of a leg."""

    status: FlightStatus = FlightStatus.SCHEDULED
    has_report: bool = False
    """False until the first report. `reported_at` is then the creation time."""
    diverted_to: Airport | None = None
    is_gate_dep_changed: bool = False
    announced_status: FlightStatus | None = None
    announced_dep: datetime | None = None
    """The time in the last delay event, else at the first report."""
    announced_arr: datetime | None = None


def build_expected_plan(schedule: FlightPlan, state: LegState) -> FlightPlan:
    """Return the plan with the best known times and the actual arrival airport."""
    departure_at = state.act_dep or state.est_dep or schedule.departure_at
    arrival_at = state.act_arr or state.est_arr
    if arrival_at is None or arrival_at <= departure_at:
        arrival_at = departure_at + timedelta(minutes=schedule.block_minutes)
    return FlightPlan(
        origin=schedule.origin,
        destination=state.diverted_to or schedule.destination,
        departure_at=departure_at,
        arrival_at=arrival_at,
        filed_cruise_fl=state.filed_cruise_fl,
        reported_takeoff_at=state.act_takeoff,
        reported_landing_at=state.act_landing,
    )


def resolve_live_status(state: LegState, departure_at: datetime, now: datetime) -> FlightStatus:
    """Return the reported status. Boarding is the only status that also comes from the clock."""
    is_boarding_time = now >= departure_at - timedelta(minutes=BOARDING_LEAD_MINUTES)
    if state.status is FlightStatus.SCHEDULED and is_boarding_time:
        return FlightStatus.BOARDING
    return state.status
