"""A `WeatherSource` of sample data: fixed on the named routes, and varied on all others."""

import time
from collections.abc import Mapping
from dataclasses import astuple
from datetime import UTC, datetime, timedelta
from enum import StrEnum

import numpy as np

from dev.fakes.weather import placements
from dev.fakes.weather.edr_grids import build_field_grid, build_scenario_grid
from dev.fakes.weather.fields import compute_surface_weather
from dev.fakes.weather.point_weather import compute_point_weather
from dev.fakes.weather.scenarios import REVISED_SCENARIO_BY_ROUTE, SCENARIO_BY_ROUTE, Scenario
from dev.state import DevState
from lullwing.domain.airport import Airport
from lullwing.domain.path import SamplePoints, TimedPath
from lullwing.domain.weather_records import (
    AdvisoryArea,
    EdrGrid,
    ModelRun,
    PointWeather,
    StormStep,
    SurfaceWeather,
    TurbulenceObservation,
)
from lullwing.interfaces import Clock, SourceUnavailableError
from lullwing.services.source_calls import SOURCE_TIMEOUT_SECONDS

MODE_KEY = "weather_mode"
PUBLISHED_RUN_COUNT_KEY = "weather_published_run_count"

RUN_INTERVAL = timedelta(hours=6)
RUN_LATENCY = timedelta(hours=4)
RUN_HORIZON = timedelta(hours=66)
# Each run published on demand adds this to the cycle time, so `run_at` identifies its values.
PUBLISHED_RUN_OFFSET = timedelta(minutes=10)
OBSERVATION_INTERVAL = timedelta(minutes=10)
STORM_STEP_MARGIN = timedelta(hours=1)
SLOW_CALL_SECONDS = SOURCE_TIMEOUT_SECONDS + 1


class WeatherMode(StrEnum):
    NORMAL = "normal"
    FAILING = "failing"
    SLOW = "slow"


class FakeWeatherSource:
    def __init__(self, state: DevState, clock: Clock) -> None:
        self._state = state
        self._clock = clock

    def set_mode(self, mode: WeatherMode) -> None:
        self._state.write_value(MODE_KEY, mode)

    def publish_model_run(self) -> None:
        self._state.write_value(PUBLISHED_RUN_COUNT_KEY, self._count_published_runs() + 1)

    def get_latest_model_run(self) -> ModelRun:
        self._apply_mode()
        cycle_at = _floor_time(self._clock.get_current_time() - RUN_LATENCY, RUN_INTERVAL)
        offset = self._count_published_runs() * PUBLISHED_RUN_OFFSET
        return ModelRun(cycle_at + offset, is_sample_data=True)

    def get_edr_grid(self, model_run: ModelRun, path: TimedPath) -> EdrGrid:
        scenarios = _select_scenarios(model_run)
        scenario = self._get_scenario(path, scenarios)
        if _get_route_codes(path) in scenarios:
            return build_scenario_grid(scenario, path)
        weather, _ = compute_point_weather(scenarios, model_run, path.samples)
        return build_field_grid(weather.edr, scenario.storms or (), path)

    def get_point_weather(self, model_run: ModelRun, points: SamplePoints) -> PointWeather:
        self._apply_mode()
        scenarios = _select_scenarios(model_run)
        weather, is_uncovered = compute_point_weather(scenarios, model_run, points)
        return PointWeather(*(np.where(is_uncovered, np.nan, field) for field in astuple(weather)))

    def get_storms(self, model_run: ModelRun, path: TimedPath, radius_km: float) -> list[StormStep]:
        scenario = self._get_scenario(path, _select_scenarios(model_run))
        if scenario.storms is None:
            return []
        covered_minutes = float(path.compute_minutes_at(scenario.uncovered_from_km))
        valid_until = path.takeoff_at + timedelta(minutes=covered_minutes)
        if scenario.uncovered_from_km > path.distance_km:
            valid_until += STORM_STEP_MARGIN
        cells = [placements.build_storm_cell(storm, path) for storm in scenario.storms]
        return [StormStep(path.takeoff_at - STORM_STEP_MARGIN, valid_until, cells)]

    def get_storm_advisories(self, path: TimedPath) -> list[AdvisoryArea] | None:
        areas = self._get_scenario(path, SCENARIO_BY_ROUTE).advisories
        if areas is None:
            return None
        return [placements.build_advisory_area(area, path) for area in areas]

    def get_pilot_reports(
        self, path: TimedPath, since: datetime
    ) -> list[TurbulenceObservation] | None:
        reports = self._get_scenario(path, SCENARIO_BY_ROUTE).reports
        if reports is None:
            return None
        polled_at = _floor_time(self._clock.get_current_time(), OBSERVATION_INTERVAL)
        return [placements.build_observation(report, path, polled_at) for report in reports]

    def get_airport_weather(
        self, model_run: ModelRun, airport: Airport, valid_at: datetime
    ) -> SurfaceWeather | None:
        self._apply_mode()
        if valid_at > model_run.run_at + RUN_HORIZON:
            return None
        return compute_surface_weather(airport, valid_at)

    def _get_scenario(
        self, path: TimedPath, scenarios: Mapping[tuple[str, str], Scenario]
    ) -> Scenario:
        self._apply_mode()
        scenario = scenarios.get(_get_route_codes(path)) or placements.generate_scenario(path)
        if scenario.is_failing:
            raise SourceUnavailableError(f"sample route {_get_route_codes(path)} always fails")
        return scenario

    def _apply_mode(self) -> None:
        mode = self._state.read_value(MODE_KEY)
        if mode == WeatherMode.FAILING:
            raise SourceUnavailableError("the fake weather source is in failing mode")
        if mode == WeatherMode.SLOW:
            time.sleep(SLOW_CALL_SECONDS)

    def _count_published_runs(self) -> int:
        return self._state.read_value(PUBLISHED_RUN_COUNT_KEY) or 0


def _select_scenarios(model_run: ModelRun) -> Mapping[tuple[str, str], Scenario]:
    offset = model_run.run_at - _floor_time(model_run.run_at, RUN_INTERVAL)
    return REVISED_SCENARIO_BY_ROUTE if offset // PUBLISHED_RUN_OFFSET % 2 else SCENARIO_BY_ROUTE


def _get_route_codes(path: TimedPath) -> tuple[str, str]:
    return path.origin.iata, path.destination.iata


def _floor_time(instant: datetime, interval: timedelta) -> datetime:
    return instant - (instant - datetime.fromtimestamp(0, UTC)) % interval
