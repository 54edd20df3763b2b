import numpy as np
import pytest
from pyproj import Geod

from lullwing.weather.storm_index import read_storm_index, write_storm_index
from tests.support.storms import (
    build_box,
    build_cell,
    build_outline,
    build_path,
    build_step,
    find_storms,
    get_time_at,
)


@pytest.fixture
def build_index(tmp_path):
    def write_and_read_index(cells):
        write_storm_index(tmp_path / "storms", cells)
        return read_storm_index(tmp_path / "storms")

    return write_and_read_index


def find_cells(index, path=None, minutes=(-60, 400), radius_km=100):
    return index.find_cells_near(path or build_path(), *map(get_time_at, minutes), radius_km)


@pytest.mark.parametrize("top_altitude_ft", [41_000, None])
def test_cell_survives_the_round_trip(build_index, top_altitude_ft):
    outline = build_box(900, 1000, 20, 60)
    index = build_index([build_cell([(100, 50)]), build_cell(outline, (3, -4), top_altitude_ft)])

    [cell] = find_cells(index)

    assert cell.outline.tolist() == outline.tolist()
    assert cell.top_altitude_ft == top_altitude_ft
    assert (cell.eastward_motion_ms, cell.northward_motion_ms) == (3, -4)


def test_step_without_cells_has_an_empty_index(build_index):
    assert find_cells(build_index([])) == []


@pytest.mark.parametrize(("radius_km", "expected_count"), [(100, 0), (590, 0), (600, 1)])
def test_query_honors_the_radius(build_index, radius_km, expected_count):
    index = build_index([build_cell(build_outline((1000, 600)))])

    assert len(find_cells(index, radius_km=radius_km)) == expected_count


@pytest.mark.parametrize(
    ("minutes", "expected_count"), [((0, 60), 0), ((180, 240), 1), ((400, 500), 0)]
)
def test_query_covers_only_the_part_flown_in_the_period(build_index, minutes, expected_count):
    index = build_index([build_cell(build_outline((2000, 0)))])

    assert len(find_cells(index, minutes=minutes)) == expected_count


def test_long_cell_is_found_by_its_edge(build_index):
    assert len(find_cells(build_index([build_cell(build_box(1000, 1050, 90, 3000))]))) == 1


def test_index_gives_the_same_storms_as_a_full_scan(build_index):
    random = np.random.default_rng(3)
    unit_square = np.array([(0, 0), (1, 0), (1, 1), (0, 1), (0, 0)])
    corners = random.uniform((-180, -90), (180, 87), (600, 2))
    cells = [build_cell(corner + unit_square * random.uniform(0.25, 3, 2)) for corner in corners]
    index = build_index(cells)
    storm_count = 0

    for lon, lat, course_deg, distance_km in random.uniform(
        (-180, -90, 0, 100), (180, 90, 360, 19_900), (30, 4)
    ):
        end_lon, end_lat, _ = Geod(a=6371, f=0).fwd(lon, lat, course_deg, distance_km)
        path = build_path((lat, lon), (end_lat, end_lon))
        storms = find_storms(build_step(*find_cells(index, path)), path=path)
        assert storms == find_storms(build_step(*cells), path=path)
        storm_count += len(storms)
    assert storm_count > 100
