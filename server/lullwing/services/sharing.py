"""Share links: their tokens, and when they stop working."""

import re
import secrets
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.models.base import db
from lullwing.models.flight import Flight

SHARE_HOURS_AFTER_ARRIVAL = 24
SHARE_TOKEN_BYTES = 16
# Hexadecimal, because messaging apps cut a trailing hyphen or underscore from a link.
SHARE_TOKEN_PATTERN = re.compile(r"[0-9a-f]+")


def start_sharing(flight: Flight, now: datetime) -> str:
    """Return the token of the active link, or of a new one."""
    if _has_link_expired(flight, now):
        raise LullwingError(
            ErrorCode.INVALID_REQUEST,
            f"flight {flight.id} can be shared until {SHARE_HOURS_AFTER_ARRIVAL} h after arrival",
        )
    flight.share_token = flight.share_token or secrets.token_hex(SHARE_TOKEN_BYTES)
    return flight.share_token


def get_active_share_token(flight: Flight, now: datetime) -> str | None:
    return flight.share_token if flight.share_token and not _has_link_expired(flight, now) else None


def find_shared_flight(token: str, now: datetime) -> Flight | None:
    """Return None when the link is unknown, revoked or expired."""
    if not SHARE_TOKEN_PATTERN.fullmatch(token):
        return None
    flight = db.session.scalar(select(Flight).where(Flight.share_token == token))
    return flight if flight and get_active_share_token(flight, now) else None


def load_share_tokens(user_id: UUID) -> Sequence[str | None]:
    statement = select(Flight.share_token).where(Flight.user_id == user_id).distinct()
    return db.session.scalars(statement).all()


def _has_link_expired(flight: Flight, now: datetime) -> bool:
    return now >= flight.get_progress(now).arrival_at + timedelta(hours=SHARE_HOURS_AFTER_ARRIVAL)
