import pytest

from lullwing.domain.leg_records import FlightStatus
from lullwing.domain.leg_state import LegState
from lullwing.domain.poll_schedule import compute_next_poll_at
from tests.support.leg_states import BLOCK_MINUTES, DEPARTURE_AT, SCHEDULE, compute_time


def compute_interval_minutes(minutes, **values):
    polled_at = compute_time(minutes)
    next_poll_at = compute_next_poll_at(SCHEDULE, LegState(DEPARTURE_AT, **values), polled_at)
    return next_poll_at and (next_poll_at - polled_at).total_seconds() / 60


@pytest.mark.parametrize(
    ("lead_hours", "interval_minutes"),
    [(100, 1440), (40, 240), (36, 60), (5, 60), (4.5, 30), (4, 2), (-3, 2)],
)
def test_interval_shortens_toward_the_departure(lead_hours, interval_minutes):
    assert compute_interval_minutes(-lead_hours * 60) == interval_minutes


def test_polls_stop_an_hour_after_the_arrival():
    assert compute_interval_minutes(BLOCK_MINUTES + 59) == 2
    assert compute_interval_minutes(BLOCK_MINUTES + 60) is None


def test_polls_stop_when_a_landed_leg_has_its_belt():
    assert compute_interval_minutes(320, status=FlightStatus.LANDED) == 2
    assert compute_interval_minutes(320, status=FlightStatus.LANDED, baggage_belt="4") is None


def test_belt_assigned_before_the_landing_does_not_stop_polls():
    assert compute_interval_minutes(100, status=FlightStatus.AIRBORNE, baggage_belt="4") == 2


def test_cancelled_leg_is_not_polled():
    assert compute_interval_minutes(-100, status=FlightStatus.CANCELLED) is None


def test_long_delay_keeps_the_short_interval():
    assert compute_interval_minutes(-100, est_dep=compute_time(600)) == 2
