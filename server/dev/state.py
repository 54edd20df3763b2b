"""State that the fakes share across the API, worker and scheduler processes."""

import json
from typing import Any, cast

from redis import Redis

from lullwing.context import get_settings
from lullwing.settings import Settings


class DevState:
    """JSON values in Redis, under the configured key prefix."""

    def __init__(self, settings: Settings) -> None:
        self._redis = Redis.from_url(settings.redis_url)
        self._key_prefix = settings.redis_key_prefix

    def read_value(self, name: str) -> Any:  # noqa: ANN401
        """Return the value stored under `name`, or None."""
        text = cast(bytes | None, self._redis.get(self._build_key(name)))
        return None if text is None else json.loads(text)

    def write_value(self, name: str, value: object) -> None:
        self._redis.set(self._build_key(name), json.dumps(value))

    def delete_all_keys(self) -> None:
        """Delete every key under the prefix, including rate limit counters and queued tasks."""
        for key in self._redis.scan_iter(f"{self._key_prefix}:*", count=1000):
            self._redis.delete(key)

    def _build_key(self, name: str) -> str:
        return f"{self._key_prefix}:dev:{name}"


def get_dev_state() -> DevState:
    return DevState(get_settings())
