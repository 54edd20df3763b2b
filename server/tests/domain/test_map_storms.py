from datetime import timedelta

import pytest

from lullwing.domain.map_grids import build_edr_grid
from lullwing.domain.map_storms import MapStormSelector
from lullwing.domain.path import build_timed_path
from lullwing.domain.weather_records import StormStep
from tests.support.forecast_builders import build_plan, build_square_cell, build_stub_forecast

PATH = build_timed_path(build_plan())
GRID = build_edr_grid(PATH.distance_km)


def build_step(valid_min, *offsets_km):
    valid_at = PATH.takeoff_at + timedelta(minutes=valid_min)
    cells = [build_square_cell(PATH, *offset_km) for offset_km in offsets_km]
    return StormStep(valid_at - timedelta(hours=1), valid_at + timedelta(hours=1), cells)


def list_corners_km(selector, at_min):
    return [cell.outline_km[:2] for cell in selector.select_cells(at_min, GRID, 2000)]


@pytest.mark.parametrize(
    ("at_min", "expected"), [(89, [(900, 300)]), (91, [(950, 300)]), (181, [])]
)
def test_cells_come_from_the_nearest_valid_step(at_min, expected):
    steps = [build_step(60, (900, 300)), build_step(120, (950, 300))]

    assert list_corners_km(MapStormSelector(PATH, [], steps), at_min) == expected


def test_cells_off_the_grid_are_left_out():
    step = build_step(60, (245, 0), (200, 0), (2000, 1495), (2000, -1520), (3760, 0))

    assert list_corners_km(MapStormSelector(PATH, [], [step]), 60) == [(245, 0), (2000, 1495)]


@pytest.mark.parametrize(("minutes_after", "expected_count"), [(90, 1), (91, 0)])
def test_forecast_storm_stays_for_90_minutes_without_any_step(minutes_after, expected_count):
    storms = build_stub_forecast(storm_distances_km=(18,)).storms
    selector = MapStormSelector(PATH, storms, [])

    assert len(list_corners_km(selector, storms[0].end_min + minutes_after)) == expected_count
