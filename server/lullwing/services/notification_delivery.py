"""Claims due notification rows and sends them. Text and permissions are evaluated here."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select, tuple_

from lullwing.context import get_services
from lullwing.domain.alert_rules import is_alert_relevant
from lullwing.domain.alert_wording import write_alert
from lullwing.domain.flight_snapshot import FlightSnapshot
from lullwing.domain.notification_records import NotificationState
from lullwing.domain.notification_schedule import plan_notifications
from lullwing.domain.notification_wording import NotificationText
from lullwing.domain.status_changes import StatusChange
from lullwing.models.base import db
from lullwing.models.flight import Flight
from lullwing.models.notification import Notification
from lullwing.models.status_event import StatusEvent
from lullwing.models.user import User
from lullwing.services.entitlements import has_pro_access
from lullwing.services.flight_snapshots import build_flight_snapshot
from lullwing.services.notification_history import build_sent_message
from lullwing.services.notification_messages import write_planned_text

NOTIFICATION_BATCH_SIZE = 50


def claim_due_notifications(now: datetime, last_row: Notification | None) -> Sequence[Notification]:
    """Lock the next batch after `last_row`. The claim ends with the transaction."""
    sort_key = (Notification.scheduled_for, Notification.id)
    statement = (
        select(Notification)
        .where(Notification.state == NotificationState.PENDING, Notification.scheduled_for <= now)
        .order_by(*sort_key)
        .limit(NOTIFICATION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
        .execution_options(populate_existing=True)
    )
    if last_row:
        statement = statement.where(tuple_(*sort_key) > (last_row.scheduled_for, last_row.id))
    return db.session.scalars(statement).all()


def deliver_notification(row: Notification, now: datetime) -> None:
    """Send or skip a claimed row. When this raises, the row is unchanged."""
    flight, user = db.session.execute(
        select(Flight, User).join(User, Flight.user_id == User.id).where(Flight.id == row.flight_id)
    ).one()
    text = _write_text(row, flight, user, now) if _is_enabled(row, flight, user) else None
    if text is None:
        row.state = NotificationState.SKIPPED
        return
    get_services().push.send_notification(user.id, build_sent_message(row, *text))
    row.title, row.body = text
    row.state, row.sent_at = NotificationState.SENT, now


def _is_enabled(row: Notification, flight: Flight, user: User) -> bool:
    is_kind_enabled: bool = getattr(user.notification_toggles, row.kind)
    return is_kind_enabled and flight.notify_enabled and flight.deleted_at is None


def _write_text(
    row: Notification, flight: Flight, user: User, now: datetime
) -> NotificationText | None:
    """Return None when the row no longer applies."""
    snapshot = build_flight_snapshot(flight, now)
    if row.event:
        return _write_alert_text(row.event, snapshot, user)
    for planned in plan_notifications(snapshot.progress, {row.kind: row.state}, now):
        if planned.kind is row.kind and planned.state is NotificationState.PENDING:
            return write_planned_text(planned, snapshot, flight.leg)
    return None


def _write_alert_text(
    event: StatusEvent, snapshot: FlightSnapshot, user: User
) -> NotificationText | None:
    now, is_welcome_enabled = snapshot.taken_at, user.notification_toggles.landed
    change = StatusChange(event.kind, event.airport_role, event.old_value, event.new_value)
    is_relevant = is_alert_relevant(change, snapshot.progress, is_welcome_enabled, now)
    return write_alert(snapshot, change) if is_relevant and has_pro_access(user, now) else None
