"""Tells connected devices and open live pages to reload a flight. Call it after the commit.

An announcement is best effort: a client that misses one gets the change on its next refresh.
"""

import logging
from collections.abc import Collection, Iterable, Iterator, Sequence
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import ColumnElement, select

from lullwing.adapters.socket_gateway import get_socket_gateway
from lullwing.context import get_current_time
from lullwing.domain.errors import LullwingError
from lullwing.models.base import db
from lullwing.models.flight import Flight
from lullwing.models.user import AuthSession

logger = logging.getLogger(__name__)

FLIGHT_CHANGED_EVENT = "flightChanged"


def find_session_ids(user_id: UUID) -> Sequence[UUID]:
    """Return the sessions of the user that may receive events."""
    statement = select(AuthSession.id).where(
        AuthSession.user_id == user_id, AuthSession.expires_at > get_current_time()
    )
    return db.session.scalars(statement).all()


def announce_flight_changes(flight_ids: Collection[UUID]) -> None:
    _announce_flights(Flight.id.in_(flight_ids), include_pages=True)


def announce_status_change(leg_id: UUID) -> None:
    _announce_flights(_build_leg_condition([leg_id]), include_pages=True)


def announce_weather_changes(leg_ids: Collection[UUID]) -> None:
    _announce_flights(_build_leg_condition(leg_ids), include_pages=False)


def announce_revoked_links(share_tokens: Iterable[str | None]) -> None:
    with _log_failure():
        for share_token in filter(None, share_tokens):
            get_socket_gateway().emit_to_pages(share_token, FLIGHT_CHANGED_EVENT)


def _build_leg_condition(leg_ids: Collection[UUID]) -> ColumnElement[bool]:
    return Flight.leg_id.in_(leg_ids) & Flight.deleted_at.is_(None)


def _announce_flights(condition: ColumnElement[bool], *, include_pages: bool) -> None:
    gateway = get_socket_gateway()
    statement = select(Flight.id, Flight.user_id, Flight.share_token).where(condition)
    with _log_failure():
        for flight_id, user_id, share_token in db.session.execute(statement).all():
            gateway.emit_to_user(user_id, FLIGHT_CHANGED_EVENT, {"flightId": str(flight_id)})
            if include_pages and share_token:
                gateway.emit_to_pages(share_token, FLIGHT_CHANGED_EVENT)


@contextmanager
def _log_failure() -> Iterator[None]:
    """End the block at its first failure, so that it waits for at most one timeout."""
    try:
        yield
    except LullwingError as error:
        logger.warning("Announcement failed: %s", error)
