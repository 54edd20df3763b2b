"""What every `FlightSource` adapter must do.

Subclass `FlightSourceContract` in a class named `Test...` and define two fixtures: `source`, and
`leg_key`, a leg that the source knows, with an IATA airline code.
"""

from dataclasses import replace
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from lullwing.domain.flight_plan import MAX_BLOCK_MINUTES
from lullwing.domain.leg_records import FlightNumber
from lullwing.interfaces import SourceUnavailableError
from lullwing.reference.airports import get_airport

UNKNOWN_NUMBER = FlightNumber("ZZ", "1")


class FlightSourceContract:
    @pytest.fixture
    def legs_by_number(self, source, leg_key):
        return source.find_legs(leg_key.flight_number, leg_key.departure_date)

    @pytest.fixture
    def leg(self, legs_by_number, leg_key):
        return next(leg for leg in legs_by_number if leg.key == leg_key)

    @pytest.fixture
    def unknown_key(self, leg_key):
        return replace(leg_key, flight_number=UNKNOWN_NUMBER)

    def test_source_is_connected(self, source):
        assert source.is_connected

    def test_search_by_number_returns_the_leg_once(self, legs_by_number, leg_key):
        assert [leg.key for leg in legs_by_number].count(leg_key) == 1

    def test_search_by_number_returns_no_other_number(self, legs_by_number, leg_key):
        assert {leg.key.flight_number for leg in legs_by_number} == {leg_key.flight_number}

    def test_search_by_route_returns_the_leg_and_no_other_route(self, source, leg_key):
        keys = [leg.key for leg in source.find_legs(leg_key.route, leg_key.departure_date)]

        assert leg_key in keys
        assert {key.route for key in keys} == {leg_key.route}

    def test_legs_are_in_departure_order(self, legs_by_number):
        departures = [leg.sched_dep for leg in legs_by_number]

        assert departures == sorted(departures)

    def test_departure_date_is_the_calendar_date_at_the_origin(self, leg):
        time_zone = ZoneInfo(get_airport(leg.key.route.origin_icao).time_zone)

        assert leg.sched_dep.astimezone(time_zone).date() == leg.key.departure_date

    def test_block_time_is_positive_and_within_the_limit(self, leg):
        assert timedelta() < leg.sched_arr - leg.sched_dep <= timedelta(minutes=MAX_BLOCK_MINUTES)

    def test_all_times_are_in_utc(self, source, leg):
        values = [*vars(leg).values(), *vars(source.get_status(leg.key)).values()]

        offsets = {value.utcoffset() for value in values if isinstance(value, datetime)}
        assert offsets == {timedelta()}

    def test_report_time_never_decreases(self, source, leg_key):
        first_report = source.get_status(leg_key)

        assert source.get_status(leg_key).reported_at >= first_report.reported_at

    def test_inbound_leg_is_scheduled_to_arrive_before_the_departure(self, source, leg):
        inbound_leg = source.get_inbound_leg(leg.key)

        assert inbound_leg is None or inbound_leg.sched_arr <= leg.sched_dep

    def test_recent_arrivals_are_limited_and_oldest_first(self, source, leg_key):
        dates = [arrival.departure_date for arrival in source.get_recent_arrivals(leg_key, 3)]

        assert len(dates) <= 3
        assert dates == sorted(dates)
        assert all(date < leg_key.departure_date for date in dates)

    def test_unknown_number_has_no_legs(self, source, leg_key):
        assert source.find_legs(UNKNOWN_NUMBER, leg_key.departure_date) == []

    def test_unknown_leg_has_no_data(self, source, unknown_key):
        assert source.get_status(unknown_key) is None
        assert source.get_inbound_leg(unknown_key) is None
        assert source.get_recent_arrivals(unknown_key, 3) == []


class FailingFlightSourceContract:
    """The same two fixtures, with a `source` that cannot reach its vendor."""

    def test_search_raises_source_unavailable(self, source, leg_key):
        with pytest.raises(SourceUnavailableError):
            source.find_legs(leg_key.flight_number, leg_key.departure_date)

    def test_status_raises_source_unavailable(self, source, leg_key):
        with pytest.raises(SourceUnavailableError):
            source.get_status(leg_key)

    def test_inbound_leg_raises_source_unavailable(self, source, leg_key):
        with pytest.raises(SourceUnavailableError):
            source.get_inbound_leg(leg_key)

    def test_recent_arrivals_raise_source_unavailable(self, source, leg_key):
        with pytest.raises(SourceUnavailableError):
            source.get_recent_arrivals(leg_key, 3)
