"""One sentence on what changed between two forecasts of a flight."""

from lullwing.domain.forecast import Forecast
from lullwing.domain.forecast_summary import NOUN_BY_INTENSITY
from lullwing.domain.intensity import Intensity, get_intensity_rank
from lullwing.domain.phrases import spell_count, spell_duration
from lullwing.domain.segments import find_patches, sum_intensity_minutes, sum_minutes
from lullwing.domain.storm_records import STORM_ROUTING_RADIUS_KM

MIN_DURATION_CHANGE_MINUTES = 5
MIN_TIMING_CHANGE_MINUTES = 15


def describe_change(previous: Forecast, current: Forecast) -> str | None:
    """Name the main change in the bumps and in the storms, or return None when there is none."""
    clauses = [_describe_bump_change(previous, current), _describe_storm_change(previous, current)]
    text = ", and ".join(filter(None, clauses))
    return f"Since the last forecast, {text}." if text else None


def _describe_bump_change(previous: Forecast, current: Forecast) -> str | None:
    """Lost coverage precedes any easing, which it would otherwise be mistaken for."""
    before, after = previous.overall, current.overall
    added_gap_minutes = sum_minutes(current.coverage_gaps) - sum_minutes(previous.coverage_gaps)
    coverage_text = f"{'less' if added_gap_minutes > 0 else 'more'} of the flight is covered"
    if before is None or after is None:
        return None if before is after else coverage_text
    if get_intensity_rank(after) > get_intensity_rank(before):
        return f"the outlook has gone from {before} to {after}"
    if added_gap_minutes > 0:
        return coverage_text
    if after is not before:
        return f"the outlook has eased from {before} to {after}"
    if added_gap_minutes <= -MIN_DURATION_CHANGE_MINUTES:
        return coverage_text
    if after is Intensity.SMOOTH:
        return None
    return _describe_duration_change(previous, current) or _describe_timing_change(
        previous, current, after
    )


def _describe_duration_change(previous: Forecast, current: Forecast) -> str | None:
    for intensity, noun in reversed(NOUN_BY_INTENSITY.items()):
        before_minutes = sum_intensity_minutes(previous.segments, intensity)
        added_minutes = sum_intensity_minutes(current.segments, intensity) - before_minutes
        if abs(added_minutes) >= MIN_DURATION_CHANGE_MINUTES:
            direction = "more" if added_minutes > 0 else "less"
            return f"we expect about {spell_duration(abs(added_minutes))} {direction} of {noun}"
    return None


def _describe_timing_change(
    previous: Forecast, current: Forecast, overall: Intensity
) -> str | None:
    before_min, after_min = (
        max(find_patches(forecast.segments, overall), key=sum_minutes)[0].start_min
        for forecast in (previous, current)
    )
    shift_minutes = abs(after_min - before_min)
    if shift_minutes < MIN_TIMING_CHANGE_MINUTES:
        return None
    direction = "later" if after_min > before_min else "earlier"
    return f"the main bumpy patch comes about {spell_duration(shift_minutes)} {direction}"


def _describe_storm_change(previous: Forecast, current: Forecast) -> str | None:
    if current.storms is None:
        return None if previous.storms is None else "storm information is no longer available"
    if previous.storms is None:
        return "storm information has become available"
    was_close, is_close = (
        any(storm.min_distance_km < STORM_ROUTING_RADIUS_KM for storm in storms)
        for storms in (previous.storms, current.storms)
    )
    added_count = len(current.storms) - len(previous.storms)
    if is_close and not was_close:
        return "a storm is now expected close by; pilots route around storms"
    if added_count > 0:
        return f"{spell_count(added_count, 'new storm is', 'new storms are')} near your route"
    if current.is_storm_coverage_partial:
        return None
    if added_count < 0:
        subject = spell_count(-added_count, "storm is", "storms are")
        return f"{subject} no longer near your route"
    return "the closest storm is farther from your route" if was_close and not is_close else None
