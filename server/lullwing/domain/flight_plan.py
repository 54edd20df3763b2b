"""The input of a forecast: airports, times and flight level."""

import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from lullwing.domain.airport import Airport
from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.domain.geodesy import compute_distance_km

MAX_BLOCK_MINUTES = 24 * 60
MIN_ROUTE_DISTANCE_KM = 1.0
MIN_CRUISE_FL = 100
MAX_CRUISE_FL = 450

TAXI_OUT_MINUTES = 15
TAXI_IN_MINUTES = 5
MAX_TAXI_SHARE = 1 / 3

# Pairs of an exclusive upper distance in kilometers and the flight level used below it.
CRUISE_FL_BY_DISTANCE = ((300, 200), (700, 300), (3000, 350))
LONG_HAUL_CRUISE_FL = 370

# A timetable's block time: taxi, climb and approach, plus the distance at a typical speed.
BLOCK_OVERHEAD_MINUTES = 48
BLOCK_SPEED_KMH = 850
MID_LATITUDE_WESTERLY_KMH = 70
BLOCK_ROUNDING_MINUTES = 5


@dataclass(frozen=True)
class FlightPlan:
    """`departure_at` and `arrival_at` are gate times. The reported runway times are optional."""

    origin: Airport
    destination: Airport
    departure_at: datetime
    arrival_at: datetime
    filed_cruise_fl: int | None = None
    reported_takeoff_at: datetime | None = None
    reported_landing_at: datetime | None = None

    @property
    def distance_km(self) -> float:
        return compute_distance_km(self.origin, self.destination)

    @property
    def block_minutes(self) -> float:
        return compute_minutes_between(self.departure_at, self.arrival_at)

    @property
    def cruise_fl(self) -> int:
        return self.filed_cruise_fl or estimate_cruise_fl(self.distance_km)

    @property
    def takeoff_at(self) -> datetime:
        taxi_out = self._scale_taxi_time(TAXI_OUT_MINUTES)
        return self.reported_takeoff_at or self.departure_at.astimezone(UTC) + taxi_out

    @property
    def landing_at(self) -> datetime:
        taxi_in = self._scale_taxi_time(TAXI_IN_MINUTES)
        return self.reported_landing_at or self.arrival_at.astimezone(UTC) - taxi_in

    def _scale_taxi_time(self, standard_minutes: int) -> timedelta:
        max_taxi_minutes = self.block_minutes * MAX_TAXI_SHARE
        scale = min(1.0, max_taxi_minutes / (TAXI_OUT_MINUTES + TAXI_IN_MINUTES))
        return timedelta(seconds=round(standard_minutes * scale * 60))


def compute_minutes_between(start: datetime, end: datetime) -> float:
    """Return elapsed minutes. Plain subtraction compares wall clocks when `tzinfo` is shared."""
    return (end.timestamp() - start.timestamp()) / 60


def estimate_cruise_fl(distance_km: float) -> int:
    for max_distance_km, cruise_fl in CRUISE_FL_BY_DISTANCE:
        if distance_km < max_distance_km:
            return cruise_fl
    return LONG_HAUL_CRUISE_FL


def estimate_block_minutes(origin: Airport, destination: Airport) -> int:
    """Return a typical scheduled block time. Prevailing westerlies shorten eastbound flights."""
    mean_lat_rad = math.radians((origin.lat + destination.lat) / 2)
    eastward_deg = ((destination.lon - origin.lon + 180) % 360 - 180) * math.cos(mean_lat_rad)
    course_rad = math.atan2(eastward_deg, destination.lat - origin.lat)
    westerly_kmh = MID_LATITUDE_WESTERLY_KMH * abs(math.sin(2 * mean_lat_rad))
    speed_kmh = BLOCK_SPEED_KMH + westerly_kmh * math.sin(course_rad)
    minutes = BLOCK_OVERHEAD_MINUTES + compute_distance_km(origin, destination) / speed_kmh * 60
    return min(round(minutes / BLOCK_ROUNDING_MINUTES) * BLOCK_ROUNDING_MINUTES, MAX_BLOCK_MINUTES)


def validate_route(origin: Airport, destination: Airport) -> None:
    if compute_distance_km(origin, destination) < MIN_ROUTE_DISTANCE_KM:
        raise LullwingError(
            ErrorCode.SAME_AIRPORT,
            f"destination must differ from origin, got {origin.iata} and {destination.iata}",
            field="destination",
        )


def validate_flight_plan(plan: FlightPlan) -> None:
    """Raise a `LullwingError` that names the first invalid field of `plan`."""
    validate_route(plan.origin, plan.destination)
    if plan.block_minutes <= 0:
        raise LullwingError(
            ErrorCode.ARRIVAL_BEFORE_DEPARTURE,
            f"arrival must be after departure {plan.departure_at.isoformat()}, "
            f"got {plan.arrival_at.isoformat()}",
            field="arrival",
        )
    if plan.block_minutes > MAX_BLOCK_MINUTES:
        raise LullwingError(
            ErrorCode.BLOCK_TIME_TOO_LONG,
            f"arrival must be at most {MAX_BLOCK_MINUTES // 60} h after departure, "
            f"got a block time of {plan.block_minutes:.0f} min",
            field="arrival",
        )
    cruise_fl = plan.filed_cruise_fl
    if cruise_fl is not None and not MIN_CRUISE_FL <= cruise_fl <= MAX_CRUISE_FL:
        raise LullwingError(
            ErrorCode.CRUISE_FL_OUT_OF_RANGE,
            f"cruise_fl must be between {MIN_CRUISE_FL} and {MAX_CRUISE_FL}, got {cruise_fl}",
            field="cruise_fl",
        )
