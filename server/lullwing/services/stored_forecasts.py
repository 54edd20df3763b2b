"""Claims the stored legs whose weather is due, and stores the results."""

import logging
from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import or_, select, update

from lullwing.context import get_services
from lullwing.interfaces import SourceUnavailableError
from lullwing.models.base import db
from lullwing.models.flight import IS_LEG_TRACKED
from lullwing.models.leg import Leg
from lullwing.services.leg_store import lock_available_legs
from lullwing.services.leg_weather import LegWeather, apply_weather
from lullwing.services.source_calls import call_with_timeout

logger = logging.getLogger(__name__)

# A claimed leg is not enqueued again for this long, unless its task finishes first.
REBUILD_CLAIM_SECONDS = 300


def find_latest_run_time() -> datetime | None:
    """Return None when there is no model run, or the weather source fails."""
    try:
        latest_run = call_with_timeout(get_services().weather_source.get_latest_model_run)
    except SourceUnavailableError as error:
        logger.warning("Lookup of the latest model run failed: %s", error)
        return None
    return latest_run.run_at if latest_run else None


def claim_due_rebuilds(latest_run_at: datetime | None, now: datetime) -> Sequence[UUID]:
    """Claim the legs that are due by time or by model run, and return the longest due first."""
    is_due = Leg.next_rebuild_at <= now
    if latest_run_at is not None:
        is_due = or_(is_due, Leg.model_run_at < latest_run_at)
    is_unclaimed = or_(Leg.rebuild_claimed_until.is_(None), Leg.rebuild_claimed_until <= now)
    due_leg_ids = (
        select(Leg.id)
        .where(Leg.next_rebuild_at.is_not(None), is_due, is_unclaimed, IS_LEG_TRACKED)
        .with_for_update(skip_locked=True)
    )
    claimed_legs = (
        update(Leg)
        .where(Leg.id.in_(due_leg_ids))
        .values(rebuild_claimed_until=now + timedelta(seconds=REBUILD_CLAIM_SECONDS))
        .returning(Leg.id, Leg.next_rebuild_at)
        .cte()
    )
    statement = select(claimed_legs.c.id).order_by(claimed_legs.c.next_rebuild_at)
    return db.session.scalars(statement).all()


def store_weather(weather_by_leg_id: Mapping[UUID, LegWeather], now: datetime) -> list[UUID]:
    """Return the ids of the legs whose visible weather changed.

    A leg that another transaction has locked is left unchanged, so it stays due.
    """
    changed_leg_ids = []
    for leg in lock_available_legs(weather_by_leg_id.keys()):
        old_values = _get_visible_weather(leg)
        apply_weather(leg, weather_by_leg_id[leg.id], now)
        leg.rebuild_claimed_until = None
        if _get_visible_weather(leg) != old_values:
            changed_leg_ids.append(leg.id)
    return changed_leg_ids


def _get_visible_weather(leg: Leg) -> tuple[object, ...]:
    return leg.forecast, leg.arrival_outlook, leg.has_rebuild_failed
