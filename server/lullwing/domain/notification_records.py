"""Notifications as the server plans and delivers them."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID


class NotificationKind(StrEnum):
    PREFLIGHT = "preflight"
    REMINDER = "reminder"
    LANDED = "landed"
    ALERT = "alert"


class NotificationState(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    SKIPPED = "skipped"


@dataclass(frozen=True)
class NotificationMessage:
    id: str
    """Equal on the server and on the device, which shows each id once."""
    flight_id: UUID
    kind: NotificationKind
    state: NotificationState
    scheduled_for: datetime
    title: str
    body: str
