import pytest
from hypothesis import assume, given
from hypothesis import strategies as st
from pyproj import Geod

from lullwing.domain.geodesy import GreatCircle, Position, compute_distance_km

SPHERE = Geod(a=6_371_000, b=6_371_000)
positions = st.builds(Position, st.floats(-90, 90), st.floats(-180, 180))


@given(positions, positions)
def test_distance_matches_pyproj(start, end):
    _, _, expected_m = SPHERE.inv(start.lon, start.lat, end.lon, end.lat)

    assert compute_distance_km(start, end) == pytest.approx(expected_m / 1000, abs=0.001)


@given(positions, positions, st.floats(0, 1), st.floats(-500, 500))
def test_track_offsets_invert_positions(start, end, share, cross_km):
    assume(1 < compute_distance_km(start, end) < 19_900)
    route = GreatCircle.from_endpoints(start, end)
    along_km = share * route.length_km

    offsets_km = route.compute_track_offsets_km(*route.compute_positions(along_km, cross_km))

    assert offsets_km == pytest.approx((along_km, cross_km), abs=0.001)


def test_positive_cross_track_is_on_the_right():
    eastbound = GreatCircle.from_endpoints(Position(0, 0), Position(0, 10))

    lat, _ = eastbound.compute_positions(500, 111.195)

    assert lat == pytest.approx(-1, abs=1e-5)


def test_route_crosses_the_antimeridian_by_the_short_way():
    route = GreatCircle.from_endpoints(Position(0, 170), Position(0, -170))

    _, lon = route.compute_positions([route.length_km / 4, route.length_km * 3 / 4])

    assert lon == pytest.approx([175, -175])


def test_route_between_opposite_meridians_crosses_the_pole():
    route = GreatCircle.from_endpoints(Position(60, 10), Position(60, -170))

    lat, _ = route.compute_positions(route.length_km / 2)

    assert lat == pytest.approx(90)


def test_course_at_the_start_matches_pyproj():
    start, end = Position(51.5, -0.5), Position(40.6, -73.8)
    route = GreatCircle.from_endpoints(start, end)
    expected_deg, _, _ = SPHERE.inv(start.lon, start.lat, end.lon, end.lat)

    assert route.compute_courses_deg(*route.compute_positions(0)) == pytest.approx(expected_deg)
