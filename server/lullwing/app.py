"""The application factory."""

from pathlib import Path

from flask import Flask, request
from flask_compress import Compress
from flask_migrate import Migrate
from sqlalchemy import URL, make_url
from werkzeug.middleware.proxy_fix import ProxyFix

from lullwing.adapters.redis_client import REDIS_TIMEOUT_OPTIONS
from lullwing.adapters.socket_gateway import SocketGateway
from lullwing.api.blueprints import register_blueprints
from lullwing.api.errors import register_error_handlers
from lullwing.api.rate_limits import limiter
from lullwing.api.sockets import register_socket_handlers
from lullwing.context import attach_dependencies
from lullwing.interfaces import Services
from lullwing.models.base import db
from lullwing.services.announcements import find_session_ids
from lullwing.settings import Settings
from lullwing.tasks.celery_app import create_celery_app

DATABASE_CONNECT_TIMEOUT_SECONDS = 5
# Ends a connection to a host that has disappeared, which TCP alone retries for 15 min.
DATABASE_TCP_TIMEOUT_MS = 10_000
MIGRATIONS_DIRECTORY = Path(__file__).parent / "migrations"


class LullwingApp(Flask):
    def log_exception(self, exc_info: object) -> None:
        """Log the route's pattern. Flask logs the path, which can hold a share token."""
        self.logger.exception("Exception on %s %s", request.method, request.url_rule)


def build_engine_url(database_url: str) -> URL:
    """Select the psycopg driver for a standard `postgresql://` address."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_app(settings: Settings, services: Services) -> Flask:
    app = LullwingApp("lullwing", static_folder=None)
    app.config.update(
        SQLALCHEMY_DATABASE_URI=build_engine_url(settings.database_url),
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_pre_ping": True,
            "hide_parameters": True,
            "connect_args": {
                "options": "-c timezone=UTC",
                "connect_timeout": DATABASE_CONNECT_TIMEOUT_SECONDS,
                "tcp_user_timeout": DATABASE_TCP_TIMEOUT_MS,
            },
        },
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": f"{settings.redis_key_prefix}:limits",
            **REDIS_TIMEOUT_OPTIONS,
        },
        COMPRESS_ALGORITHM="gzip",
        COMPRESS_LEVEL=4,
    )
    attach_dependencies(app, settings, services)

    db.init_app(app)
    limiter.init_app(app)
    Compress(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    socket_gateway = SocketGateway(app, settings, find_session_ids)
    app.extensions["celery"] = create_celery_app(app, settings)

    register_blueprints(app)
    register_error_handlers(app)
    register_socket_handlers(socket_gateway.socketio)
    # The outermost middleware, so that Socket.IO connections get the client address too.
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    return app
