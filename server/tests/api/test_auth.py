import pytest
from pydantic import SecretStr
from sqlalchemy import select

from lullwing.domain.credentials import RESEND_INTERVAL_SECONDS
from lullwing.models.base import db
from lullwing.models.sign_in_code import SignInCode
from lullwing.models.user import User
from tests.support.accounts import (
    EMAIL,
    build_wrong_code,
    count_rows,
    get_error,
    map_concurrently,
    post_code,
    post_code_request,
    receive_code,
    sign_in,
)

CODE_REJECTED = (422, "codeWrongOrExpired")


def read_stored_code(app):
    with app.app_context():
        return db.session.scalars(select(SignInCode)).one()


def post_wrong_codes(client, code, attempt_count):
    for _ in range(attempt_count):
        post_code(client, build_wrong_code(code))


def test_first_sign_in_creates_a_free_account(app):
    account = sign_in(app).get("/account").json

    assert (account["email"], account["proStatus"], account["isPro"]) == (EMAIL, "none", False)


def test_code_request_creates_no_account(app, guest_client):
    receive_code(guest_client)

    assert count_rows(app, User) == 0


def test_typed_address_and_code_open_the_existing_account(guest_client, user_client, services):
    post_code_request(guest_client, "  Ada@Example.COM ")
    code = services.mailer.get_last_code(EMAIL)

    response = post_code(guest_client, f"{code[:3]} {code[3:]}", "ADA@example.com ")

    assert response.json["account"]["id"] == str(user_client.user_id)


def test_initial_settings_apply_to_a_new_account(guest_client):
    code = receive_code(guest_client)

    response = post_code(guest_client, code, initialSettings={"units": "imperial"})

    assert response.json["account"]["units"] == "imperial"


def test_initial_settings_leave_an_existing_account_unchanged(app, user_client):
    sign_in(app, initialSettings={"units": "imperial"})

    assert user_client.get("/account").json["units"] == "metric"


@pytest.mark.usefixtures("user_client")
def test_known_and_unknown_addresses_get_the_same_responses(guest_client, services):
    def collect_responses(email):
        responses = [post_code_request(guest_client, email) for _ in range(2)]
        wrong_code = build_wrong_code(services.mailer.get_last_code(email))
        responses.append(post_code(guest_client, wrong_code, email))
        return [(response.status, response.headers, response.data) for response in responses]

    assert collect_responses(EMAIL) == collect_responses("unknown@example.com")


def test_invalid_address_is_reported_on_its_field(guest_client):
    response = post_code_request(guest_client, "ada@example.com\r\nBcc: eve@example.com")

    assert (*get_error(response), response.json["field"]) == (422, "invalidEmail", "email")


def test_wrong_code_is_rejected(guest_client):
    response = post_code(guest_client, build_wrong_code(receive_code(guest_client)))

    assert get_error(response) == CODE_REJECTED
    assert response.json["message"] == "code wrong or expired"


def test_code_of_another_address_is_rejected(guest_client):
    code = receive_code(guest_client, "eve@example.com")

    assert get_error(post_code(guest_client, code)) == CODE_REJECTED


def test_reused_code_is_rejected(guest_client):
    code = receive_code(guest_client)
    post_code(guest_client, code)

    assert get_error(post_code(guest_client, code)) == CODE_REJECTED


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 422)])
def test_code_expires_after_ten_minutes(guest_client, clock, age_seconds, expected_status):
    code = receive_code(guest_client)
    clock.advance_time(seconds=age_seconds)

    assert post_code(guest_client, code).status_code == expected_status


def test_fifth_attempt_is_accepted(guest_client):
    code = receive_code(guest_client)
    post_wrong_codes(guest_client, code, 4)

    assert post_code(guest_client, code).status_code == 200


def test_sixth_attempt_is_rejected(guest_client):
    code = receive_code(guest_client)
    post_wrong_codes(guest_client, code, 5)

    assert get_error(post_code(guest_client, code)) == CODE_REJECTED


def test_new_code_resets_the_attempt_count(guest_client, clock):
    post_wrong_codes(guest_client, receive_code(guest_client), 5)
    clock.advance_time(seconds=RESEND_INTERVAL_SECONDS)

    assert post_code(guest_client, receive_code(guest_client)).status_code == 200


def test_concurrent_guesses_stop_at_the_attempt_limit(app, guest_client):
    code = receive_code(guest_client)

    map_concurrently(
        lambda guess: post_code(app.test_client(), guess), [build_wrong_code(code)] * 9
    )

    assert read_stored_code(app).attempt_count == 5
    assert get_error(post_code(guest_client, code)) == CODE_REJECTED


def test_concurrent_uses_of_one_code_create_one_session(app, guest_client):
    codes = [receive_code(guest_client)] * 4

    responses = map_concurrently(lambda code: post_code(app.test_client(), code), codes)

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


def test_stored_code_holds_neither_the_code_nor_the_address(app, guest_client):
    code = receive_code(guest_client)

    assert {code, EMAIL}.isdisjoint(vars(read_stored_code(app)).values())


def test_code_depends_on_the_secret_key(guest_client, settings):
    code = receive_code(guest_client)
    settings.secret_key = SecretStr("another-secret-key-of-sufficient-length")

    assert get_error(post_code(guest_client, code)) == CODE_REJECTED
