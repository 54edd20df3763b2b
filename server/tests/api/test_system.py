from flask import Flask

from lullwing.api import system


def test_capabilities_report_the_connected_vendors(guest_client):
    capabilities = guest_client.get("/capabilities").json

    assert (capabilities["hasFlightSearch"], capabilities["hasStore"]) == (True, True)


def test_liveness_check_needs_no_database_or_service():
    app = Flask(__name__)
    app.register_blueprint(system.blueprint)

    assert app.test_client().get("/health/live").status_code == 204
