"""Authenticates Socket.IO clients and joins their rooms. Each connects with `auth: {token}`."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager

from flask import request
from flask_limiter import RateLimitExceeded
from flask_socketio import ConnectionRefusedError, SocketIO, join_room

from lullwing.adapters.socket_gateway import DEVICE_NAMESPACE, PAGE_NAMESPACE, get_socket_gateway
from lullwing.api.errors import DATABASE_OUTAGE_ERRORS
from lullwing.api.rate_limits import limit_socket_connections
from lullwing.context import get_current_time, get_settings
from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.services.sessions import authenticate_token
from lullwing.services.sharing import find_shared_flight

logger = logging.getLogger(__name__)

TEMPORARY_ERRORS = (RateLimitExceeded, *DATABASE_OUTAGE_ERRORS)


def register_socket_handlers(socketio: SocketIO) -> None:
    socketio.on_event("connect", _connect_device, DEVICE_NAMESPACE)
    socketio.on_event("connect", _connect_page, PAGE_NAMESPACE)


@contextmanager
def _guard_connection() -> Iterator[None]:
    """Apply the rate limit, and make the client retry after a temporary failure."""
    try:
        with limit_socket_connections():
            yield
    except TEMPORARY_ERRORS as error:
        logger.warning("Socket.IO connection is closed after %s", type(error).__name__)
        get_socket_gateway().close_transport(request.sid, request.namespace)  # type: ignore[attr-defined]
        raise ConnectionRefusedError(ErrorCode.SERVICE_UNAVAILABLE) from error


@_guard_connection()
def _connect_device(auth: object = None) -> None:
    secret_key = get_settings().secret_key
    try:
        auth_session = authenticate_token(_read_token(auth), secret_key, get_current_time())
    except LullwingError as error:
        raise ConnectionRefusedError(error.code) from error
    join_room(str(auth_session.id))


@_guard_connection()
def _connect_page(auth: object = None) -> None:
    share_token = _read_token(auth)
    if find_shared_flight(share_token, get_current_time()) is None:
        raise ConnectionRefusedError(ErrorCode.NOT_FOUND)
    join_room(share_token)


def _read_token(auth: object) -> str:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str) or not token.isascii():
        raise ConnectionRefusedError(ErrorCode.UNAUTHORIZED)
    return token
