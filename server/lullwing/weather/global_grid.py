"""The global grid: rows from the North Pole to the South Pole, columns east from longitude 0."""

from typing import Any

import numpy as np
from numpy.typing import NDArray

from lullwing.domain.units import PA_PER_HPA

type Grid = NDArray[np.floating[Any]]
"""float32 values by row and column, or by level, row and column."""

type Mask = NDArray[np.bool_]

PRESSURE_LEVELS_HPA = (925, 850, 700, 600, 500, 400, 350, 300, 250, 200, 150, 100)
LEVEL_PRESSURES_PA = np.array(PRESSURE_LEVELS_HPA, dtype=np.float32).reshape(-1, 1, 1) * PA_PER_HPA
"""Broadcasts over a grid with levels."""


def compute_spacing_deg(row_count: int) -> float:
    return 180 / (row_count - 1)


def compute_row_latitudes(row_count: int) -> Grid:
    """Return the latitudes in degrees, as a column that broadcasts over a grid."""
    return np.linspace(90, -90, row_count, dtype=np.float32)[:, np.newaxis]


def compute_magnitude(x_component: Grid, y_component: Grid) -> Grid:
    """Equal to `np.hypot` for physical values, and several times faster."""
    return np.sqrt(x_component * x_component + y_component * y_component)
