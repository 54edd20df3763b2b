"""Builds forecasts from a weather source. It needs no database and no Flask context."""

from dataclasses import replace
from datetime import datetime

from lullwing.domain.flight_plan import FlightPlan
from lullwing.domain.forecast import Forecast
from lullwing.domain.forecast_assembly import PathWeather, assemble_forecast
from lullwing.domain.geodesy import Position
from lullwing.domain.path import TimedPath, build_timed_path
from lullwing.domain.pilot_reports import PILOT_REPORT_MAX_AGE, compare_pilot_reports
from lullwing.domain.storm_advisories import find_advisories_near_path
from lullwing.domain.storm_records import STORM_REPORT_RADIUS_KM
from lullwing.interfaces import SourceUnavailableError, WeatherSource
from lullwing.reference import locations
from lullwing.services.source_calls import SOURCE_TIMEOUT_SECONDS, call_with_timeout


def build_forecast(
    weather_source: WeatherSource,
    plan: FlightPlan,
    now: datetime,
    previous: Forecast | None = None,
    *,
    timeout_seconds: float = SOURCE_TIMEOUT_SECONDS,
) -> Forecast:
    """Return the forecast from the latest model run, or `previous` when its run is newer.

    Raises `SourceUnavailableError` when there is no usable run, or the source fails or times out.
    """
    path = build_timed_path(plan)
    weather = call_with_timeout(
        _read_path_weather, weather_source, path, timeout_seconds=timeout_seconds
    )
    if previous and not _is_comparable(previous, weather):
        previous = None
    if previous is None or weather.model_run.run_at >= previous.model_run_at:
        forecast = assemble_forecast(plan, weather, locations, now, previous)
    elif _has_same_profile(previous, plan, path):
        forecast = previous
    else:
        raise SourceUnavailableError(
            f"the latest model run {weather.model_run.run_at.isoformat()} is older than the "
            f"previous forecast's run {previous.model_run_at.isoformat()}"
        )
    return call_with_timeout(
        _apply_observations, weather_source, path, forecast, now, timeout_seconds=timeout_seconds
    )


def refresh_observations(
    weather_source: WeatherSource, plan: FlightPlan, forecast: Forecast, now: datetime
) -> Forecast:
    """Return `forecast` with the current storm advisories and pilot reports."""
    path = build_timed_path(plan)
    return call_with_timeout(_apply_observations, weather_source, path, forecast, now)


def _read_path_weather(weather_source: WeatherSource, path: TimedPath) -> PathWeather:
    model_run = weather_source.get_latest_model_run()
    if model_run is None:
        raise SourceUnavailableError("the weather source has no model run")
    return PathWeather(
        path=path,
        model_run=model_run,
        grid=weather_source.get_edr_grid(model_run, path),
        storm_steps=weather_source.get_storms(model_run, path, STORM_REPORT_RADIUS_KM),
    )


def _apply_observations(
    weather_source: WeatherSource, path: TimedPath, forecast: Forecast, now: datetime
) -> Forecast:
    areas = weather_source.get_storm_advisories(path)
    observations = weather_source.get_pilot_reports(path, now - PILOT_REPORT_MAX_AGE)
    advisories = reports = None
    if areas is not None:
        advisories = find_advisories_near_path(path, areas, locations.describe_location)
    if observations is not None:
        reports = compare_pilot_reports(
            path,
            forecast.cruise_fl,
            observations,
            forecast.segments,
            now,
            locations.describe_location,
        )
    return replace(forecast, storm_advisories=advisories, pilot_reports=reports)


def _is_comparable(previous: Forecast, weather: PathWeather) -> bool:
    origin, destination = weather.path.origin, weather.path.destination
    return (
        previous.origin == Position(origin.lat, origin.lon)
        and previous.destination == Position(destination.lat, destination.lon)
        and previous.is_sample_data == weather.model_run.is_sample_data
    )


def _has_same_profile(previous: Forecast, plan: FlightPlan, path: TimedPath) -> bool:
    return (
        previous.takeoff_at == path.takeoff_at
        and previous.airborne_minutes == round(path.airborne_minutes)
        and previous.cruise_fl == plan.cruise_fl
    )
