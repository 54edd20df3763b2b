import numpy as np
import pytest

from lullwing.domain.airport import AirportRole
from lullwing.domain.intensity import Intensity
from lullwing.domain.storm_proximity import compute_storm_coverage
from lullwing.domain.storm_records import RouteSide
from tests.support.storms import (
    AIRBORNE_MINUTES,
    KM_PER_DEGREE,
    build_box,
    build_cell,
    build_outline,
    build_path,
    build_segment,
    build_step,
    find_only_storm,
    find_storms,
)


def test_point_cell_between_two_samples_is_18_km_away():
    storm = find_only_storm([(1.12415, 0.16188)])

    assert storm.min_distance_km == 18.0
    assert (storm.lat, storm.lon) == pytest.approx((0.16188, 1.12415), abs=1e-4)


def test_distance_runs_from_the_edge_not_the_center():
    storm = find_only_storm(build_box(900, 1100, 30, 400))

    assert storm.min_distance_km == 30
    assert storm.lat == pytest.approx(30 / KM_PER_DEGREE, abs=1e-4)


def test_distance_beyond_an_airport_runs_to_the_airport():
    storm = find_only_storm(build_outline((3040, 30)))

    assert storm.min_distance_km == pytest.approx(50, abs=0.01)
    assert storm.at_min == AIRBORNE_MINUTES


def test_crossed_cell_is_passed_where_the_route_enters_it():
    storm = find_only_storm(build_box(1000, 1200, -50, 50))

    assert (storm.min_distance_km, storm.at_min) == (0, 106)
    assert storm.along_track_km == pytest.approx(1000, abs=0.01)


def test_route_wholly_inside_a_cell_is_near_it_throughout():
    storm = find_only_storm(build_box(-500, 3500, -500, 500))

    assert (storm.min_distance_km, storm.nearby_minutes) == (0, AIRBORNE_MINUTES)


def test_cell_opposite_the_route_on_the_globe_is_not_reported():
    assert find_storms(build_step(build_cell(build_box(19_000, 22_000, -200, 200)))) == []


@pytest.mark.parametrize(("distance_km", "expected_count"), [(99.999, 1), (100, 1), (100.0001, 0)])
def test_storm_is_reported_at_100_km_or_less(distance_km, expected_count):
    step = build_step(build_cell(build_outline((1000, distance_km))))

    assert len(find_storms(step)) == expected_count


def test_storm_under_20_km_has_routing_note():
    storm = find_only_storm(build_outline((1000, 19.9999)))

    assert "pilots route around storms" in storm.routing_note


@pytest.mark.parametrize("distance_km", [20, 20.0001])
def test_storm_at_20_km_or_more_has_no_routing_note(distance_km):
    assert find_only_storm(build_outline((1000, distance_km))).routing_note is None


@pytest.mark.parametrize("threshold_km", [5, 20, 100])
def test_distance_is_not_rounded_up_to_a_threshold(threshold_km):
    storm = find_only_storm(build_outline((1000, threshold_km - 0.00001)))

    assert storm.min_distance_km < threshold_km


@pytest.mark.parametrize(
    ("position_km", "expected_side"),
    [
        ((1000, 40), RouteSide.LEFT),
        ((1000, -40), RouteSide.RIGHT),
        ((1000, 4.999), RouteSide.ON_ROUTE),
        ((1000, 5), RouteSide.LEFT),
        ((-50, 10), RouteSide.BEHIND),
        ((3050, 10), RouteSide.AHEAD),
        ((3010, -50), RouteSide.RIGHT),
    ],
)
def test_route_side(position_km, expected_side):
    assert find_only_storm(build_outline(position_km)).route_side is expected_side


def test_north_is_on_the_right_of_a_westbound_flight():
    storm = find_only_storm(build_outline((-500, 40)), path=build_path(destination=(0, -20)))

    assert storm.route_side is RouteSide.RIGHT


def test_nearby_minutes_span_the_part_of_the_route_within_100_km():
    storm = find_only_storm(build_box(1000, 1200, 60, 300))

    assert (storm.start_min, storm.end_min, storm.nearby_minutes) == (98, 134, 36)


def test_nearby_minutes_exclude_the_gap_between_the_arms_of_a_concave_cell():
    storm = find_only_storm(
        build_outline((1000, 60), (1000, 500), (2000, 500), (2000, 60), (2000, 600), (1000, 600))
    )

    assert (storm.start_min, storm.end_min, storm.nearby_minutes) == (98, 214, 32)


def test_nearby_minutes_are_never_zero():
    assert find_only_storm(build_outline((1000, 100))).nearby_minutes == 1


@pytest.mark.parametrize(
    ("outline", "expected_role"),
    [
        (build_outline((0, 19)), AirportRole.DEPARTURE),
        (build_outline((3019, 0)), AirportRole.ARRIVAL),
        (build_box(2500, 3300, -200, 200), AirportRole.ARRIVAL),
        (build_outline((3021, 0)), None),
        (build_outline((1500, 0)), None),
    ],
)
def test_storm_within_20_km_of_an_airport_is_at_that_airport(outline, expected_role):
    assert find_only_storm(outline).at_airport is expected_role


def test_storm_that_ends_before_landing_is_not_at_the_arrival_airport():
    [storm] = find_storms(build_step(build_cell(build_box(2500, 3300, -50, 50)), minutes=(0, 280)))

    assert storm.at_airport is None


def test_record_has_the_location_outline_and_top_of_its_cell():
    outline = [(9, 0.5), (10, 1), (9, 1), (9, 0.5)]

    storm = find_only_storm(np.add(outline, 1e-7))

    assert storm.location_text == "near 0.5, 9.0"
    assert storm.outline == outline
    assert storm.top_altitude_ft == 41_000


def test_nearby_intensity_is_the_strongest_while_within_100_km():
    segments = [
        build_segment(0, 1050, Intensity.SMOOTH),
        build_segment(1050, 1500, Intensity.LIGHT),
        build_segment(1500, 3000, Intensity.ROUGH),
    ]

    storm = find_only_storm(build_outline((1000, 60)), segments=segments)

    assert storm.nearby_intensity is Intensity.LIGHT


def test_nearby_intensity_is_unknown_in_a_coverage_gap():
    segments = [build_segment(0, 500, Intensity.SMOOTH)]

    assert find_only_storm(build_outline((1000, 60)), segments=segments).nearby_intensity is None


def test_storms_are_ordered_by_passing_time():
    cells = [build_cell(build_outline((along_km, 50))) for along_km in (2000, 500, 1000)]

    assert [storm.at_min for storm in find_storms(build_step(*cells))] == [56, 106, 206]


def test_cell_that_ends_long_before_it_is_passed_is_not_reported():
    assert find_storms(build_step(build_cell(build_outline((2000, 0))), minutes=(0, 120))) == []


def test_distance_runs_to_the_part_flown_during_the_validity():
    [storm] = find_storms(build_step(build_cell(build_outline((1040, 30))), minutes=(0, 106)))

    assert (storm.min_distance_km, storm.at_min) == (pytest.approx(50, abs=0.01), 106)


@pytest.mark.parametrize("minute_ranges", [[], [(-120, 0)], [(AIRBORNE_MINUTES, 500)]])
def test_storms_are_unknown_without_a_step_during_the_flight(minute_ranges):
    assert find_storms(*(build_step(minutes=minutes) for minutes in minute_ranges)) is None


def test_coverage_is_merged_and_clamped_to_the_flight():
    minute_ranges = [(-60, 60), (0, 120), (120, 150), (250, 400), (500, 600)]
    steps = [build_step(minutes=minutes) for minutes in minute_ranges]

    assert compute_storm_coverage(build_path(), steps) == [(0, 150), (250, AIRBORNE_MINUTES)]
