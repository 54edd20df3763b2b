import pytest

from tests.support.flights import TODAY, get_field_error, read_json


def search_legs(client, **query):
    return client.get("/legs", query_string={"date": TODAY, **query})


def find_legs(client, **query):
    return read_json(search_legs(client, **query))["legs"]


def format_numbers(legs):
    return [f"{leg['airlineCode']} {leg['number']}" for leg in legs]


@pytest.mark.parametrize(
    ("text", "iata"), [("jfk", "JFK"), ("egll", "LHR"), ("ZÜRICH", "ZRH"), ("heathrow", "LHR")]
)
def test_airport_is_found_by_code_city_or_name(guest_client, text, iata):
    response = guest_client.get("/airports", query_string={"text": text})

    assert response.json["airports"][0]["iata"] == iata


def test_typed_numbers_find_exactly_their_flights(guest_client):
    texts = ["B6123", "u2 1234", "BAW117", "tk 0002"]

    results = [format_numbers(find_legs(guest_client, flightNumber=text)) for text in texts]

    assert results == [["B6 123"], ["U2 1234"], ["BA 117"], ["TK 2"]]


def test_both_legs_of_one_number_are_listed(guest_client):
    legs = find_legs(guest_client, flightNumber="WN1492")

    routes = [(leg["origin"]["iata"], leg["destination"]["iata"]) for leg in legs]
    assert routes == [("SFO", "DEN"), ("DEN", "SAN")]


def test_route_search_lists_the_codeshare_with_its_operator(guest_client):
    legs = find_legs(guest_client, origin="sfo", destination="KJFK")

    assert format_numbers(legs) == ["UA 523", "LH 9052"]
    assert [leg["operatedBy"] for leg in legs] == [None, "United Airlines"]


@pytest.mark.parametrize(
    ("query", "expected_error"),
    [
        ({"flightNumber": "ZZ1"}, (404, "flightNotFound", None)),
        ({"flightNumber": "ZZ1", "date": "2028-08-18"}, (422, "dateOutOfRange", "date")),
        ({"flightNumber": "UA 12345"}, (422, "invalidFlightNumber", "flightNumber")),
        ({}, (422, "invalidFlightNumber", "flightNumber")),
        ({"origin": "SFO"}, (422, "unknownAirport", "destination")),
    ],
)
def test_search_error_names_the_cause(guest_client, query, expected_error):
    assert get_field_error(search_legs(guest_client, **query)) == expected_error


def test_unavailable_source_differs_from_not_found(guest_client, services):
    services.flight_source.set_mode("disconnected")

    response = search_legs(guest_client, flightNumber="UA523")

    assert get_field_error(response) == (503, "sourceUnavailable", None)


def test_route_estimate_prefills_manual_entry(guest_client):
    estimate = guest_client.get("/route-estimate?origin=JFK&destination=LHR").json

    assert estimate == {
        "distanceKm": pytest.approx(5540, abs=5),
        "blockMinutes": pytest.approx(415, abs=30),
        "cruiseFl": 370,
    }
