"""Creates notification rows, and synchronizes their times and states with their flights."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select

from lullwing.domain.alert_rules import select_alert_kinds
from lullwing.domain.notification_records import NotificationKind, NotificationState
from lullwing.domain.notification_schedule import (
    NEW_FLIGHT_STATES,
    NotificationStates,
    build_message_id,
    plan_notifications,
)
from lullwing.models.base import db
from lullwing.models.flight import Flight
from lullwing.models.notification import IS_PLANNED_KIND, Notification
from lullwing.models.status_event import StatusEvent


def schedule_new_flights(flight_ids: Collection[UUID], now: datetime) -> None:
    """Create the rows of added or merged flights. A time that has passed is skipped."""
    _update_rows(_lock_flights(Flight.id.in_(flight_ids)), NEW_FLIGHT_STATES, now)


def schedule_edited_flight(flight_id: UUID, now: datetime) -> None:
    _update_rows(_lock_flights(Flight.id == flight_id), {}, now)


def schedule_leg_changes(leg_id: UUID, events: Sequence[StatusEvent], now: datetime) -> None:
    """Update the rows of every flight on the leg, and add the alerts for `events`."""
    flights = _lock_flights(Flight.leg_id == leg_id)
    _update_rows(flights, {}, now)
    event_kinds = [event.kind for event in events]
    for flight in flights:
        kinds = select_alert_kinds(event_kinds, flight.marked_landed_at is not None)
        db.session.add_all(
            _build_alert(flight, event, now) for event in events if event.kind in kinds
        )


def _lock_flights(condition: ColumnElement[bool]) -> Sequence[Flight]:
    """Serialize a poll and a request that schedule the same flight."""
    flight_ids = db.session.scalars(
        select(Flight.id)
        .where(condition, Flight.deleted_at.is_(None))
        .order_by(Flight.id)
        .with_for_update(key_share=True)
    ).all()
    # A second statement sees the leg as the previous holder of the lock committed it.
    statement = select(Flight).where(Flight.id.in_(flight_ids))
    return db.session.scalars(statement.execution_options(populate_existing=True)).all()


def _update_rows(
    flights: Sequence[Flight], default_states: NotificationStates, now: datetime
) -> None:
    rows_by_flight_id = _lock_rows([flight.id for flight in flights])
    for flight in flights:
        rows = rows_by_flight_id[flight.id]
        states = {**default_states, **{kind: row.state for kind, row in rows.items()}}
        for planned in plan_notifications(flight.get_progress(now), states, now):
            row = rows.get(planned.kind) or _build_row(flight, planned.kind)
            if planned.state is not NotificationState.SENT:
                row.scheduled_for, row.state = planned.scheduled_for, planned.state
                db.session.add(row)


def _lock_rows(flight_ids: Sequence[UUID]) -> dict[UUID, dict[NotificationKind, Notification]]:
    """Wait for any worker that is sending the rows, so that a sent row is never reset."""
    rows_by_flight_id: dict[UUID, dict[NotificationKind, Notification]] = defaultdict(dict)
    statement = select(Notification).where(Notification.flight_id.in_(flight_ids), IS_PLANNED_KIND)
    for row in db.session.scalars(statement.with_for_update()):
        rows_by_flight_id[row.flight_id][row.kind] = row
    return rows_by_flight_id


def _build_row(flight: Flight, kind: NotificationKind, event_id: int | None = None) -> Notification:
    message_id = build_message_id(flight.id, kind, event_id)
    return Notification(message_id=message_id, flight_id=flight.id, kind=kind, event_id=event_id)


def _build_alert(flight: Flight, event: StatusEvent, now: datetime) -> Notification:
    row = _build_row(flight, NotificationKind.ALERT, event.id)
    row.scheduled_for, row.state = now, NotificationState.PENDING
    return row
