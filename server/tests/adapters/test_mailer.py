import socket
import traceback

import pytest
from aiosmtpd.smtp import AuthResult
from flask import Flask

from dev.settings import DevSettings
from lullwing.adapters.mailer import SMTP_TIMEOUT_SECONDS, SmtpMailer
from lullwing.domain.errors import ErrorCode, LullwingError
from tests.support.accounts import EMAIL
from tests.support.smtp import LOOPBACK_HOST, create_self_signed_context, run_smtp_server

CODE = "042917"
SERVER_OPTION_BY_SECURITY = {"starttls": "tls_context", "tls": "ssl_context"}


def send_code(port, security="none", timeout_seconds=SMTP_TIMEOUT_SECONDS, **overrides):
    settings = DevSettings(
        mail_server=LOOPBACK_HOST, mail_port=port, mail_security=security, **overrides
    )
    mailer = SmtpMailer(settings, timeout_seconds)
    app = Flask("lullwing")
    mailer.init_app(app)
    with app.app_context():
        mailer.send_sign_in_code(EMAIL, CODE)


def capture_send_error(port, **options):
    with pytest.raises(LullwingError) as raised:
        send_code(port, **options)
    return raised.value


@pytest.fixture
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture
def trusted_context(tmp_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "server.pem"))
    return create_self_signed_context(tmp_path / "server.pem")


def test_message_goes_from_the_configured_sender_to_one_recipient(smtp_server):
    send_code(smtp_server.port, mail_sender="Lullwing <codes@example.org>")

    (envelope,) = smtp_server.handler.envelopes
    assert (envelope.mail_from, envelope.rcpt_tos) == ("codes@example.org", [EMAIL])


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_each_alternative_holds_the_code_and_its_lifetime(smtp_server, subtype):
    send_code(smtp_server.port)

    content = smtp_server.handler.parse_last_message().get_body([subtype]).get_content()
    assert CODE in content
    assert "10 minutes" in content.replace("&nbsp;", " ")


def test_message_needs_no_8_bit_transport(smtp_server):
    send_code(smtp_server.port)

    assert smtp_server.handler.envelopes[0].content.isascii()


@pytest.mark.parametrize(("security", "option_name"), SERVER_OPTION_BY_SECURITY.items())
def test_trusted_tls_server_receives_the_message(trusted_context, security, option_name):
    with run_smtp_server(**{option_name: trusted_context}) as server:
        send_code(server.port, security)

    assert len(server.handler.envelopes) == 1


@pytest.mark.parametrize(("security", "option_name"), SERVER_OPTION_BY_SECURITY.items())
def test_untrusted_tls_server_receives_nothing(tmp_path, security, option_name):
    context = create_self_signed_context(tmp_path / "server.pem")

    with run_smtp_server(**{option_name: context}) as server:
        error = capture_send_error(server.port, security=security)

    assert (error.code, server.handler.envelopes) == (ErrorCode.MAIL_FAILED, [])


def test_configured_credentials_are_sent(trusted_context):
    logins = []

    def record_login(server, session, envelope, mechanism, credentials):
        logins.append(tuple(credentials))
        return AuthResult(success=True)

    with run_smtp_server(tls_context=trusted_context, authenticator=record_login) as server:
        send_code(server.port, "starttls", mail_username="lullwing", mail_password="secret")

    assert logins == [(b"lullwing", b"secret")]


def test_refused_connection_is_a_mail_failure():
    with socket.socket() as bound_socket:
        bound_socket.bind((LOOPBACK_HOST, 0))
        error = capture_send_error(bound_socket.getsockname()[1])

    assert error.code is ErrorCode.MAIL_FAILED


def test_unresponsive_server_is_a_mail_failure():
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        error = capture_send_error(listener.getsockname()[1], timeout_seconds=0.05)

    assert error.code is ErrorCode.MAIL_FAILED


def test_rejected_recipient_is_absent_from_the_log_and_the_traceback(smtp_server, caplog):
    smtp_server.handler.rejects_recipients = True

    error = capture_send_error(smtp_server.port)

    assert "SMTPRecipientsRefused" in caplog.text
    assert EMAIL not in caplog.text + "".join(traceback.format_exception(error))
