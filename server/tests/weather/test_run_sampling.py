from dataclasses import asdict, replace
from datetime import timedelta

import numpy as np
import pytest
from hypothesis import example, given
from hypothesis import strategies as st
from scipy.interpolate import interpn

from lullwing.domain.geodesy import Position
from lullwing.domain.intensity import CAUSES, Cause
from lullwing.domain.path import SamplePoints
from lullwing.reference.airports import get_airport
from lullwing.weather.derived_run import DerivedRun
from lullwing.weather.interpolation import LEVEL_ALTITUDES_FT
from lullwing.weather.run_format import EDR_QUANTIZATION, RunField
from lullwing.weather.run_sampling import (
    sample_airport_weather,
    sample_edr_grid,
    sample_point_weather,
)
from lullwing.weather.step_derivation import derive_step
from tests.support.model_runs import RUN_AT, get_synthetic_step, write_derived_run
from tests.support.synthetic_weather import (
    DESERT,
    JET_STREAM_LAT,
    LAT,
    LON,
    MOUNTAIN,
    STORM,
    build_upper_air,
    get_grid_index,
)

JET_STREAM = Position(JET_STREAM_LAT, -30)
WINDY_HOUR = 3
CALM_HOUR = 6


@pytest.fixture(scope="module")
def run(tmp_path_factory):
    """A 3-hourly run that lacks hour 9."""
    windy_step = derive_step(get_synthetic_step())
    calm_step = derive_step(replace(get_synthetic_step(), upper_air=build_upper_air()))
    steps = {WINDY_HOUR: windy_step, CALM_HOUR: calm_step, 12: windy_step}
    return DerivedRun(write_derived_run(tmp_path_factory.mktemp("run"), steps))


def build_points(position, altitude_ft, hour):
    epoch_seconds = RUN_AT.timestamp() + np.atleast_1d(hour) * 3600.0
    return SamplePoints(
        *np.broadcast_arrays(position.lat, position.lon, altitude_ft, epoch_seconds)
    )


def sample_edr(run, position, altitude_ft, hour):
    return sample_edr_grid(run, build_points(position, altitude_ft, hour)).edr


def sample_surface(run, position, elevation_ft=0, hour=WINDY_HOUR):
    airport = replace(get_airport("LHR"), **asdict(position), elevation_ft=elevation_ft)
    return sample_airport_weather(run, airport, RUN_AT + timedelta(hours=hour))


@given(
    lat=st.floats(-90, 90),
    lon=st.floats(-180, 180),
    altitude_ft=st.floats(-1300, 45_000),
    hour=st.floats(WINDY_HOUR, CALM_HOUR),
)
@example(lat=51.5, lon=-0.5, altitude_ft=0, hour=4)
@example(lat=90, lon=180, altitude_ft=45_000, hour=3)
@example(lat=-90, lon=-180, altitude_ft=35_000, hour=3)
def test_interpolation_matches_scipy_on_a_wrapped_grid(run, lat, lon, altitude_ft, hour):
    edr = EDR_QUANTIZATION.decode(run.codes_by_field[RunField.CLEAR_AIR_EDR][:2])
    axes = ([WINDY_HOUR, CALM_HOUR], LAT[:, 0], [*LON[0], 360], LEVEL_ALTITUDES_FT)
    point = (hour, lat, lon % 360, max(altitude_ft, LEVEL_ALTITUDES_FT[0]))
    expected = interpn(axes, np.concatenate([edr, edr[:, :, :1]], axis=2), point)

    stencil = run.locate_points(build_points(Position(lat, lon), altitude_ft, hour))

    actual = run.interpolate_field(RunField.CLEAR_AIR_EDR, stencil)
    np.testing.assert_allclose(actual, expected, atol=1e-9)


def test_step_covers_half_the_interval_on_each_side(run):
    assert np.isfinite(sample_edr(run, STORM, 35_000, [1.5, 7.5, 10.5, 13.5])).all()


def test_edr_is_unknown_outside_the_run_and_across_a_missing_step(run):
    assert np.isnan(sample_edr(run, STORM, 35_000, [-999, 1.49, 7.51, 9, 10.49, 13.51])).all()


def test_step_beside_a_gap_is_not_blended_across_it(run):
    edr_before_gap, edr_after_gap, windy_edr = sample_edr(run, JET_STREAM, 35_000, [7.5, 10.5, 12])

    assert edr_before_gap == 0
    assert edr_after_gap == windy_edr > 0


def test_hourly_step_covers_60_minutes_on_each_side(tmp_path):
    steps = {24: derive_step(get_synthetic_step())}
    run = DerivedRun(write_derived_run(tmp_path, steps, step_interval_hours=1))

    edr = sample_edr(run, JET_STREAM, 35_000, [22.99, 23, 25, 25.01])

    assert np.isfinite(edr).tolist() == [False, True, True, False]


@pytest.mark.parametrize(
    ("position", "altitude_ft", "expected_cause"),
    [
        (JET_STREAM, 35_000, Cause.JET_STREAM),
        (MOUNTAIN, 35_000, Cause.MOUNTAIN_WAVE),
        (STORM, 35_000, Cause.CONVECTIVE),
        (DESERT, 0, Cause.THERMAL),
    ],
)
def test_largest_edr_gives_the_cause(run, position, altitude_ft, expected_cause):
    grid = sample_edr_grid(run, build_points(position, altitude_ft, WINDY_HOUR))

    assert CAUSES[grid.cause_indices[0]] == expected_cause


def test_convective_edr_fills_only_the_storm_layer(run):
    edr = sample_edr(run, STORM, [2000, 4000, 44_000, 45_000], CALM_HOUR)

    assert edr.tolist() == [0, 0.35, 0.35, 0]


def test_convective_edr_ends_at_the_cell_outline(run):
    positions = Position(STORM.lat, STORM.lon + np.array([2.4, 2.6]))

    assert sample_edr(run, positions, 35_000, CALM_HOUR).tolist() == [0.35, 0]


def test_thermal_edr_ends_at_the_boundary_layer_top(run):
    edr = sample_edr(run, DESERT, [0, 6000, 7000], CALM_HOUR)

    assert edr == pytest.approx([0.177, 0.177, 0], abs=0.002)


def test_edr_beyond_the_code_range_saturates():
    assert EDR_QUANTIZATION.decode(EDR_QUANTIZATION.encode(np.array([0.7]))).tolist() == [0.6375]


def test_point_weather_has_the_wind_and_the_cloud_layers(run):
    upper_air, index = get_synthetic_step().upper_air, (8, *get_grid_index(JET_STREAM))

    weather = sample_point_weather(run, build_points(JET_STREAM, 34_000, WINDY_HOUR))

    assert weather.eastward_wind_ms == pytest.approx([upper_air.eastward_wind_ms[index]], abs=0.5)
    assert weather.northward_wind_ms == pytest.approx([upper_air.northward_wind_ms[index]], abs=0.5)
    clouds = [weather.low_cloud_percent, weather.middle_cloud_percent, weather.high_cloud_percent]
    assert np.ravel(clouds) == pytest.approx([10, 20, 30])


def test_point_weather_is_unknown_outside_the_run(run):
    weather = sample_point_weather(run, build_points(JET_STREAM, 34_000, 99))

    assert np.isnan(list(asdict(weather).values())).all()


def test_airport_weather_is_in_the_units_of_its_record(run):
    assert asdict(sample_surface(run, STORM)) == {
        "temperature_c": 15,
        "eastward_wind_ms": 3,
        "northward_wind_ms": -4,
        "gust_ms": 8,
        "visibility_km": 24,
        "cloud_percent": 40,
        "precipitation_mm_per_hour": 5,
        "is_snow": False,
        "has_thunderstorm": True,
    }


def test_airport_outside_a_cell_can_have_snow_but_no_thunderstorm(run):
    weather = sample_surface(run, MOUNTAIN)

    assert (weather.is_snow, weather.has_thunderstorm) == (True, False)


def test_airport_1000_m_below_the_model_terrain_is_warmer_by_the_lapse_rate(run):
    weather = sample_surface(run, MOUNTAIN, elevation_ft=6562)

    assert weather.temperature_c == pytest.approx(21.5, abs=0.1)


def test_airport_weather_is_unknown_outside_the_run(run):
    assert sample_surface(run, STORM, hour=99) is None
