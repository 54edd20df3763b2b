"""The weather around one flight, for the route map. Minutes count from takeoff.

Positions and winds are in the route's frame: along the track from the origin, and across it,
positive on the right. That frame has no antimeridian and no pole near the route.
"""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum


class CloudPosition(StrEnum):
    """Where the clouds are, seen from the aircraft."""

    FEW = "few"
    BELOW = "below"
    AROUND = "around"
    ABOVE = "above"


@dataclass(frozen=True)
class MapTrackPoint:
    """The aircraft at one minute. Distance and altitude are linear between consecutive points."""

    at_min: float
    along_km: float
    altitude_ft: int
    location_text: str
    tailwind_kmh: int | None
    """Negative for a headwind."""
    clouds: CloudPosition | None


@dataclass(frozen=True)
class MapGrid:
    """Points around a frame's center, row by row. Rows run along the track, leftmost first."""

    column_count: int
    row_count: int
    spacing_km: int


@dataclass(frozen=True)
class MapScale:
    """The encoding of a grid as text, with one character for each point.

    The character at index `i` of `alphabet` means a value from `i * step` to `(i + 1) * step`.
    Any other character means unknown.
    """

    alphabet: str
    step: float


@dataclass(frozen=True)
class MapEdrThresholds:
    """The eddy dissipation rate at which each intensity starts."""

    light: float
    moderate: float
    rough: float


@dataclass(frozen=True)
class MapStormCell:
    outline_km: tuple[int, ...]
    """A ring, as alternating along-track and cross-track distances."""
    storm_index: int | None
    """The index in the forecast's `storms`, when the cell is one of them."""


@dataclass(frozen=True)
class MapFrame:
    """The weather at the aircraft's time and altitude in the middle of one period."""

    end_min: float
    """The period starts at takeoff, or where the previous frame ends."""
    center_along_km: int
    edr_codes: str
    cloud_codes: str
    along_wind_ms: list[int | None]
    cross_wind_ms: list[int | None]
    storm_cell_indices: list[int]
    are_storms_known: bool
    """When false, there can be more cells than `storm_cell_indices` lists."""


@dataclass(frozen=True)
class RouteMap:
    """The first five fields repeat those of the forecast that the map belongs to."""

    model_run_at: datetime
    takeoff_at: datetime
    airborne_minutes: int
    distance_km: int
    cruise_fl: int
    edr_grid: MapGrid
    edr_scale: MapScale
    edr_thresholds: MapEdrThresholds
    cloud_grid: MapGrid
    cloud_percent_scale: MapScale
    wind_grid: MapGrid
    track: list[MapTrackPoint]
    frames: list[MapFrame]
    storm_cells: list[MapStormCell]
