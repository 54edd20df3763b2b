"""A `Push` that records each delivery in memory and forwards it."""

from uuid import UUID

from lullwing.domain.notification_records import NotificationMessage
from lullwing.interfaces import Push


class RecordingPush:
    def __init__(self, delegate: Push) -> None:
        self._delegate = delegate
        self.deliveries: list[tuple[UUID, NotificationMessage]] = []

    def send_notification(self, user_id: UUID, message: NotificationMessage) -> None:
        self._delegate.send_notification(user_id, message)
        self.deliveries.append((user_id, message))
