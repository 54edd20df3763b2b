"""The airport value type."""

from dataclasses import dataclass
from enum import StrEnum


class AirportRole(StrEnum):
    DEPARTURE = "departure"
    ARRIVAL = "arrival"


@dataclass(frozen=True)
class Airport:
    """An airport. A leg stores a copy, so later changes to the reference data do not affect it."""

    icao: str
    iata: str
    name: str
    city: str
    country_code: str
    lat: float
    lon: float
    elevation_ft: int
    time_zone: str
