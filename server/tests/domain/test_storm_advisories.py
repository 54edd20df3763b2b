from dataclasses import replace

import pytest

from lullwing.domain.storm_advisories import find_advisories_near_path
from lullwing.domain.storm_records import RelativeMotion, RouteSide, StormMotion
from lullwing.domain.weather_records import AdvisoryArea
from tests.support.storms import (
    build_box,
    build_outline,
    build_path,
    describe_location,
    get_time_at,
)


def build_area(outline, **overrides):
    ring = [(lon, lat) for lon, lat in outline]
    area = AdvisoryArea("A1", ring, get_time_at(-60), get_time_at(400), 45_000, None, None)
    return replace(area, **overrides)


def find_advisories(*areas, path=None):
    return find_advisories_near_path(path or build_path(), areas, describe_location)


def test_crossed_advisory_is_at_distance_zero():
    [advisory] = find_advisories(build_area(build_box(1000, 1500, -300, 300)))

    assert (advisory.min_distance_km, advisory.route_side) == (0, RouteSide.ON_ROUTE)
    assert (advisory.start_min, advisory.at_min, advisory.end_min) == (96, 106, 166)


@pytest.mark.parametrize(("distance_km", "expected_count"), [(100, 1), (100.01, 0)])
def test_advisory_is_listed_at_100_km_or_less(distance_km, expected_count):
    area = build_area(build_box(1000, 1500, distance_km, 600))

    assert len(find_advisories(area)) == expected_count


@pytest.mark.parametrize(
    "validity",
    [
        {"valid_until": get_time_at(-10)},
        {"valid_until": get_time_at(90)},
        {"valid_from": get_time_at(170)},
    ],
)
def test_advisory_that_is_not_valid_at_passing_time_is_omitted(validity):
    assert find_advisories(build_area(build_box(1000, 1500, -300, 300), **validity)) == []


def test_areas_on_both_sides_of_the_antimeridian_are_one_advisory():
    west = build_area([(178, 0.8), (180, 0.8), (180, 3), (178, 0.8)])
    east = build_area([(180, 0.8), (183, 0.5), (180, 3), (180, 0.8)])

    [advisory] = find_advisories(west, east, path=build_path((0, 170), (0, -170)))

    assert advisory.min_distance_km == pytest.approx(55.6, abs=0.1)
    assert advisory.location_text == "near 0.5, -177.0"


def test_route_inside_the_overlap_of_a_self_intersecting_area_crosses_it():
    pentagram = build_outline((0, 900), (530, -730), (-860, 280), (860, 280), (-530, -730))

    [advisory] = find_advisories(build_area(pentagram), path=build_path(destination=(0, 1)))

    assert advisory.min_distance_km == 0


def test_advisories_are_ordered_by_passing_time():
    later = build_area(build_outline((2000, 10)), id="A1")
    earlier = build_area(build_outline((500, 90)), id="B2")

    assert [advisory.id for advisory in find_advisories(later, earlier)] == ["B2", "A1"]


@pytest.mark.parametrize(
    ("bearing_deg", "speed_kmh", "expected_motion"),
    [
        (180, 18.52, StormMotion(RelativeMotion.TOWARD, 180, 19)),
        (0, 18.52, StormMotion(RelativeMotion.AWAY, 0, 19)),
        (None, 0, StormMotion(RelativeMotion.STATIONARY, 0, 0)),
        (None, 18.52, None),
        (180, None, None),
    ],
)
def test_advisory_motion(bearing_deg, speed_kmh, expected_motion):
    area = build_area(
        build_outline((1000, 50)), motion_bearing_deg=bearing_deg, motion_speed_kmh=speed_kmh
    )

    assert find_advisories(area)[0].motion == expected_motion
