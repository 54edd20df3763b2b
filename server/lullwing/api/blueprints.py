"""The list of blueprints."""

from flask import Flask

from lullwing.api import (
    account,
    auth,
    flights,
    guest_flights,
    live_page,
    notifications,
    route_map,
    search,
    sharing,
    system,
)


def register_blueprints(app: Flask) -> None:
    app.register_blueprint(account.blueprint)
    app.register_blueprint(auth.blueprint)
    app.register_blueprint(flights.blueprint)
    app.register_blueprint(guest_flights.blueprint)
    app.register_blueprint(live_page.blueprint)
    app.register_blueprint(notifications.blueprint)
    app.register_blueprint(route_map.blueprint)
    app.register_blueprint(search.blueprint)
    app.register_blueprint(sharing.blueprint)
    app.register_blueprint(system.blueprint)
