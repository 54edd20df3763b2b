from datetime import date, timedelta

import pytest

from dev.fakes.flight_source import FakeFlightSource
from dev.fakes.timetable import TIMETABLE
from lullwing.domain.flight_plan import estimate_block_minutes
from lullwing.domain.leg_records import FlightNumber, LegKey, Route
from tests.support.flight_source_contract import FailingFlightSourceContract, FlightSourceContract


@pytest.fixture
def source(dev_state, clock):
    return FakeFlightSource(dev_state, clock)


@pytest.fixture
def leg_key():
    return LegKey(FlightNumber("UA", "523"), date(2027, 7, 15), Route("KSFO", "KJFK"))


class TestFakeFlightSource(FlightSourceContract):
    pass


class TestFailingFakeFlightSource(FailingFlightSourceContract):
    @pytest.fixture
    def source(self, source):
        source.set_mode("failing")
        return source


def test_every_leg_has_a_plausible_block_time_on_every_day_of_a_year():
    dates = [date(2027, 1, 1) + timedelta(days=day_count) for day_count in range(365)]
    plans = [entry.build_schedule(day) for entry in TIMETABLE for day in dates]

    ratios = [
        plan.block_minutes / estimate_block_minutes(plan.origin, plan.destination) for plan in plans
    ]
    assert 0.75 < min(ratios) <= max(ratios) < 1.25


def test_position_moves_along_the_route(source, leg_key, clock):
    assert source.get_status(leg_key).position is None
    clock.advance_time(hours=5)
    first_lon = source.get_status(leg_key).position.lon
    clock.advance_time(hours=3)

    assert -122 < first_lon < source.get_status(leg_key).position.lon < -74


def test_gates_are_unknown_a_week_ahead(source, leg_key, clock):
    clock.advance_time(days=-7)

    assert source.get_status(leg_key).gate_dep is None


def test_inbound_aircraft_has_a_position_while_airborne(source, leg_key, clock):
    clock.advance_time(hours=1)

    inbound_leg = source.get_inbound_leg(leg_key)

    assert inbound_leg.status == "airborne"
    assert 38 < inbound_leg.position.lat < 47
