import pytest
from redis import Redis

from lullwing.api.rate_limits import (
    CLIENT_CODE_REQUESTS_PER_HOUR,
    CLIENT_SIGN_IN_ATTEMPTS_PER_HOUR,
    EMAIL_CODES_PER_DAY,
)
from lullwing.domain.credentials import RESEND_INTERVAL_SECONDS
from tests.support.accounts import (
    get_error,
    map_concurrently,
    post_code,
    post_code_request,
    receive_code,
)

RATE_LIMITED = (429, "rateLimited")


def create_remote_client(app, index):
    client = app.test_client()
    client.environ_base["REMOTE_ADDR"] = f"192.0.2.{index}"
    return client


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 429), (0, 200)])
def test_resend_is_allowed_after_the_announced_interval(
    guest_client, clock, offset_seconds, expected_status
):
    interval_seconds = post_code_request(guest_client).json["resendAfterSeconds"]
    clock.advance_time(seconds=interval_seconds + offset_seconds)

    assert post_code_request(guest_client, " ADA@example.com").status_code == expected_status


def test_rejected_resend_keeps_the_code_valid(guest_client):
    code = receive_code(guest_client)

    assert get_error(post_code_request(guest_client)) == RATE_LIMITED
    assert post_code(guest_client, code).status_code == 200


def test_concurrent_code_requests_send_one_code(app):
    responses = map_concurrently(post_code_request, [app.test_client() for _ in range(4)])

    assert sorted(response.status_code for response in responses) == [200, 429, 429, 429]


def test_codes_are_limited_per_address_across_clients(app, guest_client, clock):
    for index in range(EMAIL_CODES_PER_DAY):
        receive_code(create_remote_client(app, index))
        clock.advance_time(seconds=RESEND_INTERVAL_SECONDS)

    assert get_error(post_code_request(guest_client)) == RATE_LIMITED
    assert post_code_request(guest_client, "grace@example.com").status_code == 200


def test_rejected_requests_do_not_count_against_the_address(guest_client, clock):
    for _ in range(EMAIL_CODES_PER_DAY):
        post_code_request(guest_client)
    clock.advance_time(seconds=RESEND_INTERVAL_SECONDS)

    assert post_code_request(guest_client).status_code == 200


def test_code_requests_are_limited_per_client(app, guest_client):
    for index in range(CLIENT_CODE_REQUESTS_PER_HOUR):
        receive_code(guest_client, f"traveler{index}@example.com")

    assert get_error(post_code_request(guest_client)) == RATE_LIMITED
    assert post_code_request(create_remote_client(app, 1)).status_code == 200


def test_sign_in_attempts_are_limited_per_client(app, guest_client):
    code = receive_code(guest_client)
    for _ in range(CLIENT_SIGN_IN_ATTEMPTS_PER_HOUR):
        post_code(guest_client, "")

    assert get_error(post_code(guest_client, code)) == RATE_LIMITED
    assert post_code(create_remote_client(app, 1), code).status_code == 200


def test_redis_keys_hold_no_address(guest_client, settings):
    receive_code(guest_client)

    with Redis.from_url(settings.redis_url, decode_responses=True) as redis:
        keys = list(redis.scan_iter(f"{settings.redis_key_prefix}:*", count=1000))

    assert any(":limits:" in key for key in keys)
    assert [key for key in keys if "example.com" in key] == []
