"""Flight snapshots: given ones, and a strategy for any state of the default leg."""

from hypothesis import strategies as st

from lullwing.domain.flight_progress import resolve_progress
from lullwing.domain.flight_snapshot import FlightSnapshot
from lullwing.domain.geodesy import Position
from lullwing.domain.leg_records import FlightStatus
from lullwing.domain.leg_state import LegState, build_expected_plan
from lullwing.reference.airports import get_airport
from tests.support.leg_states import SCHEDULE, compute_time


def build_snapshot(minutes=-200, number="UA 523", is_live=True, diverted_to=None, **state_fields):
    """Return the snapshot at `minutes` after the scheduled departure."""
    now = compute_time(minutes)
    if diverted_to:
        airport = get_airport(diverted_to)
        state_fields |= {"diverted_to": airport, "diverted_to_icao": airport.icao}
    state = LegState(**{"reported_at": now, **state_fields})
    plan = build_expected_plan(SCHEDULE, state)
    progress = resolve_progress(plan, state, is_live, None, now)
    return FlightSnapshot(now, number, None, None, is_live, now, SCHEDULE, plan, state, progress)


labels = st.sampled_from([None, "B4", "7"])
times = st.integers(-120, 1500).map(compute_time)
snapshots = st.builds(
    build_snapshot,
    minutes=st.integers(-3000, 1500) | st.integers(0, 400),
    number=st.sampled_from([None, "UA 523"]),
    is_live=st.booleans(),
    diverted_to=st.sampled_from([None, None, "PHL", "SFO", "JFK"]),
    status=st.sampled_from(FlightStatus),
    est_dep=st.none() | times,
    est_arr=st.none() | times,
    gate_dep=labels,
    term_dep=labels,
    baggage_belt=labels,
    position=st.none() | st.builds(Position, st.floats(-90, 90), st.floats(-180, 180)),
)
