"""Sends sign-in codes over SMTP with Flask-Mail."""

import logging
import smtplib
import ssl

from flask import Flask, render_template
from flask_mail import Connection, Mail, Message

from lullwing.domain.credentials import CODE_LIFETIME_MINUTES
from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.settings import Settings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 10


class SmtpConnection(Connection):
    """Adds a socket timeout and certificate verification, which Flask-Mail has no setting for."""

    def __init__(self, mail: Mail, timeout_seconds: float) -> None:
        super().__init__(mail)
        self._timeout_seconds = timeout_seconds

    def configure_host(self) -> smtplib.SMTP:
        host = self._open_connection()
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host

    def _open_connection(self) -> smtplib.SMTP:
        server, port = self.mail.server, self.mail.port
        if self.mail.use_ssl:
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(server, port, timeout=self._timeout_seconds, context=context)
        return smtplib.SMTP(server, port, timeout=self._timeout_seconds)


def _build_message(email: str, code: str) -> Message:
    variables = {"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES}
    return Message(
        # Mail relays log subjects, so the code is only in the body.
        subject="Your Lullwing sign-in code",
        recipients=[email],
        body=render_template("mail/sign_in_code.txt", **variables),
        html=render_template("mail/sign_in_code.html", **variables),
        extra_headers={"Auto-Submitted": "auto-generated"},
    )


class SmtpMailer:
    """A Flask extension: call `init_app` once, then send inside an application context."""

    def __init__(self, settings: Settings, timeout_seconds: float = SMTP_TIMEOUT_SECONDS) -> None:
        self._settings = settings
        self._timeout_seconds = timeout_seconds

    def init_app(self, app: Flask) -> None:
        settings = self._settings
        app.config.update(
            MAIL_SERVER=settings.mail_server,
            MAIL_PORT=settings.mail_port,
            MAIL_USE_TLS=settings.mail_security == "starttls",
            MAIL_USE_SSL=settings.mail_security == "tls",
            MAIL_USERNAME=settings.mail_username,
            MAIL_PASSWORD=settings.mail_password and settings.mail_password.get_secret_value(),
            MAIL_DEFAULT_SENDER=settings.mail_sender,
        )
        self._mail = Mail(app)

    def send_sign_in_code(self, email: str, code: str) -> None:
        message = _build_message(email, code)
        try:
            with SmtpConnection(self._mail, self._timeout_seconds) as connection:
                connection.send(message)
        except OSError as error:
            # The text of an SMTP exception can hold the recipient, so it is not logged or chained.
            reply_code = getattr(error, "smtp_code", None)
            logger.error(
                "SMTP delivery failed: %s, reply code %s", type(error).__name__, reply_code
            )
            raise LullwingError(ErrorCode.MAIL_FAILED, "SMTP delivery failed") from None
