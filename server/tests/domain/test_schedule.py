from datetime import UTC, date, datetime, timedelta, timezone

import pytest
from hypothesis import given
from hypothesis import strategies as st

from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.domain.schedule import resolve_local_time, validate_departure_date
from lullwing.reference.airports import get_airport

NOON = datetime(2027, 7, 15, 12, tzinfo=UTC)


def resolve_at_jfk(text):
    return resolve_local_time(datetime.fromisoformat(text), get_airport("JFK"), "departure")


def is_date_accepted(departure_date, now):
    try:
        validate_departure_date(departure_date, now)
    except LullwingError:
        return False
    return True


def test_local_time_resolves_to_utc():
    assert resolve_at_jfk("2027-07-15T08:00").isoformat() == "2027-07-15T12:00:00+00:00"


def test_repeated_local_time_is_the_earlier_instant():
    assert resolve_at_jfk("2027-11-07T01:30").isoformat() == "2027-11-07T05:30:00+00:00"


@pytest.mark.parametrize(
    ("text", "code"),
    [
        ("2027-03-14T02:30", ErrorCode.NONEXISTENT_LOCAL_TIME),
        ("0001-01-01T00:00", ErrorCode.DATE_OUT_OF_RANGE),
        ("9999-12-31T23:59", ErrorCode.DATE_OUT_OF_RANGE),
    ],
)
def test_invalid_local_time_names_the_field(text, code):
    with pytest.raises(LullwingError) as caught:
        resolve_at_jfk(text)

    assert (caught.value.code, caught.value.field) == (code, "departure")


@given(
    hour=st.integers(0, 23), offset_hours=st.integers(-12, 14), day_count=st.sampled_from([-1, 330])
)
def test_range_limits_are_accepted_from_every_time_zone(hour, offset_hours, day_count):
    now = NOON.replace(hour=hour)
    user_date = now.astimezone(timezone(timedelta(hours=offset_hours))).date()

    assert is_date_accepted(user_date + timedelta(days=day_count), now)


@pytest.mark.parametrize("day_count", [-2, 332, 400])
def test_date_out_of_range_in_every_time_zone_is_rejected(day_count):
    assert not is_date_accepted(date(2027, 7, 15) + timedelta(days=day_count), NOON)
