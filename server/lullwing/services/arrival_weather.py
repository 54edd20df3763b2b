"""The weather at an airport around a flight's arrival."""

from datetime import UTC, datetime, timedelta

from lullwing.domain.airport import Airport
from lullwing.domain.airport_weather import AirportWeather, ArrivalOutlook
from lullwing.domain.airport_weather_wording import describe_airport_weather, write_condition_notes
from lullwing.interfaces import WeatherSource
from lullwing.services.source_calls import call_with_timeout

OUTLOOK_RADIUS_HOURS = 2


def build_arrival_outlook(
    weather_source: WeatherSource, airport: Airport, arrival_at: datetime
) -> ArrivalOutlook | None:
    """Return None when no model run covers `arrival_at`.

    Raises `SourceUnavailableError` when the source fails or times out.
    """
    arrival_at = arrival_at.astimezone(UTC)
    hourly = call_with_timeout(_read_hourly_weather, weather_source, airport, arrival_at)
    at_arrival = next((weather for weather in hourly if weather.valid_at == arrival_at), None)
    if at_arrival is None:
        return None
    return ArrivalOutlook(at_arrival, hourly, write_condition_notes(at_arrival))


def _read_hourly_weather(
    weather_source: WeatherSource, airport: Airport, arrival_at: datetime
) -> list[AirportWeather]:
    model_run = weather_source.get_latest_model_run()
    if model_run is None:
        return []
    hourly = []
    for offset_hours in range(-OUTLOOK_RADIUS_HOURS, OUTLOOK_RADIUS_HOURS + 1):
        valid_at = arrival_at + timedelta(hours=offset_hours)
        if surface := weather_source.get_airport_weather(model_run, airport, valid_at):
            hourly.append(describe_airport_weather(surface, airport, valid_at, model_run))
    return hourly
