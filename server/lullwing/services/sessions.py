"""Bearer tokens. Each is a signed reference to an `AuthSession` row, so it can be revoked."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr

from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.models.base import db
from lullwing.models.user import AuthSession, User

SESSION_LIFETIME = timedelta(days=365)
TOKEN_ALGORITHM = "HS256"


def create_session_token(user: User, secret_key: SecretStr, now: datetime) -> str:
    auth_session = AuthSession(id=uuid4(), user=user, expires_at=now + SESSION_LIFETIME)
    db.session.add(auth_session)
    return jwt.encode({"jti": str(auth_session.id)}, secret_key.get_secret_value(), TOKEN_ALGORITHM)


def authenticate_token(token: str, secret_key: SecretStr, now: datetime) -> AuthSession:
    try:
        claims = jwt.decode(
            token, secret_key.get_secret_value(), [TOKEN_ALGORITHM], options={"require": ["jti"]}
        )
    except jwt.InvalidTokenError as error:
        raise LullwingError(ErrorCode.UNAUTHORIZED, "bearer token is invalid") from error
    auth_session = db.session.get(AuthSession, UUID(claims["jti"]))
    if auth_session is None or auth_session.expires_at <= now:
        raise LullwingError(ErrorCode.UNAUTHORIZED, "bearer token is revoked or expired")
    return auth_session
