"""The headline and the summary. They hold minutes and names, never distances."""

from collections.abc import Sequence

from lullwing.domain.forecast import CoverageGap, Segment
from lullwing.domain.intensity import Intensity
from lullwing.domain.phrases import spell_count, spell_duration
from lullwing.domain.segment_wording import convert_location_to_clause
from lullwing.domain.segments import (
    find_overall_intensity,
    find_patches,
    sum_intensity_minutes,
    sum_minutes,
)
from lullwing.domain.storm_records import (
    STORM_ON_ROUTE_RADIUS_KM,
    STORM_ROUTING_RADIUS_KM,
    StormProximity,
)

MAX_SHORT_PATCH_MINUTES = 20
MAX_COUNTED_LIGHT_PATCHES = 4

# The least smooth share of the covered minutes, the headline, and the headline when there are gaps.
HEADLINES_BY_SMOOTH_SHARE = (
    (1.0, "Looking smooth all the way", "Smooth where we have a forecast"),
    (0.9, "Smooth nearly all the way", "Mostly smooth where we have a forecast"),
    (0.6, "Smooth for most of the way", "Mostly smooth where we have a forecast"),
    (0.45, "Smooth for about half the way", "Partly smooth where we have a forecast"),
    (0.2, "Smooth for part of the way", "Partly smooth where we have a forecast"),
    (0.0, "Smooth for a small part of the way", "Mostly bumpy where we have a forecast"),
)

NOUN_BY_INTENSITY = {
    Intensity.LIGHT: "light bumps",
    Intensity.MODERATE: "moderate bumps",
    Intensity.ROUGH: "rough air",
}


def write_headline(segments: Sequence[Segment], gaps: Sequence[CoverageGap]) -> str:
    """State the smooth share of the flight, and any rough air."""
    overall = find_overall_intensity(segments)
    if overall is None:
        return "We don’t have a forecast for this flight"
    smooth_share = sum_intensity_minutes(segments, Intensity.SMOOTH) / sum_minutes(segments)
    if smooth_share > 0:
        headline = next(
            partial_text if gaps else text
            for min_share, text, partial_text in HEADLINES_BY_SMOOTH_SHARE
            if smooth_share >= min_share
        )
    else:
        extent = "where we have a forecast" if gaps else "all the way"
        if all(segment.intensity is overall for segment in segments):
            return f"{NOUN_BY_INTENSITY[overall].capitalize()} {extent}"
        headline = f"Some bumps {extent}"
    if rough_count := len(find_patches(segments, Intensity.ROUGH)):
        return f"{headline}, with {spell_count(rough_count, 'rough patch', 'rough patches')}"
    return headline


def write_summary(
    segments: Sequence[Segment],
    gaps: Sequence[CoverageGap],
    storms: Sequence[StormProximity] | None,
    is_storm_coverage_partial: bool,
) -> str:
    sentences = [
        f"{write_headline(segments, gaps)}.",
        _describe_bumps(segments),
        _describe_gaps(gaps, airborne_minutes=sum_minutes([*segments, *gaps])),
        _describe_storms(storms),
        "Storm information covers only part of the flight." if is_storm_coverage_partial else None,
    ]
    return " ".join(filter(None, sentences))


def _describe_bumps(segments: Sequence[Segment]) -> str | None:
    overall = find_overall_intensity(segments)
    if overall is None:
        return None
    if overall is Intensity.SMOOTH:
        return "A few small bumps are normal on any flight."
    patches = find_patches(segments, overall)
    strongest_text = _describe_strongest_patches(patches)
    light_patches = find_patches(segments, Intensity.LIGHT)
    if overall is Intensity.ROUGH:
        return f"{strongest_text}. {_describe_rough_context(segments)}"
    if overall is Intensity.LIGHT or not light_patches:
        return f"{strongest_text}."
    if len(patches) > 1:
        return f"{strongest_text}. Other bumps should be light."
    return f"{strongest_text}, and {_describe_light_patches(light_patches)}."


def _describe_strongest_patches(patches: Sequence[Sequence[Segment]]) -> str:
    longest_patch = max(patches, key=sum_minutes)
    duration = spell_duration(sum(map(sum_minutes, patches)))
    opening = f"Expect about {duration} of {NOUN_BY_INTENSITY[longest_patch[0].intensity]}"
    location = _describe_patch_location(longest_patch)
    if len(patches) == 1:
        return f"{opening} {location}" if len(longest_patch) == 1 else f"{opening}, {location}"
    patch_count = spell_count(len(patches), "patch", "patches")
    comparison = "longer" if len(patches) == 2 else "longest"
    return f"{opening} in {patch_count}, the {comparison} one {location}"


def _describe_patch_location(patch: Sequence[Segment]) -> str:
    """Return the location of the longest segment, qualified when `patch` has others."""
    longest = max(patch, key=lambda segment: sum_minutes([segment]))
    location = convert_location_to_clause(longest.location_text)
    if len(patch) == 1:
        return location
    is_majority = 2 * sum_minutes([longest]) > sum_minutes(patch)
    return f"{'mostly' if is_majority else 'partly'} {location}"


def _describe_light_patches(patches: Sequence[Sequence[Segment]]) -> str:
    if len(patches) > MAX_COUNTED_LIGHT_PATCHES:
        return "light bumps on and off"
    is_short = max(map(sum_minutes, patches)) <= MAX_SHORT_PATCH_MINUTES
    noun = "short light patch" if is_short else "light patch"
    return spell_count(len(patches), noun, f"{noun}es")


def _describe_rough_context(segments: Sequence[Segment]) -> str:
    crew_text = "Crews usually look for calmer air and keep the seat belt sign on."
    if sum_intensity_minutes(segments, Intensity.MODERATE):
        return f"There are some moderate bumps too. {crew_text}"
    if sum_intensity_minutes(segments, Intensity.LIGHT):
        return f"Other bumps should be light. {crew_text}"
    return crew_text


def _describe_gaps(gaps: Sequence[CoverageGap], airborne_minutes: int) -> str | None:
    if not gaps:
        return None
    if sum_minutes(gaps) == airborne_minutes:
        return "The latest weather model does not cover the hours when you fly."
    parts = " or ".join(_describe_gap(gap, airborne_minutes) for gap in gaps)
    return f"We have no forecast for {parts}."


def _describe_gap(gap: CoverageGap, airborne_minutes: int) -> str:
    duration = spell_duration(sum_minutes([gap]))
    if gap.start_min > 0 and gap.end_min < airborne_minutes:
        return f"{duration} starting {spell_duration(gap.start_min)} after takeoff"
    position = "first" if gap.start_min == 0 else "last"
    is_one_unit = duration in ("1 minute", "1 hour")
    return f"the {position} {duration.removeprefix('1 ') if is_one_unit else duration}"


def _describe_storms(storms: Sequence[StormProximity] | None) -> str | None:
    """Say nothing for an empty list: an advisory can report storms that the model lacks."""
    if storms is None:
        return "Storm information is not available."
    if not storms:
        return None
    close_km = [
        storm.min_distance_km for storm in storms if storm.min_distance_km < STORM_ROUTING_RADIUS_KM
    ]
    subject = spell_count(len(close_km or storms), "storm is", "storms are").capitalize()
    if not close_km:
        return f"{subject} forecast near your route."
    if max(close_km) < STORM_ON_ROUTE_RADIUS_KM:
        position = "on the direct route"
    elif min(close_km) < STORM_ON_ROUTE_RADIUS_KM:
        position = "on or close to the direct route"
    else:
        position = "close by"
    return f"{subject} forecast {position}; pilots route around storms."
