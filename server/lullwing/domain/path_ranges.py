"""Parts of a path, as ranges of minutes or of along-track kilometers."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime

import numpy as np

from lullwing.domain.flight_plan import compute_minutes_between
from lullwing.domain.geodesy import FloatArray
from lullwing.domain.path import TimedPath

# Removes floating-point error only, so that a position at exactly 100 km compares as equal.
DISTANCE_KM_DECIMALS = 9

type Range = tuple[float, float]


@dataclass(frozen=True)
class PassingPeriod:
    start_min: int
    end_min: int
    duration_minutes: int
    """At least 1. It excludes the gaps between ranges."""


def merge_ranges(ranges: Iterable[Range]) -> list[Range]:
    """Return the union of `ranges`, sorted and disjoint."""
    merged: list[Range] = []
    for start, end in sorted(ranges):
        if not merged or start > merged[-1][1]:
            merged.append((start, end))
        elif end > merged[-1][1]:
            merged[-1] = (merged[-1][0], end)
    return merged


def compute_flown_minutes(path: TimedPath, start: datetime, end: datetime) -> Range | None:
    """Return the airborne minutes from `start` to `end`, or None when there are none."""
    start_min = max(compute_minutes_between(path.takeoff_at, start), 0.0)
    end_min = min(compute_minutes_between(path.takeoff_at, end), path.airborne_minutes)
    return (start_min, end_min) if start_min < end_min else None


def compute_flown_range_km(path: TimedPath, start: datetime, end: datetime) -> Range | None:
    """Return the part of `path` flown from `start` to `end`, or None when there is none."""
    flown_minutes = compute_flown_minutes(path, start, end)
    if flown_minutes is None:
        return None
    from_km, to_km = path.compute_distances_km_at(np.array(flown_minutes)).tolist()
    return from_km, to_km


def compute_distance_to_range_km(
    along_km: FloatArray,
    cross_km: FloatArray,
    from_km: FloatArray | float,
    to_km: FloatArray | float,
) -> FloatArray:
    """Return the distance from track offsets to the part of the route `from_km` to `to_km`."""
    overshoot_km = along_km - np.clip(along_km, from_km, to_km)
    return np.asarray(np.hypot(overshoot_km, cross_km).round(DISTANCE_KM_DECIMALS))


def compute_passing_minute(path: TimedPath, along_track_km: float) -> int:
    return round(float(path.compute_minutes_at(along_track_km)))


def compute_passing_period(path: TimedPath, ranges_km: Iterable[Range]) -> PassingPeriod:
    """Return when the aircraft is in `ranges_km`, which may overlap and must not be empty."""
    minute_ranges = [
        (compute_passing_minute(path, from_km), compute_passing_minute(path, to_km))
        for from_km, to_km in merge_ranges(ranges_km)
    ]
    return PassingPeriod(
        start_min=minute_ranges[0][0],
        end_min=minute_ranges[-1][1],
        duration_minutes=max(1, sum(end - start for start, end in minute_ranges)),
    )
