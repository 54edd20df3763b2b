from datetime import date

import pytest

from lullwing.adapters.flight_source import DisconnectedFlightSource
from lullwing.domain.leg_records import FlightNumber, LegKey, Route
from tests.support.flight_source_contract import FailingFlightSourceContract


class TestDisconnectedFlightSource(FailingFlightSourceContract):
    @pytest.fixture
    def source(self):
        return DisconnectedFlightSource()

    @pytest.fixture
    def leg_key(self):
        return LegKey(FlightNumber("UA", "523"), date(2027, 7, 15), Route("KSFO", "KJFK"))

    def test_source_is_not_connected(self, source):
        assert not source.is_connected
