"""The edges of many outlines as flat arrays, in degrees or in the frame of one route.

An outline is a ring of longitude and latitude pairs with continuous longitudes. Its edges are
straight in those coordinates, as the sides of a grid box are. It may touch or cross itself, or be
a single point.
"""

import math
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from lullwing.domain.geodesy import EARTH_RADIUS_KM, FloatArray, GreatCircle, IndexArray

# An edge of this extent stays within 0.15 km of the great circle through its ends.
MAX_EDGE_EXTENT_DEG = 0.5
HALF_CIRCUMFERENCE_KM = math.pi * EARTH_RADIUS_KM


@dataclass(frozen=True, eq=False)
class TrackEdges:
    """Edges as rows of along-track and cross-track kilometers, ordered by outline.

    Within 100 km of the route, planar distances in this frame are accurate to 10 m.
    """

    outline_indices: IndexArray
    starts_km: FloatArray
    ends_km: FloatArray
    is_outline_closed: NDArray[np.bool_]
    """One value per outline: False when it is cut where the along-track distance wraps around."""


def densify_outlines(outlines: Sequence[FloatArray]) -> tuple[FloatArray, IndexArray]:
    """Return the vertices of all `outlines` with long edges divided, and each one's outline."""
    vertices = np.concatenate(outlines)
    outline_indices = np.repeat(np.arange(len(outlines)), [len(outline) for outline in outlines])
    extents = vertices[_find_next_vertex_indices(outline_indices)] - vertices
    piece_counts = np.ceil(np.abs(extents).max(axis=1) / MAX_EDGE_EXTENT_DEG).clip(1).astype(int)

    edge_indices = np.repeat(np.arange(len(vertices)), piece_counts)
    piece_indices = np.arange(len(edge_indices)) - np.searchsorted(edge_indices, edge_indices)
    fractions = piece_indices / piece_counts[edge_indices]
    dense_vertices = vertices[edge_indices] + fractions[:, None] * extents[edge_indices]
    return dense_vertices, outline_indices[edge_indices]


def project_outlines(great_circle: GreatCircle, outlines: Sequence[FloatArray]) -> TrackEdges:
    vertices, outline_indices = densify_outlines(outlines)
    starts_km = np.column_stack(project_positions(great_circle, vertices[:, 1], vertices[:, 0]))
    ends_km = starts_km[_find_next_vertex_indices(outline_indices)]

    # An edge that wraps around would span the whole route, so it collapses to its start.
    is_wrapped = np.abs(ends_km[:, 0] - starts_km[:, 0]) > HALF_CIRCUMFERENCE_KM
    ends_km[is_wrapped] = starts_km[is_wrapped]
    wrapped_counts = np.bincount(outline_indices[is_wrapped], minlength=len(outlines))
    return TrackEdges(outline_indices, starts_km, ends_km, is_outline_closed=wrapped_counts == 0)


def project_positions(
    great_circle: GreatCircle, lat: FloatArray, lon: FloatArray
) -> tuple[FloatArray, FloatArray]:
    """Return track offsets whose along-track distance wraps opposite the route's midpoint."""
    along_km, cross_km = great_circle.compute_track_offsets_km(lat, lon)
    wrap_km = great_circle.length_km / 2 - HALF_CIRCUMFERENCE_KM
    return np.where(along_km < wrap_km, along_km + 2 * HALF_CIRCUMFERENCE_KM, along_km), cross_km


def _find_next_vertex_indices(outline_indices: IndexArray) -> IndexArray:
    """Return the successor of each vertex. The first of an outline follows its last."""
    next_indices = np.arange(1, len(outline_indices) + 1)
    vertex_counts = np.bincount(outline_indices)
    next_indices[np.cumsum(vertex_counts) - 1] -= vertex_counts
    return next_indices
