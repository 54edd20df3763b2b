"""Sample turbulence and terrain along a path."""

import re
from collections.abc import Sequence
from dataclasses import replace

import numpy as np

from dev.fakes.weather import fields
from dev.fakes.weather.scenarios import SMOOTH_EDR, Scenario, StormPlacement
from lullwing.domain.geodesy import FloatArray
from lullwing.domain.intensity import CAUSES, Cause
from lullwing.domain.path import TimedPath
from lullwing.domain.storm_records import STORM_REPORT_RADIUS_KM
from lullwing.domain.weather_records import EdrGrid
from lullwing.reference.locations import get_range_name, get_region_name

JET_WIND_MS = 45.0
JET_ALTITUDE_FT = 35_000.0
LOWLAND_FT = 900
MOUNTAIN_FT = 4500
MOUNTAIN_WAVE_MIN_TERRAIN_FT = 2500
HEIGHT_FT_BY_RANGE = {
    "the Alps": 7500,
    "the Andes": 12_000,
    "the Appalachian Mountains": 2600,
    "the Great Dividing Range": 2600,
    "the Himalayas": 16_000,
    "the Rocky Mountains": 8500,
    "the Sierra Nevada": 7500,
}
WATER_PATTERN = re.compile(r"\b(Ocean|Atlantic|Pacific|Sea|Gulf|Bay|Bight|Straits?|Channel)\b")


def build_scenario_grid(scenario: Scenario, path: TimedPath) -> EdrGrid:
    edr = np.full_like(path.sample_minutes, SMOOTH_EDR)
    cause_indices = np.full(edr.shape, CAUSES.index(Cause.JET_STREAM), np.uint8)
    for patch in scenario.patches:
        edr[patch.first_index : patch.last_index + 1] = patch.edr
        cause_indices[patch.first_index : patch.last_index + 1] = CAUSES.index(patch.cause)
    edr[path.sample_distances_km >= scenario.uncovered_from_km] = np.nan
    return EdrGrid(edr, cause_indices, np.full_like(edr, JET_WIND_MS), _compute_terrain_ft(path))


def build_field_grid(edr: FloatArray, storms: Sequence[StormPlacement], path: TimedPath) -> EdrGrid:
    """Give each value of `edr` the cause that fits its position and flight phase."""
    terrain_ft = _compute_terrain_ft(path)
    is_near_storm = np.zeros(edr.shape, bool)
    for storm in storms:
        distances_km = np.hypot(path.sample_distances_km - storm.along_km, storm.edge_km)
        is_near_storm |= distances_km < STORM_REPORT_RADIUS_KM
    condition_by_cause = {
        Cause.CONVECTIVE: is_near_storm,
        Cause.THERMAL: fields.compute_thermal_edr(path.samples) > SMOOTH_EDR,
        Cause.MOUNTAIN_WAVE: terrain_ft > MOUNTAIN_WAVE_MIN_TERRAIN_FT,
    }
    cause_indices = np.select(
        list(condition_by_cause.values()),
        [CAUSES.index(cause) for cause in condition_by_cause],
        default=CAUSES.index(Cause.JET_STREAM),
    )
    aloft = replace(path.samples, altitude_ft=np.full_like(edr, JET_ALTITUDE_FT))
    wind_ms = np.hypot(*fields.compute_wind_ms(aloft))
    return EdrGrid(edr, cause_indices.astype(np.uint8), wind_ms, terrain_ft)


def _compute_terrain_ft(path: TimedPath) -> FloatArray:
    """Invent terrain from the names of the ranges and waters below the path."""
    samples = path.samples
    heights_ft = list(map(_estimate_height_ft, samples.lat.tolist(), samples.lon.tolist()))
    smoothed_ft = np.convolve(np.pad(heights_ft, 2, "edge"), [0.1, 0.2, 0.4, 0.2, 0.1], "valid")
    zeros = np.zeros_like(samples.lat)
    ground = replace(samples, altitude_ft=zeros, epoch_seconds=zeros)
    terrain_ft = smoothed_ft * (1 + 0.15 * fields.compute_noise("relief", ground, 250))
    terrain_ft[[0, -1]] = path.origin.elevation_ft, path.destination.elevation_ft
    return np.asarray(np.minimum(terrain_ft, samples.altitude_ft))


def _estimate_height_ft(lat: float, lon: float) -> int:
    if WATER_PATTERN.search(get_region_name(lat, lon)):
        return 0
    range_name = get_range_name(lat, lon)
    return HEIGHT_FT_BY_RANGE.get(range_name, MOUNTAIN_FT) if range_name else LOWLAND_FT
