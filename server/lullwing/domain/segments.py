"""The segments and coverage gaps of a flight, and totals over them."""

from collections.abc import Iterable, Sequence

from lullwing.domain.forecast import CoverageGap, Segment
from lullwing.domain.intensity import Intensity, get_intensity_rank
from lullwing.domain.path import TimedPath
from lullwing.domain.sample_spans import Sample, merge_adjacent_samples
from lullwing.domain.segment_wording import (
    FEEL_TEXTS,
    Gazetteer,
    describe_cause,
    describe_span_location,
)


def build_segments(
    path: TimedPath, samples: Sequence[Sample], gazetteer: Gazetteer
) -> tuple[list[Segment], list[CoverageGap]]:
    """Return the segments and the gaps, which together tile the flight."""
    spans = merge_adjacent_samples(path, samples)
    segments = [
        Segment(
            start_min=span.start_min,
            end_min=span.end_min,
            from_km=span.from_km,
            to_km=span.to_km,
            intensity=span.intensity,
            cause=span.cause,
            cause_text=describe_cause(span),
            feel_text=FEEL_TEXTS[span.intensity][span.cause],
            location_text=describe_span_location(path, span, gazetteer),
        )
        for span in spans
        if span.intensity
    ]
    gaps = [CoverageGap(span.start_min, span.end_min) for span in spans if not span.intensity]
    return segments, gaps


def find_overall_intensity(segments: Iterable[Segment]) -> Intensity | None:
    intensities = {segment.intensity for segment in segments}
    return max(intensities, key=get_intensity_rank) if intensities else None


def sum_minutes(periods: Iterable[Segment | CoverageGap]) -> int:
    return sum(period.end_min - period.start_min for period in periods)


def sum_intensity_minutes(segments: Iterable[Segment], intensity: Intensity | None) -> int:
    return sum_minutes(segment for segment in segments if segment.intensity is intensity)


def find_patches(segments: Iterable[Segment], intensity: Intensity) -> list[list[Segment]]:
    """Group the segments of `intensity` that touch, which differ only in their cause."""
    patches: list[list[Segment]] = []
    for segment in segments:
        if segment.intensity is not intensity:
            continue
        if patches and patches[-1][-1].end_min == segment.start_min:
            patches[-1].append(segment)
        else:
            patches.append([segment])
    return patches
