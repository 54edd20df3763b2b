import pytest
from hypothesis import given

from lullwing.domain.leg_records import FlightStatus
from lullwing.domain.live_status import describe_live_status
from tests.support.leg_states import compute_time
from tests.support.snapshots import build_snapshot, snapshots
from tests.support.wording import find_wording_violations


@pytest.mark.parametrize(
    ("minutes", "fields", "expected_label", "expected_headline"),
    [
        (-1441, {"est_dep": compute_time(0)}, "Scheduled", "Departs Thu, Jul 15"),
        (-1440, {"est_dep": compute_time(0)}, "On time", "Departs in 24 h"),
        (-60, {"est_dep": compute_time(25)}, "Delayed 25 min", "Departs in 1 h 25 min"),
        (-30, {}, "Boarding", "Departs in 30 min"),
        (-30, {"is_live": False}, "No live status", "Departs in 30 min"),
        (60, {}, "Awaiting update", "Departure not confirmed yet"),
        (300, {"is_live": False}, "No live status", "Due to arrive in 25 min"),
        (324.9, {"status": FlightStatus.AIRBORNE}, "In the air", "Arrives in about 1 min"),
        (325, {"status": FlightStatus.AIRBORNE}, "Awaiting update", "Arrival not confirmed yet"),
        (200, {"status": FlightStatus.DIVERTED}, "Diverted", "Heading to another airport"),
    ],
)
def test_label_and_headline(minutes, fields, expected_label, expected_headline):
    status = describe_live_status(build_snapshot(minutes, **fields))

    assert status.label.split() == expected_label.split()
    assert status.headline.split() == expected_headline.split()


@given(snapshots)
def test_status_follows_the_wording_rules(flight):
    status = describe_live_status(flight)

    assert find_wording_violations(f"{status.label}. {status.headline}. {status.explanation}") == []
