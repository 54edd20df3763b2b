"""Compares storm records with a brute-force search that shares no geometry with the package."""

import numpy as np
import pytest
import shapely
from hypothesis import given, settings
from hypothesis import strategies as st
from pyproj import Geod, Transformer
from scipy.spatial import KDTree

from tests.support.storms import AIRBORNE_MINUTES, build_cell, build_path, build_step, find_storms

SPHERE = Geod(a=6371, f=0)
TO_CARTESIAN_KM = Transformer.from_pipeline("+proj=cart +R=6371")
SPACING_KM = 0.5
TOLERANCE_KM = 1.0
SEARCH_RADIUS_KM = 110

# Longitude and latitude ranges of a point that the route passes through.
REGIONS = {
    "anywhere": ((-180, 180), (-80, 80)),
    "north_pole": ((-180, 180), (88.5, 90)),
    "south_pole": ((-180, 180), (-90, -88.5)),
    "antimeridian": ((179.5, 180), (-70, 70)),
    "prime_meridian": ((-0.5, 0.5), (-70, 70)),
}


def generate_path(random, lon, lat, placement):
    """Return a route that starts at, passes through or ends at `lon`, `lat`."""
    course_deg = random.uniform(0, 360)
    before_km, after_km = np.exp(random.uniform(np.log(30), np.log(7000), 2))
    before_km, after_km = (
        before_km * (placement != "origin"),
        after_km * (placement != "destination"),
    )
    origin_lon, origin_lat, _ = SPHERE.fwd(lon, lat, course_deg + 180, before_km)
    destination_lon, destination_lat, _ = SPHERE.fwd(lon, lat, course_deg, after_km)
    return build_path((origin_lat, origin_lon), (destination_lat, destination_lon))


def generate_concave_outline(random, lon, lat):
    """Return a star whose center is within 300 km of `lon`, `lat`."""
    lon, lat, _ = SPHERE.fwd(lon, lat, random.uniform(0, 360), random.uniform(0, 300))
    angles = np.linspace(0, 2 * np.pi, 2 * random.integers(3, 6), endpoint=False) + random.random()
    radii_deg = random.uniform(0.5, 1, len(angles)) * random.uniform(0.1, 2)
    radii_deg[::2] *= 0.2
    lon_scale = min(1 / np.cos(np.radians(lat)), 60)
    lons = lon + radii_deg * np.cos(angles) * lon_scale
    lats = np.clip(lat + radii_deg * np.sin(angles), -90, 90)
    return np.column_stack([lons, lats])[[*range(len(angles)), 0]]


def measure_distances_km(path, outline, minutes):
    """Return the distance from the aircraft at each of `minutes` to the densely sampled cell."""
    origin, destination = path.origin, path.destination
    course_deg, _, _ = SPHERE.inv(origin.lon, origin.lat, destination.lon, destination.lat)
    along_km = path.compute_distances_km_at(minutes)
    lons, lats, _ = SPHERE.fwd(*np.broadcast_arrays(origin.lon, origin.lat, course_deg, along_km))

    edge_points = np.linspace(outline[:-1], outline[1:], 600).reshape(-1, 2)
    distances_km, _ = KDTree(convert_to_cartesian_km(*edge_points.T)).query(
        convert_to_cartesian_km(lons, lats), distance_upper_bound=SEARCH_RADIUS_KM
    )
    shifted_lons = np.add.outer([-360, 0, 360], lons)
    is_inside = shapely.contains_xy(shapely.Polygon(outline), shifted_lons, lats).any(axis=0)
    return np.where(is_inside, 0, distances_km)


def convert_to_cartesian_km(lons, lats):
    return np.column_stack(TO_CARTESIAN_KM.transform(lons, lats, np.zeros_like(lons)))


@pytest.mark.parametrize("placement", ["origin", "en_route", "destination"])
@pytest.mark.parametrize("region", REGIONS)
@settings(max_examples=25)
@given(seed=st.integers(0, 2**32))
def test_distance_and_nearby_minutes_match_brute_force(region, placement, seed):
    random = np.random.default_rng([seed, *f"{region}{placement}".encode()])
    lon, lat = (random.uniform(*limits) for limits in REGIONS[region])
    path = generate_path(random, lon, lat, placement)
    outline = generate_concave_outline(random, lon, lat)
    validity = (max(random.uniform(-300, 150), 0), min(random.uniform(160, 600), AIRBORNE_MINUTES))
    sample_count = max(round(path.distance_km / SPACING_KM), 1500)
    minutes, minutes_per_sample = np.linspace(*validity, sample_count, retstep=True)
    expected_km = measure_distances_km(path, outline, minutes)

    storms = find_storms(build_step(build_cell(outline), minutes=validity), path=path)

    if not storms:
        assert expected_km.min() > 100 - TOLERANCE_KM
        return
    assert storms[0].min_distance_km == pytest.approx(expected_km.min(), abs=TOLERANCE_KM)
    min_minutes = np.sum(expected_km <= 100 - TOLERANCE_KM) * minutes_per_sample
    max_minutes = np.sum(expected_km <= 100 + TOLERANCE_KM) * minutes_per_sample
    assert min_minutes - 2 <= storms[0].nearby_minutes <= max_minutes + 2
