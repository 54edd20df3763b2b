import numpy as np
import pytest

from lullwing.domain.path import build_timed_path
from tests.support.forecast_builders import build_plan

PLAN = build_plan("DEN-JFK", block_minutes=220)
PATH = build_timed_path(PLAN)


def test_samples_are_50_km_apart():
    *spacings_km, last_spacing_km = np.diff(PATH.sample_distances_km)

    assert set(spacings_km) == {50}
    assert 0 < last_spacing_km <= 50


@pytest.mark.parametrize(
    ("index", "airport", "passing_at"),
    [(0, PLAN.origin, PLAN.takeoff_at), (-1, PLAN.destination, PLAN.landing_at)],
)
def test_both_airports_are_samples(index, airport, passing_at):
    samples = PATH.samples

    assert (samples.lat[index], samples.lon[index]) == pytest.approx((airport.lat, airport.lon))
    assert samples.altitude_ft[index] == airport.elevation_ft
    assert samples.epoch_seconds[index] == passing_at.timestamp()


def test_climb_and_descent_take_20_minutes_each():
    assert PATH.phase_minutes.tolist() == [0, 20, 180, 200]


def test_altitude_follows_the_ramp_to_the_cruise_level():
    points = PATH.compute_points_at(np.array([10, 20, 100]))

    assert points.altitude_ft.tolist() == [(PLAN.origin.elevation_ft + 35_000) / 2, 35_000, 35_000]


def test_ramps_cover_ground_at_70_percent_of_cruise_speed():
    speeds = np.diff(PATH.phase_distances_km) / np.diff(PATH.phase_minutes)

    assert speeds / speeds[1] == pytest.approx([0.7, 1, 0.7])


def test_short_flight_halves_its_time_and_lowers_its_peak():
    path = build_timed_path(build_plan("HNL-OGG", block_minutes=30))

    assert path.phase_minutes.tolist() == [0, 10, 10, 20]
    assert path.peak_altitude_ft == 10_000


def test_peak_is_never_below_an_airport():
    plan = build_plan("LPB-CBB", block_minutes=30)

    assert build_timed_path(plan).peak_altitude_ft == plan.origin.elevation_ft
