"""An orthographic view of the globe around a route, as SVG coordinates and path data."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
import shapely
from numpy.typing import NDArray

from lullwing.domain.geodesy import (
    EARTH_RADIUS_KM,
    FloatArray,
    GreatCircle,
    Located,
    convert_to_lat_lon,
    convert_to_unit_vectors,
)

VIEW_WIDTH = 1200
VIEW_HEIGHT = 760
# The share of the view's width and height that the airports may span.
AIRPORT_SPAN_SHARES = (0.72, 0.62)
MIN_VIEW_WIDTH_KM = 700
# Seen from one side, a great circle is an arc, as on a familiar map.
MAX_VIEW_TILT_DEG = 24
VIEW_TILT_PER_ROUTE_ANGLE = 0.65
LAND_TOLERANCE_UNITS = 0.9
MIN_RING_SIZE_UNITS = 2
# Longer than any edge of a land ring, so that clamping a vertex never bends a visible edge.
CLAMP_MARGIN_UNITS = 100
ARC_POINT_COUNT = 25

VIEW_SIZE = np.array([VIEW_WIDTH, VIEW_HEIGHT])


@dataclass(frozen=True, eq=False)
class LandRings:
    """The unit vector and the ring of each vertex. No ring spans more than 90°."""

    vectors: FloatArray
    ring_indices: NDArray[np.intp]


@dataclass(frozen=True, eq=False)
class GlobeView:
    """The rows of `axes` point right, down and toward the viewer."""

    axes: FloatArray
    globe_center: FloatArray
    globe_radius: float

    def project_vectors(self, vectors: FloatArray) -> FloatArray:
        """Return x and y for each row. A point behind the horizon moves onto the horizon."""
        rotated = vectors @ self.axes.T
        offsets, is_hidden = rotated[:, :2], rotated[:, 2] < 0
        offsets[is_hidden] /= np.linalg.norm(offsets[is_hidden], axis=1, keepdims=True)
        return self.globe_center + offsets * self.globe_radius

    def project_arc(self, start: Located, end: Located) -> FloatArray:
        """Return points along the great circle from `start` to `end`, which may be equal."""
        start_vector, end_vector = convert_positions([start, end])
        chord = np.linspace(start_vector, end_vector, ARC_POINT_COUNT)
        return self.project_vectors(chord / np.linalg.norm(chord, axis=1, keepdims=True))


def convert_positions(positions: Sequence[Located]) -> FloatArray:
    return convert_to_unit_vectors(
        [position.lat for position in positions], [position.lon for position in positions]
    )


def fit_globe_view(airports: Sequence[Located]) -> GlobeView:
    """Return a north-up view that holds `airports`. The first two define the route."""
    axes = _compute_view_axes(airports[0], airports[1])
    offsets = convert_positions(airports) @ axes[:2].T
    extents = np.ptp(offsets, axis=0) / (VIEW_SIZE * AIRPORT_SPAN_SHARES)
    radius = 1 / max(*extents, MIN_VIEW_WIDTH_KM / EARTH_RADIUS_KM / VIEW_WIDTH)
    middle = (offsets.min(axis=0) + offsets.max(axis=0)) / 2
    return GlobeView(axes, VIEW_SIZE / 2 - middle * radius, float(radius))


def draw_land(view: GlobeView, land: LandRings) -> str:
    """Return the visible land as path data, for the even-odd fill rule."""
    is_in_front = land.vectors @ view.axes[2] > 0
    points = view.project_vectors(land.vectors)
    points = points.clip(-CLAMP_MARGIN_UNITS, VIEW_SIZE + CLAMP_MARGIN_UNITS)
    rings = shapely.linestrings(points, indices=land.ring_indices)
    rings = rings[np.unique(land.ring_indices[is_in_front])]
    bounds = shapely.bounds(rings)
    rings = rings[(bounds[:, 2:] - bounds[:, :2]).min(axis=1) >= MIN_RING_SIZE_UNITS]
    rings = shapely.simplify(rings, LAND_TOLERANCE_UNITS, preserve_topology=False)
    return "".join(f"{format_polyline(shapely.get_coordinates(ring), 0)}z" for ring in rings)


def format_polyline(points: FloatArray, decimal_count: int) -> str:
    deltas = np.diff(points.round(decimal_count), axis=0, prepend=0).ravel().tolist()
    x, y, *steps = (f"{delta:.{decimal_count}f}" for delta in deltas)
    return f"M{x} {y}l{' '.join(steps)}"


def _compute_view_axes(origin: Located, destination: Located) -> FloatArray:
    route = GreatCircle.from_endpoints(origin, destination)
    midpoint = convert_to_unit_vectors(*route.compute_positions(route.length_km / 2))
    route_pole = route.axes[2]
    equatorward = route_pole if route_pole[2] * midpoint[2] < 0 else -route_pole
    route_angle_rad = route.length_km / EARTH_RADIUS_KM
    tilt_rad = min(math.radians(MAX_VIEW_TILT_DEG), route_angle_rad * VIEW_TILT_PER_ROUTE_ANGLE)
    toward_viewer = midpoint * math.cos(tilt_rad) + equatorward * math.sin(tilt_rad)
    _, viewer_lon = convert_to_lat_lon(toward_viewer)
    east = convert_to_unit_vectors(0, viewer_lon + 90)
    return np.array([east, np.cross(east, toward_viewer), toward_viewer])
