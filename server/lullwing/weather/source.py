"""The production `WeatherSource`: derived model runs and observation feeds."""

from collections.abc import Sequence
from datetime import datetime
from pathlib import Path
from typing import Protocol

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
from lullwing.interfaces import WeatherSource
from lullwing.settings import WeatherSettings
from lullwing.weather.derived_run import DerivedRun
from lullwing.weather.observation_feeds import ObservationFeeds
from lullwing.weather.run_cache import create_run_cache
from lullwing.weather.run_sampling import (
    find_storm_steps,
    sample_airport_weather,
    sample_edr_grid,
    sample_point_weather,
)


class RunProvider(Protocol):
    def get_latest_run_time(self) -> datetime | None: ...

    def open_run(self, run_at: datetime) -> DerivedRun: ...


class SingleRunProvider:
    def __init__(self, run: DerivedRun) -> None:
        self._run = run

    def get_latest_run_time(self) -> datetime:
        return self._run.manifest.run_at

    def open_run(self, run_at: datetime) -> DerivedRun:
        return self._run


class ModelWeatherSource:
    def __init__(self, runs: RunProvider, observations: ObservationFeeds | None) -> None:
        self._runs = runs
        self._observations = observations

    def get_latest_model_run(self) -> ModelRun | None:
        run_at = self._runs.get_latest_run_time()
        return ModelRun(run_at) if run_at else None

    def get_edr_grid(self, model_run: ModelRun, path: TimedPath) -> EdrGrid:
        return sample_edr_grid(self._runs.open_run(model_run.run_at), path.samples)

    def get_point_weather(self, model_run: ModelRun, points: SamplePoints) -> PointWeather:
        return sample_point_weather(self._runs.open_run(model_run.run_at), points)

    def get_storms(
        self, model_run: ModelRun, path: TimedPath, radius_km: float
    ) -> Sequence[StormStep]:
        return find_storm_steps(self._runs.open_run(model_run.run_at), path, radius_km)

    def get_storm_advisories(self, path: TimedPath) -> Sequence[AdvisoryArea] | None:
        return self._observations.get_storm_advisories(path) if self._observations else None

    def get_pilot_reports(
        self, path: TimedPath, since: datetime
    ) -> Sequence[TurbulenceObservation] | None:
        return self._observations.get_pilot_reports(path, since) if self._observations else None

    def get_airport_weather(
        self, model_run: ModelRun, airport: Airport, valid_at: datetime
    ) -> SurfaceWeather | None:
        return sample_airport_weather(self._runs.open_run(model_run.run_at), airport, valid_at)


def create_weather_source(
    settings: WeatherSettings, observations: ObservationFeeds
) -> WeatherSource:
    """Return the source that follows the published runs, without any I/O."""
    return ModelWeatherSource(create_run_cache(settings), observations)


def open_derived_run_source(
    derived_run_directory: Path, observations: ObservationFeeds | None
) -> WeatherSource:
    """Return a source over one run. Without `observations`, both feeds are unknown."""
    return ModelWeatherSource(SingleRunProvider(DerivedRun(derived_run_directory)), observations)
