from uuid import uuid4

import pytest
from sqlalchemy import event, select
from sqlalchemy.exc import OperationalError

from lullwing.models.base import db
from lullwing.models.flight import Flight
from lullwing.models.leg import Leg
from lullwing.models.status_event import StatusEvent
from lullwing.services.merge import MAX_CONFIRMED_LEG_COUNT
from tests.support.accounts import count_rows, map_concurrently, post_receipt
from tests.support.flights import (
    ARRIVAL_AT,
    add_flight,
    build_listed_input,
    build_manual_input,
    copy_detail,
    create_guest_detail,
    get_detail,
    get_engine,
    get_field_error,
    get_summary,
    list_summaries,
    omit_notifications,
    override_status,
    post_merge,
    read_json,
    refresh_guest_detail,
    run_flight_tasks,
)


@pytest.fixture
def listed_detail(guest_client):
    return create_guest_detail(guest_client)


@pytest.fixture
def manual_detail(guest_client):
    return create_guest_detail(guest_client, build_manual_input("JFK", "BOS", arrivalTime="13:55"))


def merge_details(client, *details):
    """Merge `details` and return the URL of each in the account."""
    flight_ids = read_json(post_merge(client, details))["flightIds"]
    return [f"/flights/{flight_ids[detail['flight']['id']]}" for detail in details]


def test_merged_flights_keep_their_ids_and_content(user_client, listed_detail, manual_detail):
    details = [listed_detail, refresh_guest_detail(user_client, manual_detail, notifyEnabled=True)]

    urls = merge_details(user_client, *details)

    assert [get_detail(user_client, url) for url in urls] == details


def test_past_flights_keep_their_status_landing_mark_and_forecast(
    user_client, clock, listed_detail, manual_detail
):
    clock.now = ARRIVAL_AT
    details = [
        refresh_guest_detail(user_client, listed_detail),
        refresh_guest_detail(user_client, manual_detail, isLanded=True),
    ]
    clock.advance_time(days=60)

    urls = merge_details(user_client, *details)
    run_flight_tasks()

    merged_details = [omit_notifications(get_detail(user_client, url)) for url in urls]
    assert merged_details == [omit_notifications(detail) for detail in details]


def test_past_flight_keeps_an_airport_whose_code_has_changed(user_client, clock, manual_detail):
    origin = {
        **manual_detail["flight"]["origin"],
        "icao": "KIDL",
        "iata": "IDL",
        "name": "Idlewild",
    }
    clock.advance_time(days=60)

    (url,) = merge_details(user_client, copy_detail(manual_detail, origin=origin))

    assert get_summary(user_client, url)["origin"] == origin


def test_500_flights_sent_twice_at_once_are_saved_once(
    app, user_client, listed_detail, manual_detail
):
    details = [listed_detail] + [
        copy_detail(manual_detail, id=str(uuid4()), airlineCode="B6", number=str(number))
        for number in range(1, 500)
    ]

    results = map_concurrently(lambda _: merge_details(user_client, *details), range(2))

    assert results[0] == results[1] == [f"/flights/{each['flight']['id']}" for each in details]
    assert (count_rows(app, Flight), count_rows(app, Leg)) == (500, 500)


def test_more_than_500_flights_are_rejected(user_client, manual_detail):
    response = post_merge(user_client, [{**manual_detail, "forecast": None}] * 501)

    assert get_field_error(response) == (422, "invalidRequest", "details")


def test_interrupted_merge_saves_nothing_and_can_be_repeated(app, user_client, manual_detail):
    def interrupt_flight_insert(connection, cursor, statement, *args):
        if statement.startswith("INSERT INTO flights"):
            raise OperationalError(statement, None, ConnectionResetError())

    event.listen(get_engine(app), "before_cursor_execute", interrupt_flight_insert)
    assert post_merge(user_client, [manual_detail]).status_code == 503
    assert count_rows(app, Leg) == 0

    event.remove(get_engine(app), "before_cursor_execute", interrupt_flight_insert)
    merge_details(user_client, manual_detail)
    assert list_summaries(user_client) == [manual_detail["flight"]]


def test_repeated_merge_does_not_restore_a_deleted_flight(user_client, manual_detail):
    (url,) = merge_details(user_client, manual_detail)
    user_client.delete(url)

    merge_details(user_client, manual_detail)

    assert list_summaries(user_client) == []


def test_leg_that_the_account_tracks_maps_to_the_existing_flight(user_client, listed_detail):
    url = add_flight(user_client)

    assert merge_details(user_client, listed_detail) == [url]


def test_existing_flight_takes_the_notifications_that_the_guest_enabled(user_client, listed_detail):
    url = add_flight(user_client)

    merge_details(user_client, copy_detail(listed_detail, notifyEnabled=True))

    assert get_detail(user_client, url)["flight"]["notifyEnabled"]


def test_two_copies_of_one_leg_become_one_flight(user_client, manual_detail):
    urls = merge_details(user_client, manual_detail, copy_detail(manual_detail, id=str(uuid4())))

    assert urls[0] == urls[1]


def test_id_of_another_user_is_replaced(user_client, create_user_client, manual_detail):
    other_client = create_user_client("grace@example.com")
    other_url = add_flight(other_client)
    other_detail = get_detail(other_client, other_url)

    (url,) = merge_details(user_client, copy_detail(manual_detail, id=other_detail["flight"]["id"]))

    assert url != other_url
    assert get_summary(user_client, url)["destIcao"] == "KBOS"
    assert get_detail(other_client, other_url) == other_detail


def test_active_flight_joins_the_shared_leg(app, user_client, create_user_client, listed_detail):
    merge_details(user_client, listed_detail)
    add_flight(create_user_client("grace@example.com"))

    assert (count_rows(app, Flight), count_rows(app, Leg)) == (2, 1)


def test_merge_in_flight_keeps_the_flown_segments(user_client, services, clock, listed_detail):
    clock.advance_time(hours=9)
    services.weather_source.publish_model_run()

    (url,) = merge_details(user_client, listed_detail)
    run_flight_tasks()

    forecast = get_detail(user_client, url)["forecast"]
    assert forecast["modelRunAt"] > listed_detail["forecast"]["modelRunAt"]
    assert forecast["segments"] == listed_detail["forecast"]["segments"]


def test_only_the_next_active_flights_are_looked_up(app, user_client):
    details = [
        create_guest_detail(user_client, build_listed_input(date=f"2027-08-{day:02}"))
        for day in range(1, MAX_CONFIRMED_LEG_COUNT + 2)
    ]

    merge_details(user_client, *reversed(details))

    with app.app_context():
        private_leg = db.session.scalars(select(Leg).where(Leg.owner_id.is_not(None))).one()
    assert str(private_leg.departure_date) == details[-1]["flight"]["date"]


def test_weather_failure_during_a_merge_keeps_the_forecast(user_client, services, listed_detail):
    services.weather_source.set_mode("failing")

    (url,) = merge_details(user_client, listed_detail)

    assert get_detail(user_client, url)["forecast"] == listed_detail["forecast"]


@pytest.mark.parametrize("mode", ["normal", "failing"])
def test_copy_of_a_guest_never_reaches_a_shared_leg(
    user_client, create_user_client, services, listed_detail, mode
):
    services.flight_source.set_mode(mode)
    merge_details(user_client, copy_detail(listed_detail, gateDep="Z1", airlineName="Other"))
    services.flight_source.set_mode("normal")
    other_client = create_user_client("grace@example.com")

    summary = get_summary(other_client, add_flight(other_client))

    assert (summary["gateDep"], summary["airlineName"]) == ("B4", "United Airlines")


def test_flight_merged_during_a_source_failure_is_polled_later(
    app, user_client, services, listed_detail
):
    services.flight_source.set_mode("failing")
    (url,) = merge_details(user_client, listed_detail)
    services.flight_source.set_mode("normal")
    override_status(services, gate_dep="B9")

    run_flight_tasks()

    assert get_summary(user_client, url)["gateDep"] == "B9"
    assert count_rows(app, StatusEvent) == 1


def test_manual_flight_has_its_hourly_arrival_weather_at_once(user_client, manual_detail):
    post_receipt(user_client, "dev:lifetime:1")

    (url,) = merge_details(user_client, manual_detail)

    assert len(get_detail(user_client, url)["pro"]["hourlyWeather"]) == 5


def test_share_token_of_a_device_is_ignored(user_client, manual_detail):
    (url,) = merge_details(user_client, copy_detail(manual_detail, shareToken="chosen"))

    assert get_summary(user_client, url)["shareToken"] is None
