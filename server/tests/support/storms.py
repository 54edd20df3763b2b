"""Paths, cells and observations. The default route runs east along the equator from (0, 0)."""

import math
from dataclasses import replace
from datetime import UTC, datetime, timedelta

import numpy as np

from lullwing.domain.airport import Airport
from lullwing.domain.flight_plan import FlightPlan
from lullwing.domain.forecast import Segment
from lullwing.domain.path import build_timed_path
from lullwing.domain.storm_proximity import find_storms_near_path
from lullwing.domain.weather_records import StormCell, StormStep

TAKEOFF_AT = datetime(2027, 7, 15, 12, tzinfo=UTC)
KM_PER_DEGREE = math.radians(6371)

# The cruise covers 10 km a minute: x km from the origin is passed at x / 10 + 6 minutes.
ROUTE_KM = 3000
AIRBORNE_MINUTES = 312


def get_time_at(minutes):
    return TAKEOFF_AT + timedelta(minutes=minutes)


def build_path(origin=(0, 0), destination=(0, ROUTE_KM / KM_PER_DEGREE)):
    """`origin` and `destination` are latitude and longitude pairs."""
    airports = [
        Airport("XXXX", "XXX", "Airport", "City", "US", lat, lon, 0, "UTC")
        for lat, lon in (origin, destination)
    ]
    landing_at = get_time_at(AIRBORNE_MINUTES)
    plan = FlightPlan(*airports, TAKEOFF_AT, landing_at)
    return build_timed_path(
        replace(plan, reported_takeoff_at=TAKEOFF_AT, reported_landing_at=landing_at)
    )


def build_outline(*vertices_km):
    """Close a ring of kilometers east and north of the origin. North is left of the route."""
    return np.array([*vertices_km, vertices_km[0]]) / KM_PER_DEGREE


def build_box(west_km, east_km, south_km, north_km):
    return build_outline(
        (west_km, south_km), (east_km, south_km), (east_km, north_km), (west_km, north_km)
    )


def build_cell(outline, motion_ms=(0, 0), top_altitude_ft=41_000):
    return StormCell(np.array(outline, dtype=float), top_altitude_ft, *motion_ms)


def build_step(*cells, minutes=(-60, 400)):
    return StormStep(get_time_at(minutes[0]), get_time_at(minutes[1]), cells)


def build_segment(from_km, to_km, intensity):
    start_min, end_min = build_path().compute_minutes_at(np.array([from_km, to_km])).tolist()
    return Segment(round(start_min), round(end_min), from_km, to_km, intensity, None, None, "", "")


def describe_location(lat, lon):
    return f"near {lat:.1f}, {lon:.1f}"


def find_storms(*steps, path=None, segments=()):
    return find_storms_near_path(path or build_path(), steps, segments, describe_location)


def find_only_storm(outline, motion_ms=(0, 0), path=None, segments=()):
    [storm] = find_storms(build_step(build_cell(outline, motion_ms)), path=path, segments=segments)
    return storm
