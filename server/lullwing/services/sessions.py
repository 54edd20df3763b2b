"""Bearer tokens. Each is a signed reference to an `AuthSession` row, so it can be revoked."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import delete, update

from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.models.base import db
from lullwing.models.user import AuthSession, User

SESSION_IDLE_TIMEOUT_DAYS = 365
SESSION_EXTENSION_INTERVAL_HOURS = 24
TOKEN_ALGORITHM = "HS256"


def _compute_session_expiry(now: datetime) -> datetime:
    return now + timedelta(days=SESSION_IDLE_TIMEOUT_DAYS)


def create_session_token(user: User, secret_key: SecretStr, now: datetime) -> str:
    auth_session = AuthSession(id=uuid4(), user=user, expires_at=_compute_session_expiry(now))
    db.session.add(auth_session)
    return jwt.encode({"jti": str(auth_session.id)}, secret_key.get_secret_value(), TOKEN_ALGORITHM)


def decode_session_id(token: str, secret_key: SecretStr) -> UUID:
    try:
        claims = jwt.decode(
            token, secret_key.get_secret_value(), [TOKEN_ALGORITHM], options={"require": ["jti"]}
        )
    except jwt.InvalidTokenError as error:
        raise LullwingError(ErrorCode.UNAUTHORIZED, "bearer token is invalid") from error
    return UUID(claims["jti"])


def authenticate_token(token: str, secret_key: SecretStr, now: datetime) -> AuthSession:
    auth_session = db.session.get(AuthSession, decode_session_id(token, secret_key))
    if auth_session is None or auth_session.expires_at <= now:
        raise LullwingError(ErrorCode.UNAUTHORIZED, "bearer token is revoked or expired")
    return auth_session


def _update_session(auth_session: AuthSession, **values: object) -> None:
    """Unlike an attribute assignment, this tolerates a row that another request has deleted."""
    db.session.execute(update(AuthSession).where(AuthSession.id == auth_session.id).values(values))


def is_extension_due(auth_session: AuthSession, now: datetime) -> bool:
    time_since_extension = _compute_session_expiry(now) - auth_session.expires_at
    return time_since_extension >= timedelta(hours=SESSION_EXTENSION_INTERVAL_HOURS)


def extend_session(auth_session: AuthSession, now: datetime) -> None:
    _update_session(auth_session, expires_at=_compute_session_expiry(now))


def set_push_token(auth_session: AuthSession, push_token: str) -> None:
    _update_session(auth_session, push_token=push_token)


def revoke_session(auth_session: AuthSession) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.id == auth_session.id))


def delete_expired_sessions(now: datetime) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.expires_at <= now))
