"""Which limit each request counts against, and under which key."""

from pathlib import Path
from uuid import uuid4

import pytest
from redis import Redis

from lullwing.api import rate_limits
from lullwing.api.rate_limits import limiter
from tests.support.accounts import create_token_client, get_error, sign_in
from tests.support.flights import post_merge
from tests.support.sockets import build_device_auth, serve_sockets

VIEWER_COUNT = 500
# The first load, the reload on connecting, the timer and three status changes.
PAGE_LOADS_PER_VIEWER_MINUTE = 6
MERGE_BATCH_COUNT = 2000 // 20


@pytest.fixture
def proxy_count():
    return 0


@pytest.fixture
def settings(settings, proxy_count):
    return settings.model_copy(update={"trusted_proxy_count": proxy_count})


@pytest.fixture
def applied_amounts(app):
    """The amounts of the limits that the latest request counted against."""
    amounts = []

    @app.after_request
    def record_amounts(response):
        amounts[:] = [item.limit.amount for item in limiter.current_limits]
        return response

    return amounts


@pytest.fixture
def exhaust_used_limits(settings):
    def increment_counters():
        with Redis.from_url(settings.redis_url) as redis:
            for key in redis.scan_iter(f"{settings.redis_key_prefix}:limits:*", count=1000):
                redis.incrby(key, rate_limits.PAGE_FILE_REQUESTS_PER_MINUTE)

    return increment_counters


def test_every_route_but_health_counts_against_one_limit(app, guest_client, applied_amounts):
    arguments = {"flight_id": uuid4(), "token": "0", "filename": "page.js"}
    irregular_counts = {}

    for rule in app.url_map.iter_rules():
        (method,) = rule.methods - {"HEAD", "OPTIONS"}
        path = app.url_map.bind("").build(rule.endpoint, arguments, append_unknown=False)
        guest_client.open(path, method=method).close()
        if len(applied_amounts) != 1:
            irregular_counts[path] = len(applied_amounts)

    assert irregular_counts == {"/health": 0, "/health/live": 0}


@pytest.mark.parametrize(
    ("path", "expected_amount"),
    [
        ("/account", rate_limits.SESSION_REQUESTS_PER_MINUTE),
        ("/unknown", rate_limits.SESSION_REQUESTS_PER_MINUTE),
        ("/capabilities", rate_limits.GUEST_REQUESTS_PER_MINUTE),
        ("/live/0", rate_limits.PAGE_REQUESTS_PER_MINUTE),
        ("/static/live/page.js", rate_limits.PAGE_FILE_REQUESTS_PER_MINUTE),
    ],
)
def test_request_over_its_limit_is_rejected(
    user_client, applied_amounts, exhaust_used_limits, path, expected_amount
):
    user_client.get(path).close()
    exhaust_used_limits()

    assert get_error(user_client.get(path)) == (429, "rateLimited")
    assert applied_amounts == [expected_amount]


def test_each_session_has_one_limit_across_routes(app, user_client, exhaust_used_limits):
    user_client.get("/account")
    exhaust_used_limits()

    assert user_client.get("/flights").status_code == 429
    assert sign_in(app).get("/flights").status_code == 200


def test_merges_have_their_own_limit_per_session(app, user_client, exhaust_used_limits):
    post_merge(user_client, [])
    exhaust_used_limits()

    assert get_error(post_merge(user_client, [])) == (429, "rateLimited")
    assert user_client.get("/flights").status_code == 200
    assert post_merge(sign_in(app), []).status_code == 200


def test_merge_limit_allows_2000_flights_and_a_retry(user_client, applied_amounts):
    post_merge(user_client, [])

    assert applied_amounts == [rate_limits.SESSION_MERGES_PER_HOUR]
    assert applied_amounts[0] >= 2 * MERGE_BATCH_COUNT


def test_invalid_tokens_share_the_limit_of_their_address(app, exhaust_used_limits):
    create_token_client(app, "first").get("/account")
    exhaust_used_limits()

    assert create_token_client(app, "second").get("/account").status_code == 429


def test_limits_allow_500_viewers_at_one_address(app):
    static_directory = Path(app.blueprints["live_page"].static_folder)
    file_count = sum(path.is_file() for path in static_directory.rglob("*"))

    assert VIEWER_COUNT * file_count <= rate_limits.PAGE_FILE_REQUESTS_PER_MINUTE
    assert VIEWER_COUNT * PAGE_LOADS_PER_VIEWER_MINUTE <= rate_limits.PAGE_REQUESTS_PER_MINUTE
    assert VIEWER_COUNT <= rate_limits.SOCKET_CONNECTIONS_PER_MINUTE


@pytest.mark.parametrize(
    ("proxy_count", "forwarded_for", "expected_status"),
    [(0, "192.0.2.2", 429), (1, "192.0.2.2", 200), (1, "192.0.2.2, 192.0.2.1", 429)],
    ids=["no-proxy", "other-client", "client-supplied-prefix"],
)
def test_client_address_comes_only_from_a_trusted_proxy(
    guest_client, exhaust_used_limits, forwarded_for, expected_status
):
    guest_client.get("/capabilities", headers={"X-Forwarded-For": "192.0.2.1"})
    exhaust_used_limits()

    response = guest_client.get("/capabilities", headers={"X-Forwarded-For": forwarded_for})

    assert response.status_code == expected_status


@pytest.mark.parametrize("proxy_count", [1])
def test_socket_connections_are_limited_per_client_address(app, user_client, exhaust_used_limits):
    auth = build_device_auth(user_client)
    with serve_sockets(app) as connect_socket:
        connect_socket(auth, header={"X-Forwarded-For": "192.0.2.1"})
        exhaust_used_limits()

        assert not connect_socket(auth, header={"X-Forwarded-For": "192.0.2.1"}).is_accepted
        assert connect_socket(auth, header={"X-Forwarded-For": "192.0.2.2"}).is_accepted
