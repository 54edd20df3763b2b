"""A loopback TCP proxy that simulates an outage of the server behind it."""

import socket
from contextlib import contextmanager, suppress
from threading import Event, Thread
from urllib.parse import urlsplit

from tests.support.smtp import LOOPBACK_HOST

DEFAULT_PORT_BY_SCHEME = {"postgresql": 5432, "redis": 6379}
BUFFER_BYTES = 64 * 1024


def shut_down_sockets(*sockets):
    for open_socket in sockets:
        with suppress(OSError):
            open_socket.shutdown(socket.SHUT_RDWR)


class TcpProxy:
    def __init__(self, listener, target_url):
        parts = urlsplit(target_url)
        credentials, separator, _ = parts.netloc.rpartition("@")
        address = f"{LOOPBACK_HOST}:{listener.getsockname()[1]}"
        self.url = parts._replace(netloc=f"{credentials}{separator}{address}").geturl()
        self._target_address = (parts.hostname, parts.port or DEFAULT_PORT_BY_SCHEME[parts.scheme])
        self._listener = listener
        self._clients = []
        self._is_dropping = False
        self._forwarding = Event()
        self._forwarding.set()

    @contextmanager
    def drop_connections(self):
        """Close open and new connections, like a server that restarts."""
        self._is_dropping = True
        shut_down_sockets(*self._clients)
        try:
            yield
        finally:
            self._is_dropping = False

    @contextmanager
    def suspend_forwarding(self):
        """Accept connections and forward nothing, like a server that hangs."""
        self._forwarding.clear()
        try:
            yield
        finally:
            self._forwarding.set()

    def accept_connections(self):
        with suppress(OSError):
            while True:
                client, _ = self._listener.accept()
                self._clients.append(client)
                Thread(target=self._serve_client, args=[client], daemon=True).start()

    def _serve_client(self, client):
        with client:
            if self._is_dropping:
                return
            with socket.create_connection(self._target_address) as server:
                Thread(target=self._forward_bytes, args=[server, client], daemon=True).start()
                self._forward_bytes(client, server)

    def _forward_bytes(self, source, target):
        with suppress(OSError):
            while data := source.recv(BUFFER_BYTES):
                self._forwarding.wait()
                target.sendall(data)
        shut_down_sockets(source, target)


@contextmanager
def run_tcp_proxy(target_url):
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        proxy = TcpProxy(listener, target_url)
        Thread(target=proxy.accept_connections, daemon=True).start()
        try:
            yield proxy
        finally:
            shut_down_sockets(listener)
