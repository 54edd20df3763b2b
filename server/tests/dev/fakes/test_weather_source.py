from datetime import timedelta
from itertools import permutations

import pytest

from lullwing.domain.path import build_timed_path
from lullwing.interfaces import SourceUnavailableError
from lullwing.services.arrival_weather import build_arrival_outlook
from lullwing.services.forecasting import build_forecast
from tests.support.forecast_builders import build_plan


@pytest.fixture
def source(services):
    return services.weather_source


@pytest.fixture
def forecast_route(source, clock):
    def build_route_forecast(route, **options):
        return build_forecast(source, build_plan(route), clock.now, **options)

    return build_route_forecast


def test_sfo_jfk_has_three_patches_two_storms_and_two_reports(forecast_route):
    forecast = forecast_route("SFO-JFK")

    first_storm, second_storm = forecast.storms
    assert forecast.is_sample_data
    bumpy_segments = [segment for segment in forecast.segments if segment.cause]
    assert [(segment.intensity, segment.cause) for segment in bumpy_segments] == [
        ("light", "thermal"),
        ("moderate", "mountainWave"),
        ("light", "convective"),
    ]
    assert (int(first_storm.min_distance_km), first_storm.route_side) == (18, "right")
    assert (first_storm.motion.relative_to_route, first_storm.top_altitude_ft) == ("away", 41_000)
    assert (int(second_storm.min_distance_km), second_storm.route_side) == (74, "left")
    assert [report.agreement for report in forecast.pilot_reports] == ["agrees", "weaker"]


@pytest.mark.parametrize(
    ("route", "overall", "segment_count", "storm_count", "advisory_count", "report_count"),
    [
        ("JFK-BOS", "smooth", 1, 0, 0, 0),
        ("ORD-SEA", "moderate", 2, 0, 0, 0),
        ("SIN-SYD", "moderate", 25, 40, 0, 0),
        ("KUL-SGN", "rough", 5, 1, 1, 0),
        ("MIA-ATL", "moderate", 3, 2, 1, 0),
        ("DEN-DFW", "smooth", 1, 1, 0, 0),
        ("SEA-ANC", "moderate", 4, None, None, None),
        ("LIS-BOS", None, 0, None, 0, 0),
    ],
)
def test_named_route(
    forecast_route, route, overall, segment_count, storm_count, advisory_count, report_count
):
    forecast = forecast_route(route)

    lists = forecast.segments, forecast.storms, forecast.storm_advisories, forecast.pilot_reports
    counts = [None if items is None else len(items) for items in lists]
    assert forecast.overall == overall
    assert counts == [segment_count, storm_count, advisory_count, report_count]


def test_ord_sea_turns_moderate_after_a_third_of_the_route(forecast_route):
    forecast = forecast_route("ORD-SEA")

    assert forecast.segments[1].from_km == pytest.approx(forecast.distance_km / 3, abs=25)
    assert forecast.segments[1].cause_text == "the jet stream"


def test_kul_sgn_crosses_a_storm_and_an_advisory(forecast_route):
    forecast = forecast_route("KUL-SGN")

    assert forecast.storms[0].min_distance_km == forecast.storm_advisories[0].min_distance_km == 0


def test_mia_atl_has_storms_at_both_airports(forecast_route):
    storms = forecast_route("MIA-ATL").storms

    assert [storm.at_airport for storm in storms] == ["departure", "arrival"]


def test_lax_syd_is_partly_covered(forecast_route):
    forecast = forecast_route("LAX-SYD")

    assert (len(forecast.coverage_gaps), forecast.is_storm_coverage_partial) == (1, True)


def test_dxb_bom_always_fails(forecast_route):
    with pytest.raises(SourceUnavailableError):
        forecast_route("DXB-BOM")


@pytest.mark.parametrize(
    "route",
    [
        *("SFO-JFK", "JFK-BOS", "ORD-SEA", "SIN-SYD", "KUL-SGN", "MIA-ATL"),
        *("DEN-DFW", "SEA-ANC", "JFK-LHR"),
    ],
)
def test_point_weather_agrees_with_the_edr_grid(source, route):
    model_run, path = source.get_latest_model_run(), build_timed_path(build_plan(route))

    point_edr = source.get_point_weather(model_run, path.samples).edr

    expected = source.get_edr_grid(model_run, path).edr
    assert point_edr == pytest.approx(expected, abs=0.01)


@pytest.mark.parametrize("route", ["LAX-SYD", "LIS-BOS"])
def test_point_weather_is_unknown_in_a_coverage_gap(source, route):
    model_run, path = source.get_latest_model_run(), build_timed_path(build_plan(route))

    point_edr = source.get_point_weather(model_run, path.samples).edr

    # The last sample is an airport that a covered route shares.
    expected = source.get_edr_grid(model_run, path).edr[:-1]
    assert point_edr[:-1] == pytest.approx(expected, abs=0.01, nan_ok=True)


def test_other_routes_are_deterministic(forecast_route):
    assert forecast_route("LAX-MIA") == forecast_route("LAX-MIA")


def test_other_routes_vary_in_rating_cause_and_storms(forecast_route):
    routes = map("-".join, permutations(["LAX", "DEN", "IAH", "MEX", "YVR", "LHR"], 2))

    forecasts = list(map(forecast_route, routes))

    causes = {segment.cause for forecast in forecasts for segment in forecast.segments}
    assert {forecast.overall for forecast in forecasts} >= {"smooth", "light", "moderate"}
    assert causes == {None, "jetStream", "mountainWave", "convective", "thermal"}
    assert {bool(forecast.storms) for forecast in forecasts} == {False, True}


def test_airport_weather_ends_with_the_run(source, clock):
    airport = build_plan().destination

    assert build_arrival_outlook(source, airport, clock.now).at_arrival.is_sample_data
    assert build_arrival_outlook(source, airport, clock.now + timedelta(days=3)) is None


def test_new_run_appears_every_6_hours(source, clock):
    first_run = source.get_latest_model_run()

    clock.advance_time(hours=6)

    assert source.get_latest_model_run().run_at - first_run.run_at == timedelta(hours=6)
