"""The signed-in user of the current request."""

from flask import g, request

from lullwing.context import get_current_time, get_settings
from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.models.base import db
from lullwing.models.user import AuthSession, User
from lullwing.services.sessions import authenticate_token, extend_session, is_extension_due


def read_bearer_token() -> str:
    # `request.authorization` raises `ValueError` on non-ASCII Basic credentials.
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    if scheme.lower() != "bearer":
        raise LullwingError(ErrorCode.UNAUTHORIZED, "Authorization header must hold a bearer token")
    return token.strip()


def authenticate_request() -> None:
    now = get_current_time()
    g.auth_session = authenticate_token(read_bearer_token(), get_settings().secret_key, now)
    if is_extension_due(g.auth_session, now):
        extend_session(g.auth_session, now)
        db.session.commit()


def get_current_session() -> AuthSession:
    auth_session: AuthSession = g.auth_session
    return auth_session


def get_current_user() -> User:
    return get_current_session().user
