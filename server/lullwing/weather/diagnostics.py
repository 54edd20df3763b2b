"""The three clear-air turbulence diagnostics. Each is 0 in calm air and never negative."""

from collections.abc import Iterator
from typing import NamedTuple

import numpy as np

from lullwing.weather.atmosphere import (
    DRY_AIR_GAS_CONSTANT_J_PER_KG_K,
    DRY_AIR_HEAT_CAPACITY_J_PER_KG_K,
    GRAVITY_M_PER_S2,
)
from lullwing.weather.derivatives import SphericalDerivatives, VerticalDerivative, WindGradient
from lullwing.weather.global_grid import LEVEL_PRESSURES_PA, Grid, compute_magnitude
from lullwing.weather.model_step import UpperAir

MIN_RICHARDSON_NUMBER = 0.1
REFERENCE_PRESSURE_PA = 100_000
POISSON_EXPONENT = DRY_AIR_GAS_CONSTANT_J_PER_KG_K / DRY_AIR_HEAT_CAPACITY_J_PER_KG_K
# Added to a divisor so that 0 / 0 is 0.
DIVISOR_EPSILON = 1e-30
# The temporary arrays of this many 0.25° rows fit in the processor's cache; a level's do not.
BAND_ROW_COUNT = 48


class Diagnostics(NamedTuple):
    ellrod_index: Grid
    inverse_richardson_number: Grid
    frontogenesis: Grid


def compute_diagnostics(upper_air: UpperAir) -> Iterator[Diagnostics]:
    """Yield the diagnostics of one level at a time, which bounds the memory in use."""
    level_count, row_count, _ = upper_air.height_m.shape
    theta_k = compute_potential_temperature_k(upper_air.temperature_k)
    for level_index in range(level_count):
        level = Diagnostics(*(np.empty_like(theta_k[0]) for _ in Diagnostics._fields))
        for start_row in range(0, row_count, BAND_ROW_COUNT):
            end_row = start_row + BAND_ROW_COUNT
            # A centered difference reads one more row on each side.
            rows = slice(max(start_row - 1, 0), end_row + 1)
            band = compute_band_diagnostics(upper_air, theta_k, level_index, rows)
            for output, values in zip(level, band, strict=True):
                output[start_row:end_row] = values[start_row - rows.start : end_row - rows.start]
        yield level


def compute_band_diagnostics(
    upper_air: UpperAir, theta_k: Grid, level_index: int, rows: slice
) -> Diagnostics:
    horizontal = SphericalDerivatives(upper_air.height_m.shape[1], rows)
    vertical = VerticalDerivative(upper_air.height_m[:, rows], level_index)
    eastward_ms = upper_air.eastward_wind_ms[:, rows]
    northward_ms = upper_air.northward_wind_ms[:, rows]
    level_theta_k = theta_k[level_index, rows]
    shear = compute_magnitude(
        vertical.differentiate(eastward_ms), vertical.differentiate(northward_ms)
    )
    stability = vertical.differentiate(theta_k[:, rows]) / level_theta_k * GRAVITY_M_PER_S2
    wind = horizontal.compute_wind_gradient(eastward_ms[level_index], northward_ms[level_index])
    return Diagnostics(
        compute_ellrod_index(shear, wind),
        compute_inverse_richardson_number(shear, stability),
        compute_frontogenesis(
            horizontal.differentiate_eastward(level_theta_k),
            horizontal.differentiate_northward(level_theta_k),
            wind,
        ),
    )


def compute_potential_temperature_k(temperature_k: Grid) -> Grid:
    return temperature_k * (REFERENCE_PRESSURE_PA / LEVEL_PRESSURES_PA) ** POISSON_EXPONENT


def compute_ellrod_index(shear: Grid, wind: WindGradient) -> Grid:
    """Return TI1 (Ellrod and Knapp 1992): vertical shear times total deformation."""
    return compute_magnitude(wind.du_dx - wind.dv_dy, wind.dv_dx + wind.du_dy) * shear


def compute_inverse_richardson_number(shear: Grid, stability: Grid) -> Grid:
    """Return 1 / max(Ri, 0.1). `stability` is the squared buoyancy frequency."""
    squared_shear = shear * shear
    min_stability = squared_shear * MIN_RICHARDSON_NUMBER + DIVISOR_EPSILON
    return squared_shear / np.maximum(stability, min_stability)


def compute_frontogenesis(dtheta_dx: Grid, dtheta_dy: Grid, wind: WindGradient) -> Grid:
    """Return the absolute value of Petterssen's two-dimensional frontogenesis."""
    x_squared, y_squared = dtheta_dx * dtheta_dx, dtheta_dy * dtheta_dy
    forcing = (
        (wind.dv_dx + wind.du_dy) * dtheta_dx * dtheta_dy
        + x_squared * wind.du_dx
        + y_squared * wind.dv_dy
    )
    return abs(forcing) / np.sqrt(x_squared + y_squared + DIVISOR_EPSILON)
