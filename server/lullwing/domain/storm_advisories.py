"""The official storm advisories near a flight: one record per advisory, at its closest area."""

from collections import defaultdict
from collections.abc import Mapping, Sequence

import numpy as np

from lullwing.domain.geodesy import LocationDescriber
from lullwing.domain.path import TimedPath
from lullwing.domain.path_ranges import (
    compute_flown_range_km,
    compute_passing_minute,
    compute_passing_period,
)
from lullwing.domain.storm_motion import compute_storm_motion
from lullwing.domain.storm_passes import StormPass, find_storm_passes
from lullwing.domain.storm_proximity import truncate_distance_km
from lullwing.domain.storm_records import RelativeMotion, StormAdvisory, StormMotion
from lullwing.domain.weather_records import AdvisoryArea


def find_advisories_near_path(
    path: TimedPath,
    areas: Sequence[AdvisoryArea],
    describe_location: LocationDescriber,
) -> list[StormAdvisory]:
    """Return the advisories within 100 km while they are valid, by passing time.

    Areas that share an `id` belong to one advisory.
    """
    candidates = [
        (area, flown_range_km)
        for area in areas
        if (flown_range_km := compute_flown_range_km(path, area.valid_from, area.valid_until))
    ]
    passes = find_storm_passes(
        path,
        outlines=[np.array(area.outline, dtype=float) for area, _ in candidates],
        flown_ranges_km=[flown_range_km for _, flown_range_km in candidates],
    )
    passed_areas_by_id: defaultdict[str, dict[StormPass, AdvisoryArea]] = defaultdict(dict)
    for index, storm_pass in passes.items():
        area, _ = candidates[index]
        passed_areas_by_id[area.id][storm_pass] = area
    advisories = [
        _build_advisory(path, area_by_pass, describe_location)
        for area_by_pass in passed_areas_by_id.values()
    ]
    return sorted(advisories, key=lambda advisory: (advisory.at_min, advisory.id))


def _build_advisory(
    path: TimedPath,
    area_by_pass: Mapping[StormPass, AdvisoryArea],
    describe_location: LocationDescriber,
) -> StormAdvisory:
    closest = min(area_by_pass, key=lambda storm_pass: storm_pass.sort_key)
    area = area_by_pass[closest]
    period = compute_passing_period(
        path, (range_km for storm_pass in area_by_pass for range_km in storm_pass.nearby_ranges_km)
    )
    return StormAdvisory(
        id=area.id,
        min_distance_km=truncate_distance_km(closest.distance_km),
        at_min=compute_passing_minute(path, closest.along_track_km),
        start_min=period.start_min,
        end_min=period.end_min,
        route_side=closest.route_side,
        location_text=describe_location(closest.lat, closest.lon),
        valid_until=area.valid_until,
        top_altitude_ft=area.top_altitude_ft,
        motion=_compute_area_motion(closest, area),
    )


def _compute_area_motion(storm_pass: StormPass, area: AdvisoryArea) -> StormMotion | None:
    if area.motion_speed_kmh == 0:
        return StormMotion(RelativeMotion.STATIONARY, bearing_deg=0, speed_kmh=0)
    if area.motion_speed_kmh is None or area.motion_bearing_deg is None:
        return None
    return compute_storm_motion(storm_pass, area.motion_bearing_deg, area.motion_speed_kmh)
