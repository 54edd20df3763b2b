"""The notifications of a flight, scheduled and sent."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lullwing.domain.notification_records import NotificationKind, NotificationState
from lullwing.models.base import Base
from lullwing.models.status_event import StatusEvent


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(
            "ix_notifications_pending",
            "scheduled_for",
            "id",
            postgresql_where=text("state = 'pending'"),
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    message_id: Mapped[str] = mapped_column(unique=True)
    """The id that devices see."""
    flight_id: Mapped[UUID] = mapped_column(
        ForeignKey("flights.id", ondelete="CASCADE"), index=True
    )
    event_id: Mapped[int | None] = mapped_column(
        ForeignKey("status_events.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[NotificationKind]
    state: Mapped[NotificationState]
    scheduled_for: Mapped[datetime]
    sent_at: Mapped[datetime | None]
    title: Mapped[str] = mapped_column(default="")
    """Empty until the row is sent, like `body`."""
    body: Mapped[str] = mapped_column(default="")

    event: Mapped[StatusEvent | None] = relationship()
    """The subject of an alert."""


IS_PLANNED_KIND = Notification.kind != NotificationKind.ALERT
