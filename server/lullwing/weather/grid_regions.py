"""Connected regions of a global grid, and the ring around each.

A box is a row and a column index. A corner has the indices of the box to its southeast. Columns
are unwrapped: in a region that crosses longitude 0 they run below 0 or past the last column.
"""

from collections import defaultdict
from itertools import product

import numpy as np
from numpy.typing import NDArray

type GridIndex = tuple[int, int]
type EdgeGraph = dict[GridIndex, list[GridIndex]]
"""Directed edges, as the corners that follow each corner."""

NEIGHBOR_OFFSETS = [offset for offset in product((-1, 0, 1), repeat=2) if offset != (0, 0)]


def find_regions(mask: NDArray[np.bool_]) -> list[list[GridIndex]]:
    """Return the boxes of each 8-connected region of `mask`, joined across longitude 0."""
    boxes = [(row, column) for row, column in np.argwhere(mask).tolist()]
    unvisited = set(boxes)
    return [_fill_region(box, unvisited, mask.shape[1]) for box in boxes if box in unvisited]


def trace_region_ring(boxes: list[GridIndex]) -> list[GridIndex]:
    """Return one closed ring of corners that encloses exactly `boxes`, with no collinear corner.

    The ring passes twice through a corner at which two boxes touch. It reaches each hole along a
    zero-width cut through the region, which changes neither its area nor any distance to it.
    """
    edges = _find_boundary_edges(set(boxes))
    ring = _pop_circuit(edges, min(edges))
    while edges:
        ring = _join_hole(ring, _pop_circuit(edges, min(edges)))
    return _drop_collinear_corners(ring)


def _fill_region(seed: GridIndex, unvisited: set[GridIndex], column_count: int) -> list[GridIndex]:
    """Return the region of `seed` by breadth-first search, and remove it from `unvisited`."""
    unvisited.remove(seed)
    region = [seed]
    for row, column in region:
        for row_offset, column_offset in NEIGHBOR_OFFSETS:
            wrapped_neighbor = (row + row_offset, (column + column_offset) % column_count)
            if wrapped_neighbor in unvisited:
                unvisited.remove(wrapped_neighbor)
                region.append((row + row_offset, column + column_offset))
    return region


def _find_boundary_edges(boxes: set[GridIndex]) -> EdgeGraph:
    """Return the sides of `boxes` that have no neighbor, directed clockwise around each box."""
    edges: EdgeGraph = defaultdict(list)
    for row, column in boxes:
        if (row - 1, column) not in boxes:
            edges[row, column].append((row, column + 1))
        if (row, column + 1) not in boxes:
            edges[row, column + 1].append((row + 1, column + 1))
        if (row + 1, column) not in boxes:
            edges[row + 1, column + 1].append((row + 1, column))
        if (row, column - 1) not in boxes:
            edges[row + 1, column].append((row, column))
    return edges


def _pop_circuit(edges: EdgeGraph, start: GridIndex) -> list[GridIndex]:
    """Remove all edges connected to `start` and return them as one ring (Hierholzer's method)."""
    circuit = []
    stack = [start]
    while stack:
        corner = stack[-1]
        if corner in edges:
            stack.append(edges[corner].pop())
            if not edges[corner]:
                del edges[corner]
        else:
            circuit.append(stack.pop())
    return circuit[::-1]


def _join_hole(ring: list[GridIndex], hole: list[GridIndex]) -> list[GridIndex]:
    """Insert `hole` at the nearest corner of `ring` that is due north of its first corner."""
    hole_row, hole_column = hole[0]
    cut_row = max(row for row, column in ring if column == hole_column and row < hole_row)
    cut_index = ring.index((cut_row, hole_column))
    return ring[: cut_index + 1] + hole + ring[cut_index:]


def _drop_collinear_corners(ring: list[GridIndex]) -> list[GridIndex]:
    turning_corners = [
        corner
        for previous, corner, following in zip(ring, ring[1:], ring[2:], strict=False)
        if previous[0] != following[0] and previous[1] != following[1]
    ]
    return [ring[0], *turning_corners, ring[0]]
