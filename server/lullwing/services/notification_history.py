"""Reads sent notifications, and deletes old rows."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select

from lullwing.domain.notification_records import NotificationMessage, NotificationState
from lullwing.models.base import db
from lullwing.models.flight import Flight
from lullwing.models.notification import Notification

RECENT_NOTIFICATION_HOURS = 24
MAX_RECENT_NOTIFICATION_COUNT = 50
NOTIFICATION_RETENTION_DAYS = 30


def load_recent_messages(user_id: UUID, now: datetime) -> list[NotificationMessage]:
    """Return the latest sent notifications of the user's flights, oldest first."""
    rows = db.session.scalars(
        select(Notification)
        .join(Flight)
        .where(
            Flight.user_id == user_id,
            Flight.deleted_at.is_(None),
            Notification.sent_at >= now - timedelta(hours=RECENT_NOTIFICATION_HOURS),
        )
        .order_by(Notification.sent_at.desc(), Notification.id.desc())
        .limit(MAX_RECENT_NOTIFICATION_COUNT)
    ).all()
    return [build_sent_message(row, row.title, row.body) for row in reversed(rows)]


def delete_old_notifications(now: datetime) -> None:
    scheduled_before = now - timedelta(days=NOTIFICATION_RETENTION_DAYS)
    db.session.execute(delete(Notification).where(Notification.scheduled_for <= scheduled_before))


def build_sent_message(row: Notification, title: str, body: str) -> NotificationMessage:
    return NotificationMessage(
        id=row.message_id,
        flight_id=row.flight_id,
        kind=row.kind,
        state=NotificationState.SENT,
        scheduled_for=row.scheduled_for,
        title=title,
        body=body,
    )
