"""Constructs the fakes and the application that uses them."""

from flask import Flask
from flask_cors import CORS

from dev.controls import accounts, flights, server, weather
from dev.fakes.clock import AdjustableClock
from dev.fakes.flight_source import FakeFlightSource
from dev.fakes.mailer import PrintingMailer
from dev.fakes.purchase_verifier import FakePurchaseVerifier
from dev.fakes.push import RecordingPush
from dev.fakes.weather_source import FakeWeatherSource
from dev.state import DevState
from lullwing.adapters.push import SocketPush
from lullwing.app import create_app
from lullwing.interfaces import Clock, Services, WeatherSource
from lullwing.services.observations import DatabaseObservations
from lullwing.settings import Settings
from lullwing.weather.source import create_weather_source

PREVIEW_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1):\d+$"


def create_dev_services(settings: Settings, clock: Clock) -> Services:
    state = DevState(settings)
    weather_source: WeatherSource = (
        create_weather_source(settings, DatabaseObservations())
        if settings.weather_input_url
        else FakeWeatherSource(state, clock)
    )
    return Services(
        clock=clock,
        weather_source=weather_source,
        flight_source=FakeFlightSource(state, clock),
        push=RecordingPush(SocketPush()),
        purchase_verifier=FakePurchaseVerifier(state, clock),
        mailer=PrintingMailer(state),
    )


def create_dev_app(settings: Settings) -> Flask:
    app = create_app(settings, create_dev_services(settings, AdjustableClock(DevState(settings))))
    app.register_blueprint(accounts.blueprint)
    app.register_blueprint(flights.blueprint)
    app.register_blueprint(server.blueprint)
    app.register_blueprint(weather.blueprint)
    CORS(app, origins=[PREVIEW_ORIGIN_PATTERN])
    return app
