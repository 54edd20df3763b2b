"""The status of one user's flight, and whether it is listed or in the logbook."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from lullwing.domain.flight_plan import FlightPlan
from lullwing.domain.leg_records import FlightStatus
from lullwing.domain.leg_state import FINAL_STATUSES, LegState, resolve_live_status

LISTED_AFTER_LANDING_HOURS = 2
UNCONFIRMED_ARRIVAL_HOURS = 24


@dataclass(frozen=True)
class FlightProgress:
    status: FlightStatus
    departure_at: datetime
    arrival_at: datetime
    act_arr: datetime | None
    marked_landed_at: datetime | None
    """Set only while the user's mark is the reason for the `landed` status."""

    @property
    def listed_until(self) -> datetime:
        if self.status is FlightStatus.LANDED:
            return self.arrival_at + timedelta(hours=LISTED_AFTER_LANDING_HOURS)
        return self.arrival_at + timedelta(hours=UNCONFIRMED_ARRIVAL_HOURS)

    @property
    def logbook_from(self) -> datetime | None:
        if self.status is FlightStatus.CANCELLED:
            return None
        # The departure is past even on a device whose clock is behind, or during taxi-in.
        return self.departure_at if self.status is FlightStatus.LANDED else self.listed_until


def resolve_progress(
    plan: FlightPlan,
    state: LegState,
    has_live_status: bool,
    marked_landed_at: datetime | None,
    now: datetime,
) -> FlightProgress:
    if marked_landed_at is None or state.status in FINAL_STATUSES:
        status = (
            resolve_live_status(state, plan.departure_at, now) if has_live_status else state.status
        )
        return FlightProgress(status, plan.departure_at, plan.arrival_at, state.act_arr, None)
    # A mark after the expected arrival says nothing about the time of the landing.
    is_early = plan.departure_at < marked_landed_at < plan.arrival_at
    arrival_at = marked_landed_at if is_early else plan.arrival_at
    return FlightProgress(
        FlightStatus.LANDED, plan.departure_at, arrival_at, arrival_at, marked_landed_at
    )
