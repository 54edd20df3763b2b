from datetime import UTC, datetime, timedelta

START_TIME = datetime(2027, 7, 15, 15, 41, tzinfo=UTC)


class FrozenClock:
    def __init__(self, now=START_TIME):
        self.now = now

    def get_current_time(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)
