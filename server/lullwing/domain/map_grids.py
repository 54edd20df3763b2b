"""Where and when the route map samples the weather, and how its grids are encoded."""

import math
from itertools import pairwise

import numpy as np

from lullwing.domain.geodesy import FloatArray
from lullwing.domain.map_records import MapGrid, MapScale
from lullwing.domain.path import SAMPLE_SPACING_KM, SamplePoints, TimedPath

GRID_COLUMN_COUNT = 71
GRID_ROW_COUNT = 61
MIN_GRID_SPACING_KM = 10
# A short route spans this many grid intervals, which leaves it whole on a phone's screen.
SHORT_ROUTE_INTERVAL_COUNT = 23
CLOUD_STRIDE = 2
WIND_STRIDE = 5

# The longest run of consecutive ASCII characters that JSON does not escape.
CODE_ALPHABET = "".join(map(chr, range(ord("#"), ord("[") + 1)))
UNKNOWN_CODE = "!"


def build_edr_grid(distance_km: float) -> MapGrid:
    spacing_km = min(distance_km / SHORT_ROUTE_INTERVAL_COUNT, SAMPLE_SPACING_KM)
    return MapGrid(
        GRID_COLUMN_COUNT, GRID_ROW_COUNT, max(math.ceil(spacing_km), MIN_GRID_SPACING_KM)
    )


def subsample_grid(grid: MapGrid, stride: int) -> MapGrid:
    """Return the grid of every `stride`-th point, which has the same extent."""
    return MapGrid(
        column_count=(grid.column_count - 1) // stride + 1,
        row_count=(grid.row_count - 1) // stride + 1,
        spacing_km=grid.spacing_km * stride,
    )


def subsample_values(values: FloatArray, grid: MapGrid, stride: int) -> FloatArray:
    return values.reshape(grid.row_count, grid.column_count)[::stride, ::stride].ravel()


def compute_half_extents_km(grid: MapGrid) -> tuple[float, float]:
    """Return the along-track and cross-track distances from the center to the edges."""
    return (grid.column_count - 1) / 2 * grid.spacing_km, (grid.row_count - 1) / 2 * grid.spacing_km


def divide_phases(
    path: TimedPath, max_ramp_minutes: float, max_cruise_minutes: float
) -> FloatArray:
    """Return the minutes that divide the climb, the cruise and the descent into equal periods."""
    max_minutes_by_phase = max_ramp_minutes, max_cruise_minutes, max_ramp_minutes
    phases = zip(pairwise(path.phase_minutes), max_minutes_by_phase, strict=True)
    period_ends = [
        np.linspace(start_min, end_min, math.ceil((end_min - start_min) / max_minutes) + 1)[1:]
        for (start_min, end_min), max_minutes in phases
    ]
    return np.concatenate([[0.0], *period_ends])


def compute_center_along_km(path: TimedPath, grid: MapGrid, at_min: float) -> int:
    """Follow the aircraft, but stop short of the airports, as the map's camera does.

    The center is a multiple of the wind spacing, so that arrows do not move between frames.
    """
    margin_km = min(path.distance_km, SHORT_ROUTE_INTERVAL_COUNT * grid.spacing_km) / 2
    along_km = path.compute_distances_km_at(at_min).clip(margin_km, path.distance_km - margin_km)
    wind_spacing_km = grid.spacing_km * WIND_STRIDE
    return round(float(along_km) / wind_spacing_km) * wind_spacing_km


def build_grid_points(
    path: TimedPath, grid: MapGrid, center_along_km: int, at_min: float
) -> SamplePoints:
    """Return the points of `grid`, all at the aircraft's time and altitude at `at_min`."""
    half_along_km, half_cross_km = compute_half_extents_km(grid)
    along_km, cross_km = np.meshgrid(
        center_along_km + np.linspace(-half_along_km, half_along_km, grid.column_count),
        np.linspace(-half_cross_km, half_cross_km, grid.row_count),
    )
    lat, lon = path.great_circle.compute_positions(along_km.ravel(), cross_km.ravel())
    aircraft = path.compute_points_at(np.array([at_min]))
    return SamplePoints(
        lat, lon, aircraft.altitude_ft.repeat(lat.size), aircraft.epoch_seconds.repeat(lat.size)
    )


def encode_values(values: FloatArray, scale: MapScale) -> str:
    """Return one character per value. A value beyond the scale gets its nearest character."""
    characters = np.frombuffer((scale.alphabet + UNKNOWN_CODE).encode(), np.uint8)
    indices = np.floor(values / scale.step).clip(0, len(scale.alphabet) - 1)
    return bytes(characters[np.nan_to_num(indices, nan=-1).astype(int)]).decode()


def round_values(values: FloatArray) -> list[int | None]:
    return [None if math.isnan(value) else round(value) for value in values.tolist()]
