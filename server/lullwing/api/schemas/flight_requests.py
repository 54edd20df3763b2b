"""Requests that add, change and merge flights."""

import datetime as dt
from typing import Literal
from uuid import UUID

from pydantic import Field

from lullwing.api.schemas.flights import FlightDetail
from lullwing.serialization import JsonModel

MAX_MERGE_FLIGHT_COUNT = 500


class ManualSchedule(JsonModel):
    """Gate times, each local to its airport."""

    date: dt.date
    departure_time: dt.time
    arrival_time: dt.time
    arrival_date: dt.date | None = None
    """When absent, the date that puts the block time nearest to the estimate for the route."""
    cruise_fl: int | None = None


class ManualLegInput(JsonModel):
    kind: Literal["manual"]
    origin: str
    """An IATA or ICAO code."""
    destination: str
    schedule: ManualSchedule
    flight_number: str | None = None


class ListedLegInput(JsonModel):
    """A leg that the search returned."""

    kind: Literal["listed"]
    flight_number: str
    date: dt.date
    origin: str
    destination: str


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
    detail: FlightDetail
    """The copy on the device. The server stores nothing about a guest."""
    changes: FlightChanges | None = None


class MergeRequest(JsonModel):
    details: list[FlightDetail] = Field(max_length=MAX_MERGE_FLIGHT_COUNT)


class MergeResult(JsonModel):
    flight_ids: dict[UUID, UUID]
    """The id in the account of each guest flight id."""
