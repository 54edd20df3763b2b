"""One user's tracking of a leg."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, exists
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lullwing.domain.flight_progress import FlightProgress, resolve_progress
from lullwing.models.base import Base
from lullwing.models.leg import Leg
from lullwing.models.user import User


class Flight(Base):
    __tablename__ = "flights"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    leg_id: Mapped[UUID] = mapped_column(ForeignKey("legs.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime]
    notify_enabled: Mapped[bool]
    marked_landed_at: Mapped[datetime | None]
    share_token: Mapped[str | None] = mapped_column(unique=True)
    deleted_at: Mapped[datetime | None]

    leg: Mapped[Leg] = relationship(lazy="joined", innerjoin=True)
    user: Mapped[User] = relationship(viewonly=True, innerjoin=True)

    def get_progress(self, now: datetime) -> FlightProgress:
        leg = self.leg
        return resolve_progress(
            leg.plan, leg.state, leg.has_live_status, self.marked_landed_at, now
        )


IS_LEG_TRACKED = exists().where(Flight.leg_id == Leg.id, Flight.deleted_at.is_(None))
