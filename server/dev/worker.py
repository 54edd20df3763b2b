"""Development entry point of the Celery worker and scheduler: `celery -A dev.worker`."""

from dev.app import create_dev_app
from dev.settings import DevSettings

app = create_dev_app(DevSettings()).extensions["celery"]
