"""WebSocket support for Werkzeug's development server."""

from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIEnvironment

from flask import Flask


def drop_closed_websockets(app: Flask) -> None:
    """Stop Werkzeug from writing an HTTP response, and a traceback, after a WebSocket closes."""
    wsgi_app = app.wsgi_app

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        body = wsgi_app(environ, start_response)
        if environ.get("HTTP_UPGRADE", "").lower() == "websocket" and not body:
            raise ConnectionError("the WebSocket has closed")
        return body

    app.wsgi_app = handle_request  # type: ignore[method-assign]
