from uuid import uuid4

import pytest

from tests.support.flights import (
    build_manual_input,
    copy_detail,
    create_guest_detail,
    post_merge,
)
from tests.support.sockets import build_device_auth, serve_sockets


@pytest.fixture
def device(app, user_client):
    with serve_sockets(app) as connect_socket:
        yield connect_socket(build_device_auth(user_client))


@pytest.fixture
def details(guest_client):
    detail = create_guest_detail(guest_client, build_manual_input(number="UA1"))
    return [copy_detail(detail, id=str(uuid4()), number=number) for number in "123"]


def test_new_flights_share_one_event(user_client, device, details):
    post_merge(user_client, details)

    assert len(device.drain_events()) == 1


def test_each_updated_flight_has_its_own_event(user_client, device, details):
    post_merge(user_client, details)
    device.drain_events()
    updated_details = [copy_detail(detail, notifyEnabled=True) for detail in details[1:]]

    post_merge(user_client, [details[0], *updated_details])

    announced_ids = {payload["flightId"] for _, payload in device.drain_events()}
    assert announced_ids == {detail["flight"]["id"] for detail in updated_details}
