"""A loopback server for the application, and a minimal Socket.IO client."""

import json
from contextlib import ExitStack, closing, contextmanager
from threading import Thread

import websocket
from werkzeug.serving import make_server

from dev.websockets import drop_closed_websockets

RECEIVE_TIMEOUT_SECONDS = 20
CONNECT_PACKET_PREFIX = "40"
SENTINEL_EVENT = "sentinel"


class SocketClient:
    def __init__(self, app, connection, auth, namespace):
        self._socketio = app.extensions["socketio"]
        self._connection = connection
        self._namespace = namespace
        connection.recv()
        connection.send(f"{CONNECT_PACKET_PREFIX}{namespace},{json.dumps(auth)}")
        self.connect_reply = connection.recv()
        self.is_accepted = self.connect_reply.startswith(CONNECT_PACKET_PREFIX)

    def receive_event(self):
        packet = self._connection.recv()
        return tuple(json.loads(packet[packet.index("[") :]))

    def drain_events(self):
        """Return the events that this process has emitted to the client since the last call."""
        self._socketio.emit(SENTINEL_EVENT, namespace=self._namespace, ignore_queue=True)
        return list(iter(self.receive_event, (SENTINEL_EVENT,)))


@contextmanager
def serve_sockets(app):
    """Yield a function that connects a `SocketClient` to `app`."""
    drop_closed_websockets(app)
    with make_server("127.0.0.1", 0, app, threaded=True) as server, ExitStack() as stack:
        Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        stack.callback(server.shutdown)
        url = f"ws://127.0.0.1:{server.port}/socket.io/?EIO=4&transport=websocket"

        def connect_socket(auth, namespace="/", **options):
            connection = websocket.create_connection(url, RECEIVE_TIMEOUT_SECONDS, **options)
            return SocketClient(app, stack.enter_context(closing(connection)), auth, namespace)

        yield connect_socket


def build_device_auth(client):
    return {"token": client.environ_base["HTTP_AUTHORIZATION"].removeprefix("Bearer ")}


def build_page_auth(page_path):
    return {"token": page_path.removeprefix("/live/")}
