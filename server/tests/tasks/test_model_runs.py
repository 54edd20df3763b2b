import os
from datetime import timedelta

import pytest
from celery.signals import beat_init, worker_ready

from lullwing.adapters.file_store import DirectoryStore, open_file_store
from lullwing.services.model_runs import hold_ingest_lock
from lullwing.tasks.model_runs import check_model_run
from lullwing.weather.run_cache import create_run_cache
from lullwing.weather.run_store import format_run_name
from lullwing.weather.scratch_directory import SCRATCH_DIRECTORY_NAME, claim_scratch_directory
from lullwing.weather.source import create_weather_source
from tests.support.bucket import create_bucket, run_bucket_server
from tests.support.model_runs import RUN_AT, write_synthetic_run

RUN_TIMES = [RUN_AT + timedelta(hours=hours) for hours in (0, 6, 12)]


@pytest.fixture(autouse=True)
def configure_weather(app, settings, clock, tmp_path):
    settings.weather_input_url = str(tmp_path / "input")
    settings.weather_derived_url = str(tmp_path / "derived")
    settings.weather_cache_directory = tmp_path / "cache"
    settings.weather_horizon_hours = 6
    clock.now = RUN_AT + timedelta(hours=17)


@pytest.fixture
def input_directory(tmp_path):
    return tmp_path / "input"


def get_served_run_time(settings):
    model_run = create_weather_source(settings, None).get_latest_model_run()
    return model_run and model_run.run_at


def test_newest_run_is_published(settings, input_directory, tmp_path):
    write_synthetic_run(input_directory, RUN_TIMES[0])
    write_synthetic_run(input_directory, RUN_TIMES[1])

    check_model_run.delay()

    assert get_served_run_time(settings) == RUN_TIMES[1]
    assert os.listdir(tmp_path / "derived") == [format_run_name(RUN_TIMES[1])]


def test_check_does_nothing_without_an_input(settings, tmp_path):
    settings.weather_input_url = None

    check_model_run.delay()

    assert os.listdir(tmp_path) == []


def test_store_keeps_the_last_two_runs_and_unrelated_keys(input_directory, tmp_path):
    (tmp_path / "derived").mkdir()
    (tmp_path / "derived" / "run-notes.txt").touch()

    for run_at in RUN_TIMES:
        write_synthetic_run(input_directory, run_at)
        check_model_run.delay()

    expected_names = {"run-notes.txt", *map(format_run_name, RUN_TIMES[1:])}
    assert set(os.listdir(tmp_path / "derived")) == expected_names


def test_older_run_never_replaces_a_newer_one(settings, input_directory):
    write_synthetic_run(input_directory, RUN_TIMES[1])
    check_model_run.delay()
    write_synthetic_run(input_directory, RUN_TIMES[0])

    check_model_run.delay()

    assert get_served_run_time(settings) == RUN_TIMES[1]


def test_truncated_run_is_logged_and_the_previous_one_served(settings, input_directory, caplog):
    write_synthetic_run(input_directory, RUN_TIMES[0])
    os.truncate(write_synthetic_run(input_directory, RUN_TIMES[1])[-1], 100)

    check_model_run.delay()

    assert get_served_run_time(settings) == RUN_TIMES[0]
    assert "gfs.t06z.pgrb2.1p00.f006, field UGRD:925 mb" in caplog.text


def test_incomplete_run_is_published_once_its_last_file_arrives(settings, input_directory):
    write_synthetic_run(input_directory, forecast_hours=[3])
    check_model_run.delay()
    run_at_while_incomplete = get_served_run_time(settings)
    write_synthetic_run(input_directory, forecast_hours=[6])

    check_model_run.delay()

    assert (run_at_while_incomplete, get_served_run_time(settings)) == (None, RUN_AT)


@pytest.mark.parametrize(("age_minutes", "is_late"), [(719, False), (720, True)])
def test_run_6_hours_overdue_is_logged(input_directory, clock, caplog, age_minutes, is_late):
    write_synthetic_run(input_directory)
    clock.now = RUN_AT + timedelta(minutes=age_minutes)

    check_model_run.delay()

    assert ("gfs.20221107/06/atmos" in caplog.text) == is_late


def test_failing_derived_store_is_logged(input_directory, tmp_path, caplog):
    write_synthetic_run(input_directory)
    (tmp_path / "derived").touch()

    check_model_run.delay()

    assert "file store failed on key" in caplog.text


def test_check_yields_to_an_ingest_on_another_machine(app, settings, input_directory):
    write_synthetic_run(input_directory)

    with app.app_context(), hold_ingest_lock():
        check_model_run.delay()

    assert get_served_run_time(settings) is None


def test_check_keeps_the_scratch_files_of_a_running_ingest(input_directory, tmp_path):
    write_synthetic_run(input_directory)

    with claim_scratch_directory(tmp_path / "cache" / "ingest") as scratch_directory:
        (scratch_directory / "partial").touch()
        check_model_run.delay()

        assert os.listdir(scratch_directory) == ["partial"]


def test_files_of_a_killed_ingest_are_deleted(settings, input_directory, tmp_path):
    write_synthetic_run(input_directory)
    leftover_directories = [
        tmp_path / "cache" / "ingest" / SCRATCH_DIRECTORY_NAME,
        tmp_path / "cache" / "runs" / SCRATCH_DIRECTORY_NAME,
        tmp_path / "derived" / format_run_name(RUN_AT),
    ]
    for directory in leftover_directories:
        directory.mkdir(parents=True)
        (directory / "leftover").touch()

    check_model_run.delay()

    assert list(tmp_path.rglob("leftover")) == []
    assert get_served_run_time(settings) == RUN_AT


@pytest.mark.parametrize("signal", [worker_ready, beat_init])
def test_check_runs_at_startup(settings, input_directory, signal):
    write_synthetic_run(input_directory)

    signal.send(sender=None)

    assert get_served_run_time(settings) == RUN_AT


def test_run_passes_through_buckets_to_another_machine(settings, input_directory, tmp_path):
    write_synthetic_run(input_directory, forecast_hours=[1])
    settings.weather_horizon_hours = 1
    with run_bucket_server() as endpoint_url:
        bucket = create_bucket(endpoint_url)
        settings.weather_input_url = f"s3://{bucket}/input?endpoint_url={endpoint_url}"
        settings.weather_derived_url = f"s3://{bucket}/derived?endpoint_url={endpoint_url}"
        input_store = open_file_store(settings.weather_input_url)
        for key in DirectoryStore(input_directory).list_keys():
            input_store.upload_file(input_directory / key, key)

        check_model_run.delay()
        settings.weather_cache_directory = tmp_path / "other_machine"
        run_cache = create_run_cache(settings)
        run_cache.synchronize_runs()

    assert run_cache.open_run(RUN_AT).manifest.forecast_hours == [1]
