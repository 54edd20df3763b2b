from datetime import timedelta

import pytest

from lullwing.api.rate_limits import limiter
from tests.support.flights import (
    ARRIVAL_AT,
    DEPARTURE_AT,
    build_listed_input,
    build_manual_input,
    build_schedule,
    copy_detail,
    create_guest_detail,
    hide_model_runs,
    omit_notifications,
    override_status,
    post_flight,
    record_statements,
    refresh_guest_detail,
    spy_on_sources,
)


@pytest.fixture
def services(services):
    return spy_on_sources(services)


@pytest.fixture
def detail(guest_client):
    return create_guest_detail(guest_client)


def test_guest_gets_what_a_free_user_gets(user_client, detail):
    user_detail = post_flight(user_client).json["detail"]

    assert detail["flight"] == {**user_detail["flight"], "id": detail["flight"]["id"]}
    assert (detail["forecast"], detail["pro"]) == (user_detail["forecast"], None)


def test_guest_endpoints_run_no_statement(app, guest_client):
    with record_statements(app) as statements:
        refresh_guest_detail(guest_client, create_guest_detail(guest_client), notifyEnabled=True)

    assert statements == []


def test_public_flight_endpoints_share_one_rate_limit(app, guest_client):
    requests = [("GET", "/airports"), ("GET", "/legs"), ("GET", "/route-estimate")]
    requests += [("POST", "/guest/flights"), ("POST", "/guest/flights/refresh")]
    used_counts = []

    @app.after_request
    def record_used_count(response):
        used_counts.append(limiter.current_limit.limit.amount - limiter.current_limit.remaining)
        return response

    for method, path in requests:
        guest_client.open(path, method=method)

    assert used_counts == [1, 2, 3, 4, 5]


def test_immediate_refresh_changes_nothing_in_any_phase(guest_client, clock):
    detail = create_guest_detail(guest_client, build_listed_input("DL882", "ATL", "LGA"))
    statuses = []

    for minutes in (0, 60, 35, 30, 75, 60):
        clock.advance_time(minutes=minutes)
        detail = refresh_guest_detail(guest_client, detail)
        statuses.append(detail["flight"]["status"])
        assert refresh_guest_detail(guest_client, detail) == detail

    assert statuses == ["scheduled", "boarding", "departed", "airborne", "diverted", "landed"]


def test_refresh_polls_the_status(guest_client, services, detail):
    override_status(services, gate_dep="B9")

    summary = refresh_guest_detail(guest_client, detail)["flight"]

    assert (summary["gateDep"], summary["isGateDepChanged"]) == ("B9", True)


def test_new_run_is_compared_with_the_forecast_of_the_device(guest_client, services, detail):
    services.weather_source.publish_model_run()

    forecast = refresh_guest_detail(guest_client, detail)["forecast"]

    assert forecast["modelRunAt"] > detail["forecast"]["modelRunAt"]
    assert forecast["changeText"]


def test_failing_sources_keep_what_the_device_had(guest_client, services, clock, detail):
    services.flight_source.set_mode("failing")
    services.weather_source.set_mode("failing")
    clock.advance_time(hours=1)

    refreshed = refresh_guest_detail(guest_client, detail)

    expected = copy_detail(detail, forecastState="outdated")
    assert omit_notifications(refreshed) == omit_notifications(expected)


def test_flight_added_before_the_first_model_run_gets_its_forecast(guest_client, services):
    with hide_model_runs(services.weather_source):
        detail = create_guest_detail(guest_client, build_manual_input())
    assert detail["flight"]["forecastState"] == "unavailable"

    refreshed = refresh_guest_detail(guest_client, detail)

    assert refreshed["flight"]["forecastState"] == "ready"
    assert refreshed["arrivalWeather"]


def test_missing_model_run_keeps_the_arrival_weather(guest_client, services, detail):
    with hide_model_runs(services.weather_source):
        refreshed = refresh_guest_detail(guest_client, detail)

    assert refreshed["arrivalWeather"] == detail["arrivalWeather"]


def test_edit_to_an_uncovered_arrival_time_removes_the_arrival_weather(guest_client, services):
    detail = create_guest_detail(guest_client, build_manual_input())
    services.weather_source.get_airport_weather = lambda *_: None
    schedule = build_schedule(arrivalTime="23:05")

    edited = refresh_guest_detail(guest_client, detail, schedule=schedule)

    assert edited["arrivalWeather"] is None


@pytest.mark.parametrize("leg_input", [build_listed_input(), build_manual_input()])
def test_new_run_in_flight_keeps_flown_segments_and_passed_storms(
    guest_client, services, clock, leg_input
):
    detail = create_guest_detail(guest_client, leg_input)
    previous = detail["forecast"]
    clock.now = DEPARTURE_AT + timedelta(hours=5)
    services.weather_source.publish_model_run()

    forecast = refresh_guest_detail(guest_client, detail)["forecast"]

    new_run_forecast = create_guest_detail(guest_client, leg_input)["forecast"]
    assert forecast["modelRunAt"] == new_run_forecast["modelRunAt"]
    assert forecast["segments"] == previous["segments"] != new_run_forecast["segments"]
    assert forecast["storms"] == previous["storms"]


def test_refresh_days_after_the_arrival_reports_the_landing(guest_client, clock, detail):
    clock.advance_time(days=3)

    refreshed = refresh_guest_detail(guest_client, detail)

    assert (refreshed["flight"]["status"], refreshed["forecast"]) == ("landed", detail["forecast"])


@pytest.mark.parametrize("leg_input", [build_manual_input(), build_listed_input(date="2027-07-14")])
def test_manual_or_finished_flight_is_not_polled(guest_client, services, leg_input):
    detail = create_guest_detail(guest_client, leg_input)
    services.flight_source.call_names.clear()

    refresh_guest_detail(guest_client, detail)

    assert services.flight_source.call_names == []


def test_changes_survive_the_next_refresh(guest_client, clock):
    detail = create_guest_detail(guest_client, build_listed_input("AS61", "SEA", "JNU"))
    clock.now = ARRIVAL_AT
    detail = refresh_guest_detail(guest_client, detail, isLanded=True, notifyEnabled=True)

    summary = refresh_guest_detail(guest_client, detail)["flight"]

    assert (summary["status"], summary["notifyEnabled"]) == ("landed", True)
    assert summary == detail["flight"]


def test_manual_edit_rebuilds_the_forecast(guest_client):
    detail = create_guest_detail(guest_client, build_manual_input())

    edited = refresh_guest_detail(guest_client, detail, schedule=build_schedule(cruiseFl=310))

    assert edited["forecast"]["cruiseFl"] == 310


def test_date_does_not_move_when_times_come_back_in_another_time_zone(guest_client, detail):
    saved_in_tokyo = copy_detail(detail, schedDep="2027-07-16T04:40:00+09:00")

    assert refresh_guest_detail(guest_client, saved_in_tokyo)["flight"]["date"] == "2027-07-15"
