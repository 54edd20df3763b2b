"""Constructs the production services and the application that uses them."""

from flask import Flask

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


def create_production_app() -> Flask:
    settings = Settings()
    services = Services(
        clock=SystemClock(),
        weather_source=create_weather_source(settings, DatabaseObservations()),
        flight_source=DisconnectedFlightSource(),
        push=SocketPush(),
        purchase_verifier=DisconnectedPurchaseVerifier(),
        mailer=SmtpMailer(settings),
    )
    return create_app(settings, services)
