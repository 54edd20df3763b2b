from datetime import timedelta

import pytest

from lullwing.services.notification_history import (
    MAX_RECENT_NOTIFICATION_COUNT,
    RECENT_NOTIFICATION_HOURS,
)
from tests.support.flights import (
    ARRIVAL_AT,
    DEPARTURE_AT,
    add_flight,
    build_listed_input,
    build_manual_input,
    create_guest_detail,
    get_detail,
    purchase_pro,
    read_json,
    refresh_guest_detail,
)
from tests.support.notifications import (
    PREFLIGHT_AT,
    REMINDER_AT,
    add_notified_flight,
    get_states,
    poll_status,
    send_notifications,
)


@pytest.fixture(params=["account", "guest"])
def create_detail(request, user_client):
    if request.param == "guest":
        return lambda leg_input=None: create_guest_detail(user_client, leg_input)
    return lambda leg_input=None: get_detail(user_client, add_flight(user_client, leg_input))


def list_sent(client):
    return read_json(client.get("/notifications"))["notifications"]


def test_detail_lists_pending_notifications_before_they_are_enabled(create_detail):
    detail = create_detail()

    flight_id = detail["flight"]["id"]
    assert not detail["flight"]["notifyEnabled"]
    assert [
        (item["id"], item["state"], item["scheduledFor"]) for item in detail["notifications"]
    ] == [
        (f"{flight_id}:preflight", "pending", "2027-07-15T16:40:00Z"),
        (f"{flight_id}:reminder", "pending", "2027-07-15T17:40:00Z"),
    ]


def test_flight_added_150_minutes_before_departure_skips_only_the_preflight(create_detail, clock):
    clock.now = DEPARTURE_AT - timedelta(minutes=150)

    assert get_states(create_detail()) == {"preflight": "skipped", "reminder": "pending"}


def test_flight_added_after_its_landing_skips_the_welcome(create_detail, clock):
    clock.now = ARRIVAL_AT

    assert get_states(create_detail())["landed"] == "skipped"


def test_preflight_text_before_the_forecast_opens_carries_its_date(create_detail):
    detail = create_detail(build_listed_input(date="2027-07-24"))

    assert detail["notifications"][0]["body"] == (
        "Open Lullwing with a connection to check the ride and any storms. "
        "There was no forecast as of Thu, Jul 15, 8:41 AM."
    )


def test_preflight_text_of_a_kept_forecast_has_its_model_time(guest_client, services):
    detail = create_guest_detail(guest_client)
    detail["forecast"]["modelRunAt"] = "2027-07-15T06:00:00Z"
    services.weather_source.set_mode("failing")

    detail = refresh_guest_detail(guest_client, detail)

    assert detail["notifications"][0]["body"].endswith("as of Wed, Jul 14, 11:00 PM.")


def test_guest_welcome_is_pending_after_the_landing_mark(guest_client, clock):
    detail = create_guest_detail(guest_client, build_manual_input())
    clock.now = ARRIVAL_AT

    detail = refresh_guest_detail(guest_client, detail, isLanded=True)

    expected = {"preflight": "skipped", "reminder": "skipped", "landed": "pending"}
    assert get_states(refresh_guest_detail(guest_client, detail)) == expected


def test_guest_welcome_stays_skipped_after_a_refresh(guest_client, clock):
    clock.now = ARRIVAL_AT

    detail = refresh_guest_detail(guest_client, create_guest_detail(guest_client))

    assert get_states(detail)["landed"] == "skipped"


def test_detail_shows_a_sent_notification_as_sent(user_client, services):
    url = add_notified_flight(user_client)

    send_notifications(services, PREFLIGHT_AT)

    assert get_states(get_detail(user_client, url)) == {"preflight": "sent", "reminder": "pending"}


def test_list_holds_the_text_that_was_sent(user_client, services):
    add_notified_flight(user_client)
    messages = send_notifications(services, REMINDER_AT)

    poll_status(services, gate_dep="B9")

    assert [(item["id"], item["body"]) for item in list_sent(user_client)] == [
        (messages[0].id, messages[0].body),
        (messages[1].id, "From SFO, terminal 3, gate B4."),
    ]


def test_list_omits_other_users(user_client, create_user_client, services):
    add_notified_flight(create_user_client("grace@example.com"))

    send_notifications(services, PREFLIGHT_AT)

    assert list_sent(user_client) == []


def test_list_omits_deleted_flights(user_client, services):
    url = add_notified_flight(user_client)
    send_notifications(services, PREFLIGHT_AT)

    user_client.delete(url)

    assert list_sent(user_client) == []


def test_list_omits_old_notifications(user_client, services, clock):
    add_notified_flight(user_client)
    send_notifications(services, PREFLIGHT_AT)

    clock.advance_time(hours=RECENT_NOTIFICATION_HOURS, seconds=1)

    assert list_sent(user_client) == []


def test_list_is_limited_to_the_newest_notifications(user_client, services):
    purchase_pro(user_client)
    add_notified_flight(user_client)
    for index in range(MAX_RECENT_NOTIFICATION_COUNT // 4 + 1):
        fields = ("gate_dep", "gate_arr", "term_dep", "baggage_belt")
        poll_status(services, **dict.fromkeys(fields, f"X{index}"))

    sent_ids = [message.id for message in send_notifications(services)]

    assert len(sent_ids) > MAX_RECENT_NOTIFICATION_COUNT
    listed_ids = [item["id"] for item in list_sent(user_client)]
    assert listed_ids == sent_ids[-MAX_RECENT_NOTIFICATION_COUNT:]
