import pytest

from lullwing.models.flight import Flight
from lullwing.models.leg import Leg
from tests.support.accounts import count_rows, map_concurrently
from tests.support.flights import (
    add_flight,
    build_listed_input,
    build_manual_input,
    get_detail,
    get_field_error,
    get_summary,
    list_summaries,
    post_flight,
)

LEG_INPUTS = [build_listed_input(), build_manual_input()]
ERROR_CASES = [
    (build_manual_input(origin="XXX"), "unknownAirport", "origin"),
    (build_manual_input(destination="KSFO"), "sameAirport", "destination"),
    (build_manual_input(arrivalTime="15:00"), "arrivalBeforeDeparture", "arrivalTime"),
    (build_manual_input(arrivalDate="2027-07-17"), "blockTimeTooLong", "arrivalTime"),
    (build_manual_input(arrivalDate="9999-12-31"), "dateOutOfRange", "arrivalTime"),
    (build_manual_input(cruiseFl=10**30), "cruiseFlOutOfRange", "cruiseFl"),
    (build_manual_input(date="0001-01-01"), "dateOutOfRange", "date"),
    (build_manual_input(number="U\0"), "invalidFlightNumber", "flightNumber"),
    (build_manual_input(arrivalTime="21:05Z"), "invalidRequest", "leg.manual.schedule.arrivalTime"),
    (build_listed_input("ZZ1", date="2028-08-18"), "dateOutOfRange", "date"),
    (build_listed_input(destination="BOS"), "flightNotFound", None),
]


def test_listed_flight_has_its_status_and_forecast_at_once(user_client):
    result = post_flight(user_client).json

    detail = result["detail"]
    expected_fields = {
        "status": "scheduled",
        "schedDep": "2027-07-15T19:40:00Z",
        "gateDep": "B4",
        "blockMinutes": 325,
        "forecastState": "ready",
        "notifyEnabled": False,
    }
    assert result["isNew"]
    assert detail["flight"].items() >= expected_fields.items()
    assert detail["forecast"]["overall"] == detail["flight"]["forecastOverview"]["overall"]
    assert detail["arrivalWeather"]["validAt"] == detail["flight"]["arrivalAt"]


def test_manual_flight_has_weather_and_no_live_status(user_client, services):
    services.flight_source.set_mode("disconnected")

    detail = post_flight(user_client, build_manual_input(number=" ")).json["detail"]

    assert (detail["flight"]["hasLiveStatus"], detail["flight"]["number"]) == (False, None)
    assert detail["forecast"]["storms"]
    assert detail["arrivalWeather"]


def test_codeshare_keeps_the_number_of_the_ticket(user_client):
    summary = get_summary(user_client, add_flight(user_client, build_listed_input("LH9052")))

    assert (summary["airlineCode"], summary["number"]) == ("LH", "9052")
    assert summary["operatedBy"] == "United Airlines"


def test_filed_flight_level_is_not_an_estimate(user_client):
    url = add_flight(user_client, build_listed_input("BA212", "BOS", "LHR"))

    detail = get_detail(user_client, url)
    assert (detail["forecast"]["cruiseFl"], detail["flight"]["isCruiseFlEstimated"]) == (390, False)


def test_aircraft_age_is_null_when_unknown(user_client):
    routes = [("UA523", "SFO", "JFK"), ("MH750", "KUL", "SGN"), ("U21234", "LGW", "AMS")]

    results = [post_flight(user_client, build_listed_input(*route)).json for route in routes]

    assert [result["detail"]["aircraftAgeYears"] for result in results] == [30, None, None]


@pytest.mark.parametrize(
    ("first_input", "second_input"),
    [
        (build_listed_input(), build_listed_input("ual-0523", "KSFO")),
        (build_manual_input(), build_manual_input(departureTime="13:00")),
    ],
)
def test_adding_a_leg_twice_returns_the_existing_flight(user_client, first_input, second_input):
    first_result = post_flight(user_client, first_input).json

    assert post_flight(user_client, second_input).json == {**first_result, "isNew": False}


@pytest.mark.parametrize("leg_input", LEG_INPUTS)
def test_concurrent_requests_add_one_flight(app, user_client, leg_input):
    responses = map_concurrently(lambda _: post_flight(user_client, leg_input), range(4))

    assert sorted(response.json["isNew"] for response in responses) == [False, False, False, True]
    assert (count_rows(app, Flight), count_rows(app, Leg)) == (1, 1)


@pytest.mark.parametrize(("leg_input", "leg_count"), list(zip(LEG_INPUTS, [1, 4], strict=True)))
def test_users_share_a_listed_leg_but_not_a_manual_one(
    app, create_user_client, leg_input, leg_count
):
    clients = [create_user_client(f"user{index}@example.com") for index in range(4)]

    map_concurrently(lambda client: add_flight(client, leg_input), clients)

    assert (count_rows(app, Flight), count_rows(app, Leg)) == (4, leg_count)


@pytest.mark.parametrize("leg_input", LEG_INPUTS)
def test_flight_can_be_added_again_after_deletion(user_client, leg_input):
    user_client.delete(add_flight(user_client, leg_input))

    assert post_flight(user_client, leg_input).json["isNew"]
    assert len(list_summaries(user_client)) == 1


def test_second_passenger_builds_the_forecast_that_failed(
    user_client, create_user_client, services
):
    services.weather_source.set_mode("failing")
    url = add_flight(user_client)
    services.weather_source.set_mode("normal")

    add_flight(create_user_client("grace@example.com"))

    assert get_summary(user_client, url)["forecastState"] == "ready"


def test_invalid_input_names_its_field_and_saves_nothing(app, user_client):
    errors = [get_field_error(post_flight(user_client, case[0]))[1:] for case in ERROR_CASES]

    assert errors == [case[1:] for case in ERROR_CASES]
    assert (count_rows(app, Flight), count_rows(app, Leg)) == (0, 0)


@pytest.mark.parametrize(
    ("typed_number", "expected"), [("BAW117", ("BA", "117")), ("zzz 04", ("ZZZ", "4"))]
)
def test_manual_flight_has_the_iata_code_of_a_known_airline(user_client, typed_number, expected):
    response = user_client.post("/flights", json={"leg": build_manual_input(number=typed_number)})

    flight = response.json["detail"]["flight"]
    assert (flight["airlineCode"], flight["number"]) == expected
