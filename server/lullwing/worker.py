"""Production entry point of the Celery workers and scheduler: `celery -A lullwing.worker`."""

from celery.signals import setup_logging

from lullwing.production import configure_logging, create_production_app

setup_logging.connect(configure_logging)
app = create_production_app().extensions["celery"]
