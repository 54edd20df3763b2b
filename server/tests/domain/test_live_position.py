import pytest

from lullwing.domain.geodesy import Position
from lullwing.domain.leg_records import FlightStatus
from lullwing.domain.live_position import MAX_REPORT_AGE_MINUTES, LivePosition, locate_aircraft
from tests.support.leg_states import BLOCK_MINUTES, compute_time
from tests.support.snapshots import build_snapshot

OVER_NEBRASKA = {"status": FlightStatus.AIRBORNE, "position": Position(41.5, -99)}


def test_current_report_is_not_an_estimate():
    position = locate_aircraft(build_snapshot(165, **OVER_NEBRASKA))

    assert position == LivePosition(41.5, -99, is_estimated=False)


def test_old_report_is_replaced_by_an_estimate():
    reported_at = compute_time(165 - MAX_REPORT_AGE_MINUTES - 1)

    position = locate_aircraft(build_snapshot(165, reported_at=reported_at, **OVER_NEBRASKA))

    assert position.is_estimated


def test_position_that_later_reports_omitted_is_replaced_by_an_estimate():
    assert locate_aircraft(build_snapshot(200, **OVER_NEBRASKA)).is_estimated


@pytest.mark.parametrize(
    ("minutes", "fields"),
    [
        pytest.param(60, {}, id="departure not reported"),
        pytest.param(5, {"is_live": False}, id="before takeoff"),
        pytest.param(BLOCK_MINUTES, {"is_live": False}, id="arrival not confirmed"),
        pytest.param(60, {"status": FlightStatus.DIVERTED}, id="unknown airport"),
        pytest.param(330, {**OVER_NEBRASKA, "status": FlightStatus.LANDED}, id="landed"),
    ],
)
def test_position_is_unknown(minutes, fields):
    assert locate_aircraft(build_snapshot(minutes, **fields)) is None
