"""Merges the samples of a path into spans that tile the flight in whole minutes."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import groupby

import numpy as np

from lullwing.domain.intensity import CAUSES, Cause, Intensity, classify_edr
from lullwing.domain.path import TimedPath
from lullwing.domain.weather_records import EdrGrid

JET_STREAM_MIN_WIND_MS = 30.0
# Near 500 hPa. Shear below it comes from fronts and the ground, even under a jet stream.
JET_STREAM_MIN_ALTITUDE_FT = 18_000

# When samples share a minute, the last in this order is kept, so unknown is never smooth.
INTENSITY_PRECEDENCE = (
    Intensity.SMOOTH,
    None,
    Intensity.LIGHT,
    Intensity.MODERATE,
    Intensity.ROUGH,
)


@dataclass(frozen=True, slots=True)
class Sample:
    """The turbulence at one sample. An uncovered sample has no intensity."""

    intensity: Intensity | None
    cause: Cause | None = None
    has_jet_wind: bool = False


@dataclass(frozen=True)
class SampleSpan:
    """Adjacent samples with one intensity and cause. Its edges lie halfway to its neighbors."""

    intensity: Intensity | None
    cause: Cause | None
    has_jet_wind: bool
    sample_indices: range
    start_min: int
    end_min: int
    from_km: int
    to_km: int


def classify_samples(path: TimedPath, grid: EdrGrid) -> list[Sample]:
    jet_wind_mask = (grid.max_wind_aloft_ms >= JET_STREAM_MIN_WIND_MS) & (
        path.samples.altitude_ft >= JET_STREAM_MIN_ALTITUDE_FT
    )
    return [
        Sample(intensity)
        if intensity in (None, Intensity.SMOOTH)
        else Sample(intensity, CAUSES[cause_index], has_jet_wind)
        for intensity, cause_index, has_jet_wind in zip(
            map(classify_edr, grid.edr.tolist()),
            grid.cause_indices.tolist(),
            jet_wind_mask.tolist(),
            strict=True,
        )
    ]


def merge_adjacent_samples(path: TimedPath, samples: Sequence[Sample]) -> list[SampleSpan]:
    """Return spans of at least one minute each, from takeoff to landing."""
    if len(_find_index_ranges(samples)) > round(path.airborne_minutes):
        samples = _limit_to_one_value_per_minute(path, samples)
    index_ranges = _find_index_ranges(samples)
    starts = np.array([indices.start for indices in index_ranges[1:]], dtype=int)
    midpoints_km = (path.sample_distances_km[starts - 1] + path.sample_distances_km[starts]) / 2
    edges_km = np.concatenate([[0], midpoints_km, [path.distance_km]])
    edge_minutes = _round_edge_minutes(path.compute_minutes_at(edges_km).tolist())
    return [
        SampleSpan(
            intensity=samples[indices.start].intensity,
            cause=samples[indices.start].cause,
            has_jet_wind=any(samples[index].has_jet_wind for index in indices),
            sample_indices=indices,
            start_min=edge_minutes[span_index],
            end_min=edge_minutes[span_index + 1],
            from_km=round(edges_km[span_index]),
            to_km=round(edges_km[span_index + 1]),
        )
        for span_index, indices in enumerate(index_ranges)
    ]


def _find_index_ranges(samples: Sequence[Sample]) -> list[range]:
    index_ranges, start = [], 0
    for _, equal_samples in groupby(samples, key=lambda sample: (sample.intensity, sample.cause)):
        stop = start + len(list(equal_samples))
        index_ranges.append(range(start, stop))
        start = stop
    return index_ranges


def _limit_to_one_value_per_minute(path: TimedPath, samples: Sequence[Sample]) -> list[Sample]:
    """Coarsen `samples`, for entered times that are far too short for the distance."""
    minutes = np.minimum(path.sample_minutes.astype(int), round(path.airborne_minutes) - 1).tolist()
    by_precedence = sorted(
        zip(minutes, samples, strict=True),
        key=lambda pair: INTENSITY_PRECEDENCE.index(pair[1].intensity),
    )
    sample_by_minute = dict(by_precedence)
    return [sample_by_minute[minute] for minute in minutes]


def _round_edge_minutes(edge_minutes: Sequence[float]) -> list[int]:
    """Round `edge_minutes`, moving the inner edges until they are at least one minute apart."""
    rounded = [round(minute) for minute in edge_minutes]
    inner_indices = range(1, len(rounded) - 1)
    for index in inner_indices:
        rounded[index] = max(rounded[index], rounded[index - 1] + 1)
    for index in reversed(inner_indices):
        rounded[index] = min(rounded[index], rounded[index + 1] - 1)
    return rounded
