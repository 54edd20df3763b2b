"""Bad input to every operation of openapi.json. `BAD_INPUT_EXAMPLE_COUNT` lengthens the run."""

import os

import pytest
from hypothesis import given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from lullwing.api.rate_limits import limiter
from tests.support.accounts import receive_code
from tests.support.bad_input import (
    OPENAPI_DOCUMENT,
    VALUES_BY_TYPE,
    mutate_body,
    mutate_query,
    quote_value,
)
from tests.support.flights import (
    TODAY,
    add_flight,
    build_listed_input,
    build_manual_input,
    build_schedule,
    create_guest_detail,
    purchase_pro,
)

EXAMPLE_COUNT = int(os.environ.get("BAD_INPUT_EXAMPLE_COUNT", "40"))
OPERATIONS = [
    {"method": method, "path": path, **operation}
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
]
NEW_EMAIL = "grace@example.com"
ROUTE = {"origin": "SFO", "destination": "JFK"}
LEG_BODIES = [{"leg": build_listed_input()}, {"leg": build_manual_input(cruiseFl=350)}]
ACCOUNT_CHANGES = {
    "units": "metric",
    "notificationToggles": {"preflight": True, "reminder": True, "landed": True, "alert": True},
}
FLIGHT_CHANGES = {"notifyEnabled": True, "schedule": build_schedule()}
INVALID_AUTHORIZATIONS = ["", "Bearer", "Bearer a=b", "Bearer \xff.\0.\xe9", "Basic \xff"]


def get_operation_id(operation):
    return operation["operationId"]


def get_input_schema(operation):
    if "requestBody" in operation:
        return operation["requestBody"]["content"]["application/json"]["schema"]
    parameters = [item for item in operation["parameters"] if item["in"] == "query"]
    return parameters and {"properties": {item["name"]: item["schema"] for item in parameters}}


@pytest.fixture
def valid_inputs_by_operation(guest_client):
    listed, manual = (create_guest_detail(guest_client, body["leg"]) for body in LEG_BODIES)
    code = receive_code(guest_client, NEW_EMAIL)
    return {
        "searchAirports": [{"text": "San"}],
        "searchLegs": [{"date": TODAY, "flightNumber": "UA 523"}, {"date": TODAY, **ROUTE}],
        "estimateRoute": [ROUTE],
        "requestSignInCode": [{"email": "alan@example.com"}],
        "createSession": [{"email": NEW_EMAIL, "code": code, "initialSettings": ACCOUNT_CHANGES}],
        "updateSession": [{"pushToken": "token"}],
        "updateAccount": [ACCOUNT_CHANGES],
        "createPurchase": [{"receipt": "dev:monthly:1"}],
        "createFlight": LEG_BODIES,
        "createGuestFlight": LEG_BODIES,
        "updateFlight": [FLIGHT_CHANGES],
        "mergeFlights": [{"details": [listed]}, {"details": [manual]}],
        "refreshGuestFlight": [{"detail": listed}, {"detail": manual, "changes": FLIGHT_CHANGES}],
    }


@pytest.fixture
def send_request(user_client, operation):
    purchase_pro(user_client)
    own_flight_id = add_flight(user_client, build_manual_input()).removeprefix("/flights/")

    def send_operation_request(flight_id=own_flight_id, **options):
        path = operation["path"].format(flightId=flight_id)
        return user_client.open(path, method=operation["method"], **options)

    return send_operation_request


@pytest.mark.parametrize(
    "operation", list(filter(get_input_schema, OPERATIONS)), ids=get_operation_id
)
def test_mutated_input_is_no_server_error(
    operation, send_request, valid_inputs_by_operation, user_client, monkeypatch
):
    monkeypatch.setattr(limiter, "enabled", False)
    valid_inputs = valid_inputs_by_operation[get_operation_id(operation)]
    schema, has_body = get_input_schema(operation), "requestBody" in operation
    for value in valid_inputs:
        assert send_request(**{"json" if has_body else "query_string": value}).status_code < 300
    mutate_input = mutate_body if has_body else mutate_query

    @hypothesis_settings(max_examples=EXAMPLE_COUNT)
    @given(st.one_of(mutate_input(value, schema) for value in valid_inputs))
    def check_response(bad_input):
        response = send_request(**{"data" if has_body else "query_string": bad_input})
        assert response.status_code < 500
        for flight_id in (response.get_json(silent=True) or {}).get("flightIds", {}).values():
            for suffix in ("", "/map"):
                assert user_client.get(f"/flights/{flight_id}{suffix}").status_code < 500
            user_client.delete(f"/flights/{flight_id}")

    check_response()


@pytest.mark.parametrize(
    "operation", [item for item in OPERATIONS if "{" in item["path"]], ids=get_operation_id
)
def test_invalid_path_parameter_is_not_found(send_request):
    flight_ids = [quote_value(text) for text in VALUES_BY_TYPE["string"] + VALUES_BY_TYPE["uuid"]]

    assert {send_request(flight_id, json={}).status_code for flight_id in flight_ids} == {404}


@pytest.mark.parametrize("authorization", INVALID_AUTHORIZATIONS, ids=ascii)
def test_invalid_authorization_is_no_server_error(guest_client, authorization):
    for operation in OPERATIONS:
        path = operation["path"].format(flightId=VALUES_BY_TYPE["uuid"][0])
        headers = {"Authorization": authorization}

        response = guest_client.open(path, method=operation["method"], headers=headers)

        assert response.status_code in ([401] if operation["security"] else [200, 204, 422])
