from dataclasses import replace
from datetime import timedelta
from threading import Event
from types import SimpleNamespace

import pytest

from lullwing.domain.intensity import Intensity
from lullwing.domain.weather_records import AdvisoryArea, TurbulenceObservation
from lullwing.interfaces import SourceUnavailableError
from lullwing.services.forecasting import build_forecast, refresh_observations
from tests.support.clock import START_TIME
from tests.support.forecast_builders import (
    LIGHT,
    MODERATE,
    RUN_AT,
    UNCOVERED,
    StubWeatherSource,
    build_plan,
    build_stub_forecast,
)

OLDER_RUN_AT = RUN_AT - timedelta(hours=6)
REPORT = TurbulenceObservation("report", START_TIME, 42.4, -95, 37_000, Intensity.LIGHT, None)
ADVISORY = AdvisoryArea(
    id="advisory",
    outline=[(-96, 41), (-94, 41), (-94, 44), (-96, 44), (-96, 41)],
    valid_from=START_TIME,
    valid_until=START_TIME + timedelta(hours=12),
    top_altitude_ft=None,
    motion_bearing_deg=None,
    motion_speed_kmh=None,
)


def test_forecast_describes_its_flight_and_model_run():
    forecast = build_stub_forecast(plan=build_plan(block_minutes=325))

    assert (forecast.model_run_at, forecast.built_at) == (RUN_AT, START_TIME)
    assert (forecast.block_minutes, forecast.airborne_minutes) == (325, 305)
    assert forecast.distance_km == 4152


@pytest.mark.parametrize(
    ("filed_cruise_fl", "expected"), [(None, (370, True)), (330, (330, False))]
)
def test_cruise_level_is_an_estimate_unless_filed(filed_cruise_fl, expected):
    forecast = build_stub_forecast(plan=build_plan(filed_cruise_fl=filed_cruise_fl))

    assert (forecast.cruise_fl, forecast.is_cruise_fl_estimated) == expected


def test_source_without_a_run_is_unavailable():
    with pytest.raises(SourceUnavailableError, match="no model run"):
        build_stub_forecast(run_at=None)


def test_slow_source_is_unavailable():
    release = Event()
    source = SimpleNamespace(get_latest_model_run=release.wait)

    with pytest.raises(SourceUnavailableError, match="timed out"):
        build_forecast(source, build_plan(), START_TIME, timeout_seconds=0.01)
    release.set()


def test_older_run_does_not_replace_a_newer_one():
    previous = build_stub_forecast(LIGHT)

    assert build_stub_forecast(MODERATE, run_at=OLDER_RUN_AT, previous=previous) == previous


def test_older_run_is_unavailable_for_a_changed_plan():
    previous, plan = build_stub_forecast(), build_plan(filed_cruise_fl=330)

    with pytest.raises(SourceUnavailableError, match="older"):
        build_stub_forecast(plan=plan, run_at=OLDER_RUN_AT, previous=previous)


def test_forecast_of_another_route_is_ignored():
    plan = build_plan("SFO-DEN")
    previous = build_stub_forecast(MODERATE)

    forecast = build_stub_forecast(LIGHT, plan=plan, now=plan.arrival_at, previous=previous)

    assert (forecast.overall, forecast.change_text) == ("light", None)


def test_unknown_storms_and_observations_are_null():
    forecast = build_stub_forecast(storm_coverage=None)

    assert (forecast.storms, forecast.storm_advisories, forecast.pilot_reports) == (None,) * 3


def test_observations_are_listed_when_the_run_does_not_cover_the_flight():
    forecast = build_stub_forecast(
        UNCOVERED, storm_coverage=None, advisories=[ADVISORY], reports=[REPORT]
    )

    assert [advisory.min_distance_km for advisory in forecast.storm_advisories] == [0]
    assert [report.agreement for report in forecast.pilot_reports] == [None]


def test_refresh_replaces_only_the_observations():
    forecast = build_stub_forecast(LIGHT)
    source = StubWeatherSource([MODERATE], advisories=[ADVISORY], reports=[REPORT])

    refreshed = refresh_observations(
        source, build_plan(), forecast, START_TIME + timedelta(hours=1)
    )

    assert (len(refreshed.storm_advisories), len(refreshed.pilot_reports)) == (1, 1)
    assert replace(refreshed, storm_advisories=None, pilot_reports=None) == forecast
