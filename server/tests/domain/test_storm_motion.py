import pytest

from lullwing.domain.storm_records import RelativeMotion
from tests.support.storms import build_outline, build_path, find_only_storm


@pytest.mark.parametrize(
    ("position_km", "motion_ms", "expected_motion"),
    [
        ((1000, 50), (0, 10), RelativeMotion.AWAY),
        ((1000, 50), (0, -10), RelativeMotion.TOWARD),
        ((1000, -50), (10, 5), RelativeMotion.TOWARD),
        ((1000, -50), (10, 4), RelativeMotion.ALONG),
        ((1000, 50), (-10, 0), RelativeMotion.ALONG),
        ((1000, 50), (0, 1.3), RelativeMotion.STATIONARY),
        ((1000, 50), (0, 1.4), RelativeMotion.AWAY),
        ((1000, 0), (0, 10), RelativeMotion.ACROSS),
        ((1000, 0), (10, 0), RelativeMotion.ALONG),
        ((3050, 0), (10, 0), RelativeMotion.AWAY),
        ((-50, 0), (10, 0), RelativeMotion.TOWARD),
        ((3050, 0), (0, 10), RelativeMotion.ACROSS),
    ],
)
def test_motion_relative_to_the_route(position_km, motion_ms, expected_motion):
    storm = find_only_storm(build_outline(position_km), motion_ms)

    assert storm.motion.relative_to_route is expected_motion


def test_motion_has_the_direction_of_travel_and_the_speed():
    motion = find_only_storm(build_outline((1000, 50)), motion_ms=(-10, 0)).motion

    assert (motion.bearing_deg, motion.speed_kmh) == (270, 36)


def test_motion_is_relative_to_the_local_course_not_the_initial_one():
    # This route leaves on a course of 21 degrees and runs due east at its northernmost point.
    path = build_path(origin=(60, -70), destination=(60, 70))

    storm = find_only_storm([(0, 79.3)], motion_ms=(10, 0), path=path)

    assert storm.motion.relative_to_route is RelativeMotion.ALONG
