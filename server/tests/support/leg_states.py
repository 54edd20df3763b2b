from datetime import UTC, datetime, timedelta

from lullwing.domain.flight_plan import FlightPlan
from lullwing.reference.airports import get_airport

DEPARTURE_AT = datetime(2027, 7, 15, 19, 40, tzinfo=UTC)
BLOCK_MINUTES = 325


def compute_time(minutes):
    """Return the time `minutes` after the scheduled departure."""
    return DEPARTURE_AT + timedelta(minutes=minutes)


SCHEDULE = FlightPlan(
    get_airport("SFO"), get_airport("JFK"), DEPARTURE_AT, compute_time(BLOCK_MINUTES)
)
