from datetime import timedelta

import pytest
from sqlalchemy import select, update

from lullwing.models.base import db
from lullwing.models.flight import Flight
from lullwing.models.leg import Leg
from tests.support.accounts import count_rows
from tests.support.flights import (
    ARRIVAL_AT,
    DEPARTURE_AT,
    add_flight,
    build_listed_input,
    build_manual_input,
    build_schedule,
    get_detail,
    get_field_error,
    get_summary,
    list_summaries,
    purchase_pro,
)

LANDED = {"isLanded": True}


@pytest.fixture
def manual_url(user_client):
    return add_flight(user_client, build_manual_input())


def patch_schedule(client, url, **fields):
    return client.patch(url, json={"schedule": build_schedule(**fields)})


def test_notifications_can_be_enabled(user_client, manual_url):
    user_client.patch(manual_url, json={"notifyEnabled": True})

    assert get_summary(user_client, manual_url)["notifyEnabled"]


@pytest.mark.parametrize(
    ("fields", "name", "expected_value"),
    [
        ({"departureTime": "12:45"}, "takeoffAt", "2027-07-15T20:00:00Z"),
        ({"arrivalTime": "21:10"}, "blockMinutes", 330),
        ({"cruiseFl": 310}, "cruiseFl", 310),
    ],
)
def test_manual_edit_rebuilds_immediately(user_client, manual_url, fields, name, expected_value):
    detail = patch_schedule(user_client, manual_url, **fields).json

    assert detail["forecast"][name] == expected_value
    assert detail == get_detail(user_client, manual_url)


def test_edit_to_a_later_week_closes_the_forecast(user_client, manual_url):
    detail = patch_schedule(user_client, manual_url, date="2027-07-22").json

    assert (detail["flight"]["forecastState"], detail["forecast"]) == ("notOpen", None)


def test_times_of_an_old_flight_can_be_corrected(user_client, manual_url, clock):
    clock.advance_time(days=10)

    response = patch_schedule(user_client, manual_url, arrivalTime="21:35")

    assert response.json["flight"]["blockMinutes"] == 355


def test_invalid_edit_saves_nothing(user_client, manual_url):
    expected_detail = get_detail(user_client, manual_url)
    changes = {"notifyEnabled": True, "schedule": build_schedule(arrivalTime="15:00")}

    response = user_client.patch(manual_url, json=changes)

    assert get_field_error(response) == (422, "arrivalBeforeDeparture", "arrivalTime")
    assert get_detail(user_client, manual_url) == expected_detail


def test_schedule_of_a_listed_flight_is_not_editable(user_client):
    response = patch_schedule(user_client, add_flight(user_client))

    assert get_field_error(response) == (422, "scheduleNotEditable", "schedule")


def test_landing_mark_needs_the_departure_time_to_have_passed(user_client, manual_url, clock):
    clock.now = DEPARTURE_AT - timedelta(seconds=1)

    response = user_client.patch(manual_url, json=LANDED)

    assert get_field_error(response) == (422, "notDeparted", "isLanded")


def test_cancelled_flight_cannot_be_marked_as_landed(user_client, clock):
    url = add_flight(user_client, build_listed_input("AA1180", "DFW", "ORD"))
    clock.now = ARRIVAL_AT

    assert user_client.patch(url, json=LANDED).json["code"] == "notDeparted"


def test_landing_mark_affects_one_user_only(user_client, create_user_client, clock):
    other_client = create_user_client("grace@example.com")
    url, other_url = add_flight(user_client), add_flight(other_client)
    clock.now = ARRIVAL_AT

    user_client.patch(url, json=LANDED)

    assert get_summary(user_client, url)["status"] == "landed"
    assert get_summary(other_client, other_url)["status"] != "landed"


def test_edit_into_the_future_removes_the_landing_mark(user_client, manual_url, clock):
    clock.now = ARRIVAL_AT
    user_client.patch(manual_url, json=LANDED)

    response = patch_schedule(user_client, manual_url, date="2027-07-16")

    assert response.json["flight"]["status"] == "scheduled"


def test_deleted_flight_is_not_served(user_client, manual_url):
    assert user_client.delete(manual_url).status_code == 204

    assert user_client.get(manual_url).status_code == 404
    assert list_summaries(user_client) == []


def test_deletion_clears_the_share_token(app, user_client, manual_url):
    with app.app_context():
        db.session.execute(update(Flight).values(share_token="token"))
        db.session.commit()

    user_client.delete(manual_url)

    with app.app_context():
        assert db.session.scalars(select(Flight.share_token)).all() == [None]


def test_account_deletion_removes_flights_and_private_legs(app, user_client, manual_url):
    add_flight(user_client)

    assert user_client.delete("/account").status_code == 204

    assert (count_rows(app, Flight), count_rows(app, Leg)) == (0, 1)


def test_no_route_serves_the_flight_of_another_user(app, user_client, create_user_client):
    summary = get_summary(user_client, add_flight(user_client))
    other_client = create_user_client("grace@example.com")
    purchase_pro(other_client)

    status_by_route = {
        (method, rule.rule): other_client.open(
            rule.rule.replace("<uuid:flight_id>", summary["id"]),
            method=method,
            json={"notifyEnabled": True},
        ).status_code
        for rule in app.url_map.iter_rules()
        if "flight_id" in rule.arguments
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert len(status_by_route) >= 3
    assert status_by_route == dict.fromkeys(status_by_route, 404)
    assert list_summaries(user_client) == [summary]
