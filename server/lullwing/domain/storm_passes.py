"""The closest approach of a flight to cell and advisory outlines, each during its validity."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from lullwing.domain.geodesy import FloatArray
from lullwing.domain.outline_edges import project_outlines
from lullwing.domain.path import TimedPath
from lullwing.domain.path_ranges import Range
from lullwing.domain.storm_records import (
    STORM_AT_AIRPORT_RADIUS_KM,
    STORM_ON_ROUTE_RADIUS_KM,
    STORM_REPORT_RADIUS_KM,
    RouteSide,
)
from lullwing.domain.track_geometry import (
    find_interior_ranges,
    find_nearest_points,
    find_ranges_within,
)


@dataclass(frozen=True, eq=False)
class StormPass:
    """The closest approach to one outline. `lat` and `lon` locate its nearest point."""

    lat: float
    lon: float
    distance_km: float
    along_track_km: float
    """The aircraft's distance from the origin."""
    route_side: RouteSide
    course_deg: float
    """The direction of the route abeam the nearest point, clockwise from true north."""
    nearby_ranges_km: list[Range]
    """Where the aircraft is within `STORM_REPORT_RADIUS_KM`. Never empty."""
    is_at_origin: bool
    is_at_destination: bool
    track_outline_km: FloatArray
    """The outline as rows of along-track and cross-track distance."""

    @property
    def sort_key(self) -> tuple[float, float]:
        """Orders passes from the closest, and equally close ones from the earliest."""
        return self.distance_km, self.along_track_km


def find_storm_passes(
    path: TimedPath, outlines: Sequence[FloatArray], flown_ranges_km: Sequence[Range]
) -> dict[int, StormPass]:
    """Return, by index, the pass of each outline within 100 km of its own flown range."""
    if not outlines:
        return {}
    edges = project_outlines(path.great_circle, outlines)
    flown_km = np.array(flown_ranges_km)
    interior = find_interior_ranges(edges, flown_km)
    nearest = find_nearest_points(edges, interior, flown_km, STORM_REPORT_RADIUS_KM)
    nearby_ranges = find_ranges_within(edges, interior, flown_km, STORM_REPORT_RADIUS_KM)
    close_ranges = find_ranges_within(edges, interior, flown_km, STORM_AT_AIRPORT_RADIUS_KM)
    lat, lon = path.great_circle.compute_positions(nearest.along_km, nearest.cross_km)
    courses_deg = path.great_circle.compute_courses_deg(lat, lon)
    edge_offsets = np.searchsorted(edges.outline_indices, np.arange(len(outlines) + 1))

    passes = {}
    for row, index in enumerate(nearest.outline_indices.tolist()):
        from_km, to_km = flown_ranges_km[index]
        along_km, distance_km = float(nearest.along_km[row]), float(nearest.distances_km[row])
        aircraft_km = min(max(along_km, from_km), to_km)
        close_limits_km = [limit for limits in close_ranges.get(index, []) for limit in limits]
        passes[index] = StormPass(
            lat=float(lat[row]),
            lon=float(lon[row]),
            distance_km=distance_km,
            along_track_km=aircraft_km,
            route_side=_classify_side(path, along_km, float(nearest.cross_km[row]), distance_km),
            course_deg=float(courses_deg[row]),
            nearby_ranges_km=nearby_ranges.get(index, [(aircraft_km, aircraft_km)]),
            is_at_origin=0 in close_limits_km,
            is_at_destination=path.distance_km in close_limits_km,
            track_outline_km=edges.starts_km[edge_offsets[index] : edge_offsets[index + 1]],
        )
    return passes


def _classify_side(
    path: TimedPath, along_km: float, cross_km: float, distance_km: float
) -> RouteSide:
    """A point is behind or ahead when it is farther beyond an airport than it is to the side."""
    if distance_km < STORM_ON_ROUTE_RADIUS_KM:
        return RouteSide.ON_ROUTE
    if -along_km > abs(cross_km):
        return RouteSide.BEHIND
    if along_km - path.distance_km > abs(cross_km):
        return RouteSide.AHEAD
    return RouteSide.RIGHT if cross_km > 0 else RouteSide.LEFT
