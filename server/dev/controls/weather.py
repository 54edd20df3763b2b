"""Controls for the fake weather source."""

from flask import Blueprint

from dev.fakes.weather_source import FakeWeatherSource, WeatherMode
from dev.state import get_dev_state
from lullwing.api.endpoint import Access, define_endpoint
from lullwing.context import get_services
from lullwing.serialization import JsonModel

blueprint = Blueprint("dev_weather", __name__, url_prefix="/dev")


class WeatherModeRequest(JsonModel):
    mode: WeatherMode


@blueprint.post("/weather")
@define_endpoint(Access.PUBLIC)
def set_weather_mode(body: WeatherModeRequest) -> None:
    _create_fake_source().set_mode(body.mode)


@blueprint.post("/weather/model-runs")
@define_endpoint(Access.PUBLIC)
def publish_model_run() -> None:
    """Publish a newer run. SFO–JFK alternates between two forecasts with each call."""
    _create_fake_source().publish_model_run()


def _create_fake_source() -> FakeWeatherSource:
    return FakeWeatherSource(get_dev_state(), get_services().clock)
