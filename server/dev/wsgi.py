"""Development entry point of the API: `flask --app dev.wsgi run`."""

from dev.app import create_dev_app
from dev.settings import DevSettings
from dev.websockets import drop_closed_websockets

app = create_dev_app(DevSettings())
drop_closed_websockets(app)
