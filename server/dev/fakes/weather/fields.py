"""Global sample weather that is smooth in space and time."""

import math
from datetime import datetime
from functools import cache
from zlib import crc32

import numpy as np

from lullwing.domain.airport import Airport
from lullwing.domain.geodesy import EARTH_RADIUS_KM, FloatArray, convert_to_unit_vectors
from lullwing.domain.path import SamplePoints
from lullwing.domain.weather_records import ModelRun, SurfaceWeather

WAVE_COUNT = 12
WAVE_PERIOD_SECONDS = 40 * 3600
VERTICAL_WAVELENGTH_FT = 120_000
MEDIAN_EDR = 0.052
LOG_EDR_DEVIATION = 0.62
THERMAL_PEAK_EDR = 0.16
THERMAL_DEPTH_FT = 16_000

# The named route MIA–ATL has storms at both airports.
STORMY_AIRPORTS = {"MIA", "ATL"}


def compute_noise(name: str, points: SamplePoints, wavelength_km: float) -> FloatArray:
    """Return a sum of traveling waves with mean 0 and variance 1, seeded by `name`."""
    positions = convert_to_unit_vectors(points.lat, points.lon) * EARTH_RADIUS_KM / wavelength_km
    heights = points.altitude_ft / VERTICAL_WAVELENGTH_FT
    coordinates = np.column_stack([positions, heights, points.epoch_seconds / WAVE_PERIOD_SECONDS])
    wave_vectors, phases = _create_waves(name)
    waves = np.sin(2 * np.pi * (coordinates @ wave_vectors + phases))
    return np.asarray(waves.sum(axis=1) * math.sqrt(2 / WAVE_COUNT))


def compute_background_edr(model_run: ModelRun, points: SamplePoints) -> FloatArray:
    """Return log-normal turbulence that varies a little by run, and daytime thermals."""
    run_noise = compute_noise(model_run.run_at.isoformat(), points, 1500)
    noise = 0.97 * compute_noise("turbulence", points, 1100) + 0.24 * run_noise
    return np.maximum(MEDIAN_EDR * np.exp(LOG_EDR_DEVIATION * noise), compute_thermal_edr(points))


def compute_thermal_edr(points: SamplePoints) -> FloatArray:
    clear_share = 1 - convert_to_cloud_percent(compute_moisture(points)) / 100
    heating = clear_share * np.maximum(_compute_diurnal_cycle(points), 0)
    height_share = np.exp(-((points.altitude_ft / THERMAL_DEPTH_FT) ** 2))
    return np.asarray(THERMAL_PEAK_EDR * heating * height_share)


def compute_moisture(points: SamplePoints) -> FloatArray:
    """Return the noise behind clouds, rain and storms, which is the same at every altitude."""
    ground = SamplePoints(points.lat, points.lon, np.zeros_like(points.lat), points.epoch_seconds)
    return compute_noise("moisture", ground, 1700)


def compute_wind_ms(points: SamplePoints) -> tuple[FloatArray, FloatArray]:
    """Return eastward and northward wind: a meandering jet in each hemisphere, and trade winds."""
    jet_lat = 42 + 5 * compute_noise("meander", points, 5000)
    jet_share = np.exp(-(((np.abs(points.lat) - jet_lat) / 15) ** 2))
    height_share = 0.15 + 0.85 * np.clip(points.altitude_ft / 35_000, 0, 1)
    eastward_ms = 46 * jet_share - 6 + 5 * compute_noise("eastward", points, 3000)
    northward_ms = (5 + 7 * jet_share) * compute_noise("northward", points, 4000)
    return eastward_ms * height_share, northward_ms * height_share


def convert_to_cloud_percent(moisture: FloatArray) -> FloatArray:
    return 50 + 50 * np.tanh(1.3 * (moisture - 0.4))


def compute_surface_weather(airport: Airport, valid_at: datetime) -> SurfaceWeather:
    point = SamplePoints(*np.array([[airport.lat], [airport.lon], [0], [valid_at.timestamp()]]))
    has_thunderstorm = airport.iata in STORMY_AIRPORTS
    moisture = compute_moisture(point)
    if has_thunderstorm:
        moisture = 2 + moisture / 4
    precipitation_mm_per_hour = 3 * max(moisture.item() - 1.1, 0)
    eastward_ms, northward_ms = (component.item() for component in compute_wind_ms(point))
    temperature_c = _compute_temperature_c(airport, valid_at, point)
    return SurfaceWeather(
        temperature_c=temperature_c,
        eastward_wind_ms=eastward_ms,
        northward_wind_ms=northward_ms,
        gust_ms=1.4 * math.hypot(eastward_ms, northward_ms) + 2 * precipitation_mm_per_hour,
        visibility_km=24 / (1 + 1.5 * precipitation_mm_per_hour),
        cloud_percent=convert_to_cloud_percent(moisture).item(),
        precipitation_mm_per_hour=precipitation_mm_per_hour,
        is_snow=temperature_c < 0,
        has_thunderstorm=has_thunderstorm,
    )


def _compute_temperature_c(airport: Airport, valid_at: datetime, point: SamplePoints) -> float:
    northern_summer = math.cos(2 * math.pi * (valid_at.timetuple().tm_yday - 200) / 365)
    annual_mean_c = 28 - 0.0075 * airport.lat**2 - airport.elevation_ft / 1000
    seasonal_c = 0.22 * airport.lat * northern_summer
    variation_c = 4 * _compute_diurnal_cycle(point) + 1.5 * compute_noise("warmth", point, 3000)
    return annual_mean_c + seasonal_c + variation_c.item()


def _compute_diurnal_cycle(points: SamplePoints) -> FloatArray:
    """Return 1 at 14:00 solar time and -1 at 02:00."""
    solar_hours = points.epoch_seconds / 3600 + points.lon / 15
    return np.cos(2 * np.pi * (solar_hours - 14) / 24)


@cache
def _create_waves(name: str) -> tuple[FloatArray, FloatArray]:
    generator = np.random.default_rng(crc32(name.encode()))
    return generator.normal(0, 0.7, (5, WAVE_COUNT)), generator.random(WAVE_COUNT)
