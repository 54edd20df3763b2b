"""Reading the records of a `WeatherSource` from a derived run."""

import math
from datetime import datetime, timedelta

import numpy as np
from numpy.typing import NDArray

from lullwing.domain.airport import Airport
from lullwing.domain.geodesy import FloatArray
from lullwing.domain.intensity import CAUSES, Cause
from lullwing.domain.path import SamplePoints, TimedPath
from lullwing.domain.units import METERS_PER_FOOT
from lullwing.domain.weather_records import EdrGrid, PointWeather, StormStep, SurfaceWeather
from lullwing.weather.atmosphere import LAPSE_RATE_K_PER_M
from lullwing.weather.derived_run import DerivedRun
from lullwing.weather.interpolation import Stencil
from lullwing.weather.run_format import RunField

MIN_SNOW_FRACTION = 0.5


def sample_edr_grid(run: DerivedRun, points: SamplePoints) -> EdrGrid:
    stencil = run.locate_points(points)
    edr, cause_indices = sample_turbulence(run, stencil, points.altitude_ft)
    return EdrGrid(
        edr=edr,
        cause_indices=cause_indices,
        max_wind_aloft_ms=run.interpolate_field(RunField.MAX_WIND_ALOFT_MS, stencil),
        terrain_ft=run.interpolate_field(RunField.TERRAIN_FT, stencil),
    )


def sample_turbulence(
    run: DerivedRun, stencil: Stencil, altitude_ft: FloatArray
) -> tuple[FloatArray, NDArray[np.uint8]]:
    """Return the largest EDR of the four causes, and the index of that cause."""
    clear_air_edr = run.interpolate_field(RunField.CLEAR_AIR_EDR, stencil)
    is_mountain_wave = find_mountain_wave_samples(run, stencil)
    edr_by_cause = {
        Cause.JET_STREAM: clear_air_edr * ~is_mountain_wave,
        Cause.MOUNTAIN_WAVE: clear_air_edr * is_mountain_wave,
        Cause.CONVECTIVE: sample_convective_edr(run, stencil, altitude_ft),
        Cause.THERMAL: sample_thermal_edr(run, stencil, altitude_ft),
    }
    edrs = np.array([edr_by_cause[cause] for cause in CAUSES])
    return edrs.max(axis=0), edrs.argmax(axis=0).astype(np.uint8)


def find_mountain_wave_samples(run: DerivedRun, stencil: Stencil) -> NDArray[np.bool_]:
    """Return where mountain waves contribute most of the interpolated clear-air EDR."""
    edr_codes = stencil.gather_levels(run.codes_by_field[RunField.CLEAR_AIR_EDR])
    level_bits = run.codes_by_field[RunField.MOUNTAIN_WAVE_LEVELS].take(stencil.column_indices)
    is_wave = (level_bits >> stencil.level_indices) & 1
    return stencil.blend_levels(edr_codes * is_wave) > stencil.blend_levels(edr_codes) / 2


def sample_convective_edr(run: DerivedRun, stencil: Stencil, altitude_ft: FloatArray) -> FloatArray:
    """A cell is a union of grid boxes, so its turbulence is not interpolated past its outline."""
    base_ft = run.get_nearest_values(RunField.CONVECTIVE_BASE_FT, stencil)
    top_ft = run.get_nearest_values(RunField.CONVECTIVE_TOP_FT, stencil)
    is_in_layer = (altitude_ft >= base_ft) & (altitude_ft <= top_ft)
    return run.get_nearest_values(RunField.CONVECTIVE_EDR, stencil) * is_in_layer


def sample_thermal_edr(run: DerivedRun, stencil: Stencil, altitude_ft: FloatArray) -> FloatArray:
    is_in_layer = altitude_ft <= run.interpolate_field(RunField.THERMAL_TOP_FT, stencil)
    return run.interpolate_field(RunField.THERMAL_EDR, stencil) * is_in_layer


def sample_point_weather(run: DerivedRun, points: SamplePoints) -> PointWeather:
    stencil = run.locate_points(points)
    wind_stencil = run.locate_points(points, grid_field=RunField.EASTWARD_WIND_MS)
    edr, _ = sample_turbulence(run, stencil, points.altitude_ft)
    return PointWeather(
        edr=edr,
        eastward_wind_ms=run.interpolate_field(RunField.EASTWARD_WIND_MS, wind_stencil),
        northward_wind_ms=run.interpolate_field(RunField.NORTHWARD_WIND_MS, wind_stencil),
        low_cloud_percent=run.interpolate_field(RunField.LOW_CLOUD_PERCENT, stencil),
        middle_cloud_percent=run.interpolate_field(RunField.MIDDLE_CLOUD_PERCENT, stencil),
        high_cloud_percent=run.interpolate_field(RunField.HIGH_CLOUD_PERCENT, stencil),
    )


def find_storm_steps(run: DerivedRun, path: TimedPath, radius_km: float) -> list[StormStep]:
    landing_at = path.takeoff_at + timedelta(minutes=path.airborne_minutes)
    validity_radius = run.manifest.validity_radius
    storm_steps = []
    for step_index, valid_at in enumerate(run.manifest.valid_times):
        valid_from, valid_until = valid_at - validity_radius, valid_at + validity_radius
        if valid_from <= landing_at and valid_until >= path.takeoff_at:
            storm_index = run.get_storm_index(step_index)
            cells = storm_index.find_cells_near(path, valid_from, valid_until, radius_km)
            storm_steps.append(StormStep(valid_from, valid_until, cells))
    return storm_steps


def sample_airport_weather(
    run: DerivedRun, airport: Airport, valid_at: datetime
) -> SurfaceWeather | None:
    coordinates = [airport.lat, airport.lon, airport.elevation_ft, valid_at.timestamp()]
    stencil = run.locate_points(SamplePoints(*np.array(coordinates)[:, np.newaxis]))

    def interpolate_value(field: RunField) -> float:
        return float(run.interpolate_field(field, stencil)[0])

    terrain_ft = interpolate_value(RunField.TERRAIN_FT)
    if math.isnan(terrain_ft):
        return None
    # The model's smoothed terrain can lie a kilometer above an airport in a valley.
    lapse_correction_c = (terrain_ft - airport.elevation_ft) * METERS_PER_FOOT * LAPSE_RATE_K_PER_M
    return SurfaceWeather(
        temperature_c=interpolate_value(RunField.SURFACE_TEMPERATURE_C) + lapse_correction_c,
        eastward_wind_ms=interpolate_value(RunField.SURFACE_EASTWARD_WIND_MS),
        northward_wind_ms=interpolate_value(RunField.SURFACE_NORTHWARD_WIND_MS),
        gust_ms=interpolate_value(RunField.GUST_MS),
        visibility_km=interpolate_value(RunField.VISIBILITY_KM),
        cloud_percent=interpolate_value(RunField.TOTAL_CLOUD_PERCENT),
        precipitation_mm_per_hour=interpolate_value(RunField.PRECIPITATION_MM_PER_HOUR),
        is_snow=interpolate_value(RunField.SNOW_FRACTION) >= MIN_SNOW_FRACTION,
        has_thunderstorm=bool(run.get_nearest_values(RunField.CONVECTIVE_EDR, stencil)[0] > 0),
    )
