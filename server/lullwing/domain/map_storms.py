"""Selects the storm cells of each frame of the route map."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Self

import numpy as np

from lullwing.domain.geodesy import FloatArray
from lullwing.domain.map_grids import compute_half_extents_km
from lullwing.domain.map_records import MapGrid, MapStormCell
from lullwing.domain.outline_edges import project_positions
from lullwing.domain.path import TimedPath
from lullwing.domain.storm_records import StormProximity
from lullwing.domain.weather_records import StormStep

# A storm of the forecast is drawn as the forecast has it, this long before and after it is passed.
FORECAST_STORM_MARGIN_MINUTES = 90
# A forecast stores its outlines with rounded coordinates.
SAME_BOUNDS_TOLERANCE_KM = 1.0


@dataclass(frozen=True)
class ProjectedCell:
    cell: MapStormCell
    bounds_km: tuple[float, ...]
    """The minimum along-track and cross-track distances, then the maximum ones."""

    def overlaps_grid(self, grid: MapGrid, center_along_km: int) -> bool:
        half_along_km, half_cross_km = compute_half_extents_km(grid)
        from_km, left_km, to_km, right_km = self.bounds_km
        along_gap_km = max(from_km - center_along_km, center_along_km - to_km)
        return along_gap_km <= half_along_km and max(left_km, -right_km) <= half_cross_km

    def has_same_bounds(self, other: Self) -> bool:
        return math.dist(self.bounds_km, other.bounds_km) <= SAME_BOUNDS_TOLERANCE_KM


class MapStormSelector:
    """Combines the forecast's storms with the other cells of the model's steps."""

    def __init__(
        self, path: TimedPath, storms: Sequence[StormProximity], steps: Sequence[StormStep]
    ) -> None:
        self._takeoff_at = path.takeoff_at
        self._steps = steps
        self._forecast_cells = [
            (storm, _project_cell(path, np.array(storm.outline), storm_index))
            for storm_index, storm in enumerate(storms)
        ]
        self._cells_by_step = {
            step: [
                self._identify_cell(_project_cell(path, cell.outline, None)) for cell in step.cells
            ]
            for step in steps
        }

    def find_step(self, at_min: float) -> StormStep | None:
        """Return the valid step whose middle is nearest, or None when storms are unknown."""
        instant = self._takeoff_at + timedelta(minutes=at_min)
        return min(
            (step for step in self._steps if step.valid_from <= instant <= step.valid_until),
            key=lambda step: abs((step.valid_until - instant) - (instant - step.valid_from)),
            default=None,
        )

    def select_cells(
        self, at_min: float, grid: MapGrid, center_along_km: int
    ) -> list[MapStormCell]:
        """Return the cells on `grid`, each once."""
        step = self.find_step(at_min)
        cells = [
            *(self._cells_by_step[step] if step else []),
            *(cell for storm, cell in self._forecast_cells if _is_current(storm, at_min)),
        ]
        return [
            projected.cell
            for projected in dict.fromkeys(cells)
            if projected.overlaps_grid(grid, center_along_km)
        ]

    def _identify_cell(self, cell: ProjectedCell) -> ProjectedCell:
        """Return the forecast's storm that is `cell`, or else `cell`."""
        forecast_cells = (forecast_cell for _, forecast_cell in self._forecast_cells)
        return next(filter(cell.has_same_bounds, forecast_cells), cell)


def _is_current(storm: StormProximity, at_min: float) -> bool:
    return max(storm.start_min - at_min, at_min - storm.end_min) <= FORECAST_STORM_MARGIN_MINUTES


def _project_cell(path: TimedPath, outline: FloatArray, storm_index: int | None) -> ProjectedCell:
    ring_km = np.column_stack(project_positions(path.great_circle, outline[:, 1], outline[:, 0]))
    return ProjectedCell(
        cell=MapStormCell(tuple(ring_km.round().astype(int).ravel().tolist()), storm_index),
        bounds_km=(*ring_km.min(axis=0).tolist(), *ring_km.max(axis=0).tolist()),
    )
