import pytest

from lullwing.domain.intensity import Cause
from tests.support.forecast_builders import (
    LIGHT,
    ROUGH,
    SMOOTH,
    UNCOVERED,
    build_plan,
    build_stub_forecast,
)


def build_patch_segment(first_percent, last_percent, cause=Cause.JET_STREAM, route="SFO-JFK"):
    edr = [LIGHT if first_percent <= percent <= last_percent else SMOOTH for percent in range(100)]
    forecast = build_stub_forecast(*edr, causes=[cause], plan=build_plan(route))
    return next(segment for segment in forecast.segments if segment.cause)


def test_adjacent_samples_of_one_intensity_and_cause_merge():
    forecast = build_stub_forecast(0.05, 0.25, 0.25)

    assert [(segment.intensity, segment.cause) for segment in forecast.segments] == [
        ("smooth", None),
        ("moderate", "jetStream"),
    ]


def test_bumpy_samples_with_different_causes_do_not_merge():
    forecast = build_stub_forecast(LIGHT, causes=[Cause.THERMAL, Cause.CONVECTIVE])

    assert [segment.cause for segment in forecast.segments] == ["thermal", "convective"]


def test_smooth_samples_have_no_cause():
    [segment] = build_stub_forecast(SMOOTH, causes=[Cause.THERMAL, Cause.CONVECTIVE]).segments

    assert (segment.cause, segment.cause_text) == (None, None)


def test_segment_edge_lies_halfway_between_samples():
    first, second = build_stub_forecast(SMOOTH, LIGHT).segments

    assert first.to_km == second.from_km == 2075


def test_segments_do_not_merge_across_a_gap():
    forecast = build_stub_forecast(SMOOTH, UNCOVERED, SMOOTH)

    (first, second), [gap] = forecast.segments, forecast.coverage_gaps
    assert (gap.start_min, gap.end_min) == (first.end_min, second.start_min)


def test_flight_without_a_covered_sample_has_no_rating():
    forecast = build_stub_forecast(UNCOVERED)

    assert (forecast.overall, forecast.overall_minutes, forecast.segments) == (None, 0, [])


def test_one_sample_sets_the_overall_rating_with_its_own_duration():
    forecast = build_stub_forecast(*[LIGHT] * 40, ROUGH, *[SMOOTH] * 42)

    assert (forecast.overall, forecast.overall_minutes) == ("rough", 4)


@pytest.mark.parametrize(
    ("wind_ms", "expected"), [(30, "the jet stream"), (29.9, "changing winds")]
)
def test_jet_stream_is_named_only_with_a_wind_of_30_ms(wind_ms, expected):
    [segment] = build_stub_forecast(LIGHT, wind_ms=wind_ms).segments

    assert (segment.cause, segment.cause_text) == (Cause.JET_STREAM, expected)


@pytest.mark.parametrize(
    ("cruise_fl", "expected"), [(180, "the jet stream"), (179, "changing winds")]
)
def test_jet_stream_is_named_only_from_18000_ft(cruise_fl, expected):
    [segment] = build_stub_forecast(LIGHT, plan=build_plan(filed_cruise_fl=cruise_fl)).segments

    assert (segment.cause, segment.cause_text) == (Cause.JET_STREAM, expected)


@pytest.mark.parametrize(
    ("percents", "cause", "route", "expected"),
    [
        ((0, 1), Cause.THERMAL, "SFO-JFK", "leaving San Francisco"),
        ((98, 99), Cause.THERMAL, "SFO-JFK", "approaching New York"),
        ((30, 34), Cause.MOUNTAIN_WAVE, "SFO-JFK", "over the Rocky Mountains"),
        ((33, 36), Cause.JET_STREAM, "SFO-JFK", "over Wyoming"),
        ((44, 48), Cause.MOUNTAIN_WAVE, "SFO-JFK", "over Nebraska"),
        ((71, 71), Cause.JET_STREAM, "SFO-JFK", "near Chicago"),
        ((10, 48), Cause.JET_STREAM, "SFO-JFK", "from Nevada to Nebraska"),
        ((0, 48), Cause.JET_STREAM, "SFO-JFK", "from San Francisco to Nebraska"),
        ((55, 80), Cause.JET_STREAM, "JFK-LHR", "over the North Atlantic"),
        ((0, 99), Cause.JET_STREAM, "JFK-BOS", "from takeoff to landing"),
    ],
)
def test_location_text(percents, cause, route, expected):
    assert build_patch_segment(*percents, cause, route).location_text == expected
