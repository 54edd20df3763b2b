from datetime import timedelta

import pytest

from lullwing.domain.flight_progress import UNCONFIRMED_ARRIVAL_HOURS
from lullwing.domain.notification_schedule import WELCOME_MAX_AGE_HOURS
from tests.support.flights import (
    ARRIVAL_AT,
    DEPARTURE_AT,
    build_manual_input,
    build_schedule,
    create_guest_detail,
    post_merge,
    read_json,
    refresh_guest_detail,
)
from tests.support.notifications import (
    PREFLIGHT_AT,
    REMINDER_AT,
    add_notified_flight,
    list_kinds,
    list_titles,
    poll_status,
    read_schedule,
    send_notifications,
    set_toggles,
)

SCHEDULE_ONE_HOUR_LATER = [
    ("preflight", "pending", PREFLIGHT_AT + timedelta(hours=1)),
    ("reminder", "pending", REMINDER_AT + timedelta(hours=1)),
]


def test_preflight_and_reminder_are_each_sent_once_when_due(user_client, services):
    add_notified_flight(user_client)
    times = [PREFLIGHT_AT - timedelta(seconds=1), PREFLIGHT_AT, REMINDER_AT, REMINDER_AT]

    kinds = [list_kinds(send_notifications(services, now)) for now in times]

    assert kinds == [[], ["preflight"], ["reminder"], []]


def test_delay_moves_pending_rows(app, user_client, services):
    add_notified_flight(user_client)

    poll_status(services, delay_minutes=60)

    assert read_schedule(app) == SCHEDULE_ONE_HOUR_LATER


def test_edited_schedule_moves_pending_rows(app, user_client):
    url = add_notified_flight(user_client, build_manual_input())

    user_client.patch(url, json={"schedule": build_schedule(departureTime="13:40")})

    assert read_schedule(app) == SCHEDULE_ONE_HOUR_LATER


def test_delay_returns_a_skipped_row_to_pending(app, user_client, services, clock):
    clock.now = DEPARTURE_AT - timedelta(minutes=150)
    add_notified_flight(user_client)
    assert send_notifications(services) == []

    poll_status(services, delay_minutes=60)

    assert read_schedule(app) == SCHEDULE_ONE_HOUR_LATER


def test_delay_does_not_repeat_a_sent_row(user_client, services):
    add_notified_flight(user_client)
    send_notifications(services, PREFLIGHT_AT)

    poll_status(services, delay_minutes=60)

    assert list_kinds(send_notifications(services, DEPARTURE_AT)) == ["reminder"]


def test_cancellation_skips_pending_rows(app, user_client, services):
    add_notified_flight(user_client)

    poll_status(services, status="cancelled")

    assert {row.state for row in read_schedule(app)} == {"skipped"}


def test_nothing_is_sent_after_departure_following_an_outage(app, user_client, services):
    add_notified_flight(user_client)

    assert send_notifications(services, DEPARTURE_AT) == []
    assert {row.state for row in read_schedule(app)} == {"skipped"}


def test_text_is_written_at_send_time(user_client, services):
    add_notified_flight(user_client)
    poll_status(services, gate_dep="B9", delay_minutes=25)

    preflight, reminder = send_notifications(services, REMINDER_AT + timedelta(minutes=25))

    assert preflight.body.endswith("as of 11:05 AM.")
    assert (reminder.title, reminder.body) == (
        "UA 523 departs at 1:05 PM",
        "From SFO, terminal 3, gate B9. Departure is 25 minutes later than scheduled.",
    )


def test_toggle_is_read_at_send_time(user_client, services):
    add_notified_flight(user_client)

    set_toggles(user_client, preflight=False)

    assert list_kinds(send_notifications(services, REMINDER_AT)) == ["reminder"]


@pytest.mark.parametrize("method", ["PATCH", "DELETE"], ids=["disabled", "deleted"])
def test_disabled_or_deleted_flight_sends_nothing(user_client, services, method):
    url = add_notified_flight(user_client)

    user_client.open(url, method=method, json={"notifyEnabled": False})

    assert send_notifications(services, REMINDER_AT) == []


def test_reported_landing_sends_a_welcome_with_weather_and_belt(user_client, services, clock):
    url = add_notified_flight(user_client)
    clock.now = ARRIVAL_AT
    poll_status(services)

    (welcome,) = send_notifications(services)

    weather = user_client.get(url).json["arrivalWeather"]
    weather_text = f"{weather['conditionText']}. {weather['description']}"
    assert welcome.title == "Welcome to New York"
    assert welcome.body == f"You’ve landed at JFK. {weather_text} Bags arrive on belt 4."


def test_welcome_names_the_diversion_airport(user_client, services, clock):
    add_notified_flight(user_client)
    clock.now = ARRIVAL_AT

    poll_status(services, diverted_to="PHL")

    assert list_titles(send_notifications(services)) == ["Welcome to Philadelphia"]


def test_manual_flight_is_welcomed_by_the_mark_and_not_by_the_clock(user_client, services):
    url = add_notified_flight(user_client, build_manual_input())
    assert send_notifications(services, ARRIVAL_AT + timedelta(hours=5)) == []

    user_client.patch(url, json={"isLanded": True})

    assert [message.body for message in send_notifications(services)] == ["You’ve landed at JFK."]


def test_mark_welcomes_only_its_user(user_client, create_user_client, services, clock):
    url = add_notified_flight(user_client)
    add_notified_flight(create_user_client("grace@example.com"))
    clock.now = ARRIVAL_AT

    user_client.patch(url, json={"isLanded": True})
    send_notifications(services)

    assert [user_id for user_id, _ in services.push.deliveries] == [user_client.user_id]


def test_flight_that_moved_to_the_logbook_gets_no_welcome(user_client, services, clock):
    url = add_notified_flight(user_client, build_manual_input())
    clock.now = ARRIVAL_AT + timedelta(hours=UNCONFIRMED_ARRIVAL_HOURS)

    user_client.patch(url, json={"isLanded": True})

    assert send_notifications(services) == []


def test_welcome_expires_during_an_outage(user_client, services, clock):
    add_notified_flight(user_client)
    clock.now = ARRIVAL_AT
    poll_status(services)

    assert send_notifications(services, ARRIVAL_AT + timedelta(hours=WELCOME_MAX_AGE_HOURS)) == []


def test_merged_flight_keeps_the_ids_of_the_guest_notifications(user_client, services):
    detail = refresh_guest_detail(user_client, create_guest_detail(user_client), notifyEnabled=True)

    post_merge(user_client, [detail])

    expected_ids = [message["id"] for message in detail["notifications"]]
    assert [message.id for message in send_notifications(services, REMINDER_AT)] == expected_ids


def test_merged_past_flight_gets_no_welcome(user_client, services, clock):
    detail = create_guest_detail(user_client)
    clock.now = ARRIVAL_AT
    detail = refresh_guest_detail(user_client, detail, notifyEnabled=True)

    read_json(post_merge(user_client, [detail]))
    user_client.patch(f"/flights/{detail['flight']['id']}", json={"notifyEnabled": True})

    assert send_notifications(services) == []
