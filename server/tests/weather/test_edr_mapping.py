import math

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from lullwing.weather.edr_mapping import (
    LogMoments,
    calibrate_to_edr,
    compute_fit_weights,
    fit_log_moments,
    map_to_edr,
)


def test_mapping_is_log_normal():
    edr = map_to_edr(np.exp([-16.0, -14.0]), LogMoments(mean=-16, standard_deviation=2))

    assert np.log(edr) == pytest.approx([-2.953, -2.953 + 0.602])


def test_zero_diagnostic_maps_to_zero():
    assert map_to_edr(np.zeros(1), LogMoments(-16, 1)).tolist() == [0]


def test_fit_is_weighted_and_ignores_zeros():
    moments = fit_log_moments(np.array([1, math.exp(4), 0, 99]), np.array([3, 1, 5, 0]))

    assert (moments.mean, moments.standard_deviation) == pytest.approx((1, math.sqrt(3)))


def test_weights_are_areas_above_ground_within_85_degrees():
    is_above_ground = np.tile([True, False], (181, 1))

    weights = compute_fit_weights(is_above_ground)

    assert weights[[4, 5, 30, 90, 176], 0] == pytest.approx([0, 0.0872, 0.5, 1, 0], abs=1e-4)
    assert not weights[:, 1].any()


def test_uniform_diagnostic_is_smooth():
    assert calibrate_to_edr(np.full(9, 1e-7), np.ones(9)).max() < 0.1


@given(st.floats(-25, 5), st.floats(0.3, 3))
def test_calibration_gives_the_climatological_moments(mean, standard_deviation):
    diagnostic = np.random.default_rng(0).lognormal(mean, standard_deviation, 200)

    log_edr = np.log(calibrate_to_edr(diagnostic, np.ones(200)))

    assert (log_edr.mean(), log_edr.std()) == pytest.approx((-2.953, 0.602))
