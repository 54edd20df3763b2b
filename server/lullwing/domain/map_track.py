"""The wind and the clouds at the aircraft, along the whole flight."""

import math
from collections.abc import Callable, Sequence

import numpy as np

from lullwing.domain.geodesy import (
    FloatArray,
    GreatCircle,
    LocationDescriber,
)
from lullwing.domain.map_grids import divide_phases, round_values
from lullwing.domain.map_records import CloudPosition, MapTrackPoint
from lullwing.domain.path import SamplePoints, TimedPath
from lullwing.domain.units import KMH_PER_MS
from lullwing.domain.weather_records import PointWeather

MAX_TRACK_INTERVAL_MINUTES = 5.0
MIN_CLOUDY_PERCENT = 50.0
# The model divides its low, middle and high clouds near 640 and 350 hPa.
CLOUD_LAYER_BOUNDARIES_FT = (12_000, 26_500)

type WeatherSampler = Callable[[SamplePoints], PointWeather]


def build_track(
    path: TimedPath,
    sample_weather: WeatherSampler,
    describe_location: LocationDescriber,
) -> list[MapTrackPoint]:
    minutes = divide_phases(path, MAX_TRACK_INTERVAL_MINUTES, MAX_TRACK_INTERVAL_MINUTES)
    points = path.compute_points_at(minutes)
    weather = sample_weather(points)
    along_wind_ms, _ = compute_track_wind_ms(path.great_circle, points, weather)
    tailwinds_kmh = round_values(along_wind_ms * KMH_PER_MS)
    cloud_percents = stack_cloud_percents(weather)
    return [
        MapTrackPoint(
            at_min=round(at_min, 1),
            along_km=round(float(path.compute_distances_km_at(at_min)), 1),
            altitude_ft=round(points.altitude_ft[index]),
            location_text=describe_location(points.lat[index], points.lon[index]),
            tailwind_kmh=tailwinds_kmh[index],
            clouds=classify_clouds(cloud_percents[index].tolist(), points.altitude_ft[index]),
        )
        for index, at_min in enumerate(minutes.tolist())
    ]


def compute_track_wind_ms(
    great_circle: GreatCircle, points: SamplePoints, weather: PointWeather
) -> tuple[FloatArray, FloatArray]:
    """Return the wind in the direction of travel, and toward its right."""
    course_rad = np.radians(great_circle.compute_courses_deg(points.lat, points.lon))
    sine, cosine = np.sin(course_rad), np.cos(course_rad)
    eastward_ms, northward_ms = weather.eastward_wind_ms, weather.northward_wind_ms
    return eastward_ms * sine + northward_ms * cosine, eastward_ms * cosine - northward_ms * sine


def stack_cloud_percents(weather: PointWeather) -> FloatArray:
    """Return one row per point, with its low, middle and high cloud cover."""
    return np.column_stack(
        [weather.low_cloud_percent, weather.middle_cloud_percent, weather.high_cloud_percent]
    )


def classify_clouds(layer_percents: Sequence[float], altitude_ft: float) -> CloudPosition | None:
    """Name the aircraft's own layer if it is cloudy, else a lower layer, else a higher one."""
    if any(map(math.isnan, layer_percents)):
        return None
    is_cloudy = [percent >= MIN_CLOUDY_PERCENT for percent in layer_percents]
    layer_index = sum(altitude_ft >= boundary_ft for boundary_ft in CLOUD_LAYER_BOUNDARIES_FT)
    if is_cloudy[layer_index]:
        return CloudPosition.AROUND
    if any(is_cloudy[:layer_index]):
        return CloudPosition.BELOW
    return CloudPosition.ABOVE if any(is_cloudy) else CloudPosition.FEW
