"""Great-circle geometry on a spherical Earth. Angles are in degrees, distances in kilometers."""

import math
from collections.abc import Callable
from dataclasses import dataclass
from typing import Protocol, Self

import numpy as np
from numpy.typing import ArrayLike, NDArray

EARTH_RADIUS_KM = 6371.0

type FloatArray = NDArray[np.float64]
type IndexArray = NDArray[np.intp]
type LocationDescriber = Callable[[float, float], str]
"""Maps a latitude and a longitude to a phrase such as "near Denver"."""


class Located(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lon(self) -> float: ...


@dataclass(frozen=True)
class Position:
    lat: float
    lon: float


def convert_to_unit_vectors(lat: ArrayLike, lon: ArrayLike) -> FloatArray:
    """Return Earth-centered unit vectors, with x, y and z on the last axis."""
    lat_rad, lon_rad = np.radians(lat), np.radians(lon)
    cos_lat = np.cos(lat_rad)
    return np.stack([cos_lat * np.cos(lon_rad), cos_lat * np.sin(lon_rad), np.sin(lat_rad)], -1)


def convert_to_lat_lon(vectors: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Return the latitudes and the longitudes, from -180 to 180, of Earth-centered vectors."""
    x, y, z = vectors[..., 0], vectors[..., 1], vectors[..., 2]
    return np.degrees(np.arctan2(z, np.hypot(x, y))), np.degrees(np.arctan2(y, x))


def compute_distance_km(start: Located, end: Located) -> float:
    """Return the great-circle distance, by the haversine formula."""
    start_lat, end_lat = math.radians(start.lat), math.radians(end.lat)
    lon_difference = math.radians(end.lon - start.lon)
    haversine = (
        math.sin((end_lat - start_lat) / 2) ** 2
        + math.cos(start_lat) * math.cos(end_lat) * math.sin(lon_difference / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(min(1.0, math.sqrt(haversine)))


@dataclass(frozen=True, eq=False)
class GreatCircle:
    """A route as a coordinate frame whose equator runs from the start to the end.

    The rows of `axes` are the start position, the initial direction of travel, and the pole on
    the right of that direction.
    """

    axes: FloatArray
    length_km: float

    @classmethod
    def from_endpoints(cls, start: Located, end: Located) -> Self:
        """Build the frame. `start` and `end` must be distinct and not antipodal."""
        start_vector, end_vector = convert_to_unit_vectors(
            [start.lat, end.lat], [start.lon, end.lon]
        )
        forward = end_vector - start_vector * (start_vector @ end_vector)
        forward /= np.linalg.norm(forward)
        axes = np.array([start_vector, forward, np.cross(forward, start_vector)])
        return cls(axes, compute_distance_km(start, end))

    def compute_positions(
        self, along_track_km: ArrayLike, cross_track_km: ArrayLike = 0.0
    ) -> tuple[FloatArray, FloatArray]:
        """Return latitudes and longitudes. `cross_track_km` is positive on the right."""
        along_deg, cross_deg = np.broadcast_arrays(
            np.degrees(np.divide(along_track_km, EARTH_RADIUS_KM)),
            np.degrees(np.divide(cross_track_km, EARTH_RADIUS_KM)),
        )
        return convert_to_lat_lon(convert_to_unit_vectors(cross_deg, along_deg) @ self.axes)

    def compute_track_offsets_km(
        self, lat: ArrayLike, lon: ArrayLike
    ) -> tuple[FloatArray, FloatArray]:
        """Return along-track and cross-track distances; the inverse of `compute_positions`."""
        cross_deg, along_deg = convert_to_lat_lon(convert_to_unit_vectors(lat, lon) @ self.axes.T)
        return np.radians(along_deg) * EARTH_RADIUS_KM, np.radians(cross_deg) * EARTH_RADIUS_KM

    def compute_courses_deg(self, lat: FloatArray, lon: FloatArray) -> FloatArray:
        """Return the direction of travel abeam each position, clockwise from true north."""
        # The course is 90 degrees counterclockwise from the bearing of the frame's right pole.
        right_pole = self.axes[2]
        eastward = convert_to_unit_vectors(np.zeros_like(lat), lon + 90) @ right_pole
        northward = convert_to_unit_vectors(lat + 90, lon) @ right_pole
        return np.asarray(np.degrees(np.arctan2(-northward, eastward)))
