"""Requests and controls for flights. The default flight leaves SFO 4 h after the clock starts."""

from contextlib import contextmanager
from dataclasses import replace
from datetime import UTC, date, datetime

from sqlalchemy import event

from dev.fakes.flight_simulation import LegOverrides
from dev.fakes.timetable import find_entries
from lullwing.domain.flight_number import parse_flight_number
from lullwing.models.base import db
from lullwing.tasks.forecasts import enqueue_due_rebuilds
from lullwing.tasks.status import enqueue_due_polls
from tests.support.accounts import post_receipt

TODAY = "2027-07-15"
DEPARTURE_AT = datetime(2027, 7, 15, 19, 40, tzinfo=UTC)
ARRIVAL_AT = datetime(2027, 7, 16, 1, 5, tzinfo=UTC)


def build_listed_input(number="UA 523", origin="SFO", destination="JFK", date=TODAY):
    route = {"origin": origin, "destination": destination}
    return {"kind": "listed", "flightNumber": number, "date": date, **route}


def build_schedule(**fields):
    return {"date": TODAY, "departureTime": "12:40", "arrivalTime": "21:05", **fields}


def build_manual_input(origin="SFO", destination="JFK", number=None, **schedule_fields):
    route = {"origin": origin, "destination": destination}
    schedule = build_schedule(**schedule_fields)
    return {"kind": "manual", "flightNumber": number, "schedule": schedule, **route}


def read_json(response):
    assert response.status_code == 200, response.json
    return response.json


def get_field_error(response):
    return response.status_code, response.json["code"], response.json["field"]


def post_flight(client, leg_input=None):
    return client.post("/flights", json={"leg": leg_input or build_listed_input()})


def add_flight(client, leg_input=None):
    """Add a flight and return its URL."""
    return f"/flights/{read_json(post_flight(client, leg_input))['detail']['flight']['id']}"


def get_detail(client, url):
    return read_json(client.get(url))


def get_summary(client, url):
    return get_detail(client, url)["flight"]


def list_summaries(client):
    return read_json(client.get("/flights"))["flights"]


def create_guest_detail(client, leg_input=None):
    return read_json(client.post("/guest/flights", json={"leg": leg_input or build_listed_input()}))


def post_guest_refresh(client, detail, **changes):
    return client.post("/guest/flights/refresh", json={"detail": detail, "changes": changes})


def refresh_guest_detail(client, detail, **changes):
    return read_json(post_guest_refresh(client, detail, **changes))


def post_merge(client, details):
    return client.post("/flights/merge", json={"details": details})


def copy_detail(detail, **summary_fields):
    return {**detail, "flight": {**detail["flight"], **summary_fields}}


def purchase_pro(client):
    read_json(post_receipt(client, f"dev:lifetime:{client.user_id.hex}"))


def override_status(services, number="UA 523", **values):
    for _, entry in find_entries(parse_flight_number(number)):
        overrides = LegOverrides(**values)
        services.flight_source.add_overrides(entry, date.fromisoformat(TODAY), overrides)


def run_flight_tasks():
    enqueue_due_polls.delay()
    enqueue_due_rebuilds.delay()


class SourceSpy:
    """Records the calls to a source, and runs `before_call(name, *args)` ahead of each."""

    def __init__(self, source):
        self._source = source
        self.call_names = []
        self.before_call = lambda name, *args: None

    def __getattr__(self, name):
        attribute = getattr(self._source, name)
        if not name.startswith(("get_", "find_")):
            return attribute

        def call_source(*args):
            self.call_names.append(name)
            self.before_call(name, *args)
            return attribute(*args)

        return call_source


def spy_on_sources(services):
    return replace(
        services,
        flight_source=SourceSpy(services.flight_source),
        weather_source=SourceSpy(services.weather_source),
    )


@contextmanager
def hide_model_runs(weather_spy):
    """Make the source report that no model run is published."""
    weather_spy.get_latest_model_run = lambda: None
    yield
    del weather_spy.get_latest_model_run


def get_engine(app):
    with app.app_context():
        return db.engine


@contextmanager
def record_statements(app):
    statements = []

    def append_statement(connection, cursor, statement, *args):
        statements.append(statement)

    event.listen(get_engine(app), "before_cursor_execute", append_statement)
    yield statements
    event.remove(get_engine(app), "before_cursor_execute", append_statement)


def omit_notifications(detail):
    """Notification text and state follow the clock, so they differ between two reads."""
    return {key: value for key, value in detail.items() if key != "notifications"}
