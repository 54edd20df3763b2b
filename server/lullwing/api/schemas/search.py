"""Airport and leg search."""

import datetime as dt
from typing import Annotated

from pydantic import Field

from lullwing.domain.airport import Airport
from lullwing.serialization import JsonModel

MAX_SEARCH_TEXT_LENGTH = 100

SearchText = Annotated[str, Field(max_length=MAX_SEARCH_TEXT_LENGTH)]


class AirportSearchQuery(JsonModel):
    text: SearchText


class AirportList(JsonModel):
    airports: list[Airport]


class LegSearchQuery(JsonModel):
    """Either `flightNumber`, or both `origin` and `destination`."""

    date: dt.date
    flight_number: SearchText | None = None
    origin: SearchText | None = None
    destination: SearchText | None = None


class LegOption(JsonModel):
    airline_code: str
    number: str
    airline_name: str
    operated_by: str | None
    aircraft_type_name: str | None
    date: dt.date
    origin: Airport
    destination: Airport
    sched_dep: dt.datetime
    sched_arr: dt.datetime
    block_minutes: int


class LegList(JsonModel):
    legs: list[LegOption]


class RouteQuery(JsonModel):
    origin: SearchText
    destination: SearchText


class RouteEstimate(JsonModel):
    distance_km: int
    block_minutes: int
    cruise_fl: int
