from datetime import timedelta

import pytest
from sqlalchemy import update

from lullwing.models.base import db
from lullwing.models.entitlement import Entitlement
from tests.support.flights import ARRIVAL_AT, DEPARTURE_AT, get_detail, purchase_pro
from tests.support.notifications import (
    add_notified_flight,
    list_kinds,
    list_titles,
    poll_status,
    send_notifications,
    set_toggles,
)


@pytest.fixture
def pro_flight_url(user_client):
    purchase_pro(user_client)
    return add_notified_flight(user_client)


def test_gate_change_alerts_a_pro_user_and_no_free_user(
    user_client, create_user_client, services, pro_flight_url
):
    add_notified_flight(create_user_client("grace@example.com"))
    poll_status(services, gate_dep="B9")

    (alert,) = send_notifications(services)

    detail = get_detail(user_client, pro_flight_url)
    assert alert.id == f"{detail['flight']['id']}:alert:{detail['pro']['events'][0]['id']}"
    assert alert.title == "Gate changed to B9"
    assert alert.body == "UA 523 departs from gate B9 instead of B4."


@pytest.mark.usefixtures("pro_flight_url")
@pytest.mark.parametrize(
    ("overrides", "expected_title"),
    [
        ({"delay_minutes": 30}, "UA 523 is leaving later"),
        ({"status": "cancelled"}, "UA 523 is canceled"),
        ({"status": "boarding"}, "UA 523 is boarding"),
        ({"diverted_to": "PHL"}, "UA 523 is heading to Philadelphia"),
    ],
)
def test_status_event_sends_an_alert(services, overrides, expected_title):
    poll_status(services, **overrides)

    assert list_titles(send_notifications(services)) == [expected_title]


@pytest.mark.usefixtures("pro_flight_url")
def test_alert_after_a_polling_gap_is_sent_with_the_time_of_the_poll(services, clock):
    clock.now = DEPARTURE_AT + timedelta(minutes=90)
    poll_status(services)

    (alert,) = send_notifications(services)

    assert (alert.title, alert.scheduled_for) == ("UA 523 is in the air", clock.now)


def test_purchase_between_the_event_and_the_send_gets_the_alert(user_client, services):
    add_notified_flight(user_client)
    poll_status(services, gate_dep="B9")

    purchase_pro(user_client)

    assert list_kinds(send_notifications(services)) == ["alert"]


@pytest.mark.usefixtures("pro_flight_url")
def test_expiry_between_the_event_and_the_send_skips_the_alert(app, services):
    poll_status(services, gate_dep="B9")

    with app.app_context():
        db.session.execute(update(Entitlement).values(state="expired"))
        db.session.commit()

    assert send_notifications(services) == []


@pytest.mark.usefixtures("pro_flight_url")
def test_gate_alert_is_skipped_once_the_flight_has_departed(services, clock):
    poll_status(services, gate_dep="B9")
    clock.now = DEPARTURE_AT
    poll_status(services)

    assert list_titles(send_notifications(services)) == ["UA 523 has left the gate"]


@pytest.mark.usefixtures("pro_flight_url")
@pytest.mark.parametrize(("is_welcome_enabled", "kind"), [(True, "landed"), (False, "alert")])
def test_landing_makes_one_banner(user_client, services, clock, is_welcome_enabled, kind):
    set_toggles(user_client, landed=is_welcome_enabled)
    clock.now = ARRIVAL_AT
    poll_status(services)

    (message,) = send_notifications(services)

    assert message.kind == kind
    assert message.body.endswith("Bags arrive on belt 4.")


def test_landing_reported_after_the_mark_adds_only_the_belt(
    user_client, services, clock, pro_flight_url
):
    clock.now = ARRIVAL_AT
    user_client.patch(pro_flight_url, json={"isLanded": True})
    send_notifications(services)

    poll_status(services)

    assert list_titles(send_notifications(services)) == ["Baggage belt 4"]
