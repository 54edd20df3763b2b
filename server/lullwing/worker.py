"""Production entry point of the Celery workers and scheduler: `celery -A lullwing.worker`."""

from lullwing.production import create_production_app

app = create_production_app().extensions["celery"]
