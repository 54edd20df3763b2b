"""A new model run holds nothing for the hours already flown, so they keep their values."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from lullwing.domain.flight_plan import compute_minutes_between
from lullwing.domain.forecast import Forecast, Segment
from lullwing.domain.path import TimedPath
from lullwing.domain.path_ranges import Range, merge_ranges
from lullwing.domain.sample_spans import Sample
from lullwing.domain.segment_wording import JET_STREAM_TEXT
from lullwing.domain.storm_records import StormProximity

# After a larger shift, the previous forecast describes other hours than those flown.
MAX_TAKEOFF_SHIFT_MINUTES = 60


@dataclass(frozen=True)
class FlownPart:
    """The first `minutes` of `path`, for which `previous` overrides a newer model run."""

    path: TimedPath
    previous: Forecast
    minutes: float

    def merge_samples(self, samples: Sequence[Sample]) -> list[Sample]:
        merged = list(samples)
        flown_km = self.path.sample_distances_km[self.path.sample_minutes <= self.minutes]
        for index, distance_km in enumerate(flown_km.tolist()):
            if segment := _find_segment_at(self.previous.segments, math.floor(distance_km)):
                has_jet_wind = segment.cause_text == JET_STREAM_TEXT
                merged[index] = Sample(segment.intensity, segment.cause, has_jet_wind)
        return merged

    def merge_terrain(self, terrain_ft: Sequence[int | None]) -> list[int | None]:
        pairs = zip(self.previous.profile.terrain_ft, terrain_ft, strict=True)
        return [previous_ft if new_ft is None else new_ft for previous_ft, new_ft in pairs]

    def merge_storms(self, storms: list[StormProximity] | None) -> list[StormProximity] | None:
        if self.previous.storms is None:
            return storms
        passed = [storm for storm in self.previous.storms if storm.end_min <= self.minutes]
        added = [
            storm
            for storm in storms or []
            if storm.end_min > self.minutes or self._is_in_previous_gap(storm)
        ]
        return sorted(passed + added, key=lambda storm: storm.at_min)

    def merge_storm_coverage(self, minute_ranges: list[Range]) -> list[Range]:
        if self.previous.storms is None or self.previous.is_storm_coverage_partial:
            return minute_ranges
        return merge_ranges([(0.0, min(self.minutes, self.path.airborne_minutes)), *minute_ranges])

    def _is_in_previous_gap(self, storm: StormProximity) -> bool:
        return any(
            gap.start_min <= storm.start_min and storm.end_min <= gap.end_min
            for gap in self.previous.coverage_gaps
        )


def find_flown_part(path: TimedPath, previous: Forecast, now: datetime) -> FlownPart | None:
    """Return None before takeoff. `previous` must be a forecast of the same route."""
    flown_minutes = compute_minutes_between(path.takeoff_at, now)
    shift_minutes = abs(compute_minutes_between(previous.takeoff_at, path.takeoff_at))
    if flown_minutes <= 0 or shift_minutes > MAX_TAKEOFF_SHIFT_MINUTES:
        return None
    return FlownPart(path, previous, flown_minutes)


def _find_segment_at(segments: Sequence[Segment], distance_km: int) -> Segment | None:
    matches = (segment for segment in segments if segment.from_km <= distance_km <= segment.to_km)
    return next(matches, None)
