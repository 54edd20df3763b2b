"""The timeline of a leg."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from lullwing.domain.airport import AirportRole
from lullwing.domain.leg_records import EventKind
from lullwing.models.base import Base


class StatusEvent(Base):
    """A stored `StatusChange`. `at` is its reported time, else the time of the poll."""

    __tablename__ = "status_events"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    leg_id: Mapped[UUID] = mapped_column(ForeignKey("legs.id", ondelete="CASCADE"), index=True)
    at: Mapped[datetime]
    kind: Mapped[EventKind]
    airport_role: Mapped[AirportRole | None]
    old_value: Mapped[str | None]
    new_value: Mapped[str]
