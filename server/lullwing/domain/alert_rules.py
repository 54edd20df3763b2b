"""Which status changes become alerts, and for how long an alert stays relevant."""

from collections.abc import Collection
from datetime import datetime

from lullwing.domain.airport import AirportRole
from lullwing.domain.flight_progress import FlightProgress
from lullwing.domain.leg_records import EventKind
from lullwing.domain.leg_state import FINAL_STATUSES, STATUSES_AT_GATE
from lullwing.domain.status_changes import StatusChange

KINDS_BEFORE_LANDING = frozenset(
    {EventKind.DEPART, EventKind.TAKEOFF, EventKind.DELAY, EventKind.DIVERT}
)


def select_alert_kinds(kinds: Collection[EventKind], is_marked_landed: bool) -> set[EventKind]:
    """Return the event kinds of one poll that get an alert. A landing makes one banner."""
    if is_marked_landed:
        return set(kinds) - {EventKind.LAND}
    # The welcome and the landing alert both name the belt.
    return set(kinds) - {EventKind.BELT} if EventKind.LAND in kinds else set(kinds)


def is_alert_relevant(
    change: StatusChange, progress: FlightProgress, is_welcome_enabled: bool, now: datetime
) -> bool:
    """Return False when the flight is past the subject of `change`, or the welcome covers it."""
    if now >= progress.listed_until:
        return False
    if change.kind is EventKind.LAND:
        return not is_welcome_enabled
    if change.kind is EventKind.BOARD or change.airport_role is AirportRole.DEPARTURE:
        return progress.status in STATUSES_AT_GATE
    return change.kind not in KINDS_BEFORE_LANDING or progress.status not in FINAL_STATUSES
