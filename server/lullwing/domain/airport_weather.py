"""The airport weather records of the API."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum


class SkyCondition(StrEnum):
    CLEAR = "clear"
    PARTLY_CLOUDY = "partlyCloudy"
    CLOUDY = "cloudy"
    FOG = "fog"
    RAIN = "rain"
    SNOW = "snow"
    THUNDERSTORM = "thunderstorm"


@dataclass(frozen=True)
class AirportWeather:
    valid_at: datetime
    model_run_at: datetime
    is_sample_data: bool
    condition: SkyCondition
    is_daytime: bool
    condition_text: str
    """A short label, such as "Partly cloudy"."""
    description: str
    """One sentence with no temperature or distance, so that it holds in both unit systems."""
    temperature_c: float
    wind_kmh: float
    wind_from_deg: int
    gust_kmh: float
    visibility_km: float
    precipitation_mm_per_hour: float


@dataclass(frozen=True)
class ArrivalOutlook:
    at_arrival: AirportWeather
    hourly: list[AirportWeather]
    """From 2 h before to 2 h after the arrival. Hours without coverage are absent."""
    condition_notes: list[str]
    """Sentences on what the wind, visibility and precipitation mean for the approach."""
