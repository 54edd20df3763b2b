"""Production entry point of the API: `gunicorn -k gevent lullwing.wsgi:app`."""

from lullwing.production import configure_logging, create_production_app

configure_logging()
app = create_production_app()
