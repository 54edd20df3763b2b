from dataclasses import replace

import pytest

from lullwing.domain.rebuild_rules import can_forecast_plan, has_plan_changed
from lullwing.reference.airports import get_airport
from lullwing.services.forecasting import build_forecast
from tests.support.leg_states import BLOCK_MINUTES, SCHEDULE, compute_time

ORIGIN = SCHEDULE.origin


@pytest.mark.parametrize(
    ("fields", "is_changed"),
    [
        ({"departure_at": compute_time(-29)}, False),
        ({"departure_at": compute_time(-30)}, True),
        ({"reported_takeoff_at": compute_time(45)}, True),
        ({"arrival_at": compute_time(BLOCK_MINUTES + 10)}, False),
        ({"filed_cruise_fl": 330}, True),
        ({"destination": get_airport("LGA")}, True),
    ],
)
def test_live_plan_changes_with_its_departure_level_or_route(services, clock, fields, is_changed):
    forecast = build_forecast(services.weather_source, SCHEDULE, clock.now)

    assert has_plan_changed(forecast, replace(SCHEDULE, **fields), is_manual=False) is is_changed


@pytest.mark.parametrize(
    "fields",
    [
        {"destination": ORIGIN},
        {"destination": replace(ORIGIN, lat=-ORIGIN.lat, lon=ORIGIN.lon + 180)},
        {"reported_takeoff_at": compute_time(BLOCK_MINUTES)},
        {"arrival_at": compute_time(25 * 60)},
    ],
)
def test_plan_without_a_path_cannot_be_forecast(fields):
    assert not can_forecast_plan(replace(SCHEDULE, **fields))
