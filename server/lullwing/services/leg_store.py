"""Reads, locks and saves legs."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import undefer_group

from lullwing.models.base import db
from lullwing.models.flight import IS_LEG_TRACKED
from lullwing.models.leg import DETAIL_GROUP, Leg
from lullwing.services.leg_weather import LegWeather, apply_weather

SELECT_WHOLE_LEGS = select(Leg).options(undefer_group(DETAIL_GROUP))
LOCK_WHOLE_LEGS = SELECT_WHOLE_LEGS.with_for_update().execution_options(populate_existing=True)


def load_legs(leg_ids: Sequence[UUID]) -> Sequence[Leg]:
    return db.session.scalars(SELECT_WHOLE_LEGS.where(Leg.id.in_(leg_ids))).all()


def lock_leg(leg_id: UUID) -> Leg | None:
    """Lock and reload a leg. Return None when it has been deleted."""
    return db.session.scalar(LOCK_WHOLE_LEGS.where(Leg.id == leg_id))


def lock_available_legs(leg_ids: Collection[UUID]) -> Sequence[Leg]:
    """Lock and reload legs, except those already locked: waiting for several could deadlock."""
    statement = LOCK_WHOLE_LEGS.with_for_update(key_share=True, skip_locked=True)
    return db.session.scalars(statement.where(Leg.id.in_(leg_ids))).all()


def save_private_leg(leg: Leg, owner_id: UUID) -> Leg:
    leg.owner_id = owner_id
    db.session.add(leg)
    return leg


def save_shared_leg(leg: Leg, now: datetime) -> Leg:
    """Return the tracked shared leg with the identity of `leg`, else save `leg` as that leg."""
    # The row may not exist yet, so concurrent requests take a lock on the identity instead.
    lock_key = func.hashtextextended(str(leg.identity), 0)
    db.session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    has_same_identity = (
        Leg.owner_id.is_(None),
        Leg.airline_code == leg.airline_code,
        Leg.number == leg.number,
        Leg.departure_date == leg.departure_date,
        Leg.origin_icao == leg.origin_icao,
        Leg.dest_icao == leg.dest_icao,
    )
    # An untracked leg has not been polled, and its next poll would announce old changes as new.
    db.session.execute(delete(Leg).where(*has_same_identity, ~IS_LEG_TRACKED))
    stored_leg = db.session.scalar(LOCK_WHOLE_LEGS.where(*has_same_identity))
    if stored_leg is None:
        db.session.add(leg)
        return leg
    if stored_leg.forecast is None:
        weather = LegWeather(
            leg.plan, None, leg.forecast, leg.arrival_outlook, leg.has_rebuild_failed
        )
        apply_weather(stored_leg, weather, now)
    return stored_leg
