from dataclasses import replace

import numpy as np
import pytest

from lullwing.weather.clear_air import (
    compute_clear_air_turbulence,
    compute_mountain_forcing,
    find_mountains,
)
from lullwing.weather.global_grid import PRESSURE_LEVELS_HPA
from tests.support.synthetic_weather import (
    MOUNTAIN,
    build_grid,
    build_ground,
    build_jet_stream,
    build_point_grid,
    build_upper_air,
    get_grid_index,
)


def test_calm_air_has_zero_edr():
    assert not compute_clear_air_turbulence(build_upper_air(), build_ground()).edr.any()


def test_mountain_waves_occur_only_over_mountains():
    ground = build_ground()

    has_wave = compute_clear_air_turbulence(build_jet_stream(), ground).is_mountain_wave.any(axis=0)

    assert has_wave[get_grid_index(MOUNTAIN)]
    assert not has_wave[ground.height_m == 0].any()


def test_flat_terrain_has_no_mountain_wave():
    ground = replace(build_ground(), height_m=build_grid(0))

    assert not compute_clear_air_turbulence(build_jet_stream(), ground).is_mountain_wave.any()


def test_levels_below_ground_repeat_the_lowest_level_above_it():
    edr = compute_clear_air_turbulence(build_jet_stream(), build_ground()).edr

    edr_925, edr_850, edr_700, edr_600 = edr[:4, *get_grid_index(MOUNTAIN)]
    assert edr_925 == edr_850 == edr_700 != edr_600


@pytest.mark.parametrize(
    ("height_m", "surrounding_height_m", "expected"),
    [(501, 0, True), (500, -100, False), (2000, 1500, False), (2001, 1500, True)],
)
def test_mountain_needs_height_and_relief_over_500_m(height_m, surrounding_height_m, expected):
    terrain_m = build_point_grid(MOUNTAIN, height_m, background=surrounding_height_m)

    assert find_mountains(terrain_m)[get_grid_index(MOUNTAIN)] == expected


@pytest.mark.parametrize(("level_hpa", "expected_wind_ms"), [(850, 4), (600, 40), (500, 4)])
def test_forcing_is_the_wind_within_1500_m_times_the_capped_height(level_hpa, expected_wind_ms):
    is_windy_level = np.reshape(PRESSURE_LEVELS_HPA, (-1, 1, 1)) == level_hpa
    upper_air = build_upper_air(eastward_wind_ms=40 * is_windy_level)
    ground = replace(build_ground(), eastward_wind_ms=build_grid(0))

    forcing = compute_mountain_forcing(upper_air, ground, build_point_grid(MOUNTAIN, 1) > 0)

    assert forcing.tolist() == [expected_wind_ms * 2750]
