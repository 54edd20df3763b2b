"""The timed great-circle path: where the aircraft is, how high and when."""

from dataclasses import dataclass
from datetime import datetime
from functools import cached_property

import numpy as np

from lullwing.domain.airport import Airport
from lullwing.domain.flight_plan import FlightPlan, compute_minutes_between
from lullwing.domain.geodesy import FloatArray, GreatCircle
from lullwing.domain.units import FEET_PER_FLIGHT_LEVEL

SAMPLE_SPACING_KM = 50.0
RAMP_MINUTES = 20.0
RAMP_SPEED_RATIO = 0.7
MIN_AIRBORNE_MINUTES = 1.0


@dataclass(frozen=True, eq=False)
class SamplePoints:
    """Points in four dimensions, as arrays of one length. Altitudes are pressure altitudes."""

    lat: FloatArray
    lon: FloatArray
    altitude_ft: FloatArray
    epoch_seconds: FloatArray


@dataclass(frozen=True, eq=False)
class TimedPath:
    """A flight from takeoff to landing. Minutes count from takeoff.

    The `phase_*` arrays hold takeoff, top of climb, top of descent and landing. Distance and
    altitude are linear in time between them.
    """

    origin: Airport
    destination: Airport
    takeoff_at: datetime
    great_circle: GreatCircle
    phase_minutes: FloatArray
    phase_distances_km: FloatArray
    phase_altitudes_ft: FloatArray

    @property
    def distance_km(self) -> float:
        return self.great_circle.length_km

    @property
    def airborne_minutes(self) -> float:
        return float(self.phase_minutes[-1])

    @property
    def peak_altitude_ft(self) -> float:
        return float(self.phase_altitudes_ft[1])

    @cached_property
    def sample_distances_km(self) -> FloatArray:
        """Along-track distances of the samples: the origin, every 50 km, and the destination."""
        return np.append(np.arange(0.0, self.distance_km, SAMPLE_SPACING_KM), self.distance_km)

    @cached_property
    def sample_minutes(self) -> FloatArray:
        return self.compute_minutes_at(self.sample_distances_km)

    @cached_property
    def samples(self) -> SamplePoints:
        return self.compute_points_at(self.sample_minutes)

    def compute_minutes_at(self, along_track_km: FloatArray | float) -> FloatArray:
        """Return the passing minutes of `along_track_km`, clamped at the airports."""
        return np.asarray(np.interp(along_track_km, self.phase_distances_km, self.phase_minutes))

    def compute_distances_km_at(self, minutes: FloatArray | float) -> FloatArray:
        """Return the along-track distances at `minutes`, clamped at the airports."""
        return np.asarray(np.interp(minutes, self.phase_minutes, self.phase_distances_km))

    def compute_points_at(self, minutes: FloatArray) -> SamplePoints:
        lat, lon = self.great_circle.compute_positions(self.compute_distances_km_at(minutes))
        return SamplePoints(
            lat=lat,
            lon=lon,
            altitude_ft=np.interp(minutes, self.phase_minutes, self.phase_altitudes_ft),
            epoch_seconds=self.takeoff_at.timestamp() + minutes * 60,
        )


def build_timed_path(plan: FlightPlan) -> TimedPath:
    great_circle = GreatCircle.from_endpoints(plan.origin, plan.destination)
    distance_km = great_circle.length_km
    airborne_minutes = max(
        compute_minutes_between(plan.takeoff_at, plan.landing_at), MIN_AIRBORNE_MINUTES
    )
    ramp_minutes = min(RAMP_MINUTES, airborne_minutes / 2)
    cruise_minutes = airborne_minutes - 2 * ramp_minutes
    cruise_km_per_minute = distance_km / (cruise_minutes + 2 * ramp_minutes * RAMP_SPEED_RATIO)
    ramp_km = ramp_minutes * RAMP_SPEED_RATIO * cruise_km_per_minute
    origin_ft, destination_ft = plan.origin.elevation_ft, plan.destination.elevation_ft
    peak_ft = max(
        plan.cruise_fl * FEET_PER_FLIGHT_LEVEL * ramp_minutes / RAMP_MINUTES,
        origin_ft,
        destination_ft,
    )
    return TimedPath(
        origin=plan.origin,
        destination=plan.destination,
        takeoff_at=plan.takeoff_at,
        great_circle=great_circle,
        phase_minutes=np.array([0, ramp_minutes, ramp_minutes + cruise_minutes, airborne_minutes]),
        phase_distances_km=np.array([0, ramp_km, distance_km - ramp_km, distance_km]),
        phase_altitudes_ft=np.array([origin_ft, peak_ft, peak_ft, destination_ft], dtype=float),
    )
