"""Constructs the production services and the application that uses them."""

import logging
import sys

from flask import Flask
from pydantic import ValidationError

from lullwing.adapters.clock import SystemClock
from lullwing.adapters.flight_source import DisconnectedFlightSource
from lullwing.adapters.mailer import SmtpMailer
from lullwing.adapters.purchase_verifier import DisconnectedPurchaseVerifier
from lullwing.adapters.push import SocketPush
from lullwing.app import create_app
from lullwing.interfaces import Services
from lullwing.services.observations import DatabaseObservations
from lullwing.settings import Settings
from lullwing.weather.source import create_weather_source

# gunicorn stops on this exit code (`APP_LOAD_ERROR`). On exit code 1 it restarts the worker.
INVALID_SETTINGS_EXIT_CODE = 4
LOG_FORMAT = "%(asctime)s [%(process)d] %(levelname)s %(name)s: %(message)s"


def configure_logging(**_signal_arguments: object) -> None:
    logging.basicConfig(level=logging.INFO, format=LOG_FORMAT)


def _describe_settings_error(error: ValidationError) -> str:
    missing_names, problems = [], []
    for detail in error.errors():
        name = str(detail["loc"][0]).upper()
        if detail["type"] == "missing":
            missing_names.append(name)
        else:
            problems.append(f"invalid environment variable {name}: {detail['msg']}")
    if missing_names:
        problems.insert(0, f"missing environment variables: {', '.join(missing_names)}")
    return "; ".join(problems)


def _load_settings_or_exit() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        print(f"error: {_describe_settings_error(error)}", file=sys.stderr)
        raise SystemExit(INVALID_SETTINGS_EXIT_CODE) from None


def create_production_app() -> Flask:
    settings = _load_settings_or_exit()
    mailer = SmtpMailer(settings)
    services = Services(
        clock=SystemClock(),
        weather_source=create_weather_source(settings, DatabaseObservations()),
        flight_source=DisconnectedFlightSource(),
        push=SocketPush(),
        purchase_verifier=DisconnectedPurchaseVerifier(),
        mailer=mailer,
    )
    app = create_app(settings, services)
    mailer.init_app(app)
    return app
