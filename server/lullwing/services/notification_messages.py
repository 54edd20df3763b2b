"""Writes the current notifications of a flight, stored or unsaved, without their rows."""

from datetime import datetime

from lullwing.domain.flight_snapshot import FlightSnapshot
from lullwing.domain.notification_records import NotificationKind, NotificationMessage
from lullwing.domain.notification_schedule import (
    NotificationStates,
    PlannedNotification,
    build_message_id,
    plan_notifications,
)
from lullwing.domain.notification_wording import (
    NotificationText,
    write_preflight_report,
    write_reminder,
    write_welcome,
)
from lullwing.domain.rebuild_rules import is_forecast_open
from lullwing.models.flight import Flight
from lullwing.models.leg import Leg
from lullwing.services.flight_snapshots import build_flight_snapshot


def build_planned_messages(
    flight: Flight, previous_states: NotificationStates, now: datetime
) -> list[NotificationMessage]:
    snapshot = build_flight_snapshot(flight, now)
    return [
        NotificationMessage(
            build_message_id(flight.id, planned.kind),
            flight.id,
            planned.kind,
            planned.state,
            planned.scheduled_for,
            *write_planned_text(planned, snapshot, flight.leg),
        )
        for planned in plan_notifications(snapshot.progress, previous_states, now)
    ]


def write_planned_text(
    planned: PlannedNotification, snapshot: FlightSnapshot, leg: Leg
) -> NotificationText:
    if planned.kind is NotificationKind.REMINDER:
        return write_reminder(snapshot)
    if planned.kind is NotificationKind.LANDED:
        outlook = leg.arrival_outlook
        return write_welcome(snapshot, outlook.at_arrival if outlook else None)
    now = snapshot.taken_at
    forecast = leg.forecast if is_forecast_open(leg.get_forecast_state(now)) else None
    valid_at = forecast.model_run_at if forecast and leg.has_rebuild_failed else now
    return write_preflight_report(snapshot, forecast, valid_at, max(now, planned.scheduled_for))
