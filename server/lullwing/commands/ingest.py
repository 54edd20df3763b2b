"""Derive the newest model run found in a directory of GFS files."""

import argparse
from functools import partial
from pathlib import Path

from pydantic import ValidationError

from lullwing.adapters.file_store import DirectoryStore
from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.settings import WeatherSettings
from lullwing.weather.derived_run import DerivedRunError, read_manifest
from lullwing.weather.ingest import build_manifest, ingest_run
from lullwing.weather.run_discovery import InputRun, find_newest_run
from lullwing.weather.scratch_directory import claim_scratch_directory


def run_command(arguments: argparse.Namespace) -> None:
    input_directory, output_directory = arguments.input_directory, arguments.output_directory
    try:
        if not input_directory.is_dir():
            raise build_usage_error(f"INPUT_DIRECTORY {input_directory} is not a directory")
        input_run = find_newest_run(input_directory, read_key_template())
        replace_derived_run(DirectoryStore(input_directory), input_run, output_directory)
    except BrokenPipeError:
        raise
    except OSError as error:
        path = error.filename or output_directory
        raise build_usage_error(f"cannot use {path}: {error.strerror}") from error
    first_step, last_step = input_run.step_files[0], input_run.step_files[-1]
    print(
        f"Wrote the {input_run.run_at:%Y-%m-%dT%H:%MZ} run to {output_directory}, with steps from "
        f"{first_step.valid_at:%Y-%m-%dT%H:%MZ} to {last_step.valid_at:%Y-%m-%dT%H:%MZ}"
    )


def replace_derived_run(store: DirectoryStore, input_run: InputRun, output_directory: Path) -> None:
    """Ingest into scratch space first, so that a failure keeps the previous run."""
    file_names = build_manifest(input_run).file_names
    with claim_scratch_directory(output_directory) as scratch_directory:
        if scratch_directory is None:
            raise build_usage_error(f"another ingest is writing to {output_directory}")
        previous_names = list_run_file_names(output_directory)
        for name in file_names:
            if name not in previous_names and (output_directory / name).exists():
                raise build_usage_error(
                    f"{output_directory / name} is not part of a derived run and would be "
                    "overwritten; choose another DERIVED_RUN_DIRECTORY"
                )
        ingest_run(store, input_run, scratch_directory, partial(print, flush=True))
        for name in reversed(previous_names):
            (output_directory / name).unlink(missing_ok=True)
        for name in file_names:
            (scratch_directory / name).rename(output_directory / name)


def list_run_file_names(directory: Path) -> list[str]:
    try:
        return read_manifest(directory).file_names
    except DerivedRunError:
        return []


def read_key_template() -> str:
    try:
        return WeatherSettings().weather_key_template
    except ValidationError as error:
        detail = error.errors()[0]
        raise build_usage_error(f"{str(detail['loc'][0]).upper()}: {detail['msg']}") from error


def build_usage_error(message: str) -> LullwingError:
    return LullwingError(ErrorCode.INVALID_REQUEST, message)
