from dataclasses import replace
from datetime import timedelta
from unittest.mock import Mock

import pytest

from lullwing.domain.weather_records import ModelRun
from lullwing.interfaces import SourceUnavailableError, WeatherSource
from lullwing.services.health import MAX_MODEL_RUN_AGE_HOURS, Health, InputHealth
from lullwing.tasks.observations import poll_observations
from lullwing.weather.observation_files import MAX_FEED_AGE
from tests.support.observation_files import (
    build_report_xml,
    build_sigmet,
    write_reports,
    write_sigmets,
)


@pytest.fixture
def services(services, clock):
    weather_source = Mock(WeatherSource)
    weather_source.get_latest_model_run.return_value = ModelRun(clock.now - timedelta(hours=6))
    return replace(services, weather_source=weather_source)


@pytest.fixture(autouse=True)
def poll_feeds(app, settings, tmp_path, clock):
    settings.observation_input_url = str(tmp_path)
    write_reports(tmp_path, build_report_xml(observed_at=clock.now - timedelta(minutes=5)))
    write_sigmets(tmp_path, build_sigmet(clock.now))
    poll_observations.delay()


def test_healthy_server_reports_the_age_of_each_input(guest_client):
    assert guest_client.get("/health").json == {
        "status": "ok",
        "checks": {
            "isDatabaseReachable": True,
            "isRedisReachable": True,
            "modelRun": {"ageMinutes": 360, "isCurrent": True},
            "pilotReports": {"ageMinutes": 5, "isCurrent": True},
            "stormAdvisories": {"ageMinutes": 0, "isCurrent": True},
        },
    }


@pytest.mark.parametrize(("extra_minutes", "expected_status"), [(0, "ok"), (1, "degraded")])
def test_old_model_run_is_degraded(guest_client, services, clock, extra_minutes, expected_status):
    age = timedelta(hours=MAX_MODEL_RUN_AGE_HOURS, minutes=extra_minutes)
    services.weather_source.get_latest_model_run.return_value = ModelRun(clock.now - age)

    response = guest_client.get("/health")

    assert (response.status_code, response.json["status"]) == (200, expected_status)


def test_one_old_feed_is_degraded(guest_client, clock):
    clock.now += MAX_FEED_AGE

    report = guest_client.get("/health").json

    assert report["status"] == "degraded"
    assert not report["checks"]["pilotReports"]["isCurrent"]
    assert report["checks"]["stormAdvisories"]["isCurrent"]


def test_failing_store_makes_the_model_run_unknown(guest_client, services):
    services.weather_source.get_latest_model_run.side_effect = SourceUnavailableError("failed")

    response = guest_client.get("/health")

    assert response.status_code == 200
    assert response.json["checks"]["modelRun"] == {"ageMinutes": None, "isCurrent": False}


def test_unreachable_redis_alone_is_degraded():
    inputs = [InputHealth(age_minutes=0, is_current=True)] * 3

    assert Health(True, False, *inputs).status == "degraded"
