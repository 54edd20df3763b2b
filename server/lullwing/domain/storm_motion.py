"""The motion of a storm relative to a route."""

import math

from lullwing.domain.storm_passes import StormPass
from lullwing.domain.storm_records import RelativeMotion, RouteSide, StormMotion
from lullwing.domain.units import KMH_PER_MS
from lullwing.domain.weather_records import StormCell

MIN_MOVING_SPEED_KMH = 5.0
DIRECTION_TOLERANCE_DEG = 22.5

# The direction that leads away from the route, clockwise from the aircraft's course.
OUTWARD_ANGLE_DEG_BY_SIDE = {
    RouteSide.AHEAD: 0,
    RouteSide.RIGHT: 90,
    RouteSide.ON_ROUTE: 90,
    RouteSide.BEHIND: 180,
    RouteSide.LEFT: 270,
}


def compute_cell_motion(storm_pass: StormPass, cell: StormCell) -> StormMotion:
    eastward_ms, northward_ms = cell.eastward_motion_ms, cell.northward_motion_ms
    return compute_storm_motion(
        storm_pass,
        bearing_deg=math.degrees(math.atan2(eastward_ms, northward_ms)),
        speed_kmh=math.hypot(eastward_ms, northward_ms) * KMH_PER_MS,
    )


def compute_storm_motion(
    storm_pass: StormPass, bearing_deg: float, speed_kmh: float
) -> StormMotion:
    relative_motion = (
        _classify_direction(storm_pass.route_side, bearing_deg - storm_pass.course_deg)
        if speed_kmh >= MIN_MOVING_SPEED_KMH
        else RelativeMotion.STATIONARY
    )
    return StormMotion(relative_motion, round(bearing_deg) % 360, round(speed_kmh))


def _classify_direction(side: RouteSide, angle_from_course_deg: float) -> RelativeMotion:
    outward_share = math.cos(math.radians(angle_from_course_deg - OUTWARD_ANGLE_DEG_BY_SIDE[side]))
    if abs(outward_share) <= math.sin(math.radians(DIRECTION_TOLERANCE_DEG)):
        is_beyond_airport = side in (RouteSide.AHEAD, RouteSide.BEHIND)
        return RelativeMotion.ACROSS if is_beyond_airport else RelativeMotion.ALONG
    if side is RouteSide.ON_ROUTE:
        return RelativeMotion.ACROSS
    return RelativeMotion.AWAY if outward_share > 0 else RelativeMotion.TOWARD
