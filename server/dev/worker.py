"""Development entry point of the Celery worker and scheduler: `celery -A dev.worker`."""

import logging

from dev.app import create_dev_app
from dev.settings import DevSettings

app = create_dev_app(DevSettings()).extensions["celery"]

# Two lines for every periodic task would push sign-in codes off the screen.
logging.getLogger("celery.worker.strategy").setLevel(logging.WARNING)
logging.getLogger("celery.app.trace").setLevel(logging.WARNING)
