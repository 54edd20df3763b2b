"""The forecast for one flight. Minutes count from takeoff, and None means unknown."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from lullwing.domain.geodesy import Position
from lullwing.domain.intensity import Cause, Intensity
from lullwing.domain.storm_records import StormAdvisory, StormProximity


@dataclass(frozen=True)
class Segment:
    start_min: int
    end_min: int
    from_km: int
    to_km: int
    intensity: Intensity
    cause: Cause | None
    cause_text: str | None
    """A lower-case noun phrase, such as "wind over mountains"."""
    feel_text: str
    location_text: str
    """A lower-case prepositional phrase, such as "over the Rocky Mountains"."""


@dataclass(frozen=True)
class CoverageGap:
    start_min: int
    end_min: int


@dataclass(frozen=True)
class RouteProfile:
    """The side view of the route, as lists with one value per sample."""

    at_min: list[float]
    altitude_ft: list[int]
    terrain_ft: list[int | None]


class Agreement(StrEnum):
    AGREES = "agrees"
    STRONGER = "stronger"
    WEAKER = "weaker"


@dataclass(frozen=True)
class PilotReport:
    id: str
    observed_at: datetime
    lat: float
    lon: float
    altitude_ft: int
    intensity: Intensity
    aircraft_type: str | None
    agreement: Agreement | None
    forecast_intensity: Intensity | None
    at_min: int
    location_text: str


@dataclass(frozen=True)
class Forecast:
    model_run_at: datetime
    built_at: datetime
    is_sample_data: bool
    origin: Position
    destination: Position
    takeoff_at: datetime
    distance_km: int
    block_minutes: int
    airborne_minutes: int
    cruise_fl: int
    is_cruise_fl_estimated: bool
    overall: Intensity | None
    overall_minutes: int
    """The total duration of the segments that have the overall intensity."""
    headline: str
    """The first sentence of `summary`, without its period."""
    summary: str
    change_text: str | None
    """One sentence on what changed since the previous forecast."""
    segments: list[Segment]
    coverage_gaps: list[CoverageGap]
    profile: RouteProfile
    storms: list[StormProximity] | None
    """Ordered by `at_min`."""
    is_storm_coverage_partial: bool
    """True when storms are unknown for part of the flight, so `storms` may be incomplete."""
    storm_advisories: list[StormAdvisory] | None
    pilot_reports: list[PilotReport] | None


@dataclass(frozen=True)
class IntensityBand:
    minutes: int
    intensity: Intensity | None


@dataclass(frozen=True)
class ForecastOverview:
    """The part of a forecast that a flight card shows."""

    overall: Intensity | None
    overall_minutes: int
    bands: list[IntensityBand]
    """Consecutive periods from takeoff to landing. A coverage gap has no intensity."""
    storm_count: int | None
    is_sample_data: bool


class ForecastState(StrEnum):
    """`outdated` means that the last rebuild failed and an older forecast is kept."""

    NOT_OPEN = "notOpen"
    BUILDING = "building"
    READY = "ready"
    OUTDATED = "outdated"
    UNAVAILABLE = "unavailable"
    CANCELLED = "cancelled"
