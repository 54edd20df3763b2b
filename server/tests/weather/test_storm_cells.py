import numpy as np
import pytest
import shapely
from hypothesis import given
from hypothesis import strategies as st

from lullwing.weather.step_derivation import build_storm_fields
from lullwing.weather.storm_cells import StormFields, detect_storm_cells
from tests.support.model_runs import read_archived_step
from tests.support.storms import KM_PER_DEGREE, build_path, build_step, find_storms

STORM_VALUES = {
    "convective_rain_mm_per_hour": 1,
    "reflectivity_dbz": 0,
    "cape_j_per_kg": 500,
    "cloud_top_pressure_pa": 40_000,
    "eastward_steering_wind_ms": 10,
    "northward_steering_wind_ms": -4,
}


def build_fields(positions, spacing_deg=1, **overrides):
    """Return fields that are zero except at `positions`, which are longitudes and latitudes."""
    shape = (round(180 / spacing_deg) + 1, round(360 / spacing_deg))
    rows = [round((90 - lat) / spacing_deg) for _, lat in positions]
    columns = [round(lon / spacing_deg) for lon, _ in positions]
    grids = {name: np.zeros(shape, np.float32) for name in STORM_VALUES}
    for name, value in (STORM_VALUES | overrides).items():
        grids[name][rows, columns] = value
    return StormFields(**grids)


def detect_cells(positions, **overrides):
    return detect_storm_cells(build_fields(positions, **overrides)).cells


@pytest.mark.parametrize(
    ("overrides", "expected_count"),
    [
        ({}, 1),
        ({"cape_j_per_kg": 499}, 0),
        ({"convective_rain_mm_per_hour": 0.99}, 0),
        ({"cloud_top_pressure_pa": 40_001}, 0),
        ({"cloud_top_pressure_pa": np.nan}, 0),
        ({"convective_rain_mm_per_hour": 0, "reflectivity_dbz": 35}, 1),
        ({"convective_rain_mm_per_hour": 0, "reflectivity_dbz": 34.9}, 0),
        ({"cape_j_per_kg": 0, "reflectivity_dbz": 50}, 0),
    ],
)
def test_convective_thresholds(overrides, expected_count):
    assert len(detect_cells([(10, 0)], **overrides)) == expected_count


@pytest.mark.parametrize(
    ("box_count", "lat", "overrides", "is_kept"),
    [
        (4, 0, {}, True),
        (3, 0, {}, False),
        (4, 20, {}, False),
        (1, 0, {"convective_rain_mm_per_hour": 4}, True),
        (1, 0, {"reflectivity_dbz": 40}, True),
        (1, 0, {"convective_rain_mm_per_hour": 3.9, "reflectivity_dbz": 39.9}, False),
    ],
)
def test_region_under_3000_km2_is_kept_only_when_intense(box_count, lat, overrides, is_kept):
    positions = [(10 + index / 4, lat) for index in range(box_count)]

    detection = detect_storm_cells(build_fields(positions, spacing_deg=0.25, **overrides))

    assert (len(detection.cells), detection.mask.sum()) == ((1, box_count) if is_kept else (0, 0))


def test_outline_is_the_union_of_the_boxes_without_collinear_vertices():
    [cell] = detect_cells([(10, 5), (11, 5), (12, 5)])

    assert cell.outline.tolist() == [[9.5, 5.5], [12.5, 5.5], [12.5, 4.5], [9.5, 4.5], [9.5, 5.5]]


@pytest.mark.parametrize(
    ("positions", "expected_lon_range"),
    [
        ([(359, 51), (0, 50)], (-1.5, 0.5)),
        ([(359, 50), (0, 51)], (-1.5, 0.5)),
        ([(180, 5), (181, 4)], (179.5, 181.5)),
        ([(180, 4), (181, 5)], (-180.5, -178.5)),
    ],
)
def test_outline_is_continuous_across_longitudes_0_and_180(positions, expected_lon_range):
    [cell] = detect_cells(positions)

    assert (cell.outline[:, 0].min(), cell.outline[:, 0].max()) == expected_lon_range


def test_route_inside_a_hole_is_measured_to_the_edge_of_the_hole():
    offsets = range(-2, 3)
    cells = detect_cells([(x, y) for x in offsets for y in offsets if 2 in (abs(x), abs(y))])

    [storm] = find_storms(build_step(*cells), path=build_path(destination=(0, 1)))

    assert storm.min_distance_km == pytest.approx(0.5 * KM_PER_DEGREE, abs=0.1)


def test_cell_around_a_pole_contains_the_pole():
    cells = detect_cells([(lon, lat) for lon in range(360) for lat in (88, 89, 90)])

    [storm] = find_storms(build_step(*cells), path=build_path((89.5, 40), (89.5, 100)))

    assert storm.min_distance_km == 0


def test_band_around_the_globe_is_crossed_at_its_edge():
    cells = detect_cells([(lon, 0) for lon in range(360)])

    [storm] = find_storms(build_step(*cells), path=build_path((-10, 30), (10, 30)))

    assert storm.min_distance_km == 0
    assert storm.along_track_km == pytest.approx(9.5 * KM_PER_DEGREE, abs=0.1)


def test_top_is_the_pressure_altitude_of_the_highest_known_point():
    [cell] = detect_cells(
        [(10, 0), (11, 0), (12, 0)],
        reflectivity_dbz=35,
        cloud_top_pressure_pa=[30_000, 20_000, np.nan],
    )

    assert cell.top_altitude_ft == 38_700


def test_top_is_unknown_without_a_convective_cloud():
    [cell] = detect_cells([(10, 0)], reflectivity_dbz=35, cloud_top_pressure_pa=np.nan)

    assert cell.top_altitude_ft is None


def test_motion_is_the_mean_of_the_known_steering_winds():
    [cell] = detect_cells([(10, 0), (11, 0), (12, 0)], eastward_steering_wind_ms=[6, 10, np.nan])

    assert (cell.eastward_motion_ms, cell.northward_motion_ms) == (8, -4)


@given(seed=st.integers(0, 2**32), density=st.floats(0.2, 0.95))
def test_outlines_enclose_exactly_the_convective_boxes(seed, density):
    """Random masks are full of holes and of boxes that touch only at a corner."""
    positions = np.mgrid[-6:6, -6:6].reshape(2, -1).T
    is_convective = np.random.default_rng(seed).random(len(positions)) < density

    cells = detect_cells(positions[is_convective].tolist())

    polygons = np.array([shapely.Polygon(cell.outline) for cell in cells])
    enclosing_counts = shapely.contains_xy(polygons[:, None], *positions.T).sum(axis=0)
    assert enclosing_counts.tolist() == is_convective.astype(int).tolist()
    assert shapely.area(polygons).sum() == is_convective.sum()


def test_archived_step_has_361_convective_points_in_140_cells(archived_data_directory):
    detection = detect_storm_cells(build_storm_fields(read_archived_step(archived_data_directory)))

    assert (detection.mask.sum(), len(detection.cells)) == (361, 140)
