"""Outages of PostgreSQL, Redis and SMTP."""

from dataclasses import replace
from datetime import timedelta
from functools import partial
from unittest.mock import Mock

import pytest
import socketio
from redis import Redis

from dev.app import create_dev_services
from dev.settings import DevSettings
from lullwing.adapters.socket_gateway import RaisingRedisManager
from lullwing.api.rate_limits import CLIENT_SIGN_IN_ATTEMPTS_PER_HOUR, limiter
from lullwing.domain.credentials import CODE_LIFETIME_MINUTES, RESEND_INTERVAL_SECONDS
from lullwing.domain.errors import ErrorCode, LullwingError
from tests.support.accounts import (
    get_error,
    map_concurrently,
    post_code,
    post_code_request,
    receive_code,
)
from tests.support.flights import get_engine
from tests.support.notifications import (
    PREFLIGHT_AT,
    add_notified_flight,
    list_kinds,
    send_notifications,
)
from tests.support.polling import wait_until
from tests.support.sharing import share_flight
from tests.support.sockets import build_device_auth, serve_sockets
from tests.support.tcp_proxy import TcpProxy, run_tcp_proxy

ENGINE_CLOSE_PACKET = "1"
MAIL_ERROR = LullwingError(ErrorCode.MAIL_FAILED, "SMTP delivery failed")

parametrize_outages = pytest.mark.parametrize(
    "simulate_outage", [TcpProxy.drop_connections, TcpProxy.suspend_forwarding]
)


@pytest.fixture(scope="module")
def database_proxy(database_url):
    with run_tcp_proxy(database_url) as proxy:
        yield proxy


@pytest.fixture(scope="session")
def redis_proxy():
    """Lasts for the session, like the thread of a Socket.IO subscriber."""
    with run_tcp_proxy(DevSettings().redis_url) as proxy:
        yield proxy


@pytest.fixture
def settings(settings, database_proxy, redis_proxy):
    proxied_urls = {"database_url": database_proxy.url, "redis_url": redis_proxy.url}
    return settings.model_copy(update=proxied_urls)


@pytest.fixture
def services(settings, clock, dev_state):
    """The fakes keep their state in Redis, so they bypass the proxy."""
    services = create_dev_services(
        DevSettings(redis_key_prefix=settings.redis_key_prefix, weather_input_url=None), clock
    )
    return replace(services, mailer=Mock(wraps=services.mailer))


@pytest.fixture(autouse=True)
def wait_for_limiter_recovery(guest_client):
    """All applications share the limiter, so it must count in Redis again after each test."""
    yield
    wait_until(
        lambda: guest_client.get("/capabilities") and limiter.limiter.storage is limiter.storage
    )


def wait_for_subscriber_count(redis, channel, expected_count):
    wait_until(lambda: redis.pubsub_numsub(channel) == [(channel.encode(), expected_count)])


def test_requests_fail_during_a_database_restart_and_then_succeed(user_client, database_proxy):
    with database_proxy.drop_connections():
        assert get_error(user_client.get("/flights")) == (503, "serviceUnavailable")

    assert user_client.get("/flights").status_code == 200


def test_first_task_after_a_database_restart_succeeds(user_client, services, database_proxy):
    add_notified_flight(user_client)

    with database_proxy.drop_connections():
        pass

    assert list_kinds(send_notifications(services, PREFLIGHT_AT)) == ["preflight"]


def test_socket_is_closed_for_a_retry_while_the_database_is_down(app, user_client, database_proxy):
    with serve_sockets(app) as connect_socket, database_proxy.drop_connections():
        assert connect_socket(build_device_auth(user_client)).connect_reply == ENGINE_CLOSE_PACKET


@parametrize_outages
def test_health_is_unavailable_without_the_database(guest_client, database_proxy, simulate_outage):
    with simulate_outage(database_proxy):
        response = guest_client.get("/health")

    assert (response.status_code, response.json["status"]) == (503, "unavailable")
    assert not response.json["checks"]["isDatabaseReachable"]


@parametrize_outages
def test_health_keeps_the_server_in_service_without_redis(
    guest_client, redis_proxy, simulate_outage
):
    with simulate_outage(redis_proxy):
        response = guest_client.get("/health")

    assert (response.status_code, response.json["checks"]["isRedisReachable"]) == (200, False)


@parametrize_outages
def test_forecast_and_page_are_served_without_redis(user_client, redis_proxy, simulate_outage):
    url = add_notified_flight(user_client)
    expected_forecast = user_client.get(url).json["forecast"]

    with simulate_outage(redis_proxy):
        assert user_client.get(url).json["forecast"] == expected_forecast
        assert user_client.get(share_flight(user_client, url)).status_code == 200


def test_rate_limits_apply_without_redis(guest_client, redis_proxy):
    with redis_proxy.drop_connections():
        for _ in range(CLIENT_SIGN_IN_ATTEMPTS_PER_HOUR):
            post_code(guest_client, "")

        assert get_error(post_code(guest_client, "")) == (429, "rateLimited")


def test_notification_is_sent_once_after_redis_returns(user_client, services, redis_proxy):
    add_notified_flight(user_client)
    with redis_proxy.drop_connections():
        send_notifications(services, PREFLIGHT_AT)

    assert [list_kinds(send_notifications(services)) for _ in range(2)] == [["preflight"], []]


def test_open_socket_gets_worker_events_after_redis_returns(
    app, settings, user_client, redis_proxy
):
    channel = f"{settings.redis_key_prefix}:socketio"
    with serve_sockets(app) as connect_socket, Redis.from_url(DevSettings().redis_url) as redis:
        device = connect_socket(build_device_auth(user_client))
        wait_for_subscriber_count(redis, channel, 1)
        with redis_proxy.drop_connections():
            wait_for_subscriber_count(redis, channel, 0)
        wait_for_subscriber_count(redis, channel, 1)

        socketio.Server(client_manager=RaisingRedisManager(settings.redis_url, channel)).emit(
            "event"
        )

        assert device.receive_event() == ("event",)


def test_code_request_holds_no_database_connection_while_sending(app, guest_client, services):
    pool, connection_counts = get_engine(app).pool, []
    services.mailer.send_sign_in_code.side_effect = lambda *_: connection_counts.append(
        pool.checkedout()
    )

    post_code_request(guest_client)

    assert connection_counts == [0]


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 200), (0, 422)])
def test_mail_failure_keeps_the_previous_code_and_its_expiry(
    guest_client, services, clock, offset_seconds, expected_status
):
    code, sent_at = receive_code(guest_client), clock.now
    clock.advance_time(seconds=RESEND_INTERVAL_SECONDS)
    services.mailer.send_sign_in_code.side_effect = MAIL_ERROR
    assert get_error(post_code_request(guest_client)) == (503, "mailFailed")

    clock.now = sent_at + timedelta(minutes=CODE_LIFETIME_MINUTES, seconds=offset_seconds)

    assert post_code(guest_client, code).status_code == expected_status


def test_expired_code_stays_invalid_while_a_new_one_is_sent(app, guest_client, services, clock):
    code, responses = receive_code(guest_client), []
    clock.advance_time(minutes=CODE_LIFETIME_MINUTES)

    def post_expired_code(*_):
        responses.extend(map_concurrently(partial(post_code, app.test_client()), [code]))

    services.mailer.send_sign_in_code.side_effect = post_expired_code
    post_code_request(guest_client)

    assert [get_error(response) for response in responses] == [(422, "codeWrongOrExpired")]
