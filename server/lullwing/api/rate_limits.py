"""Request rate limits, counted per client address in Redis."""

from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

# While Redis is unreachable each process counts in memory, so requests are still served.
limiter = Limiter(key_func=get_remote_address, in_memory_fallback_enabled=True)

# Passengers on airport or cabin Wi-Fi share one address.
limit_guest_requests = limiter.shared_limit("600 per minute", scope="guest")
