"""One user's flight at one time, as notifications and the live page describe it."""

from dataclasses import dataclass
from datetime import datetime

from lullwing.domain.airport import Airport
from lullwing.domain.flight_plan import FlightPlan
from lullwing.domain.flight_progress import FlightProgress
from lullwing.domain.leg_records import FlightStatus
from lullwing.domain.leg_state import LegState


@dataclass(frozen=True)
class FlightSnapshot:
    """It holds no forecast and nothing about the user."""

    taken_at: datetime
    flight_number: str | None
    """Such as "UA 523"."""
    airline_name: str | None
    operated_by: str | None
    has_live_status: bool
    last_refreshed_at: datetime
    schedule: FlightPlan
    plan: FlightPlan
    state: LegState
    progress: FlightProgress

    @property
    def is_diverted(self) -> bool:
        return self.state.status is FlightStatus.DIVERTED or self.state.diverted_to_icao is not None

    @property
    def arrival_airport(self) -> Airport | None:
        """None after a diversion to an unknown airport."""
        return self.state.diverted_to if self.is_diverted else self.schedule.destination
