"""Planar geometry between outlines and a route, which is the along-track axis of the frame.

`flown_ranges_km` has one row per outline: the part of the route that the outline counts against.
"""

from collections import defaultdict
from dataclasses import dataclass

import numpy as np

from lullwing.domain.geodesy import FloatArray, IndexArray
from lullwing.domain.outline_edges import TrackEdges
from lullwing.domain.path_ranges import Range, compute_distance_to_range_km, merge_ranges

# Replaces a zero divisor for an edge that has no length or is parallel to the route.
MIN_EXTENT_KM = 1e-12


@dataclass(frozen=True, eq=False)
class OutlineRanges:
    """Rows of along-track start and end, with any number of rows per outline."""

    outline_indices: IndexArray
    ranges_km: FloatArray


@dataclass(frozen=True, eq=False)
class NearestPoints:
    outline_indices: IndexArray
    along_km: FloatArray
    cross_km: FloatArray
    distances_km: FloatArray


def find_interior_ranges(edges: TrackEdges, flown_ranges_km: FloatArray) -> OutlineRanges:
    """Return where the route is inside each outline, by the nonzero winding rule."""
    directions = (edges.ends_km[:, 1] > 0).astype(int) - (edges.starts_km[:, 1] > 0)
    is_crossing = directions != 0
    starts_km, ends_km = edges.starts_km[is_crossing], edges.ends_km[is_crossing]
    fractions = starts_km[:, 1] / (starts_km[:, 1] - ends_km[:, 1])
    crossings_km = starts_km[:, 0] + fractions * (ends_km[:, 0] - starts_km[:, 0])
    outline_indices = edges.outline_indices[is_crossing]

    # The directions of a closed outline add up to zero, so one running sum serves all outlines.
    order = np.lexsort((crossings_km, outline_indices))
    winding_changes = directions[is_crossing] * edges.is_outline_closed[outline_indices]
    from_km = crossings_km[order]
    to_km = np.where(np.cumsum(winding_changes[order]) != 0, np.roll(from_km, -1), from_km)
    return _clip_ranges(outline_indices[order], from_km, to_km, flown_ranges_km)


def find_nearest_points(
    edges: TrackEdges, interior: OutlineRanges, flown_ranges_km: FloatArray, radius_km: float
) -> NearestPoints:
    """Return the nearest point of each outline within `radius_km`; the earliest one in a tie."""
    # Two segments that do not cross are nearest at an end of one of them.
    edge_ranges_km = flown_ranges_km[edges.outline_indices]
    along_km, cross_km = np.concatenate(
        [
            edges.starts_km,
            _project_onto_edges(edges, edge_ranges_km[:, 0]),
            _project_onto_edges(edges, edge_ranges_km[:, 1]),
            _build_route_points(interior.ranges_km[:, 0]),
        ]
    ).T
    outline_indices = np.concatenate([np.tile(edges.outline_indices, 3), interior.outline_indices])
    from_km, to_km = flown_ranges_km[outline_indices].T
    distances_km = compute_distance_to_range_km(along_km, cross_km, from_km, to_km)

    rows = np.flatnonzero(distances_km <= radius_km)
    rows = rows[np.lexsort((along_km[rows], distances_km[rows]))]
    rows = rows[np.unique(outline_indices[rows], return_index=True)[1]]
    return NearestPoints(outline_indices[rows], along_km[rows], cross_km[rows], distances_km[rows])


def find_ranges_within(
    edges: TrackEdges, interior: OutlineRanges, flown_ranges_km: FloatArray, radius_km: float
) -> dict[int, list[Range]]:
    """Return, by outline index, the merged ranges in which the route is within `radius_km`."""
    near_edges = _clip_ranges(
        edges.outline_indices,
        _compute_range_limits_km(edges, -radius_km),
        _compute_range_limits_km(edges, radius_km),
        flown_ranges_km,
    )
    ranges_by_outline: defaultdict[int, list[Range]] = defaultdict(list)
    for ranges in (near_edges, interior):
        rows = zip(ranges.outline_indices.tolist(), ranges.ranges_km.tolist(), strict=True)
        for outline_index, (from_km, to_km) in rows:
            ranges_by_outline[outline_index].append((from_km, to_km))
    return {index: merge_ranges(ranges) for index, ranges in ranges_by_outline.items()}


def _build_route_points(along_km: FloatArray) -> FloatArray:
    return np.column_stack([along_km, np.zeros_like(along_km)])


def _project_onto_edges(edges: TrackEdges, along_km: FloatArray) -> FloatArray:
    """Return the point of each edge that is nearest to the route position `along_km`."""
    extents_km = edges.ends_km - edges.starts_km
    offsets_km = _build_route_points(along_km) - edges.starts_km
    squared_lengths = np.maximum(np.vecdot(extents_km, extents_km), MIN_EXTENT_KM**2)
    fractions = np.clip(np.vecdot(offsets_km, extents_km) / squared_lengths, 0, 1)
    return np.asarray(edges.starts_km + fractions[:, None] * extents_km)


def _compute_range_limits_km(edges: TrackEdges, signed_radius_km: float) -> FloatArray:
    """Return the last route position within the radius of each edge, or NaN when none is.

    A negative radius gives the first position. At the limit, a circle around the aircraft is
    tangent to the edge or passes through the end nearest to the tangent point.
    """
    along_km, cross_km = edges.starts_km.T
    along_extents_km, cross_extents_km = (edges.ends_km - edges.starts_km).T
    cross_extents_km = np.where(cross_extents_km == 0, MIN_EXTENT_KM, cross_extents_km)
    cosines = along_extents_km / np.hypot(along_extents_km, cross_extents_km)
    tangent_cross_km = signed_radius_km * cosines * np.sign(cross_extents_km)
    fractions = np.clip((tangent_cross_km - cross_km) / cross_extents_km, 0, 1)

    squared_half_chords = signed_radius_km**2 - (cross_km + fractions * cross_extents_km) ** 2
    half_chords_km = np.sqrt(np.where(squared_half_chords >= 0, squared_half_chords, np.nan))
    contact_along_km = along_km + fractions * along_extents_km
    return np.asarray(contact_along_km + np.copysign(half_chords_km, signed_radius_km))


def _clip_ranges(
    outline_indices: IndexArray, from_km: FloatArray, to_km: FloatArray, flown_ranges_km: FloatArray
) -> OutlineRanges:
    from_km = np.maximum(from_km, flown_ranges_km[outline_indices, 0])
    to_km = np.minimum(to_km, flown_ranges_km[outline_indices, 1])
    is_flown = from_km <= to_km
    return OutlineRanges(outline_indices[is_flown], np.column_stack([from_km, to_km])[is_flown])
