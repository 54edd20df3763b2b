"""Polls stored legs and writes their status events."""

import logging
from collections.abc import Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor, as_completed
from contextvars import copy_context
from datetime import datetime, timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import select, update

from lullwing.domain.status_changes import resolve_event_time
from lullwing.models.base import db
from lullwing.models.flight import IS_LEG_TRACKED
from lullwing.models.leg import Leg
from lullwing.models.status_event import StatusEvent
from lullwing.services.leg_status import StatusReply, apply_status, fetch_status
from lullwing.services.leg_store import lock_leg
from lullwing.services.notifications import schedule_leg_changes

logger = logging.getLogger(__name__)

# A claimed leg is due again after this time, so a lost task costs one poll.
POLL_CLAIM_SECONDS = 120
# These change with every poll. Only the live page shows the position, and it reloads on a timer.
UNANNOUNCED_STATE_FIELDS = frozenset({"reported_at", "position"})


def claim_due_polls(now: datetime) -> Sequence[UUID]:
    due_leg_ids = (
        select(Leg.id)
        .where(Leg.next_poll_at <= now, IS_LEG_TRACKED)
        .with_for_update(skip_locked=True)
    )
    return db.session.scalars(
        update(Leg)
        .where(Leg.id.in_(due_leg_ids))
        .values(next_poll_at=now + timedelta(seconds=POLL_CLAIM_SECONDS))
        .returning(Leg.id)
    ).all()


def fetch_statuses(legs: Sequence[Leg], now: datetime) -> Iterator[tuple[UUID, StatusReply]]:
    """Poll `legs` concurrently and yield each reply on arrival, so a slow one delays no other."""
    fetch_reply = partial(fetch_status, now=now, include_pro_data=True)
    with ThreadPoolExecutor(max_workers=max(1, len(legs))) as executor:
        leg_ids = {executor.submit(copy_context().run, fetch_reply, leg): leg.id for leg in legs}
        for future in as_completed(leg_ids):
            if error := future.exception():
                logger.error("Status poll of leg %s raised", leg_ids[future], exc_info=error)
            else:
                yield leg_ids[future], future.result()


def record_status(leg_id: UUID, reply: StatusReply, now: datetime) -> bool:
    """Apply `reply` with its events and notifications. Return whether users can see a change."""
    leg = lock_leg(leg_id)
    if leg is None:
        return False
    old_values = _get_visible_values(leg)
    changes = apply_status(leg, reply, now)
    if _get_visible_values(leg) == old_values:
        return False
    events = [
        StatusEvent(
            leg_id=leg_id, at=resolve_event_time(change.kind, leg.state, now), **vars(change)
        )
        for change in changes
    ]
    db.session.add_all(events)
    db.session.flush()
    schedule_leg_changes(leg_id, events, now)
    return True


def _get_visible_values(leg: Leg) -> list[object]:
    fields = vars(leg.state).items()
    state_values = [value for name, value in fields if name not in UNANNOUNCED_STATE_FIELDS]
    return [*state_values, leg.inbound_leg, leg.recent_arrivals]
