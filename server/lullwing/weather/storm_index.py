"""The storm cells of one model step as one file, with a spatial index for route queries."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cached_property
from pathlib import Path

import numpy as np
from scipy.spatial import KDTree

from lullwing.domain.geodesy import EARTH_RADIUS_KM, FloatArray, convert_to_unit_vectors
from lullwing.domain.outline_edges import IndexArray, densify_outlines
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
        radius_rad = (radius_km + BOUNDING_MARGIN_KM) / EARTH_RADIUS_KM
        indices = np.array(self._query_tree(path, from_rad, to_rad, radius_rad), dtype=int)

        x, y, _ = path.great_circle.axes @ self.center_vectors[indices].T
        distances_rad = _compute_arc_distances_rad(x, y, from_rad, to_rad)
        is_near = distances_rad <= self.bounding_radii_rad[indices] + radius_rad
        return [self._build_cell(index) for index in np.sort(indices[is_near]).tolist()]

    @cached_property
    def _tree(self) -> KDTree:
        return KDTree(self.center_vectors)

    def _query_tree(
        self, path: TimedPath, from_rad: float, to_rad: float, radius_rad: float
    ) -> list[int]:
        """Return the cells whose center is in a circle around the midpoint of the flown arc."""
        middle_rad = (from_rad + to_rad) / 2
        midpoint = [math.cos(middle_rad), math.sin(middle_rad), 0] @ path.great_circle.axes
        search_rad = to_rad - middle_rad + radius_rad + self.bounding_radii_rad.max(initial=0)
        chord_length = 2 * math.sin(search_rad / 2) if search_rad < math.pi else math.inf
        return list(self._tree.query_ball_point(midpoint, chord_length))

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
