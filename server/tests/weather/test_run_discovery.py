from datetime import timedelta

import pytest
from pydantic import ValidationError

from lullwing.adapters.file_store import DirectoryStore
from lullwing.settings import DEFAULT_KEY_TEMPLATE, WeatherSettings
from lullwing.weather.model_keys import ModelInputError, build_step_file
from lullwing.weather.run_discovery import find_complete_runs, find_newest_run
from tests.support.model_runs import FULL_RUN_HOURS, RUN_AT

NEXT_RUN_AT = RUN_AT + timedelta(hours=6)
NOW = RUN_AT + timedelta(hours=11)


def create_empty_steps(
    directory, hours, run_at=RUN_AT, resolution="1p00", template=DEFAULT_KEY_TEMPLATE
):
    for hour in hours:
        step_file = build_step_file(template, run_at, resolution, hour)
        (directory / step_file.key).parent.mkdir(parents=True, exist_ok=True)
        (directory / step_file.key).touch()
        (directory / step_file.index_key).touch()


def summarize_run(run):
    hours = [step_file.forecast_hour for step_file in run.step_files]
    return run.run_at, run.step_files[0].resolution, hours


def list_complete_runs(directory, now=NOW, newer_than=None, **settings):
    runs = find_complete_runs(
        DirectoryStore(directory), WeatherSettings(**settings), now, newer_than
    )
    return [summarize_run(run) for run in runs]


def test_default_settings_accept_a_3_hourly_1_degree_run(tmp_path):
    create_empty_steps(tmp_path, FULL_RUN_HOURS)

    assert list_complete_runs(tmp_path) == [(RUN_AT, "1p00", list(FULL_RUN_HOURS))]


def test_finest_resolution_is_used_from_hour_1_to_the_horizon(tmp_path):
    create_empty_steps(tmp_path, FULL_RUN_HOURS)
    create_empty_steps(tmp_path, range(80), resolution="0p25")

    assert list_complete_runs(tmp_path) == [(RUN_AT, "0p25", list(range(1, 67)))]


def test_complete_coarse_run_does_not_replace_an_arriving_fine_run(tmp_path, caplog):
    create_empty_steps(tmp_path, FULL_RUN_HOURS)
    create_empty_steps(tmp_path, range(60), resolution="0p25")

    assert list_complete_runs(tmp_path) == []
    assert "gfs.t00z.pgrb2.0p25.f060" in caplog.text


@pytest.mark.parametrize("hours", [[0], [0, 1], [0, 3, 6], range(66), [*range(30), *range(31, 70)]])
def test_cycle_that_is_being_uploaded_is_incomplete(tmp_path, hours):
    create_empty_steps(tmp_path, hours, resolution="0p25")

    assert list_complete_runs(tmp_path) == []


def test_step_without_its_index_makes_the_run_incomplete(tmp_path, caplog):
    create_empty_steps(tmp_path, FULL_RUN_HOURS)
    next(tmp_path.rglob("*.f030.idx")).unlink()

    assert list_complete_runs(tmp_path) == []
    assert "f030.idx" in caplog.text


def test_settings_select_the_keys_and_the_steps(tmp_path):
    template = "v17/{date}{cycle_hour}/{resolution}.f{forecast_hour}.grib2"
    create_empty_steps(tmp_path, range(20), template=template)
    create_empty_steps(tmp_path, range(20), resolution="0p25", template=template)

    runs = list_complete_runs(
        tmp_path,
        weather_key_template=template,
        weather_resolution="1p00",
        weather_step_interval_hours=6,
        weather_horizon_hours=12,
    )

    assert runs == [(RUN_AT, "1p00", [6, 12])]


@pytest.mark.parametrize("template", ["gfs.{date}", DEFAULT_KEY_TEMPLATE + "{member}", "{date"])
def test_key_template_needs_exactly_its_fields(template):
    with pytest.raises(ValidationError, match="weather_key_template"):
        WeatherSettings(weather_key_template=template)


def test_published_and_older_runs_are_skipped(tmp_path):
    create_empty_steps(tmp_path, FULL_RUN_HOURS)
    create_empty_steps(tmp_path, FULL_RUN_HOURS, NEXT_RUN_AT)

    assert list_complete_runs(tmp_path, newer_than=NEXT_RUN_AT) == []


def test_run_72_hours_old_is_skipped(tmp_path):
    create_empty_steps(tmp_path, FULL_RUN_HOURS)

    assert list_complete_runs(tmp_path, now=RUN_AT + timedelta(hours=72)) == []


def test_newest_run_has_whichever_steps_exist_at_its_finest_resolution(tmp_path):
    create_empty_steps(tmp_path, [3, 6, 9], resolution="0p25")
    create_empty_steps(tmp_path, [3, 6], NEXT_RUN_AT)
    create_empty_steps(tmp_path, [0, 12], NEXT_RUN_AT, "0p25")

    run = find_newest_run(tmp_path, DEFAULT_KEY_TEMPLATE)

    assert summarize_run(run) == (NEXT_RUN_AT, "0p25", [12])


@pytest.mark.parametrize("subdirectory", [".", "gfs", "gfs/gfs.20221107/00/atmos"])
def test_newest_run_is_found_from_any_directory_above_it(tmp_path, subdirectory):
    create_empty_steps(tmp_path / "gfs", [3])

    run = find_newest_run(tmp_path / subdirectory, DEFAULT_KEY_TEMPLATE)

    assert (tmp_path / subdirectory / run.step_files[0].key).is_file()


def test_two_copies_of_a_step_are_rejected(tmp_path):
    create_empty_steps(tmp_path / "first", [3])
    create_empty_steps(tmp_path / "second", [3])

    with pytest.raises(ModelInputError, match="one step twice"):
        find_newest_run(tmp_path, DEFAULT_KEY_TEMPLATE)


@pytest.mark.parametrize(
    ("hours", "expected_interval_hours"),
    [([24], 1), ([1, 2, 3], 1), ([3, 6, 12], 3), ([3, 66], 3), ([6, 12], 6), ([24, 72], 12)],
)
def test_missing_steps_do_not_widen_the_step_interval(tmp_path, hours, expected_interval_hours):
    create_empty_steps(tmp_path, hours)

    run = find_newest_run(tmp_path, DEFAULT_KEY_TEMPLATE)

    assert run.step_interval_hours == expected_interval_hours
