"""Endpoints that describe the server itself."""

from flask import Blueprint

from lullwing.api.endpoint import Access, define_endpoint
from lullwing.context import get_services
from lullwing.serialization import JsonModel

blueprint = Blueprint("system", __name__)


class Capabilities(JsonModel):
    has_flight_search: bool
    has_store: bool


@blueprint.get("/capabilities")
@define_endpoint(Access.PUBLIC)
def get_capabilities() -> Capabilities:
    """Report which optional vendors are connected."""
    services = get_services()
    return Capabilities(
        has_flight_search=services.flight_source.is_connected,
        has_store=services.purchase_verifier.is_connected,
    )


@blueprint.get("/health/live")
@define_endpoint(Access.PUBLIC)
def check_liveness() -> None:
    """Answer without touching any dependency. The app uses it to detect a connection."""
