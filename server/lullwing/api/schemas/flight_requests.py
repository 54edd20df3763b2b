"""Requests that add, change and merge flights."""

import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from lullwing.api.schemas.device_flights import DeviceFlightDetail
from lullwing.api.schemas.flights import FlightDetail
from lullwing.api.schemas.search import SearchText
from lullwing.serialization import JsonModel

MAX_MERGE_FLIGHT_COUNT = 500
MAX_MERGE_BODY_BYTES = 32 * 1024 * 1024
MAX_GUEST_REFRESH_BODY_BYTES = 1024 * 1024


def _validate_local_time(value: dt.time) -> dt.time:
    if value.tzinfo is not None:
        raise ValueError(f"time must be local to its airport, without a UTC offset, got {value}")
    return value.replace(second=0, microsecond=0)


LocalTime = Annotated[dt.time, AfterValidator(_validate_local_time)]


class ManualSchedule(JsonModel):
    """Gate times, each local to its airport."""

    date: dt.date
    departure_time: LocalTime
    arrival_time: LocalTime
    arrival_date: dt.date | None = None
    """When absent, the date that puts the block time nearest to the estimate for the route."""
    cruise_fl: int | None = None


class ManualLegInput(JsonModel):
    kind: Literal["manual"]
    origin: SearchText
    """An IATA or ICAO code."""
    destination: SearchText
    schedule: ManualSchedule
    flight_number: SearchText | None = None


class ListedLegInput(JsonModel):
    """A leg that the search returned."""

    kind: Literal["listed"]
    flight_number: SearchText
    date: dt.date
    origin: SearchText
    destination: SearchText


class FlightCreateRequest(JsonModel):
    leg: ListedLegInput | ManualLegInput = Field(discriminator="kind")


class FlightCreateResult(JsonModel):
    detail: FlightDetail
    is_new: bool
    """False when the user already tracked this leg."""


class FlightChanges(JsonModel):
    notify_enabled: bool | None = None
    is_landed: Literal[True] | None = None
    """Marks the flight as landed, for this user only."""
    schedule: ManualSchedule | None = None
    """Replaces the times of a manually entered flight."""


class GuestRefreshRequest(JsonModel):
    detail: DeviceFlightDetail
    """The copy on the device. The server stores nothing about a guest."""
    changes: FlightChanges | None = None


class MergeRequest(JsonModel):
    details: list[DeviceFlightDetail] = Field(max_length=MAX_MERGE_FLIGHT_COUNT)


class MergeResult(JsonModel):
    flight_ids: dict[UUID, UUID]
    """The id in the account of each guest flight id."""
