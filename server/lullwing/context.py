"""Access to the settings and services of the current Flask application."""

from datetime import datetime

from flask import Flask, current_app

from lullwing.interfaces import Services
from lullwing.settings import Settings


def attach_dependencies(app: Flask, settings: Settings, services: Services) -> None:
    app.extensions["lullwing.settings"] = settings
    app.extensions["lullwing.services"] = services


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["lullwing.settings"]
    return settings


def get_services() -> Services:
    services: Services = current_app.extensions["lullwing.services"]
    return services


def get_current_time() -> datetime:
    return get_services().clock.get_current_time()
