import math

import pytest

from lullwing.domain.map_track import classify_clouds


@pytest.mark.parametrize(
    ("layer_percents", "altitude_ft", "expected"),
    [
        ((49, 49, 49), 37_000, "few"),
        ((50, 0, 0), 11_999, "around"),
        ((50, 0, 0), 12_000, "below"),
        ((0, 0, 50), 26_499, "above"),
        ((0, 0, 50), 26_500, "around"),
        ((90, 0, 90), 20_000, "below"),
        ((0, math.nan, 0), 37_000, None),
    ],
)
def test_clouds_are_classified_from_the_aircraft(layer_percents, altitude_ft, expected):
    assert classify_clouds(layer_percents, altitude_ft) == expected
