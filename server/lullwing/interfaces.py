"""The protocols that an entry point implements and passes to `create_app`."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Protocol
from uuid import UUID

from lullwing.domain.account_records import VerifiedPurchase
from lullwing.domain.airport import Airport
from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.domain.leg_records import (
    FlightNumber,
    InboundLeg,
    LegKey,
    RecentArrival,
    Route,
    ScheduledLeg,
    StatusReport,
)
from lullwing.domain.notification_records import NotificationMessage
from lullwing.domain.path import SamplePoints, TimedPath
from lullwing.domain.weather_records import (
    AdvisoryArea,
    EdrGrid,
    ModelRun,
    PointWeather,
    StormStep,
    SurfaceWeather,
    TurbulenceObservation,
)


class SourceUnavailableError(LullwingError):
    """A flight or weather source failed, timed out or is not connected."""

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.SOURCE_UNAVAILABLE, message)


class Clock(Protocol):
    def get_current_time(self) -> datetime:
        """Return the current time in UTC."""


class WeatherSource(Protocol):
    """Every method can raise `SourceUnavailableError`. A result of None means unknown."""

    def get_latest_model_run(self) -> ModelRun | None: ...

    def get_edr_grid(self, model_run: ModelRun, path: TimedPath) -> EdrGrid: ...

    def get_point_weather(self, model_run: ModelRun, points: SamplePoints) -> PointWeather: ...

    def get_storms(
        self, model_run: ModelRun, path: TimedPath, radius_km: float
    ) -> Sequence[StormStep]:
        """Return the steps valid during the flight, in time order. Other times are unknown.

        Each step holds at least the cells within `radius_km` of the part of `path` flown during
        its validity.
        """

    def get_storm_advisories(self, path: TimedPath) -> Sequence[AdvisoryArea] | None:
        """Return at least the areas near `path` that are valid during the flight."""

    def get_pilot_reports(
        self, path: TimedPath, since: datetime
    ) -> Sequence[TurbulenceObservation] | None:
        """Return at least the reports near `path` that were observed at or after `since`."""

    def get_airport_weather(
        self, model_run: ModelRun, airport: Airport, valid_at: datetime
    ) -> SurfaceWeather | None: ...


class FlightSource(Protocol):
    """Every method can raise `SourceUnavailableError`."""

    @property
    def is_connected(self) -> bool: ...

    def find_legs(self, query: FlightNumber | Route, departure_date: date) -> list[ScheduledLeg]:
        """Return the matching legs in departure order, with IATA airline codes."""

    def get_status(self, leg_key: LegKey) -> StatusReport | None:
        """Return None when the source does not know the leg."""

    def get_inbound_leg(self, leg_key: LegKey) -> InboundLeg | None: ...

    def get_recent_arrivals(self, leg_key: LegKey, max_count: int) -> list[RecentArrival]:
        """Return the latest arrivals of this number on this route, oldest first."""


class Push(Protocol):
    """Delivery to a user's devices. A failure raises a `serviceUnavailable` error."""

    def send_notification(self, user_id: UUID, message: NotificationMessage) -> None: ...


class PurchaseVerifier(Protocol):
    @property
    def is_connected(self) -> bool: ...

    def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        """Ask the store. A failure raises a `purchaseRejected` or `storeUnavailable` error."""


class Mailer(Protocol):
    def send_sign_in_code(self, email: str, code: str) -> None:
        """Send `code` to `email`. A failure raises a `mailFailed` error."""


@dataclass(frozen=True)
class Services:
    clock: Clock
    weather_source: WeatherSource
    flight_source: FlightSource
    push: Push
    purchase_verifier: PurchaseVerifier
    mailer: Mailer
