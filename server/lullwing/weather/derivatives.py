"""Finite differences on the sphere and between pressure levels."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from lullwing.domain.geodesy import EARTH_RADIUS_KM
from lullwing.domain.units import METERS_PER_KM
from lullwing.weather.global_grid import Grid, compute_row_latitudes, compute_spacing_deg

EARTH_RADIUS_M = EARTH_RADIUS_KM * METERS_PER_KM
# Nearer the poles the columns converge, and dividing by their true distance would amplify the
# packing noise of the model files without bound.
MAX_METRIC_LATITUDE_DEG = 85.0
ALL_ROWS = slice(None)


@dataclass(frozen=True, eq=False)
class WindGradient:
    """Derivatives of the eastward wind u and the northward wind v, per second."""

    du_dx: Grid
    du_dy: Grid
    dv_dx: Grid
    dv_dy: Grid


class SphericalDerivatives:
    """Centered differences per meter, with x eastward and y northward.

    The values cover `rows` of a global grid. The first and last of them are one-sided in y.
    """

    def __init__(self, row_count: int, rows: slice = ALL_ROWS) -> None:
        lat_rad = np.radians(compute_row_latitudes(row_count)[rows])
        min_cos_lat = math.cos(math.radians(MAX_METRIC_LATITUDE_DEG))
        parallel_radius_m = EARTH_RADIUS_M * np.maximum(np.cos(lat_rad), min_cos_lat)
        span_rad = 2 * math.radians(compute_spacing_deg(row_count))
        self._inverse_x_span = 1 / (span_rad * parallel_radius_m)
        self._inverse_y_span = 1 / (span_rad * EARTH_RADIUS_M)
        self._tan_lat_over_radius = np.sin(lat_rad) / parallel_radius_m

    def differentiate_eastward(self, values: Grid) -> Grid:
        derivative = np.empty_like(values)
        np.subtract(values[:, 2:], values[:, :-2], out=derivative[:, 1:-1])
        derivative[:, 0] = values[:, 1] - values[:, -1]
        derivative[:, -1] = values[:, 0] - values[:, -2]
        derivative *= self._inverse_x_span
        return derivative

    def differentiate_northward(self, values: Grid) -> Grid:
        derivative = np.empty_like(values)
        np.subtract(values[:-2], values[2:], out=derivative[1:-1])
        derivative[0] = 2 * (values[0] - values[1])
        derivative[-1] = 2 * (values[-2] - values[-1])
        derivative *= self._inverse_y_span
        return derivative

    def compute_wind_gradient(self, eastward_ms: Grid, northward_ms: Grid) -> WindGradient:
        curvature = self._tan_lat_over_radius
        return WindGradient(
            du_dx=self.differentiate_eastward(eastward_ms) - northward_ms * curvature,
            du_dy=self.differentiate_northward(eastward_ms),
            dv_dx=self.differentiate_eastward(northward_ms) + eastward_ms * curvature,
            dv_dy=self.differentiate_northward(northward_ms),
        )


class VerticalDerivative:
    """The derivative by height at one level.

    It is the three-point formula for uneven spacing, and one-sided at the first and last level.
    """

    def __init__(self, height_m: Grid, level_index: int) -> None:
        self._center_index = center = min(max(level_index, 1), len(height_m) - 2)
        lower_depth_m = height_m[center] - height_m[center - 1]
        upper_depth_m = height_m[center + 1] - height_m[center]
        if level_index == center:
            lower_share = upper_depth_m / (lower_depth_m + upper_depth_m)
        else:
            lower_share = float(level_index < center)
        self._lower_weight: Grid = lower_share / lower_depth_m
        self._upper_weight: Grid = (1 - lower_share) / upper_depth_m

    def differentiate(self, levels: Grid | Sequence[Grid]) -> Grid:
        lower, center, upper = levels[self._center_index - 1 : self._center_index + 2]
        return (center - lower) * self._lower_weight + (upper - center) * self._upper_weight
