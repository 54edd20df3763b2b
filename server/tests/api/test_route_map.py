import pytest

from dev.fakes.weather_source import WeatherMode
from tests.support.accounts import get_error, post_receipt
from tests.support.flights import (
    add_flight,
    build_listed_input,
    get_detail,
    get_engine,
    override_status,
    purchase_pro,
    read_json,
    run_flight_tasks,
    spy_on_sources,
)

SHORT_FLIGHT = build_listed_input("B6 318", "JFK", "BOS")
VERSION_FIELDS = ("modelRunAt", "takeoffAt", "airborneMinutes", "distanceKm", "cruiseFl")


@pytest.fixture
def services(services):
    return spy_on_sources(services)


@pytest.fixture
def pro_client(user_client):
    purchase_pro(user_client)
    return user_client


def test_map_repeats_the_run_and_times_of_the_forecast(pro_client):
    url = add_flight(pro_client, SHORT_FLIGHT)

    route_map = read_json(pro_client.get(f"{url}/map"))["map"]

    forecast = get_detail(pro_client, url)["forecast"]
    assert [route_map[name] for name in VERSION_FIELDS] == [
        forecast[name] for name in VERSION_FIELDS
    ]


def test_map_reads_the_forecast_run_when_a_newer_one_exists(pro_client, services):
    url = add_flight(pro_client, SHORT_FLIGHT)
    first_result = read_json(pro_client.get(f"{url}/map"))

    services.weather_source.publish_model_run()

    assert read_json(pro_client.get(f"{url}/map")) == first_result


def test_free_user_gets_no_map(user_client):
    url = add_flight(user_client, SHORT_FLIGHT)

    assert get_error(user_client.get(f"{url}/map")) == (403, "proRequired")


def test_expired_subscriber_gets_no_map(user_client, clock):
    read_json(post_receipt(user_client, "dev:monthly:1"))
    url = add_flight(user_client, SHORT_FLIGHT)

    clock.advance_time(days=45)

    assert get_error(user_client.get(f"{url}/map")) == (403, "proRequired")


def test_map_of_another_users_flight_is_not_found(pro_client, create_user_client):
    url = add_flight(create_user_client("grace@example.com"), SHORT_FLIGHT)

    assert get_error(pro_client.get(f"{url}/map")) == (404, "notFound")


@pytest.mark.parametrize(
    "leg_input",
    [
        pytest.param(build_listed_input(date="2027-07-24"), id="not open"),
        pytest.param(build_listed_input("TP 217", "LIS", "BOS", "2027-07-16"), id="uncovered"),
        pytest.param(build_listed_input("EK 500", "DXB", "BOM"), id="never built"),
    ],
)
def test_flight_without_forecast_weather_has_no_map(pro_client, leg_input):
    url = add_flight(pro_client, leg_input)

    assert get_error(pro_client.get(f"{url}/map")) == (404, "forecastUnavailable")


def test_cancelled_flight_has_no_map(pro_client, services, clock):
    url = add_flight(pro_client)
    override_status(services, status="cancelled")
    clock.advance_time(minutes=5)
    run_flight_tasks()

    assert get_error(pro_client.get(f"{url}/map")) == (404, "forecastUnavailable")


def test_source_failure_makes_the_map_unavailable(pro_client, services):
    url = add_flight(pro_client, SHORT_FLIGHT)

    services.weather_source.set_mode(WeatherMode.FAILING)

    assert get_error(pro_client.get(f"{url}/map")) == (404, "forecastUnavailable")


def test_no_connection_is_held_during_a_source_call(app, pro_client, services):
    url = add_flight(pro_client, SHORT_FLIGHT)
    pool = get_engine(app).pool
    connection_counts = set()
    services.weather_source.before_call = lambda *args: connection_counts.add(pool.checkedout())

    read_json(pro_client.get(f"{url}/map"))

    assert connection_counts == {0}
