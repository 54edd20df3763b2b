"""When the preflight report, the reminder and the welcome are due, and which state each is in."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from lullwing.domain.flight_progress import UNCONFIRMED_ARRIVAL_HOURS, FlightProgress
from lullwing.domain.leg_records import FlightStatus
from lullwing.domain.leg_state import STATUSES_AT_GATE
from lullwing.domain.notification_records import NotificationKind, NotificationState

type NotificationStates = Mapping[NotificationKind, NotificationState]

LEAD_HOURS_BY_KIND = {NotificationKind.PREFLIGHT: 3, NotificationKind.REMINDER: 2}
WELCOME_MAX_AGE_HOURS = 2

# The previous states of a flight that is being added: a landing that precedes it gets no welcome.
NEW_FLIGHT_STATES: NotificationStates = {NotificationKind.LANDED: NotificationState.SKIPPED}


@dataclass(frozen=True)
class PlannedNotification:
    kind: NotificationKind
    scheduled_for: datetime
    state: NotificationState


def build_message_id(flight_id: UUID, kind: NotificationKind, event_id: int | None = None) -> str:
    return f"{flight_id}:{kind}" if event_id is None else f"{flight_id}:{kind}:{event_id}"


def plan_notifications(
    progress: FlightProgress, previous_states: NotificationStates, now: datetime
) -> list[PlannedNotification]:
    """Return the preflight report and the reminder, and the welcome once the flight has landed."""
    notifications = [
        _plan_before_departure(kind, progress, previous_states.get(kind), now)
        for kind in LEAD_HOURS_BY_KIND
    ]
    if progress.status is FlightStatus.LANDED:
        previous_state = previous_states.get(NotificationKind.LANDED)
        notifications.append(_plan_welcome(progress, previous_state, now))
    return notifications


def _plan_before_departure(
    kind: NotificationKind,
    progress: FlightProgress,
    previous_state: NotificationState | None,
    now: datetime,
) -> PlannedNotification:
    scheduled_for = progress.departure_at - timedelta(hours=LEAD_HOURS_BY_KIND[kind])
    is_before_departure = progress.status in STATUSES_AT_GATE and now < progress.departure_at
    is_future_or_pending = scheduled_for > now or previous_state is NotificationState.PENDING
    state = _resolve_state(previous_state, is_pending=is_before_departure and is_future_or_pending)
    return PlannedNotification(kind, scheduled_for, state)


def _plan_welcome(
    progress: FlightProgress, previous_state: NotificationState | None, now: datetime
) -> PlannedNotification:
    # During taxi-in the gate arrival is still in the future.
    scheduled_for = progress.marked_landed_at or min(progress.arrival_at, now)
    expires_at = min(
        scheduled_for + timedelta(hours=WELCOME_MAX_AGE_HOURS),
        progress.arrival_at + timedelta(hours=UNCONFIRMED_ARRIVAL_HOURS),
    )
    is_pending = now < expires_at and previous_state is not NotificationState.SKIPPED
    state = _resolve_state(previous_state, is_pending=is_pending)
    return PlannedNotification(NotificationKind.LANDED, scheduled_for, state)


def _resolve_state(
    previous_state: NotificationState | None, *, is_pending: bool
) -> NotificationState:
    if previous_state is NotificationState.SENT:
        return NotificationState.SENT
    return NotificationState.PENDING if is_pending else NotificationState.SKIPPED
