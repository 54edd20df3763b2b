import pytest
from flask import Flask
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from lullwing.api.endpoint import MAX_BODY_BYTES
from lullwing.api.errors import register_error_handlers
from lullwing.domain.errors import ErrorCode, LullwingError
from tests.support.accounts import get_error, post_code_request


def get_exception_response(exception):
    app = Flask(__name__)
    register_error_handlers(app)

    @app.get("/")
    def raise_exception():
        raise exception

    return app.test_client().get("/")


def test_unknown_route_is_a_json_error(guest_client):
    assert get_error(guest_client.get("/unknown")) == (404, "notFound")


def test_wrong_method_is_a_json_error(guest_client):
    assert get_error(guest_client.put("/capabilities")) == (405, "invalidRequest")


def test_wrong_method_response_lists_the_allowed_methods(guest_client):
    assert set(guest_client.put("/capabilities").allow) == {"GET", "HEAD", "OPTIONS"}


def test_oversized_body_is_a_json_error(guest_client):
    response = post_code_request(guest_client, "a" * MAX_BODY_BYTES)

    assert get_error(response) == (413, "payloadTooLarge")


@pytest.mark.parametrize(
    ("code", "expected_status"),
    [
        (ErrorCode.PRO_REQUIRED, 403),
        (ErrorCode.FLIGHT_NOT_FOUND, 404),
        (ErrorCode.SAME_AIRPORT, 422),
        (ErrorCode.SOURCE_UNAVAILABLE, 503),
    ],
)
def test_error_code_selects_the_status(code, expected_status):
    assert get_error(get_exception_response(LullwingError(code, ""))) == (expected_status, code)


def test_error_field_is_camel_case():
    error = LullwingError(ErrorCode.CRUISE_FL_OUT_OF_RANGE, "out of range", "cruise_fl")

    assert get_exception_response(error).json["field"] == "cruiseFl"


@pytest.mark.parametrize(
    "error", [OperationalError("SELECT 1", None, ConnectionRefusedError()), PoolTimeoutError()]
)
def test_database_outage_is_service_unavailable(error):
    assert get_error(get_exception_response(error)) == (503, "serviceUnavailable")


def test_unexpected_exception_text_is_absent_from_the_response():
    response = get_exception_response(RuntimeError("private detail"))

    assert get_error(response) == (500, "internalError")
    assert "private detail" not in response.text


def test_unexpected_exception_is_logged_without_the_share_token(app, guest_client, caplog):
    app.config["PROPAGATE_EXCEPTIONS"] = False

    @app.before_request
    def raise_exception():
        raise RuntimeError("unexpected failure")

    guest_client.get("/live/0123abcd")

    assert "RuntimeError: unexpected failure" in caplog.text
    assert "0123abcd" not in caplog.text
