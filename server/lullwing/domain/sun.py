"""The sun's position, from low-precision formulas that are good to about a degree."""

import math
from datetime import UTC, datetime

from lullwing.domain.geodesy import Located

J2000_EPOCH = datetime(2000, 1, 1, 12, tzinfo=UTC)
OBLIQUITY_RAD = math.radians(23.439)
# Refraction and the sun's radius keep its upper edge visible down to this elevation.
SUNSET_ELEVATION_DEG = -0.833


def compute_sun_elevation_deg(location: Located, instant: datetime) -> float:
    days = (instant - J2000_EPOCH).total_seconds() / 86400
    mean_anomaly = math.radians(357.529 + 0.98560028 * days)
    ecliptic_lon = math.radians(280.459 + 0.98564736 * days + 1.915 * math.sin(mean_anomaly))
    declination = math.asin(math.sin(OBLIQUITY_RAD) * math.sin(ecliptic_lon))
    right_ascension = math.atan2(
        math.cos(OBLIQUITY_RAD) * math.sin(ecliptic_lon), math.cos(ecliptic_lon)
    )
    hour_angle = math.radians(280.461 + 360.98564737 * days + location.lon) - right_ascension
    lat = math.radians(location.lat)
    sine = math.sin(lat) * math.sin(declination)
    sine += math.cos(lat) * math.cos(declination) * math.cos(hour_angle)
    return math.degrees(math.asin(max(-1.0, min(1.0, sine))))


def is_daytime(location: Located, instant: datetime) -> bool:
    return compute_sun_elevation_deg(location, instant) > SUNSET_ELEVATION_DEG
