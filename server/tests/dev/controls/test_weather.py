import pytest

from dev.controls import weather
from lullwing.interfaces import SourceUnavailableError
from lullwing.services.forecasting import build_forecast
from tests.support.forecast_builders import build_plan


@pytest.fixture
def dev_client(app):
    app.register_blueprint(weather.blueprint)
    return app.test_client()


def test_published_run_is_newer_and_changes_sfo_jfk(dev_client, services, clock):
    previous = build_forecast(services.weather_source, build_plan(), clock.now)

    dev_client.post("/dev/weather/model-runs")

    forecast = build_forecast(services.weather_source, build_plan(), clock.now, previous)
    assert forecast.model_run_at > previous.model_run_at
    assert "less of moderate bumps" in forecast.change_text


def test_failing_mode_lasts_until_normal_mode(dev_client, services):
    dev_client.post("/dev/weather", json={"mode": "failing"})
    with pytest.raises(SourceUnavailableError):
        services.weather_source.get_latest_model_run()

    dev_client.post("/dev/weather", json={"mode": "normal"})

    assert services.weather_source.get_latest_model_run().is_sample_data


def test_slow_mode_times_out(dev_client, services, clock):
    dev_client.post("/dev/weather", json={"mode": "slow"})

    with pytest.raises(SourceUnavailableError, match="timed out"):
        build_forecast(services.weather_source, build_plan(), clock.now, timeout_seconds=0.3)
