from dataclasses import replace
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.domain.flight_plan import (
    estimate_block_minutes,
    estimate_cruise_fl,
    validate_flight_plan,
)
from lullwing.reference.airports import get_airport
from tests.support.forecast_builders import DEPARTURE_AT, build_plan


@pytest.mark.parametrize(
    ("block_minutes", "taxi_out_minutes", "taxi_in_minutes"),
    [(325, 15, 5), (60, 15, 5), (24, 6, 2)],
)
def test_taxi_takes_at_most_a_third_of_block_time(block_minutes, taxi_out_minutes, taxi_in_minutes):
    plan = build_plan(block_minutes=block_minutes)

    assert plan.takeoff_at - plan.departure_at == timedelta(minutes=taxi_out_minutes)
    assert plan.arrival_at - plan.landing_at == timedelta(minutes=taxi_in_minutes)


def test_reported_runway_times_replace_the_taxi_allowance():
    takeoff_at, landing_at = DEPARTURE_AT + timedelta(hours=1), DEPARTURE_AT + timedelta(hours=6)

    plan = build_plan(reported_takeoff_at=takeoff_at, reported_landing_at=landing_at)

    assert (plan.takeoff_at, plan.landing_at) == (takeoff_at, landing_at)


def test_block_time_across_a_daylight_saving_change_is_elapsed_time():
    departure_at = datetime(2027, 3, 14, 1, tzinfo=ZoneInfo("America/New_York"))

    plan = replace(build_plan(departure_at=departure_at), arrival_at=departure_at.replace(hour=4))

    assert plan.block_minutes == 120


@pytest.mark.parametrize(
    ("distance_km", "expected"),
    [(299, 200), (300, 300), (699, 300), (700, 350), (2999, 350), (3000, 370)],
)
def test_cruise_level_follows_distance(distance_km, expected):
    assert estimate_cruise_fl(distance_km) == expected


@pytest.mark.parametrize("cruise_fl", [100, 450])
def test_filed_cruise_level_and_24_hours_are_accepted(cruise_fl):
    plan = build_plan(block_minutes=1440, filed_cruise_fl=cruise_fl)

    validate_flight_plan(plan)

    assert plan.cruise_fl == cruise_fl


@pytest.mark.parametrize(
    ("plan_fields", "code", "field"),
    [
        ({"route": "JFK-KJFK"}, ErrorCode.SAME_AIRPORT, "destination"),
        ({"block_minutes": 0}, ErrorCode.ARRIVAL_BEFORE_DEPARTURE, "arrival"),
        ({"block_minutes": 1441}, ErrorCode.BLOCK_TIME_TOO_LONG, "arrival"),
        ({"filed_cruise_fl": 0}, ErrorCode.CRUISE_FL_OUT_OF_RANGE, "cruise_fl"),
        ({"filed_cruise_fl": 451}, ErrorCode.CRUISE_FL_OUT_OF_RANGE, "cruise_fl"),
    ],
)
def test_invalid_plan_names_its_field(plan_fields, code, field):
    with pytest.raises(LullwingError) as error:
        validate_flight_plan(build_plan(**plan_fields))

    assert (error.value.code, error.value.field) == (code, field)


@pytest.mark.parametrize(
    ("origin", "destination", "typical_minutes"),
    [("JFK", "BOS", 75), ("SYD", "MEL", 95), ("SFO", "JFK", 330), ("LAX", "SYD", 900)],
)
def test_block_estimate_is_rounded_and_near_a_typical_time(origin, destination, typical_minutes):
    minutes = estimate_block_minutes(get_airport(origin), get_airport(destination))

    assert minutes % 5 == 0
    assert minutes == pytest.approx(typical_minutes, rel=0.1)


@pytest.mark.parametrize("codes", [("JFK", "LHR"), ("HND", "LAX"), ("PER", "SYD")])
def test_block_estimate_is_shorter_eastbound(codes):
    west, east = map(get_airport, codes)

    assert estimate_block_minutes(west, east) < estimate_block_minutes(east, west)
