import numpy as np
import pytest

from lullwing.weather.derivatives import (
    ALL_ROWS,
    EARTH_RADIUS_M,
    SphericalDerivatives,
    VerticalDerivative,
    WindGradient,
)
from lullwing.weather.diagnostics import (
    BAND_ROW_COUNT,
    compute_band_diagnostics,
    compute_diagnostics,
    compute_ellrod_index,
    compute_frontogenesis,
    compute_inverse_richardson_number,
    compute_potential_temperature_k,
)
from lullwing.weather.model_step import UpperAir
from tests.support.synthetic_weather import (
    LAT,
    LEVEL_HEIGHTS_M,
    LON,
    build_grid,
    build_jet_stream,
    build_upper_air,
)

DERIVATIVES = SphericalDerivatives(len(LAT))


def test_eastward_derivative_wraps_around_longitude_0():
    derivative = DERIVATIVES.differentiate_eastward(build_grid(np.sin(np.radians(LON))))

    expected = np.cos(np.radians(LON[0]))
    np.testing.assert_allclose(derivative[LAT == 0] * EARTH_RADIUS_M, expected, atol=0.002)


def test_northward_derivative_of_the_distance_from_the_equator_is_1():
    distance_m = build_grid(np.radians(LAT) * EARTH_RADIUS_M)

    np.testing.assert_allclose(DERIVATIVES.differentiate_northward(distance_m), 1, rtol=1e-4)


def test_solid_body_rotation_has_no_deformation():
    lat, lon = np.radians(LAT), np.radians(LON)
    eastward_ms = build_grid(np.cos(lat) + np.sin(lat) * np.cos(lon))
    wind_gradient = DERIVATIVES.compute_wind_gradient(eastward_ms, build_grid(-np.sin(lon)))

    deformation = compute_ellrod_index(1, wind_gradient)

    assert deformation[np.abs(LAT) <= 60].max() * EARTH_RADIUS_M < 0.01


def test_vertical_derivative_is_exact_for_a_parabola_on_uneven_levels():
    height_m = np.array([0.0, 1, 4, 6])

    derivatives = [VerticalDerivative(height_m, i).differentiate(height_m**2) for i in (1, 2)]

    assert derivatives == pytest.approx([2, 8])


def test_vertical_derivative_is_one_sided_at_both_ends():
    height_m = np.array([0.0, 1, 4, 6])

    derivatives = [VerticalDerivative(height_m, i).differentiate(height_m**2) for i in (0, 3)]

    assert derivatives == pytest.approx([1, 10])


def test_ellrod_index_is_shear_times_total_deformation():
    assert compute_ellrod_index(2, WindGradient(du_dx=1, du_dy=1, dv_dx=3, dv_dy=-2)) == 10


@pytest.mark.parametrize(("stability", "expected"), [(4e-4, 0.25), (1e-6, 10), (-1e-4, 10)])
def test_richardson_number_has_a_floor(stability, expected):
    assert compute_inverse_richardson_number(0.01, stability) == pytest.approx(expected)


@pytest.mark.parametrize("stretching", [2, -2])
def test_frontogenesis_is_the_absolute_rate_of_change_of_the_gradient(stretching):
    wind_gradient = WindGradient(du_dx=stretching, du_dy=0, dv_dx=0, dv_dy=-stretching)

    assert compute_frontogenesis(0, 3, wind_gradient) == pytest.approx(6)


def test_calm_air_has_zero_diagnostics():
    assert not np.any(list(compute_diagnostics(build_upper_air())))


def test_diagnostics_are_finite_float32_from_pole_to_pole():
    diagnostics = np.array(list(compute_diagnostics(build_jet_stream())))

    assert diagnostics.dtype == np.float32
    assert np.isfinite(diagnostics).all()


def test_diagnostics_rotate_with_the_weather():
    upper_air = build_jet_stream()
    rotated_air = UpperAir(*(np.roll(grid, 7, axis=-1) for grid in vars(upper_air).values()))

    expected = np.roll(list(compute_diagnostics(upper_air)), 7, axis=-1)
    np.testing.assert_array_equal(list(compute_diagnostics(rotated_air)), expected)


def test_bands_give_the_values_of_the_whole_grid():
    noise = np.random.default_rng(0).normal(size=(4, 12, 2 * BAND_ROW_COUNT + 1, 8))
    upper_air = UpperAir(noise[0], noise[1], noise[2] + 250, noise[3] + LEVEL_HEIGHTS_M)
    theta_k = compute_potential_temperature_k(upper_air.temperature_k)

    expected = [compute_band_diagnostics(upper_air, theta_k, i, ALL_ROWS) for i in range(12)]

    np.testing.assert_array_equal(list(compute_diagnostics(upper_air)), expected)
