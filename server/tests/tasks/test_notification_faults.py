import os
import signal
import subprocess
import sys
from dataclasses import replace
from threading import Barrier, get_ident
from uuid import uuid4

import pytest
from sqlalchemy import insert, select, text

from dev.fakes.push import RecordingPush
from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.models.base import db
from lullwing.models.flight import Flight
from lullwing.services.notifications import schedule_new_flights
from lullwing.tasks.notifications import send_due_notifications
from tests.support.accounts import map_concurrently
from tests.support.flights import build_manual_input
from tests.support.notifications import (
    PREFLIGHT_AT,
    add_notified_flight,
    list_kinds,
    list_titles,
    send_notifications,
)

BARRIER_TIMEOUT_SECONDS = 30


class StubPush:
    def send_notification(self, user_id, message):
        pass


@pytest.fixture
def push_stub():
    return StubPush()


@pytest.fixture
def services(services, push_stub):
    return replace(services, push=RecordingPush(push_stub))


def add_flights(app, client, flight_count):
    add_notified_flight(client)
    with app.app_context():
        row = db.session.execute(select(Flight.__table__)).mappings().one()
        flight_ids = [uuid4() for _ in range(flight_count - 1)]
        db.session.execute(insert(Flight), [{**row, "id": flight_id} for flight_id in flight_ids])
        schedule_new_flights(flight_ids, row["created_at"])
        db.session.commit()


def test_two_workers_send_each_of_1000_rows_once(app, user_client, services, clock, push_stub):
    add_flights(app, user_client, 1000)
    clock.now = PREFLIGHT_AT
    barrier, thread_ids = Barrier(2, timeout=BARRIER_TIMEOUT_SECONDS), set()

    def wait_until_both_hold_a_batch(user_id, message):
        if get_ident() not in thread_ids:
            thread_ids.add(get_ident())
            barrier.wait()

    push_stub.send_notification = wait_until_both_hold_a_batch
    task = app.extensions["celery"].tasks[send_due_notifications.name]

    map_concurrently(lambda _: task(), range(2))

    sent_ids = [message.id for _, message in services.push.deliveries]
    assert (len(sent_ids), len(set(sent_ids)), barrier.broken) == (1000, 1000, False)


def test_worker_killed_in_mid_batch_loses_no_row(
    app, user_client, services, settings, pytestconfig
):
    add_flights(app, user_client, 10)
    command = [sys.executable, "-m", "tests.support.killed_worker", PREFLIGHT_AT.isoformat()]
    environment = os.environ | {"DATABASE_URL": settings.database_url}

    worker = subprocess.run(command, env=environment, cwd=pytestconfig.rootpath, check=False)

    assert worker.returncode == -signal.SIGKILL
    assert len(send_notifications(services, PREFLIGHT_AT)) == 10


def test_push_failure_leaves_only_its_row_pending(app, user_client, services, push_stub):
    add_flights(app, user_client, 3)
    errors = [LullwingError(ErrorCode.SERVICE_UNAVAILABLE, "push failed")]

    def fail_once(user_id, message):
        if errors:
            raise errors.pop()

    push_stub.send_notification = fail_once

    assert len(send_notifications(services, PREFLIGHT_AT)) == 2
    assert list_kinds(send_notifications(services)) == ["preflight"]


def test_unreadable_leg_does_not_block_other_rows(app, user_client, services):
    add_notified_flight(user_client, build_manual_input())
    add_notified_flight(user_client)
    with app.app_context():
        db.session.execute(text("UPDATE legs SET state = '{}' WHERE NOT has_live_status"))
        db.session.commit()

    messages = send_notifications(services, PREFLIGHT_AT)

    assert list_titles(messages) == ["Preflight report for UA 523"]
