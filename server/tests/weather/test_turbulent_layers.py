from dataclasses import replace

import numpy as np
import pytest

from lullwing.weather.turbulent_layers import compute_convective_layer, compute_thermal_layer
from tests.support.model_runs import get_synthetic_step
from tests.support.synthetic_weather import (
    DESERT,
    STORM,
    build_grid,
    build_point_grid,
    get_grid_index,
)

IS_STORM = build_point_grid(STORM, 1) > 0


@pytest.mark.parametrize(
    ("rain_mm_per_hour", "expected_edr"),
    [(0, 0.15), (1, 0.15), (2, 0.22), (4, 0.35), (6, 0.40), (8, 0.45), (30, 0.45)],
)
def test_convective_edr_follows_the_rain_rate_inside_cells(rain_mm_per_hour, expected_edr):
    rain = build_grid(rain_mm_per_hour / 3600)
    step = replace(get_synthetic_step(), convective_rain_mm_per_second=rain)

    edr = compute_convective_layer(step, IS_STORM).edr

    np.testing.assert_allclose(edr, IS_STORM * expected_edr, atol=1e-6)


def test_convective_layer_runs_from_the_base_to_50_hpa_above_the_top():
    layer = compute_convective_layer(get_synthetic_step(), IS_STORM)

    assert layer.base_ft[IS_STORM] == pytest.approx([3243], abs=1)
    assert layer.top_ft[IS_STORM] == pytest.approx([44_647], abs=1)


def test_cell_without_a_convective_cloud_runs_from_the_ground_to_350_hpa():
    missing = build_grid(np.nan)
    step = replace(get_synthetic_step(), convective_base_pa=missing, convective_top_pa=missing)

    layer = compute_convective_layer(step, IS_STORM)

    assert layer.base_ft[IS_STORM] == pytest.approx([0], abs=1)
    assert layer.top_ft[IS_STORM] == pytest.approx([26_631], abs=1)


def test_thermal_edr_follows_the_buoyancy_flux_over_land_only():
    buoyancy_flux = 9.81 * 400 / (1.225 * 1005 * 288.15)

    edr = compute_thermal_layer(get_synthetic_step()).edr

    np.testing.assert_allclose(edr, build_point_grid(DESERT, np.cbrt(buoyancy_flux / 2)), rtol=1e-3)


def test_thermal_layer_ends_at_the_top_of_the_boundary_layer():
    top_ft = compute_thermal_layer(get_synthetic_step()).top_ft

    assert top_ft[get_grid_index(DESERT)] == pytest.approx(6562, abs=1)


def test_cooling_ground_has_no_thermals():
    step = replace(get_synthetic_step(), heat_flux_w_per_m2=build_grid(-30))

    assert not compute_thermal_layer(step).edr.any()
