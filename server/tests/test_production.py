import logging
import re

import pytest
from gunicorn.arbiter import Arbiter

from dev.database import delete_all_rows
from lullwing.models.base import db
from lullwing.models.user import User
from lullwing.production import create_production_app
from lullwing.settings import Settings
from tests.support.accounts import (
    EMAIL,
    build_wrong_code,
    count_rows,
    create_token_client,
    get_error,
    post_code,
    post_code_request,
    post_receipt,
)
from tests.support.smtp import LOOPBACK_HOST, run_smtp_server


@pytest.fixture(autouse=True)
def clear_environment(settings, monkeypatch):
    """Depends on `settings`, which must read the environment first."""
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)


@pytest.fixture
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture
def app(settings, dev_state, smtp_server, monkeypatch):
    for name in ("database_url", "redis_url", "redis_key_prefix", "public_url", "mail_sender"):
        monkeypatch.setenv(name.upper(), getattr(settings, name))
    monkeypatch.setenv("SECRET_KEY", "production-secret-key-of-sufficient-length")
    monkeypatch.setenv("MAIL_SERVER", LOOPBACK_HOST)
    monkeypatch.setenv("MAIL_PORT", str(smtp_server.port))
    monkeypatch.setenv("MAIL_SECURITY", "none")
    app = create_production_app()
    yield app
    with app.app_context():
        delete_all_rows()
        db.engine.dispose()


def receive_mailed_code(client, smtp_server):
    assert post_code_request(client).status_code == 200
    text = smtp_server.handler.parse_last_message().get_body(["plain"]).get_content()
    return re.search(r"\b\d{6}\b", text)[0]


def test_start_without_settings_names_each_missing_variable_on_one_line(capsys):
    with pytest.raises(SystemExit) as raised:
        create_production_app()

    assert raised.value.code == Arbiter.APP_LOAD_ERROR
    assert capsys.readouterr().err == (
        "error: missing environment variables: "
        "DATABASE_URL, REDIS_URL, SECRET_KEY, PUBLIC_URL, MAIL_SERVER, MAIL_SENDER\n"
    )


@pytest.mark.parametrize("name", ["SECRET_KEY", "DATABASE_URL", "REDIS_URL", "PUBLIC_URL"])
def test_start_with_an_invalid_setting_names_it_without_its_value(monkeypatch, capsys, name):
    monkeypatch.setenv(name, "hunter2")

    with pytest.raises(SystemExit):
        create_production_app()

    (line,) = capsys.readouterr().err.splitlines()
    assert f"invalid environment variable {name}" in line
    assert "hunter2" not in line


def test_mailed_code_signs_in(guest_client, smtp_server):
    response = post_code(guest_client, receive_mailed_code(guest_client, smtp_server))

    assert response.json["account"]["email"] == EMAIL


def test_code_of_one_address_is_not_fixed(guest_client, smtp_server):
    codes = []
    for _ in range(3):
        codes.append(receive_mailed_code(guest_client, smtp_server))
        post_code(guest_client, codes[-1])

    assert len(set(codes)) > 1


def test_no_test_account_exists(app, guest_client):
    responses = [post_code(guest_client, code, "test@example.com") for code in ("000000", "123456")]

    assert {get_error(response) for response in responses} == {(422, "codeWrongOrExpired")}
    assert count_rows(app, User) == 0


def test_no_dev_route_is_registered(app):
    assert [rule.rule for rule in app.url_map.iter_rules() if rule.rule.startswith("/dev")] == []


def test_no_vendor_is_connected(guest_client):
    capabilities = guest_client.get("/capabilities").json

    assert (capabilities["hasStore"], capabilities["hasFlightSearch"]) == (False, False)


@pytest.mark.parametrize("receipt", ["dev:lifetime:1", "dev:monthly:1"])
def test_no_purchase_grants_pro(app, guest_client, smtp_server, receipt):
    code = receive_mailed_code(guest_client, smtp_server)
    client = create_token_client(app, post_code(guest_client, code, plan="lifetime").json["token"])

    assert get_error(post_receipt(client, receipt)) == (503, "storeUnavailable")
    assert client.get("/account").json["proStatus"] == "none"


def test_mail_failure_is_reported_and_can_be_retried_immediately(guest_client, smtp_server):
    smtp_server.handler.rejects_recipients = True
    assert get_error(post_code_request(guest_client)) == (503, "mailFailed")

    smtp_server.handler.rejects_recipients = False
    assert post_code_request(guest_client).status_code == 200


def test_logs_hold_no_code_token_or_address(app, guest_client, smtp_server, caplog, capsys):
    caplog.set_level(logging.ERROR, logger="mail.log")  # The logger of the test's SMTP server.
    caplog.set_level(logging.DEBUG)

    code = receive_mailed_code(guest_client, smtp_server)
    post_code(guest_client, build_wrong_code(code))
    token = post_code(guest_client, code).json["token"]
    create_token_client(app, token).delete("/account")
    smtp_server.handler.rejects_recipients = True
    post_code_request(guest_client)

    output = caplog.text + "".join(capsys.readouterr())
    assert "SMTP delivery failed" in output
    assert [secret for secret in (code, token, EMAIL) if secret in output] == []
