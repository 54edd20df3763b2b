import json
import math

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from lullwing.domain.map_assembly import EDR_SCALE, compute_storm_radius_km
from lullwing.domain.map_grids import (
    UNKNOWN_CODE,
    build_edr_grid,
    compute_center_along_km,
    compute_half_extents_km,
    divide_phases,
    encode_values,
)
from lullwing.domain.path import build_timed_path
from tests.support.forecast_builders import build_plan

PATHS = st.builds(
    build_plan, st.sampled_from(["SEA-PDX", "KUL-SGN", "SFO-JFK", "JFK-HKG"]), st.integers(2, 1440)
).map(build_timed_path)


@pytest.mark.parametrize(
    ("distance_km", "spacing_km"), [(5, 10), (200, 10), (690, 30), (12_000, 50)]
)
def test_grid_spacing_grows_with_the_route(distance_km, spacing_km):
    assert build_edr_grid(distance_km).spacing_km == spacing_km


@given(st.floats(0, 0.56))
def test_code_names_the_interval_of_its_value(edr):
    level = EDR_SCALE.alphabet.index(encode_values(np.array([edr]), EDR_SCALE))

    assert (level + 0.5) * EDR_SCALE.step == pytest.approx(edr, abs=0.005001)


def test_values_beyond_the_scale_are_clamped_and_nan_is_unknown():
    codes = encode_values(np.array([-1, 9, np.nan]), EDR_SCALE)

    assert codes == EDR_SCALE.alphabet[0] + EDR_SCALE.alphabet[-1] + UNKNOWN_CODE


def test_codes_are_distinct_and_need_no_json_escape():
    codes = EDR_SCALE.alphabet + UNKNOWN_CODE

    assert len(json.dumps(codes)) == len(set(codes)) + 2


@given(PATHS)
def test_periods_cover_the_flight_and_none_is_empty(path):
    minutes = divide_phases(path, 7, 30)

    assert (minutes[0], minutes[-1]) == (0, path.airborne_minutes)
    assert np.diff(minutes).min() > 0


@given(PATHS, st.floats(0, 1))
def test_storm_radius_reaches_every_corner_of_the_frame(path, share):
    grid, at_min = build_edr_grid(path.distance_km), share * path.airborne_minutes
    half_along_km, half_cross_km = compute_half_extents_km(grid)

    offset_km = abs(
        compute_center_along_km(path, grid, at_min) - path.compute_distances_km_at(at_min)
    )

    assert offset_km < half_along_km / 2
    assert math.hypot(offset_km + half_along_km, half_cross_km) <= compute_storm_radius_km(path)
