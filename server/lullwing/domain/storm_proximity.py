"""The storms near a flight: one record per storm, at its closest pass."""

import math
from collections.abc import Sequence

from lullwing.domain.airport import AirportRole
from lullwing.domain.forecast import Segment
from lullwing.domain.geodesy import LocationDescriber
from lullwing.domain.intensity import Intensity, get_intensity_rank
from lullwing.domain.path import TimedPath
from lullwing.domain.path_ranges import (
    PassingPeriod,
    Range,
    compute_flown_minutes,
    compute_flown_range_km,
    compute_passing_minute,
    compute_passing_period,
    merge_ranges,
)
from lullwing.domain.storm_motion import compute_cell_motion
from lullwing.domain.storm_passes import StormPass, find_storm_passes
from lullwing.domain.storm_records import STORM_ROUTING_RADIUS_KM, StormProximity
from lullwing.domain.storm_tracking import CellPass, group_passes_by_storm
from lullwing.domain.units import METERS_PER_KM
from lullwing.domain.weather_records import StormStep

ROUTING_NOTE = "This one is close; pilots route around storms."
COORDINATE_DECIMALS = 4


def find_storms_near_path(
    path: TimedPath,
    steps: Sequence[StormStep],
    segments: Sequence[Segment],
    describe_location: LocationDescriber,
) -> list[StormProximity] | None:
    """Return the storms within 100 km by passing time, or None when no step covers the flight.

    `steps` are in time order.
    """
    if not compute_storm_coverage(path, steps):
        return None
    storms = [
        _build_proximity(path, cell_passes, segments, describe_location)
        for cell_passes in group_passes_by_storm(_find_cell_passes(path, steps))
    ]
    return sorted(storms, key=lambda storm: (storm.at_min, storm.min_distance_km))


def compute_storm_coverage(path: TimedPath, steps: Sequence[StormStep]) -> list[Range]:
    """Return the merged ranges of airborne minutes during which a step is valid."""
    minute_ranges = (
        compute_flown_minutes(path, step.valid_from, step.valid_until) for step in steps
    )
    return merge_ranges(filter(None, minute_ranges))


def truncate_distance_km(distance_km: float) -> float:
    """Round down to a meter, which keeps a distance under any whole-kilometer threshold."""
    return math.floor(distance_km * METERS_PER_KM) / METERS_PER_KM


def _find_cell_passes(path: TimedPath, steps: Sequence[StormStep]) -> list[CellPass]:
    range_km_by_step = {
        step: flown_range_km
        for step in steps
        if (flown_range_km := compute_flown_range_km(path, step.valid_from, step.valid_until))
    }
    candidates = [(step, cell) for step in range_km_by_step for cell in step.cells]
    passes = find_storm_passes(
        path,
        outlines=[cell.outline for _, cell in candidates],
        flown_ranges_km=[range_km_by_step[step] for step, _ in candidates],
    )
    return [CellPass(*candidates[index], storm_pass) for index, storm_pass in passes.items()]


def _build_proximity(
    path: TimedPath,
    cell_passes: Sequence[CellPass],
    segments: Sequence[Segment],
    describe_location: LocationDescriber,
) -> StormProximity:
    cell_by_pass = {cell_pass.storm_pass: cell_pass.cell for cell_pass in cell_passes}
    passes = sorted(cell_by_pass, key=lambda storm_pass: storm_pass.sort_key)
    closest = passes[0]
    cell = cell_by_pass[closest]
    period = compute_passing_period(
        path, (range_km for storm_pass in passes for range_km in storm_pass.nearby_ranges_km)
    )
    return StormProximity(
        lat=round(closest.lat, COORDINATE_DECIMALS),
        lon=round(closest.lon, COORDINATE_DECIMALS),
        min_distance_km=truncate_distance_km(closest.distance_km),
        at_min=compute_passing_minute(path, closest.along_track_km),
        along_track_km=truncate_distance_km(closest.along_track_km),
        route_side=closest.route_side,
        routing_note=ROUTING_NOTE if closest.distance_km < STORM_ROUTING_RADIUS_KM else None,
        start_min=period.start_min,
        end_min=period.end_min,
        nearby_minutes=period.duration_minutes,
        location_text=describe_location(closest.lat, closest.lon),
        outline=[(lon, lat) for lon, lat in cell.outline.round(COORDINATE_DECIMALS).tolist()],
        top_altitude_ft=cell.top_altitude_ft,
        motion=compute_cell_motion(closest, cell),
        at_airport=_find_airport_role(passes),
        nearby_intensity=_find_strongest_intensity(segments, period),
    )


def _find_airport_role(passes: Sequence[StormPass]) -> AirportRole | None:
    if any(storm_pass.is_at_origin for storm_pass in passes):
        return AirportRole.DEPARTURE
    if any(storm_pass.is_at_destination for storm_pass in passes):
        return AirportRole.ARRIVAL
    return None


def _find_strongest_intensity(
    segments: Sequence[Segment], period: PassingPeriod
) -> Intensity | None:
    intensities = [
        segment.intensity
        for segment in segments
        if segment.start_min <= period.end_min and segment.end_min >= period.start_min
    ]
    return max(intensities, key=get_intensity_rank) if intensities else None
