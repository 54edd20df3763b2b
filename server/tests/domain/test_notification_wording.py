from dataclasses import replace

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from lullwing.domain.airport import AirportRole
from lullwing.domain.airport_weather_wording import describe_airport_weather
from lullwing.domain.alert_wording import write_alert
from lullwing.domain.leg_records import EventKind, FlightStatus
from lullwing.domain.notification_wording import (
    write_preflight_report,
    write_reminder,
    write_welcome,
)
from lullwing.domain.status_changes import StatusChange
from lullwing.domain.storm_records import RouteSide, StormAdvisory
from lullwing.domain.weather_records import ModelRun, SurfaceWeather
from tests.support.forecast_builders import (
    LIGHT,
    MODERATE,
    ROUGH,
    RUN_AT,
    SMOOTH,
    UNCOVERED,
    build_plan,
    build_stub_forecast,
)
from tests.support.snapshots import build_snapshot, labels, snapshots, times
from tests.support.wording import find_wording_violations

roles = st.sampled_from(AirportRole)
iso_times = times.map(lambda time: time.isoformat())
surface_weathers = st.builds(
    SurfaceWeather,
    temperature_c=st.floats(-40, 45),
    eastward_wind_ms=st.floats(-20, 20),
    northward_wind_ms=st.floats(-20, 20),
    gust_ms=st.floats(0, 30),
    visibility_km=st.floats(0, 24),
    cloud_percent=st.floats(0, 100),
    precipitation_mm_per_hour=st.floats(0, 10),
)


def write_preflight_body(forecast):
    flight = build_snapshot()
    return write_preflight_report(flight, forecast, flight.taken_at, flight.taken_at).body


def list_violations(text):
    return find_wording_violations(text.title) + find_wording_violations(text.body)


def test_preflight_covers_the_ride_and_the_closest_storm_and_ends_with_the_origin_time():
    forecast = build_stub_forecast(*[SMOOTH] * 9, MODERATE, storm_distances_km=(80, 18))

    assert write_preflight_body(forecast) == (
        "Smooth for most of the way. Expect about 36 minutes of moderate bumps. "
        "The closest storm is forecast to your right, about 3 hours 20 minutes after takeoff; "
        "pilots route around storms. Forecast as of 9:20 AM."
    )


@pytest.mark.parametrize(
    ("storm_coverage", "expected"),
    [
        ((0, 1), "No storms are forecast near your route."),
        ((0, 0.5), "Storm information covers only part of the flight."),
        (None, "Storm information is not available."),
    ],
)
def test_preflight_says_no_storms_only_with_full_coverage(storm_coverage, expected):
    body = write_preflight_body(build_stub_forecast(storm_coverage=storm_coverage))

    assert body == f"Looking smooth all the way. {expected} Forecast as of 9:20 AM."


def test_preflight_mentions_an_advisory_that_the_model_lacks():
    advisory = StormAdvisory("1", 0, 60, 50, 70, RouteSide.LEFT, "over Utah", RUN_AT, None, None)

    body = write_preflight_body(replace(build_stub_forecast(), storm_advisories=[advisory]))

    assert "Storms are being tracked" in body


def test_preflight_without_coverage_is_not_smooth():
    assert "smooth" not in write_preflight_body(build_stub_forecast(UNCOVERED)).lower()


def test_reminder_without_a_number_or_a_gate():
    assert write_reminder(build_snapshot(number=None, is_live=False)) == (
        "Your flight to New York departs at 12:40 PM",
        "From SFO. The airport’s screens will show your gate.",
    )


def test_welcome_names_no_city_when_the_diversion_airport_is_unknown():
    flight = build_snapshot(300, status=FlightStatus.LANDED, diverted_to_icao="ZZZZ")

    assert write_welcome(flight, None).title == "You’ve landed"


@settings(max_examples=50)
@given(
    flight=snapshots,
    edr=st.lists(st.sampled_from([SMOOTH, LIGHT, MODERATE, ROUGH, UNCOVERED]), max_size=5),
    route=st.sampled_from(["SFO-OAK", "JFK-BOS", "SFO-JFK"]),
    storm_distances_km=st.lists(st.sampled_from([-60, -5, 18, 90]), max_size=2),
    storm_coverage=st.sampled_from([None, (0, 0.5), (0, 1)]),
)
def test_preflight_follows_the_wording_rules(flight, edr, route, **storm_fields):
    forecast = build_stub_forecast(*edr, plan=build_plan(route), **storm_fields) if edr else None

    text = write_preflight_report(flight, forecast, flight.taken_at, flight.plan.departure_at)

    assert list_violations(text) == []


@given(snapshots, surface_weathers)
def test_reminder_and_welcome_follow_the_wording_rules(flight, surface):
    airport = flight.plan.destination
    weather = describe_airport_weather(surface, airport, flight.taken_at, ModelRun(RUN_AT))

    assert list_violations(write_reminder(flight)) == []
    assert list_violations(write_welcome(flight, weather)) == []


@given(snapshots, roles, labels, iso_times, iso_times)
def test_every_alert_follows_the_wording_rules(flight, role, old_label, old_time, new_time):
    for kind in EventKind:
        values = (old_time, new_time) if kind is EventKind.DELAY else (old_label, "B9")

        assert list_violations(write_alert(flight, StatusChange(kind, role, *values))) == []
