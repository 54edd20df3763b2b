"""Request rate limits, counted in Redis per client address unless a limit names another key.

A request counts against one of these limits: its route's own, or else the default.
"""

from contextlib import AbstractContextManager
from http import HTTPStatus

from flask import g, request
from flask_limiter import Limit, Limiter
from flask_limiter.util import get_remote_address

from lullwing.api.authentication import read_bearer_token
from lullwing.context import get_settings
from lullwing.domain.errors import LullwingError
from lullwing.services.sessions import decode_session_id

SESSION_REQUESTS_PER_MINUTE = 600
# The app sends 2,000 flights in about 100 batches, and all of them again after an interruption.
SESSION_MERGES_PER_HOUR = 500
# Passengers on airport or cabin Wi-Fi share one address.
GUEST_REQUESTS_PER_MINUTE = 600
# These three allow 500 viewers of one live page who share an address.
PAGE_REQUESTS_PER_MINUTE = 3000
PAGE_FILE_REQUESTS_PER_MINUTE = 12_000
SOCKET_CONNECTIONS_PER_MINUTE = 3000
CLIENT_CODE_REQUESTS_PER_HOUR = 60
CLIENT_SIGN_IN_ATTEMPTS_PER_HOUR = 120
EMAIL_CODES_PER_DAY = 20


def _get_session_key() -> str:
    """Return the session id of a correctly signed token, or else the client address."""
    try:
        return str(decode_session_id(read_bearer_token(), get_settings().secret_key))
    except LullwingError:
        return get_remote_address()


def _identify_request() -> str:
    """Name the requests that Flask-Limiter otherwise skips: static, unrouted and Socket.IO."""
    if request.endpoint:
        return request.endpoint.removesuffix(".static")
    return "socket" if hasattr(request, "sid") else "unrouted"


limiter = Limiter(
    key_func=get_remote_address,
    default_limits=[
        Limit(
            f"{SESSION_REQUESTS_PER_MINUTE} per minute",
            key_function=_get_session_key,
            scope="session",
            shared=True,
        )
    ],
    request_identifier=_identify_request,
    # While Redis is unreachable each process counts in memory, so requests are still served.
    in_memory_fallback_enabled=True,
    swallow_errors=True,
)

limit_guest_requests = limiter.shared_limit(f"{GUEST_REQUESTS_PER_MINUTE} per minute", "guest")
limit_merge_requests = limiter.limit(
    f"{SESSION_MERGES_PER_HOUR} per hour", key_func=_get_session_key
)
limit_page_requests = limiter.limit(f"{PAGE_REQUESTS_PER_MINUTE} per minute")
limit_page_file_requests = limiter.limit(f"{PAGE_FILE_REQUESTS_PER_MINUTE} per minute")
limit_code_requests = limiter.limit(f"{CLIENT_CODE_REQUESTS_PER_HOUR} per hour")
limit_sign_in_attempts = limiter.limit(f"{CLIENT_SIGN_IN_ATTEMPTS_PER_HOUR} per hour")


def limit_socket_connections() -> AbstractContextManager[None]:
    return limiter.limit(f"{SOCKET_CONNECTIONS_PER_MINUTE} per minute")


def limit_codes_sent_to(email_hash: str) -> AbstractContextManager[None]:
    """Limit the codes that one email address receives. A failed request is not counted."""
    # Flask-Limiter shares the key function between threads, so it must not be a closure.
    g.email_hash = email_hash
    return limiter.limit(
        f"{EMAIL_CODES_PER_DAY} per day",
        key_func=lambda: g.email_hash,
        deduct_when=lambda response: response.status_code == HTTPStatus.OK,
    )
