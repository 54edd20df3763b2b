"""Converts model weather at an airport to a condition, a description and notes."""

import math
from collections.abc import Sequence
from datetime import datetime

from lullwing.domain.airport import Airport
from lullwing.domain.airport_weather import AirportWeather, SkyCondition
from lullwing.domain.local_time import convert_to_local_time
from lullwing.domain.sun import is_daytime
from lullwing.domain.units import KMH_PER_MS
from lullwing.domain.weather_records import ModelRun, SurfaceWeather

MIN_PRECIPITATION_MM_PER_HOUR = 0.1
FOG_MAX_VISIBILITY_KM = 1.0
LOW_VISIBILITY_KM = 5.0
PARTLY_CLOUDY_MIN_PERCENT = 25
CLOUDY_MIN_PERCENT = 75
BREEZE_MIN_KMH = 6
STEADY_BREEZE_MIN_KMH = 20
STRONG_WIND_MIN_KMH = 39
GUSTY_MIN_KMH = 45

# Each scale pairs an inclusive lower limit with its label, from the highest limit down.
type Scale = Sequence[tuple[float, str]]

TEMPERATURE_SCALE_C = (
    (30, "A hot"),
    (22, "A warm"),
    (15, "A mild"),
    (7, "A cool"),
    (-5, "A cold"),
    (-math.inf, "A very cold"),
)
LOCAL_HOUR_SCALE = ((22, "night"), (17, "evening"), (12, "afternoon"), (5, "morning"), (0, "night"))
WIND_SCALE_KMH = (
    (STRONG_WIND_MIN_KMH, "a strong wind"),
    (STEADY_BREEZE_MIN_KMH, "a steady breeze"),
    (BREEZE_MIN_KMH, "a light breeze"),
)
PRECIPITATION_SCALES_MM_PER_HOUR = {
    SkyCondition.RAIN: ((7.6, "Heavy rain"), (2.5, "Rain"), (0.0, "Light rain")),
    SkyCondition.SNOW: ((2.5, "Heavy snow"), (1.0, "Snow"), (0.0, "Light snow")),
}
TEXT_BY_CONDITION = {
    SkyCondition.CLEAR: "Clear",
    SkyCondition.PARTLY_CLOUDY: "Partly cloudy",
    SkyCondition.CLOUDY: "Cloudy",
    SkyCondition.FOG: "Fog",
    SkyCondition.THUNDERSTORM: "Storms nearby",
}
COMPASS_POINTS = (
    "north",
    "northeast",
    "east",
    "southeast",
    "south",
    "southwest",
    "west",
    "northwest",
)
NOTE_BY_CONDITION = {
    SkyCondition.RAIN: "Rain is routine for crews. You may notice firmer braking after landing.",
    SkyCondition.SNOW: "Airports clear snow from their runways, which can add a wait.",
    SkyCondition.THUNDERSTORM: (
        "Storms are forecast near the airport. "
        "Crews usually fly around them or wait for them to pass, which can add time."
    ),
}


def describe_airport_weather(
    surface: SurfaceWeather, airport: Airport, valid_at: datetime, model_run: ModelRun
) -> AirportWeather:
    eastward_ms, northward_ms = surface.eastward_wind_ms, surface.northward_wind_ms
    wind_kmh = round(math.hypot(eastward_ms, northward_ms) * KMH_PER_MS, 1)
    wind_from_deg = round(math.degrees(math.atan2(-eastward_ms, -northward_ms))) % 360
    condition = _classify_sky(surface)
    temperature_text = _select_label(TEMPERATURE_SCALE_C, surface.temperature_c)
    time_text = _select_label(LOCAL_HOUR_SCALE, convert_to_local_time(valid_at, airport).hour)
    gust_kmh = max(round(surface.gust_ms * KMH_PER_MS, 1), wind_kmh)
    wind_text = _describe_wind(wind_kmh, gust_kmh, wind_from_deg)
    is_dry = surface.precipitation_mm_per_hour < MIN_PRECIPITATION_MM_PER_HOUR
    return AirportWeather(
        valid_at=valid_at,
        model_run_at=model_run.run_at,
        is_sample_data=model_run.is_sample_data,
        condition=condition,
        is_daytime=is_daytime(airport, valid_at),
        condition_text=_describe_condition(condition, surface.precipitation_mm_per_hour),
        description=f"{temperature_text} {time_text} with {wind_text}.",
        temperature_c=round(surface.temperature_c, 1),
        wind_kmh=wind_kmh,
        wind_from_deg=wind_from_deg,
        gust_kmh=gust_kmh,
        visibility_km=round(surface.visibility_km, 1),
        precipitation_mm_per_hour=0.0 if is_dry else round(surface.precipitation_mm_per_hour, 1),
    )


def write_condition_notes(weather: AirportWeather) -> list[str]:
    """Say what the wind, the visibility and any precipitation mean for the approach."""
    notes = [_write_wind_note(weather), _write_visibility_note(weather)]
    if weather.condition in NOTE_BY_CONDITION:
        notes.insert(0, NOTE_BY_CONDITION[weather.condition])
    return notes


def _classify_sky(surface: SurfaceWeather) -> SkyCondition:
    if surface.has_thunderstorm:
        return SkyCondition.THUNDERSTORM
    if surface.precipitation_mm_per_hour >= MIN_PRECIPITATION_MM_PER_HOUR:
        return SkyCondition.SNOW if surface.is_snow else SkyCondition.RAIN
    if surface.visibility_km < FOG_MAX_VISIBILITY_KM:
        return SkyCondition.FOG
    if surface.cloud_percent >= CLOUDY_MIN_PERCENT:
        return SkyCondition.CLOUDY
    if surface.cloud_percent >= PARTLY_CLOUDY_MIN_PERCENT:
        return SkyCondition.PARTLY_CLOUDY
    return SkyCondition.CLEAR


def _describe_condition(condition: SkyCondition, precipitation_mm_per_hour: float) -> str:
    if scale := PRECIPITATION_SCALES_MM_PER_HOUR.get(condition):
        return _select_label(scale, precipitation_mm_per_hour)
    return TEXT_BY_CONDITION[condition]


def _describe_wind(wind_kmh: float, gust_kmh: float, wind_from_deg: int) -> str:
    point_count = len(COMPASS_POINTS)
    direction = COMPASS_POINTS[round(wind_from_deg / 360 * point_count) % point_count]
    if gust_kmh >= GUSTY_MIN_KMH and wind_kmh < STRONG_WIND_MIN_KMH:
        return f"gusts from the {direction}"
    if wind_kmh < BREEZE_MIN_KMH:
        return "hardly any wind"
    return f"{_select_label(WIND_SCALE_KMH, wind_kmh)} from the {direction}"


def _write_wind_note(weather: AirportWeather) -> str:
    if weather.wind_kmh >= STRONG_WIND_MIN_KMH or weather.gust_kmh >= GUSTY_MIN_KMH:
        return (
            "The wind may make the last few minutes bumpy and the landing firm. "
            "Crews train for this, and sometimes choose a second approach."
        )
    if weather.condition is SkyCondition.THUNDERSTORM:
        return "The wind can pick up near storms, so the last few minutes may be bumpy."
    if weather.wind_kmh >= STEADY_BREEZE_MIN_KMH:
        return "The breeze may bring a few small bumps just before landing."
    return "The wind at the airport should be light."


def _write_visibility_note(weather: AirportWeather) -> str:
    if weather.condition is SkyCondition.FOG:
        return (
            "You may not see the ground until just before landing. "
            "Crews use instruments in fog, and arrivals can be delayed."
        )
    if weather.visibility_km < LOW_VISIBILITY_KM:
        return "The view may be hazy. Crews routinely fly the approach on instruments."
    return "Visibility at the airport should be good."


def _select_label(scale: Scale, value: float) -> str:
    return next(label for lower_limit, label in scale if value >= lower_limit)
