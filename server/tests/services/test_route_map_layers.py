import gzip
from dataclasses import dataclass, replace
from datetime import timedelta

import numpy as np
import pytest

from lullwing.api.route_map import RouteMapResult
from lullwing.domain.map_grids import UNKNOWN_CODE
from lullwing.domain.map_records import CloudPosition
from lullwing.domain.weather_records import PointWeather
from lullwing.reference.airports import get_airport
from lullwing.services.forecasting import build_forecast
from lullwing.services.route_map import build_route_map
from lullwing.weather.source import open_derived_run_source
from tests.support.clock import START_TIME
from tests.support.forecast_builders import SMOOTH, UNCOVERED, StubWeatherSource, build_plan
from tests.support.model_runs import RUN_AT, write_archived_derived_run


@dataclass
class MapSource(StubWeatherSource):
    """A westerly wind over low cloud, and an EDR that equals the altitude in 100,000 ft."""

    known_from_epoch_seconds: float = 0

    def get_point_weather(self, model_run, points):
        zeros = np.where(points.epoch_seconds >= self.known_from_epoch_seconds, 0, np.nan)
        edr = zeros + (points.altitude_ft + 1) / 100_000
        return PointWeather(edr, zeros + self.wind_ms, zeros, zeros + 81, zeros, zeros)


def build_map(source, plan=None):
    plan = plan or build_plan()
    return build_route_map(source, plan, build_forecast(source, plan, START_TIME))


def decode_values(codes, scale):
    return {round(scale.alphabet.index(code) * scale.step, 2) for code in set(codes)}


def test_turbulence_follows_the_altitude_of_the_aircraft():
    route_map = build_map(MapSource())

    values = [decode_values(frame.edr_codes, route_map.edr_scale) for frame in route_map.frames]

    assert values[:4] == [{0.06}, {0.18}, {0.30}, {0.37}]
    assert values[-1] == {0.06}


def test_cloud_layer_is_the_cloudiest_of_the_three():
    route_map = build_map(MapSource())

    assert decode_values(route_map.frames[0].cloud_codes, route_map.cloud_percent_scale) == {80}


def test_frames_are_at_most_30_minutes_long_and_end_at_landing():
    route_map = build_map(MapSource())

    end_minutes = [frame.end_min for frame in route_map.frames]

    assert np.diff([0, *end_minutes]).max() <= 30
    assert end_minutes[-1] == route_map.airborne_minutes


def test_each_layer_has_one_value_per_point_of_its_grid():
    route_map = build_map(MapSource())
    frame = route_map.frames[0]

    grids = route_map.edr_grid, route_map.cloud_grid, route_map.wind_grid
    lengths = [len(frame.edr_codes), len(frame.cloud_codes), len(frame.along_wind_ms)]
    assert lengths == [grid.column_count * grid.row_count for grid in grids]


def test_track_runs_from_airport_to_airport():
    route_map = build_map(MapSource())
    first, *_, last = route_map.track

    assert (first.along_km, first.location_text) == (0, "near San Francisco")
    assert (round(last.along_km), last.at_min) == (
        route_map.distance_km,
        route_map.airborne_minutes,
    )


def test_aircraft_climbs_out_of_low_cloud():
    track = build_map(MapSource()).track

    assert (track[0].clouds, track[10].clouds) == (CloudPosition.AROUND, CloudPosition.BELOW)


@pytest.mark.parametrize(("route", "expected_kmh"), [("SFO-JFK", 144), ("JFK-SFO", -144)])
def test_westerly_is_a_tailwind_only_eastbound(route, expected_kmh):
    track = build_map(MapSource(wind_ms=40), build_plan(route)).track

    assert track[len(track) // 2].tailwind_kmh == pytest.approx(expected_kmh, abs=2)


def test_westerly_blows_to_the_right_of_a_northbound_route():
    frame = build_map(MapSource(wind_ms=40), build_plan("SFO-SEA")).frames[3]

    center_index = len(frame.along_wind_ms) // 2
    assert (frame.along_wind_ms[center_index], frame.cross_wind_ms[center_index]) == (0, 40)


def test_hours_that_the_run_does_not_hold_are_unknown():
    known_from = build_plan().takeoff_at + timedelta(hours=2)
    source = MapSource(known_from_epoch_seconds=known_from.timestamp(), storm_coverage=(0.5, 1))

    route_map = build_map(source)

    first, *_, last = route_map.frames
    assert set(first.edr_codes + first.cloud_codes) == {UNKNOWN_CODE}
    assert {*first.along_wind_ms, route_map.track[0].tailwind_kmh, route_map.track[0].clouds} == {
        None
    }
    assert (first.are_storms_known, last.are_storms_known) == (False, True)
    assert UNKNOWN_CODE not in last.edr_codes


def test_coverage_gap_of_the_forecast_is_unknown_on_the_map():
    route_map = build_map(MapSource(edr=(SMOOTH, UNCOVERED)))

    assert set(route_map.frames[-1].edr_codes) == {UNKNOWN_CODE}


def test_each_cell_is_sent_once_and_only_a_forecast_storm_has_an_index():
    route_map = build_map(MapSource(storm_distances_km=(18, 400, 74)))

    assert sorted(str(cell.storm_index) for cell in route_map.storm_cells) == ["0", "1", "None"]


def test_map_keeps_the_path_of_the_forecast_after_the_plan_changes():
    plan = build_plan()
    forecast = build_forecast(MapSource(), plan, START_TIME)
    changed_plan = replace(
        plan,
        destination=replace(get_airport("PHL"), elevation_ft=plan.destination.elevation_ft),
        departure_at=plan.departure_at + timedelta(minutes=20),
        filed_cruise_fl=300,
    )

    assert build_route_map(MapSource(), changed_plan, forecast) == build_map(MapSource(), plan)


@pytest.mark.parametrize("route", ["LAX-SYD", "JFK-HKG"])
def test_14_hours_of_archived_weather_are_known_and_under_300_kb(archived_source, route):
    route_map = build_map(archived_source, build_plan(route, 14 * 60, RUN_AT + timedelta(hours=3)))

    body = RouteMapResult(map=route_map).model_dump_json().encode()
    assert not any(UNKNOWN_CODE in frame.edr_codes for frame in route_map.frames)
    assert len(gzip.compress(body)) < len(body) < 300_000


@pytest.fixture(scope="module")
def archived_source(archived_data_directory, tmp_path_factory):
    directory = write_archived_derived_run(
        archived_data_directory, tmp_path_factory.mktemp("run"), forecast_hours=range(3, 19, 3)
    )
    return open_derived_run_source(directory, None)
