"""The dev API on a free port and a new database, for acceptance tests and screenshots.

It prints its address, runs tasks in the request that starts them, and exits when its standard
input closes.
"""

import logging
import socket
import sys
from threading import Thread
from uuid import uuid4

from flask_migrate import upgrade
from werkzeug.serving import make_server

from dev.app import create_dev_app
from dev.database import create_temporary_database
from dev.settings import DevSettings
from dev.state import DevState

HOST = "127.0.0.1"


def main() -> None:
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
        app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
        with app.app_context():
            upgrade()
        server = make_server(HOST, port, app, threaded=True, fd=listener.fileno())
        Thread(target=server.serve_forever, daemon=True).start()
        print(settings.public_url, flush=True)
        sys.stdin.read()
        DevState(settings).delete_all_keys()


if __name__ == "__main__":
    main()
