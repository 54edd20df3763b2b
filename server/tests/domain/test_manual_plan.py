from datetime import date, time
from zoneinfo import ZoneInfo

import pytest

from lullwing.domain.errors import LullwingError
from lullwing.domain.manual_plan import build_manual_plan
from lullwing.domain.schedule import LocalSchedule
from lullwing.reference.airports import get_airport


def build_plan(text, **options):
    origin, departure_date, departure_time, destination, arrival_time = text.split()
    schedule = LocalSchedule(
        date.fromisoformat(departure_date),
        time.fromisoformat(departure_time),
        time.fromisoformat(arrival_time),
        **options,
    )
    return build_manual_plan(get_airport(origin), get_airport(destination), schedule)


@pytest.mark.parametrize(
    ("text", "arrival_date", "block_minutes"),
    [
        ("HND 2027-01-15 00:30 LAX 17:30", "2027-01-14", 600),
        ("BOS 2027-07-24 19:20 LHR 06:50", "2027-07-25", 390),
        ("LAX 2027-07-24 22:30 SYD 06:30", "2027-07-26", 900),
        ("JFK 2027-07-24 16:15 BOS 17:30", "2027-07-24", 75),
    ],
)
def test_arrival_date_is_inferred(text, arrival_date, block_minutes):
    plan = build_plan(text)

    local_arrival = plan.arrival_at.astimezone(ZoneInfo(plan.destination.time_zone))
    assert (str(local_arrival.date()), plan.block_minutes) == (arrival_date, block_minutes)


def test_duration_across_a_daylight_saving_change_uses_utc_instants():
    assert build_plan("JFK 2027-03-14 00:30 MIA 04:30").block_minutes == 180


@pytest.mark.parametrize(
    ("text", "options", "code", "field"),
    [
        ("JFK 2027-07-24 16:15 BOS 15:30", {}, "arrivalBeforeDeparture", "arrival_time"),
        ("JFK 2027-07-24 16:15 BOS 16:15", {}, "arrivalBeforeDeparture", "arrival_time"),
        ("JFK 2027-07-24 16:15 KJFK 17:30", {}, "sameAirport", "destination"),
        ("JFK 2027-03-14 02:30 BOS 04:30", {}, "nonexistentLocalTime", "departure_time"),
        ("JFK 2027-03-14 01:00 BOS 02:15", {}, "nonexistentLocalTime", "arrival_time"),
        ("JFK 2027-07-24 16:15 BOS 17:30", {"cruise_fl": 0}, "cruiseFlOutOfRange", "cruise_fl"),
        (
            "JFK 2027-07-24 16:15 BOS 17:30",
            {"arrival_date": date(2027, 7, 25)},
            "blockTimeTooLong",
            "arrival_time",
        ),
    ],
)
def test_invalid_schedule_names_the_field(text, options, code, field):
    with pytest.raises(LullwingError) as caught:
        build_plan(text, **options)

    assert (caught.value.code, caught.value.field) == (code, field)
