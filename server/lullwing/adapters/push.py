"""Delivery to a user's connected devices over Socket.IO."""

from uuid import UUID

from flask import current_app

from lullwing.domain.notification_records import NotificationMessage
from lullwing.serialization import JsonValue


class SocketPush:
    def send_notification(self, user_id: UUID, message: NotificationMessage) -> None:
        payload = JsonValue[NotificationMessage](message).model_dump(mode="json")
        current_app.extensions["socketio"].emit("notification", payload, to=str(user_id))
