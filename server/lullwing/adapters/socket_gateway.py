"""The Socket.IO server. Redis relays its events between the API and worker processes."""

from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from uuid import UUID

from flask import Flask, current_app
from flask_socketio import SocketIO
from gevent.monkey import is_module_patched
from redis import Redis, RedisError
from redis.backoff import ConstantBackoff
from redis.retry import Retry
from socketio import RedisManager

from lullwing.adapters.redis_client import REDIS_TIMEOUT_OPTIONS
from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.settings import Settings

DEVICE_NAMESPACE = "/"
PAGE_NAMESPACE = "/live"
RESUBSCRIBE_INTERVAL_SECONDS = 0.25
UNLIMITED_RETRY_COUNT = -1
# A client sends nothing but its token.
MAX_CLIENT_MESSAGE_BYTES = 4096


@contextmanager
def _translate_redis_errors(command: str) -> Iterator[None]:
    try:
        yield
    except RedisError as error:
        message = f"Redis command {command} failed: {error}"
        raise LullwingError(ErrorCode.SERVICE_UNAVAILABLE, message) from error


class RaisingRedisManager(RedisManager):  # type: ignore[misc]
    """Publishes with a timeout and reports a failure. The base class only logs it."""

    def __init__(self, url: str, channel: str) -> None:
        # The base class waits up to 60 s to subscribe again, and misses the events of that time.
        subscriber_options = {
            "retry": Retry(ConstantBackoff(RESUBSCRIBE_INTERVAL_SECONDS), UNLIMITED_RETRY_COUNT),
            "retry_on_error": [OSError],
            "socket_keepalive": True,
        }
        super().__init__(url, channel, redis_options=subscriber_options)
        # The subscriber is idle between events, so it cannot share a client that times out.
        self._publisher = Redis.from_url(url, **REDIS_TIMEOUT_OPTIONS)

    def ping_redis(self) -> bool:
        with _translate_redis_errors("PING"):
            return bool(self._publisher.ping())

    def _publish(self, data: object) -> None:
        with _translate_redis_errors("PUBLISH"):
            self._publisher.publish(self.channel, self.json.dumps(data))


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
        self._manager = RaisingRedisManager(settings.redis_url, channel)
        self.socketio = SocketIO(
            app,
            client_manager=self._manager,
            async_mode="gevent" if is_module_patched("socket") else "threading",
            # Long polling needs sticky sessions, which gunicorn's workers do not have.
            transports=["websocket"],
            # React Native sets its own Origin. Tokens authenticate a client, never cookies.
            cors_allowed_origins="*",
            cors_credentials=False,
            max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
        )
        app.extensions["lullwing.socket_gateway"] = self

    def ping_redis(self) -> bool:
        return self._manager.ping_redis()

    def close_transport(self, socket_id: str, namespace: str) -> None:
        """Close a client's WebSocket. Unlike a refusal, this makes the client connect again."""
        self.socketio.server.eio.disconnect(self._manager.eio_sid_from_sid(socket_id, namespace))

    def emit_to_user(self, user_id: UUID, event: str, payload: object) -> None:
        # An empty list of rooms would address every client.
        if rooms := [str(session_id) for session_id in self._find_session_ids(user_id)]:
            self.socketio.emit(event, payload, to=rooms, namespace=DEVICE_NAMESPACE)

    def emit_to_pages(self, share_token: str, event: str) -> None:
        self.socketio.emit(event, to=share_token, namespace=PAGE_NAMESPACE)


def get_socket_gateway() -> SocketGateway:
    gateway: SocketGateway = current_app.extensions["lullwing.socket_gateway"]
    return gateway
