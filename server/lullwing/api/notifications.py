"""Notifications that a device missed."""

from flask import Blueprint

from lullwing.api.authentication import get_current_user
from lullwing.api.endpoint import Access, define_endpoint
from lullwing.context import get_current_time
from lullwing.domain.notification_records import NotificationMessage
from lullwing.serialization import JsonModel
from lullwing.services.notification_history import load_recent_messages

blueprint = Blueprint("notifications", __name__)


class NotificationList(JsonModel):
    notifications: list[NotificationMessage]
    """Oldest first, with the text that was sent."""


@blueprint.get("/notifications")
@define_endpoint(Access.TOKEN)
def list_notifications() -> NotificationList:
    """List the recently sent notifications."""
    messages = load_recent_messages(get_current_user().id, get_current_time())
    return NotificationList(notifications=messages)
