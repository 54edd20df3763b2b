import os
from datetime import timedelta

import pytest

from lullwing.cli import main
from lullwing.weather.derived_run import DerivedRun
from lullwing.weather.scratch_directory import claim_scratch_directory
from tests.support.model_runs import RUN_AT, write_synthetic_derived_run, write_synthetic_run

PREVIOUS_RUN_AT = RUN_AT - timedelta(hours=6)


@pytest.fixture
def input_directory(tmp_path):
    write_synthetic_run(tmp_path / "input")
    return tmp_path / "input"


@pytest.fixture
def output_directory(tmp_path):
    return tmp_path / "derived" / "run"


def run_ingest(input_directory, output_directory):
    return main(["ingest", str(input_directory), str(output_directory)])


def read_error_line(capsys):
    (line,) = capsys.readouterr().err.splitlines()
    return line


def test_ingest_derives_every_step_with_progress(input_directory, output_directory, capsys):
    assert run_ingest(input_directory, output_directory) == 0
    assert DerivedRun(output_directory).manifest.forecast_hours == [3, 6]
    assert "[2/2] gfs.20221107/00/atmos/gfs.t00z.pgrb2.1p00.f006" in capsys.readouterr().out


def test_archived_step_is_a_one_step_run(archived_data_directory, output_directory):
    assert run_ingest(archived_data_directory / "gfs", output_directory) == 0
    assert DerivedRun(output_directory).manifest.forecast_hours == [24]


def test_previous_run_is_replaced_and_other_files_are_kept(input_directory, output_directory):
    write_synthetic_derived_run(output_directory, PREVIOUS_RUN_AT, forecast_hours=[9])
    (output_directory / "notes.txt").touch()

    run_ingest(input_directory, output_directory)

    manifest = DerivedRun(output_directory).manifest
    assert manifest.run_at == RUN_AT
    assert set(os.listdir(output_directory)) == {"notes.txt", *manifest.file_names}


def test_unrelated_file_is_never_overwritten(input_directory, tmp_path, capsys):
    (tmp_path / "manifest.json").write_text('{"name": "other"}')

    assert run_ingest(input_directory, tmp_path) == 2
    assert "manifest.json is not part of a derived run" in read_error_line(capsys)
    assert (tmp_path / "manifest.json").read_text() == '{"name": "other"}'


def test_truncated_input_keeps_the_previous_run(input_directory, output_directory, capsys):
    write_synthetic_derived_run(output_directory, PREVIOUS_RUN_AT, forecast_hours=[9])
    os.truncate(next(input_directory.rglob("*.f006")), 100)

    assert run_ingest(input_directory, output_directory) == 2
    assert "f006, field UGRD:925 mb" in read_error_line(capsys)
    assert DerivedRun(output_directory).manifest.run_at == PREVIOUS_RUN_AT


def test_second_ingest_into_one_directory_is_refused(input_directory, output_directory, capsys):
    with claim_scratch_directory(output_directory):
        assert run_ingest(input_directory, output_directory) == 2

    assert "another ingest" in read_error_line(capsys)


@pytest.mark.parametrize(
    ("name", "expected_message"), [("absent", "is not a directory"), (".", "no forecast step")]
)
def test_input_without_a_run_is_an_error(
    tmp_path, output_directory, capsys, name, expected_message
):
    assert run_ingest(tmp_path / name, output_directory) == 2
    assert expected_message in read_error_line(capsys)


def test_output_that_is_a_file_is_an_error(input_directory, tmp_path, capsys):
    (tmp_path / "file").touch()

    assert run_ingest(input_directory, tmp_path / "file") == 2
    assert "File exists" in read_error_line(capsys)
