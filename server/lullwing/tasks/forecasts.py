"""Tasks that keep the stored forecasts up to date."""

import logging
from itertools import batched
from uuid import UUID

from celery import shared_task

from lullwing.context import get_current_time
from lullwing.models.base import db, release_connection
from lullwing.services.announcements import announce_weather_changes
from lullwing.services.leg_store import load_legs
from lullwing.services.leg_weather import compute_weather
from lullwing.services.stored_forecasts import (
    REBUILD_CLAIM_SECONDS,
    claim_due_rebuilds,
    find_latest_run_time,
    store_weather,
)

logger = logging.getLogger(__name__)

REBUILD_BATCH_SIZE = 50


@shared_task
def enqueue_due_rebuilds() -> None:
    leg_ids = claim_due_rebuilds(find_latest_run_time(), get_current_time())
    db.session.commit()
    for batch in batched(leg_ids, REBUILD_BATCH_SIZE):
        # The task expires with its claim, so the queue never holds two live tasks for one leg.
        rebuild_forecasts.apply_async([batch], expires=REBUILD_CLAIM_SECONDS)


@shared_task
def rebuild_forecasts(leg_ids: list[UUID]) -> None:
    legs = load_legs(leg_ids)
    release_connection()
    weather_by_leg_id = {}
    for leg in legs:
        try:
            weather_by_leg_id[leg.id] = compute_weather(leg, get_current_time())
        except Exception:
            # The rest of the batch continues. This leg is due again when its claim expires.
            logger.exception("Weather update of leg %s raised", leg.id)
    changed_leg_ids = store_weather(weather_by_leg_id, get_current_time())
    db.session.commit()
    announce_weather_changes(changed_leg_ids)
