"""Reference values of the archived GFS step: 2022-11-07 00 UTC + 24 h, at 1°."""

import random
from collections import Counter
from datetime import timedelta

import numpy as np
import pytest

from lullwing.domain.flight_plan import FlightPlan, estimate_block_minutes
from lullwing.domain.intensity import Cause, Intensity
from lullwing.reference.airports import get_airport
from lullwing.reference.data_files import read_rows
from lullwing.services.forecasting import build_forecast
from lullwing.weather.clear_air import compute_clear_air_turbulence
from lullwing.weather.diagnostics import compute_diagnostics
from lullwing.weather.edr_mapping import compute_fit_weights, fit_log_moments
from lullwing.weather.global_grid import PRESSURE_LEVELS_HPA
from lullwing.weather.source import open_derived_run_source
from tests.support.model_runs import RUN_AT, read_archived_step, write_archived_derived_run

INDEX_250_HPA = PRESSURE_LEVELS_HPA.index(250)
AREA_WEIGHTS = compute_fit_weights(np.ones((181, 360), dtype=bool))
ROUTE_COUNT = 200


@pytest.fixture(scope="module")
def step(archived_data_directory):
    return read_archived_step(archived_data_directory)


@pytest.fixture(scope="module")
def source(archived_data_directory, tmp_path_factory):
    directory = write_archived_derived_run(archived_data_directory, tmp_path_factory.mktemp("run"))
    return open_derived_run_source(directory, None)


@pytest.fixture(scope="module")
def random_forecasts(source):
    generator = random.Random(0)
    codes = [row[0] for row in read_rows("airports.csv")]
    forecasts = []
    while len(forecasts) < ROUTE_COUNT:
        plan = build_plan(*generator.sample(codes, 2))
        if 1000 <= plan.distance_km <= 6000:
            forecasts.append(build_forecast(source, plan, RUN_AT))
    return forecasts


def build_plan(origin_code, destination_code, cruise_fl=None):
    origin, destination = get_airport(origin_code), get_airport(destination_code)
    departure_at = RUN_AT + timedelta(hours=12)
    arrival_at = departure_at + timedelta(minutes=estimate_block_minutes(origin, destination))
    return FlightPlan(origin, destination, departure_at, arrival_at, cruise_fl)


def test_log_moments_of_the_ellrod_index_at_250_hpa(step):
    diagnostics = list(compute_diagnostics(step.upper_air))[INDEX_250_HPA]

    moments = fit_log_moments(diagnostics.ellrod_index, AREA_WEIGHTS)

    assert (moments.mean, moments.standard_deviation) == pytest.approx((-16.29, 1.06), abs=0.005)


def test_area_share_of_each_intensity_at_250_hpa(step):
    edr = compute_clear_air_turbulence(step.upper_air, step.ground).edr[INDEX_250_HPA]

    areas, _ = np.histogram(edr, [0, 0.10, 0.20, 0.35, np.inf], weights=AREA_WEIGHTS)

    assert (100 * areas / areas.sum()).tolist() == [
        pytest.approx(85, abs=1.5),
        pytest.approx(14, abs=1.5),
        pytest.approx(1, abs=0.3),
        pytest.approx(0.02, abs=0.01),
    ]


def test_ratings_of_random_routes(random_forecasts):
    count_by_rating = Counter(forecast.overall for forecast in random_forecasts)

    assert 0.10 <= count_by_rating[Intensity.MODERATE] / ROUTE_COUNT <= 0.35
    assert count_by_rating[Intensity.ROUGH] / ROUTE_COUNT <= 0.03


def test_most_minutes_of_random_routes_are_smooth(random_forecasts):
    minutes_by_intensity = Counter()
    for forecast in random_forecasts:
        for segment in forecast.segments:
            minutes_by_intensity[segment.intensity] += segment.end_min - segment.start_min

    assert minutes_by_intensity[Intensity.SMOOTH] / minutes_by_intensity.total() >= 0.75


def test_random_routes_show_every_cause(random_forecasts):
    causes = {segment.cause for forecast in random_forecasts for segment in forecast.segments}

    assert causes == {None, *Cause}


@pytest.mark.parametrize(
    ("origin", "destination"),
    [("LHR", "JFK"), ("LHR", "AMS"), ("LAX", "SYD"), ("EWR", "SIN"), ("LPB", "CUZ")],
)
def test_route_is_covered_from_the_ground_to_fl450(source, origin, destination):
    forecast = build_forecast(source, build_plan(origin, destination, cruise_fl=450), RUN_AT)

    assert forecast.overall is not None
    assert forecast.coverage_gaps == []
