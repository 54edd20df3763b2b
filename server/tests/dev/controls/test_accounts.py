import pytest

from dev.controls import accounts
from tests.support.accounts import (
    EMAIL,
    create_token_client,
    get_error,
    post_code,
    post_code_request,
    post_receipt,
)


@pytest.fixture
def app(app):
    app.register_blueprint(accounts.blueprint)
    return app


def test_printed_code_is_served_and_signs_in(guest_client, capsys):
    post_code_request(guest_client)

    code = guest_client.get("/dev/sign-in-code", query_string={"email": EMAIL.upper()}).json["code"]

    assert code in capsys.readouterr().out
    assert post_code(guest_client, code).status_code == 200


def test_address_without_a_code_is_not_found(guest_client):
    response = guest_client.get("/dev/sign-in-code", query_string={"email": EMAIL})

    assert get_error(response) == (404, "notFound")


@pytest.mark.parametrize(
    ("plan", "expected_status"), [(None, "none"), ("monthly", "active"), ("lifetime", "lifetime")]
)
def test_login_returns_a_token_for_the_plan(app, guest_client, plan, expected_status):
    result = guest_client.post("/dev/sessions", json={"email": EMAIL, "plan": plan}).json

    assert result["account"]["proStatus"] == expected_status
    assert create_token_client(app, result["token"]).get("/account").json == result["account"]


@pytest.mark.parametrize(
    ("states", "expected"),
    [
        (["grace"], (True, True)),
        (["expired"], (False, False)),
        (["expired", "active"], (True, False)),
    ],
)
def test_subscription_state_applies_immediately(user_client, states, expected):
    post_receipt(user_client, "dev:monthly:1")

    for state in states:
        user_client.post("/dev/subscriptions", json={"email": EMAIL, "state": state})

    account = user_client.get("/account").json
    assert (account["isPro"], account["isProInGrace"]) == expected


def test_state_change_without_a_subscription_is_not_found(user_client):
    response = user_client.post("/dev/subscriptions", json={"email": EMAIL, "state": "expired"})

    assert get_error(response) == (404, "notFound")


@pytest.mark.parametrize(
    ("mode", "expected"),
    [("normal", (True, 200)), ("failing", (True, 503)), ("disconnected", (False, 503))],
)
def test_store_mode_sets_the_capability_and_the_purchase_result(user_client, mode, expected):
    user_client.post("/dev/store", json={"mode": mode})

    has_store = user_client.get("/capabilities").json["hasStore"]
    assert (has_store, post_receipt(user_client, "dev:lifetime:1").status_code) == expected
