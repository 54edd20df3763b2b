"""Request rate limits, counted in Redis per client address unless a limit names another key."""

from contextlib import AbstractContextManager
from http import HTTPStatus

from flask import g
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

CLIENT_CODE_REQUESTS_PER_HOUR = 60
CLIENT_SIGN_IN_ATTEMPTS_PER_HOUR = 120
EMAIL_CODES_PER_DAY = 20

# While Redis is unreachable each process counts in memory, so requests are still served.
limiter = Limiter(key_func=get_remote_address, in_memory_fallback_enabled=True)

# Passengers on airport or cabin Wi-Fi share one address.
limit_guest_requests = limiter.shared_limit("600 per minute", scope="guest")
limit_code_requests = limiter.limit(f"{CLIENT_CODE_REQUESTS_PER_HOUR} per hour")
limit_sign_in_attempts = limiter.limit(f"{CLIENT_SIGN_IN_ATTEMPTS_PER_HOUR} per hour")


def limit_codes_sent_to(email_hash: str) -> AbstractContextManager[None]:
    """Limit the codes that one email address receives. A failed request is not counted."""
    # Flask-Limiter shares the key function between threads, so it must not be a closure.
    g.email_hash = email_hash
    return limiter.limit(
        f"{EMAIL_CODES_PER_DAY} per day",
        key_func=lambda: g.email_hash,
        deduct_when=lambda response: response.status_code == HTTPStatus.OK,
    )
