import pytest

from tests.support.forecast_builders import (
    LIGHT,
    MODERATE,
    ROUGH,
    SMOOTH,
    UNCOVERED,
    build_stub_forecast,
)


def test_first_forecast_has_no_change_text():
    assert build_stub_forecast(MODERATE).change_text is None


@pytest.mark.parametrize("edr", [[SMOOTH], [SMOOTH, MODERATE], [LIGHT, UNCOVERED], [UNCOVERED]])
def test_equal_forecast_has_no_change_text(edr):
    assert build_stub_forecast(*edr, previous=build_stub_forecast(*edr)).change_text is None


def test_change_under_5_minutes_is_not_reported():
    previous = build_stub_forecast(*[SMOOTH] * 40, *[LIGHT] * 43)

    assert build_stub_forecast(*[SMOOTH] * 41, *[LIGHT] * 42, previous=previous).change_text is None


@pytest.mark.parametrize(
    ("previous_edr", "edr", "expected"),
    [
        ([LIGHT], [MODERATE], "the outlook has gone from light to moderate"),
        ([MODERATE], [SMOOTH], "the outlook has eased from moderate to smooth"),
        ([SMOOTH, ROUGH], [SMOOTH, UNCOVERED], "less of the flight is covered"),
        ([SMOOTH], [ROUGH, UNCOVERED], "the outlook has gone from smooth to rough"),
        ([UNCOVERED], [SMOOTH], "more of the flight is covered"),
        ([SMOOTH, LIGHT], [LIGHT], "we expect about 2 hours 30 minutes more of light bumps"),
        (
            [LIGHT, SMOOTH],
            [SMOOTH, LIGHT],
            "the main bumpy patch comes about 2 hours 30 minutes later",
        ),
    ],
)
def test_change_in_bumps(previous_edr, edr, expected):
    forecast = build_stub_forecast(*edr, previous=build_stub_forecast(*previous_edr))

    assert forecast.change_text == f"Since the last forecast, {expected}."


@pytest.mark.parametrize(
    ("previous_km", "distances_km", "expected"),
    [
        ([], [50, 60], "two new storms are near your route"),
        ([50], [], "one storm is no longer near your route"),
        ([50], [10], "a storm is now expected close by; pilots route around storms"),
        ([10], [50], "the closest storm is farther from your route"),
    ],
)
def test_change_in_storms(previous_km, distances_km, expected):
    previous = build_stub_forecast(storm_distances_km=previous_km)

    forecast = build_stub_forecast(storm_distances_km=distances_km, previous=previous)

    assert forecast.change_text == f"Since the last forecast, {expected}."


@pytest.mark.parametrize(
    ("storm_coverage", "expected"),
    [
        (None, "Since the last forecast, storm information is no longer available."),
        ((0, 0.2), None),
    ],
)
def test_lost_storm_coverage_does_not_read_as_fewer_storms(storm_coverage, expected):
    previous = build_stub_forecast(storm_distances_km=[50])

    forecast = build_stub_forecast(storm_coverage=storm_coverage, previous=previous)

    assert forecast.change_text == expected
