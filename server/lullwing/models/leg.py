"""Legs: the schedule, status and forecast that all passengers of a flight share."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lullwing.domain.airport import Airport
from lullwing.domain.airport_weather import ArrivalOutlook
from lullwing.domain.flight_plan import FlightPlan
from lullwing.domain.forecast import Forecast, ForecastOverview, ForecastState
from lullwing.domain.leg_records import InboundLeg, RecentArrival
from lullwing.domain.leg_state import LegState, build_expected_plan
from lullwing.domain.rebuild_rules import resolve_forecast_state
from lullwing.models.base import Base, DataclassJson
from lullwing.models.status_event import StatusEvent

type LegIdentity = tuple[str, str, date, str, str]

# The large columns, which a query loads only with `undefer_group`.
DETAIL_GROUP = "detail"


class Leg(Base):
    __tablename__ = "legs"
    __table_args__ = (
        Index(
            "ix_legs_shared_identity",
            "airline_code",
            "number",
            "departure_date",
            "origin_icao",
            "dest_icao",
            unique=True,
            postgresql_where=text("owner_id IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    """Set on a private leg, which holds data from a user. A shared leg has only source data."""
    has_live_status: Mapped[bool]

    airline_code: Mapped[str | None]
    number: Mapped[str | None]
    departure_date: Mapped[date]
    origin_icao: Mapped[str]
    dest_icao: Mapped[str]
    airline_name: Mapped[str | None]
    operated_by: Mapped[str | None]
    origin: Mapped[Airport] = mapped_column(DataclassJson(Airport))
    destination: Mapped[Airport] = mapped_column(DataclassJson(Airport))
    sched_dep: Mapped[datetime]
    sched_arr: Mapped[datetime]

    state: Mapped[LegState] = mapped_column(DataclassJson(LegState))
    last_refreshed_at: Mapped[datetime]
    next_poll_at: Mapped[datetime | None] = mapped_column(index=True)
    inbound_leg: Mapped[InboundLeg | None] = mapped_column(
        DataclassJson(InboundLeg), deferred_group=DETAIL_GROUP
    )
    recent_arrivals: Mapped[list[RecentArrival] | None] = mapped_column(
        DataclassJson(list[RecentArrival]), deferred_group=DETAIL_GROUP
    )
    recent_arrivals_fetched_at: Mapped[datetime | None]

    forecast: Mapped[Forecast | None] = mapped_column(
        DataclassJson(Forecast), deferred_group=DETAIL_GROUP
    )
    arrival_outlook: Mapped[ArrivalOutlook | None] = mapped_column(
        DataclassJson(ArrivalOutlook), deferred_group=DETAIL_GROUP
    )
    forecast_overview: Mapped[ForecastOverview | None] = mapped_column(
        DataclassJson(ForecastOverview)
    )
    model_run_at: Mapped[datetime | None]
    has_rebuild_failed: Mapped[bool]
    next_rebuild_at: Mapped[datetime | None] = mapped_column(index=True)
    rebuild_claimed_until: Mapped[datetime | None]

    events: Mapped[list[StatusEvent]] = relationship(
        order_by=(StatusEvent.at.desc(), StatusEvent.id.desc()), passive_deletes="all"
    )
    """Newest first."""

    @property
    def identity(self) -> LegIdentity:
        code, number = self.airline_code or "", self.number or ""
        return code, number, self.departure_date, self.origin_icao, self.dest_icao

    @property
    def schedule(self) -> FlightPlan:
        return FlightPlan(self.origin, self.destination, self.sched_dep, self.sched_arr)

    @property
    def plan(self) -> FlightPlan:
        """The best known times, the flight level and the actual arrival airport."""
        return build_expected_plan(self.schedule, self.state)

    def get_forecast_state(self, now: datetime) -> ForecastState:
        has_forecast = self.forecast_overview is not None
        return resolve_forecast_state(
            self.plan, self.state.status, has_forecast, self.has_rebuild_failed, now
        )
