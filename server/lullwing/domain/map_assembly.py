"""Assembles the route map of a forecast from sampled weather."""

import math
from collections.abc import Sequence
from dataclasses import dataclass, field, fields, replace
from datetime import timedelta
from itertools import pairwise

import numpy as np
from scipy.ndimage import gaussian_filter

from lullwing.domain import map_grids
from lullwing.domain.flight_plan import FlightPlan
from lullwing.domain.forecast import CoverageGap, Forecast
from lullwing.domain.geodesy import FloatArray, LocationDescriber
from lullwing.domain.intensity import LIGHT_MIN_EDR, MODERATE_MAX_EDR, MODERATE_MIN_EDR
from lullwing.domain.map_grids import CLOUD_STRIDE, WIND_STRIDE
from lullwing.domain.map_records import (
    MapEdrThresholds,
    MapFrame,
    MapGrid,
    MapScale,
    MapStormCell,
    RouteMap,
)
from lullwing.domain.map_storms import MapStormSelector
from lullwing.domain.map_track import (
    WeatherSampler,
    build_track,
    compute_track_wind_ms,
    stack_cloud_percents,
)
from lullwing.domain.path import SamplePoints, TimedPath, build_timed_path
from lullwing.domain.weather_records import PointWeather, StormStep

EDR_SCALE = MapScale(map_grids.CODE_ALPHABET, step=0.01)
CLOUD_PERCENT_SCALE = MapScale(map_grids.CODE_ALPHABET, step=4)
CLOUD_SMOOTHING_GRID_INTERVALS = 1.5
MAX_RAMP_FRAME_MINUTES = 7.0
MAX_CRUISE_FRAME_MINUTES = 30.0


def build_forecast_path(plan: FlightPlan, forecast: Forecast) -> TimedPath:
    """Return the path that `forecast` describes, from which `plan` can have drifted."""
    end = forecast.destination
    forecast_plan = replace(
        plan,
        destination=replace(plan.destination, lat=end.lat, lon=end.lon),
        filed_cruise_fl=forecast.cruise_fl,
        reported_takeoff_at=forecast.takeoff_at,
        reported_landing_at=forecast.takeoff_at + timedelta(minutes=forecast.airborne_minutes),
    )
    return build_timed_path(forecast_plan)


def compute_storm_radius_km(path: TimedPath) -> float:
    """Return an upper bound on the distance from the aircraft to a corner of its frame."""
    grid = map_grids.build_edr_grid(path.distance_km)
    half_along_km, half_cross_km = map_grids.compute_half_extents_km(grid)
    center_offset_km = (map_grids.SHORT_ROUTE_INTERVAL_COUNT + WIND_STRIDE) * grid.spacing_km / 2
    return math.hypot(half_along_km + center_offset_km, half_cross_km)


def assemble_route_map(
    path: TimedPath,
    forecast: Forecast,
    sample_weather: WeatherSampler,
    storm_steps: Sequence[StormStep],
    describe_location: LocationDescriber,
) -> RouteMap:
    grid = map_grids.build_edr_grid(path.distance_km)
    storms = MapStormSelector(path, forecast.storms or [], storm_steps)
    builder = FrameBuilder(path, grid, forecast.coverage_gaps, sample_weather, storms)
    minutes = map_grids.divide_phases(path, MAX_RAMP_FRAME_MINUTES, MAX_CRUISE_FRAME_MINUTES)
    frames = [builder.build_frame(*period) for period in pairwise(minutes.tolist())]
    return RouteMap(
        model_run_at=forecast.model_run_at,
        takeoff_at=forecast.takeoff_at,
        airborne_minutes=forecast.airborne_minutes,
        distance_km=forecast.distance_km,
        cruise_fl=forecast.cruise_fl,
        edr_grid=grid,
        edr_scale=EDR_SCALE,
        edr_thresholds=MapEdrThresholds(LIGHT_MIN_EDR, MODERATE_MIN_EDR, MODERATE_MAX_EDR),
        cloud_grid=map_grids.subsample_grid(grid, CLOUD_STRIDE),
        cloud_percent_scale=CLOUD_PERCENT_SCALE,
        wind_grid=map_grids.subsample_grid(grid, WIND_STRIDE),
        track=build_track(path, sample_weather, describe_location),
        frames=frames,
        storm_cells=list(builder.index_by_cell),
    )


@dataclass(frozen=True)
class FrameBuilder:
    path: TimedPath
    grid: MapGrid
    coverage_gaps: Sequence[CoverageGap]
    sample_weather: WeatherSampler
    storms: MapStormSelector
    index_by_cell: dict[MapStormCell, int] = field(default_factory=dict)
    """The cells of the frames built so far. Frames share them, so each is sent once."""

    def build_frame(self, start_min: float, end_min: float) -> MapFrame:
        at_min = (start_min + end_min) / 2
        center_along_km = map_grids.compute_center_along_km(self.path, self.grid, at_min)
        points = map_grids.build_grid_points(self.path, self.grid, center_along_km, at_min)
        weather = self._sample_frame(points, at_min)
        along_wind_ms, cross_wind_ms = compute_track_wind_ms(
            self.path.great_circle, points, weather
        )
        cells = self.storms.select_cells(at_min, self.grid, center_along_km)
        return MapFrame(
            end_min=round(end_min, 1),
            center_along_km=center_along_km,
            edr_codes=map_grids.encode_values(weather.edr, EDR_SCALE),
            cloud_codes=self._encode_clouds(weather),
            along_wind_ms=self._encode_wind(along_wind_ms),
            cross_wind_ms=self._encode_wind(cross_wind_ms),
            storm_cell_indices=[
                self.index_by_cell.setdefault(cell, len(self.index_by_cell)) for cell in cells
            ],
            are_storms_known=self.storms.find_step(at_min) is not None,
        )

    def _sample_frame(self, points: SamplePoints, at_min: float) -> PointWeather:
        """A time for which the forecast has no weather has none on the map."""
        if any(gap.start_min <= at_min <= gap.end_min for gap in self.coverage_gaps):
            return PointWeather(*(np.full_like(points.lat, np.nan) for _ in fields(PointWeather)))
        return self.sample_weather(points)

    def _encode_clouds(self, weather: PointWeather) -> str:
        """Encode the cover of the cloudiest layer, smoothed so that subsampling does not alias."""
        percents = stack_cloud_percents(weather).max(axis=1).reshape(self.grid.row_count, -1)
        smoothed = gaussian_filter(np.nan_to_num(percents), CLOUD_SMOOTHING_GRID_INTERVALS)
        smoothed[np.isnan(percents)] = np.nan
        subsampled = map_grids.subsample_values(smoothed, self.grid, CLOUD_STRIDE)
        return map_grids.encode_values(subsampled, CLOUD_PERCENT_SCALE)

    def _encode_wind(self, wind_ms: FloatArray) -> list[int | None]:
        return map_grids.round_values(map_grids.subsample_values(wind_ms, self.grid, WIND_STRIDE))
