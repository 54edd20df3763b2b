import pytest

from dev.controls import flights
from tests.support.accounts import get_error
from tests.support.flights import (
    TODAY,
    add_flight,
    build_listed_input,
    get_summary,
    run_flight_tasks,
)


@pytest.fixture
def app(app):
    app.register_blueprint(flights.blueprint)
    return app


def post_changes(client, **changes):
    body = {"flightNumber": "UA523", "date": TODAY, **changes}
    return client.post("/dev/flights/changes", json=body)


def test_changes_accumulate_and_reach_a_codeshare_at_the_next_poll(user_client):
    url = add_flight(user_client, build_listed_input("LH9052"))

    post_changes(user_client, gateDep="B9", origin="SFO")
    post_changes(user_client, delayMinutes=45, airlineName="<b>Air</b>")
    run_flight_tasks()

    expected = {"gateDep": "B9", "estDep": "2027-07-15T20:25:00Z", "airlineName": "<b>Air</b>"}
    assert get_summary(user_client, url).items() >= expected.items()


def test_each_status_can_be_set_ahead_of_the_timetable(user_client):
    url = add_flight(user_client)

    for status in ("boarding", "departed", "airborne", "diverted", "landed"):
        post_changes(user_client, status=status)
        run_flight_tasks()

        summary = get_summary(user_client, url)
        assert (summary["status"], summary["blockMinutes"]) == (status, 325)


def test_unknown_leg_is_not_found(guest_client):
    assert get_error(post_changes(guest_client, origin="BOS")) == (404, "flightNotFound")


def test_disconnected_mode_turns_flight_search_off(guest_client):
    guest_client.post("/dev/flight-source", json={"mode": "disconnected"})

    assert not guest_client.get("/capabilities").json["hasFlightSearch"]
