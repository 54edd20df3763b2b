from dataclasses import replace
from datetime import datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st

from lullwing.domain.airport_weather_wording import describe_airport_weather, write_condition_notes
from lullwing.domain.weather_records import ModelRun, SurfaceWeather
from lullwing.reference.airports import get_airport
from tests.support.wording import find_wording_violations

FAIR_WEATHER = SurfaceWeather(
    temperature_c=24,
    eastward_wind_ms=0,
    northward_wind_ms=3.5,
    gust_ms=0,
    visibility_km=24,
    cloud_percent=0,
    precipitation_mm_per_hour=0,
    is_snow=False,
    has_thunderstorm=False,
)


def describe_weather(code="JFK", time="2027-07-15T21:05-04:00", **fields):
    valid_at = datetime.fromisoformat(time)
    surface = replace(FAIR_WEATHER, **fields)
    return describe_airport_weather(surface, get_airport(code), valid_at, ModelRun(valid_at))


def test_wind_is_given_by_its_origin_in_kmh():
    weather = describe_weather(eastward_wind_ms=10, northward_wind_ms=0)

    assert (weather.wind_from_deg, weather.wind_kmh, weather.gust_kmh) == (270, 36, 36)


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({}, "A warm evening with a light breeze from the south."),
        ({"code": "HND", "northward_wind_ms": 1}, "A warm morning with hardly any wind."),
        ({"gust_ms": 13, "temperature_c": 2}, "A cold evening with gusts from the south."),
        ({"northward_wind_ms": -12}, "A warm evening with a strong wind from the north."),
    ],
)
def test_description(fields, expected):
    assert describe_weather(**fields).description == expected


@pytest.mark.parametrize(
    ("fields", "condition", "text"),
    [
        ({"cloud_percent": 24, "precipitation_mm_per_hour": 0.09}, "clear", "Clear"),
        ({"cloud_percent": 25}, "partlyCloudy", "Partly cloudy"),
        ({"cloud_percent": 75}, "cloudy", "Cloudy"),
        ({"visibility_km": 0.9}, "fog", "Fog"),
        ({"precipitation_mm_per_hour": 0.1}, "rain", "Light rain"),
        ({"precipitation_mm_per_hour": 8, "visibility_km": 0.9}, "rain", "Heavy rain"),
        ({"precipitation_mm_per_hour": 1, "is_snow": True}, "snow", "Snow"),
        ({"has_thunderstorm": True}, "thunderstorm", "Storms nearby"),
    ],
)
def test_sky_condition(fields, condition, text):
    weather = describe_weather(**fields)

    assert (weather.condition, weather.condition_text) == (condition, text)


@pytest.mark.parametrize(
    ("code", "time", "expected"),
    [
        ("LHR", "2027-06-21T21:15+01:00", True),
        ("LHR", "2027-06-21T21:30+01:00", False),
        ("SYD", "2027-06-21T06:50+10:00", False),
        ("SYD", "2027-06-21T07:10+10:00", True),
        ("TOS", "2027-06-21T00:30+02:00", True),
        ("TOS", "2027-12-21T12:00+01:00", False),
    ],
)
def test_daytime_follows_the_sun(code, time, expected):
    assert describe_weather(code, time).is_daytime is expected


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({}, "wind at the airport should be light"),
        ({"northward_wind_ms": 6}, "a few small bumps"),
        ({"gust_ms": 13}, "last few minutes bumpy"),
        ({"visibility_km": 3}, "hazy"),
        ({"visibility_km": 0.4}, "instruments in fog"),
        ({"has_thunderstorm": True}, "Storms are forecast near the airport"),
    ],
)
def test_condition_notes(fields, expected):
    assert expected in " ".join(write_condition_notes(describe_weather(**fields)))


@given(
    temperature_c=st.floats(-60, 55),
    eastward_wind_ms=st.floats(-15, 15),
    northward_wind_ms=st.floats(-15, 15),
    gust_ms=st.floats(0, 20),
    visibility_km=st.floats(0, 10),
    precipitation_mm_per_hour=st.sampled_from([0, 0.5, 3, 10]),
    is_snow=st.booleans(),
    has_thunderstorm=st.booleans(),
)
def test_every_sentence_follows_the_wording_rules(**fields):
    weather = describe_weather(**fields)

    texts = [weather.description, *write_condition_notes(weather), weather.condition_text]

    assert find_wording_violations(" ".join(texts)) == []
