"""Recognizes one storm in consecutive model steps."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from functools import cached_property
from itertools import groupby

import numpy as np
import shapely

from lullwing.domain.geodesy import FloatArray
from lullwing.domain.storm_motion import compute_cell_motion
from lullwing.domain.storm_passes import StormPass
from lullwing.domain.weather_records import StormCell, StormStep

# Under one 0.25 degree grid box in the tropics, the least that separates two distinct cells.
SAME_STORM_MAX_GAP_KM = 25.0
MIN_RING_VERTEX_COUNT = 4


@dataclass(frozen=True, eq=False)
class CellPass:
    """The flight's pass of one cell of one step."""

    step: StormStep
    cell: StormCell
    storm_pass: StormPass

    @cached_property
    def track_polygon(self) -> shapely.Polygon:
        return _build_polygon(self.storm_pass.track_outline_km)


def group_passes_by_storm(cell_passes: Sequence[CellPass]) -> list[list[CellPass]]:
    """Group `cell_passes`, which are in step order. Two cells of one step are never one storm."""
    storms: list[list[CellPass]] = []
    storm_by_pass: dict[CellPass, list[CellPass]] = {}
    previous_passes: list[CellPass] = []
    for _, step_passes in groupby(cell_passes, key=lambda cell_pass: cell_pass.step):
        current_passes = list(step_passes)
        predecessors = _match_predecessors(previous_passes, current_passes)
        for cell_pass in current_passes:
            storm = storm_by_pass[predecessors[cell_pass]] if cell_pass in predecessors else []
            if not storm:
                storms.append(storm)
            storm.append(cell_pass)
            storm_by_pass[cell_pass] = storm
        previous_passes = current_passes
    return storms


def _match_predecessors(earlier: list[CellPass], later: list[CellPass]) -> dict[CellPass, CellPass]:
    """Pair `later` cells one to one with `earlier` cells, the nearest centroids first.

    A storm can drift with the wind or keep forming at one position, so both are candidates.
    """
    if not earlier or later[0].step.valid_from > earlier[0].step.valid_until:
        return {}
    elapsed_hours = (later[0].step.valid_from - earlier[0].step.valid_from) / timedelta(hours=1)
    expected = np.array(
        [[cell_pass.track_polygon, _advect_cell(cell_pass, elapsed_hours)] for cell_pass in earlier]
    )
    actual = np.array([cell_pass.track_polygon for cell_pass in later])
    earlier_indices, position_indices, later_indices = np.nonzero(
        shapely.dwithin(expected[:, :, None], actual, SAME_STORM_MAX_GAP_KM)
    )
    separations_km = shapely.distance(
        shapely.centroid(expected[earlier_indices, position_indices]),
        shapely.centroid(actual[later_indices]),
    )

    predecessors: dict[CellPass, CellPass] = {}
    for row in np.argsort(separations_km, kind="stable"):
        predecessor = earlier[earlier_indices[row]]
        if predecessor not in predecessors.values():
            predecessors.setdefault(later[later_indices[row]], predecessor)
    return predecessors


def _advect_cell(cell_pass: CellPass, elapsed_hours: float) -> shapely.Polygon:
    motion = compute_cell_motion(cell_pass.storm_pass, cell_pass.cell)
    angle_rad = math.radians(motion.bearing_deg - cell_pass.storm_pass.course_deg)
    distance_km = motion.speed_kmh * elapsed_hours
    shift_km = np.array([distance_km * math.cos(angle_rad), distance_km * math.sin(angle_rad)])
    return _build_polygon(cell_pass.storm_pass.track_outline_km + shift_km)


def _build_polygon(vertices_km: FloatArray) -> shapely.Polygon:
    if len(vertices_km) < MIN_RING_VERTEX_COUNT:
        vertices_km = np.repeat(vertices_km, MIN_RING_VERTEX_COUNT, axis=0)
    return shapely.polygons(vertices_km)
