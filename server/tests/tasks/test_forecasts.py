from contextvars import Context
from datetime import datetime, timedelta

import pytest
from sqlalchemy import select

from dev.fakes.weather_source import PUBLISHED_RUN_COUNT_KEY
from lullwing.models.base import db
from lullwing.models.leg import Leg
from lullwing.services.stored_forecasts import REBUILD_CLAIM_SECONDS, claim_due_rebuilds
from lullwing.tasks.forecasts import rebuild_forecasts
from tests.support.flights import (
    ARRIVAL_AT,
    DEPARTURE_AT,
    add_flight,
    build_listed_input,
    build_manual_input,
    build_schedule,
    get_detail,
    get_summary,
    hide_model_runs,
    override_status,
    run_flight_tasks,
    spy_on_sources,
)


@pytest.fixture
def services(services):
    return spy_on_sources(services)


@pytest.fixture
def weather(services):
    return services.weather_source


@pytest.fixture
def url(user_client, weather):
    url = add_flight(user_client)
    weather.call_names.clear()
    return url


@pytest.fixture
def update_detail(user_client, clock):
    def run_tasks_and_get_detail(url, **duration):
        clock.advance_time(**duration)
        run_flight_tasks()
        return get_detail(user_client, url)

    return run_tasks_and_get_detail


def count_builds(weather):
    return weather.call_names.count("get_edr_grid")


def claim_rebuilds(app, now):
    with app.app_context():
        leg_ids = claim_due_rebuilds(None, now)
        db.session.commit()
    return leg_ids


def test_forecast_opens_36_h_before_the_departure(user_client, clock, update_detail):
    url = add_flight(user_client, build_listed_input(date="2027-07-20"))
    clock.now = DEPARTURE_AT + timedelta(days=5, hours=-36, seconds=-1)
    assert update_detail(url)["flight"]["forecastState"] == "notOpen"

    clock.advance_time(seconds=1)
    summary = get_summary(user_client, url)

    assert datetime.fromisoformat(summary["forecastAvailableAt"]) == clock.now
    assert summary["forecastState"] == "building"
    assert update_detail(url)["flight"]["forecastState"] == "ready"


def test_new_run_rebuilds_a_shared_leg_once(create_user_client, weather, url, update_detail):
    add_flight(create_user_client("grace@example.com"))
    weather.call_names.clear()
    weather.publish_model_run()

    update_detail(url)
    detail = update_detail(url)

    assert count_builds(weather) == 1
    assert detail["forecast"]["modelRunAt"] == "2027-07-15T06:10:00Z"
    assert detail["arrivalWeather"]["modelRunAt"] == "2027-07-15T06:10:00Z"
    assert detail["forecast"]["changeText"]


def test_older_run_never_replaces_a_newer_one(weather, dev_state, url, update_detail):
    weather.publish_model_run()
    update_detail(url)
    dev_state.write_value(PUBLISHED_RUN_COUNT_KEY, 0)

    assert update_detail(url, minutes=5)["forecast"]["modelRunAt"] == "2027-07-15T06:10:00Z"


@pytest.mark.parametrize(("delay_minutes", "build_count"), [(29, 0), (30, 1)])
def test_delay_of_30_min_rebuilds(services, url, update_detail, delay_minutes, build_count):
    override_status(services, delay_minutes=delay_minutes)

    update_detail(url, minutes=2)

    assert count_builds(services.weather_source) == build_count


def test_arrival_weather_follows_a_short_delay(services, url, update_detail):
    override_status(services, delay_minutes=10)

    assert update_detail(url, minutes=2)["arrivalWeather"]["validAt"] == "2027-07-16T01:15:00Z"


def test_observations_are_refreshed_without_a_rebuild(user_client, weather, url, update_detail):
    old_reports = get_detail(user_client, url)["forecast"]["pilotReports"]

    update_detail(url, minutes=5)

    assert update_detail(url, minutes=5)["forecast"]["pilotReports"] != old_reports
    assert (weather.call_names.count("get_pilot_reports"), count_builds(weather)) == (2, 0)


def test_failed_rebuild_keeps_the_forecast_as_outdated(user_client, weather, url, update_detail):
    expected_forecast = get_detail(user_client, url)["forecast"]
    weather.set_mode("failing")

    detail = update_detail(url, hours=1)

    assert detail["flight"]["forecastState"] == "outdated"
    assert detail["forecast"] == expected_forecast


def test_unavailable_forecast_is_built_when_the_source_recovers(
    user_client, weather, update_detail
):
    weather.set_mode("failing")
    url = add_flight(user_client)
    assert get_summary(user_client, url)["forecastState"] == "unavailable"

    weather.set_mode("normal")

    assert update_detail(url)["flight"]["forecastState"] == "ready"


def test_flight_added_before_the_first_model_run_gets_its_forecast(
    user_client, weather, update_detail
):
    with hide_model_runs(weather):
        url = add_flight(user_client, build_manual_input())
        assert update_detail(url)["flight"]["forecastState"] == "unavailable"

    detail = update_detail(url)

    assert detail["flight"]["forecastState"] == "ready"
    assert detail["arrivalWeather"]


def test_cancellation_stops_forecasts(services, weather, url, update_detail):
    override_status(services, status="cancelled")

    detail = update_detail(url, hours=1)

    assert (detail["flight"]["forecastState"], detail["forecast"]) == ("cancelled", None)
    assert count_builds(weather) == 0


def test_landing_stops_rebuilds(weather, clock, url, update_detail):
    clock.now = ARRIVAL_AT

    assert update_detail(url)["flight"]["forecastState"] == "ready"
    assert count_builds(weather) == 0


def test_untracked_leg_is_not_rebuilt(user_client, weather, url):
    user_client.delete(url)
    weather.publish_model_run()

    run_flight_tasks()

    assert count_builds(weather) == 0


def test_diversion_moves_the_route_and_the_arrival_weather(services, weather, url, update_detail):
    update_detail(url, hours=7)
    override_status(services, diverted_to="ORD")
    airport_codes = set()

    def record_airport(name, *args):
        if name == "get_airport_weather":
            airport_codes.add(args[1].iata)

    weather.before_call = record_airport
    detail = update_detail(url, minutes=2)

    assert airport_codes == {"ORD"}
    assert (detail["flight"]["status"], detail["flight"]["gateArr"]) == ("diverted", None)
    assert detail["flight"]["distanceKm"] == detail["forecast"]["distanceKm"] < 3000


def test_return_to_the_origin_keeps_the_forecast(services, url, update_detail):
    expected_forecast = update_detail(url, hours=5)["forecast"]
    override_status(services, diverted_to="SFO")

    detail = update_detail(url, minutes=2)

    assert (detail["flight"]["distanceKm"], detail["forecast"]) == (0, expected_forecast)
    assert detail["arrivalWeather"]


def test_claimed_leg_is_due_again_only_when_the_claim_expires(app, clock, url):
    claim_counts = []
    for seconds in (300, REBUILD_CLAIM_SECONDS - 1, 1):
        clock.advance_time(seconds=seconds)
        claim_counts.append(len(claim_rebuilds(app, clock.now)))

    assert claim_counts == [1, 0, 1]


def test_repeated_task_builds_once(app, weather, url):
    leg_ids = claim_rebuilds(app, DEPARTURE_AT)
    weather.publish_model_run()

    rebuild_forecasts.delay(leg_ids)
    rebuild_forecasts.delay(leg_ids)

    assert count_builds(weather) == 1


def test_locked_leg_is_rebuilt_once_its_claim_expires(app, clock, weather, url, update_detail):
    clock.advance_time(minutes=5)
    leg_ids = claim_rebuilds(app, clock.now)
    weather.publish_model_run()
    with app.app_context(), db.engine.connect() as connection:
        connection.execute(select(Leg.id).with_for_update())
        rebuild_forecasts.delay(leg_ids)

    skipped_forecast = update_detail(url)["forecast"]
    rebuilt_forecast = update_detail(url, seconds=REBUILD_CLAIM_SECONDS)["forecast"]

    assert skipped_forecast["modelRunAt"] < rebuilt_forecast["modelRunAt"]


def test_rebuild_does_not_overwrite_a_concurrent_edit(user_client, weather, update_detail):
    url = add_flight(user_client, build_manual_input())

    def edit_once(name, *args):
        if name == "get_pilot_reports":
            weather.before_call = lambda *args: None
            changes = {"schedule": build_schedule(cruiseFl=300)}
            Context().run(user_client.patch, url, json=changes)

    weather.before_call = edit_once

    assert update_detail(url, minutes=5)["forecast"]["cruiseFl"] == 300


def test_unexpected_error_on_one_leg_does_not_stop_another(
    user_client, weather, url, update_detail
):
    other_url = add_flight(user_client, build_listed_input("B6318", "JFK", "BOS"))
    weather.publish_model_run()

    def raise_for_one_leg(name, *args):
        if name == "get_edr_grid" and args[1].origin.iata == "SFO":
            raise IndexError(name)

    weather.before_call = raise_for_one_leg

    assert update_detail(other_url)["forecast"]["modelRunAt"] == "2027-07-15T06:10:00Z"
