import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from lullwing.weather.atmosphere import convert_pressure_to_altitude_ft


@pytest.mark.parametrize(
    ("pressure_pa", "expected_ft"),
    [(101_325, 0), (85_000, 4781), (50_000, 18_289), (25_000, 33_999), (10_000, 53_083)],
)
def test_pressure_altitude_matches_the_icao_table(pressure_pa, expected_ft):
    assert convert_pressure_to_altitude_ft(pressure_pa) == pytest.approx(expected_ft, abs=1)


@given(st.floats(7000, 107_000))
def test_pressure_altitude_falls_as_pressure_rises(pressure_pa):
    higher_ft, lower_ft = convert_pressure_to_altitude_ft([pressure_pa, pressure_pa + 1])

    assert 0 < higher_ft - lower_ft < 3


def test_missing_pressure_stays_missing():
    assert np.isnan(convert_pressure_to_altitude_ft([np.nan, 50_000])).tolist() == [True, False]
