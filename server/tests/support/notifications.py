"""Requests and checks for notifications. The times belong to the default flight."""

from datetime import timedelta

from sqlalchemy import select

from lullwing.models.base import db
from lullwing.models.notification import IS_PLANNED_KIND, Notification
from lullwing.tasks.notifications import send_due_notifications
from tests.support.flights import (
    DEPARTURE_AT,
    add_flight,
    override_status,
    read_json,
    run_flight_tasks,
)

PREFLIGHT_AT = DEPARTURE_AT - timedelta(hours=3)
REMINDER_AT = DEPARTURE_AT - timedelta(hours=2)


def add_notified_flight(client, leg_input=None):
    url = add_flight(client, leg_input)
    read_json(client.patch(url, json={"notifyEnabled": True}))
    return url


def set_toggles(client, **toggles):
    all_enabled = {"preflight": True, "reminder": True, "landed": True, "alert": True}
    read_json(client.patch("/account", json={"notificationToggles": all_enabled | toggles}))


def poll_status(services, **overrides):
    """Advance the clock to the next poll, which reports `overrides`."""
    services.clock.advance_time(minutes=2)
    override_status(services, **overrides)
    run_flight_tasks()


def send_notifications(services, now=None):
    """Run the delivery task at `now`, and return the messages that it sent."""
    services.clock.now = now or services.clock.now
    services.push.deliveries.clear()
    send_due_notifications.delay()
    return [message for _, message in services.push.deliveries]


def list_kinds(messages):
    return [message.kind for message in messages]


def list_titles(messages):
    return [message.title for message in messages]


def get_states(detail):
    return {message["kind"]: message["state"] for message in detail["notifications"]}


def read_schedule(app):
    """Return the kind, state and time of each row that is not an alert."""
    statement = select(Notification.kind, Notification.state, Notification.scheduled_for)
    with app.app_context():
        return db.session.execute(statement.where(IS_PLANNED_KIND).order_by(Notification.id)).all()
