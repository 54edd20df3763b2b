import pytest

from lullwing.domain.intensity import Cause
from lullwing.domain.phrases import spell_duration
from tests.support.forecast_builders import (
    LIGHT,
    MODERATE,
    ROUGH,
    SMOOTH,
    UNCOVERED,
    build_stub_forecast,
)


@pytest.mark.parametrize(
    ("edr", "expected"),
    [
        ([SMOOTH], "Looking smooth all the way"),
        ([SMOOTH] * 19 + [LIGHT], "Smooth nearly all the way"),
        ([SMOOTH, SMOOTH, MODERATE], "Smooth for most of the way"),
        ([SMOOTH, LIGHT], "Smooth for about half the way"),
        ([SMOOTH, LIGHT, LIGHT], "Smooth for part of the way"),
        ([SMOOTH] + [LIGHT] * 9, "Smooth for a small part of the way"),
        ([LIGHT], "Light bumps all the way"),
        ([LIGHT, MODERATE], "Some bumps all the way"),
        ([ROUGH], "Rough air all the way"),
        ([SMOOTH] * 19 + [ROUGH], "Smooth nearly all the way, with one rough patch"),
        ([ROUGH, LIGHT, ROUGH], "Some bumps all the way, with two rough patches"),
        ([SMOOTH, UNCOVERED], "Smooth where we have a forecast"),
        ([SMOOTH, LIGHT, UNCOVERED], "Partly smooth where we have a forecast"),
        ([LIGHT, UNCOVERED], "Light bumps where we have a forecast"),
        ([UNCOVERED], "We don’t have a forecast for this flight"),
    ],
)
def test_headline_states_the_true_smooth_share(edr, expected):
    assert build_stub_forecast(*edr).headline == expected


@pytest.mark.parametrize(
    ("edr", "expected"),
    [
        ([LIGHT] + [SMOOTH] * 49, "about 7 minutes of light bumps as you leave San Francisco."),
        ([SMOOTH] * 49 + [LIGHT], "of light bumps as you approach New York."),
        ([LIGHT, SMOOTH] * 3, "of light bumps in three patches, the longest one "),
        ([LIGHT, MODERATE, SMOOTH], ", and one light patch."),
        ([LIGHT, MODERATE, LIGHT] + [SMOOTH] * 47, ", and two short light patches."),
        ([MODERATE] + [LIGHT, SMOOTH] * 5, ", and light bumps on and off."),
        ([MODERATE, LIGHT, MODERATE], "Other bumps should be light."),
        ([ROUGH, MODERATE, LIGHT], "There are some moderate bumps too. Crews usually"),
    ],
)
def test_summary_describes_the_bumps(edr, expected):
    assert expected in build_stub_forecast(*edr).summary


def test_patch_with_several_causes_has_a_qualified_location():
    causes = [Cause.MOUNTAIN_WAVE, Cause.MOUNTAIN_WAVE, Cause.JET_STREAM]

    summary = build_stub_forecast(LIGHT, causes=causes).summary

    assert summary.endswith("of light bumps, mostly over the Rocky Mountains.")


@pytest.mark.parametrize(
    ("edr", "expected"),
    [
        ([UNCOVERED, SMOOTH], "the first 2 hours 30 minutes"),
        ([SMOOTH, UNCOVERED], "the last 2 hours 30 minutes"),
        ([SMOOTH] * 9 + [UNCOVERED] * 2, "the last hour"),
        ([SMOOTH, UNCOVERED, SMOOTH], "1 hour 35 minutes starting 1 hour 40 minutes after takeoff"),
    ],
)
def test_summary_names_the_part_without_a_forecast(edr, expected):
    assert f"We have no forecast for {expected}." in build_stub_forecast(*edr).summary


@pytest.mark.parametrize(
    ("distances_km", "expected"),
    [
        ([20.1], "One storm is forecast near your route."),
        ([40, 99], "Two storms are forecast near your route."),
        ([19.9, 60], "One storm is forecast close by; pilots route around storms."),
        ([4.9], "One storm is forecast on the direct route; pilots route around storms."),
        ([0, 5.1], "on or close to the direct route; pilots route around storms."),
    ],
)
def test_smooth_summary_mentions_its_storms(distances_km, expected):
    assert build_stub_forecast(storm_distances_km=distances_km).summary.endswith(expected)


@pytest.mark.parametrize(
    ("storm_coverage", "expected"),
    [
        (None, "Storm information is not available."),
        ((0, 0.5), "Storm information covers only part of the flight."),
    ],
)
def test_summary_says_when_storms_are_unknown(storm_coverage, expected):
    assert build_stub_forecast(storm_coverage=storm_coverage).summary.endswith(expected)


@pytest.mark.parametrize(
    ("minutes", "expected"),
    [
        (1, "1 minute"),
        (59, "59 minutes"),
        (62, "1 hour"),
        (83, "1 hour 25 minutes"),
        (118, "2 hours"),
    ],
)
def test_duration_spelling(minutes, expected):
    assert spell_duration(minutes) == expected
