"""Endpoints that describe the server itself."""

from http import HTTPStatus

from flask import Blueprint, Response, after_this_request

from lullwing.api.endpoint import Access, define_endpoint
from lullwing.api.rate_limits import limit_guest_requests, limiter
from lullwing.context import get_current_time, get_services
from lullwing.serialization import JsonModel
from lullwing.services.health import Health, HealthStatus, probe_health

blueprint = Blueprint("system", __name__)


class Capabilities(JsonModel):
    has_flight_search: bool
    has_store: bool


class HealthReport(JsonModel):
    status: HealthStatus
    checks: Health


@blueprint.get("/capabilities")
@limit_guest_requests
@define_endpoint(Access.PUBLIC)
def get_capabilities() -> Capabilities:
    """Report which optional vendors are connected."""
    services = get_services()
    return Capabilities(
        has_flight_search=services.flight_source.is_connected,
        has_store=services.purchase_verifier.is_connected,
    )


@blueprint.get("/health")
@limiter.exempt
@define_endpoint(Access.PUBLIC)
def check_health() -> HealthReport:
    """Probe the dependencies. Without PostgreSQL, the same body has status 503."""
    health = probe_health(get_current_time())
    if health.status is HealthStatus.UNAVAILABLE:
        after_this_request(_set_unavailable_status)
    return HealthReport(status=health.status, checks=health)


@blueprint.get("/health/live")
@limiter.exempt
@define_endpoint(Access.PUBLIC)
def check_liveness() -> None:
    """Answer without touching any dependency. The app uses it to detect a connection."""


def _set_unavailable_status(response: Response) -> Response:
    response.status_code = HTTPStatus.SERVICE_UNAVAILABLE
    return response
