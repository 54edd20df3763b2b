import pytest

from lullwing.models.flight import Flight
from lullwing.models.leg import Leg
from lullwing.models.notification import Notification
from lullwing.services.flights import DELETED_FLIGHT_RETENTION_DAYS
from lullwing.services.notification_history import NOTIFICATION_RETENTION_DAYS
from lullwing.tasks.flights import prune_flights
from tests.support.accounts import count_rows
from tests.support.flights import add_flight, build_manual_input
from tests.support.notifications import (
    PREFLIGHT_AT,
    REMINDER_AT,
    add_notified_flight,
    list_kinds,
    read_schedule,
    send_notifications,
)


@pytest.mark.parametrize(("offset_seconds", "row_count"), [(-1, 2), (0, 0)])
def test_deleted_flights_and_their_legs_are_pruned_after_the_retention_period(
    app, user_client, clock, offset_seconds, row_count
):
    user_client.delete(add_flight(user_client))
    user_client.delete(add_flight(user_client, build_manual_input()))
    clock.advance_time(days=DELETED_FLIGHT_RETENTION_DAYS, seconds=offset_seconds)

    prune_flights.delay()

    assert (count_rows(app, Flight), count_rows(app, Leg)) == (row_count, row_count)


def test_leg_that_another_user_tracks_is_kept(app, user_client, create_user_client, clock):
    add_flight(create_user_client("grace@example.com"))
    user_client.delete(add_flight(user_client))
    clock.advance_time(days=DELETED_FLIGHT_RETENTION_DAYS)

    prune_flights.delay()

    assert (count_rows(app, Flight), count_rows(app, Leg)) == (1, 1)


def test_notifications_are_pruned_after_the_retention_period(app, user_client, services, clock):
    add_notified_flight(user_client)
    send_notifications(services, PREFLIGHT_AT)
    clock.advance_time(days=NOTIFICATION_RETENTION_DAYS)

    prune_flights.delay()

    assert list_kinds(read_schedule(app)) == ["reminder"]


def test_pruned_notification_is_not_sent_again_after_an_edit(app, user_client, services, clock):
    url = add_notified_flight(user_client)
    send_notifications(services, REMINDER_AT)
    clock.advance_time(days=NOTIFICATION_RETENTION_DAYS)
    prune_flights.delay()
    assert count_rows(app, Notification) == 0

    user_client.patch(url, json={"notifyEnabled": True, "isLanded": True})

    assert send_notifications(services) == []
