"""Requests that sign in and purchase through the API."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from sqlalchemy import func, select

from lullwing.context import get_services
from lullwing.models.base import db

EMAIL = "ada@example.com"


def post_code_request(client, email=EMAIL):
    return client.post("/auth/codes", json={"email": email})


def receive_code(client, email=EMAIL):
    assert post_code_request(client, email).status_code == 200
    with client.application.app_context():
        return get_services().mailer.get_last_code(email)


def post_code(client, code, email=EMAIL, **fields):
    return client.post("/auth/session", json={"email": email, "code": code, **fields})


def build_wrong_code(code):
    return "000001" if code == "000000" else "000000"


def create_token_client(app, token):
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return client


def sign_in(app, email=EMAIL, **fields):
    client = app.test_client()
    response = post_code(client, receive_code(client, email), email, **fields)
    return create_token_client(app, response.json["token"])


def post_receipt(client, receipt):
    return client.post("/account/purchases", json={"receipt": receipt})


def get_error(response):
    return response.status_code, response.json["code"]


def count_rows(app, model):
    with app.app_context():
        return db.session.scalar(select(func.count()).select_from(model))


def map_concurrently(function, arguments):
    """Call `function` with each argument in its own thread. The calls start together."""
    barrier = Barrier(len(arguments))

    def call_after_barrier(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_after_barrier, arguments))
