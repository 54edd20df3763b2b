"""Clear-air turbulence on the pressure levels: the jet stream and mountain wave causes."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass

import numpy as np
from scipy import ndimage

from lullwing.weather.diagnostics import Diagnostics, compute_diagnostics
from lullwing.weather.edr_mapping import calibrate_to_edr, compute_fit_weights
from lullwing.weather.global_grid import (
    LEVEL_PRESSURES_PA,
    Grid,
    Mask,
    compute_magnitude,
    compute_spacing_deg,
)
from lullwing.weather.model_step import Ground, UpperAir

MIN_MOUNTAIN_HEIGHT_M = 500.0
MIN_MOUNTAIN_RELIEF_M = 500.0
MAX_MOUNTAIN_HEIGHT_M = 2750.0
RELIEF_RADIUS_DEG = 1.0
LOW_LEVEL_WIND_DEPTH_M = 1500.0


@dataclass(frozen=True, eq=False)
class ClearAirTurbulence:
    """A level below ground repeats the lowest level above it, so any altitude can be sampled."""

    edr: Grid
    is_mountain_wave: Mask
    """Where the mountain wave EDR exceeds the jet stream EDR."""


def compute_clear_air_turbulence(upper_air: UpperAir, ground: Ground) -> ClearAirTurbulence:
    return combine_diagnostics(compute_diagnostics(upper_air), upper_air, ground)


def combine_diagnostics(
    diagnostics_by_level: Iterable[Diagnostics], upper_air: UpperAir, ground: Ground
) -> ClearAirTurbulence:
    is_above_ground = ground.pressure_pa >= LEVEL_PRESSURES_PA
    is_mountain = find_mountains(ground.height_m)
    forcing = compute_mountain_forcing(upper_air, ground, is_mountain)
    edr = np.empty_like(upper_air.height_m)
    is_mountain_wave = np.zeros(edr.shape, dtype=bool)
    for index, diagnostics in enumerate(diagnostics_by_level):
        weights = compute_fit_weights(is_above_ground[index])
        # Averaging narrows the distribution, and the second mapping restores its tail.
        edr[index] = calibrate_to_edr(compute_mean_edr(diagnostics, weights), weights)
        wave_diagnostics = [diagnostic[is_mountain] * forcing for diagnostic in diagnostics]
        wave_edr = compute_mean_edr(wave_diagnostics, weights[is_mountain])
        jet_stream_edr = edr[index][is_mountain]
        is_mountain_wave[index][is_mountain] = wave_edr > jet_stream_edr
        edr[index][is_mountain] = np.maximum(wave_edr, jet_stream_edr)
    fill_below_ground(edr, is_above_ground)
    fill_below_ground(is_mountain_wave, is_above_ground)
    return ClearAirTurbulence(edr, is_mountain_wave)


def compute_mean_edr(diagnostics: Sequence[Grid], weights: Grid) -> Grid:
    total_edr = np.zeros_like(weights)
    for diagnostic in diagnostics:
        total_edr += calibrate_to_edr(diagnostic, weights)
    return total_edr / len(diagnostics)


def find_mountains(terrain_m: Grid) -> Mask:
    """Local relief is the range of the terrain height within `RELIEF_RADIUS_DEG`."""
    radius = max(round(RELIEF_RADIUS_DEG / compute_spacing_deg(len(terrain_m))), 1)
    window = {"size": 2 * radius + 1, "mode": ("nearest", "wrap")}
    highest_m: Grid = ndimage.maximum_filter(terrain_m, **window)
    lowest_m: Grid = ndimage.minimum_filter(terrain_m, **window)
    return (terrain_m > MIN_MOUNTAIN_HEIGHT_M) & (highest_m - lowest_m > MIN_MOUNTAIN_RELIEF_M)


def compute_mountain_forcing(upper_air: UpperAir, ground: Ground, is_mountain: Mask) -> Grid:
    """Return, for each mountain point, the strongest low-level wind times the capped height."""
    terrain_m = ground.height_m[is_mountain]
    wind_ms = compute_magnitude(ground.eastward_wind_ms, ground.northward_wind_ms)[is_mountain]
    for index, height_m in enumerate(upper_air.height_m):
        height_above_ground_m = height_m[is_mountain] - terrain_m
        is_low = (height_above_ground_m >= 0) & (height_above_ground_m <= LOW_LEVEL_WIND_DEPTH_M)
        level_wind_ms = compute_magnitude(
            upper_air.eastward_wind_ms[index][is_mountain],
            upper_air.northward_wind_ms[index][is_mountain],
        )
        wind_ms = np.maximum(wind_ms, level_wind_ms * is_low)
    return wind_ms * np.minimum(terrain_m, MAX_MOUNTAIN_HEIGHT_M)


def fill_below_ground(levels: Grid | Mask, is_above_ground: Mask) -> None:
    for index in reversed(range(len(levels) - 1)):
        np.copyto(levels[index], levels[index + 1], where=~is_above_ground[index])
