"""Detects the thunderstorm cells of one model step."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from lullwing.domain.geodesy import EARTH_RADIUS_KM, FloatArray, IndexArray
from lullwing.domain.weather_records import StormCell
from lullwing.weather.atmosphere import convert_pressure_to_altitude_ft
from lullwing.weather.grid_regions import GridIndex, find_regions, trace_region_ring

MIN_CAPE_J_PER_KG = 500
MIN_RAIN_MM_PER_HOUR = 1
MAX_CLOUD_TOP_PRESSURE_PA = 40_000
MIN_REFLECTIVITY_DBZ = 35

MIN_CELL_AREA_KM2 = 3000
INTENSE_RAIN_MM_PER_HOUR = 4
INTENSE_REFLECTIVITY_DBZ = 40

TOP_ALTITUDE_RESOLUTION_FT = 100

type GridPoints = tuple[IndexArray, IndexArray]


@dataclass(frozen=True, eq=False)
class StormFields:
    """Global grids with rows from 90 N to 90 S and columns from longitude 0. NaN is missing."""

    convective_rain_mm_per_hour: NDArray[np.float32]
    reflectivity_dbz: NDArray[np.float32]
    cape_j_per_kg: NDArray[np.float32]
    cloud_top_pressure_pa: NDArray[np.float32]
    eastward_steering_wind_ms: NDArray[np.float32]
    northward_steering_wind_ms: NDArray[np.float32]


@dataclass(frozen=True, eq=False)
class StormDetection:
    mask: NDArray[np.bool_]
    """True at the grid points of `cells`."""
    cells: list[StormCell]


def detect_storm_cells(fields: StormFields) -> StormDetection:
    """Return the 8-connected regions of convective points that are large or intense."""
    is_convective = _find_convective_points(fields)
    is_intense = (fields.convective_rain_mm_per_hour >= INTENSE_RAIN_MM_PER_HOUR) | (
        fields.reflectivity_dbz >= INTENSE_REFLECTIVITY_DBZ
    )
    row_count, column_count = is_convective.shape
    box_areas_km2 = _compute_box_areas_km2(row_count, column_count)

    mask = np.zeros_like(is_convective)
    cells = []
    for boxes in find_regions(is_convective):
        rows, unwrapped_columns = np.array(boxes).T
        points = (rows, unwrapped_columns % column_count)
        if box_areas_km2[rows].sum() >= MIN_CELL_AREA_KM2 or is_intense[points].any():
            mask[points] = True
            outline = _build_outline(boxes, row_count, column_count)
            cells.append(_build_cell(fields, points, outline))
    return StormDetection(mask, cells)


def _find_convective_points(fields: StormFields) -> NDArray[np.bool_]:
    """Require instability in both cases, because reflectivity alone also marks winter rain."""
    has_deep_convection = (fields.convective_rain_mm_per_hour >= MIN_RAIN_MM_PER_HOUR) & (
        fields.cloud_top_pressure_pa <= MAX_CLOUD_TOP_PRESSURE_PA
    )
    has_strong_echo = fields.reflectivity_dbz >= MIN_REFLECTIVITY_DBZ
    return (fields.cape_j_per_kg >= MIN_CAPE_J_PER_KG) & (has_deep_convection | has_strong_echo)


def _compute_corner_latitudes(corner_rows: IndexArray, row_count: int) -> FloatArray:
    """A box extends half the grid spacing from its grid point, and ends at a pole."""
    return np.clip(90 - (corner_rows - 0.5) * 180 / (row_count - 1), -90, 90)


def _compute_box_areas_km2(row_count: int, column_count: int) -> FloatArray:
    sines = np.sin(np.radians(_compute_corner_latitudes(np.arange(row_count + 1), row_count)))
    return np.asarray(-np.diff(sines) * 2 * np.pi * EARTH_RADIUS_KM**2 / column_count)


def _build_outline(boxes: list[GridIndex], row_count: int, column_count: int) -> FloatArray:
    corner_rows, corner_columns = np.array(trace_region_ring(boxes)).T
    lon = (corner_columns - 0.5) * 360 / column_count
    lon -= 360 * round(lon[0] / 360)
    return np.column_stack([lon, _compute_corner_latitudes(corner_rows, row_count)])


def _build_cell(fields: StormFields, points: GridPoints, outline: FloatArray) -> StormCell:
    return StormCell(
        outline=outline,
        top_altitude_ft=_compute_top_altitude_ft(fields.cloud_top_pressure_pa[points]),
        eastward_motion_ms=_compute_mean_wind_ms(fields.eastward_steering_wind_ms[points]),
        northward_motion_ms=_compute_mean_wind_ms(fields.northward_steering_wind_ms[points]),
    )


def _compute_top_altitude_ft(top_pressures_pa: NDArray[np.float32]) -> int | None:
    known_pressures_pa = top_pressures_pa[top_pressures_pa > 0]
    if known_pressures_pa.size == 0:
        return None
    altitude_ft = float(convert_pressure_to_altitude_ft(float(known_pressures_pa.min())))
    return round(altitude_ft / TOP_ALTITUDE_RESOLUTION_FT) * TOP_ALTITUDE_RESOLUTION_FT


def _compute_mean_wind_ms(winds_ms: NDArray[np.float32]) -> float:
    known_winds_ms = winds_ms[np.isfinite(winds_ms)]
    return float(known_winds_ms.mean()) if known_winds_ms.size else 0.0
