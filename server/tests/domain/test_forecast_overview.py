import pytest

from lullwing.domain.forecast import IntensityBand
from lullwing.domain.forecast_overview import summarize_forecast
from lullwing.domain.intensity import CAUSES
from tests.support.forecast_builders import LIGHT, UNCOVERED, build_stub_forecast


def test_bands_merge_causes_and_keep_gaps():
    overview = summarize_forecast(build_stub_forecast(UNCOVERED, LIGHT, causes=CAUSES))

    assert overview.bands == [IntensityBand(150, None), IntensityBand(150, "light")]


@pytest.mark.parametrize(
    ("storm_coverage", "distances_km", "expected"),
    [
        ((0, 1), [], 0),
        ((0, 1), [9, 50], 2),
        (None, [], None),
        ((0, 0.7), [], None),
        ((0, 0.7), [9], 1),
    ],
)
def test_storm_count_is_zero_only_with_full_coverage(storm_coverage, distances_km, expected):
    forecast = build_stub_forecast(storm_coverage=storm_coverage, storm_distances_km=distances_km)

    assert summarize_forecast(forecast).storm_count == expected
