"""The storm cells of one model step as one file, indexed by their bounding circles."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path

import numpy as np

from lullwing.domain.geodesy import EARTH_RADIUS_KM, FloatArray, IndexArray, convert_to_unit_vectors
from lullwing.domain.outline_edges import densify_outlines
from lullwing.domain.path import TimedPath
from lullwing.domain.path_ranges import compute_flown_range_km
from lullwing.domain.weather_records import StormCell

# Covers the curvature of an edge between the vertices that a bounding circle is fitted to.
BOUNDING_MARGIN_KM = 1.0


@dataclass(frozen=True, eq=False)
class StormIndex:
    """Cells as arrays with one row per cell, found by their bounding circles."""

    vertices: FloatArray
    """All outlines, concatenated. A cell's rows run from its offset to the next offset."""
    vertex_offsets: IndexArray
    top_altitudes_ft: FloatArray
    motions_ms: FloatArray
    center_vectors: FloatArray
    bounding_radii_rad: FloatArray

    def find_cells_near(
        self, path: TimedPath, valid_from: datetime, valid_until: datetime, radius_km: float
    ) -> list[StormCell]:
        """Return at least the cells within `radius_km` of the part of `path` flown in a period."""
        flown_range_km = compute_flown_range_km(path, valid_from, valid_until)
        if flown_range_km is None:
            return []
        from_rad, to_rad = (limit_km / EARTH_RADIUS_KM for limit_km in flown_range_km)
        limits_rad = self.bounding_radii_rad + (radius_km + BOUNDING_MARGIN_KM) / EARTH_RADIUS_KM
        x, y, z = path.great_circle.axes @ self.center_vectors.T
        # `z`, the sine of the cross-track angle, is a lower bound of the distance to the route.
        indices = np.flatnonzero(np.abs(z) <= limits_rad)
        distances_rad = _compute_arc_distances_rad(x[indices], y[indices], from_rad, to_rad)
        is_near = distances_rad <= limits_rad[indices]
        return [self._build_cell(index) for index in indices[is_near].tolist()]

    def _build_cell(self, index: int) -> StormCell:
        top_altitude_ft = float(self.top_altitudes_ft[index])
        eastward_ms, northward_ms = self.motions_ms[index].tolist()
        return StormCell(
            outline=self.vertices[self.vertex_offsets[index] : self.vertex_offsets[index + 1]],
            top_altitude_ft=None if math.isnan(top_altitude_ft) else int(top_altitude_ft),
            eastward_motion_ms=eastward_ms,
            northward_motion_ms=northward_ms,
        )


def write_storm_index(path: Path, cells: Sequence[StormCell]) -> None:
    circles = [_fit_bounding_circle(cell.outline) for cell in cells]
    motions_ms = [(cell.eastward_motion_ms, cell.northward_motion_ms) for cell in cells]
    # Given a path instead of a file, `savez` would append its own suffix.
    with path.open("wb") as index_file:
        np.savez(
            index_file,
            allow_pickle=False,
            vertices=np.concatenate([np.empty((0, 2)), *(cell.outline for cell in cells)]),
            vertex_offsets=np.cumsum([0, *(len(cell.outline) for cell in cells)]),
            top_altitudes_ft=np.array([cell.top_altitude_ft for cell in cells], dtype=float),
            motions_ms=np.reshape(motions_ms, (-1, 2)),
            center_vectors=np.reshape([center for center, _ in circles], (-1, 3)),
            bounding_radii_rad=np.array([radius_rad for _, radius_rad in circles]),
        )


def read_storm_index(path: Path) -> StormIndex:
    with np.load(path, allow_pickle=False) as arrays:
        return StormIndex(**arrays)


def _fit_bounding_circle(outline: FloatArray) -> tuple[FloatArray, float]:
    """Return the center, as a unit vector, and the angular radius of a circle around `outline`."""
    center_lon, center_lat = (outline.min(axis=0) + outline.max(axis=0)) / 2
    center = convert_to_unit_vectors(center_lat, center_lon)
    vertices, _ = densify_outlines([outline])
    cosines = convert_to_unit_vectors(vertices[:, 1], vertices[:, 0]) @ center
    return center, float(np.arccos(cosines.clip(-1, 1).min()))


def _compute_arc_distances_rad(
    x: FloatArray, y: FloatArray, from_rad: float, to_rad: float
) -> FloatArray:
    """Return the angles from unit vectors in the route's frame to an arc of its equator."""
    middle_rad = (from_rad + to_rad) / 2
    offsets_rad = np.abs((np.arctan2(y, x) - middle_rad + math.pi) % math.tau - math.pi)
    overshoots_rad = np.maximum(offsets_rad - (to_rad - middle_rad), 0)
    return np.asarray(np.arccos(np.clip(np.hypot(x, y) * np.cos(overshoots_rad), -1, 1)))
