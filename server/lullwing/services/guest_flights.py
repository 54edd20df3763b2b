"""Refreshes a guest's flight on request. It is not stored, so no periodic task updates it."""

from datetime import datetime

from lullwing.domain.poll_schedule import compute_next_poll_at
from lullwing.models.leg import Leg
from lullwing.services.leg_status import refresh_status
from lullwing.services.leg_weather import refresh_weather


def refresh_guest_leg(leg: Leg, now: datetime) -> None:
    # Counting from the last reply gives a device that was offline at the arrival one more poll.
    if leg.has_live_status and compute_next_poll_at(leg.schedule, leg.state, leg.last_refreshed_at):
        refresh_status(leg, now, include_pro_data=False)
    refresh_weather(leg, now)
