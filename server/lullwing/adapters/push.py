"""Delivery to a user's connected devices over Socket.IO."""

from uuid import UUID

from lullwing.adapters.socket_gateway import get_socket_gateway
from lullwing.domain.notification_records import NotificationMessage
from lullwing.serialization import JsonValue


class SocketPush:
    def send_notification(self, user_id: UUID, message: NotificationMessage) -> None:
        payload = JsonValue[NotificationMessage](message).model_dump(mode="json")
        get_socket_gateway().emit_to_user(user_id, "notification", payload)
