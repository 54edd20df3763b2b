"""Production entry point of the API: `gunicorn -k gevent lullwing.wsgi:app`."""

from lullwing.production import create_production_app

app = create_production_app()
