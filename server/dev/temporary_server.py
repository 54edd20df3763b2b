"""The dev API on a free port and a new database, for acceptance tests and screenshots.

It prints its address, and exits when its standard input closes. Tasks run in the request that
starts them, or with `--worker` in a Celery worker process.
"""

import argparse
import logging
import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager, nullcontext
from threading import Thread
from uuid import uuid4

from flask_migrate import upgrade
from werkzeug.serving import make_server

from dev.app import create_dev_app
from dev.database import create_temporary_database
from dev.settings import DevSettings
from dev.state import DevState
from dev.websockets import drop_closed_websockets

HOST = "127.0.0.1"
WORKER_ARGUMENTS = "-m celery --quiet --app dev.worker worker --pool solo --without-mingle"


@contextmanager
def run_worker(settings: DevSettings) -> Iterator[None]:
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
    }
    with subprocess.Popen([sys.executable, *WORKER_ARGUMENTS.split()], env=environment) as worker:
        try:
            yield
        finally:
            worker.kill()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--worker", action="store_true")
    has_worker = parser.parse_args().worker
    logging.getLogger("werkzeug").setLevel(logging.ERROR)
    with (
        socket.create_server((HOST, 0)) as listener,
        create_temporary_database(DevSettings().database_url) as database_url,
    ):
        port = listener.getsockname()[1]
        settings = DevSettings(
            database_url=database_url,
            redis_key_prefix=f"lullwing_temporary_{uuid4().hex}",
            public_url=f"http://{HOST}:{port}",
        )
        app = create_dev_app(settings)
        drop_closed_websockets(app)
        celery_config = app.extensions["celery"].conf
        celery_config.update(task_always_eager=not has_worker, task_eager_propagates=True)
        with app.app_context():
            upgrade()
        server = make_server(HOST, port, app, threaded=True, fd=listener.fileno())
        Thread(target=server.serve_forever, daemon=True).start()
        with run_worker(settings) if has_worker else nullcontext():
            print(settings.public_url, flush=True)
            sys.stdin.read()
        DevState(settings).delete_all_keys()


if __name__ == "__main__":
    main()
