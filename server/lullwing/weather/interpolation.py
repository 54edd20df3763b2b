"""Linear interpolation in time, latitude, longitude and pressure altitude."""

from dataclasses import dataclass
from functools import cached_property
from typing import Any

import numpy as np
from numpy.typing import NDArray

from lullwing.domain.geodesy import FloatArray, IndexArray
from lullwing.domain.path import SamplePoints
from lullwing.domain.units import PA_PER_HPA
from lullwing.weather.atmosphere import convert_pressure_to_altitude_ft
from lullwing.weather.global_grid import PRESSURE_LEVELS_HPA, compute_spacing_deg
from lullwing.weather.run_format import RunManifest

LEVEL_ALTITUDES_FT = convert_pressure_to_altitude_ft(np.multiply(PRESSURE_LEVELS_HPA, PA_PER_HPA))
LEVEL_COUNT = len(PRESSURE_LEVELS_HPA)


class TimeAxis:
    def __init__(self, manifest: RunManifest) -> None:
        self._step_seconds = np.array([time.timestamp() for time in manifest.valid_times])
        self._radius_seconds = manifest.validity_radius.total_seconds()
        self._precedes_gap = np.diff(self._step_seconds, append=np.inf) > 2 * self._radius_seconds

    def locate_times(self, epoch_seconds: FloatArray) -> tuple[FloatArray, NDArray[np.bool_]]:
        """Return fractional step indices, and whether a step covers each time.

        Beside a gap in the run, the nearest step holds unchanged.
        """
        positions = np.interp(epoch_seconds, self._step_seconds, np.arange(len(self._step_seconds)))
        nearest = np.rint(positions).astype(np.intp)
        is_covered = np.abs(epoch_seconds - self._step_seconds[nearest]) <= self._radius_seconds
        is_beside_gap = self._precedes_gap[positions.astype(np.intp)]
        return np.where(is_beside_gap, nearest, positions), is_covered


@dataclass(frozen=True, eq=False)
class Stencil:
    """The grid points around each sample: 8 columns in time and space, and 2 levels of each.

    The last axis of every array runs over the samples.
    """

    column_indices: IndexArray
    """Flat indices by step, row and column."""
    column_weights: FloatArray
    """NaN for a sample that no step covers."""
    level_indices: IndexArray
    level_weights: FloatArray

    @cached_property
    def nearest_column_indices(self) -> IndexArray:
        return np.choose(self.column_weights.argmax(axis=0), self.column_indices)

    def gather_levels(self, array: NDArray[Any]) -> NDArray[Any]:
        return array.take(self.column_indices * LEVEL_COUNT + self.level_indices)

    def blend_levels(self, level_values: NDArray[Any]) -> FloatArray:
        """Reduce values by level, column and sample to one per sample."""
        return self.blend_columns((level_values * self.level_weights).sum(axis=0))

    def blend_columns(self, column_values: NDArray[Any]) -> FloatArray:
        """Reduce values by column and sample to one per sample."""
        return np.asarray((column_values * self.column_weights).sum(axis=0))


def build_stencil(
    time_axis: TimeAxis, grid_shape: tuple[int, ...], points: SamplePoints
) -> Stencil:
    row_count, column_count = grid_shape
    spacing_deg = compute_spacing_deg(row_count)
    step_positions, is_covered = time_axis.locate_times(points.epoch_seconds)
    positions = np.array(
        [
            step_positions,
            (90 - points.lat) / spacing_deg,
            points.lon / spacing_deg,
            np.interp(points.altitude_ft, LEVEL_ALTITUDES_FT, np.arange(LEVEL_COUNT)),
        ]
    )
    indices, weights = find_neighbors(positions)
    steps, rows, columns, levels = indices
    step_weights, row_weights, column_weights, level_weights = weights
    step_weights = np.where(is_covered, step_weights, np.nan)
    flat_rows = steps[:, None, None] * row_count + rows[:, None]
    flat_indices = flat_rows * column_count + columns % column_count
    flat_weights = step_weights[:, None, None] * row_weights[:, None] * column_weights
    return Stencil(
        column_indices=flat_indices.reshape(8, -1),
        column_weights=flat_weights.reshape(8, -1),
        level_indices=levels[:, None],
        level_weights=level_weights[:, None],
    )


def find_neighbors(positions: FloatArray) -> tuple[IndexArray, FloatArray]:
    """Return the indices on both sides of `positions` and their weights, by axis and side."""
    lower = np.floor(positions)
    fractions = positions - lower
    indices = np.array([lower, np.ceil(positions)], dtype=np.intp)
    weights = np.array([1 - fractions, fractions])
    return indices.swapaxes(0, 1), weights.swapaxes(0, 1)
