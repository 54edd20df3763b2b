"""Admits Socket.IO clients to their rooms. Each connects with `auth: {token}`."""

from flask_socketio import ConnectionRefusedError, SocketIO, join_room

from lullwing.adapters.socket_gateway import DEVICE_NAMESPACE, PAGE_NAMESPACE
from lullwing.context import get_current_time, get_settings
from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.services.sessions import authenticate_token
from lullwing.services.sharing import find_shared_flight


def register_socket_handlers(socketio: SocketIO) -> None:
    socketio.on_event("connect", _connect_device, DEVICE_NAMESPACE)
    socketio.on_event("connect", _connect_page, PAGE_NAMESPACE)


def _connect_device(auth: object = None) -> None:
    secret_key = get_settings().secret_key
    try:
        auth_session = authenticate_token(_read_token(auth), secret_key, get_current_time())
    except LullwingError as error:
        raise ConnectionRefusedError(error.code) from error
    join_room(str(auth_session.id))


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
