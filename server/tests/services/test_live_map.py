import re

import numpy as np
import pytest
import shapely
from hypothesis import given

from lullwing.domain.geodesy import Position
from lullwing.domain.live_position import locate_aircraft
from lullwing.domain.route_projection import VIEW_SIZE, convert_positions, draw_land, fit_globe_view
from lullwing.reference.airports import get_airport
from lullwing.reference.land import load_land_rings
from lullwing.services.live_map import draw_live_map
from tests.support.snapshots import snapshots


def project_route(route):
    airports = [get_airport(code) for code in route.split("-")]
    view = fit_globe_view(airports)
    return view, view.project_arc(*airports)


def is_drawn_as_land(view, position):
    (point,) = view.project_vectors(convert_positions([position]))
    rings = [
        np.array(re.findall(r"-?\d+", ring_text), int).reshape(-1, 2).cumsum(axis=0)
        for ring_text in draw_land(view, load_land_rings()).split("z")
    ]
    polygons = [shapely.Polygon(ring) for ring in rings if len(ring) > 3]
    return shapely.contains_xy(polygons, *point).sum() % 2 == 1


@pytest.mark.parametrize(
    "route", ["LAX-SYD", "JFK-HKG", "SIN-JFK", "SCL-SYD", "SEA-PDX", "SFO-OAK"]
)
def test_whole_route_is_in_view(route):
    _, points = project_route(route)

    assert ((points > 0) & (points < VIEW_SIZE)).all()


def test_los_angeles_to_sydney_runs_southwest():
    _, points = project_route("LAX-SYD")

    assert (np.sign(np.diff(points, axis=0)) == [-1, 1]).all()


@pytest.mark.parametrize(
    ("route", "land_position", "water_position"),
    [
        ("LAX-SYD", Position(-30, 145), Position(0, 180)),
        ("JFK-HKG", Position(72, -40), Position(89, 0)),
        ("SCL-SYD", Position(-82, -100), Position(-55, -150)),
        ("SEA-PDX", Position(46.5, -122), Position(46.5, -125)),
    ],
)
def test_land_and_water_are_drawn_at_their_positions(route, land_position, water_position):
    view, _ = project_route(route)

    assert is_drawn_as_land(view, land_position)
    assert not is_drawn_as_land(view, water_position)


@given(snapshots)
def test_every_state_has_finite_coordinates(flight):
    live_map = draw_live_map(flight, locate_aircraft(flight))

    assert (
        "nan"
        not in f"{live_map.flown_path} {live_map.remaining_path} {live_map.aircraft_transform}"
    )
