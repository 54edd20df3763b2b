"""Tasks that poll the status of tracked legs."""

from itertools import batched
from uuid import UUID

from celery import shared_task

from lullwing.context import get_current_time
from lullwing.models.base import db, release_connection
from lullwing.services.announcements import announce_status_change
from lullwing.services.leg_store import load_legs
from lullwing.services.status_polls import (
    POLL_CLAIM_SECONDS,
    claim_due_polls,
    fetch_statuses,
    record_status,
)

POLL_BATCH_SIZE = 25


@shared_task
def enqueue_due_polls() -> None:
    leg_ids = claim_due_polls(get_current_time())
    db.session.commit()
    for batch in batched(leg_ids, POLL_BATCH_SIZE):
        poll_legs.apply_async([batch], expires=POLL_CLAIM_SECONDS)


@shared_task
def poll_legs(leg_ids: list[UUID]) -> None:
    legs = load_legs(leg_ids)
    release_connection()
    for leg_id, reply in fetch_statuses(legs, get_current_time()):
        has_changed = record_status(leg_id, reply, get_current_time())
        db.session.commit()
        if has_changed:
            announce_status_change(leg_id)
            release_connection()
