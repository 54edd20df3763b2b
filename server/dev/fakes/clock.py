"""A running clock that can be moved."""

from datetime import UTC, datetime, timedelta

from dev.state import DevState

OFFSET_KEY = "clock_offset_seconds"


class AdjustableClock:
    def __init__(self, state: DevState) -> None:
        self._state = state

    def get_current_time(self) -> datetime:
        return datetime.now(UTC) + timedelta(seconds=self._state.read_value(OFFSET_KEY) or 0)

    def set_current_time(self, now: datetime) -> None:
        self._state.write_value(OFFSET_KEY, (now - datetime.now(UTC)).total_seconds())
