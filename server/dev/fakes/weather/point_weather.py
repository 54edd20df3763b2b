"""Blends the named routes into the global fields, so that a map agrees with its forecast."""

from collections.abc import Mapping
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from dev.fakes.weather import fields
from dev.fakes.weather.scenarios import SMOOTH_EDR, Patch, Scenario
from lullwing.domain.geodesy import FloatArray, GreatCircle
from lullwing.domain.path import SAMPLE_SPACING_KM, SamplePoints
from lullwing.domain.path_ranges import compute_distance_to_range_km
from lullwing.domain.weather_records import ModelRun, PointWeather
from lullwing.reference.airports import get_airport

CORRIDOR_HALF_WIDTH_KM = 220.0
ON_ROUTE_KM = 0.01
MAX_PATCH_RADIUS_KM = 125.0
STORM_CLOUD_RADIUS_KM = 190.0


@dataclass(frozen=True)
class RouteOffsets:
    """The points in the frame of one named route."""

    scenario: Scenario
    along_km: FloatArray
    cross_km: FloatArray
    distance_km: FloatArray
    """At least `ON_ROUTE_KM`."""


def compute_point_weather(
    scenarios: Mapping[tuple[str, str], Scenario], model_run: ModelRun, points: SamplePoints
) -> tuple[PointWeather, NDArray[np.bool_]]:
    """Return the weather, and which points lie on an uncovered part of a named route."""
    routes = [_compute_offsets(codes, scenario, points) for codes, scenario in scenarios.items()]
    weights = [(CORRIDOR_HALF_WIDTH_KM / route.distance_km) ** 4 for route in routes]
    edr = np.average(
        [fields.compute_background_edr(model_run, points), *map(_compute_route_edr, routes)],
        weights=[np.ones_like(points.lat), *weights],
        axis=0,
    )
    storm_share = np.max([_compute_storm_share(route) for route in routes], axis=0)
    moisture = fields.compute_moisture(points) * (1 - storm_share) + 2.5 * storm_share
    cloud_percents = (fields.convert_to_cloud_percent(moisture - step) for step in (0, 0.4, 0.8))
    weather = PointWeather(edr, *fields.compute_wind_ms(points), *cloud_percents)
    return weather, _find_uncovered_points(routes)


def _compute_offsets(
    codes: tuple[str, str], scenario: Scenario, points: SamplePoints
) -> RouteOffsets:
    great_circle = GreatCircle.from_endpoints(*map(get_airport, codes))
    along_km, cross_km = great_circle.compute_track_offsets_km(points.lat, points.lon)
    distance_km = compute_distance_to_range_km(along_km, cross_km, 0, great_circle.length_km)
    return RouteOffsets(scenario, along_km, cross_km, np.maximum(distance_km, ON_ROUTE_KM))


def _compute_route_edr(route: RouteOffsets) -> FloatArray:
    edr = np.full_like(route.along_km, SMOOTH_EDR)
    for patch in route.scenario.patches:
        edr += (patch.edr - SMOOTH_EDR) * _compute_patch_share(patch, route)
    return edr


def _compute_patch_share(patch: Patch, route: RouteOffsets) -> FloatArray:
    """Return a slanted, rounded shape that is 1 at the patch's samples and 0 at all others."""
    from_km = (patch.first_index - 0.5) * SAMPLE_SPACING_KM
    to_km = (patch.last_index + 0.5) * SAMPLE_SPACING_KM
    radius_km = min((to_km - from_km) / 2, MAX_PATCH_RADIUS_KM)
    narrowing = 0.65 + 0.2 * np.sin(route.along_km / 130 + route.cross_km / 200)
    core_distance_km = compute_distance_to_range_km(
        route.along_km - 0.2 * route.cross_km,
        narrowing * route.cross_km,
        from_km + radius_km,
        to_km - radius_km,
    )
    return np.clip((radius_km - core_distance_km) / SAMPLE_SPACING_KM + 0.5, 0, 1)


def _compute_storm_share(route: RouteOffsets) -> FloatArray:
    distance_km = np.full_like(route.along_km, np.inf)
    for storm in route.scenario.storms or ():
        offsets_km = route.along_km - storm.along_km, route.cross_km - storm.edge_km
        distance_km = np.minimum(distance_km, np.hypot(*offsets_km))
    return np.exp(-((distance_km / STORM_CLOUD_RADIUS_KM) ** 2))


def _find_uncovered_points(routes: list[RouteOffsets]) -> NDArray[np.bool_]:
    """Mark only the route's own line, so that the maps of other flights have no holes."""
    is_on_route = np.array([route.distance_km == ON_ROUTE_KM for route in routes])
    is_covered = [np.abs(route.along_km) < route.scenario.uncovered_from_km for route in routes]
    return np.asarray(is_on_route.any(axis=0) & ~(is_on_route & is_covered).any(axis=0))
