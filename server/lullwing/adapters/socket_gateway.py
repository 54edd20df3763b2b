"""The Socket.IO server. Redis relays its events between the API and worker processes."""

from collections.abc import Callable, Sequence
from uuid import UUID

from flask import Flask, current_app
from flask_socketio import SocketIO
from gevent.monkey import is_module_patched
from redis import Redis, RedisError
from socketio import RedisManager

from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.settings import Settings

DEVICE_NAMESPACE = "/"
PAGE_NAMESPACE = "/live"
PUBLISH_TIMEOUT_SECONDS = 0.5
# A client sends nothing but its token.
MAX_CLIENT_MESSAGE_BYTES = 4096


class RaisingRedisManager(RedisManager):  # type: ignore[misc]
    """Publishes with a timeout and reports a failure. The base class only logs it."""

    def __init__(self, url: str, channel: str) -> None:
        super().__init__(url, channel, redis_options={"socket_keepalive": True})
        # The subscriber is idle between events, so it cannot share a client that times out.
        self._publisher = Redis.from_url(url, socket_timeout=PUBLISH_TIMEOUT_SECONDS)

    def _publish(self, data: object) -> None:
        try:
            self._publisher.publish(self.channel, self.json.dumps(data))
        except RedisError as error:
            message = f"publishing to Redis channel {self.channel} failed: {error}"
            raise LullwingError(ErrorCode.SERVICE_UNAVAILABLE, message) from error


class SocketGateway:
    """Sends events to devices and live pages. A failure raises a `serviceUnavailable` error.

    The room of a device is its session id, and each event looks up the user's sessions. A revoked
    session therefore receives nothing, even if Redis was down when it was revoked. The room of a
    page is its share token.
    """

    def __init__(
        self, app: Flask, settings: Settings, find_session_ids: Callable[[UUID], Sequence[UUID]]
    ) -> None:
        self._find_session_ids = find_session_ids
        channel = f"{settings.redis_key_prefix}:socketio"
        self.socketio = SocketIO(
            app,
            client_manager=RaisingRedisManager(settings.redis_url, channel),
            async_mode="gevent" if is_module_patched("socket") else "threading",
            # Long polling needs sticky sessions, which gunicorn's workers do not have.
            transports=["websocket"],
            # React Native sets its own Origin. Tokens authenticate a client, never cookies.
            cors_allowed_origins="*",
            cors_credentials=False,
            max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
        )
        app.extensions["lullwing.socket_gateway"] = self

    def emit_to_user(self, user_id: UUID, event: str, payload: object) -> None:
        # An empty list of rooms would address every client.
        if rooms := [str(session_id) for session_id in self._find_session_ids(user_id)]:
            self.socketio.emit(event, payload, to=rooms, namespace=DEVICE_NAMESPACE)

    def emit_to_pages(self, share_token: str, event: str) -> None:
        self.socketio.emit(event, to=share_token, namespace=PAGE_NAMESPACE)


def get_socket_gateway() -> SocketGateway:
    gateway: SocketGateway = current_app.extensions["lullwing.socket_gateway"]
    return gateway
