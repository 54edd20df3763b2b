import pytest

from lullwing.commands.forecast_text import LINE_WIDTH, format_forecast
from lullwing.services.forecasting import build_forecast
from tests.support.forecast_builders import build_plan


@pytest.mark.parametrize(
    ("route", "expected"),
    [
        ("SFO-JFK", "  0:00–0:07    Light · 7 min · leaving San Francisco\n"),
        ("SFO-JFK", "About 18 km to your right · near Cedar Rapids\n"),
        ("SFO-JFK", "Differs: calmer · forecast there: moderate · Airbus A321 · 1 h 1 min ago\n"),
        ("KUL-SGN", "being tracked\n  0:"),
        ("KUL-SGN", "On the direct route"),
        ("MIA-ATL", "at the arrival airport"),
        ("JFK-BOS", "None are forecast."),
        ("JFK-BOS", "None so far. Advisories are issued only a few hours ahead."),
        ("LAX-SYD", "Unknown for part of the flight."),
        ("LAX-SYD", "No forecast · "),
        ("SEA-ANC", "Thunderstorms within 100 km\n               Unknown.\n"),
        ("LIS-BOS", "Overall  Unknown\n"),
    ],
)
def test_text_shows_each_forecast_state(services, clock, route, expected):
    plan = build_plan(route)

    text = format_forecast(plan, build_forecast(services.weather_source, plan, clock.now))

    assert expected in text
    assert max(map(len, text.splitlines())) <= LINE_WIDTH
