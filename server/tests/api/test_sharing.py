from datetime import timedelta

import pytest

from lullwing.services.sharing import SHARE_HOURS_AFTER_ARRIVAL
from tests.support.accounts import get_error, map_concurrently
from tests.support.flights import (
    ARRIVAL_AT,
    add_flight,
    build_manual_input,
    build_schedule,
    get_summary,
    read_json,
)
from tests.support.notifications import poll_status
from tests.support.sharing import share_flight

EXPIRES_AT = ARRIVAL_AT + timedelta(hours=SHARE_HOURS_AFTER_ARRIVAL)


@pytest.fixture
def flight_url(user_client):
    return add_flight(user_client)


@pytest.fixture
def page_path(user_client, flight_url):
    return share_flight(user_client, flight_url)


def is_unavailable(response):
    return response.status_code == 404 and "no longer available" in response.text


def test_share_returns_the_public_url_and_the_detail(user_client, settings, flight_url):
    result = read_json(user_client.post(f"{flight_url}/share"))

    assert result["url"] == f"{settings.public_url}/live/{result['detail']['flight']['shareToken']}"


def test_concurrent_shares_return_one_link(user_client, flight_url):
    page_paths = map_concurrently(lambda url: share_flight(user_client, url), [flight_url] * 4)

    assert len(set(page_paths)) == 1


def test_stop_returns_the_detail_without_a_token(user_client, flight_url, page_path):
    assert read_json(user_client.delete(f"{flight_url}/share"))["flight"]["shareToken"] is None


def test_share_after_a_stop_makes_a_new_link(user_client, guest_client, flight_url, page_path):
    user_client.delete(f"{flight_url}/share")

    assert guest_client.get(share_flight(user_client, flight_url)).status_code == 200
    assert is_unavailable(guest_client.get(page_path))


@pytest.mark.parametrize("method", ["POST", "DELETE"])
def test_another_users_flight_is_not_found(create_user_client, flight_url, method):
    response = create_user_client("grace@example.com").open(f"{flight_url}/share", method=method)

    assert get_error(response) == (404, "notFound")


@pytest.mark.parametrize("path", ["{flight_url}", "{flight_url}/share", "/account"])
def test_revoked_link_is_unavailable(user_client, guest_client, flight_url, page_path, path):
    user_client.delete(path.format(flight_url=flight_url))

    assert is_unavailable(guest_client.get(page_path))


def test_unknown_link_is_unavailable(guest_client):
    for token in ("0" * 32, "a%00b", "é", "a" * 5000):
        assert is_unavailable(guest_client.get(f"/live/{token}"))


def test_link_expires_24_hours_after_the_latest_estimate(guest_client, services, clock, page_path):
    poll_status(services, delay_minutes=60)

    clock.now = EXPIRES_AT + timedelta(minutes=59)
    assert guest_client.get(page_path).status_code == 200
    clock.advance_time(minutes=1)
    assert is_unavailable(guest_client.get(page_path))


def test_link_expires_24_hours_after_an_early_arrival(guest_client, services, clock, page_path):
    clock.now = ARRIVAL_AT - timedelta(minutes=40)
    poll_status(services, status="landed")

    clock.advance_time(hours=SHARE_HOURS_AFTER_ARRIVAL)

    assert is_unavailable(guest_client.get(page_path))


def test_expired_flight_has_no_link_and_gets_no_new_one(user_client, clock, flight_url, page_path):
    clock.now = EXPIRES_AT

    assert get_summary(user_client, flight_url)["shareToken"] is None
    assert get_error(user_client.post(f"{flight_url}/share")) == (422, "invalidRequest")


def test_later_schedule_does_not_reactivate_an_expired_link(user_client, guest_client, clock):
    flight_url = add_flight(user_client, build_manual_input())
    page_path = share_flight(user_client, flight_url)
    clock.now = EXPIRES_AT

    read_json(user_client.patch(flight_url, json={"schedule": build_schedule(date="2027-07-22")}))

    assert is_unavailable(guest_client.get(page_path))
