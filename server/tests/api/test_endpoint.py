import pytest
from flask import Flask

from lullwing.api.endpoint import MAX_BODY_BYTES, Access, define_endpoint
from lullwing.api.errors import register_error_handlers
from lullwing.serialization import JsonModel
from tests.support.accounts import get_error


class Page(JsonModel):
    row_count: int


@pytest.fixture
def client():
    app = Flask(__name__)
    register_error_handlers(app)

    @app.get("/query")
    @define_endpoint(Access.PUBLIC)
    def echo_query(query: Page) -> Page:
        return query

    @app.post("/body")
    @define_endpoint(Access.PUBLIC)
    def echo_body(body: Page) -> Page:
        return body

    @app.post("/large-body")
    @define_endpoint(Access.PUBLIC, max_body_bytes=2 * MAX_BODY_BYTES)
    def discard_body(body: Page) -> None:
        pass

    return app.test_client()


def test_query_is_parsed_and_the_result_is_camel_case_json(client):
    assert client.get("/query?rowCount=3").json == {"rowCount": 3}


def test_invalid_query_parameter_is_named(client):
    response = client.get("/query?rowCount=many")

    assert (*get_error(response), response.json["field"]) == (422, "invalidRequest", "rowCount")


def test_missing_body_field_is_named(client):
    assert client.post("/body", json={}).json == {
        "code": "invalidRequest",
        "message": "rowCount: Field required",
        "field": "rowCount",
    }


@pytest.mark.parametrize(
    "data",
    [b"", b'{"rowCount": ', b"[]", b"null", b"\xff\xfe", b"[" * 10_000, b'{"rowCount": NaN}'],
    ids=["empty", "truncated", "array", "null", "not-utf-8", "deeply-nested", "nan"],
)
def test_malformed_json_is_rejected(client, data):
    assert get_error(client.post("/body", data=data)) == (422, "invalidRequest")


@pytest.mark.parametrize(
    ("path", "byte_count", "expected_status"),
    [
        ("/body", MAX_BODY_BYTES, 200),
        ("/body", MAX_BODY_BYTES + 1, 413),
        ("/large-body", 2 * MAX_BODY_BYTES, 204),
        ("/large-body", 2 * MAX_BODY_BYTES + 1, 413),
    ],
)
def test_body_size_is_limited_per_endpoint(client, path, byte_count, expected_status):
    response = client.post(path, data=b'{"rowCount": 1}'.ljust(byte_count))

    assert response.status_code == expected_status


@pytest.mark.parametrize(("extra_byte_count", "expected_status"), [(0, 200), (1, 413), (999, 413)])
def test_chunked_body_has_the_same_limit(client, extra_byte_count, expected_status):
    response = client.post(
        "/body",
        data=b'{"rowCount": 1}'.ljust(MAX_BODY_BYTES + extra_byte_count),
        headers={"Transfer-Encoding": "chunked"},
        environ_overrides={"wsgi.input_terminated": True},
    )

    assert response.status_code == expected_status


def test_authentication_precedes_validation(guest_client):
    assert get_error(guest_client.patch("/account", data=b"{")) == (401, "unauthorized")
