import pytest

from tests.support.accounts import sign_in
from tests.support.flights import (
    add_flight,
    build_manual_input,
    create_guest_detail,
    post_merge,
    run_flight_tasks,
)
from tests.support.notifications import (
    PREFLIGHT_AT,
    add_notified_flight,
    poll_status,
    send_notifications,
)
from tests.support.sharing import share_flight
from tests.support.sockets import build_device_auth, build_page_auth, serve_sockets

PAGE_EVENT = ("flightChanged",)


@pytest.fixture
def connect_socket(app):
    with serve_sockets(app) as connect:
        yield connect


@pytest.fixture
def flight_url(user_client):
    return add_notified_flight(user_client)


@pytest.fixture
def device(connect_socket, user_client, flight_url):
    return connect_socket(build_device_auth(user_client))


@pytest.fixture
def page(connect_socket, user_client, flight_url):
    return connect_socket(build_page_auth(share_flight(user_client, flight_url)), "/live")


def build_change_event(flight_url):
    return "flightChanged", {"flightId": flight_url.removeprefix("/flights/")}


@pytest.mark.parametrize("namespace", ["/", "/live"])
def test_connection_without_a_valid_token_is_refused(connect_socket, namespace):
    auths = [None, [1], *({"token": token} for token in (5, "", "abc", "a\x00", "\ud800"))]

    assert not any(connect_socket(auth, namespace).is_accepted for auth in auths)


def test_connection_is_accepted_from_any_origin(connect_socket, user_client):
    assert connect_socket(build_device_auth(user_client), origin="http://localhost").is_accepted


def test_notification_reaches_only_its_user(connect_socket, create_user_client, services, device):
    other_device = connect_socket(build_device_auth(create_user_client("grace@example.com")))

    (message,) = send_notifications(services, PREFLIGHT_AT)

    ((event, payload),) = device.drain_events()
    assert (event, payload["id"], payload["state"]) == ("notification", message.id, "sent")
    assert other_device.drain_events() == []


def test_add_edit_and_delete_are_each_announced(user_client, device):
    url = add_flight(user_client, build_manual_input())
    user_client.patch(url, json={"notifyEnabled": True})
    user_client.delete(url)

    assert device.drain_events() == [build_change_event(url)] * 3


def test_merge_is_announced(user_client, device):
    detail = create_guest_detail(user_client, build_manual_input())

    post_merge(user_client, [detail])

    assert device.drain_events() == [build_change_event(detail["flight"]["id"])]


def test_status_change_reaches_devices_and_pages(services, flight_url, page, device):
    poll_status(services, gate_dep="B9")

    assert device.drain_events() == [build_change_event(flight_url)]
    assert page.drain_events() == [PAGE_EVENT]


def test_poll_and_rebuild_without_a_change_announce_nothing(clock, page, device):
    clock.advance_time(minutes=5)

    run_flight_tasks()

    assert device.drain_events() == page.drain_events() == []


def test_new_forecast_reaches_devices_but_not_pages(connect_socket, user_client, clock):
    url = add_flight(user_client, build_manual_input(date="2027-07-17"))
    page = connect_socket(build_page_auth(share_flight(user_client, url)), "/live")
    device = connect_socket(build_device_auth(user_client))
    clock.advance_time(days=1)

    run_flight_tasks()

    assert (device.drain_events(), page.drain_events()) == ([build_change_event(url)], [])


def test_sign_out_stops_delivery_to_that_device_only(
    app, connect_socket, user_client, services, device
):
    other_device = connect_socket(build_device_auth(sign_in(app)))

    user_client.delete("/auth/session")
    send_notifications(services, PREFLIGHT_AT)

    assert (len(device.drain_events()), len(other_device.drain_events())) == (0, 1)


@pytest.mark.parametrize("path", ["/auth/session", "/account"])
def test_user_without_a_session_receives_nothing(user_client, services, device, path):
    user_client.delete(path)

    poll_status(services, gate_dep="B9")
    send_notifications(services, PREFLIGHT_AT)

    assert device.drain_events() == []


@pytest.mark.parametrize("path", ["{flight_url}", "{flight_url}/share", "/account"])
def test_revocation_reaches_an_open_page(user_client, flight_url, page, path):
    user_client.delete(path.format(flight_url=flight_url))

    assert page.drain_events() == [PAGE_EVENT]


def test_page_of_a_stopped_link_receives_nothing_of_a_new_link(
    user_client, services, flight_url, page
):
    user_client.delete(f"{flight_url}/share")
    page.drain_events()

    share_flight(user_client, flight_url)
    poll_status(services, gate_dep="B9")

    assert page.drain_events() == []
