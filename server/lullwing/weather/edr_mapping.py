"""The log-normal mapping from a diagnostic to EDR (Sharman and Pearson 2017)."""

import math
from dataclasses import dataclass

import numpy as np

from lullwing.weather.global_grid import Grid, Mask, compute_row_latitudes

# The climatological moments of ln EDR at cruise altitudes, applied at every level.
LOG_EDR_MEAN = -2.953
LOG_EDR_STANDARD_DEVIATION = 0.602
MAX_FIT_LATITUDE_DEG = 85.0
# Keeps the rounding noise of a uniform diagnostic from being stretched into turbulence.
MIN_LOG_STANDARD_DEVIATION = 0.01
# Gives 0 a finite logarithm, which its weight of 0 then cancels.
SMALLEST_FLOAT32 = np.finfo(np.float32).smallest_normal


@dataclass(frozen=True)
class LogMoments:
    """The moments of the natural logarithm of a diagnostic."""

    mean: float
    standard_deviation: float


def compute_fit_weights(is_above_ground: Mask) -> Grid:
    """Return the relative area of each point, or 0 below ground and near the poles."""
    lat = compute_row_latitudes(len(is_above_ground))
    row_weights: Grid = np.cos(np.radians(lat)) * (np.abs(lat) <= MAX_FIT_LATITUDE_DEG)
    return row_weights * is_above_ground


def fit_log_moments(diagnostic: Grid, weights: Grid) -> LogMoments | None:
    """Fit the positive values of `diagnostic`. Return None when none of them has any weight."""
    weights = weights * (diagnostic > 0)
    total_weight = float(weights.sum())
    if total_weight == 0:
        return None
    log_values = np.log(diagnostic + SMALLEST_FLOAT32)
    mean = float((log_values * weights).sum()) / total_weight
    variance = float(((log_values - mean) ** 2 * weights).sum()) / total_weight
    return LogMoments(mean, max(math.sqrt(variance), MIN_LOG_STANDARD_DEVIATION))


def map_to_edr(diagnostic: Grid, moments: LogMoments) -> Grid:
    """Return the EDR at the same quantile as `diagnostic`. A diagnostic of 0 gives 0."""
    slope = LOG_EDR_STANDARD_DEVIATION / moments.standard_deviation
    with np.errstate(divide="ignore"):
        return np.exp((np.log(diagnostic) - moments.mean) * slope + LOG_EDR_MEAN)


def calibrate_to_edr(diagnostic: Grid, weights: Grid) -> Grid:
    """Map `diagnostic` to EDR by its own moments."""
    moments = fit_log_moments(diagnostic, weights)
    return map_to_edr(diagnostic, moments) if moments else np.zeros_like(diagnostic)
