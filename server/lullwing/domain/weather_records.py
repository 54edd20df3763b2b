"""The records that a `WeatherSource` returns. NaN and None mean unknown."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

import numpy as np
from numpy.typing import NDArray

from lullwing.domain.geodesy import FloatArray
from lullwing.domain.intensity import Intensity


@dataclass(frozen=True)
class ModelRun:
    run_at: datetime
    is_sample_data: bool = False


@dataclass(frozen=True, eq=False)
class EdrGrid:
    """Turbulence at each sample of a path. `edr` is NaN where the run has no coverage."""

    edr: FloatArray
    cause_indices: NDArray[np.uint8]
    """Indices into `CAUSES`."""
    max_wind_aloft_ms: FloatArray
    """The strongest wind in the column, which tells a jet stream from other wind shear."""
    terrain_ft: FloatArray


@dataclass(frozen=True, eq=False)
class PointWeather:
    """Weather at arbitrary sample points, for the route map. Cloud covers run from 0 to 100."""

    edr: FloatArray
    eastward_wind_ms: FloatArray
    northward_wind_ms: FloatArray
    low_cloud_percent: FloatArray
    middle_cloud_percent: FloatArray
    high_cloud_percent: FloatArray


@dataclass(frozen=True, eq=False)
class StormCell:
    outline: FloatArray
    """The closed exterior ring, as rows of longitude and latitude."""
    top_altitude_ft: int | None
    eastward_motion_ms: float
    northward_motion_ms: float


@dataclass(frozen=True, eq=False)
class StormStep:
    """The cells of one model step, and the period in which they count against a path."""

    valid_from: datetime
    valid_until: datetime
    cells: Sequence[StormCell]


@dataclass(frozen=True)
class AdvisoryArea:
    """One area of an official thunderstorm advisory (SIGMET)."""

    id: str
    outline: list[tuple[float, float]]
    """A closed ring of longitude and latitude pairs."""
    valid_from: datetime
    valid_until: datetime
    top_altitude_ft: int | None
    motion_bearing_deg: float | None
    motion_speed_kmh: float | None


@dataclass(frozen=True)
class TurbulenceObservation:
    """A pilot report as filed, before it is compared with a forecast."""

    id: str
    observed_at: datetime
    lat: float
    lon: float
    altitude_ft: int
    intensity: Intensity
    aircraft_type: str | None


@dataclass(frozen=True)
class SurfaceWeather:
    """Model weather at an airport."""

    temperature_c: float
    eastward_wind_ms: float
    northward_wind_ms: float
    gust_ms: float
    visibility_km: float
    cloud_percent: float
    precipitation_mm_per_hour: float
    is_snow: bool
    has_thunderstorm: bool
