from uuid import uuid4

import jwt
import pytest
from sqlalchemy import select

from lullwing.api.openapi import IMPLICIT_METHODS, PATH_PARAMETER_PATTERN
from lullwing.models.base import db
from lullwing.models.user import AuthSession
from lullwing.services.sessions import SESSION_EXTENSION_INTERVAL_HOURS, SESSION_IDLE_TIMEOUT_DAYS
from tests.support.accounts import create_token_client, get_error, sign_in

UNAUTHORIZED = (401, "unauthorized")
PUBLIC_ROUTES = {
    "POST /auth/codes",
    "POST /auth/session",
    "GET /airports",
    "GET /legs",
    "GET /route-estimate",
    "POST /guest/flights",
    "POST /guest/flights/refresh",
    "GET /capabilities",
    "GET /health",
    "GET /health/live",
    "GET /live/<token>",
    "GET /static/live/<path:filename>",
}


def read_session(app):
    with app.app_context():
        return db.session.scalars(select(AuthSession)).one()


def test_every_route_needs_a_token_or_is_listed_as_public(app, guest_client):
    def is_token_required(method, rule):
        path = PATH_PARAMETER_PATTERN.sub(str(uuid4()), rule.rule)
        return guest_client.open(path, method=method).status_code == 401

    unauthenticated_routes = {
        f"{method} {rule.rule}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - IMPLICIT_METHODS
        if not is_token_required(method, rule)
    }

    assert unauthenticated_routes - PUBLIC_ROUTES == set()


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Bearer é", "Basic YTpi"])
def test_malformed_authorization_header_is_rejected(guest_client, header):
    response = guest_client.get("/account", headers={"Authorization": header})

    assert get_error(response) == UNAUTHORIZED


@pytest.mark.usefixtures("user_client")
@pytest.mark.parametrize(("key", "algorithm"), [("k" * 32, "HS256"), (None, "none")])
def test_token_without_the_server_signature_is_rejected(app, key, algorithm):
    token = jwt.encode({"jti": str(read_session(app).id)}, key, algorithm)

    assert get_error(create_token_client(app, token).get("/account")) == UNAUTHORIZED


def test_idle_session_expires(user_client, clock):
    clock.advance_time(days=SESSION_IDLE_TIMEOUT_DAYS)

    assert get_error(user_client.get("/account")) == UNAUTHORIZED


def test_session_in_use_stays_valid(user_client, clock):
    for _ in range(3):
        clock.advance_time(days=SESSION_IDLE_TIMEOUT_DAYS - 1)

        assert user_client.get("/account").status_code == 200


def test_session_is_not_rewritten_within_the_extension_interval(app, user_client, clock):
    expected_expiry = read_session(app).expires_at
    clock.advance_time(hours=SESSION_EXTENSION_INTERVAL_HOURS - 1)

    user_client.get("/account")

    assert read_session(app).expires_at == expected_expiry


def test_sign_out_revokes_only_the_current_token(app, user_client):
    other_device = sign_in(app)

    assert user_client.delete("/auth/session").status_code == 204

    assert get_error(user_client.get("/account")) == UNAUTHORIZED
    assert other_device.get("/account").status_code == 200


def test_sign_in_works_immediately_after_sign_out(app):
    sign_in(app).delete("/auth/session")

    assert sign_in(app).get("/account").status_code == 200


def test_push_token_is_stored_on_the_session(app, user_client):
    user_client.patch("/auth/session", json={"pushToken": "device:token-1"})

    assert read_session(app).push_token == "device:token-1"


@pytest.mark.parametrize("push_token", ["", "a\x00b", "a" * 4097], ids=["empty", "nul", "long"])
def test_invalid_push_token_is_rejected(user_client, push_token):
    response = user_client.patch("/auth/session", json={"pushToken": push_token})

    assert (response.status_code, response.json["field"]) == (422, "pushToken")
