"""Storms and advisories as they relate to one flight."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from lullwing.domain.airport import AirportRole
from lullwing.domain.intensity import Intensity

STORM_REPORT_RADIUS_KM = 100.0
STORM_ROUTING_RADIUS_KM = 20.0
STORM_ON_ROUTE_RADIUS_KM = 5.0
STORM_AT_AIRPORT_RADIUS_KM = 20.0


class RouteSide(StrEnum):
    """The side of the aircraft. `behind` and `ahead` lie beyond the origin and the destination."""

    LEFT = "left"
    RIGHT = "right"
    ON_ROUTE = "onRoute"
    BEHIND = "behind"
    AHEAD = "ahead"


class RelativeMotion(StrEnum):
    TOWARD = "toward"
    AWAY = "away"
    ALONG = "along"
    ACROSS = "across"
    STATIONARY = "stationary"


@dataclass(frozen=True)
class StormMotion:
    relative_to_route: RelativeMotion
    bearing_deg: int
    """The direction of travel, clockwise from true north."""
    speed_kmh: int


@dataclass(frozen=True)
class StormProximity:
    """One storm at its closest pass. `lat` and `lon` locate the nearest point of its edge."""

    lat: float
    lon: float
    min_distance_km: float
    at_min: int
    along_track_km: float
    """The aircraft's distance from the origin at the closest pass."""
    route_side: RouteSide
    routing_note: str | None
    start_min: int
    end_min: int
    nearby_minutes: int
    """Minutes spent within 100 km of the storm."""
    location_text: str
    outline: list[tuple[float, float]]
    """A closed ring of longitude and latitude pairs."""
    top_altitude_ft: int | None
    motion: StormMotion
    at_airport: AirportRole | None
    nearby_intensity: Intensity | None
    """The strongest forecast intensity from `start_min` to `end_min`."""


@dataclass(frozen=True)
class StormAdvisory:
    """An official warning area near the route. `min_distance_km` is 0 when it is crossed."""

    id: str
    min_distance_km: float
    at_min: int
    start_min: int
    end_min: int
    route_side: RouteSide
    location_text: str
    valid_until: datetime
    top_altitude_ft: int | None
    motion: StormMotion | None
