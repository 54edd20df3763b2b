from dataclasses import dataclass
from datetime import timedelta

import pytest

from lullwing.domain.weather_records import SurfaceWeather
from lullwing.reference.airports import get_airport
from lullwing.services.arrival_weather import build_arrival_outlook
from tests.support.clock import START_TIME
from tests.support.forecast_builders import StubWeatherSource


@dataclass
class HourlySource(StubWeatherSource):
    """The temperature is the number of hours since `START_TIME`."""

    last_covered_hour: int = 9

    def get_airport_weather(self, model_run, airport, valid_at):
        hours = (valid_at - START_TIME) / timedelta(hours=1)
        if hours > self.last_covered_hour:
            return None
        return SurfaceWeather(hours, 0, 0, 0, 24, 0, 0, is_snow=False, has_thunderstorm=False)


def build_outlook(**source_fields):
    return build_arrival_outlook(HourlySource(**source_fields), get_airport("JFK"), START_TIME)


def test_outlook_spans_two_hours_on_each_side_of_the_arrival():
    outlook = build_outlook()

    assert [weather.temperature_c for weather in outlook.hourly] == [-2, -1, 0, 1, 2]
    assert outlook.at_arrival == outlook.hourly[2]


def test_uncovered_hours_are_absent():
    outlook = build_outlook(last_covered_hour=0)

    assert [weather.temperature_c for weather in outlook.hourly] == [-2, -1, 0]


@pytest.mark.parametrize("source_fields", [{"last_covered_hour": -1}, {"run_at": None}])
def test_uncovered_arrival_has_no_outlook(source_fields):
    assert build_outlook(**source_fields) is None
