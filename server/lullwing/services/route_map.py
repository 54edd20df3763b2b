"""Builds the route map from a weather source. It needs no database and no Flask context."""

from functools import partial

from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.domain.flight_plan import FlightPlan
from lullwing.domain.forecast import Forecast
from lullwing.domain.map_assembly import (
    assemble_route_map,
    build_forecast_path,
    compute_storm_radius_km,
)
from lullwing.domain.map_records import RouteMap
from lullwing.domain.weather_records import ModelRun
from lullwing.interfaces import SourceUnavailableError, WeatherSource
from lullwing.reference.locations import describe_location
from lullwing.services.source_calls import call_with_timeout


def build_route_map(source: WeatherSource, plan: FlightPlan, forecast: Forecast | None) -> RouteMap:
    """Return the map for the model run and times of `forecast`, so that the two agree.

    Raises `forecastUnavailable` when the forecast has no weather, or its run cannot be read.
    """
    if forecast is None or forecast.overall is None:
        raise LullwingError(ErrorCode.FORECAST_UNAVAILABLE, "the flight has no forecast weather")
    try:
        return call_with_timeout(_read_route_map, source, plan, forecast)
    except SourceUnavailableError as error:
        message = f"model run {forecast.model_run_at.isoformat()} cannot be read"
        raise LullwingError(ErrorCode.FORECAST_UNAVAILABLE, message) from error


def _read_route_map(source: WeatherSource, plan: FlightPlan, forecast: Forecast) -> RouteMap:
    path = build_forecast_path(plan, forecast)
    model_run = ModelRun(forecast.model_run_at, forecast.is_sample_data)
    storm_steps = source.get_storms(model_run, path, compute_storm_radius_km(path))
    sample_weather = partial(source.get_point_weather, model_run)
    return assemble_route_map(path, forecast, sample_weather, storm_steps, describe_location)
