"""Polled pilot reports and storm advisories, and the state of their feeds."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from lullwing.domain.weather_records import AdvisoryArea, TurbulenceObservation
from lullwing.models.base import Base, DataclassJson


class FeedState(Base):
    """The last accepted poll of one file. A feed without a row is unknown."""

    __tablename__ = "observation_feeds"

    file_name: Mapped[str] = mapped_column(primary_key=True)
    newest_record_at: Mapped[datetime]
    revision: Mapped[UUID]
    """Changes with every poll, which invalidates each process's copy of the feed."""


class StoredPilotReport(Base):
    __tablename__ = "pilot_reports"

    id: Mapped[str] = mapped_column(primary_key=True)
    observed_at: Mapped[datetime]
    observation: Mapped[TurbulenceObservation] = mapped_column(DataclassJson(TurbulenceObservation))


class StoredAdvisoryArea(Base):
    __tablename__ = "advisory_areas"

    area_index: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    """The position among the storm areas of the last accepted file."""
    valid_until: Mapped[datetime]
    area: Mapped[AdvisoryArea] = mapped_column(DataclassJson(AdvisoryArea))
