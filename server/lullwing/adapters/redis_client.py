"""The options of every Redis client that a request waits for."""

REDIS_TIMEOUT_SECONDS = 0.5
REDIS_TIMEOUT_OPTIONS = {
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
}
