import pytest
from hypothesis import given
from hypothesis import strategies as st

from lullwing.domain.leg_records import FlightStatus, StatusReport
from lullwing.domain.leg_state import LegState, build_expected_plan
from lullwing.domain.status_changes import StatusChange, detect_changes, merge_report
from lullwing.reference.airports import get_airport
from tests.support.leg_states import BLOCK_MINUTES, SCHEDULE, compute_time


class PolledLeg:
    def __init__(self):
        self.state = LegState(reported_at=compute_time(-300))

    def apply_report(self, minutes, status=None, **values):
        now = compute_time(minutes)
        report = StatusReport(now, status and FlightStatus(status), **values)
        diverted_to = report.diverted_to_icao and get_airport(report.diverted_to_icao)
        merged = merge_report(self.state, report, diverted_to)
        self.state, changes = detect_changes(SCHEDULE, self.state, merged, now)
        return changes

    def collect_kinds(self, minutes, status=None, **values):
        return [change.kind for change in self.apply_report(minutes, status, **values)]


@pytest.fixture
def leg():
    leg = PolledLeg()
    leg.apply_report(-200, "scheduled", gate_dep="B4", term_dep="3", gate_arr="12", term_arr="7")
    return leg


def test_first_report_writes_no_events():
    assert PolledLeg().apply_report(60, "airborne", gate_dep="B4", est_arr=compute_time(400)) == []


def test_delay_known_at_the_first_report_is_not_announced_later():
    leg = PolledLeg()
    leg.apply_report(-200, est_dep=compute_time(25))

    assert leg.apply_report(-198, est_dep=compute_time(25)) == []


@pytest.mark.parametrize(
    ("field", "kind", "role", "old_value"),
    [
        ("gate_dep", "gate", "departure", "B4"),
        ("gate_arr", "gate", "arrival", "12"),
        ("term_dep", "terminal", "departure", "3"),
        ("term_arr", "terminal", "arrival", "7"),
        ("baggage_belt", "belt", "arrival", None),
    ],
)
def test_changed_value_writes_an_event_with_its_airport(leg, field, kind, role, old_value):
    assert leg.apply_report(-100, **{field: "B9"}) == [StatusChange(kind, role, old_value, "B9")]


def test_first_gate_assignment_is_not_a_changed_gate():
    leg = PolledLeg()
    leg.apply_report(-200)
    leg.apply_report(-100, gate_dep="B4")

    assert not leg.state.is_gate_dep_changed


@pytest.mark.parametrize("gate", [None, ""])
def test_reply_without_gate_or_status_changes_nothing(leg, gate):
    leg.apply_report(20, "airborne")

    assert leg.apply_report(150, gate_dep=gate) == []
    assert (leg.state.status, leg.state.gate_dep) == ("airborne", "B4")


def test_each_status_writes_its_event(leg):
    steps = [(-41, None), (-40, None), (-30, "boarding"), (0, "departed"), (15, "airborne")]

    kinds = [leg.collect_kinds(*step) for step in [*steps, (320, "landed")]]

    assert kinds == [[], ["board"], [], ["depart"], ["takeoff"], ["land"]]


def test_clock_never_infers_departed_or_landed(leg):
    assert leg.collect_kinds(BLOCK_MINUTES + 60) == ["board"]


def test_long_delay_ends_boarding_that_came_from_the_clock(leg):
    leg.apply_report(-30)
    leg.apply_report(-20, est_dep=compute_time(180))

    assert leg.state.announced_status == "scheduled"


def test_skipped_states_write_only_the_event_of_the_new_state(leg):
    assert leg.collect_kinds(320, "landed") == ["land"]


def test_older_report_is_ignored(leg):
    assert leg.apply_report(-201, "cancelled", gate_dep="A1") == []
    assert (leg.state.status, leg.state.gate_dep) == ("scheduled", "B4")


@pytest.mark.parametrize(
    ("current", "reported"),
    [("airborne", "departed"), ("diverted", "airborne"), ("landed", "cancelled")],
)
def test_status_never_moves_back_or_leaves_a_final_state(leg, current, reported):
    leg.apply_report(100, current)

    assert leg.apply_report(102, reported) == []
    assert leg.state.status == current


@pytest.mark.parametrize("current", ["scheduled", "boarding", "departed", "airborne"])
@pytest.mark.parametrize(("reported", "kind"), [("cancelled", "cancel"), ("diverted", "divert")])
def test_cancelled_and_diverted_follow_any_earlier_state(leg, current, reported, kind):
    leg.apply_report(-100, current)

    assert leg.collect_kinds(-98, reported) == [kind]


def test_delay_needs_5_min_since_the_last_announced_time(leg):
    kinds = [leg.collect_kinds(-100, est_dep=compute_time(minutes)) for minutes in (4, 5, 9, 10)]

    assert kinds == [[], ["delay"], [], ["delay"]]


def test_departure_delay_is_one_event_that_covers_the_arrival(leg):
    times = {"est_dep": compute_time(25), "est_arr": compute_time(BLOCK_MINUTES + 25)}

    assert leg.apply_report(-100, **times) == [
        StatusChange("delay", "departure", "2027-07-15T19:40:00+00:00", "2027-07-15T20:05:00+00:00")
    ]
    assert leg.apply_report(-98, **times) == []


def test_delay_in_flight_belongs_to_the_arrival(leg):
    leg.apply_report(20, "airborne")

    (change,) = leg.apply_report(100, est_arr=compute_time(BLOCK_MINUTES + 10))

    assert (change.kind, change.airport_role) == ("delay", "arrival")


def test_diversion_that_is_first_reported_at_the_landing_writes_both_events(leg):
    changes = leg.apply_report(300, "landed", diverted_to_icao="KPHL")

    assert [(change.kind, change.new_value) for change in changes] == [
        ("divert", "PHL"),
        ("land", "landed"),
    ]


def test_delay_without_an_arrival_estimate_keeps_the_block_time(leg):
    leg.apply_report(-100, est_dep=compute_time(600))

    assert build_expected_plan(SCHEDULE, leg.state).block_minutes == BLOCK_MINUTES


def test_filed_level_out_of_range_is_ignored(leg):
    leg.apply_report(-100, filed_cruise_fl=900)

    assert leg.state.filed_cruise_fl is None


@given(
    st.lists(
        st.fixed_dictionaries(
            {
                "status": st.none() | st.sampled_from(FlightStatus),
                "gate_dep": st.sampled_from([None, "B4", "B9"]),
                "est_dep": st.none() | st.integers(0, 60).map(compute_time),
                "est_arr": st.none() | st.integers(300, 400).map(compute_time),
            }
        ),
        max_size=6,
    )
)
def test_repeated_report_writes_no_events(reports):
    leg = PolledLeg()
    for index, values in enumerate(reports):
        leg.apply_report(index * 20 - 60, **values)

        assert leg.apply_report(index * 20 - 60, **values) == []
