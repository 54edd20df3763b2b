"""Places sample storms, advisories and pilot reports along a path."""

import math
from datetime import datetime, timedelta
from random import Random

import numpy as np

from dev.fakes.weather.fields import compute_moisture
from dev.fakes.weather.scenarios import ReportPlacement, Scenario, StormPlacement
from lullwing.domain.geodesy import FloatArray
from lullwing.domain.intensity import Intensity
from lullwing.domain.path import TimedPath
from lullwing.domain.weather_records import AdvisoryArea, StormCell, TurbulenceObservation

STORM_MIN_MOISTURE = 1.0
STORM_MAX_LAT = 48
STORM_SPEED_MS = 10.0
ADVISORY_SPEED_KMH = 28.0
ADVISORY_MARGIN = timedelta(hours=1)
CELL_VERTEX_COUNT = 28
ADVISORY_VERTEX_COUNT = 6
REPORT_CROSS_TRACK_KM = 25.0
REPORT_PROBABILITY_PER_SAMPLE = 0.04


def generate_scenario(path: TimedPath) -> Scenario:
    """Put storms at the moisture peaks of an unnamed route, and reports over North America."""
    random = Random(path.origin.icao + path.destination.icao)
    samples, distances_km = path.samples, path.sample_distances_km
    is_reporting = (samples.altitude_ft == path.peak_altitude_ft) & (samples.lat > 25)
    is_reporting &= (samples.lat < 55) & (samples.lon > -125) & (samples.lon < -65)
    reports = tuple(
        ReportPlacement(
            along_km,
            above_cruise_ft=random.choice([-2000, -1000, 0, 2000]),
            age_minutes=random.randrange(10, 150),
            intensity=random.choice([Intensity.SMOOTH, Intensity.LIGHT]),
            aircraft_type=random.choice(["Boeing 737", "Airbus A320", "Boeing 787", None]),
        )
        for along_km in distances_km[is_reporting].tolist()
        if random.random() < REPORT_PROBABILITY_PER_SAMPLE
    )
    moisture = compute_moisture(samples)
    is_peak = (moisture > np.roll(moisture, 1)) & (moisture > np.roll(moisture, -1))
    has_storm = is_peak & (moisture > STORM_MIN_MOISTURE) & (np.abs(samples.lat) < STORM_MAX_LAT)
    storms = tuple(
        StormPlacement(
            along_km,
            edge_km=random.choice([-1, 1]) * random.uniform(10, 130),
            radius_km=random.uniform(14, 36),
            top_altitude_ft=random.randrange(32_000, 48_000, 1000),
            motion_angle_deg=random.uniform(0, 360),
        )
        for along_km in distances_km[has_storm].tolist()
    )
    return Scenario(storms=storms, reports=reports)


def build_storm_cell(storm: StormPlacement, path: TimedPath) -> StormCell:
    bearing_rad = math.radians(_compute_motion_bearing_deg(storm, path))
    return StormCell(
        outline=_build_outline(storm, path, CELL_VERTEX_COUNT),
        top_altitude_ft=storm.top_altitude_ft,
        eastward_motion_ms=STORM_SPEED_MS * math.sin(bearing_rad),
        northward_motion_ms=STORM_SPEED_MS * math.cos(bearing_rad),
    )


def build_advisory_area(area: StormPlacement, path: TimedPath) -> AdvisoryArea:
    outline = _build_outline(area, path, ADVISORY_VERTEX_COUNT)
    return AdvisoryArea(
        id=_build_id(path, area.along_km),
        outline=[(lon, lat) for lon, lat in outline.tolist()],
        valid_from=path.takeoff_at - ADVISORY_MARGIN,
        valid_until=path.takeoff_at + timedelta(minutes=path.airborne_minutes) + ADVISORY_MARGIN,
        top_altitude_ft=area.top_altitude_ft,
        motion_bearing_deg=_compute_motion_bearing_deg(area, path),
        motion_speed_kmh=ADVISORY_SPEED_KMH,
    )


def build_observation(
    report: ReportPlacement, path: TimedPath, polled_at: datetime
) -> TurbulenceObservation:
    lat, lon = path.great_circle.compute_positions(report.along_km, REPORT_CROSS_TRACK_KM)
    return TurbulenceObservation(
        id=_build_id(path, report.along_km),
        observed_at=polled_at - timedelta(minutes=report.age_minutes),
        lat=round(float(lat), 3),
        lon=round(float(lon), 3),
        altitude_ft=round(path.peak_altitude_ft) + report.above_cruise_ft,
        intensity=report.intensity,
        aircraft_type=report.aircraft_type,
    )


def _build_outline(storm: StormPlacement, path: TimedPath, vertex_count: int) -> FloatArray:
    """Return an irregular closed ring whose nearest vertex is `edge_km` from the route."""
    random = Random(storm.along_km)
    angles = np.arange(vertex_count + 1) % vertex_count * 2 * np.pi / vertex_count
    radii_km = np.full_like(angles, storm.radius_km)
    for lobe_count in (2, 3, 5):
        phase = random.uniform(0, 2 * np.pi)
        radii_km += storm.radius_km * 0.36 / lobe_count * np.cos(lobe_count * angles + phase)
    along_km, cross_km = radii_km * np.cos(angles), radii_km * np.sin(angles)
    if storm.edge_km:
        nearest_index = np.argmin(cross_km * np.sign(storm.edge_km))
        along_km -= along_km[nearest_index]
        cross_km += storm.edge_km - cross_km[nearest_index]
    lat, lon = path.great_circle.compute_positions(along_km + storm.along_km, cross_km)
    return np.column_stack([lon, lat])


def _compute_motion_bearing_deg(storm: StormPlacement, path: TimedPath) -> float:
    lat, lon = path.great_circle.compute_positions(storm.along_km)
    return (float(path.great_circle.compute_courses_deg(lat, lon)) + storm.motion_angle_deg) % 360


def _build_id(path: TimedPath, along_km: float) -> str:
    return f"sample-{path.origin.iata}-{path.destination.iata}-{along_km:.0f}"
