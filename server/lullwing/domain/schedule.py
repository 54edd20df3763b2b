"""Rules for the dates and local times that a traveler enters."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from lullwing.domain.airport import Airport
from lullwing.domain.errors import ErrorCode, LullwingError

MAX_DAYS_BACK = 1
MAX_DAYS_AHEAD = 330
MIN_UTC_OFFSET_HOURS = -12
MAX_UTC_OFFSET_HOURS = 14

# Times outside these years are input errors, and the extremes overflow in date arithmetic.
MIN_YEAR = 2000
MAX_YEAR = 2199


@dataclass(frozen=True)
class LocalSchedule:
    """Gate times, each local to its airport."""

    departure_date: date
    departure_time: time
    arrival_time: time
    arrival_date: date | None = None
    cruise_fl: int | None = None


def resolve_local_time(naive: datetime, airport: Airport, field: str) -> datetime:
    """Return the UTC instant of a wall-clock time at `airport`. A repeated time is the earlier."""
    if not MIN_YEAR <= naive.year <= MAX_YEAR:
        raise LullwingError(
            ErrorCode.DATE_OUT_OF_RANGE,
            f"{field} must be in the years {MIN_YEAR} to {MAX_YEAR}, got {naive.isoformat()}",
            field,
        )
    time_zone = ZoneInfo(airport.time_zone)
    instant = naive.replace(tzinfo=time_zone).astimezone(UTC)
    if instant.astimezone(time_zone).replace(tzinfo=None) != naive:
        raise LullwingError(
            ErrorCode.NONEXISTENT_LOCAL_TIME,
            f"{field} {naive.isoformat()} is skipped by daylight saving in {airport.time_zone}",
            field,
        )
    return instant


def validate_departure_date(departure_date: date, now: datetime) -> None:
    """Accept a date that is in range in any time zone, because the user's is unknown."""
    first_date = (now + timedelta(days=-MAX_DAYS_BACK, hours=MIN_UTC_OFFSET_HOURS)).date()
    last_date = (now + timedelta(days=MAX_DAYS_AHEAD, hours=MAX_UTC_OFFSET_HOURS)).date()
    if not first_date <= departure_date <= last_date:
        raise LullwingError(
            ErrorCode.DATE_OUT_OF_RANGE,
            f"date must be from {first_date} to {last_date}, got {departure_date}",
            field="date",
        )
