"""Where a segment is, how it feels and why."""

from typing import Protocol

from lullwing.domain.intensity import Cause, Intensity
from lullwing.domain.path import TimedPath
from lullwing.domain.sample_spans import SampleSpan

# A longer segment is not described by one point.
MAX_LOCAL_SEGMENT_KM = 400
# A long segment is "over" a region that holds all but this share of it at each end.
REGION_OVERHANG_SHARE = 0.2

JET_STREAM_TEXT = "the jet stream"
TEXT_BY_CAUSE = {
    Cause.JET_STREAM: "changing winds",
    Cause.MOUNTAIN_WAVE: "wind over mountains",
    Cause.CONVECTIVE: "nearby storms",
    Cause.THERMAL: "warm air rising",
}

ROUGH_CABIN_TEXT = (
    "You may feel the pull of your seat belt, and loose items can move. "
    "Crews usually pause service and take their seats."
)
FEEL_TEXTS: dict[Intensity, dict[Cause | None, str]] = {
    Intensity.SMOOTH: {None: "Steady and calm. Your drink should barely move."},
    Intensity.LIGHT: {
        Cause.JET_STREAM: "A soft, steady jiggle, like a train ride. Your drink may ripple.",
        Cause.MOUNTAIN_WAVE: "A slow, gentle sway, like a boat on a lake. Your drink may ripple.",
        Cause.CONVECTIVE: "Small, quick bumps. You may see ripples in your drink.",
        Cause.THERMAL: "A gentle jiggle, like a bus on a patched road.",
    },
    Intensity.MODERATE: {
        Cause.JET_STREAM: (
            "Steady bumps, like a gravel road. "
            "Drinks may slosh, and the seat belt sign will likely be on."
        ),
        Cause.MOUNTAIN_WAVE: (
            "Clear bumps that come in waves. "
            "Drinks may slosh, and the seat belt sign will likely be on."
        ),
        Cause.CONVECTIVE: (
            "Firm, uneven bumps. Drinks may slosh, and the seat belt sign will likely be on."
        ),
        Cause.THERMAL: (
            "Quick, firm bumps, like a bus on cobblestones. The seat belt sign will likely be on."
        ),
    },
    Intensity.ROUGH: {
        Cause.JET_STREAM: f"Strong, repeated bumps. {ROUGH_CABIN_TEXT}",
        Cause.MOUNTAIN_WAVE: f"Strong bumps that come in waves. {ROUGH_CABIN_TEXT}",
        Cause.CONVECTIVE: f"Strong, uneven bumps. {ROUGH_CABIN_TEXT}",
        Cause.THERMAL: f"Strong, quick bumps. {ROUGH_CABIN_TEXT}",
    },
}


class Gazetteer(Protocol):
    """Names for positions. A name includes its article: "the Alps"."""

    def describe_location(self, lat: float, lon: float) -> str: ...

    def get_region_name(self, lat: float, lon: float) -> str: ...

    def get_range_name(self, lat: float, lon: float) -> str | None: ...


def describe_cause(span: SampleSpan) -> str | None:
    if span.cause is Cause.JET_STREAM and span.has_jet_wind:
        return JET_STREAM_TEXT
    return TEXT_BY_CAUSE[span.cause] if span.cause else None


def describe_span_location(path: TimedPath, span: SampleSpan, gazetteer: Gazetteer) -> str:
    indices = span.sample_indices
    middle_index = indices[len(indices) // 2]
    if len(indices) == len(path.sample_minutes):
        return "from takeoff to landing"
    if span.cause is Cause.MOUNTAIN_WAVE:
        for index in sorted(indices, key=lambda index: abs(index - middle_index)):
            if range_name := gazetteer.get_range_name(*_get_position(path, index)):
                return f"over {range_name}"
    if span.to_km - span.from_km > MAX_LOCAL_SEGMENT_KM:
        return _describe_long_span(path, indices, gazetteer)
    middle_minute = (span.start_min + span.end_min) / 2
    _, top_of_climb_minute, top_of_descent_minute, _ = path.phase_minutes
    if middle_minute < top_of_climb_minute:
        return f"leaving {path.origin.city}"
    if middle_minute > top_of_descent_minute:
        return f"approaching {path.destination.city}"
    return gazetteer.describe_location(*_get_position(path, middle_index))


def convert_location_to_clause(location_text: str) -> str:
    """Reword `location_text` to follow a noun: "bumps approaching Boston" is ambiguous."""
    return location_text.replace("leaving ", "as you leave ").replace(
        "approaching ", "as you approach "
    )


def _describe_long_span(path: TimedPath, indices: range, gazetteer: Gazetteer) -> str:
    names = [gazetteer.get_region_name(*_get_position(path, index)) for index in indices]
    overhang_count = int(len(names) * REGION_OVERHANG_SHARE)
    start_name = path.origin.city if indices.start == 0 else names[0]
    end_name = path.destination.city if indices.stop == len(path.sample_minutes) else names[-1]
    if len(set(names[overhang_count:-overhang_count])) == 1 or start_name == end_name:
        return f"over {names[len(names) // 2]}"
    return f"from {start_name} to {end_name}"


def _get_position(path: TimedPath, sample_index: int) -> tuple[float, float]:
    return path.samples.lat.item(sample_index), path.samples.lon.item(sample_index)
