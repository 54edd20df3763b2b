import socket

import pytest

from lullwing.adapters.socket_gateway import SocketGateway
from lullwing.services.announcements import find_session_ids
from tests.support.notifications import (
    PREFLIGHT_AT,
    add_notified_flight,
    read_schedule,
    send_notifications,
)


@pytest.fixture(autouse=True)
def redis_socket(app, settings):
    """Replace the gateway with one whose Redis port refuses connections until it listens."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        redis_url = f"redis://127.0.0.1:{bound_socket.getsockname()[1]}"
        SocketGateway(app, settings.model_copy(update={"redis_url": redis_url}), find_session_ids)
        yield bound_socket


def test_requests_succeed_while_redis_is_down(user_client):
    url = add_notified_flight(user_client)

    assert user_client.post(f"{url}/share").status_code == 200
    assert user_client.delete(url).status_code == 204


def test_request_succeeds_while_redis_does_not_answer(user_client, redis_socket):
    url = add_notified_flight(user_client)
    redis_socket.listen()

    assert user_client.delete(url).status_code == 204


def test_row_stays_pending_while_redis_is_down(app, user_client, services):
    add_notified_flight(user_client)

    send_notifications(services, PREFLIGHT_AT)

    assert {row.state for row in read_schedule(app)} == {"pending"}
