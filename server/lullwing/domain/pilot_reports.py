"""Selects the pilot reports near a flight and compares them with its forecast."""

from collections.abc import Sequence
from datetime import datetime, timedelta

import numpy as np

from lullwing.domain.forecast import Agreement, PilotReport, Segment
from lullwing.domain.geodesy import LocationDescriber
from lullwing.domain.intensity import Intensity, get_intensity_rank
from lullwing.domain.outline_edges import project_positions
from lullwing.domain.path import TimedPath
from lullwing.domain.path_ranges import compute_distance_to_range_km, compute_passing_minute
from lullwing.domain.units import FEET_PER_FLIGHT_LEVEL
from lullwing.domain.weather_records import TurbulenceObservation

PILOT_REPORT_MAX_AGE = timedelta(hours=3)
PILOT_REPORT_RADIUS_KM = 100.0
PILOT_REPORT_ALTITUDE_TOLERANCE_FT = 3000
MAX_AGREEING_RANK_DIFFERENCE = 1


def compare_pilot_reports(
    path: TimedPath,
    cruise_fl: int,
    observations: Sequence[TurbulenceObservation],
    segments: Sequence[Segment],
    now: datetime,
    describe_location: LocationDescriber,
) -> list[PilotReport]:
    """Return the reports within 100 km, 3,000 ft and 3 h, all inclusive, by passing time."""
    cruise_ft = cruise_fl * FEET_PER_FLIGHT_LEVEL
    candidates = [
        observation
        for observation in observations
        if abs(observation.altitude_ft - cruise_ft) <= PILOT_REPORT_ALTITUDE_TOLERANCE_FT
        and timedelta(0) <= now - observation.observed_at <= PILOT_REPORT_MAX_AGE
    ]
    along_km, cross_km = project_positions(
        path.great_circle,
        lat=np.array([observation.lat for observation in candidates]),
        lon=np.array([observation.lon for observation in candidates]),
    )
    distances_km = compute_distance_to_range_km(along_km, cross_km, 0, path.distance_km)
    reports = [
        _build_report(path, candidates[index], float(along_km[index]), segments, describe_location)
        for index in np.flatnonzero(distances_km <= PILOT_REPORT_RADIUS_KM)
    ]
    return sorted(reports, key=lambda report: (report.at_min, report.id))


def _build_report(
    path: TimedPath,
    observation: TurbulenceObservation,
    along_km: float,
    segments: Sequence[Segment],
    describe_location: LocationDescriber,
) -> PilotReport:
    forecast_intensity = _find_forecast_intensity(path, along_km, segments)
    return PilotReport(
        id=observation.id,
        observed_at=observation.observed_at,
        lat=observation.lat,
        lon=observation.lon,
        altitude_ft=observation.altitude_ft,
        intensity=observation.intensity,
        aircraft_type=observation.aircraft_type,
        agreement=_classify_agreement(observation.intensity, forecast_intensity),
        forecast_intensity=forecast_intensity,
        at_min=compute_passing_minute(path, along_km),
        location_text=describe_location(observation.lat, observation.lon),
    )


def _find_forecast_intensity(
    path: TimedPath, along_km: float, segments: Sequence[Segment]
) -> Intensity | None:
    """Return the intensity at the route point nearest to `along_km`; None in a coverage gap."""
    # Segment limits are whole kilometers, so the last one can end just short of the destination.
    route_km = min(max(along_km, 0), int(path.distance_km))
    for segment in segments:
        if segment.from_km <= route_km <= segment.to_km:
            return segment.intensity
    return None


def _classify_agreement(reported: Intensity, forecast: Intensity | None) -> Agreement | None:
    if forecast is None:
        return None
    rank_difference = get_intensity_rank(reported) - get_intensity_rank(forecast)
    if abs(rank_difference) <= MAX_AGREEING_RANK_DIFFERENCE:
        return Agreement.AGREES
    return Agreement.STRONGER if rank_difference > 0 else Agreement.WEAKER
