"""The `FlightSource` of a deployment without a flight data vendor."""

from datetime import date

from lullwing.domain.leg_records import (
    FlightNumber,
    InboundLeg,
    LegKey,
    RecentArrival,
    Route,
    ScheduledLeg,
    StatusReport,
)
from lullwing.interfaces import SourceUnavailableError

NOT_CONNECTED_MESSAGE = "no flight source is connected"


class DisconnectedFlightSource:
    is_connected = False

    def find_legs(self, query: FlightNumber | Route, departure_date: date) -> list[ScheduledLeg]:
        raise SourceUnavailableError(NOT_CONNECTED_MESSAGE)

    def get_status(self, leg_key: LegKey) -> StatusReport | None:
        raise SourceUnavailableError(NOT_CONNECTED_MESSAGE)

    def get_inbound_leg(self, leg_key: LegKey) -> InboundLeg | None:
        raise SourceUnavailableError(NOT_CONNECTED_MESSAGE)

    def get_recent_arrivals(self, leg_key: LegKey, max_count: int) -> list[RecentArrival]:
        raise SourceUnavailableError(NOT_CONNECTED_MESSAGE)
