"""Times and dates as a traveler reads them, in an airport's time zone."""

from datetime import datetime
from zoneinfo import ZoneInfo

from lullwing.domain.airport import Airport


def convert_to_local_time(instant: datetime, airport: Airport) -> datetime:
    return instant.astimezone(ZoneInfo(airport.time_zone))


def format_local_time(instant: datetime, airport: Airport) -> str:
    """Return, for example, "9:20 AM"."""
    return f"{convert_to_local_time(instant, airport):%I:%M %p}".removeprefix("0")


def format_local_date(instant: datetime, airport: Airport) -> str:
    """Return, for example, "Thu, Jul 15"."""
    local_time = convert_to_local_time(instant, airport)
    return f"{local_time:%a, %b} {local_time.day}"


def format_dated_time(instant: datetime, airport: Airport, read_at: datetime) -> str:
    """Return the time, after its date when that differs from the date of `read_at`."""
    date_text, time_text = format_local_date(instant, airport), format_local_time(instant, airport)
    is_same_date = date_text == format_local_date(read_at, airport)
    return time_text if is_same_date else f"{date_text}, {time_text}"
