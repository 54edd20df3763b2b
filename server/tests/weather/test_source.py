from datetime import timedelta

import pytest

from lullwing.domain.errors import LullwingError
from lullwing.domain.flight_plan import FlightPlan
from lullwing.domain.path import build_timed_path
from lullwing.domain.weather_records import ModelRun
from lullwing.reference.airports import get_airport
from lullwing.settings import WeatherSettings
from lullwing.weather.run_format import FORMAT_VERSION
from lullwing.weather.source import create_weather_source, open_derived_run_source
from tests.support.model_runs import RUN_AT, write_synthetic_derived_run


class EmptyFeeds:
    def get_storm_advisories(self, path):
        return []

    def get_pilot_reports(self, path, since):
        return []


@pytest.fixture
def run_directory(tmp_path):
    return write_synthetic_derived_run(tmp_path, forecast_hours=[3, 6, 12], last_storm_hour=3)


def build_storm_path(departure_hour):
    departure_at = RUN_AT + timedelta(hours=departure_hour)
    airports = get_airport("SIN"), get_airport("SGN")
    return build_timed_path(FlightPlan(*airports, departure_at, departure_at + timedelta(hours=2)))


def test_storm_steps_are_those_valid_during_the_flight(run_directory):
    source = open_derived_run_source(run_directory, None)

    steps = source.get_storms(source.get_latest_model_run(), build_storm_path(3), radius_km=100)

    assert [(f"{step.valid_from:%H:%M}", f"{step.valid_until:%H:%M}") for step in steps] == [
        ("01:30", "04:30"),
        ("04:30", "07:30"),
    ]
    assert [len(step.cells) for step in steps] == [1, 0]


def test_missing_step_has_no_storm_step(run_directory):
    source = open_derived_run_source(run_directory, None)

    assert source.get_storms(ModelRun(RUN_AT), build_storm_path(8), radius_km=100) == []


@pytest.mark.parametrize(("observations", "expected"), [(None, None), (EmptyFeeds(), [])])
def test_feeds_are_unknown_only_without_observations(run_directory, observations, expected):
    source = open_derived_run_source(run_directory, observations)

    assert source.get_storm_advisories(build_storm_path(3)) == expected
    assert source.get_pilot_reports(build_storm_path(3), RUN_AT) == expected


def test_construction_creates_no_file(tmp_path):
    settings = WeatherSettings(
        weather_derived_url=str(tmp_path / "store"), weather_cache_directory=tmp_path / "cache"
    )

    create_weather_source(settings, EmptyFeeds())

    assert list(tmp_path.iterdir()) == []


def test_missing_directory_is_named(tmp_path):
    with pytest.raises(LullwingError, match="absent is not a derived run"):
        open_derived_run_source(tmp_path / "absent", None)


@pytest.mark.parametrize("content", [b"", b"{}"])
@pytest.mark.parametrize("name", ["manifest.json", "clear_air_edr.npy"])
def test_corrupt_file_is_named(run_directory, name, content):
    (run_directory / name).write_bytes(content)

    with pytest.raises(LullwingError, match=name):
        open_derived_run_source(run_directory, None)


def test_missing_storm_index_never_reads_as_no_storms(run_directory):
    (run_directory / "storms_f003.npz").unlink()
    source = open_derived_run_source(run_directory, None)

    with pytest.raises(LullwingError, match="storms_f003"):
        source.get_storms(ModelRun(RUN_AT), build_storm_path(3), radius_km=100)


def test_other_format_version_is_rejected(run_directory):
    path = run_directory / "manifest.json"
    path.write_text(path.read_text().replace(f'Version":{FORMAT_VERSION}', 'Version":0'))

    with pytest.raises(LullwingError, match="format version is 0"):
        open_derived_run_source(run_directory, None)
